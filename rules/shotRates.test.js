import fc from 'fast-check'
import { expect, test } from 'vitest'

import { describeLeague, shotRate, tallyShooting } from './shotRates.js'

const TONIGHT = { type: 'regular', homeId: 'TOR', awayId: 'BOS' }
const WINGER = { teamId: 'TOR', position: 'RW' }

const times = (count, make) => Array.from({ length: count }, make)
const benchOf = (teamId, sog) =>
  times(18, (_, index) => ({
    player: { teamId, position: index < 6 ? 'D' : 'C' },
    sog,
    attempts: 4,
  }))

/** A game in which each of the home team's skaters, and each visitor, took so many shots. */
function finished({ homeSog = 2, awaySog = 2, shotsAndGoals = [], ...more } = {}) {
  const header = {
    type: 'regular',
    homeId: 'SEA',
    awayId: 'VAN',
    period: 3,
    periodType: 'REG',
    ...more,
  }
  const lines = [...benchOf(header.homeId, homeSog), ...benchOf(header.awayId, awaySog)]
  return { ...header, shooting: tallyShooting({ header, shotsAndGoals }, lines) }
}

const SEASON = times(200, () => finished())
const nights = (count, sog, attempts = 2 * sog) =>
  times(count, () => ({ game: SEASON[0], sog, attempts }))

const shotsOf = (log, { games = SEASON, game = TONIGHT, isComplete = true } = {}) =>
  shotRate(game, WINGER, { history: { log, isComplete }, league: describeLeague(games) })?.shots

test('a long season at four shots a game gives about four, and one big night far less than itself', () => {
  expect(shotsOf(nights(60, 4))).toBeCloseTo(4, 0)
  expect(shotsOf(nights(1, 9))).toBeLessThan(5)
})

test('last week counts for more than last month', () => {
  const warming = [...nights(10, 4), ...nights(10, 1)]
  expect(shotsOf(warming)).toBeGreaterThan(shotsOf([...warming].reverse()))
})

test('a man who has been missing the net is expected to hit it', () => {
  expect(shotsOf(nights(10, 1, 8))).toBeGreaterThan(shotsOf(nights(10, 2, 2)))
})

test('games stored without their attempts are judged by their shots', () => {
  expect(shotsOf(nights(30, 4, null))).toBeCloseTo(shotsOf(nights(30, 4, 8)), 1)
})

test('an opponent that allows many shots raises his rate', () => {
  const leaky = times(10, () => finished({ homeId: 'BOS', awaySog: 3 }))
  const ratio = shotsOf(nights(30, 3), { games: [...leaky, ...SEASON] }) / shotsOf(nights(30, 3))
  expect(ratio).toBeGreaterThan(1.15)
})

test('in a season when half as many attempts reach the net, rates follow', () => {
  const games = times(400, () => finished({ homeSog: 1, awaySog: 1 }))
  expect(shotsOf(nights(30, 2, 8), { games })).toBeCloseTo(2, 0)
})

test('a call-up in January is expected to shoot less than an unknown man on opening night', () => {
  const games = [...times(40, () => finished({ homeId: 'TOR' })), ...SEASON]
  expect(shotsOf([], { games })).toBeLessThan(0.75 * shotsOf([]))
})

test('overtime makes a game longer, and a shootout adds nothing to that', () => {
  const lengthOf = (game) => 60 * finished(game).shooting.length
  expect(lengthOf({ shotsAndGoals: [{ period: 3, periodSeconds: 600 }] })).toBe(60)
  expect(lengthOf({ period: 5, periodType: 'SO' })).toBeCloseTo(65)
  expect(
    lengthOf({ periodType: 'OT', shotsAndGoals: [{ period: 6, periodSeconds: 600 }] }),
  ).toBeCloseTo(110)
})

test('his rate is unknown only while some of his last ten games are unread', () => {
  expect(shotsOf(nights(9, 3), { isComplete: false })).toBeUndefined()
  expect(shotsOf(nights(10, 3), { isComplete: false })).toBeGreaterThan(2)
})

test('whatever his past, his rate is above 0, and one more shot in it raises the rate', () => {
  const anyNight = fc
    .tuple(fc.nat(12), fc.nat(8))
    .map(([sog, misses]) => nights(1, sog, sog + misses)[0])
  const holds = ([newest, ...older]) => {
    const rate = shotsOf([newest, ...older])
    return rate > 0 && shotsOf([...nights(1, newest.sog + 1, newest.attempts + 1), ...older]) > rate
  }
  fc.assert(fc.property(fc.array(anyNight, { minLength: 1, maxLength: 90, size: 'max' }), holds), {
    seed: 18,
  })
})
