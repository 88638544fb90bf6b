import { expect, test } from 'vitest'

import { scriptedLeague } from '../../stand-in/index.js'
import { PLAYS, SCORE, bostonAtToronto, serve, times } from '../testing/stories.js'

const LEAGUE = /^\/v1\//
const sourceOf = async (stack, name) => (await stack.get('/health')).sources[name]
const withShots = ({ game, winger }) => times(8, () => game.shot(winger))

test.each([
  ['forbidden', /answered 403/],
  ['serverError', /answered 500/],
  ['html', /not JSON/],
  ['cutShort', /connection failed|not JSON/],
  ['neverEnds', /no complete reply/],
  ['slow', /no complete reply/],
])('%s: the last good card stays and ages, with one log line', async (fault, reason) => {
  const { stack, game, winger } = await bostonAtToronto({
    script: withShots,
    pace: { requestTimeout: 1500, patience: 200 },
  })
  stack.standIn.failWith(fault, { match: LEAGUE })
  await expect
    .poll(() => sourceOf(stack, 'scores'))
    .toMatchObject({ isOk: false, lastError: expect.stringMatching(reason) })
  const { lastUpdated } = await stack.game(game)
  game.shot(winger)
  await stack.asksAgain(SCORE, 4)

  expect(await stack.game(game)).toMatchObject({ homeSog: 8, lastUpdated })
  expect(await stack.row(game, winger)).toMatchObject({ sog: 8 })
  expect(stack.logged.filter((line) => line.includes('with the scores'))).toHaveLength(1)
  await expect.poll(async () => (await stack.get('/meta')).leagueProblem).toMatch(reason)

  stack.standIn.heal()
  await expect.poll(() => stack.row(game, winger)).toMatchObject({ sog: 9 })
})

test('a reply that never ends does not hold up the next one', async () => {
  const { stack, league, game, winger } = await bostonAtToronto({
    pace: { patience: 100, requestTimeout: 600_000 },
  })
  stack.standIn.failWith('neverEnds', { match: new RegExp(`score/${league.today}`), times: 1 })
  await stack.asksAgain(new RegExp(`score/${league.today}`), 1)
  game.shot(winger)
  await expect.poll(() => stack.game(game)).toMatchObject({ homeSog: 1 })
})

test('a 429 stops every request for as long as it asks', async () => {
  const { stack, game } = await bostonAtToronto({ settings: { LEAGUE_RATE: '50' } })
  stack.standIn.failWith('rateLimited', { match: LEAGUE, retryAfter: 600 })
  await expect.poll(() => stack.logged.join()).toContain('answered 429')
  // PuckPedia has a queue of its own, and marks the passing of time.
  await stack.asksAgain(/^\/TOR/, 1)
  const asked = stack.requestsTo(LEAGUE).length
  await stack.asksAgain(/^\/TOR/, 3)
  expect(stack.requestsTo(LEAGUE)).toHaveLength(asked)
  expect(await stack.game(game)).toMatchObject({ state: 'live' })
})

test("one game's broken plays leave the others be, and its score still moves", async () => {
  let other
  const { stack, league, game, winger } = await bostonAtToronto({
    script: ({ league }) => (other = league.addGame({ away: 'EDM', home: 'VAN' }).start()),
  })
  const star = league.player('EDM', 'C1')
  stack.standIn.failWith('serverError', { match: new RegExp(game.id) })
  game.goal(winger)
  other.shot(star)
  await expect.poll(() => stack.row(other, star)).toMatchObject({ sog: 1 })
  await expect.poll(() => stack.game(game)).toMatchObject({ homeScore: 1, arePlaysDelayed: true })
})

test('at puck drop the rows stay, with no warning until a shot is missing', async () => {
  const league = scriptedLeague()
  const winger = league.player('TOR', 'RW1')
  const game = league.addGame({ away: 'BOS', home: 'TOR' })
  const stack = await serve(league)
  await expect.poll(() => stack.row(game, winger)).toBeDefined()
  stack.standIn.failWith('slow', { match: PLAYS })

  game.start()
  await expect.poll(() => stack.game(game)).toMatchObject({ state: 'live' })
  expect(await stack.game(game)).toMatchObject({ arePlaysDelayed: false })
  expect(await stack.row(game, winger)).toMatchObject({ sog: 0 })

  game.shot(winger)
  await expect.poll(() => stack.game(game)).toMatchObject({ homeSog: 1, arePlaysDelayed: true })
  expect(await stack.row(game, winger)).toBeUndefined()
})

test('one unreadable game on the scoreboard keeps its last card', async () => {
  let other
  const { stack, game } = await bostonAtToronto({
    script: ({ league }) => (other = league.addGame({ away: 'EDM', home: 'VAN' }).start()),
  })
  game.override({ gameState: undefined })
  other.at(2, '05:00')
  await expect.poll(() => stack.game(other)).toMatchObject({ period: 2 })
  expect(await stack.game(game)).toMatchObject({ state: 'live' })
  expect((await sourceOf(stack, 'games')).lastError).toMatch(/gameState/)
})

test('a day that cannot be read is a 503, never an empty list', async () => {
  const stack = await serve(scriptedLeague(), {
    prepare: (standIn) => standIn.failWith('serverError'),
  })
  await expect.poll(async () => (await stack.get('/games')).message).toMatch(/answered 500/)
  for (const path of ['/games', '/leaders', '/players', '/standings', '/teams', '/games/1']) {
    expect([path, await stack.status(path)]).toEqual([path, 503])
  }
  expect(await stack.get('/health')).toMatchObject({ status: 'degraded', gamesToRead: null })
})

