import { describe, expect, test } from 'vitest'

import { SCORE } from '../testing/stories.js'
import { eventually, hasRedis, startFleet } from './testing/fleet.js'

const roleOf = async (server) => (await server.health()).sources.relay.role

describe.skipIf(!hasRedis)('a change of reader', { timeout: 180_000 }, () => {
  test('a reader that crashes and starts again keeps its job', async () => {
    const { reader, standby, shootUntilHeard, agrees } = await startFleet()
    // Meanwhile the standby sees the lease renewed.
    for (let shots = 0; shots < 3; shots += 1) await shootUntilHeard()
    await reader.kill()
    await reader.restart()
    const roles = () => Promise.all([reader, standby].map(roleOf))
    await eventually(roles).toContain('reader')
    expect(await roles()).toEqual(['reader', 'standby'])
    await agrees()
  })

  test('a standby with an old disk takes no fan back', async () => {
    const fleet = await startFleet()
    const { reader: heir, standby: outgoing, edges, fans, game, winger } = fleet
    const scoreOn = async (server, delay = 0) =>
      (await server.get(`/games/${game.id}?delay=${delay}`)).game.homeScore
    await heir.kill('SIGTERM')
    await eventually(() => roleOf(outgoing)).toBe('reader')
    await heir.restart()
    game.goal(winger)
    for (const server of [heir, ...edges]) await eventually(() => scoreOn(server)).toBe(1)

    heir.feed.failWith('serverError', { match: SCORE })
    await outgoing.kill('SIGTERM')
    for (const server of [heir, ...edges]) {
      await eventually(server.health).toMatchObject({
        sources: { scores: { isOk: false }, relay: { isOk: true } },
      })
      expect.soft(await scoreOn(server)).toBe(1)
    }

    game.goal(winger)
    heir.feed.heal()
    for (const server of [heir, ...edges]) await eventually(() => scoreOn(server)).toBe(2)
    const pushedScores = () => fans[0].pushes.map((push) => push.game.homeScore)
    await eventually(pushedScores).toContain(2)
    expect(pushedScores()).toEqual(pushedScores().sort())
  })

  test('a delay reaches back across a change of duty, either way', async () => {
    const { reader, standby, game, winger, earlier } = await startFleet()
    const cardOn = (server, { id }, delay = 0) => server.get(`/games/${id}?delay=${delay}`)
    game.goal(winger)
    await eventually(() => cardOn(standby, game)).toMatchObject({ game: { homeScore: 1 } })
    reader.kill('SIGSTOP')
    await eventually(() => roleOf(standby)).toBe('reader')
    reader.kill('SIGCONT')
    await eventually(() => roleOf(reader)).toBe('standby')

    for (const server of [standby, reader]) {
      await eventually(() => cardOn(server, game)).toMatchObject({ game: { homeScore: 1 } })
      expect.soft((await cardOn(server, game, 180)).game.homeScore).toBe(0)
      expect.soft(await cardOn(server, earlier[0], 180)).toMatchObject({ game: { state: 'final' } })
    }
  })
})
