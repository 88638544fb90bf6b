import { elapsedTime, hasStarted } from '#rules'

/** How far a game has got, as a number that only a stale reply or a review brings down. */
export function progressOf(header) {
  if (header.state === 'final') return Infinity
  return hasStarted(header) ? elapsedTime(header) : -1
}

/** The feed sometimes serves an old reply between good ones. A real setback persists. */
export function createSetbackGuard(patienceMs) {
  let since = null
  return {
    isDoubting: () => since !== null,

    admits(isSetback, now) {
      since = isSetback ? (since ?? now) : null
      if (since !== null && now - since < patienceMs) return false
      since = null
      return true
    },
  }
}
