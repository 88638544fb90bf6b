import { z } from 'zod'

import { typedDate } from '../typedDate.js'
import { ReadyReply } from '../replies/readyReply.js'
import { ERROR, REPLIES } from './schemas.js'

const MOST_LOG_ENTRIES = 1000
const LIMIT_RULE = `must be a whole number from 1 to ${MOST_LOG_ENTRIES}`

const params = z.object({
  id: z
    .string()
    .trim()
    .regex(/^\d{1,12}$/, "must be the NHL's numeric id"),
})
const dayQuery = z.object({
  date: z.preprocess((date) => date || undefined, typedDate.optional()),
})
const logQuery = z.object({
  limit: z.coerce
    .number(LIMIT_RULE)
    .int(LIMIT_RULE)
    .min(1, LIMIT_RULE)
    .max(MOST_LOG_ENTRIES, LIMIT_RULE)
    .default(5),
})

// Kept short, since they are paid for on every poll.
const HEADERS = {
  'x-content-type-options': 'nosniff',
  'content-security-policy': "default-src 'none'",
  // The data is public, so any origin may read it.
  'access-control-allow-origin': '*',
  'access-control-expose-headers': 'date',
}

const shortenedLogs = new WeakMap()

/** Nearly everyone asks for the same limit, so the last one asked for is kept. */
function shortenLog(whole, limit) {
  if (whole.status !== 200) return whole
  if (shortenedLogs.get(whole)?.limit !== limit) {
    const body = { log: JSON.parse(whole.json).log.slice(0, limit) }
    shortenedLogs.set(whole, { limit, reply: ReadyReply.of({ status: 200, body }) })
  }
  return shortenedLogs.get(whole).reply
}

/** The REST routes. Each one only picks a ready-made reply off the shelf. */
export async function routes(app, { shelf }) {
  const byId = (kind, id) => shelf.get(`${kind}/${id}`) ?? shelf.get(`${kind}/missing`)

  function route(url, kind, summary, { pick, ...input } = { pick: () => shelf.get(kind) }) {
    const response = { 200: REPLIES[kind], default: ERROR }
    app.get(url, { schema: { summary, response, ...input } }, (request, reply) => {
      pick(request).send(request, reply.headers(HEADERS))
    })
  }
  const routeById = (url, kind, summary) =>
    route(url, kind, summary, { params, pick: (request) => byId(kind, request.params.id) })

  route('/meta', 'meta', "The latest app version, the season and today's date")
  route('/teams', 'teams', 'Every team')
  route('/games', 'day', "A day's games, or today's", {
    querystring: dayQuery,
    pick: ({ query }) => byId('day', query.date ?? 'today'),
  })
  routeById('/games/:id', 'game', "A game's players, shots and goals")
  routeById('/games/:id/lineup', 'lineup', "A game's lines, pairs and goalies")
  routeById('/games/:id/preview', 'preview', "A game's goal streaks and goalies")
  route('/leaders', 'leaders', 'Shooters across the games in progress')
  route('/players', 'players', 'Every player of the season')
  routeById('/players/:id/stats', 'stats', "A player's season figures")
  route('/players/:id/log', 'log', "A player's finished games, newest first", {
    params,
    querystring: logQuery,
    pick: (request) => shortenLog(byId('log', request.params.id), request.query.limit),
  })
  route('/standings', 'standings', "The league's standings")
  route('/health', 'health', "The season's progress and each source's health")
}
