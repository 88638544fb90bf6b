import { PassThrough } from 'node:stream'
import { setTimeout as sleep } from 'node:timers/promises'
import { promisify } from 'node:util'
import { gzip } from 'node:zlib'
import Fastify from 'fastify'
import { LRUCache } from 'lru-cache'
import { createEditions } from './editions.js'
import { FAULTS } from './faults.js'
import { createLimit } from './limit.js'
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

/** The host's options for a feed that publishes, answers and blocks as the NHL's does. */
export const LIKE_THE_LEAGUE = { editions: {}, roundTrip: 200, limit: {} }

/** Serves `league` on the loopback interface, as both the NHL's feed and PuckPedia. */
export async function startStandIn(league, options = {}) {
  const { port = 0, speed = 1, roundTrip = 0 } = options
  const second = 1000 / speed
  const editions = options.editions && createEditions(league, { ...options.editions, second })
  const limit = options.limit && createLimit({ ...options.limit, second })
  const requests = []
  const tampering = new Tampering()
  const settledReplies = new LRUCache({
    maxSize: SETTLED_CACHE_BYTES,
    sizeCalculation: (reply) => reply.body.length,
    fetchMethod: (path, stale, { context: answer }) => gzipped(toReply(answer())),
  })
  const travel = () => roundTrip > 0 && sleep(roundTrip / 2 / speed)

  async function replyTo({ url: path, params, headers }, route, edition) {
    const fresh = () => route.answer(league, params)
    const wantsGzip = headers['accept-encoding']?.includes('gzip')
    if (wantsGzip && route.settled?.(league, params) && !tampering.touches(path)) {
      return settledReplies.fetch(path, { context: fresh })
    }
    const answer = edition ? () => edition.copyOf(path, fresh) : fresh
    const reply = await tampering.apply(path, answer, fresh)
    if (reply.leaveOpen) return { ...reply, body: endless(reply.body) }
    return wantsGzip ? gzipped(reply) : reply
  }

  async function replyAsLeague(request, route) {
    const retryAfter = limit?.secondsBlocked(Date.now())
    if (retryAfter) return FAULTS.rateLimited(null, { retryAfter })
    const edition = editions?.at(Date.now())
    const reply = await replyTo(request, route, edition)
    if (!edition || reply.status !== 200 || reply.headers?.['cache-control']) return reply
    const headers = { ...reply.headers, ...edition.headers(reply.editionsBack) }
    return { ...reply, headers, edition: edition.number }
  }

  const app = Fastify({ forceCloseConnections: true })
  for (const route of ROUTES) {
    const answer = route.url.startsWith(LEAGUE_PREFIX) ? replyAsLeague : replyTo
    app.get(route.url, async (request, response) => {
      await travel()
      const entry = { path: request.url, at: Date.now(), userAgent: request.headers['user-agent'] }
      requests.push(entry)
      if (requests.length > REQUESTS_KEPT) requests.shift()
      // A real cache has its copy ready, so making ours counts toward the way back.
      const wayBack = travel()
      const { status, type, headers = {}, body, edition } = await answer(request, route)
      Object.assign(entry, { status, edition })
      await wayBack
      return response.code(status).type(type).headers(headers).send(body)
    })
  }
  const origin = await app.listen({ host: '127.0.0.1', port })

  return {
    leagueUrl: origin + LEAGUE_PREFIX,
    puckpediaUrl: origin,
    requests,
    editionAfter: (time) => editions.after(time),
    failWith: (fault, options) => tampering.failWith(fault, options),
    serve: (match, content) => tampering.serve(match, content),
    edit: (match, change) => tampering.edit(match, change),
    heal: () => tampering.heal(),
    close: () => app.close(),
  }
}
