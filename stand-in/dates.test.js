import { expect, test } from 'vitest'
import { gameDay } from './dates.js'

test.each([
  ['2026-01-16T10:59:00Z', '2026-01-15'],
  ['2026-01-16T11:00:00Z', '2026-01-16'],
  ['2026-03-08T09:59:00Z', '2026-03-07'],
  ['2026-03-08T10:00:00Z', '2026-03-08'],
])('at %s the game day is %s', (moment, day) => {
  expect(gameDay(Date.parse(moment))).toBe(day)
})
