import { expect, test } from 'vitest'

import { scriptedLeague } from '../../stand-in/index.js'
import { PLAYS, SCORE, bostonAtToronto, serve, times } from '../testing/stories.js'

test("an intermission's countdown is not game time, and its players stay on Leaders", async () => {
  const { stack, game, winger } = await bostonAtToronto()
  game.shot(winger)
  game.intermission('14:30')
  await expect
    .poll(() => stack.game(game))
    .toMatchObject({ state: 'intermission', period: 1, clock: '14:30' })
  await expect
    .poll(() => stack.get('/leaders'))
    .toMatchObject({ leaders: [{ playerId: winger.id }] })

  game.finish()
  await expect.poll(() => stack.get('/leaders')).toMatchObject({ leaders: [] })
})

test('CRIT is live, and OVER is final with its winning goal', async () => {
  const { stack, game, winger } = await bostonAtToronto()
  game.at(4, '02:00').state('CRIT')
  await expect.poll(() => stack.game(game)).toMatchObject({ state: 'live', periodType: 'OT' })

  game.goal(winger, { late: true })
  game.finish('OVER')
  await expect.poll(() => stack.game(game)).toMatchObject({ state: 'final', homeScore: 1 })
  game.catchUp()
  await expect.poll(() => stack.stats(winger)).toMatchObject({ gp: 1, goals: 1 })
})

test('a state never seen before keeps the last one, and is logged once', async () => {
  const { stack, game, winger } = await bostonAtToronto()
  game.shot(winger)
  game.state('DELAY')
  await stack.asksAgain(SCORE, 6)
  expect(await stack.game(game)).toMatchObject({ state: 'live', homeSog: 1 })
  expect(stack.logged.filter((line) => line.includes('DELAY'))).toHaveLength(1)
})

test('a live game with no clock or period yet shows as the first period', async () => {
  const league = scriptedLeague()
  const game = league.addGame({ away: 'BOS', home: 'TOR' })
  game.start().override({ clock: undefined, period: undefined, periodDescriptor: undefined })
  const stack = await serve(league)
  await expect
    .poll(() => stack.game(game))
    .toMatchObject({ state: 'live', period: 1, clock: '20:00' })
})

test('period 5 in the playoffs is a second overtime, whose shots count', async () => {
  const { stack, game, winger } = await bostonAtToronto({ league: { phase: 'playoffs' } })
  game.at(5, '12:00').shot(winger)
  await expect.poll(() => stack.row(game, winger)).toMatchObject({ sog: 1 })
  expect(await stack.game(game)).toMatchObject({
    period: 5,
    periodType: 'OT',
    prediction: { homeWeighted: 1 },
  })
})

test('a game still PRE after its start time is waited for, without reading its plays', async () => {
  const league = scriptedLeague()
  const startTime = new Date(Date.now() - 20 * 60_000).toISOString()
  const game = league.addGame({ away: 'BOS', home: 'TOR', startTime }).state('PRE')
  const stack = await serve(league, {
    pace: { scoreGameDay: 3_600_000, scoreNearStart: 3_600_000 },
  })
  await stack.asksAgain(SCORE, 10)
  expect(await stack.game(game)).toMatchObject({ state: 'scheduled' })
  expect(stack.requestsTo(PLAYS)).toEqual([])

  game.state('LIVE').start()
  await expect.poll(() => stack.game(game)).toMatchObject({ state: 'live' })
})

test('a change of clock alone is pushed only during a power play', async () => {
  const { stack, game } = await bostonAtToronto({ settings: { PUCKPEDIA_URL: '' } })
  await expect.poll(() => stack.status('/players')).toBe(200)
  const { heard } = await stack.connect('games')
  game.at(1, '09:30', { running: true })
  await expect.poll(() => stack.game(game)).toMatchObject({ clock: '09:30' })
  game.powerPlay('TOR', { secondsLeft: null })
  await expect.poll(() => heard).toHaveLength(1)
  game.at(1, '09:20', { running: true })
  await expect.poll(() => heard).toHaveLength(2)

  expect(heard.map(({ changes }) => changes)).toMatchObject([
    { clock: '09:30', ppTeamId: game.homeId, ppStrength: '5-on-4' },
    { clock: '09:20' },
  ])
  expect(heard[1].previousRevision).toBe(heard[0].changes.revision)
})

test('six on five is an empty net alone, and six on four is both', async () => {
  const { stack, game } = await bostonAtToronto()
  game.at(3, '01:30').pullGoalie('BOS')
  await expect
    .poll(() => stack.game(game))
    .toMatchObject({ emptyNetTeamId: game.awayId, ppTeamId: null })
  game.powerPlay('BOS')
  await expect
    .poll(() => stack.game(game))
    .toMatchObject({ emptyNetTeamId: game.awayId, ppTeamId: game.awayId, ppStrength: '6-on-4' })
  game.finish()
  await expect.poll(() => stack.game(game)).toMatchObject({ emptyNetTeamId: null, ppTeamId: null })
})

test('at 00:00 the meter and the empty net go, before the intermission is flagged', async () => {
  const { stack, game, winger } = await bostonAtToronto()
  game.at(3, '00:30')
  times(5, () => game.shot(winger))
  game.pullGoalie('BOS')
  await expect
    .poll(() => stack.game(game))
    .toMatchObject({ emptyNetTeamId: game.awayId, prediction: { confidence: 'strong' } })
  game.at(3, '00:00')
  await expect
    .poll(() => stack.game(game))
    .toMatchObject({ state: 'live', emptyNetTeamId: null, prediction: { confidence: 'none' } })
})

test('a power-play goal puts the badge out with the score, before its play arrives', async () => {
  const { stack, game, winger } = await bostonAtToronto()
  game.powerPlay('TOR')
  await expect.poll(() => stack.game(game)).toMatchObject({ ppTeamId: game.homeId })
  game.at(1, '09:30', { running: false }).goal(winger, { late: true })
  await expect.poll(() => stack.game(game)).toMatchObject({ homeScore: 1, ppTeamId: null })
})
