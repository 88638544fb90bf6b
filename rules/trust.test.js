import { expect, test } from 'vitest'

import { doubtAbout, isShotless } from './trust.js'

const NOW = Date.parse('2024-01-14T01:00:00Z')
const ago = (seconds) => new Date(NOW - seconds * 1000).toISOString()

test.each([
  [null, { state: 'live', lastUpdated: ago(60) }],
  ['stale', { state: 'live', lastUpdated: ago(61) }],
  ['stale', { state: 'intermission', lastUpdated: ago(61), arePlaysDelayed: true }],
  ['behind', { state: 'live', lastUpdated: ago(1), arePlaysDelayed: true }],
  ['behind', { state: 'final', arePlaysDelayed: true }],
  [null, { state: 'final' }],
  [null, { state: 'postponed' }],
  ['overdue', { state: 'scheduled' }],
  [null, { state: 'scheduled', lastUpdated: ago(15) }],
  [null, { state: 'scheduled', startTime: ago(30) }],
  [null, { state: 'scheduled', isStartTimeTbd: true }],
])('the doubt is %s about %j', (doubt, fields) => {
  expect(doubtAbout({ startTime: ago(600), lastUpdated: ago(900), ...fields }, NOW)).toBe(doubt)
})

test('a goal shows that somebody has shot, even where the league gives no SOG', () => {
  const blank = { homeSog: null, awaySog: null, homeScore: 0, awayScore: 0 }
  expect([blank, { ...blank, homeScore: 1 }].map(isShotless)).toEqual([true, false])
})
