import fc from 'fast-check'
import { describe, expect, test } from 'vitest'

import {
  FORECAST_GAME_FIELDS,
  MAX_TARGET,
  chanceOf,
  firstTarget,
  forecastShots,
  formatChance,
} from './chances.js'
import { periodLength } from './gameTime.js'
import { sum } from './numbers.js'

const clockOf = (seconds) => `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`

const gameAt = (period, clock, more) => ({
  state: 'live',
  type: 'regular',
  period,
  periodType: period > 3 ? 'OT' : 'REG',
  clock,
  homeId: 'TOR',
  homeScore: 0,
  awayScore: 0,
  ...more,
})
const BEFORE = gameAt(0, '20:00', { state: 'scheduled' })
const FOURTH_OVERTIME = gameAt(7, '00:30', { type: 'playoffs' })
const shooter = (sog, more) => ({
  teamId: 'TOR',
  sog,
  attempts: sog,
  status: null,
  rate: { shots: 4, attempts: 7.5 },
  ...more,
})

const anyTeam = fc.constantFrom('TOR', 'BOS')
const anyGame = fc
  .record({
    type: fc.constantFrom('preseason', 'regular', 'playoffs'),
    state: fc.constantFrom('live', 'intermission'),
    period: fc.integer({ min: 1, max: 7 }),
    seconds: fc.nat(1200),
    homeScore: fc.nat(4),
    awayScore: fc.nat(4),
  })
  .map(({ period: wanted, seconds, ...more }) => {
    const period = more.type === 'playoffs' ? wanted : Math.min(4, wanted)
    return gameAt(period, clockOf(Math.min(seconds, periodLength(period, more.type))), more)
  })
const anyLine = fc
  .record({
    teamId: anyTeam,
    sog: fc.nat(12),
    misses: fc.option(fc.nat(10)),
    tenths: fc.integer({ min: 1, max: 70 }),
  })
  .map(({ teamId, sog, misses, tenths }) =>
    shooter(sog, {
      teamId,
      attempts: misses === null ? null : sog + misses,
      rate: { shots: tenths / 10, attempts: tenths / 5 },
    }),
  )
const always = (holds) =>
  fc.assert(fc.property(anyGame, anyLine, holds), {
    seed: 18,
    numRuns: 500,
    examples: [
      [BEFORE, shooter(0)],
      [FOURTH_OVERTIME, shooter(6)],
    ],
  })

describe('at any moment of any game', () => {
  test('a higher target is never likelier', () =>
    always((game, line) => {
      const { atLeast } = forecastShots(game, line)
      expect(atLeast).toHaveLength(MAX_TARGET)
      expect(atLeast).toEqual([...atLeast].sort((a, b) => b - a))
    }))

  test('a target is certain once reached, and until then neither certain nor out of reach', () =>
    always((game, line) =>
      forecastShots(game, line).atLeast.every((chance, index) =>
        index < line.sog ? chance === 1 : chance > 0 && chance < 1,
      ),
    ))

  test.each([
    ['shot', 1],
    ['miss', 0],
  ])('a %s lowers none of his chances', (_, onGoal) =>
    always((game, line) => {
      const attempts = line.attempts === null ? null : line.attempts + 1
      const after = forecastShots(game, { ...line, sog: line.sog + onGoal, attempts }).atLeast
      return forecastShots(game, line).atLeast.every((chance, index) => after[index] >= chance)
    }),
  )

  test('a shot taken back takes "reached" back', () =>
    always((game, line) => {
      const target = Math.min(MAX_TARGET, line.sog + 1)
      expect(chanceOf(game, { ...line, sog: target }, target)).toBe(1)
      expect(chanceOf(game, { ...line, sog: target - 1 }, target)).toBeLessThan(1)
    }))

  test('only the listed fields of the game are read', () =>
    always((game, line) => {
      const read = []
      forecastShots(new Proxy(game, { get: (_, field) => read.push(field) && game[field] }), line)
      return read.every((field) => FORECAST_GAME_FIELDS.includes(field))
    }))
})

test.each([-3, -2, -1, 0, 1, 2])(
  'with a lead of %i, his chance falls as the clock runs',
  (lead) => {
    for (const type of ['regular', 'playoffs']) {
      const chances = Array.from({ length: 100 }, (_, step) => {
        const clock = clockOf(1200 - ((step * 30) % 1200))
        const game = gameAt(1 + Math.floor(step / 40), clock, {
          type,
          homeScore: 3 + lead,
          awayScore: 3,
        })
        return chanceOf(game, shooter(2), 4)
      })
      expect(chances).toEqual([...new Set(chances)].sort((a, b) => b - a))
    }
  },
)

test('expected shots are what his chances add up to', () => {
  const { expectedSog, atLeast } = forecastShots(
    BEFORE,
    shooter(0, { rate: { shots: 1.5, attempts: 3 } }),
  )
  expect(sum(atLeast)).toBeCloseTo(expectedSog, 2)
  expect(expectedSog).toBeCloseTo(1.5, 1)
})

test('a man whose team is chasing has the better chance', () => {
  const chanceWith = (more) => chanceOf(gameAt(3, '06:00', more), shooter(3), 4)
  expect(chanceWith({ awayScore: 1 })).toBeGreaterThan(chanceWith({ homeScore: 1 }))
})

test('at the horn a tie leaves him overtime, and a lead leaves him next to nothing', () => {
  expect(chanceOf(gameAt(3, '00:00'), shooter(3), 4)).toBeGreaterThan(0.15)
  expect(chanceOf(FOURTH_OVERTIME, shooter(3), 4)).toBeGreaterThan(0.15)
  expect(chanceOf(gameAt(3, '00:00', { homeScore: 1 }), shooter(3), 4)).toBeLessThan(0.01)
})

test.each([
  ['the game is over', gameAt(3, '00:00', { state: 'final' }), {}],
  ['only a shootout is left', gameAt(5, '00:00', { periodType: 'SO' }), {}],
  ['he is ejected', gameAt(1, '10:00'), { status: 'ejected' }],
])('when %s he stays where he is', (_, game, more) => {
  expect(forecastShots(game, shooter(2, more))).toEqual({
    expectedSog: 2,
    atLeast: [1, 1, ...Array(8).fill(0)],
  })
})

test('without a rate, only what he has reached is known', () => {
  expect(forecastShots(gameAt(2, '10:00'), shooter(1, { rate: null }))).toEqual({
    expectedSog: null,
    atLeast: [1, ...Array(9).fill(null)],
  })
})

test('an open chance never reads as 0% or 100%', () => {
  expect([0.0001, 0.01, 0.863, 0.99, 0.996, null].map(formatChance)).toEqual([
    '<1%',
    '1%',
    '86%',
    '99%',
    '>99%',
    null,
  ])
})

test.each([
  [[5, 4, 4, 1, 0, 2], true, 4],
  [[0, 0, 1], true, 1],
  [[], true, 1],
  [[14], true, 10],
  [[5, 4, 4], false, null],
  [Array(10).fill(3), false, 3],
])(
  'after games of %j shots (all read: %s), his first target is %s',
  (shots, isComplete, target) => {
    expect(firstTarget({ log: shots.map((sog) => ({ sog })), isComplete })).toBe(target)
  },
)
