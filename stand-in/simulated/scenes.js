import { toSeconds } from '../feed/clock.js'
import { isGoal, isShotOnGoal, shooterOf } from '../feed/plays.js'
import { FIVE_ON_FIVE } from '../feed/situation.js'
import { playTimes } from '../timed/pace.js'

const MINUTE = 60

const periodOf = (play) => play.periodDescriptor.number
const elapsed = (play) => toSeconds(play.timeInPeriod)
const hasEmptyNet = ({ situationCode }) => /^0|0$/.test(situationCode)
const lastMinutes = ({ plays }) =>
  plays.filter((play) => periodOf(play) === 3 && elapsed(play) > 900)

/** The plays of the first man to reach `count` of a kind, up to that one. */
function firstTo(count, plays) {
  const byShooter = new Map()
  for (const play of plays) {
    const his = [...(byShooter.get(shooterOf(play)) ?? []), play]
    if (his.length === count) return his
    byShooter.set(shooterOf(play), his)
  }
  return []
}

// A cue finds its play in a finished game, or nothing when the game has no such moment.

function hatTrick({ plays }) {
  const [, second, third] = firstTo(3, plays.filter(isGoal))
  const fits = third && periodOf(second) < 3 && periodOf(third) === 3 && elapsed(third) > 300
  return fits && third
}

const fullPowerPlayIn =
  (period) =>
  ({ plays }) => {
    const inPeriod = plays.filter((play) => periodOf(play) === period)
    const penalty = inPeriod.find((play) => play.typeDescKey === 'penalty')
    if (penalty?.details.duration !== 2) return undefined
    if (penalty.situationCode !== FIVE_ON_FIVE || elapsed(penalty) > 600) return undefined
    const during = inPeriod.filter(
      (play) => elapsed(play) > elapsed(penalty) && elapsed(play) <= elapsed(penalty) + 120,
    )
    return !during.some((play) => isGoal(play) || play.typeDescKey === 'penalty') && penalty
  }

const lateEmptyNet = (game) =>
  !lastMinutes(game).some(isGoal) && lastMinutes(game).find(hasEmptyNet)

function earlySeventhShot({ plays }) {
  const seventh = firstTo(7, plays.filter(isShotOnGoal)).at(-1)
  return seventh && periodOf(seventh) === 2 && elapsed(seventh) < 600 && seventh
}

const earlyEjection = ({ plays }) =>
  plays.find((play) => periodOf(play) === 1 && play.details?.typeCode === 'GAM')

const secondIntermission = ({ plays }) => plays.findLast((play) => periodOf(play) === 2)

const endsIn = (periodType) => (game) =>
  game.gameOutcome.lastPeriodType === periodType && game.plays.at(-1)

const puckDrop = ({ plays }) => plays[0]

/** Tonight's games. Each one's cue comes `at` so many seconds of league time after the opening. */
export const SCENES = [
  { cue: hatTrick, at: 4 * MINUTE },
  { cue: fullPowerPlayIn(2), at: 0 },
  { cue: lateEmptyNet, at: 1.5 * MINUTE },
  { cue: (game) => earlyEjection(game) && secondIntermission(game), at: -4 * MINUTE },
  { cue: earlySeventhShot, at: -MINUTE, lineChangeAt: 5 * MINUTE },
  { cue: fullPowerPlayIn(1), at: 2.5 * MINUTE },
  { cue: lateEmptyNet, at: 20 * MINUTE },
  { cue: endsIn('OT'), at: -50 * MINUTE },
  { cue: endsIn('SO'), at: -20 * MINUTE },
  ...[10, 38, 66, 98, 130].map((minutes) => ({ cue: puckDrop, at: minutes * MINUTE })),
  { cue: puckDrop, at: 165 * MINUTE, withoutLineups: true },
  { cue: puckDrop, at: 60 * MINUTE, postponed: true },
]

/** Plays a game over until it has the scene's moment, and times its puck drop to suit. */
export function stage(scene, simulate) {
  const game = simulate()
  const play = scene.cue(game)
  if (!play) return stage(scene, simulate)
  return { game, dropsAt: scene.at - playTimes(game)[game.plays.indexOf(play)] }
}
