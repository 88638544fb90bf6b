import { expect, test, vi } from 'vitest'

import { scriptedLeague } from '../../stand-in/index.js'
import { SCORE, serve, travelTo } from '../testing/stories.js'

const todayOf = async (stack) => (await stack.get('/meta')).today

test.each(['UTC', 'Pacific/Auckland', 'America/Vancouver'])(
  'a server in %s keeps the slate through midnight on the night the clocks go back',
  async (zone) => {
    vi.stubEnv('TZ', zone)
    travelTo('2025-11-02T10:30:00Z')
    const league = scriptedLeague({ today: '2025-11-01' })
    const game = league.addGame({ away: 'BOS', home: 'VAN' }).finish()
    const stack = await serve(league)

    await expect
      .poll(() => stack.get('/games'))
      .toMatchObject({ date: '2025-11-01', games: [{ id: game.id }] })
    vi.setSystemTime('2025-11-02T11:00:00Z')
    await expect.poll(() => stack.get('/games')).toMatchObject({ date: '2025-11-02', games: [] })
    expect(await stack.gameIdsOn('2025-11-01')).toEqual([game.id])
  },
)

test('the day does not turn over while one of its games is in progress', async () => {
  travelTo('2026-01-14T11:30:00Z')
  const league = scriptedLeague({ today: '2026-01-13' })
  const marathon = league.addGame({ away: 'BOS', home: 'VAN' }).start()
  const stack = await serve(league)
  await expect.poll(() => todayOf(stack)).toBe('2026-01-13')

  marathon.finish()
  await expect.poll(() => todayOf(stack)).toBe('2026-01-14')
})

test('a game stuck in progress holds its day and Leaders until noon, and not through the next evening', async () => {
  travelTo('2026-01-14T16:50:00Z')
  const league = scriptedLeague({ today: '2026-01-13' })
  league.addGame({ away: 'BOS', home: 'VAN' }).start().shot(league.player('VAN', 'C1'))
  const next = league.addGame({ away: 'MTL', home: 'TOR', day: 1 })
  const stack = await serve(league)
  await expect.poll(() => stack.get('/leaders')).toMatchObject({ leaders: [{ sog: 1 }] })
  await expect.poll(() => todayOf(stack)).toBe('2026-01-13')

  vi.setSystemTime('2026-01-14T17:00:00Z')
  await expect
    .poll(() => stack.get('/games'))
    .toMatchObject({ date: '2026-01-14', games: [{ id: next.id }] })
  expect((await stack.get('/leaders')).leaders).toEqual([])
})

test('a postponed game shows as such, and then on its new date alone', async () => {
  const league = scriptedLeague()
  const game = league.addGame({ away: 'CGY', home: 'LAK' }).postpone()
  const stack = await serve(league)
  await expect
    .poll(() => stack.get('/games'))
    .toMatchObject({
      nextGameDate: null,
      games: [{ state: 'postponed', prediction: { confidence: 'none' } }],
    })

  game.moveTo(4)
  await expect
    .poll(() => stack.get('/games'))
    .toMatchObject({ nextGameDate: league.date(4), games: [] })
  expect(await stack.gameIdsOn(league.date(4))).toEqual([game.id])
  expect(await stack.game(game)).toMatchObject({ state: 'scheduled' })
})

test('an unneeded game 6 vanishes, and the next date moves', async () => {
  const league = scriptedLeague({ phase: 'playoffs' })
  const sixth = league.addGame({ away: 'BOS', home: 'TOR', day: 1, type: 'playoffs' })
  league.addGame({ away: 'BOS', home: 'FLA', day: 9, type: 'playoffs' })
  const stack = await serve(league)
  await expect.poll(() => stack.get('/games')).toMatchObject({ nextGameDate: league.date(1) })

  league.removeGame(sixth)
  await expect.poll(() => stack.get('/games')).toMatchObject({ nextGameDate: league.date(9) })
  expect(await stack.status(`/games/${sixth.id}`)).toBe(404)
})

test('cancelled, all-star and international games are not listed, nor the next game', async () => {
  const league = scriptedLeague()
  league.addGame({ away: 'BOS', home: 'TOR' }).state('FUT', 'CNCL')
  league.addGame({ away: 'BOS', home: 'TOR', day: 2, type: 12 })
  league.addGame({ away: 'BOS', home: 'TOR', day: 8, type: 19 })
  league.addGame({ away: 'BOS', home: 'TOR', day: 17 })
  const stack = await serve(league)
  await expect
    .poll(() => stack.get('/games'))
    .toMatchObject({ games: [], nextGameDate: league.date(17) })
})

