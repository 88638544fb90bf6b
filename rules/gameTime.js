export const REGULATION_PERIODS = 3
export const PERIOD_SECONDS = 20 * 60
export const REGULATION_SECONDS = REGULATION_PERIODS * PERIOD_SECONDS
const SHORT_OVERTIME_SECONDS = 5 * 60

export const isInProgress = (game) => game.state === 'live' || game.state === 'intermission'

/** At 00:00 the period is over, although the feed may not have raised its intermission flag yet. */
export const isPeriodOn = (game) =>
  game.state === 'live' && game.periodType !== 'SO' && clockSeconds(game.clock) > 0

export const hasStarted = (game) => isInProgress(game) || game.state === 'final'

export const isDecided = (game) => game.state === 'final' || game.state === 'postponed'

/** The ms until each scheduled game with a known start time, negative once it is late. */
export const untilStarts = (games, now) =>
  games
    .filter((game) => game.state === 'scheduled' && !game.isStartTimeTbd)
    .map((game) => Date.parse(game.startTime) - now)

export function periodLength(period, gameType) {
  const isShortOvertime = period > REGULATION_PERIODS && gameType !== 'playoffs'
  return isShortOvertime ? SHORT_OVERTIME_SECONDS : PERIOD_SECONDS
}

/** Seconds from the opening faceoff to a play. Only a game's last period can be a short one. */
export function playTime({ period, periodSeconds }) {
  return (period - 1) * PERIOD_SECONDS + periodSeconds
}

export function clockSeconds(clock) {
  const [minutes, seconds] = clock.split(':').map(Number)
  return minutes * 60 + seconds
}

/** Seconds from the opening faceoff to now. An intermission's clock is not game time. */
export function elapsedTime({ state, period, periodType, clock, type }) {
  if (period === 0) return 0
  if (periodType === 'SO') return REGULATION_SECONDS + SHORT_OVERTIME_SECONDS
  const left = state === 'intermission' ? 0 : clockSeconds(clock)
  return playTime({ period, periodSeconds: Math.max(0, periodLength(period, type) - left) })
}
