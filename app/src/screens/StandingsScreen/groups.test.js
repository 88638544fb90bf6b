import { groupStandings } from './groups'

const TEAMS = {
  COL: { conference: 'W', division: 'Central' },
  NYR: { conference: 'E', division: 'Metropolitan' },
  BOS: { conference: 'E', division: 'Atlantic' },
  NEW: { conference: null, division: null },
}
const STANDINGS = [
  { teamId: 'NEW', conferenceRank: 1, divisionRank: 1 },
  { teamId: 'COL', conferenceRank: 1, divisionRank: 1 },
  { teamId: 'BOS', conferenceRank: 2, divisionRank: 1 },
  { teamId: 'NYR', conferenceRank: 1, divisionRank: 1 },
]

const tablesBy = (view) =>
  groupStandings(STANDINGS, TEAMS, view).map(({ name, rows }) => [
    name,
    ...rows.map((row) => row.teamId),
  ])

test('conferences keep the league’s ranks, and a club without one is still listed', () => {
  expect(tablesBy('conference')).toEqual([
    ['E', 'NYR', 'BOS'],
    ['W', 'COL'],
    [null, 'NEW'],
  ])
})

test('the East’s divisions come before the West’s', () => {
  const names = tablesBy('division').map(([name]) => name)
  expect(names).toEqual(['Atlantic', 'Metropolitan', 'Central', null])
})
