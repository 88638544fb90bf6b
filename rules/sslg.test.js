import fc from 'fast-check'
import { expect, test } from 'vitest'

import { goalStreak, seasonSslg, sslgAfter, tallyGame } from './index.js'

const PLAYS = {
  shot: { isShot: true, isGoal: false },
  goal: { isShot: true, isGoal: true },
  ownGoal: { isShot: false, isGoal: true },
}

function gameOf(kinds) {
  const shotsAndGoals = kinds.map((kind) => ({ ...PLAYS[kind], playerId: '1', assistIds: [] }))
  return tallyGame({ players: [{ id: '1', position: 'C' }], shotsAndGoals })[0]
}

test('acceptance 3: from 7, two shots make 9, a goal 0 and a shot 1', () => {
  const night = ['shot', 'shot', 'goal', 'shot']
  expect([2, 3, 4].map((plays) => sslgAfter(7, gameOf(night.slice(0, plays))))).toEqual([9, 0, 1])
})

test('with games unread it is unknown until a goal is found', () => {
  const [blank, scoring] = [gameOf(['shot']), gameOf(['goal', 'shot'])]
  expect(seasonSslg({ log: [blank], isComplete: false })).toBeNull()
  expect(seasonSslg({ log: [blank, scoring], isComplete: false })).toBe(2)
})

test('however a season is cut into games, it counts the shots back to the last goal', () => {
  const season = fc.array(fc.array(fc.constantFrom('shot', 'shot', 'shot', 'goal', 'ownGoal')))
  const property = fc.property(season, (games) => {
    const counted = games.flat().reduce((shots, kind) => (kind === 'shot' ? shots + 1 : 0), 0)
    expect(seasonSslg({ log: games.map(gameOf).reverse(), isComplete: true })).toBe(counted)
  })
  fc.assert(property, { seed: 1 })
})

test('a goal streak is known once it ends, or reaches the start of the season', () => {
  const streak = (goals, isComplete) =>
    goalStreak({ log: goals.map((count) => ({ goals: count })), isComplete })
  expect([streak([1, 2, 0, 1], false), streak([1], true), streak([1], false)]).toEqual([2, 1, null])
})
