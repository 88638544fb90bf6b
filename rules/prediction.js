import { elapsedTime, isPeriodOn, playTime } from './gameTime.js'
import { sum } from './numbers.js'

export const PREDICTION_WINDOW_SECONDS = 10 * 60
export const POWER_PLAY_WEIGHT = 1.5
export const MIN_WEIGHTED_SHOTS = 4
export const MODERATE_FROM_PERCENT = 60
export const STRONG_ABOVE_PERCENT = 70

// Cross-multiplied, so that 7 of 10 is exactly 70%.
function confidenceOf(leading, total) {
  if (total < MIN_WEIGHTED_SHOTS) return 'none'
  if (leading * 100 < total * MODERATE_FROM_PERCENT) return 'weak'
  return leading * 100 > total * STRONG_ABOVE_PERCENT ? 'strong' : 'moderate'
}

function shotsInWindow(game, shots) {
  if (!isPeriodOn(game)) return []
  // The league's clock can trail its newest play by a moment.
  const now = Math.max(elapsedTime(game), ...shots.map(playTime))
  return shots.filter((shot) => playTime(shot) > now - PREDICTION_WINDOW_SECONDS)
}

/** The team that is pressing, by its share of the last ten minutes' weighted shots. */
export function predictNextGoal(game, shots) {
  const recent = shotsInWindow(game, shots)
  const weightedShots = (teamId) =>
    sum(
      recent
        .filter((shot) => shot.teamId === teamId)
        .map((shot) => (shot.strength === 'pp' ? POWER_PLAY_WEIGHT : 1)),
    )
  const homeWeighted = weightedShots(game.homeId)
  const awayWeighted = weightedShots(game.awayId)
  const total = homeWeighted + awayWeighted
  const leading = Math.max(homeWeighted, awayWeighted)
  const confidence = confidenceOf(leading, total)
  const leaderId = homeWeighted > awayWeighted ? game.homeId : game.awayId

  return {
    gameId: game.id,
    teamId: confidence === 'none' || homeWeighted === awayWeighted ? null : leaderId,
    share: total === 0 ? 0 : Math.round((leading * 10_000) / total) / 10_000,
    confidence,
    homeWeighted,
    awayWeighted,
  }
}
