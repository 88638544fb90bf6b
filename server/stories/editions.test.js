import { join } from 'node:path'

import { expect, test } from 'vitest'

import { scriptedLeague } from '../../stand-in/index.js'
import { paceFor } from '../pace.js'
import { PLAYS, SCORE, bostonAtToronto, scratchFolder, serve, times } from '../testing/stories.js'
import { trafficOf } from '../testing/traffic.js'

// An edition lasts a second.
const SPEED = 20
const EDITION_MS = 20_000 / SPEED
const NEVER = 3_600_000
const ON_EDITIONS = {
  host: { editions: { offset: 330 }, speed: SPEED },
  pace: { ...paceFor(SPEED), patience: NEVER },
}

const todaysScore = (league) => new RegExp(`score/${league.today}`)

/** How often each pattern is asked for in an edition, over the next eight readings of the first. */
async function asksAnEdition(stack, ...patterns) {
  const from = Date.now()
  await stack.asksAgain(patterns[0], 8)
  const editions = (Date.now() - from) / EDITION_MS
  return patterns.map(
    (one) => stack.requestsTo(one).filter(({ at }) => at > from).length / editions,
  )
}

test.each([
  ['editions', () => {}],
  ['a spell of max-age=0', (standIn) => standIn.failWith('maxAgeZero', { match: /^\/v1/ })],
])(
  'through %s a trailing play is asked for once an edition, however high the rate',
  async (_, spoil) => {
    const pace = { ...ON_EDITIONS.pace, playsLongestLag: NEVER, playsTurn: NEVER }
    const { stack, league, game, winger } = await bostonAtToronto({ ...ON_EDITIONS, pace })
    await stack.asksAgain(todaysScore(league), 3)
    spoil(stack.standIn)
    game.shot(winger, { late: true })
    // Polling would ask ten times.
    expect(Math.max(...(await asksAnEdition(stack, todaysScore(league), PLAYS)))).toBeLessThan(2.5)
    await expect.poll(() => stack.game(game)).toMatchObject({ homeSog: 1, arePlaysDelayed: true })

    game.catchUp()
    await expect.poll(() => stack.row(game, winger)).toMatchObject({ sog: 1 })
    expect(await stack.game(game)).toMatchObject({ arePlaysDelayed: false })
  },
)

test("a scoreboard that was never cached takes its beat from the plays' editions", async () => {
  const prepare = (standIn) => standIn.failWith('noStore', { match: SCORE })
  const { stack, league, game, winger } = await bostonAtToronto({ ...ON_EDITIONS, prepare })
  game.shot(winger)
  const [asks] = await asksAnEdition(stack, todaysScore(league))
  expect(asks).toBeLessThan(2.5)
  expect(await stack.row(game, winger)).toMatchObject({ sog: 1 })
})

test('replies that were long in a cache are asked for no more often for their age', async () => {
  const { stack, league } = await bostonAtToronto({
    pace: { second: 1000, schedule: NEVER, doubt: NEVER },
    script: (cast) => cast.league.history(cast.winger, [{ sog: 1 }], { endingOn: -3 }),
    prepare: (standIn) => standIn.failWith('longCached', { match: /^\/v1/, age: 90_000 }),
  })
  await expect.poll(() => stack.requestsTo(/boxscore/)).not.toEqual([])
  await stack.asksAgain(todaysScore(league), 8)
  for (const path of [
    'standings',
    'roster/TOR',
    'boxscore',
    `score/${league.date(1)}`,
    `schedule/${league.date(-1)}`,
    `schedule/${league.date(6)}`,
  ]) {
    expect.soft(stack.requestsTo(new RegExp(path)).length, path).toBe(1)
  }
})

