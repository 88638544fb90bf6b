export const GAME_TYPES = { preseason: 1, regular: 2, playoffs: 3 }
export const REGULATION_PERIODS = 3
export const SHOOTOUT_PERIOD = 5

export const PERIOD_SECONDS = 1200
const SHORT_OVERTIME_SECONDS = 300

export function toSeconds(time) {
  const [minutes, seconds] = time.split(':').map(Number)
  return minutes * 60 + seconds
}

export const toClockTime = (seconds) =>
  [Math.floor(seconds / 60), seconds % 60].map((part) => String(part).padStart(2, '0')).join(':')

function periodType(number, gameType) {
  if (number <= REGULATION_PERIODS) return 'REG'
  return number === SHOOTOUT_PERIOD && gameType !== GAME_TYPES.playoffs ? 'SO' : 'OT'
}

export function periodSeconds(number, gameType) {
  const type = periodType(number, gameType)
  if (type === 'SO') return 0
  return type === 'OT' && gameType !== GAME_TYPES.playoffs ? SHORT_OVERTIME_SECONDS : PERIOD_SECONDS
}

export function periodDescriptor(number, gameType) {
  const otPeriods = number - REGULATION_PERIODS
  const type = periodType(number, gameType)
  return {
    number,
    periodType: type,
    ...(type === 'OT' && otPeriods > 1 && { otPeriods }),
    maxRegulationPeriods: REGULATION_PERIODS,
  }
}

export const clock = (secondsRemaining, { running = false, inIntermission = false } = {}) => ({
  timeRemaining: toClockTime(secondsRemaining),
  secondsRemaining,
  running,
  inIntermission,
})
