import proxyAddr from '@fastify/proxy-addr'
import rateLimit from '@fastify/rate-limit'

const NO_LIMIT_HEADERS = {
  'x-ratelimit-limit': false,
  'x-ratelimit-remaining': false,
  'x-ratelimit-reset': false,
}
const ADDRESSES_REMEMBERED = 100_000

/**
 * Limits each address's requests. Handshakes pass no route, so this resolves to an `allowRequest`
 * for Socket.IO that counts them against the same limit.
 */
export async function limitRate(app, { rateLimit: max, trustProxy }) {
  if (max === 0) return undefined
  await app.register(rateLimit, {
    max,
    timeWindow: 60_000,
    cache: ADDRESSES_REMEMBERED,
    addHeadersOnExceeding: NO_LIMIT_HEADERS,
  })
  const count = app.createRateLimit()
  const isProxy = proxyAddr.compile(trustProxy || [])

  return (request, decide) =>
    count({ ip: proxyAddr(request, isProxy), routeOptions: {} }).then(
      ({ isExceeded, ttlInSeconds }) =>
        decide(`Rate limit exceeded, retry in ${ttlInSeconds} seconds`, !isExceeded),
      // A client that has hung up has no address.
      (error) => decide(error.message, false),
    )
}
