/** A wall clock that moves only when it is set, for a league's `now` option. */
export function createWallClock(start = '2026-01-15T23:00:00Z') {
  const startedAt = Date.parse(start)
  let time = startedAt
  return {
    now: () => time,
    set: (moment) => (time = moment),
    after: (seconds) => (time = startedAt + seconds * 1000),
  }
}
