import { expect, test } from 'vitest'

import { EMPTY_BADGE_MEMORY, NO_BADGES, badgesFor, observeSituation } from './index.js'

const GAME = {
  state: 'live',
  type: 'regular',
  period: 1,
  periodType: 'REG',
  clock: '10:00',
  isClockRunning: false,
  homeId: 'H',
  awayId: 'A',
  homeScore: 0,
  awayScore: 0,
  situation: null,
}

const powerPlay = (secondsLeft, opponents = 4) => ({
  situation: {
    emptyNetTeamId: null,
    powerPlay: { teamId: 'H', skaters: 5, opponents, secondsLeft },
  },
})
const goalAt = (periodSeconds, couldEndPowerPlay = true) => ({
  homeScore: 1,
  plays: [{ isGoal: true, teamId: 'H', period: 1, periodSeconds, couldEndPowerPlay }],
})

/** The badges after each of these headers, ten seconds apart. */
function badgesAfter(...changes) {
  let memory = EMPTY_BADGE_MEMORY
  return changes.map(({ plays = [], ...change }, poll) => {
    memory = observeSituation(memory, { ...GAME, ...change }, poll * 10_000)
    return badgesFor(memory, { ...GAME, ...change }, plays)
  })
}
const litAfter = (...changes) => badgesAfter(...changes).map(({ ppTeamId }) => ppTeamId !== null)

test.each([true, false])(
  'a power play that vanishes is held for 25 s, with the clock running: %s',
  (isClockRunning) => {
    const gone = { isClockRunning }
    expect(litAfter(powerPlay(120), gone, gone, gone, gone)).toEqual([
      true,
      true,
      true,
      true,
      false,
    ])
  },
)

test('its time runs down while it is held', () => {
  expect(badgesAfter(powerPlay(120), { clock: '09:40' })[1].ppSecondsLeft).toBe(100)
})

test.each([
  ['a minor', [powerPlay(120)], { homeScore: 1 }, false],
  ['the second half of a double minor', [powerPlay(240), powerPlay(120)], { homeScore: 1 }, false],
  ['the first half of a double minor', [powerPlay(240)], { homeScore: 1 }, true],
  ['the tail of a major', [powerPlay(300), powerPlay(120)], { homeScore: 1 }, true],
  ['two men', [powerPlay(120, 3)], { homeScore: 1 }, true],
  ['a short-handed goal', [powerPlay(120)], { awayScore: 1 }, true],
  ['a penalty given at an even-strength goal', [{}], { homeScore: 1 }, true],
])('the score alone decides %s, before any play', (_, before, score, isLit) => {
  expect(litAfter(...before, { ...powerPlay(90), ...score, clock: '09:30' }).pop()).toBe(isLit)
})

test('one that a goal put out is not held when it vanishes at the faceoff', () => {
  const scored = { ...powerPlay(90), homeScore: 1, clock: '09:30' }
  const resumed = { homeScore: 1, clock: '09:20', isClockRunning: true }
  expect(litAfter(powerPlay(120), scored, resumed)).toEqual([true, false, false])
})

test('it is not held once it has run out, or a goal is scored', () => {
  expect(litAfter(powerPlay(5), { clock: '09:54' })).toEqual([true, false])
  expect(litAfter(powerPlay(120), { homeScore: 1 })).toEqual([true, false])
})

test('a goal puts it out, until the clock runs with the feed still showing it', () => {
  const scored = { ...powerPlay(90), ...goalAt(630), clock: '09:30' }
  expect(litAfter(powerPlay(120), scored, { ...scored, isClockRunning: true })).toEqual([
    true,
    false,
    true,
  ])
})

test('two men, a double minor and the tail of a major all survive a goal', () => {
  expect(litAfter(powerPlay(60, 3), { ...powerPlay(90), ...goalAt(600, false) })).toEqual([
    true,
    true,
  ])
  expect(litAfter(powerPlay(240), { ...powerPlay(120), ...goalAt(630), clock: '09:30' })).toEqual([
    true,
    true,
  ])
  expect(
    litAfter(powerPlay(300), { ...powerPlay(60), ...goalAt(840, false), clock: '06:00' }),
  ).toEqual([true, true])
})

test('it stays on show in an intermission, and goes with the game', () => {
  const carried = { ...powerPlay(54), state: 'intermission' }
  expect(badgesAfter(carried, { ...carried, state: 'final' })).toEqual([
    { ppTeamId: 'H', ppStrength: '5-on-4', ppSecondsLeft: 54, emptyNetTeamId: null },
    NO_BADGES,
  ])
})

test.each([
  [{}, null],
  [{ isClockRunning: true }, 'A'],
  [{ period: 3, clock: '10:01' }, null],
  [{ period: 3, clock: '10:00' }, 'A'],
  [{ period: 3, clock: '00:00', isClockRunning: true }, null],
  [{ period: 4, clock: '03:00' }, 'A'],
  [{ period: 5, periodType: 'SO' }, null],
])('an empty net at %o shows for %s', (change, teamId) => {
  const [badges] = badgesAfter({ ...change, situation: { emptyNetTeamId: 'A', powerPlay: null } })
  expect(badges.emptyNetTeamId).toBe(teamId)
})
