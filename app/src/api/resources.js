import {
  cardReceived,
  CHART_GAMES,
  dayReceived,
  leadersReceived,
  lineupReceived,
  metaReceived,
  playerSeasonReceived,
  playersReceived,
  previewReceived,
  selectAreLeadersBehind,
  selectCard,
  selectDay,
  selectGame,
  selectGamesOn,
  selectIsSeasonLoading,
  selectLeaders,
  selectLeagueProblem,
  selectLineup,
  selectMeta,
  selectPlayer,
  selectPlayers,
  selectPlayerSeason,
  selectPreview,
  selectSeason,
  selectStandings,
  selectStripGames,
  selectTeam,
  selectTeams,
  selectToday,
  standingsReceived,
  teamsReceived,
} from '../redux'
import { dayInterval, HOUR_MS, LIVE_MS, MINUTE_MS, QUIET_MS, STARTING_MS } from './pace'

const NOT_RELEASED = { entries: [], credit: null }

const gamePath = (gameId) => `/games/${encodeURIComponent(gameId)}`
const playerPath = (playerId) => `/players/${encodeURIComponent(playerId)}`
const hasLeagueProblem = (state) => selectLeagueProblem(state) !== null
const lineupTime = (state, gameId) => selectGame(state, gameId)?.lineupUpdatedAt
const teamIdsOf = (game) => [game.awayId, game.homeId]

function unknownTeamIds(state) {
  const teamIds = selectStripGames(state).flatMap(teamIdsOf)
  return teamIds.filter((teamId) => !selectTeam(state, teamId)).join()
}

function finishedGamesOf(state, playerId) {
  const teamId = selectPlayer(state, playerId)?.teamId
  return selectStripGames(state)
    .filter((game) => game.state === 'final' && (!teamId || teamIdsOf(game).includes(teamId)))
    .map((game) => `${game.id}@${game.rowsRevision}`)
    .join()
}

function notReleasedOn404(error) {
  if (error.response?.status === 404) return NOT_RELEASED
  throw error
}

/**
 * Everything the app reads from the server.
 *
 * - `hasId` marks one that is read for a date, a game or a player.
 * - `read(get, id)` fetches it and gives the action that stores it.
 * - `select(state, id)` is what the store holds, or undefined.
 * - `interval(state, id, readAt)` is how long a reply stays fresh.
 * - `stamp(state, id)`, if any, has it read again whenever its value changes.
 * - `isBehind(state, id)`, if any, has it read again for as long as it is true.
 * - `room(id)`, if any, is the Socket.IO room that carries its changes.
 */
export const RESOURCES = {
  meta: {
    read: async (get) => metaReceived(await get('/meta')),
    select: selectMeta,
    interval(state) {
      if (hasLeagueProblem(state)) return LIVE_MS
      if (!selectSeason(state)) return STARTING_MS
      return selectIsSeasonLoading(state) ? LIVE_MS : QUIET_MS
    },
    isBehind: (state) => selectMeta(state).today !== selectToday(state),
  },
  teams: {
    read: async (get) => teamsReceived(await get('/teams')),
    select: selectTeams,
    interval: (state) => (selectIsSeasonLoading(state) ? MINUTE_MS : HOUR_MS),
    stamp: unknownTeamIds,
  },
  day: {
    hasId: true,
    read: async (get, date) => dayReceived(await get(`/games?date=${date}`)),
    select: selectDay,
    interval: (state, date, readAt) => dayInterval(selectGamesOn(state, date), readAt),
    stamp: hasLeagueProblem,
    room: () => 'games',
  },
  card: {
    hasId: true,
    read: async (get, gameId) => cardReceived(await get(gamePath(gameId))),
    select: selectCard,
    interval: () => Infinity,
    isBehind(state, gameId) {
      const game = selectGame(state, gameId)
      return !game || game.rowsRevision > selectCard(state, gameId).rowsRevision
    },
    room: (gameId) => `game:${gameId}`,
  },
  leaders: {
    read: async (get) => leadersReceived(await get('/leaders')),
    select: selectLeaders,
    interval: () => QUIET_MS,
    isBehind: selectAreLeadersBehind,
    room: () => 'leaders',
  },
  players: {
    read: async (get) => playersReceived(await get('/players')),
    select: selectPlayers,
    interval: (state) => (selectIsSeasonLoading(state) ? MINUTE_MS : HOUR_MS),
    stamp: selectIsSeasonLoading,
  },
  playerSeason: {
    hasId: true,
    async read(get, playerId) {
      const [totals, { log }] = await Promise.all([
        get(`${playerPath(playerId)}/stats`),
        get(`${playerPath(playerId)}/log?limit=${CHART_GAMES}`),
      ])
      return playerSeasonReceived({ playerId, ...totals, log })
    },
    select: selectPlayerSeason,
    interval: (state, playerId) =>
      selectPlayerSeason(state, playerId)?.stats.isComplete ? QUIET_MS : LIVE_MS,
    stamp: finishedGamesOf,
  },
  standings: {
    read: async (get) => standingsReceived(await get('/standings')),
    select: selectStandings,
    interval: () => QUIET_MS,
  },
  lineup: {
    hasId: true,
    async read(get, gameId) {
      const lineup = await get(`${gamePath(gameId)}/lineup`).catch(notReleasedOn404)
      return lineupReceived({ gameId, ...lineup })
    },
    select: selectLineup,
    interval: () => QUIET_MS,
    stamp: lineupTime,
  },
  preview: {
    hasId: true,
    read: async (get, gameId) =>
      previewReceived({ gameId, ...(await get(`${gamePath(gameId)}/preview`)) }),
    select: selectPreview,
    interval: (state) => (selectIsSeasonLoading(state) ? LIVE_MS : QUIET_MS),
    stamp: (state, gameId) => `${lineupTime(state, gameId)} ${selectIsSeasonLoading(state)}`,
  },
}

export const resourceKey = (kind, id) => (id === undefined ? kind : `${kind}:${id}`)
