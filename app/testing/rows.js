// The API's rows, with only what a test cares about spelled out.

export const TODAY = '2024-01-13'
export const NOW = Date.parse('2024-01-14T01:00:00Z')

export const aMeta = (fields) => ({
  latestVersion: '1.0.0',
  today: TODAY,
  source: 'live',
  season: { id: '20232024', phase: 'regular' },
  progress: { gamesRead: 600, gamesToRead: 0 },
  leagueProblem: null,
  ...fields,
})

export const aGame = (fields) => ({
  id: 'g1',
  date: TODAY,
  type: 'regular',
  state: 'live',
  startTime: '2024-01-14T00:00:00.000Z',
  awayId: '6',
  homeId: '10',
  awayAbbrev: 'BOS',
  homeAbbrev: 'TOR',
  period: 2,
  periodType: 'REG',
  clock: '12:24',
  prediction: { confidence: 'none' },
  hottest: [],
  lineupUpdatedAt: null,
  lastUpdated: new Date(NOW).toISOString(),
  revision: 10,
  rowsRevision: 10,
  ...fields,
})

export const aSkater = (playerId, fields) => ({
  gameId: 'g1',
  playerId,
  teamId: '10',
  name: playerId,
  slot: 'C1',
  sog: 0,
  goals: 0,
  heat: 'none',
  sslg: 0,
  formAverage: null,
  ...fields,
})

export const aDay = (games, fields) => ({
  date: TODAY,
  today: TODAY,
  nextGameDate: null,
  games,
  ...fields,
})

export const aCard = (game, skaters = []) => ({
  game,
  skaters,
  goalies: [],
  shots: [],
  goals: [],
  misses: [],
})
