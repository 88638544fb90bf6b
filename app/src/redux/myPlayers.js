// Where the fan's follows meet the server's copies of those players' games.
import { byOutcome, hasStarted, targetOutcome } from '@hockey/rules'
import { createSelector } from '@reduxjs/toolkit'
import { resourceKey, selectFailure, selectReceivedAt } from './copies/ConnectionSlice'
import { selectGame, selectGamesOn } from './copies/GamesSlice'
import { selectGameWarning } from './copies/trust'
import { selectFollowedIds, selectFollows } from './own/FollowsSlice'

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
      .flatMap(({ id: playerId, name, target }) => {
        const { shortName, games: lines = [] } = gamesByPlayer[playerId] ?? {}
        return lines.flatMap((line) => {
          const game = games.find(({ id }) => id === line.gameId)
          if (!game) return []
          const outcome = targetOutcome(game, line, target)
          return { playerId, name, shortName, target, game, line, outcome }
        })
      })
      .sort(byOutcome),
)

/** How many followed players could not be read at all, and so may be missing from any day. */
export const selectUnreadFollowCount = (state) =>
  selectFollowedIds(state).filter(
    (playerId) => !selectPlayerGames(state, playerId) && selectFailure(state, keyOf(playerId)),
  ).length

/** His game's warning, or else the age of his own line while that cannot be refreshed. */
export function selectLineWarning(state, playerId, line) {
  const warning = selectGameWarning(state, line.gameId)
  if (warning || line.isSettled || !selectFailure(state, keyOf(playerId))) return warning
  const game = selectGame(state, line.gameId)
  const since = selectReceivedAt(state, keyOf(playerId))
  return game && hasStarted(game) && since ? { kind: 'oldRows', since } : null
}
