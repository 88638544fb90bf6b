// What each cached slice must look like to be trusted. Only its listed keys are saved.

const text = (value) => typeof value === 'string'
const number = (value) => Number.isFinite(value)
const date = (value) => text(value) && /^\d{4}-\d\d-\d\d$/.test(value)
const object = (value) => typeof value === 'object' && value !== null && !Array.isArray(value)
const orNull = (fits) => (value) => value === null || fits(value)
const listOf = (fits) => (value) => Array.isArray(value) && value.every(fits)
const mapOf = (fits) => (value) => object(value) && Object.values(value).every(fits)
const recent = (fits) => ({ ids: listOf(text), byId: mapOf(fits) })

export const shape = (fields) => (value) =>
  object(value) && Object.entries(fields).every(([key, fits]) => fits(value[key]))

const named = shape({ id: text, name: text })
const line = shape({ playerId: text, name: text, slot: text })
const game = shape({
  id: text,
  state: text,
  startTime: text,
  revision: number,
  prediction: object,
  hottest: listOf(object),
})
const card = shape({
  revision: number,
  skaters: listOf(line),
  goalies: listOf(line),
  shots: listOf(object),
  goals: listOf(object),
})

export const isShareCard = shape({
  id: text,
  createdAt: (value) => text(value) && number(Date.parse(value)),
  fileUri: text,
  game: shape({ state: text, awayAbbrev: text, homeAbbrev: text }),
})

export const CACHE_SHAPES = {
  connection: { clockOffset: number, refreshedAt: orNull(number) },
  meta: { reply: orNull(shape({ source: text, latestVersion: text })), today: orNull(date) },
  teams: { list: orNull(listOf(named)) },
  games: {
    days: mapOf(shape({ gameIds: listOf(text), nextGameDate: orNull(date) })),
    byId: mapOf(game),
    openedIds: listOf(text),
  },
  gamesTab: { openCards: mapOf(shape({ date, stateWhenOpened: text })) },
  cards: recent(card),
  leaders: { revision: number, list: orNull(listOf(line)) },
  players: { list: orNull(listOf(named)) },
  playerSeasons: recent(shape({ stats: object, log: listOf(object) })),
  standings: { list: orNull(listOf(shape({ teamId: text }))) },
  lineups: recent(shape({ entries: listOf(line) })),
  previews: recent(shape({ teams: listOf(object) })),
}
