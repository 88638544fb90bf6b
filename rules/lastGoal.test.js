import { expect, test } from 'vitest'

import { goalNewsLeft, lastGoalOf, noteScoring } from './lastGoal.js'

const score = (awayScore, homeScore, periodType = 'REG') => ({
  awayId: 'A',
  homeId: 'H',
  awayScore,
  homeScore,
  periodType,
})
const away = { teamId: 'A', playerId: '1' }
const home = { teamId: 'H', playerId: '2' }
const equaliser = noteScoring(null, score(1, 0), score(1, 1), 5000)

test("a goal is its team's until a play names the scorer, and stays as old as it was", () => {
  expect(lastGoalOf(score(1, 1), [away], equaliser)).toMatchObject({
    teamId: 'H',
    playerId: null,
    seenAt: 5000,
  })
  const later = noteScoring(equaliser, score(1, 1), score(1, 1), 9000)
  expect(lastGoalOf(score(1, 1), [away, home], later)).toEqual({ ...home, seenAt: 5000 })
})

test('an overturned goal goes with the score, and the one before it is not news again', () => {
  expect(lastGoalOf(score(1, 0), [away, home], equaliser)).toEqual({ ...away, seenAt: null })
  expect(lastGoalOf(score(0, 0), [away], null)).toBeNull()
})

test("a shootout's winner is not the last goal", () => {
  const won = noteScoring(equaliser, score(1, 1), score(1, 2, 'SO'), 9000)
  expect(lastGoalOf(score(1, 2, 'SO'), [away, home], won)).toEqual({ ...home, seenAt: null })
})

test('with no plays and no goal seen, which team scored last is not guessed', () => {
  expect(lastGoalOf(score(2, 1), [], null)).toBeNull()
})

test('nor is it guessed when both scores rise in one reading', () => {
  const both = noteScoring(equaliser, score(1, 1), score(2, 2), 9000)
  expect(lastGoalOf(score(2, 2), [away, home], both)).toBeNull()
})

test('a goal is news for a minute', () => {
  const game = { lastGoal: { seenAt: new Date(5000).toISOString() } }
  expect([6000, 65_000, 99_000].map((now) => goalNewsLeft(game, now))).toEqual([59_000, 0, 0])
  expect(goalNewsLeft({ lastGoal: null }, 0)).toBe(0)
})
