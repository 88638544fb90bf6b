import { expect, test } from 'vitest'

import { forecastShots } from '#rules'

import { scriptedLeague } from '../../stand-in/index.js'
import {
  FinishedLeadersReply,
  ForecastReply,
  UpcomingLeadersReply,
} from '../replies/schemas/games.js'
import { bostonAtToronto, serve, times } from '../testing/stories.js'

const gamesOf = (...shots) => shots.map((sog) => ({ sog }))
const idsOf = (lines) => lines?.map((line) => line.playerId)

const forecastOf = async (stack, game, { id }) =>
  (await stack.get(`/games/${game.id}/forecast`)).skaters?.find((row) => row.playerId === id)
const listed = async (stack, { id }) =>
  (await stack.get('/players')).players?.find((row) => row.id === id)

test('chances fall with the clock while rows stay as they are, and a phone can work out the same', async () => {
  const { stack, game, winger } = await bostonAtToronto({
    script: ({ league, winger }) => league.history(winger, gamesOf(4, 5, 3)),
  })
  const before = { card: await stack.card(game), ...(await forecastOf(stack, game, winger)) }
  game.at(1, '02:00', { running: true })
  await expect.poll(() => stack.game(game)).toMatchObject({ clock: '02:00' })

  const now = await stack.game(game)
  const { atLeast } = await forecastOf(stack, game, winger)
  expect(atLeast[2]).toBeLessThan(before.atLeast[2])
  expect(await stack.row(game, winger)).toEqual(
    before.card.skaters.find((row) => row.playerId === winger.id),
  )
  const onPhone = forecastShots(now, await stack.row(game, winger)).atLeast
  expect(atLeast).toEqual(onPhone.map((chance) => expect.closeTo(chance, 3)))
  expect(ForecastReply.parse(await stack.get(`/games/${game.id}/forecast`)).skaters).toHaveLength(
    36,
  )
})

test('a shot that the league takes back reopens his target, and the end of the game closes it', async () => {
  const { stack, game, winger, centre } = await bostonAtToronto()
  const chanceOfTwo = async () => (await forecastOf(stack, game, winger)).atLeast[1]
  const [shot] = times(2, () => game.shot(winger))
  await expect.poll(chanceOfTwo).toBe(1)

  game.amend(shot, { kind: 'missed' })
  await expect.poll(chanceOfTwo).toBeLessThan(1)
  expect(await chanceOfTwo()).toBeGreaterThan(0.5)

  game.goal(centre)
  game.at(3, '00:00').finish()
  await expect.poll(chanceOfTwo).toBe(0)
})

test('a man left out of the lineup has a chance until the game starts without him', async () => {
  const league = scriptedLeague()
  const [winger, reserve] = ['RW1', 'C5'].map((slot) => league.player('TOR', slot))
  const game = league.addGame({ away: 'BOS', home: 'TOR' })
  league.releaseLineup('TOR')
  const stack = await serve(league)
  await expect.poll(() => stack.row(game, winger)).toMatchObject({ slot: 'RW1' })
  const forecast = () => forecastOf(stack, game, reserve)
  await expect.poll(forecast).toMatchObject({ sog: 0, expectedSog: expect.any(Number) })
  expect(await stack.row(game, reserve)).toBeUndefined()

  game.start().shot(winger)
  await expect.poll(forecast).toBeUndefined()
})

test('before a game, a season of shooting outranks three good nights', async () => {
  const league = scriptedLeague()
  const [steady, streaky] = ['C1', 'LW4'].map((slot) => league.player('TOR', slot))
  league.history(steady, gamesOf(...Array(9).fill(5), 3, 3, 3))
  league.history(streaky, gamesOf(...Array(9).fill(0), 4, 4, 4))
  const game = league.addGame({ away: 'BOS', home: 'TOR' })
  const stack = await serve(league)
  await stack.seasonRead()

  await expect
    .poll(async () => (await stack.card(game)).skaters[0])
    .toMatchObject({ playerId: steady.id, firstTarget: 5 })
  await expect
    .poll(() => listed(stack, steady))
    .toMatchObject({ sogPerGame: 4.5, points: 0, firstTarget: 5 })
  expect(await stack.stats(streaky)).toMatchObject({ firstTarget: 1 })
})

test.each([
  ['fifth', -5, null],
  ['twelfth', -12, expect.any(Number)],
])('with his %s newest game unread, only what is known is said', async (_, place, chance) => {
  const league = scriptedLeague()
  const winger = league.player('TOR', 'RW1')
  const unread = league.history(winger, gamesOf(...Array(12).fill(3))).at(place)
  const game = league.addGame({ away: 'SEA', home: 'TOR' })
  const stack = await serve(league, {
    prepare: (standIn) => standIn.serve(new RegExp(`${unread.id}/play-by-play`), null),
  })
  await expect.poll(() => stack.get('/health')).toMatchObject({ gamesRead: 11, gamesToRead: 1 })

  await expect
    .poll(() => forecastOf(stack, game, winger))
    .toMatchObject({ expectedSog: chance, atLeast: Array(10).fill(chance) })
  await expect
    .poll(() => listed(stack, winger))
    .toMatchObject({ sogPerGame: null, points: null, firstTarget: chance })
  const { leaders, isComplete } = await stack.get('/leaders/upcoming')
  expect([isComplete, idsOf(leaders).includes(winger.id)]).toEqual(Array(2).fill(chance !== null))
})

