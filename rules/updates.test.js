import fc from 'fast-check'
import { expect, test } from 'vitest'

import {
  NO_ROWS,
  NO_ROW_CHANGES,
  applyCardRows,
  applyLeaders,
  diffCardRows,
  diffLeaders,
  judgePush,
  orderCardRows,
  orderLeaders,
} from './index.js'

const game = { state: 'live' }
const id = fc.nat(8).map(String)
const skaters = fc.uniqueArray(
  fc.record({
    playerId: id,
    gameId: fc.constant('1'),
    name: id,
    sog: fc.nat(3),
    sslg: fc.option(fc.nat(2)),
  }),
  { selector: (line) => line.playerId },
)
const shots = fc.uniqueArray(fc.record({ id, period: fc.nat(2), periodSeconds: fc.nat(2) }), {
  selector: (shot) => shot.id,
})
const rows = fc
  .record({ skaters, shots })
  .map((lists) => orderCardRows(game, { ...NO_ROWS, ...lists }))

test('a card plus its update is the next card, with untouched rows the same objects', () => {
  const property = fc.property(rows, rows, (before, after) => {
    const changes = diffCardRows(before, after) ?? NO_ROW_CHANGES
    const applied = applyCardRows(before, { game, ...changes })
    expect(applied).toEqual(after)
    expect(applied.skaters.filter((row) => !before.skaters.includes(row))).toEqual(changes.skaters)
  })
  fc.assert(property, { seed: 1 })
})

test('the same holds for Leaders', () => {
  const leaders = skaters.map(orderLeaders)
  const property = fc.property(leaders, leaders, (before, after) => {
    const changes = diffLeaders(before, after)
    expect(changes ? applyLeaders(before, changes) : before).toEqual(after)
  })
  fc.assert(property, { seed: 1 })
})

test('a push is dropped when old, applied when next, and reloads after a gap', () => {
  const verdicts = [9, 10, 15, 20].map((held) =>
    judgePush(held, { previousRevision: 10, revision: 20 }),
  )
  expect(verdicts).toEqual(['reload', 'apply', 'apply', 'drop'])
})
