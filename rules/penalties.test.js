import fc from 'fast-check'
import { expect, test } from 'vitest'

import { isAgainstAMajor, playerStatuses } from './penalties.js'

const MINUTES = { minor: 2, major: 5, misconduct: 10, gameMisconduct: 10, match: 15 }

const moment = (second) => ({ period: Math.floor(second / 1200) + 1, periodSeconds: second % 1200 })

/** A man's id begins with his team's. */
const call = (second, playerId, kind = 'minor', more) => ({
  teamId: playerId?.[0],
  playerId,
  servedById: null,
  ...moment(second),
  kind,
  minutes: MINUTES[kind],
  returnedIds: [],
  ...more,
})

const goal = (second, teamId, strength = 'pp') => ({ teamId, ...moment(second), strength })

function statusesAt(second, penalties, goals = [], state = 'live') {
  const { period, periodSeconds } = moment(second)
  const game = {
    state,
    type: 'regular',
    period,
    periodType: 'REG',
    clock: `0:${1200 - periodSeconds}`,
  }
  return Object.fromEntries(playerStatuses(game, penalties, goals))
}

/** The second at which each man who sat steps out. */
function releases(penalties, goals = []) {
  const out = {}
  for (let second = 0; second < 1800; second += 1) {
    const scored = goals.filter((each) => each.period === 1 && each.periodSeconds <= second)
    for (const [id, status] of Object.entries(statusesAt(second, penalties, scored))) {
      if (status === 'inBox') out[id] = second + 1
    }
  }
  return out
}

test('a minor lasts two minutes of play, across a period break too', () => {
  expect(releases([call(100, 'A1'), call(1150, 'A2')])).toEqual({ A1: 220, A2: 1270 })
})

test('a power-play goal frees him, and a short-handed or even one does not', () => {
  const minor = [call(100, 'A1')]
  expect(releases(minor, [goal(130, 'B')])).toEqual({ A1: 130 })
  expect(releases(minor, [goal(130, 'A', 'sh'), goal(140, 'B', 'ev')])).toEqual({ A1: 220 })
})

test('a goal cuts a double minor to two minutes more, and a second goal ends it', () => {
  const double = [call(100, 'A1', 'minor', { minutes: 4 })]
  expect(releases(double, [goal(130, 'B')])).toEqual({ A1: 250 })
  expect(releases(double, [goal(130, 'B'), goal(150, 'B')])).toEqual({ A1: 150 })
  expect(releases(double, [goal(230, 'B')])).toEqual({ A1: 230 })
})

test('a goal at five on three frees the first man alone', () => {
  expect(releases([call(100, 'A1'), call(150, 'A2')], [goal(160, 'B')])).toEqual({
    A1: 160,
    A2: 270,
  })
})

test('a third penalty starts only when the first is over', () => {
  const three = [call(100, 'A1'), call(110, 'A2'), call(120, 'A3')]
  expect(releases(three)).toEqual({ A1: 220, A2: 230, A3: 340 })
})

test('men sent off together sit through a goal, which frees the man who left his team short', () => {
  const calls = [call(100, 'A1'), call(100, 'B1'), call(130, 'A2')]
  expect(releases(calls, [goal(150, 'B')])).toEqual({ A1: 220, B1: 220, A2: 150 })
})

test('a major is served in full, and a fight leaves nobody short', () => {
  const major = call(100, 'A1', 'major')
  expect(releases([major], [goal(130, 'B')])).toEqual({ A1: 400 })
  expect(isAgainstAMajor(goal(130, 'B'), [major])).toBe(true)
  expect(isAgainstAMajor(goal(130, 'B'), [major, call(100, 'B1', 'major')])).toBe(false)
})

test('his misconduct starts when the minor that a teammate serves for him ends', () => {
  const calls = [call(100, 'A1', 'misconduct'), call(100, 'A1', 'minor', { servedById: 'A2' })]
  expect(releases(calls)).toEqual({ A1: 820, A2: 220 })
  expect(releases(calls, [goal(130, 'B')])).toEqual({ A1: 730, A2: 130 })
})

test('a match penalty ejects him for good, while a teammate sits for five minutes', () => {
  const calls = [call(100, 'A1', 'match', { servedById: 'A2' })]
  expect(statusesAt(399, calls)).toEqual({ A1: 'ejected', A2: 'inBox' })
  expect(statusesAt(400, calls)).toEqual({ A1: 'ejected' })
  expect(statusesAt(399, calls, [], 'final')).toEqual({ A1: 'ejected' })
})

test("a coach's ejection and a bench minor with no server yet name nobody", () => {
  const bench = { teamId: 'A' }
  expect(
    statusesAt(110, [call(100, null, 'gameMisconduct', bench), call(100, null, 'minor', bench)]),
  ).toEqual({})
})

test('a man whom a later play names is playing, whatever was called', () => {
  const calls = Object.keys(MINUTES).map((kind) => call(100, 'A1', kind, { returnedIds: ['A1'] }))
  expect(statusesAt(110, calls)).toEqual({})
})

test('whatever has been called, a goal frees at most one man and puts none in the box', () => {
  const anyCall = fc
    .tuple(
      fc.nat(299),
      fc.constantFrom('A1', 'A2', 'A3', 'B1', 'B2'),
      fc.constantFrom(...Object.keys(MINUTES)),
    )
    .map((args) => call(...args))
  const property = fc.property(fc.array(anyCall, { maxLength: 8 }), (calls) => {
    const before = statusesAt(300, calls)
    const after = statusesAt(300, calls, [goal(300, 'B')])
    expect(before).toMatchObject(after)
    expect(
      Object.keys(before)
        .filter((id) => !after[id])
        .join(),
    ).toMatch(/^(A\d)?$/)
  })
  fc.assert(property, { seed: 1, numRuns: 300 })
})
