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

const ageOf = (state, since) => selectFiguresNow(state) - new Date(since)

const warningOf = (state, kind, since) => ({
  kind,
  since,
  minutes: Math.floor(ageOf(state, since) / 60_000),
})

/**
 * The warning for a copy that is behind and dates from `since`. One that is about to catch up gets
 * none, since a notice would only flash and shift the rows. Two callers are told sooner:
 *
 * - `isPicture` may be kept as it stands, and is always told.
 * - `isInPlace` says it without moving anything, and is told once the copy is as old as a stale game.
 */
export function selectOldRowsWarning(state, { key, since, isPicture, isInPlace }) {
  const isTold =
    isPicture || selectIsHeldUp(state, key) || (isInPlace && ageOf(state, since) > STALE_AFTER_MS)
  return isTold ? warningOf(state, 'oldRows', since) : null
}

/**
 * `{ kind, since, minutes }`, or null when a game's figures are current. `kind` is one of
 * `doubtAbout`'s or, for a caller that `showsRows` of the held card, `oldRows`.
 */
export function selectGameWarning(state, gameId, { showsRows, ...caller } = {}) {
  const game = selectGame(state, gameId)
  if (!game) return null
  if (showsRows && selectAreRowsBehind(state, gameId)) {
    const since = selectCard(state, gameId).lastUpdated
    const warning = selectOldRowsWarning(state, {
      key: resourceKey('card', gameId),
      since,
      ...caller,
    })
    if (warning) return warning
  }
  const kind = doubtAbout(game, selectFiguresNow(state))
  return kind && warningOf(state, kind, game.lastUpdated)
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
