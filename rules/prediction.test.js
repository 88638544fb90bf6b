import fc from 'fast-check'
import { expect, test } from 'vitest'

import { predictNextGoal } from './index.js'

const GAME = {
  id: '1',
  homeId: 'H',
  awayId: 'A',
  state: 'live',
  type: 'regular',
  period: 2,
  periodType: 'REG',
  clock: '15:00',
}

const shots = (length, teamId, details) =>
  Array.from({ length }, () => ({
    teamId,
    period: 2,
    periodSeconds: 60,
    strength: 'ev',
    ...details,
  }))
const predict = (home, away, details) =>
  predictNextGoal(GAME, [...shots(home, 'H', details), ...shots(away, 'A', details)])

test('acceptance 6: 8 against 2 is Strong, and 2 against 1 is no meter', () => {
  expect(predict(8, 2)).toMatchObject({ teamId: 'H', share: 0.8, confidence: 'strong' })
  expect(predict(2, 1)).toMatchObject({ teamId: null, confidence: 'none' })
})

test('exactly 60% and exactly 70% are Moderate, weighted or not', () => {
  const onTheLine = [predict(6, 4), predict(3, 7), predict(7, 3, { strength: 'pp' })]
  expect(onTheLine.map(({ confidence }) => confidence)).toEqual([
    'moderate',
    'moderate',
    'moderate',
  ])
  expect(onTheLine[2].homeWeighted).toBe(10.5)
})

test('a tie is Weak with no team', () => {
  expect(predict(2, 2)).toMatchObject({ teamId: null, share: 0.5, confidence: 'weak' })
})

test('the window runs across the break, and a shot ten minutes old has left it', () => {
  const weightAt = (periodSeconds) =>
    predictNextGoal(GAME, shots(1, 'H', { period: 1, periodSeconds })).homeWeighted
  expect([weightAt(900), weightAt(901)]).toEqual([0, 1])
})

test('the same overtime clock is 15 minutes later in the playoffs', () => {
  const late = shots(4, 'H', { period: 3, periodSeconds: 1100 })
  const overtime = { ...GAME, period: 4, periodType: 'OT', clock: '04:00' }
  expect(predictNextGoal(overtime, late).confidence).toBe('strong')
  expect(predictNextGoal({ ...overtime, type: 'playoffs' }, late).confidence).toBe('none')
})

test.each([{ state: 'intermission' }, { state: 'final' }, { periodType: 'SO' }])(
  '%o has no meter',
  (change) => {
    expect(predictNextGoal({ ...GAME, ...change }, shots(9, 'H')).confidence).toBe('none')
  },
)

test('home ice makes no difference', () => {
  const property = fc.property(fc.nat(20), fc.nat(20), (one, other) => {
    const { share, confidence } = predict(one, other)
    expect(predict(other, one)).toMatchObject({ share, confidence })
  })
  fc.assert(property, { seed: 1 })
})
