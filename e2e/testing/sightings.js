const SLACK_MS = 1000

/** What was seen of each subject at each delay, and when, to hold the delayed to the undelayed. */
export function createSightings() {
  const sightings = []
  const at = (subject, delay) =>
    sightings.filter((one) => one.subject === subject && one.delay === delay)

  /** The undelayed sightings of a span of time, and the one on either side of it. */
  function around(truth, from, to) {
    const first = truth.findLastIndex((one) => one.to <= from)
    const last = truth.findIndex((one) => one.from >= to)
    return first < 0 || last < 0 ? [] : truth.slice(first, last + 1)
  }

  function judge({ from, to, delay, value, mayLag }, truth, slack) {
    const earliest = mayLag ? truth[0].to : from - delay * 1000 - slack
    const then = new Set(around(truth, earliest, to - delay * 1000 + slack).map((one) => one.value))
    if (then.size === 0 || from - delay * 1000 - slack < truth[0].to) return 'unknown'
    if (then.has(value)) return 'right'
    // A state can come and go between two looks, but only while things are changing.
    const wasMissed = then.size > 1 && !truth.some((one) => one.value === value)
    return wasMissed ? 'unknown' : 'wrong'
  }

  return {
    /** One that `mayLag`, such as a fan who is reconnecting, must only never be early. */
    async look({ subject, delay, mayLag }, read) {
      const from = performance.now()
      // Each read of the league moves `lastUpdated`, far more often than it can be looked at.
      const steady = (key, value) => (key === 'lastUpdated' ? undefined : value)
      const value = JSON.stringify(await read(), steady)
      sightings.push({ subject, delay, mayLag, value, from, to: performance.now() })
    },

    /** The slack is a second, unless this machine stalled for so long that it cannot tell. */
    verdicts(subject, delay) {
      const truth = at(subject, 0)
      const stall = Math.max(...truth.slice(1).map((one, before) => one.to - truth[before].from))
      return at(subject, delay).map((one) => ({
        ...one,
        verdict: judge(one, truth, Math.max(SLACK_MS, 2 * stall)),
      }))
    },
  }
}
