import { indexPlayers, searchPlayers } from './playerSearch'

const toPlayer = ([name, teamId, number, sogPerGame, points]) => ({
  name,
  teamId,
  number,
  sogPerGame,
  points,
})

const index = indexPlayers(
  [
    ['Oliver Ekman-Larsson', 'FLA', 91, 1.4, 32],
    ['Robert Thomas', 'STL', 18, 2.1, 86],
    ['Auston Matthews', 'TOR', 34, 4.6, 100],
    ['J.T. Miller', 'VAN', 9, 2.4, 103],
    ["K'Andre Miller", 'NYR', 79, null, null],
    ['Ryan O’Reilly', 'NSH', 90, 2.2, 69],
    ['Tim Stützle', 'OTT', 18, 2.6, 70],
    ['James van Riemsdyk', 'MTL', null, 0, 0],
  ].map(toPlayer),
  [
    { id: 'TOR', abbrev: 'TOR', name: 'Toronto Maple Leafs' },
    { id: 'STL', abbrev: 'STL', name: 'St. Louis Blues' },
    { id: 'MTL', abbrev: 'MTL', name: 'Montréal Canadiens' },
    { id: 'VAN', abbrev: 'VAN', name: 'Vancouver Canucks' },
  ],
)

const namesFor = (query, teamId = null, order = 'name') =>
  searchPlayers(index, { query, teamId, order }).map((player) => player.name)

test.each([
  ['stutzle', 'Tim Stützle'],
  ['STÜTZLE', 'Tim Stützle'],
  ['jt miller', 'J.T. Miller'],
  ['miller, j.t.', 'J.T. Miller'],
  ['ekman larsson', 'Oliver Ekman-Larsson'],
  ["o'reilly", 'Ryan O’Reilly'],
  ['Toronto', 'Auston Matthews'],
  [' LEAFS ', 'Auston Matthews'],
  ['st louis', 'Robert Thomas'],
  ['montreal', 'James van Riemsdyk'],
  ['mtl', 'James van Riemsdyk'],
  ['9', 'J.T. Miller'],
  ['#34', 'Auston Matthews'],
  ['blues 18', 'Robert Thomas'],
  ['miller canucks', 'J.T. Miller'],
  ['vanriemsdyk', 'James van Riemsdyk'],
])('"%s" finds %s alone', (query, name) => {
  expect(namesFor(query)).toEqual([name])
})

test('a name that starts with the letters comes before one that only holds them', () => {
  expect(namesFor('ma')).toEqual(['Auston Matthews', 'Oliver Ekman-Larsson', 'Robert Thomas'])
})

test('a name comes before a team that starts the same way', () => {
  expect(namesFor('van')).toEqual(['James van Riemsdyk', 'J.T. Miller'])
})

test.each([
  ['shots', 'Auston Matthews'],
  ['points', 'J.T. Miller'],
])('by %s, %s leads, and an unknown figure comes after a zero', (order, leader) => {
  const names = namesFor('', null, order)
  expect([names[0], ...names.slice(-2)]).toEqual([leader, 'James van Riemsdyk', "K'Andre Miller"])
})

test('the team filter narrows a search, and works without one', () => {
  expect(namesFor('miller', 'NYR')).toEqual(["K'Andre Miller"])
  expect(namesFor('', 'OTT')).toEqual(['Tim Stützle'])
})

test('blank text lists everyone, and pattern characters are only text', () => {
  expect(namesFor('  ')).toHaveLength(index.length)
  expect(namesFor('(*')).toEqual([])
})
