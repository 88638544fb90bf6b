import { PassThrough } from 'node:stream'
import { promisify } from 'node:util'
import { gzip } from 'node:zlib'
import Fastify from 'fastify'
import { LRUCache } from 'lru-cache'
import { toReply } from './replies.js'
import { LEAGUE_PREFIX, ROUTES } from './routes.js'
import { Tampering } from './tampering.js'

const REQUESTS_KEPT = 20_000
const SETTLED_CACHE_BYTES = 32 * 1024 * 1024

const compress = promisify(gzip)

const gzipped = async (reply) => ({
  ...reply,
  headers: { ...reply.headers, 'content-encoding': 'gzip' },
  body: await compress(reply.body),
})

function endless(body) {
  const stream = new PassThrough()
  stream.write(body)
  return stream
}

/** Serves `league` on the loopback interface, as both the NHL's feed and PuckPedia. */
export async function startStandIn(league, { port = 0 } = {}) {
  const requests = []
  const tampering = new Tampering()
  const settledReplies = new LRUCache({
    maxSize: SETTLED_CACHE_BYTES,
    sizeCalculation: (reply) => reply.body.length,
    fetchMethod: (path, stale, { context: answer }) => gzipped(toReply(answer())),
  })

  async function replyTo({ url: path, params, headers }, route) {
    const answer = () => route.answer(league, params)
    const wantsGzip = headers['accept-encoding']?.includes('gzip')
    if (wantsGzip && route.settled?.(league, params) && !tampering.touches(path)) {
      return settledReplies.fetch(path, { context: answer })
    }
    const reply = await tampering.apply(path, answer)
    if (reply.leaveOpen) return { ...reply, body: endless(reply.body) }
    return wantsGzip ? gzipped(reply) : reply
  }

  const app = Fastify({ forceCloseConnections: true })
  for (const route of ROUTES) {
    app.get(route.url, async (request, response) => {
      requests.push({ path: request.url, at: Date.now(), userAgent: request.headers['user-agent'] })
      if (requests.length > REQUESTS_KEPT) requests.shift()
      const { status, type, headers = {}, body } = await replyTo(request, route)
      return response.code(status).type(type).headers(headers).send(body)
    })
  }
  const origin = await app.listen({ host: '127.0.0.1', port })

  return {
    leagueUrl: origin + LEAGUE_PREFIX,
    puckpediaUrl: origin,
    requests,
    failWith: (fault, options) => tampering.failWith(fault, options),
    serve: (match, content) => tampering.serve(match, content),
    edit: (match, change) => tampering.edit(match, change),
    heal: () => tampering.heal(),
    close: () => app.close(),
  }
}
