const SECOND = 1000
const MINUTE = 60 * SECOND
const HOUR = 60 * MINUTE

/** Every interval that the server works to, in ms. */
export const PACE = {
  tick: 100,

  scoreLive: 2 * SECOND,
  scoreUnsettled: 5 * SECOND,
  // A final score can still change just after the horn.
  settling: 3 * MINUTE,
  scoreNearStart: 15 * SECOND,
  scoreGameDay: MINUTE,
  schedule: 5 * MINUTE,
  daily: 24 * HOUR,

  // Plays trail the header by 10 to 20 s, so a chase is gentle at first and then brisk.
  playsLag: 9 * SECOND,
  // Just under two turns of the default queue, so that it is waiting when the second comes.
  playsBrisk: 1.1 * SECOND,
  playsLongestLag: 25 * SECOND,
  playsChase: MINUTE,
  playsRoutine: MINUTE,
  firstRecheck: 30 * MINUTE,

  // A reply that goes back in time is believed once it has persisted this long.
  setback: 30 * SECOND,
  setbackRetry: 5 * SECOND,

  requestTimeout: 25 * SECOND,
  // Live reads stop waiting for a slow reply after this long, and ask again beside it.
  patience: 6 * SECOND,
  firstRetry: 2 * SECOND,
  lastLiveRetry: 20 * SECOND,
  lastRetry: 2 * MINUTE,

  // Each snapshot of the season is held for the longest delay, so a cold start makes few.
  seasonRefresh: 5 * SECOND,
  // Pushing every step of a power play's clock would be half of a phone's bytes.
  powerPlayClock: 5.5 * SECOND,

  lineupIdle: 30 * MINUTE,
  lineupNearGame: 5 * MINUTE,
  lineupBlocked: HOUR,
  lineupGap: SECOND,
}

const UNHURRIED = ['daily', 'requestTimeout']
const SHORTEST = 20

/** The pace for a league whose nights run `speed` times faster than real ones. */
export function paceFor(speed) {
  const hurried = ([name, ms]) => [
    name,
    UNHURRIED.includes(name) ? ms : Math.max(SHORTEST, ms / speed),
  ]
  return Object.fromEntries(Object.entries(PACE).map(hurried))
}
