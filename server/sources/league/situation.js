import { z } from 'zod'

import { count, dispensable } from './shapes.js'

/** Away goalie, away skaters, home skaters, home goalie. */
export const situationCode = z.string().regex(/^[01]\d\d[01]$/)

const side = z
  .object({ situationDescriptions: z.array(z.string()) })
  .catch({ situationDescriptions: [] })

export const situationShape = z.object({
  situationCode,
  secondsRemaining: dispensable(count),
  awayTeam: side,
  homeTeam: side,
})

/** Each side's skaters without its extra attacker, so that only penalties make a difference. */
export function readSituationCode(code) {
  const [awayGoalie, awayOnIce, homeOnIce, homeGoalie] = [...code].map(Number)
  const isPenaltyShot = awayOnIce + homeOnIce <= 1
  const describe = (onIce, goalie) =>
    isPenaltyShot
      ? { skaters: 1, isNetEmpty: false }
      : { skaters: onIce - (1 - goalie), isNetEmpty: goalie === 0 }
  return { away: describe(awayOnIce, awayGoalie), home: describe(homeOnIce, homeGoalie) }
}

export function toSituation(situation, { awayId, homeId }) {
  const code = readSituationCode(situation.situationCode)
  const away = { ...code.away, ...situation.awayTeam, teamId: awayId }
  const home = { ...code.home, ...situation.homeTeam, teamId: homeId }
  const [more, fewer] = away.skaters > home.skaters ? [away, home] : [home, away]
  // A goalie can be off before his replacement is on, which by the count alone is a power play.
  const isPowerPlay =
    more.skaters > fewer.skaters && (!fewer.isNetEmpty || more.situationDescriptions.includes('PP'))

  return {
    emptyNetTeamId: [away, home].find((team) => team.isNetEmpty)?.teamId ?? null,
    powerPlay: isPowerPlay
      ? {
          teamId: more.teamId,
          skaters: more.skaters,
          opponents: fewer.skaters,
          secondsLeft: situation.secondsRemaining ?? null,
        }
      : null,
  }
}
