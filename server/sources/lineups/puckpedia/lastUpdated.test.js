import { expect, it } from 'vitest'
import { parseLastUpdated } from './lastUpdated.js'

it.each([
  ['summer time', 'Jul 27, 10:15 AM ET', '2026-07-27T20:00Z', '2026-07-27T14:15:00.000Z'],
  ['winter time', 'Feb 3, 12:05 PM ET', '2026-02-04T00:00Z', '2026-02-03T17:05:00.000Z'],
  ['the year just ended', 'Dec 31, 11:50 PM ET', '2027-01-01T15:00Z', '2027-01-01T04:50:00.000Z'],
  ['a clock ahead of ours', 'Jan 1, 12:01 AM ET', '2027-01-01T04:59Z', '2027-01-01T05:01:00.000Z'],
  ['a narrow space', 'Oct 6, 7:00\u202fPM ET', '2025-10-07T00:00Z', '2025-10-06T23:00:00.000Z'],
  ['a day that does not exist', 'Feb 30, 1:00 PM ET', '2026-03-05T00:00Z', null],
  ['Pacific time', 'Oct 6, 7:00 PM PT', '2025-10-07T03:00Z', '2025-10-07T02:00:00.000Z'],
  ['Mountain time', 'Jan 6, 7:00 PM MST', '2026-01-07T03:00Z', '2026-01-07T02:00:00.000Z'],
  ['Central time', 'Oct 6, 7:00 PM CDT', '2025-10-07T03:00Z', '2025-10-07T00:00:00.000Z'],
  ['Newfoundland time', 'Jan 6, 7:00 PM NT', '2026-01-07T03:00Z', '2026-01-06T22:30:00.000Z'],
  ['a zone overseas', 'Oct 6, 7:00 PM CET', '2025-10-07T00:00Z', null],
])('"Last Updated" with %s', (_, stamp, now, expected) => {
  expect(parseLastUpdated(`Last Updated: ${stamp}`, new Date(now))).toBe(expected)
})
