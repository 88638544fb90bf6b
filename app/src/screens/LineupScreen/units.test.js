import { unitsOf } from './units'

const slotsOf = (units) =>
  units.map((unit) => unit.map((entry) => (entry.playerId ? entry.slot : `no ${entry.slot}`)))
const lineup = (slots) => unitsOf(slots.split(' ').map((slot) => ({ slot, playerId: slot })))

test('lines read left wing to right wing, top line first, in whatever order they arrive', () => {
  const { forwards, goalies } = lineup('G2 RW2 C1 LW2 RW1 G1 C2 LW1')
  expect(slotsOf(forwards)).toEqual([
    ['LW1', 'C1', 'RW1'],
    ['LW2', 'C2', 'RW2'],
  ])
  expect(slotsOf(goalies)).toEqual([['G1', 'G2']])
})

test('eleven forwards and seven defencemen leave a gap on the fourth line and the fourth pair', () => {
  const { forwards, defence } = lineup('LW4 RW4 D3 D3 D4')
  expect(slotsOf(forwards)).toEqual([['LW4', 'no C4', 'RW4']])
  expect(slotsOf(defence)).toEqual([
    ['D3', 'D3'],
    ['D4', 'no D4'],
  ])
})

test('two unlisted centres are both shown, and on no line', () => {
  const { forwards, others } = lineup('LW1 C1 RW1 C C')
  expect(slotsOf(forwards)).toEqual([['LW1', 'C1', 'RW1']])
  expect(slotsOf(others)).toEqual([['C', 'C']])
})
