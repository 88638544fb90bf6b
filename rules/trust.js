// How far a game's figures can be trusted. `now` is the server's time in ms: a phone's may be wrong.
import { isInProgress, untilStarts } from './gameTime.js'

export const STALE_AFTER_MS = 60_000

const isUnconfirmed = (game, now) => now - Date.parse(game.lastUpdated) > STALE_AFTER_MS

export const isStale = (game, now) => isInProgress(game) && isUnconfirmed(game, now)

/** Past its start time with no word from the league, so it may well be on. */
const isOverdue = (game, now) =>
  isUnconfirmed(game, now) && untilStarts([game], now).some((ms) => ms < -STALE_AFTER_MS)

/** `stale`, `overdue`, `behind` (its plays trail its score), or null when all is well. */
export function doubtAbout(game, now) {
  if (isStale(game, now)) return 'stale'
  if (isOverdue(game, now)) return 'overdue'
  return game.arePlaysDelayed ? 'behind' : null
}

/** By the scoreboard, which runs ahead of the plays that credit the shooters. */
export const isShotless = (game) =>
  !(game.homeSog || game.awaySog || game.homeScore || game.awayScore)
