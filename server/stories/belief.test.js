import { join } from 'node:path'

import { expect, test } from 'vitest'

import { scriptedLeague } from '../../stand-in/index.js'
import {
  PLAYS,
  SCORE,
  bostonAtToronto,
  scratchFolder,
  serve,
  times,
  travelTo,
} from '../testing/stories.js'

const DAY_MS = 86_400_000

function loseLastShots(reply) {
  const lost = reply.plays.filter((play) => play.typeDescKey === 'shot-on-goal').slice(-3)
  reply.plays = reply.plays.filter((play) => !lost.includes(play))
}

const loseSpotOf = (player) => (reply) => {
  reply.rosterSpots.find(({ playerId }) => playerId === Number(player.id)).teamId = null
}

async function goalAtAWhistle(options) {
  const night = await bostonAtToronto({
    ...options,
    script: ({ game, winger }) => times(9, () => game.at(1, '10:00').shot(winger)),
  })
  const { stack, game, winger } = night
  await expect.poll(() => stack.row(game, winger)).toMatchObject({ sslg: 9 })
  game.goal(winger)
  await expect.poll(() => stack.card(game)).toMatchObject({ game: { homeScore: 1 }, goals: [{}] })
  return night
}

/** A winger with ten shots in a finished game, by default of three days ago. */
async function pastGame(options) {
  const league = scriptedLeague()
  const winger = league.player('TOR', 'RW1')
  const game = league.addGame({ away: 'BOS', home: 'TOR', day: options?.day ?? -3 })
  game.goal(winger)
  times(9, () => game.shot(winger))
  game.finish()
  return { league, winger, game, stack: await serve(league, options) }
}

test('plays from just before a goal, at the same whistle, never take it from the scorer', async () => {
  const { stack, game, winger } = await goalAtAWhistle({ pace: { doubt: 20, playsTurn: 100 } })
  stack.standIn.failWith('stale', { match: PLAYS })
  await stack.asksAgain(PLAYS, 4)
  expect(await stack.row(game, winger)).toMatchObject({ goals: 1, sslg: 0 })
})

test('plays from before a change of scorer leave the goal with the man on the scoreboard', async () => {
  const { stack, game, winger, centre } = await bostonAtToronto({ pace: { doubt: DAY_MS } })
  const goal = game.goal(centre)
  await expect.poll(() => stack.row(game, centre)).toMatchObject({ goals: 1 })
  game.amend(goal, { player: winger })
  await expect.poll(() => stack.row(game, winger)).toMatchObject({ goals: 1 })
  stack.standIn.failWith('stale', { match: PLAYS })
  await stack.asksAgain(PLAYS, 3)
  expect(await stack.row(game, winger)).toMatchObject({ goals: 1 })
})

test('a scoreboard from before the goal is known by its age', async () => {
  const { stack, league, game } = await goalAtAWhistle({ host: { editions: {}, speed: 20 } })
  const match = new RegExp(`score/${league.today}`)
  stack.standIn.failWith('oldEdition', { match })
  await stack.asksAgain(match, 3)
  expect(await stack.game(game)).toMatchObject({ homeScore: 1 })
})

test('a finished game that fails three times and then comes short is not stored short', async () => {
  let replies = 0
  const { stack, winger } = await pastGame({
    prepare(standIn) {
      standIn.failWith('serverError', { match: PLAYS, times: 3 })
      standIn.edit(PLAYS, (reply) => (replies += 1) === 4 && loseLastShots(reply))
    },
  })
  await stack.seasonRead()
  expect([replies, (await stack.stats(winger)).sog]).toEqual([5, 10])
})

test('a game that keeps coming short is counted, and mended when it comes whole', async () => {
  const prepare = (standIn) => standIn.edit(PLAYS, loseLastShots)
  const { stack, winger } = await pastGame({ prepare, pace: { doubt: 100 } })
  await expect.poll(() => stack.stats(winger)).toMatchObject({ sog: 7 })
  stack.standIn.heal()
  await expect.poll(() => stack.stats(winger)).toMatchObject({ sog: 10 })
})

test.each([-1, -3])('a game of day %i that adds up never gives way to a short one', async (day) => {
  const database = join(scratchFolder(), 'season.sqlite')
  const { stack, winger } = await pastGame({ day: day + 1, database, pace: { doubt: 0 } })
  await expect.poll(() => stack.stats(winger)).toMatchObject({ sog: 10 })
  await stack.stop()
  stack.standIn.edit(PLAYS, loseLastShots)
  travelTo(Date.now() + DAY_MS)
  const asked = stack.asksAgain(PLAYS, 1)
  await stack.start()
  await asked
  await stack.asksAgain(SCORE, 4)
  expect(await stack.stats(winger)).toMatchObject({ sog: 10 })
})

