import { gameSecond, isGoal } from '../feed/plays.js'
import { fromSituationCode, hasPowerPlay, isPenaltyShot, otherSide } from '../feed/situation.js'
import { concede, EMPTY_BOX, penalise, serve } from './penaltyBox.js'

/** Misconducts and penalty shots cost no man. A match penalty costs one for five of its minutes. */
const SHORT_HANDED_TYPES = ['MIN', 'BEN', 'MAJ', 'MAT']
const MAJOR_MINUTES = 5
const MINOR_MINUTES = 2

const costsAMan = (play) =>
  play.typeDescKey === 'penalty' && SHORT_HANDED_TYPES.includes(play.details.typeCode)

/** Penalties called on both sides at one whistle cancel out, majors and minors apart. */
function netPenalties(calls, wasFullStrength) {
  const isLoneMinorEach =
    calls.length === 2 &&
    calls[0].side !== calls[1].side &&
    calls.every(({ minutes }) => minutes === MINOR_MINUTES)
  if (isLoneMinorEach && wasFullStrength) return calls

  const isMajor = ({ minutes }) => minutes === MAJOR_MINUTES
  const standing = []
  for (const call of calls.toSorted((a, b) => b.minutes - a.minutes)) {
    const rival = standing.find(
      (other) => other.minutes > 0 && other.side !== call.side && isMajor(other) === isMajor(call),
    )
    if (rival) rival.minutes -= call.minutes
    else standing.push({ ...call })
  }
  return standing.filter(({ minutes }) => minutes > 0)
}

function isPowerPlayGoal(play, side) {
  const code = play.situationCode
  return isGoal(play) && !isPenaltyShot(code) && hasPowerPlay(fromSituationCode(code), side)
}

/** The penalty box as it stands after each of a finished game's plays. */
export function boxAfterEachPlay({ plays, homeTeam }) {
  const sideOf = (play) => (play.details?.eventOwnerTeamId === homeTeam.id ? 'home' : 'away')
  const penalties = plays.filter(costsAMan)
  let box = EMPTY_BOX

  return plays.map((play, index) => {
    box = serve(box, Math.max(0, gameSecond(play) - gameSecond(plays[index - 1] ?? play)))
    if (isPowerPlayGoal(play, sideOf(play))) box = concede(box, otherSide(sideOf(play)))

    const atThisWhistle = penalties.filter((other) => gameSecond(other) === gameSecond(play))
    if (play === atThisWhistle.at(-1)) {
      const calls = atThisWhistle.map((penalty) => ({
        side: sideOf(penalty),
        minutes: Math.min(penalty.details.duration, MAJOR_MINUTES),
      }))
      const wasFullStrength = box.away.length + box.home.length === 0
      for (const { side, minutes } of netPenalties(calls, wasFullStrength)) {
        box = penalise(box, side, minutes)
      }
    }
    return box
  })
}
