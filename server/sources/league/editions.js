// The league publishes an edition of every reply at a time. This learns when, from cache headers.
// Times are on the clock of `performance.now`, and say when to send, so the way there is allowed for.

// In the league's seconds.
const NARROW_ENOUGH = 0.3
const MARGIN = 0.1
const SAME_EDITION = 2
const LONGEST_EDITION = 60

const LIFETIMES_KEPT = 30
const ROUND_TRIPS_KEPT = 10
const EDITIONS_BETWEEN_CHECKS = 30

const withNewest = (values, value, most) => [...values, value].slice(-most)
const upperQuartile = (values) => values.toSorted((a, b) => b - a)[Math.floor(values.length / 4)]

/** In seconds. `lifetime` is null for a reply that belongs to no edition. */
function readCacheHeaders(headers) {
  const control = headers.get('cache-control') ?? ''
  const [, maxAge] = /s-maxage=(\d+)/i.exec(control) ?? /max-age=(\d+)/i.exec(control) ?? []
  const isCached = maxAge > 0 && maxAge < LONGEST_EDITION && !/no-store|no-cache/i.test(control)
  return {
    age: /^\d+$/.test(headers.get('age')) ? Number(headers.get('age')) : 0,
    // A copy is served until its age, in whole seconds, has passed `max-age`.
    lifetime: isCached ? Number(maxAge) + 1 : null,
  }
}

export function createEditions({ second }) {
  const margin = MARGIN * second
  let lifetimes = []
  let roundTrips = []
  // One edition came out between `after` and `by`. The others are whole lengths from it.
  let turnover = null
  let scoreboard = null
  let scoreboardsRead = 0

  // Copies claim a shorter life than they have for spells, and a longer one rarely.
  const length = () => (upperQuartile(lifetimes) ?? 0) * second

  function turnoverFrom(time) {
    const shift = Math.ceil((time - turnover.by) / length()) * length()
    return { after: turnover.after + shift, by: turnover.by + shift }
  }

  /** A reading that agrees narrows the moment. One that does not, and is trusted, replaces it. */
  function narrow(reading, { isTrusted }) {
    const known = turnover && turnoverFrom(reading.after)
    if (known && known.after < reading.by) {
      turnover = { after: Math.max(known.after, reading.after), by: Math.min(known.by, reading.by) }
    } else if (isTrusted) turnover = reading
  }

  return {
    areSeen: () => turnover !== null,

    /** Learns from a reply, and dates its copy. */
    note({ headers, sentAt, answeredAt }, { isUrgent, setsBeat }) {
      const { age, lifetime } = readCacheHeaders(headers)
      const isCached = lifetime !== null
      const madeAfter = sentAt - (age + 1) * second
      const madeBy = answeredAt - age * second
      roundTrips = withNewest(roundTrips, answeredAt - sentAt, ROUND_TRIPS_KEPT)
      // Replies need not turn over together, so the others count only while the scoreboard is uncached.
      if (isCached && (setsBeat || !scoreboard?.isCached)) {
        const isTrusted = setsBeat || isUrgent
        if (isTrusted) lifetimes = withNewest(lifetimes, lifetime, LIFETIMES_KEPT)
        narrow({ after: madeAfter, by: madeBy - Math.min(...roundTrips) }, { isTrusted })
      }
      // A copy outside the cache is given the life of an edition, which keeps the beat.
      const life = Math.max((lifetime ?? 0) * second, length())
      const copy = {
        isCached,
        sentAt,
        ageMs: age * second,
        madeAfter,
        madeBy,
        expiresAfter: isCached ? madeAfter + life : sentAt + SAME_EDITION * second,
        expiresBy: (isCached ? madeBy : answeredAt) + life,
      }
      if (setsBeat) {
        scoreboard = copy
        scoreboardsRead += 1
      }
      return copy
    },

    /** Whether asking again would bring a newer copy: its time is up, or the scoreboard has moved on. */
    isSuperseded: (copy) =>
      performance.now() >= copy.expiresBy || scoreboard?.madeBy >= copy.expiresAfter,

    /** Whether the scoreboard is `ms` newer than `copy`, to the nearest edition. */
    isBehindBy: (copy, ms) =>
      turnover !== null && scoreboard?.madeAfter - copy.madeAfter >= ms - length() / 2,

    /** When to ask for the scoreboard that follows `copy`, or null if there are no editions. */
    nextAfter(copy, { isRepeat }) {
      if (turnover === null) return null
      const { after, by } = turnoverFrom(copy.expiresAfter)
      // Asking early is the only way to learn more. It costs a request when it is too early.
      if (!copy.isCached || isRepeat) return by + margin
      if (by - after > NARROW_ENOUGH * second) return (after + by) / 2
      return scoreboardsRead % EDITIONS_BETWEEN_CHECKS === 0 ? after - margin : by + margin
    },
  }
}
