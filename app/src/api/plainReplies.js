import * as z from 'zod/mini'
import {
  CHART_SPANS,
  MOST_FOLLOWS,
  selectAreLinesBehind,
  selectGame,
  selectGamesOn,
  selectIsSeasonLoading,
  selectLinesStamp,
  selectPlayer,
  selectPlayerSeason,
  selectReply,
  selectStripGames,
  selectTeam,
  selectTeams,
} from '../redux'
import { anyRow, namedRow, playerRow } from '../redux/copies/shapes'
import { HOUR_MS, LIVE_MS, MINUTE_MS, QUIET_MS } from './pace'

const NOT_RELEASED = { entries: [], credit: null }
/** A followed player who has left the league stays followed, in case he returns. */
const NO_GAMES = { games: [] }

export const gamePath = (gameId) => `/games/${encodeURIComponent(gameId)}`
const playerPath = (playerId) => `/players/${encodeURIComponent(playerId)}`
const lineupTime = (state, gameId) => selectGame(state, gameId)?.lineupUpdatedAt
const teamIdsOf = (game) => [game.awayId, game.homeId]

function unknownTeamIds(state) {
  const teamIds = selectStripGames(state).flatMap(teamIdsOf)
  return teamIds.filter((teamId) => !selectTeam(state, teamId)).join()
}

function hasUnplacedTeam(state) {
  const { standings = [] } = selectReply(state, 'standings') ?? {}
  return standings.some(({ teamId }) => !selectTeam(state, teamId)?.conference)
}

function finishedGamesOf(state, playerId) {
  const teamId = selectPlayer(state, playerId)?.teamId
  return selectStripGames(state)
    .filter((game) => game.state === 'final' && (!teamId || teamIdsOf(game).includes(teamId)))
    .map((game) => `${game.id}@${game.rowsRevision}`)
    .join()
}

/** A list of Leaders that is drawn from a day's games in one state, and changes with their rows. */
const dayLeaders = (list, gameState, shape) => ({
  hasId: true,
  limit: 2,
  read: (get, date) => get(`/leaders/${list}?date=${date}`),
  shape,
  interval: () => QUIET_MS,
  stamp: (state, date) =>
    selectGamesOn(state, date)
      .filter((game) => game.state === gameState)
      .map((game) => `${game.id}@${game.rowsRevision}`)
      .join(),
})

const on404 = (reply) => (error) => {
  if (error.response?.status === 404) return reply
  throw error
}

/**
 * The routes whose replies are held whole. An entry is a resource (`resources.js`), except that:
 *
 * - `read(get, id)` gives the data to hold.
 * - `shape` is what that data must look like to be trusted at the next launch.
 * - `limit`, for one that `hasId`, is how many are held.
 * - `spoilsNothing` keeps it when the delay is raised.
 */
export const PLAIN_REPLIES = {
  teams: {
    spoilsNothing: true,
    read: async (get) => (await get('/teams')).teams,
    shape: z.array(namedRow),
    interval(state) {
      // Conferences and divisions come with the standings, which the server may still lack.
      if (!selectTeams(state).some((team) => team.conference)) return LIVE_MS
      return selectIsSeasonLoading(state) ? MINUTE_MS : HOUR_MS
    },
    stamp: (state) => `${unknownTeamIds(state)} ${hasUnplacedTeam(state)}`,
  },
  players: {
    read: async (get) => (await get('/players')).players,
    shape: z.array(namedRow),
    interval: (state) => (selectIsSeasonLoading(state) ? MINUTE_MS : HOUR_MS),
    stamp: (state) => `${selectIsSeasonLoading(state)} ${finishedGamesOf(state)}`,
  },
  playerSeason: {
    hasId: true,
    limit: 30,
    async read(get, playerId) {
      const [totals, { log }] = await Promise.all([
        get(`${playerPath(playerId)}/stats`),
        get(`${playerPath(playerId)}/log?limit=${Math.max(...CHART_SPANS)}`),
      ])
      return { ...totals, log }
    },
    shape: z.object({ stats: anyRow, log: z.array(anyRow) }),
    interval: (state, playerId) =>
      selectPlayerSeason(state, playerId)?.stats.isComplete ? QUIET_MS : LIVE_MS,
    stamp: finishedGamesOf,
  },
  playerGames: {
    hasId: true,
    limit: 3 * MOST_FOLLOWS,
    read: (get, playerId) => get(`${playerPath(playerId)}/games`).catch(on404(NO_GAMES)),
    shape: z.object({
      games: z.array(
        z.object({ gameId: z.string(), sog: z.nullable(z.number()), goalIds: z.array(z.string()) }),
      ),
    }),
    interval: () => QUIET_MS,
    stamp: selectLinesStamp,
    isBehind: selectAreLinesBehind,
    room: (playerId) => `player:${playerId}`,
  },
  upcomingLeaders: dayLeaders(
    'upcoming',
    'scheduled',
    z.object({
      leaders: z.array(
        z.object({
          playerId: z.string(),
          recentSog: z.array(z.number()),
          sogPerGame: z.nullable(z.number()),
        }),
      ),
    }),
  ),
  finishedLeaders: dayLeaders(
    'finished',
    'final',
    z.object({ gameIds: z.array(z.string()), leaders: z.array(playerRow) }),
  ),
  playerPlaces: {
    hasId: true,
    limit: 10,
    read: (get, playerId) => get(`${playerPath(playerId)}/shots`),
    shape: z.object({ places: z.array(anyRow) }),
    interval: (state, playerId) =>
      selectReply(state, 'playerPlaces', playerId)?.isComplete ? HOUR_MS : MINUTE_MS,
    stamp: finishedGamesOf,
  },
  standings: {
    read: (get) => get('/standings'),
    shape: z.object({ standings: z.array(z.object({ teamId: z.string() })) }),
    interval: () => QUIET_MS,
  },
  lineup: {
    hasId: true,
    limit: 16,
    read: (get, gameId) => get(`${gamePath(gameId)}/lineup`).catch(on404(NOT_RELEASED)),
    shape: z.object({ entries: z.array(playerRow) }),
    interval: () => QUIET_MS,
    stamp: lineupTime,
  },
  lineupSource: {
    read: async (get) => (await get('/meta')).lineups,
    shape: z.object({ isOn: z.boolean(), unreadable: z.array(z.string()) }),
    interval: () => LIVE_MS,
  },
  preview: {
    hasId: true,
    limit: 16,
    read: (get, gameId) => get(`${gamePath(gameId)}/preview`),
    shape: z.object({ teams: z.array(anyRow) }),
    interval: (state) => (selectIsSeasonLoading(state) ? LIVE_MS : QUIET_MS),
    stamp: (state, gameId) => `${lineupTime(state, gameId)} ${selectIsSeasonLoading(state)}`,
  },
}
