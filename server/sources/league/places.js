import { BLUE_LINE_X } from '#rules'

const HOME_DIRECTIONS = { left: 1, right: -1 }

export const NO_PLACE = { x: null, y: null }

// A scorer can turn the rink round in mid-period, which starts a new stretch.
const stretchOf = ({ moment, homeTeamDefendingSide }, isHome) =>
  `${moment.period} ${homeTeamDefendingSide} ${isHome}`

/**
 * Gives an attempt its place, turned so that the shooter attacks the net at x = 89. The feed's
 * `homeTeamDefendingSide` can be wrong or missing, so a period's offensive-zone shots come first.
 */
export function createPlacer(unblocked, { homeId }) {
  const leanings = new Map()
  for (const attempt of unblocked) {
    const { zoneCode, xCoord = 0 } = attempt.details
    if (zoneCode !== 'O' || Math.abs(xCoord) < BLUE_LINE_X) continue
    const stretch = stretchOf(attempt, attempt.teamId === homeId)
    leanings.set(stretch, (leanings.get(stretch) ?? 0) + Math.sign(xCoord))
  }
  const endOf = (attempt, isHome) => Math.sign(leanings.get(stretchOf(attempt, isHome)) ?? 0)

  return (attempt) => {
    const { xCoord, yCoord } = attempt.details
    const isHome = attempt.teamId === homeId
    const stated = (HOME_DIRECTIONS[attempt.homeTeamDefendingSide] ?? 0) * (isHome ? 1 : -1)
    const direction = endOf(attempt, isHome) || -endOf(attempt, !isHome) || stated
    if (direction === 0 || xCoord === undefined || yCoord === undefined) return NO_PLACE
    // Adding zero turns -0 into 0.
    return { x: xCoord * direction + 0, y: yCoord * direction + 0 }
  }
}
