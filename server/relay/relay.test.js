import { io } from 'socket.io-client'
import { describe, expect, onTestFinished, test } from 'vitest'
import which from 'which'

import { scriptedLeague, startStandIn } from '../../stand-in/index.js'
import { freePort, launchRedis, launchServer } from '../testing/processes.js'
import { loopbackSettings } from '../testing/stack.js'
import { scratchFolder } from '../testing/stories.js'

const hasRedis = Boolean(which.sync('redis-server', { nothrow: true }))

/** A process that a test can kill and start again on the same port. */
async function restartable(start) {
  const port = String(await freePort())
  const machine = { restart: async () => Object.assign(machine, await start(port)), port }
  onTestFinished(() => machine.kill())
  return machine.restart()
}

async function oneReaderTwoEdges() {
  const league = scriptedLeague()
  const winger = league.player('TOR', 'RW1')
  league.history(winger, [{ sog: 4 }], { endingOn: -3 })
  const game = league.addGame({ away: 'BOS', home: 'TOR' }).at(1, '10:00')
  const standIn = await startStandIn(league)
  onTestFinished(standIn.close)

  const redis = await restartable(launchRedis)
  const server = (ROLE, DATA_DIR = scratchFolder()) =>
    restartable((PORT) => {
      const REDIS_URL = `redis://127.0.0.1:${redis.port}`
      return launchServer(loopbackSettings(standIn, { PORT, ROLE, DATA_DIR, REDIS_URL }))
    })
  const edges = await Promise.all([server('edge'), server('edge')])
  const askedByEdges = [...standIn.requests]
  const reader = await server('reader')

  const rowOn = async (edge) =>
    (await edge.get(`/games/${game.id}`)).skaters?.find(({ playerId }) => playerId === winger.id)
  const everyEdgeShows = (figures) =>
    Promise.all(edges.map((edge) => expect.poll(() => rowOn(edge)).toMatchObject(figures)))
  await everyEdgeShows({ sog: 0, sslg: 4 })

  const fans = await Promise.all(edges.map((edge) => follow(edge, game)))
  async function shootUntilHeard(sog) {
    game.shot(winger)
    const hasHeard = ({ pushes }) => pushes.some(({ skaters }) => skaters[0]?.sog === sog)
    await expect.poll(() => fans.every(hasHeard)).toBe(true)
  }
  return { game, winger, redis, reader, edges, fans, askedByEdges, everyEdgeShows, shootUntilHeard }
}

/** A client that joins its room again whenever it reconnects. */
async function follow(edge, game) {
  const socket = io(edge.url, {
    transports: ['websocket'],
    forceNew: true,
    reconnectionDelayMax: 500,
  })
  onTestFinished(() => socket.close())
  const fan = { pushes: [], joins: 0 }
  socket.on('game:update', (push) => fan.pushes.push(push))
  socket.on('connect', () => socket.emit('join', `game:${game.id}`, () => (fan.joins += 1)))
  await expect.poll(() => fan.joins).toBe(1)
  return fan
}

describe.skipIf(!hasRedis)('one reader and two edges on Redis', { timeout: 120_000 }, () => {
  test('a fan on either edge gets every update in order, and edges never call the league', async () => {
    const { game, winger, edges, fans, askedByEdges, shootUntilHeard } = await oneReaderTwoEdges()
    for (const sog of [1, 2, 3]) await shootUntilHeard(sog)

    for (const { pushes } of fans) {
      const named = pushes.slice(1).map((push) => push.previousRevision)
      expect(named).toEqual(pushes.slice(0, -1).map((push) => push.game.revision))
    }
    expect(askedByEdges).toEqual([])

    game.finish()
    await expect.poll(() => fans[1].pushes.at(-1).game.state).toBe('final')
    expect(await edges[1].get(`/players/${winger.id}/stats`)).toMatchObject({
      stats: { gp: 2, sog: 7 },
    })
    expect(await edges[1].get('/games/1')).toMatchObject({ error: 'Not Found' })
  })

  test('killing an edge, the reader or Redis loses no fan for good', async () => {
    const { game, winger, redis, reader, edges, fans, everyEdgeShows, shootUntilHeard } =
      await oneReaderTwoEdges()

    await edges[0].kill()
    await edges[0].restart()
    await expect.poll(() => fans[0].joins).toBe(2)
    await shootUntilHeard(1)

    await reader.kill()
    const killedAt = new Date().toISOString()
    game.shot(winger)
    await everyEdgeShows({ sog: 1, sslg: 5 })
    expect((await edges[0].get('/games')).games[0].lastUpdated <= killedAt).toBe(true)
    await reader.restart()
    await everyEdgeShows({ sog: 2, sslg: 6 })

    await redis.kill()
    game.shot(winger)
    await expect.poll(() => edges[0].get('/health')).toMatchObject({ status: 'degraded' })
    await everyEdgeShows({ sog: 2, sslg: 6 })
    await redis.restart()
    await everyEdgeShows({ sog: 3, sslg: 7 })
    await shootUntilHeard(4)
  })
})
