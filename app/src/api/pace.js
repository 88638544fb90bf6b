// How long each kind of data stays fresh, in ms.
import { isInProgress, untilStarts } from '@hockey/rules'
import { MAX_BACKOFF_MS } from './client'

/** A server that has only just started learns the season within seconds. */
export const STARTING_MS = 3000
export const LIVE_MS = 15_000
export const MINUTE_MS = 60_000
export const QUIET_MS = 5 * MINUTE_MS
export const HOUR_MS = 60 * MINUTE_MS

/** How long data that is behind waits for its push, and the least time between two reads of it. */
export const CATCH_UP_MS = 1000

const FIRST_BACKOFF_MS = 1000

export const backoff = (failures) =>
  Math.min(FIRST_BACKOFF_MS * 2 ** (failures - 1), MAX_BACKOFF_MS)

/** A day is read every 15 s from its first start time on. `readAt` is on the server's clock. */
export function dayInterval(games, readAt) {
  if (games.some(isInProgress)) return LIVE_MS
  return Math.max(LIVE_MS, Math.min(QUIET_MS, ...untilStarts(games, readAt)))
}
