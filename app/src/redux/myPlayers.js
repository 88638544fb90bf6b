// Where the fan's follows meet the server's copies of those players' games.
import { byOutcome, hasStarted, targetOutcome } from '@hockey/rules'
import { createSelector } from '@reduxjs/toolkit'
import {
  resourceKey,
  selectClockOffset,
  selectCopiesDelay,
  selectFailure,
  selectReadStamp,
  selectReceivedAt,
} from './copies/ConnectionSlice'
import { selectGame, selectGamesOn, selectUnpushedRevision } from './copies/GamesSlice'
import { selectGameWarning, selectOldRowsWarning } from './copies/trust'
import { selectFollowedIds, selectFollows, selectIsFollowed, targetOn } from './own/FollowsSlice'

export const selectGamesByPlayer = (state) => state.replies.playerGames.byId

/** The reply of `/players/:id/games`. */
export const selectPlayerGames = (state, playerId) => selectGamesByPlayer(state)[playerId]

const keyOf = (playerId) => resourceKey('playerGames', playerId)

/** A day's rows of My players: `{ playerId, name, shortName, target, game, line, outcome }`. */
export const selectMyPlayersOn = createSelector(
  selectFollows,
  selectGamesByPlayer,
  selectGamesOn,
  (follows, gamesByPlayer, games) =>
    follows
      .flatMap((follow) => {
        const { id: playerId, name } = follow
        const { shortName, games: lines = [] } = gamesByPlayer[playerId] ?? {}
        return lines.flatMap((line) => {
          const game = games.find(({ id }) => id === line.gameId)
          if (!game) return []
          const target = targetOn(follow, game.date)
          const outcome = targetOutcome(game, line, target)
          return { playerId, name, shortName, target, game, line, outcome }
        })
      })
      .sort(byOutcome),
)

/** Moves when a poll shows that a push about him may have been missed, and when he is followed. */
export function selectLinesStamp(state, playerId) {
  const lines = selectPlayerGames(state, playerId)?.games ?? []
  const revisions = lines.map(({ gameId }) => selectUnpushedRevision(state, gameId))
  return `${Math.max(0, ...revisions)} ${selectIsFollowed(state, playerId)}`
}

export const selectAreLinesBehind = (state, playerId) =>
  selectLinesStamp(state, playerId) !== selectReadStamp(state, keyOf(playerId))

const hasFailed = (state, playerId) => selectFailure(state, keyOf(playerId)) !== undefined

/** He has no copy, or one from before his team's game of that day was listed. */
function mayLackLine(state, playerId, date) {
  const held = selectPlayerGames(state, playerId)
  if (!held) return true
  const games = selectGamesOn(state, date)
  return (
    (hasFailed(state, playerId) || selectAreLinesBehind(state, playerId)) &&
    games.some(({ awayId, homeId }) => [awayId, homeId].includes(held.teamId)) &&
    !games.some(({ id }) => held.games.some(({ gameId }) => gameId === id))
  )
}

/** How many followed players may be missing from a day. A picture counts those still on their way. */
export const selectUnreadFollowCount = (state, date, { isPicture } = {}) =>
  selectFollowedIds(state).filter(
    (playerId) => (isPicture || hasFailed(state, playerId)) && mayLackLine(state, playerId, date),
  ).length

/** His game's warning, or else the age of his own line while it is behind or cannot be read. */
export function selectLineWarning(state, playerId, line, { isPicture } = {}) {
  const warning = selectGameWarning(state, line.gameId)
  const game = selectGame(state, line.gameId)
  if (warning || line.isSettled || !game || !hasStarted(game)) return warning
  const key = keyOf(playerId)
  const receivedAt = selectReceivedAt(state, key)
  if (!receivedAt || !(selectAreLinesBehind(state, playerId) || hasFailed(state, playerId)))
    return null
  const since = receivedAt + selectClockOffset(state) - selectCopiesDelay(state) * 1000
  return selectOldRowsWarning(state, { key, since, isPicture, isInPlace: true })
}