test("other clubs' unread game costs no chance, even to a man with one game or none", async () => {
  const league = scriptedLeague()
  const [winger, reserve] = ['RW1', 'C5'].map((slot) => league.player('TOR', slot))
  league.history(winger, gamesOf(3))
  const unread = league.addGame({ away: 'VAN', home: 'DET', day: -4 }).finish()
  const game = league.addGame({ away: 'BOS', home: 'TOR' })
  const stack = await serve(league, {
    prepare: (standIn) => standIn.serve(new RegExp(`${unread.id}/play-by-play`), null),
  })
  await expect.poll(() => stack.get('/health')).toMatchObject({ gamesRead: 1, gamesToRead: 1 })

  for (const player of [winger, reserve]) {
    await expect
      .poll(() => forecastOf(stack, game, player))
      .toMatchObject({ expectedSog: expect.any(Number) })
  }
  expect(await stack.row(game, winger)).toMatchObject({ firstTarget: 3, sslg: null })
  await expect.poll(() => listed(stack, winger)).toMatchObject({ firstTarget: 3, sogPerGame: null })
  expect(UpcomingLeadersReply.parse(await stack.get('/leaders/upcoming')).leaders).toContainEqual(
    expect.objectContaining({ playerId: winger.id, recentSog: [3], sogPerGame: null }),
  )
})

test('on opening night everyone has a chance, a forward a better one than a defenceman', async () => {
  const league = scriptedLeague({ phase: 'openingDay' })
  const game = league.addGame({ away: 'BOS', home: 'TOR' })
  const stack = await serve(league)
  await expect.poll(() => stack.get('/leaders/upcoming')).toMatchObject({ isComplete: true })
  const expected = async (slot) =>
    (await forecastOf(stack, game, league.player('TOR', slot))).expectedSog
  expect(await expected('LD1')).toBeGreaterThan(1)
  expect(await expected('C1')).toBeGreaterThan(await expected('LD1'))
})

test('a star who missed the last game is not in Upcoming until a lineup names him', async () => {
  const league = scriptedLeague()
  const [star, winger] = ['C1', 'RW1'].map((slot) => league.player('TOR', slot))
  league.history(star, gamesOf(6, 7, 8), { endingOn: -2 })
  league.history(winger, gamesOf(2))[0].scratch(star)
  const game = league.addGame({ away: 'BOS', home: 'TOR' })
  const stack = await serve(league)
  const upcoming = () => stack.get('/leaders/upcoming')
  await expect.poll(async () => idsOf((await upcoming()).leaders)).toContain(winger.id)
  await stack.seasonRead()
  expect(idsOf(UpcomingLeadersReply.parse(await upcoming()).leaders)).not.toContain(star.id)
  expect((await forecastOf(stack, game, star)).expectedSog).toBeGreaterThan(3)

  league.releaseLineup('TOR')
  await expect
    .poll(async () => (await upcoming()).leaders[0])
    .toMatchObject({ playerId: star.id, recentSog: [8, 7, 6], sogPerGame: 7 })

  game.start()
  await expect.poll(upcoming).toMatchObject({ leaders: [] })
})

test("a day's finished games are ranked by shots, and follow the league's corrections", async () => {
  const { stack, league, game, winger, centre } = await bostonAtToronto({
    pace: { daily: 500, firstRecheck: 100 },
    script: ({ league, centre }) => league.history(centre, gamesOf(6)),
  })
  const finished = (day) => stack.get(`/leaders/finished?date=${league.date(day)}`)
  expect(FinishedLeadersReply.parse(await finished(-1)).leaders[0]).toMatchObject({
    playerId: centre.id,
    sog: 6,
  })
  expect(await finished(0)).toMatchObject({ gameIds: [], leaders: [] })

  const goal = game.goal(winger)
  game.at(3, '00:00').finish('FINAL')
  await expect
    .poll(() => finished(0))
    .toMatchObject({ gameIds: [game.id], leaders: [{ playerId: winger.id }] })
  game.amend(goal, { player: centre })
  await expect.poll(() => finished(0)).toMatchObject({ leaders: [{ playerId: centre.id }] })

  expect(await stack.status(`/leaders/finished?date=${league.date(-2)}`)).toBe(404)
  expect(await stack.status('/leaders/upcoming?date=soon')).toBe(400)
})
