import fc from 'fast-check'
import { expect, test } from 'vitest'

import { scriptedLeague } from '../../stand-in/index.js'
import { eventually, hasRedis, startFleet, tellRedis } from './testing/fleet.js'

const SEED = Number(process.env.SEED ?? 14)
const FIVE_MINUTES_BEHIND = {
  NODE_OPTIONS: `--import=${new URL('testing/slowClock.js', import.meta.url)}`,
  CLOCK_BEHIND_MS: String(5 * 60_000),
}

const degradedBy = (cause) => ({
  status: 'degraded',
  sources: { relay: { isOk: false, lastError: expect.stringMatching(cause) } },
})
const inRole = (role) => ({ sources: { relay: { role } } })
const answered = (replies) => Object.keys(replies).filter((path) => !replies[path].error)

const MISHAPS = {
  async 'readers with empty disks come and go, on this database and the next'(fleet) {
    const league = scriptedLeague()
    const timesOutOfStep = () => fleet.edges[0].output().match(/have not arrived/g)
    const before = timesOutOfStep()
    const [second, neighbour] = await Promise.all([
      fleet.launch('reader', { league }),
      fleet.launch('reader', { league, REDIS_URL: `redis://127.0.0.1:${fleet.redis.port}/1` }),
    ])
    await eventually(neighbour.health).toMatchObject({ ...inRole('reader'), gamesToRead: 0 })
    expect(await second.health()).toMatchObject(inRole('standby'))
    await fleet.agrees()
    expect(await Promise.all([second.kill('SIGTERM'), neighbour.kill('SIGTERM')])).toEqual([0, 0])
    expect(second.feed.requests).toEqual([])
    expect(timesOutOfStep()).toEqual(before)
  },

  async 'Redis is emptied, and an edge is started afterwards'({ redis, reader, edges }) {
    await tellRedis(redis, 'FLUSHALL')
    await edges[0].kill()
    await edges[0].restart()
    await eventually(edges[0].health).toMatchObject({ status: 'ok' })
    expect(await reader.health()).toMatchObject(inRole('reader'))
  },

  async 'Redis refuses writes'({ redis, reader, edges, shootUntilHeard }) {
    await tellRedis(redis, 'CONFIG', 'SET', 'maxmemory', '1')
    await eventually(reader.health).toMatchObject(degradedBy(/maxmemory/))
    await reader.until(/WARN.*maxmemory/)
    await shootUntilHeard()
    await eventually(edges[0].health).toMatchObject({ status: 'degraded' })
    await tellRedis(redis, 'CONFIG', 'SET', 'maxmemory', '0')
  },

  async 'the reader restarts with its clock five minutes behind'({ reader, standby, shoot }) {
    await standby.kill()
    await reader.kill('SIGTERM')
    shoot()
    await reader.restart(FIVE_MINUTES_BEHIND)
    await standby.restart()
    expect(await reader.health()).toMatchObject(inRole('reader'))
  },

  async 'Redis freezes'({ redis, reader, edges, shoot }) {
    redis.kill('SIGSTOP')
    shoot()
    for (const server of [reader, ...edges]) {
      await eventually(server.health).toMatchObject({ status: 'degraded' })
      await server.until(/WARN.*does not answer/)
    }
    redis.kill('SIGCONT')
  },

  async 'the reader dies, and a standby with a fresh disk takes over'(fleet) {
    const known = answered(await fleet.repliesOf(fleet.reader))
    await fleet.standby.kill()
    const match = new RegExp(`gamecenter/(?!${fleet.game.id})`)
    const prepare = (feed) => feed.failWith('serverError', { match })
    const heir = await fleet.launch('reader', { prepare })
    await fleet.reader.kill()
    await eventually(fleet.edges[0].health).toMatchObject(degradedBy(/silent/))

    async function nothingHasGone() {
      const replies = await fleet.repliesOf(fleet.edges[0])
      expect(known.filter((path) => replies[path].error)).toEqual([])
    }
    while (!(await fleet.edges[0].health()).sources.relay.isOk) await nothingHasGone()
    await eventually(() => heir.get('/players')).toHaveProperty('players')
    await fleet.shootUntilHeard()
    await nothingHasGone()
    expect(await heir.health()).toMatchObject({ ...inRole('reader'), gamesRead: 0 })

    heir.feed.heal()
    Object.assign(fleet, { reader: heir, standby: await fleet.reader.restart() })
  },
}

test.skipIf(!hasRedis)(
  `after each mishap, in the order of seed ${SEED}, every edge answers as the reader does`,
  { timeout: 400_000 },
  async ({ annotate }) => {
    const names = Object.keys(MISHAPS)
    const anyOrder = fc.shuffledSubarray(names, { minLength: names.length })
    const fleet = await startFleet()

    for (const name of fc.sample(anyOrder, { seed: SEED, numRuns: 1 })[0]) {
      await annotate(name)
      await MISHAPS[name](fleet)
      await fleet.agrees()
      await fleet.shootUntilHeard()
    }
    fleet.game.finish()
    await eventually(() => fleet.edges[1].get(`/players/${fleet.winger.id}/stats`)).toMatchObject({
      stats: { gp: 3 },
    })
    await fleet.agrees()

    // A phone drops whatever is numbered below what it has.
    for (const { pushes } of fleet.fans) {
      const revisions = pushes.map((push) => push.game.revision)
      expect(revisions).toEqual([...new Set(revisions)].sort((a, b) => a - b))
    }
    for (const edge of fleet.edges) expect(edge.feed.requests).toEqual([])
  },
)
