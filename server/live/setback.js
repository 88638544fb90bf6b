// The feed sometimes serves an old or half-empty reply between good ones. A real setback persists.
import { addsUp, elapsedTime, hasStarted } from '#rules'

// Officials put a few seconds back on the clock at a whistle, and more to the moment of a goal.
const WHISTLE_SECONDS = 5
const GOAL_REVIEW_SECONDS = 30
const MOST_PLAYS_CORRECTED_AT_ONCE = 2

function progressOf(header) {
  if (header.state === 'final') return Number.MAX_SAFE_INTEGER
  return hasStarted(header) ? elapsedTime(header) : Number.MIN_SAFE_INTEGER
}

const countsOf = (header) => header.homeScore + header.awayScore + header.homeSog + header.awaySog

/** Whether `header` looks to be from earlier in the game than `held`. */
export function isEarlier(header, held) {
  if (header.state === 'postponed') return false
  const gained = countsOf(header) - countsOf(held)
  const allowed = { 1: GOAL_REVIEW_SECONDS, 0: WHISTLE_SECONDS, '-1': 0 }[Math.sign(gained)]
  return progressOf(held) - progressOf(header) > allowed
}

/** Whether `record` has lost more than a correction would, by the scoreboard's `header`. */
export function isPoorer(record, held, header) {
  const lost = held.plays.length - record.plays.length
  const hasLostMany = lost > Math.min(MOST_PLAYS_CORRECTED_AT_ONCE, held.plays.length / 2)
  return (
    (isEarlier(record.header, held.header) && isEarlier(record.header, header)) ||
    (hasLostMany && !addsUp(header, record.plays)) ||
    record.players.length < held.players.length / 2
  )
}

/** Admits a setback only once it has persisted for `patienceMs`. */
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
