import { join, resolve } from 'node:path'
import { fileURLToPath } from 'node:url'

import closeWithGrace from 'close-with-grace'
import envPaths from 'env-paths'
import pino from 'pino'
import pretty from 'pino-pretty'

import { NAME, createServer, paceFor, readSettings } from '../server/index.js'
import { expandHome } from '../server/typedPath.js'
import {
  LIKE_THE_LEAGUE,
  recordedLeague,
  simulatedLeague,
  startStandIn,
} from '../stand-in/index.js'

const PACKED_WEB_DIR = fileURLToPath(new URL('../web', import.meta.url))
const DEMO_RATE = 500
const DEMO_SPEED = 2
// A night can be replayed faster still, but no machine keeps up with more editions than this.
const FASTEST_FEED = 30
// The stand-in changes lines within minutes, and needs no politeness.
const STAND_IN_LINEUP_PACE = { lineupIdle: 15_000, lineupNearGame: 5000, lineupGap: 20 }
const DEMO_HINT = 'To try the app without the league, run `npm run demo` (or `hockey-shots demo`).'
const REPLAY_HINT =
  "The season is read at the league's own pace. To have it at once, set LEAGUE_RATE=500."

const LISTEN_PROBLEMS = {
  EADDRINUSE: ({ port }) =>
    `Port ${port} is in use. Stop what is using it, or set PORT to another.`,
  EACCES: ({ port }) => `Port ${port} needs more privileges. Set PORT to another.`,
  EADDRNOTAVAIL: ({ host }) => `HOST ${host} is not an address of this machine.`,
  ENOTFOUND: ({ host }) => `HOST ${host} is not an address of this machine.`,
}

function createLog() {
  // A log on a full disk must not take the live cards down with it.
  process.stdout.on('error', () => {})
  return pino(
    pretty({ destination: process.stdout, ignore: 'pid,hostname', translateTime: 'SYS:HH:MM:ss' }),
  )
}

async function serve({ settings, standIn, ...options }) {
  const log = createLog()
  const webDir = resolve(settings.webDir ?? PACKED_WEB_DIR)
  const server = await createServer({ ...options, settings, webDir, log })
  const port = await server.listen().catch((error) => {
    throw new Error(LISTEN_PROBLEMS[error.code]?.(settings) ?? error.message)
  })
  closeWithGrace({ delay: 5000, logger: log }, async ({ err }) => {
    if (err) log.error(err)
    await server.close()
    await standIn?.close()
  })
  const host = settings.host.includes(':') ? `[${settings.host}]` : settings.host
  log.info(`Serving ${options.source} data. Open http://${host}:${port}`)
}

async function serveStandIn(source, makeLeague, { speed, host, rate }) {
  const settings = readSettings(process.env)
  const standIn = await startStandIn(await makeLeague(), { ...host, speed })
  const { leagueUrl, puckpediaUrl } = standIn
  await serve({
    source,
    standIn,
    // Made-up data never reaches the live database or the live edges.
    database: ':memory:',
    settings: {
      ...settings,
      leagueUrl,
      puckpediaUrl,
      leagueRate: rate,
      role: 'all',
      redisUrl: undefined,
    },
    pace: { ...paceFor(speed), ...STAND_IN_LINEUP_PACE },
  })
}

export function serveLive() {
  const settings = readSettings(process.env)
  const dataDir = settings.dataDir ?? envPaths(NAME, { suffix: '' }).data
  const database = join(dataDir, 'season.sqlite')
  return serve({ source: 'live', settings, database, outageHint: DEMO_HINT })
}

export const serveDemo = () =>
  serveStandIn('demo', simulatedLeague, { speed: DEMO_SPEED, rate: DEMO_RATE })

export function serveReplay(folder, { date, speed }) {
  // npm runs scripts from the project's root, wherever the command was typed.
  const typedFrom = process.env.INIT_CWD ?? '.'
  async function league() {
    const recorded = await recordedLeague({
      folder: resolve(typedFrom, expandHome(folder)),
      date,
      speed,
    })
    if (recorded.tonight.length === 0)
      console.warn(`${date} is after the last recorded game, so none will be played.`)
    return recorded
  }
  const { leagueRate } = readSettings(process.env)
  const feedSpeed = Math.min(Math.max(1, speed), FASTEST_FEED)
  // A rate that the league would block is a wish to have the season at once.
  const host = leagueRate > 1 ? { ...LIKE_THE_LEAGUE, limit: null } : LIKE_THE_LEAGUE
  if (host.limit) console.log(REPLAY_HINT)
  return serveStandIn('replay', league, { speed: feedSpeed, host, rate: leagueRate * feedSpeed })
}
