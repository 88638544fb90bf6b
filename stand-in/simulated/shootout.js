import { SHOOTOUT_PERIOD } from '../feed/clock.js'
import { otherSide, PENALTY_SHOT_CODES, SIDES } from '../feed/situation.js'
import { asGoal } from './scoresheet.js'

const ROUNDS = 3
const SCORING_CHANCE = 0.32

/** Settles a tied game. The attempts leave the score alone, and the winner gets one goal. */
export function playShootout(sheet, benches, random) {
  const goals = { away: 0, home: 0 }

  function attempt(side) {
    const shot = {
      shotType: 'wrist',
      shootingPlayerId: benches[side].puckCarrier(),
      goalieInNetId: benches[otherSide(side)].goalieId,
      eventOwnerTeamId: benches[side].teamId,
    }
    if (random.chance(SCORING_CHANCE)) {
      goals[side] += 1
      sheet.note('goal', PENALTY_SHOT_CODES[side], asGoal(shot, sheet.score))
    } else {
      sheet.note('shot-on-goal', PENALTY_SHOT_CODES[side], shot)
    }
  }

  Object.assign(sheet, { period: SHOOTOUT_PERIOD, elapsed: 0 })
  sheet.note('period-start', PENALTY_SHOT_CODES.away)
  for (let round = 1; round <= ROUNDS || goals.away === goals.home; round += 1) {
    SIDES.forEach(attempt)
  }
  sheet.note('shootout-complete', PENALTY_SHOT_CODES.home)
  sheet.note('period-end', PENALTY_SHOT_CODES.home)
  sheet.score[goals.home > goals.away ? 'home' : 'away'] += 1
}
