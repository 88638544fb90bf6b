// How far what the store holds can be trusted. Every screen and picture asks here.
import { doubtAbout, isShotless, STALE_AFTER_MS } from '@hockey/rules'
import { selectCard } from './CardsSlice'
import {
  resourceKey,
  selectCopiesDelay,
  selectIsHeldUp,
  selectReceivedAt,
  selectRefreshedAt,
  selectServerNow,
} from './ConnectionSlice'
import { selectGame, selectTodayGames } from './GamesSlice'

/** The moment, on the server's clock, that the figures on screen should be those of. */
export const selectFiguresNow = (state) => selectServerNow(state) - selectCopiesDelay(state) * 1000

/** The game has told of changes to its rows that the held card lacks. */
export const selectAreRowsBehind = (state, gameId) =>
  selectGame(state, gameId)?.rowsRevision > selectCard(state, gameId)?.rowsRevision

/**
 * `{ kind, since, minutes }`, or null when a game's figures are current. `kind` is one of
 * `doubtAbout`'s or, for a caller that `showsRows` of the held card, `oldRows`. Rows that are
 * about to catch up get no warning, which would only flash, unless the caller `isPicture` and may
 * be kept as it stands.
 */
export function selectGameWarning(state, gameId, { showsRows = false, isPicture = false } = {}) {
  const game = selectGame(state, gameId)
  if (!game) return null
  const now = selectFiguresNow(state)
  const hasOldRows =
    showsRows &&
    selectAreRowsBehind(state, gameId) &&
    (isPicture || selectIsHeldUp(state, resourceKey('card', gameId)))
  const kind = hasOldRows ? 'oldRows' : doubtAbout(game, now)
  if (!kind) return null
  const since = (hasOldRows ? selectCard(state, gameId) : game).lastUpdated
  return { kind, since, minutes: Math.floor((now - Date.parse(since)) / 60_000) }
}

export const selectIsAnyGameInDoubt = (state) =>
  selectTodayGames(state).some((game) => doubtAbout(game, selectFiguresNow(state)))

/** Whether "no shots yet" is a fact, and not just all that has reached us. */
export function selectIsKnownShotless(state, gameId) {
  const game = selectGame(state, gameId)
  return game !== undefined && isShotless(game) && !selectGameWarning(state, gameId)
}

/** When a copy arrived, if it cannot be refreshed and is older than the offline bar would say. */
export function selectOldCopyTime(state, key) {
  const receivedAt = selectReceivedAt(state, key)
  const isOld = selectRefreshedAt(state) - receivedAt > STALE_AFTER_MS
  return isOld && selectIsHeldUp(state, key) ? receivedAt : null
}
