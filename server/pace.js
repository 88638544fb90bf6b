const SECOND = 1000
const MINUTE = 60 * SECOND
const HOUR = 60 * MINUTE

/** Every interval that the server works to, in ms. */
export const PACE = {
  // What the league's headers count in.
  second: SECOND,
  tick: 100,
  idleTick: 5 * SECOND,

  // For a league that shows no editions.
  scoreLive: 2 * SECOND,
  scoreUnsettled: 5 * SECOND,
  playsPoll: SECOND,

  // A final score can still change just after the horn.
  settling: 3 * MINUTE,
  scoreNearStart: 30 * SECOND,
  scoreGameDay: MINUTE,
  schedule: 5 * MINUTE,
  standingsAwaited: 30 * SECOND,
  standingsLongestLag: 15 * MINUTE,
  daily: 24 * HOUR,

  // Plays trail the header by 10 to 20 s.
  playsLag: 15 * SECOND,
  playsLongestLag: 50 * SECOND,
  playsOverdue: MINUTE,
  playsTurn: MINUTE,
  firstRecheck: 30 * MINUTE,

  // A doubtful reply is believed once it has persisted this long.
  doubt: 30 * SECOND,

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

/** Also true with no `since`, or one in the future, as after this machine's clock was put back. */
export const hasPassed = (ms, since, now) => !(since <= now && now - since < ms)

/** The wait before another look at something odd, which has had `looks` of them. */
export const everLessOften = (looks, pace) => Math.min(pace.daily, pace.doubt * 4 ** (looks - 1))
