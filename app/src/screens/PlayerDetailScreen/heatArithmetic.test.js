import { HEAT_LEVELS, formAverage, heatLevel } from '@hockey/rules'
import fc from 'fast-check'
import { shownForm, shownHeat } from './heatArithmetic'

const shots = fc.nat(15)
const averages = fc.array(fc.record({ sog: shots }), { maxLength: 3 }).map(formAverage)
const forAnyNight = (check) =>
  fc.assert(fc.property(shots, averages, check), { seed: 88, numRuns: 2000 })

test('eleven shots in three games read 3.7 a game and add 0.6', () => {
  expect(shownForm(11 / 3)).toEqual({ average: 3.7, bonus: 0.6 })
  expect(shownHeat({ sog: 7, formAverage: 11 / 3 })).toEqual({ score: 7.6, bonus: 0.6, next: null })
})

test('a quarter is shown whole rather than rounded', () => {
  expect(shownForm(3).bonus).toBe(0.25)
})

test('poor or unknown form adds nothing', () => {
  expect(shownForm(1).bonus).toBe(0)
  expect(shownForm(null)).toEqual({ average: null, bonus: 0 })
})

test('the figures shown add up, and give the level on his row', () => {
  forAnyNight((sog, average) => {
    const { score, bonus } = shownHeat({ sog, formAverage: average })
    expect(score).toBeCloseTo(sog + bonus, 10)
    const levelShown = HEAT_LEVELS.filter(({ from }) => score >= from).pop()?.level ?? 'none'
    expect(levelShown).toBe(heatLevel(sog, average))
  })
})

test('the shots said to reach the next level are just enough', () => {
  forAnyNight((sog, average) => {
    const { next } = shownHeat({ sog, formAverage: average })
    const { level, shots: needed } = next ?? { level: 'onFire', shots: 1 }
    expect(heatLevel(sog + needed, average)).toBe(level)
    expect(heatLevel(sog + needed - 1, average)).toBe(heatLevel(sog, average))
  })
})
