import fc from 'fast-check'
import { expect, test } from 'vitest'

import { byOutcome, tallyOutcomes, targetOutcome } from './targets.js'

const LIVE = { state: 'live', periodType: 'REG' }
const FINAL = { state: 'final', periodType: 'OT' }
const lineOf = (fields) => ({
  presence: 'dressed',
  sog: 2,
  status: null,
  isSettled: false,
  ...fields,
})

test.each([
  ['one shot short', LIVE, {}, 'chasing'],
  ['in the box', LIVE, { status: 'inBox' }, 'chasing'],
  ['ejected one short', LIVE, { status: 'ejected' }, 'missed'],
  ['ejected once there', LIVE, { status: 'ejected', sog: 3 }, 'reached'],
  ['short at the horn, with plays still to come', FINAL, {}, 'uncounted'],
  ['short with every play in', FINAL, { isSettled: true }, 'missed'],
  ['in a game whose plays cannot be read', LIVE, { presence: 'expected', sog: null }, 'uncounted'],
  ['a late scratch', FINAL, { presence: 'out', sog: null, isSettled: true }, 'out'],
  ['left out of a projected lineup', { state: 'scheduled' }, { presence: 'unlisted' }, 'upcoming'],
  ['snowed out', { state: 'postponed' }, { presence: 'expected' }, 'postponed'],
])('a man followed to 3 who is %s', (_, game, fields, outcome) => {
  expect(targetOutcome(game, lineOf(fields), 3)).toBe(outcome)
})

test('he has reached it exactly while the count says so, so a shot taken back takes it back', () => {
  const games = fc.constantFrom(LIVE, FINAL, { state: 'intermission' })
  const lines = fc.record({
    sog: fc.nat(14),
    status: fc.constantFrom(null, 'inBox', 'ejected'),
    isSettled: fc.boolean(),
  })
  const property = fc.property(
    games,
    lines,
    fc.integer({ min: 1, max: 10 }),
    (game, line, target) => {
      expect(targetOutcome(game, lineOf(line), target) === 'reached').toBe(line.sog >= target)
    },
  )
  fc.assert(property, { seed: 34 })
})

test('those still chasing come first, and a scratch counts for nothing', () => {
  const rows = ['out', 'missed', 'reached', 'upcoming', 'chasing'].map((outcome) => ({
    outcome,
    game: {},
  }))
  expect(
    rows
      .sort(byOutcome)
      .map((row) => row.outcome)
      .join(' '),
  ).toBe('chasing upcoming reached missed out')
  expect(tallyOutcomes(rows)).toEqual({ playing: 4, reached: 1, hasBegun: true })
})