test.each([
  [-1, 'RW1', 10],
  [-1, 'C1', 0],
  [-3, 'RW1', 10],
  [-3, 'C1', 0],
])('a whole game of day %i never loses its %s to an odd roster spot', async (day, slot, sog) => {
  const database = join(scratchFolder(), 'season.sqlite')
  const { stack, league } = await pastGame({ day: day + 1, database, pace: { doubt: 0 } })
  const player = league.player('TOR', slot)
  await expect.poll(() => stack.stats(player)).toMatchObject({ gp: 1 })
  await stack.stop()
  stack.standIn.edit(PLAYS, loseSpotOf(player))
  travelTo(Date.now() + DAY_MS)
  const asked = stack.asksAgain(PLAYS, 1)
  await stack.start()
  await asked
  await stack.asksAgain(SCORE, 6)
  expect(await stack.stats(player)).toMatchObject({ gp: 1, sog })
})

test("a past game that first comes without its shooter's spot is asked for again", async () => {
  const { stack, winger } = await pastGame({
    prepare: (standIn) => standIn.edit(PLAYS, (reply) => reply.rosterSpots.splice(3)),
  })
  await expect.poll(() => stack.requestsTo(PLAYS)[0]).toMatchObject({ status: 200 })
  stack.standIn.heal()
  await expect.poll(() => stack.stats(winger)).toMatchObject({ sog: 10 })
})

test('a live row outlasts a passing loss of its roster spot', async () => {
  const { stack, game, winger } = await goalAtAWhistle({ pace: { doubt: DAY_MS } })
  stack.standIn.edit(PLAYS, loseSpotOf(winger))
  await stack.asksAgain(PLAYS, 3)
  expect(await stack.row(game, winger)).toMatchObject({ sog: 10 })
})

test('a past day that comes empty keeps its games', async () => {
  const { stack, league, game, winger } = await pastGame({ day: -1, pace: { doubt: 20 } })
  await expect.poll(() => stack.stats(winger)).toMatchObject({ gp: 1 })
  stack.standIn.edit(SCORE, (day) => (day.games = []))
  stack.standIn.edit(/schedule/, ({ gameWeek }) => gameWeek.forEach((day) => (day.games = [])))
  await stack.asksAgain(new RegExp(`score/${game.date}`), 3)
  expect(await stack.gameIdsOn(game.date)).toEqual([game.id])

  travelTo(Date.now() + 2 * DAY_MS)
  await expect.poll(() => stack.get('/meta')).not.toMatchObject({ today: league.today })
  await stack.asksAgain(/schedule/, 3)
  expect(await stack.gameIdsOn(game.date)).toEqual([game.id])
  expect(await stack.stats(winger)).toMatchObject({ gp: 1 })
})

test('a past day that is empty at its first reading is looked at again', async () => {
  const empty = ({ gameWeek }) => gameWeek.forEach((day) => (day.games = []))
  const { stack, winger } = await pastGame({
    prepare: (standIn) => standIn.edit(/schedule/, empty),
  })
  await stack.seasonRead()
  stack.standIn.heal()
  await expect.poll(() => stack.stats(winger)).toMatchObject({ gp: 1 })
})

test("yesterday's scoreboard, empty at its first reading, hides no game of the schedule", async () => {
  const { stack, game, winger } = await pastGame({
    day: -1,
    pace: { schedule: DAY_MS },
    prepare: (standIn) => standIn.edit(SCORE, (day) => (day.games = [])),
  })
  await expect.poll(() => stack.stats(winger)).toMatchObject({ gp: 1 })
  stack.standIn.heal()
  await expect.poll(() => stack.gameIdsOn(game.date)).toEqual([game.id])
})

test('an empty roster replaces none, and is asked for again', async () => {
  const league = scriptedLeague()
  const winger = league.player('TOR', 'RW1')
  const game = league.addGame({ away: 'BOS', home: 'TOR' })
  const empty = (standIn) =>
    standIn.serve(/roster\/TOR/, { forwards: [], defensemen: [], goalies: [] })
  const stack = await serve(league, { prepare: empty })
  await stack.asksAgain(/roster\/TOR/, 2)
  stack.standIn.heal()
  await expect.poll(() => stack.row(game, winger)).toBeDefined()

  empty(stack.standIn)
  travelTo(Date.now() + DAY_MS)
  await stack.asksAgain(/roster\/TOR/, 2)
  expect(await stack.row(game, winger)).toBeDefined()
})

test('a roster that has suddenly lost all its defencemen is asked for again', async () => {
  const league = scriptedLeague()
  const defenceman = league.player('TOR', 'LD1')
  const game = league.addGame({ away: 'BOS', home: 'TOR' })
  const stack = await serve(league, { pace: { doubt: DAY_MS } })
  await expect.poll(() => stack.row(game, defenceman)).toBeDefined()

  stack.standIn.edit(/roster\/TOR/, (roster) => (roster.defensemen = []))
  travelTo(Date.now() + DAY_MS)
  await stack.asksAgain(/roster\/TOR/, 2)
  expect(await stack.row(game, defenceman)).toBeDefined()
})
