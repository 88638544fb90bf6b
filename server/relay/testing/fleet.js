import { createClient } from 'redis'
import { io } from 'socket.io-client'
import { expect, onTestFailed, onTestFinished, vi } from 'vitest'
import which from 'which'

import { scriptedLeague, startStandIn } from '../../../stand-in/index.js'
import { freePort, launchRedis, launchServer } from '../../testing/processes.js'
import { loopbackSettings } from '../../testing/stack.js'
import { scratchFolder } from '../../testing/stories.js'

export const hasRedis = Boolean(which.sync('redis-server', { nothrow: true }))

/** Long enough for a lease to run out and a standby to take over, on a busy machine. */
export const eventually = (look) => expect.poll(look, { timeout: 60_000, interval: 100 })

/** A process that a test can kill, and start again on the same port with other settings. */
export async function restartable(start) {
  const port = String(await freePort())
  const machine = {
    port,
    restart: async (changes) => Object.assign(machine, await start(port, changes)),
  }
  onTestFinished(() => machine.kill())
  onTestFailed(() => console.log(machine.output()))
  return machine.restart()
}

/** The real command on a Redis, with a disk and a stand-in (`feed`) that are its own. */
export async function launchOn(redis, { league, prepare, ...variables }) {
  const feed = await startStandIn(league)
  onTestFinished(feed.close)
  prepare?.(feed)
  const REDIS_URL = `redis://127.0.0.1:${redis.port}`
  const settings = { REDIS_URL, DATA_DIR: scratchFolder(), PUCKPEDIA_URL: '', ...variables }
  const server = await restartable((PORT, changes) =>
    launchServer(loopbackSettings(feed, { PORT, ...settings, ...changes })),
  )
  return Object.assign(server, { feed, health: () => server.get('/health') })
}

export async function tellRedis(redis, ...command) {
  const client = await createClient({ url: `redis://127.0.0.1:${redis.port}` }).connect()
  return client.sendCommand(command).finally(() => client.destroy())
}

/** A client that joins its room again whenever it reconnects. */
async function follow(edge, game) {
  const options = { transports: ['websocket'], forceNew: true, reconnectionDelayMax: 500 }
  const socket = io(edge.url, options)
  onTestFinished(() => socket.close())
  const fan = { pushes: [], isInRoom: false }
  socket.on('game:update', (push) => fan.pushes.push(push))
  socket.on('connect', () => socket.emit('join', `game:${game.id}`, () => (fan.isInRoom = true)))
  socket.on('disconnect', () => (fan.isInRoom = false))
  return fan
}

/** Every route that the server describes, but `/health`, for each of these games and players. */
async function pathsOf(server, { games, players }) {
  const routes = Object.keys((await server.get('/openapi.json')).paths)
  const withIds = (route) =>
    (route.startsWith('/games') ? games : players).map(({ id }) => route.replace('{id}', id))
  return [
    ...routes.flatMap((route) => (route.includes('{id}') ? withIds(route) : route)),
    ...games.map(({ date }) => `/games?date=${date}`),
  ].filter((path) => path !== '/health')
}

/** Redis, a reader, a standby and two edges with a fan on each, during Boston at Toronto. */
export async function startFleet() {
  const league = scriptedLeague()
  const [winger, departed] = ['RW1', 'C4'].map((slot) => league.player('TOR', slot))
  const earlier = league.history(winger, [{ sog: 2 }, { sog: 4 }], { endingOn: -3 })
  // Only his games tell of a man who has left every roster.
  league.player('TOR', 'C4', { team: null })
  const game = league.addGame({ away: 'BOS', home: 'TOR' }).scratch(departed).at(1, '10:00')

  const redis = await restartable(launchRedis)
  const launch = (ROLE, options) => launchOn(redis, { league, ROLE, ...options })
  const [reader, ...edges] = await Promise.all(
    ['reader', 'edge', 'edge'].map((role) => launch(role)),
  )
  await eventually(edges[0].health).toMatchObject({ status: 'ok', gamesToRead: 0 })
  const fans = await Promise.all(edges.map((edge) => follow(edge, game)))
  const paths = await pathsOf(reader, { games: [game, ...earlier], players: [winger, departed] })
  let sog = 0

  async function repliesOf(server) {
    const read = async (path) => [path, await server.get(path)]
    return Object.fromEntries(await Promise.all([...paths, '/games/1', '/players/1/log'].map(read)))
  }

  const fleet = {
    redis,
    reader,
    standby: await launch('reader'),
    edges,
    fans,
    game,
    earlier,
    winger,
    launch,
    repliesOf,

    shoot() {
      game.shot(winger)
      sog += 1
    },

    async shootUntilHeard() {
      await eventually(() => fans.every((fan) => fan.isInRoom)).toBe(true)
      fleet.shoot()
      const isHis = (row) => row.playerId === winger.id && row.sog === sog
      const hasHeard = ({ pushes }) => pushes.some(({ skaters }) => skaters.some(isHis))
      await eventually(() => fans.every(hasHeard)).toBe(true)
    },

    /** Waits until the reader is right, all are healthy, and all answer as the reader does. */
    async agrees() {
      const others = [...edges, fleet.standby]
      await eventually(() => fleet.reader.get(`/players/${winger.id}/stats`)).toMatchObject({
        stats: { isComplete: true },
      })
      await eventually(() => fleet.reader.get(`/games/${game.id}`)).toMatchObject({
        shots: { length: sog },
      })
      for (const server of [fleet.reader, ...others]) {
        await eventually(server.health).toMatchObject({ status: 'ok', gamesToRead: 0 })
      }
      await vi.waitFor(
        async () => {
          const [truth, ...copies] = await Promise.all([fleet.reader, ...others].map(repliesOf))
          for (const copy of copies) expect(copy).toEqual(truth)
        },
        { timeout: 30_000, interval: 200 },
      )
    },
  }
  await fleet.agrees()
  return fleet
}
