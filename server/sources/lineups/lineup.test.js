import { describe, expect, it } from 'vitest'
import { toEntries } from './lineup.js'
import { FORWARDS, GOALIES, PAIRS, PLAYERS, player, slotsOf } from './testing/team.js'

const chart = (changes) => ({ lines: FORWARDS, pairs: PAIRS, goalies: GOALIES, ...changes })
const slots = (changes) => slotsOf(toEntries(chart(changes), PLAYERS))
const reorder = (order) => FORWARDS.map((line) => order.map((column) => line[column]))

describe('slots', () => {
  it('follow the grid, with both men of a pair sharing one', () => {
    expect(slots()).toMatchObject({
      Abbott: 'LW1',
      Fontaine: 'C2',
      'van Loon': 'RW4',
      Quinn: 'D3',
      Rossi: 'D3',
    })
  })

  it('say where a man plays tonight, not what he is', () => {
    const lines = FORWARDS.with(1, ['Fontaine', 'Bergström', 'Jokela'].map(player))
    expect(slots({ lines })).toMatchObject({ Fontaine: 'LW2', Bergström: 'C2' })
  })

  it('make a seventh defenceman D4', () => {
    expect(slots({ pairs: [...PAIRS, [null, player('Sandell')]] }).Sandell).toBe('D4')
  })
})

describe('goalies', () => {
  it.each([
    ['keep the chart’s order when no starter is named', null, { Tanner: 'G1', Ullman: 'G2' }],
    ['swap when the backup starts', 'Ullman', { Ullman: 'G1', Tanner: 'G2' }],
    ['have no known backup when a third man starts', 'Vokoun', { Vokoun: 'G1' }],
    ['get no label when the starter is a stranger', 'Zamboni', {}],
  ])('%s', (_, starterName, expected) => {
    const entries = toEntries(chart(), PLAYERS, starterName)
    expect(slotsOf(entries.filter(({ slot }) => slot.startsWith('G')))).toEqual(expected)
    expect(entries.filter(({ isProbableStarter }) => isProbableStarter)).toEqual(
      entries.filter(({ slot }) => slot === 'G1'),
    )
  })
})

describe('a chart is refused', () => {
  it.each([[[0, 2, 1]], [[1, 0, 2]], [[1, 2, 0]], [[2, 0, 1]], [[2, 1, 0]]])(
    'with its forward columns in the order %j',
    (order) => {
      expect(() => slots({ lines: reorder(order) })).toThrow('look shuffled')
    },
  )

  it('with its goalies in a defence column', () => {
    const pairs = PAIRS.map(([left], row) => [left, GOALIES[row] ?? null])
    const goalies = ['Novak', 'Pruitt'].map(player)
    expect(() => slots({ pairs, goalies })).toThrow('skaters are in goal')
  })

  it('when it is mostly another team’s', () => {
    expect(() => toEntries(chart(), PLAYERS.slice(0, 3))).toThrow('only 3 of 20 tiles match')
  })
})