test('on opening day nothing is known and nothing is NaN', async () => {
  const league = scriptedLeague({ phase: 'openingDay' })
  const game = league.addGame({ away: 'BOS', home: 'TOR' })
  const winger = league.player('TOR', 'RW1')
  const stack = await serve(league)
  await stack.seasonRead()

  await expect
    .poll(() => stack.row(game, winger))
    .toMatchObject({ sslg: 0, formAverage: null, heat: 'none' })
  expect(await stack.stats(winger)).toMatchObject({ gp: 0, sog: 0, svPct: null, goalStreak: 0 })
  expect((await stack.get('/standings')).standings[0]).toMatchObject({ gp: 0, streak: null })
})

test("last season's figures stay until the new one's first game, and then start again", async () => {
  const league = scriptedLeague({ phase: 'summer' })
  const winger = league.player('TOR', 'RW1')
  league.history(winger, [{ sog: 5 }], { endingOn: -85, type: 'regular' })
  const lastSeason = league.seasons[0].id
  league.addSeason({ opensOn: 0 })
  const opener = league.addGame({ away: 'BOS', home: 'TOR' })
  const stack = await serve(league)

  await expect.poll(() => stack.stats(winger)).toMatchObject({ gp: 1, sog: 5, sslg: 5 })
  expect((await stack.get('/meta')).season).toMatchObject({ id: String(lastSeason), isOver: true })
  await expect.poll(() => stack.row(opener, winger)).toMatchObject({ sslg: 0 })

  opener.shot(winger)
  await expect.poll(() => stack.row(opener, winger)).toMatchObject({ sslg: 1, formAverage: null })
  expect(await stack.stats(winger)).toMatchObject({ gp: 0, sslg: 0 })
  expect((await stack.get('/meta')).season.isOver).toBe(false)
})

test('in the summer the last table stays, and the server is nearly quiet', async () => {
  const league = scriptedLeague({ phase: 'summer' })
  league.history(league.player('TOR', 'RW1'), [{ sog: 2, goals: 1 }], {
    endingOn: -85,
    type: 'regular',
  })
  const stack = await serve(league, { pace: { schedule: 3_600_000 } })
  await stack.seasonRead()

  await expect
    .poll(async () => (await stack.get('/standings')).standings?.[0])
    .toMatchObject({ w: 1 })
  expect(await stack.get('/games')).toMatchObject({ games: [], nextGameDate: null })
  expect((await stack.get('/meta')).season.isOver).toBe(true)
  expect(stack.requestsTo(SCORE)).toHaveLength(3)
})

test('a preseason game gets a live card and counts toward nothing', async () => {
  const league = scriptedLeague({ phase: 'preseason' })
  const winger = league.player('TOR', 'RW1')
  const game = league.addGame({ away: 'BOS', home: 'TOR', type: 'preseason' })
  game.goal(winger)
  const stack = await serve(league)
  await expect.poll(() => stack.row(game, winger)).toMatchObject({ goals: 1 })

  game.finish('FINAL')
  await expect.poll(() => stack.game(game)).toMatchObject({ state: 'final', type: 'preseason' })
  expect(await stack.stats(winger)).toMatchObject({ gp: 0, goals: 0 })
})

test('a listed preseason game from before yesterday is not found, and never promised for later', async () => {
  const league = scriptedLeague()
  const game = league.addGame({ away: 'BOS', home: 'TOR', type: 'preseason', day: -3 }).finish()
  const stack = await serve(league)
  await stack.seasonRead()
  await expect
    .poll(() => stack.get(`/games?date=${game.date}`))
    .toMatchObject({ games: [{ id: String(game.id) }] })
  expect(await stack.get(`/games/${game.id}`)).toMatchObject({ error: 'Not Found' })
})

test('in the summer a season is not called over before it is known which one it is', async () => {
  const stack = await serve(scriptedLeague({ phase: 'summer' }))
  await stack.seasonRead()
  expect((await stack.get('/meta')).season).toMatchObject({ id: null, isOver: false })
})
