import pino from 'pino'

import { startStandIn } from '../../stand-in/index.js'
import { createServer, paceFor, readSettings } from '../index.js'

/** Brisk enough for tests. Long waits stay long, unless a test shortens the one that it is about. */
const TEST_PACE = {
  ...paceFor(20),
  schedule: 500,
  scoreGameDay: 100,
  scoreNearStart: 100,
  playsTurn: 500,
  playsOverdue: 3_600_000,
  idleTick: 20,
  patience: 2000,
  lineupIdle: 300,
  lineupNearGame: 300,
  lineupGap: 5,
}

// A kept connection would be reused after a restart has closed it.
const NO_KEEP_ALIVE = { headers: { connection: 'close' } }

export const loopbackSettings = (standIn, variables) => ({
  PORT: '0',
  LEAGUE_URL: standIn.leagueUrl,
  PUCKPEDIA_URL: standIn.puckpediaUrl,
  LEAGUE_RATE: '1000',
  ...variables,
})

/**
 * The real server on an in-memory database, reading `league` from a loopback stand-in.
 * `settings` are environment variables, `host` is the stand-in's options, and
 * `prepare(standIn)` runs before the first request.
 */
export async function startStack(league, options = {}) {
  const { settings, webDir, database = ':memory:', source = 'live', pace, prepare } = options
  const standIn = await startStandIn(league, options.host)
  await prepare?.(standIn)
  const logged = []
  const log = pino({}, { write: (line) => logged.push(JSON.parse(line).msg) })
  let port = 0

  const stack = {
    standIn,
    logged,
    server: null,

    async start() {
      stack.server = await createServer({
        settings: readSettings(loopbackSettings(standIn, { PORT: String(port), ...settings })),
        pace: { ...TEST_PACE, ...pace },
        source,
        database,
        webDir,
        log,
      })
      port = await stack.server.listen()
      stack.url = `http://127.0.0.1:${port}`
    },

    async stop() {
      await stack.server?.close()
      stack.server = null
    },

    async restart() {
      await stack.stop()
      await stack.start()
    },

    /** A route's JSON, whatever its status. */
    get: async (path) => (await fetch(stack.url + path, NO_KEEP_ALIVE)).json(),

    async close() {
      await stack.stop()
      await standIn.close()
    },
  }
  await stack.start()
  return stack
}
