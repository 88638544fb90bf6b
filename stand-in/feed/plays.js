import { PERIOD_SECONDS, periodDescriptor, periodSeconds, toClockTime, toSeconds } from './clock.js'

const TYPE_CODES = {
  faceoff: 502,
  hit: 503,
  giveaway: 504,
  goal: 505,
  'shot-on-goal': 506,
  'missed-shot': 507,
  'blocked-shot': 508,
  penalty: 509,
  stoppage: 516,
  'period-start': 520,
  'period-end': 521,
  'shootout-complete': 523,
  'game-end': 524,
  takeaway: 525,
}

const BLUE_LINE_X = 25

const homeDefendsRight = (period) => period % 2 === 1

/** The feed's place for one that is given as if `side` attacked the net at x = 89. */
export function feedPlace({ x, y }, side, period) {
  const direction = homeDefendsRight(period) === (side === 'home') ? -1 : 1
  const zoneCode = Math.abs(x) <= BLUE_LINE_X ? 'N' : x > 0 ? 'O' : 'D'
  return { xCoord: x * direction, yCoord: y * direction, zoneCode }
}

export function feedPlay(gameType, play) {
  const { eventId, sortOrder, type, period, elapsed, situationCode, details } = play
  return {
    eventId,
    periodDescriptor: periodDescriptor(period, gameType),
    timeInPeriod: toClockTime(elapsed),
    timeRemaining: toClockTime(periodSeconds(period, gameType) - elapsed),
    situationCode,
    homeTeamDefendingSide: homeDefendsRight(period) ? 'right' : 'left',
    typeCode: TYPE_CODES[type],
    typeDescKey: type,
    sortOrder,
    details,
  }
}

export const gameSecond = (play) =>
  (play.periodDescriptor.number - 1) * PERIOD_SECONDS + toSeconds(play.timeInPeriod)

export const isShootout = (play) => play.periodDescriptor.periodType === 'SO'

export const isGoal = (play) => play.typeDescKey === 'goal' && !isShootout(play)

/** A goal with no shot type is the other team's own goal, which the league counts as no shot. */
export const isShotOnGoal = (play) =>
  isGoal(play)
    ? play.details.shotType !== undefined
    : play.typeDescKey === 'shot-on-goal' && !isShootout(play)

export const shooterOf = ({ details }) => details.shootingPlayerId ?? details.scoringPlayerId

/** A team's `score` and `sog` as its header shows them after `plays`, shootout aside. */
export function tally(plays, teamId) {
  const own = plays.filter((play) => play.details?.eventOwnerTeamId === teamId)
  return { score: own.filter(isGoal).length, sog: own.filter(isShotOnGoal).length }
}
