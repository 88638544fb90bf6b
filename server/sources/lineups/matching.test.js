import fc from 'fast-check'
import { describe, expect, it } from 'vitest'
import { matchTiles } from './matching.js'

const man = (lastName, position, number, firstName) => ({ firstName, lastName, position, number })

describe('a tile', () => {
  it.each([
    ['Stutzle', 'Stützle'],
    ['Räty', 'Raty'],
    ['Debrincat', 'DeBrincat'],
    ['Sandin Pellikka', 'Sandin-Pellikka'],
    ['Vanriemsdyk', 'van Riemsdyk'],
    ['O’Connor', "O'Connor"],
  ])('reading %s finds %s, even with a new number', (written, listed) => {
    const player = man(listed, 'C', 18, 'Mitch')
    expect(matchTiles([man(written, 'LW', 81, 'mitchell')], [player])).toEqual([player])
  })

  it.each([
    ['another number and given name', man('Hughes', 'D', 43, 'quinn')],
    ['another number', man('Hughes', 'D', 43, null)],
    ['another given name', man('Hughes', 'D', null, 'quinn')],
  ])('of a newcomer with %s does not take his namesake, who has no tile', (_, tile) => {
    expect(matchTiles([tile], [man('Hughes', 'D', 4, 'Luke')])).toEqual([null])
  })

  it('trusts the number over the spelling of a given name', () => {
    const player = man('Zamula', 'D', 5, 'Egor')
    expect(matchTiles([man('Zamula', 'D', 5, 'yegor')], [player])).toEqual([player])
  })

  it('tells three Petterssons apart', () => {
    const players = [
      man('Pettersson', 'C', 40),
      man('Pettersson', 'D', 25),
      man('Pettersson', 'D', 29),
    ]
    expect(matchTiles(players.toReversed(), players)).toEqual(players.toReversed())
  })

  it('never takes a defenceman for a forward who inherited his name and number', () => {
    expect(matchTiles([man('Suter', 'C', 22)], [man('Suter', 'D', 22)])).toEqual([null])
  })

  it.each([53, null])('stays unmatched between namesakes when its number is %s', (number) => {
    const players = [man('Pettersson', 'D', 25), man('Pettersson', 'D', null)]
    expect(matchTiles([man('Pettersson', 'D', number)], players)).toEqual([null])
  })

  it('does not borrow a listed namesake for a call-up who is not listed yet', () => {
    const marcus = man('Pettersson', 'D', 29)
    expect(matchTiles([man('Pettersson', 'D', 25), marcus], [marcus])).toEqual([null, marcus])
  })
})

describe('on any team full of namesakes', () => {
  const SEEDED = { seed: 4, numRuns: 500 }
  const men = fc.record({
    lastName: fc.constantFrom('Hughes', 'Lindholm', 'Pettersson'),
    position: fc.constantFrom('LW', 'C', 'RW', 'D', 'G'),
    number: fc.integer({ min: 1, max: 30 }),
  })
  const teams = fc.uniqueArray(men, { selector: ({ number }) => number, maxLength: 20 })

  it('tiles with the right numbers all find their own man', () => {
    const cases = teams.chain((players) =>
      fc.tuple(fc.constant(players), fc.shuffledSubarray(players)),
    )
    const property = fc.property(cases, ([players, tiles]) => {
      expect(matchTiles(tiles, players)).toEqual(tiles)
    })
    fc.assert(property, SEEDED)
  })

  it('nobody is matched twice, and the order of the lists decides nothing', () => {
    const property = fc.property(fc.array(men), teams, (tiles, players) => {
      const matches = matchTiles(tiles, players)
      const found = matches.filter(Boolean)
      expect(new Set(found).size).toBe(found.length)
      expect(matchTiles(tiles.toReversed(), players.toReversed())).toEqual(matches.toReversed())
    })
    fc.assert(property, SEEDED)
  })
})