test('a reply from earlier in the game is ignored, while a correction passes at once', async () => {
  const { stack, game, winger } = await bostonAtToronto({
    script: withShots,
    pace: { doubt: 3_600_000 },
  })
  const shot = game.at(2, '10:00').shot(winger)
  await expect.poll(() => stack.row(game, winger)).toMatchObject({ sog: 9 })

  stack.standIn.failWith('stale', { match: LEAGUE })
  await stack.asksAgain(PLAYS)
  expect(await stack.card(game)).toMatchObject({
    game: { period: 2, homeSog: 9 },
    shots: { length: 9 },
  })

  stack.standIn.heal()
  game.remove(shot)
  await expect.poll(() => stack.row(game, winger)).toMatchObject({ sog: 8 })
})

test('a review that puts the clock back is believed once it persists', async () => {
  const { stack, game, winger } = await bostonAtToronto()
  const goal = game.at(1, '05:00').goal(winger)
  await expect.poll(() => stack.row(game, winger)).toMatchObject({ goals: 1 })
  game.remove(goal).at(1, '05:40')
  await expect.poll(() => stack.card(game)).toMatchObject({ game: { clock: '05:40' }, goals: [] })
})

test.each([2, 8])('%i plays suddenly gone are not a card of zeros', async (shots) => {
  const { stack, game, winger } = await bostonAtToronto({
    script: ({ game, winger }) => times(shots, () => game.shot(winger)),
    pace: { doubt: 3_600_000 },
  })
  stack.standIn.failWith('playsGone', { match: PLAYS })
  await stack.asksAgain(PLAYS, 3)
  expect(await stack.row(game, winger)).toMatchObject({ sog: shots })
})

test('a live game that drops off the scoreboard for a moment stays listed', async () => {
  const { stack, league, game } = await bostonAtToronto({ pace: { doubt: 3_600_000 } })
  stack.standIn.edit(SCORE, (day) => void (day.games = []))
  await stack.asksAgain(SCORE, 4)
  expect(await stack.gameIdsOn(league.today)).toEqual([game.id])
})

// The period is given twice, and either will do.
const keysOf = (field) => new RegExp(`"${field}(Descriptor)?":`, 'g')
const rename = (field) => (reply) =>
  Object.assign(reply, JSON.parse(JSON.stringify(reply).replace(keysOf(field), '"renamed":')), {
    [field]: undefined,
  })

test.each([
  ['plays', 'plays'],
  ['plays', 'rosterSpots'],
  ['plays', 'typeDescKey'],
  ['plays', 'shootingPlayerId'],
  ['plays', 'goalieInNetId'],
  ['plays', 'timeInPeriod'],
  ['plays', 'situationCode'],
  ['scores', 'sog'],
  ['scores', 'score'],
  ['games', 'clock'],
  ['scores', 'period'],
  ['scores', 'games'],
])('%s without `%s` are refused and reported', async (source, field) => {
  const { stack, game, winger } = await bostonAtToronto({ script: withShots })
  stack.standIn.edit(source === 'plays' ? PLAYS : SCORE, rename(field))
  await expect.poll(async () => (await sourceOf(stack, source)).lastError).toContain(field)
  expect(await stack.game(game)).toMatchObject({ homeSog: 8, clock: '10:00' })
  expect(await stack.row(game, winger)).toMatchObject({ sog: 8 })
})

test('a reply past the size limit is refused', async () => {
  const { stack } = await bostonAtToronto()
  stack.standIn.serve(SCORE, { games: [], padding: 'x'.repeat(6_000_000) })
  await expect
    .poll(async () => (await sourceOf(stack, 'scores')).lastError)
    .toMatch(/over \d+ bytes/)
})

test('a goal with two seconds put back on the clock shows at once', async () => {
  const { stack, game, winger } = await bostonAtToronto({ pace: { doubt: 3_600_000 } })
  game.at(1, '10:02').goal(winger)
  await expect.poll(() => stack.row(game, winger)).toMatchObject({ goals: 1 })
})

test('a third of the plays gone is doubted as much as all of them', async () => {
  const { stack, game, winger } = await bostonAtToronto({
    script: withShots,
    pace: { doubt: 3_600_000 },
  })
  stack.standIn.edit(PLAYS, ({ plays }) => void plays.splice(-3))
  await stack.asksAgain(PLAYS, 3)
  expect(await stack.row(game, winger)).toMatchObject({ sog: 8 })
})

test("the night's last score is still read just after the horn", async () => {
  const { stack, game, winger, visitor } = await bostonAtToronto({ pace: { schedule: 3_600_000 } })
  stack.standIn.edit(SCORE, ({ games }) => games.forEach(({ homeTeam }) => (homeTeam.score = 0)))
  game.shootout([winger, 'goal'], [visitor, 'shot']).finish('OVER')
  await expect.poll(() => stack.game(game)).toMatchObject({ state: 'final', homeScore: 0 })
  stack.standIn.heal()
  await expect.poll(() => stack.game(game)).toMatchObject({ homeScore: 1 })
})

test('games whose shots never add up do not starve a healthy one', async () => {
  const league = scriptedLeague()
  const stuck = ['BOS', 'MTL', 'OTT'].map((away) => league.addGame({ away, home: 'TOR' }).start())
  const healthy = league.addGame({ away: 'EDM', home: 'VAN' }).start()
  const star = league.player('EDM', 'C1')
  const pace = { playsLongestLag: 3_600_000, playsTurn: 3_600_000 }
  const stack = await serve(league, { settings: { LEAGUE_RATE: '20' }, pace })
  for (const game of stuck) game.shot(league.player('TOR', 'C1'), { late: true })
  await stack.asksAgain(new RegExp(stuck[2].id), 6)
  healthy.shot(star)
  await expect.poll(() => stack.row(healthy, star)).toMatchObject({ sog: 1 })
})