test('a running clock brings no reading of the plays, and a new scorer does', async () => {
  const pace = { playsTurn: NEVER }
  const { stack, league, game, winger, centre } = await bostonAtToronto({ pace })
  const goal = game.goal(winger)
  await expect.poll(() => stack.row(game, winger)).toMatchObject({ goals: 1 })
  const asked = stack.requestsTo(PLAYS).length
  game.at(1, '08:00', { running: true })
  await stack.asksAgain(todaysScore(league), 4)
  expect(stack.requestsTo(PLAYS)).toHaveLength(asked)

  game.amend(goal, { player: centre })
  await expect.poll(() => stack.row(game, centre)).toMatchObject({ goals: 1 })
})

test('a missed shot, which no scoreboard shows, comes with the game’s turn', async () => {
  const { stack, game, winger } = await bostonAtToronto(ON_EDITIONS)
  game.miss(winger)
  await expect.poll(() => stack.row(game, winger)).toMatchObject({ attempts: 1 })
})

test("a game's end is followed until the standings count it, and the app hears", async () => {
  const { stack, league, game, winger } = await bostonAtToronto({ pace: { schedule: NEVER } })
  const table = await (await fetch(`${stack.standIn.leagueUrl}/standings/${league.today}`)).json()
  const { heard } = await stack.connect('games')
  stack.standIn.serve(/standings/, table)
  game.goal(winger)
  game.finish()
  await stack.asksAgain(/standings/, 2)
  expect(heard).not.toContainEqual({ event: 'standings:update' })

  stack.standIn.heal()
  await expect.poll(() => heard).toContainEqual({ event: 'standings:update' })
  const { standings } = await stack.get('/standings')
  expect(standings.find(({ teamId }) => teamId === game.homeId)).toMatchObject({ w: 1 })
})

test('a cold start reads in the order that a fan needs', async () => {
  const league = scriptedLeague()
  const lines = times(8, () => ({ sog: 1 }))
  const tonights = league.history(league.player('TOR', 'C1'), lines, { endingOn: -12 })
  const others = league.history(league.player('EDM', 'C1'), lines, { endingOn: -3 })
  const game = league.addGame({ away: 'BOS', home: 'TOR' }).start()
  const stack = await serve(league, { settings: { LEAGUE_RATE: '20' }, pace: { schedule: NEVER } })
  await expect.poll(() => stack.requestsTo(/boxscore/)).not.toEqual([])
  await stack.seasonRead()

  const expected = [
    'score',
    'standings',
    game.id,
    'roster',
    tonights.at(-1).id,
    others.at(-1).id,
    others[0].id,
  ]
  const places = expected.map((part) =>
    stack.standIn.requests.findIndex(({ path }) => path.includes(`/${part}/`)),
  )
  expect(places).not.toContain(-1)
  expect(Math.max(...places.slice(0, 3))).toBeLessThan(
    stack.standIn.requests.findLastIndex(({ path }) => path.includes('roster')),
  )
  expect(places.slice(3)).toEqual(places.slice(3).sort((a, b) => a - b))
})

test('a stricter league blocks once, and not again after a restart', async () => {
  const league = scriptedLeague()
  league.history(
    league.player('TOR', 'C1'),
    times(25, () => ({ sog: 1 })),
  )
  league.addGame({ away: 'BOS', home: 'TOR' }).start()
  const stack = await serve(league, {
    ...ON_EDITIONS,
    host: { ...ON_EDITIONS.host, limit: { rate: 0.6 } },
    settings: { LEAGUE_RATE: String(0.9 * SPEED) },
    database: join(scratchFolder(), 'season.sqlite'),
    // A busy machine may never reach the limit by itself.
    prepare: (standIn) =>
      standIn.failWith('rateLimited', { match: /roster/, times: 1, retryAfter: 60 }),
  })
  await expect.poll(() => stack.logged.join()).toContain('its rate is 10.80')
  stack.logged.length = 0
  await stack.restart()
  await stack.seasonRead()

  expect(stack.logged.join()).toContain('its rate is 10.80')
  expect(trafficOf(stack.standIn.requests).blocks).toHaveLength(1)
})
