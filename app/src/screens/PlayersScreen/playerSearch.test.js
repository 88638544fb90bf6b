import { indexPlayers, searchPlayers } from './playerSearch'

const index = indexPlayers([
  { name: 'Oliver Ekman-Larsson', teamId: 'FLA' },
  { name: 'Robert Thomas', teamId: 'STL' },
  { name: 'Auston Matthews', teamId: 'TOR' },
  { name: 'J.T. Miller', teamId: 'VAN' },
  { name: "K'Andre Miller", teamId: 'NYR' },
  { name: 'Ryan O’Reilly', teamId: 'NSH' },
  { name: 'Tim Stützle', teamId: 'OTT' },
  { name: 'James van Riemsdyk', teamId: 'BOS' },
])

const namesFor = (query, teamId = null) =>
  searchPlayers(index, { query, teamId }).map((player) => player.name)

test.each([
  ['stutzle', 'Tim Stützle'],
  ['STÜTZLE', 'Tim Stützle'],
  ['jt miller', 'J.T. Miller'],
  ['miller, j.t.', 'J.T. Miller'],
  ['ekman larsson', 'Oliver Ekman-Larsson'],
  ["o'reilly", 'Ryan O’Reilly'],
  ['vanriemsdyk', 'James van Riemsdyk'],
])('"%s" finds %s alone', (query, name) => {
  expect(namesFor(query)).toEqual([name])
})

test('a name that starts with the letters comes before one that only holds them', () => {
  expect(namesFor('ma')).toEqual(['Auston Matthews', 'Oliver Ekman-Larsson', 'Robert Thomas'])
})

test('the team filter narrows a search, and works without one', () => {
  expect(namesFor('miller', 'NYR')).toEqual(["K'Andre Miller"])
  expect(namesFor('', 'OTT')).toEqual(['Tim Stützle'])
})

test('blank text lists everyone, and pattern characters are only text', () => {
  expect(namesFor('  ')).toHaveLength(index.length)
  expect(namesFor('(*')).toEqual([])
})
