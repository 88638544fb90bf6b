import fc from 'fast-check'
import { expect, test } from 'vitest'

import { formAverage, hatTrickMark, heatLevel, heatRank, knownFormAverage } from './index.js'

const games = (...shots) => shots.map((sog) => ({ sog }))

test('acceptance 2: at average form, 2 shots are nothing, 3 Heating Up and 5 On Fire', () => {
  const levels = [2, 3, 4, 5].map((sog) => heatLevel(sog, 2.5))
  expect(levels).toEqual(['none', 'heatingUp', 'hot', 'onFire'])
})

test('form is his last three games, or as many as he has', () => {
  expect(formAverage(games(6, 3, 3, 20))).toBe(4)
  expect(formAverage(games(5))).toBe(5)
  expect(formAverage([])).toBeNull()
})

test('two games are not his form while a third may be unread', () => {
  expect(knownFormAverage({ log: games(9, 9), isComplete: false })).toBeNull()
  expect(knownFormAverage({ log: games(9, 9), isComplete: true })).toBe(9)
})

test('thresholds apply to the unrounded score, even at no shots', () => {
  expect(heatLevel(2, 13 / 3)).toBe('none')
  expect(heatLevel(2, 4.5)).toBe('heatingUp')
  expect(heatLevel(0, 8.5)).toBe('heatingUp')
})

test('neither form nor another shot ever cools a player', () => {
  const property = fc.property(fc.nat(15), fc.array(fc.nat(15)), (sog, shots) => {
    const average = formAverage(games(...shots))
    const rank = heatRank(heatLevel(sog, average))
    expect(rank).toBeGreaterThanOrEqual(heatRank(heatLevel(sog, null)))
    expect(rank).toBeLessThanOrEqual(heatRank(heatLevel(sog + 1, average)))
  })
  fc.assert(property, { seed: 1 })
})

test('the hat is on watch at two goals and earned from three', () => {
  expect([1, 2, 3, 4].map(hatTrickMark)).toEqual([null, 'watch', 'hatTrick', 'hatTrick'])
})
