import { describe, expect, test } from 'vitest'

import { scriptedLeague } from '../../stand-in/index.js'
import { launchRedis } from '../testing/processes.js'
import {
  eventually,
  hasRedis,
  launchOn,
  restartable,
  startFleet,
  tellRedis,
} from './testing/fleet.js'

describe.skipIf(!hasRedis)('servers that share a Redis', { timeout: 180_000 }, () => {
  test('a fan on either edge gets every update in order, and only the reader calls the league', async () => {
    const { edges, standby, fans, launch, shootUntilHeard, agrees } = await startFleet()
    for (let shots = 0; shots < 3; shots += 1) await shootUntilHeard()
    await agrees()

    for (const { pushes } of fans) {
      const named = pushes.slice(1).map((push) => push.previousRevision)
      expect(named).toEqual(pushes.slice(0, -1).map((push) => push.game.revision))
    }
    for (const { feed } of [...edges, standby]) expect(feed.requests).toEqual([])

    const newEdge = await launch('edge')
    expect(await newEdge.health()).toMatchObject({ status: 'ok', gamesRead: 2 })
    expect(newEdge.output()).not.toContain('WARN')
  })

  test('without Redis an edge serves what it has and says so, and catches up afterwards', async () => {
    const { redis, edges, game, shoot, shootUntilHeard, agrees } = await startFleet()
    await redis.kill()
    shoot()
    await eventually(edges[0].health).toMatchObject({ status: 'degraded' })
    expect(await edges[0].get(`/games/${game.id}`)).toMatchObject({ shots: [] })

    await redis.restart()
    await agrees()
    await shootUntilHeard()
  })

  test('two readers that start without Redis serve their own fans, and then one gives way', async () => {
    const redis = await restartable(launchRedis)
    await redis.kill()
    const options = { league: scriptedLeague(), ROLE: 'reader' }
    const readers = await Promise.all([launchOn(redis, options), launchOn(redis, options)])
    for (const reader of readers)
      await eventually(() => reader.get('/games')).toHaveProperty('games')

    await redis.restart()
    const describeOne = async (reader) => {
      const { status, sources } = await reader.health()
      return `${sources.relay.role} ${status}`
    }
    await eventually(async () => (await Promise.all(readers.map(describeOne))).sort()).toEqual([
      'reader ok',
      'standby ok',
    ])
  })

  test('an edge that may not subscribe says so, and follows the reader once it may', async () => {
    const redis = await restartable(launchRedis)
    await tellRedis(redis, 'ACL', 'SETUSER', 'default', '-subscribe')
    const launch = (ROLE) => launchOn(redis, { league: scriptedLeague(), ROLE })
    const edge = await launch('edge')
    await launch('reader')
    expect(await edge.health()).toMatchObject({
      sources: { relay: { isOk: false, lastError: expect.stringContaining('NOPERM') } },
    })
    expect.soft(edge.output()).not.toContain('Recovered')

    await tellRedis(redis, 'ACL', 'SETUSER', 'default', '+subscribe')
    await eventually(edge.health).toMatchObject({ status: 'ok' })
  })

  test('a password that an old Redis repeats in its refusal reaches no reply and no log', async () => {
    const redis = await restartable((port) => launchRedis(port, ['--rename-command', 'HELLO', '']))
    const REDIS_URL = `redis://:secret@127.0.0.1:${redis.port}`
    const edge = await launchOn(redis, { league: scriptedLeague(), ROLE: 'edge', REDIS_URL })
    for (const text of [JSON.stringify(await edge.health()), edge.output()]) {
      expect(text).toContain('unknown command')
      expect(text).not.toContain('secret')
    }
  })
})
