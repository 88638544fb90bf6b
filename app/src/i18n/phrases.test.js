import { aGame } from '../../testing/rows'
import { gameStatus, slotInWords } from './phrases'

test.each([
  [{ period: 3 }, '12:24 · 3rd'],
  [{ period: 2, clock: '08:02' }, '8:02 · 2nd'],
  [{ period: 2, clock: '00:21' }, '0:21 · 2nd'],
  [{ state: 'intermission', period: 1 }, '1st INT'],
  [{ period: 4, periodType: 'OT' }, '12:24 · OT'],
  [{ period: 7, periodType: 'OT' }, '12:24 · 4OT'],
  [{ period: 5, periodType: 'SO' }, 'SO'],
  [{ state: 'final', period: 3 }, 'Final'],
  [{ state: 'final', period: 4, periodType: 'OT' }, 'Final/OT'],
  [{ state: 'final', period: 5, periodType: 'OT' }, 'Final/2OT'],
  [{ state: 'final', period: 5, periodType: 'SO' }, 'Final/SO'],
  [{ state: 'postponed', period: 0 }, 'PPD'],
  [{ state: 'scheduled', period: 0, isStartTimeTbd: true }, 'TBD'],
])('a game with %j reads "%s"', (fields, status) => {
  expect(gameStatus(aGame(fields))).toBe(status)
})

test.each([
  ['RW2', 'right wing line 2'],
  ['D1', 'defence pair 1'],
  ['G1', 'starting goalie'],
  ['C', 'centre'],
])('%s is spoken as "%s"', (slot, words) => {
  expect(slotInWords(slot)).toBe(words)
})
