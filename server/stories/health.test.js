import { expect, test } from 'vitest'

import { scriptedLeague } from '../../stand-in/index.js'
import { PLAYS, bostonAtToronto, serve, travelTo } from '../testing/stories.js'

test("one club's missing lineup is no alarm, but lineups that all fail are", async () => {
  const { stack } = await bostonAtToronto({ script: ({ league }) => league.releaseLineup('TOR') })
  const health = () => stack.get('/health')
  const oneMissing = { isOk: true, problems: { BOS: expect.stringContaining('404') } }
  await expect.poll(health).toMatchObject({ status: 'ok', sources: { lineups: oneMissing } })

  stack.standIn.failWith('serverError', { match: /^\/TOR/ })
  await expect
    .poll(health)
    .toMatchObject({ status: 'degraded', sources: { lineups: { isOk: false } } })
  stack.standIn.heal()
  await expect.poll(health).toMatchObject({ status: 'ok' })
})

test('a man on no roster is not said to be unknown while his games are unread', async () => {
  const league = scriptedLeague()
  const departed = league.player('TOR', 'C4')
  league.history(departed, [{ sog: 2 }], { endingOn: -3 })
  league.player('TOR', 'C4', { team: null })
  const prepare = (standIn) => standIn.failWith('serverError', { match: PLAYS })
  const stack = await serve(league, { prepare })
  await expect.poll(() => stack.status('/players')).toBe(200)
  expect(await stack.status(`/players/${departed.id}/stats`)).toBe(503)

  stack.standIn.heal()
  await expect.poll(() => stack.stats(departed)).toMatchObject({ sog: 2 })
  await expect.poll(() => stack.status('/players/1/stats')).toBe(404)
})

test('a box score that trails the horn is no fault, unless it goes on trailing', async () => {
  const settling = 600_000
  const { stack, game } = await bostonAtToronto({
    pace: { settling },
    prepare: (standIn) => standIn.edit(/boxscore/, (reply) => (reply.gameState = 'LIVE')),
  })
  game.finish()
  await stack.asksAgain(/boxscore/, 3)
  expect(stack.logged.join()).not.toContain('box scores')

  travelTo(Date.now() + settling)
  await expect
    .poll(() => stack.get('/health'))
    .toMatchObject({ sources: { 'box scores': { isOk: false } } })
})
