import { toClockTime } from './clock.js'

export const FIVE_ON_FIVE = '1551'
export const SIDES = ['away', 'home']
export const otherSide = (side) => (side === 'home' ? 'away' : 'home')

/**
 * Who is on the ice is `{ away, home }`, each `{ skaters, emptyNet }`. `skaters` is what penalties
 * allow: the feed's counts add the extra attacker to it.
 */
export const evenIce = (skaters = 5) => ({
  away: { skaters, emptyNet: false },
  home: { skaters, emptyNet: false },
})

const onIce = ({ skaters, emptyNet }) => skaters + Number(emptyNet)

export const toSituationCode = ({ away, home }) =>
  [Number(!away.emptyNet), onIce(away), onIce(home), Number(!home.emptyNet)].join('')

export function fromSituationCode(code) {
  const [awayGoalie, awayOnIce, homeOnIce, homeGoalie] = [...code].map(Number)
  const side = (goalie, count) => ({ skaters: count - (1 - goalie), emptyNet: goalie === 0 })
  return { away: side(awayGoalie, awayOnIce), home: side(homeGoalie, homeOnIce) }
}

/** One skater against the goalie, by the side that shoots. Shootout attempts carry these too. */
export const PENALTY_SHOT_CODES = { away: '0101', home: '1010' }

export const isPenaltyShot = (code) => Object.values(PENALTY_SHOT_CODES).includes(code)

export const hasPowerPlay = (ice, side) => ice[side].skaters > ice[otherSide(side)].skaters

/** The live `situation` field, which the feed leaves out at five on five. */
export function situation(game, ice, secondsRemaining) {
  const situationCode = toSituationCode(ice)
  if (situationCode === FIVE_ON_FIVE) return undefined

  const team = (side) => {
    const descriptions = [hasPowerPlay(ice, side) && 'PP', ice[side].emptyNet && 'EN']
    return {
      abbrev: game[`${side}Team`].abbrev,
      ...(descriptions.some(Boolean) && { situationDescriptions: descriptions.filter(Boolean) }),
      strength: onIce(ice[side]),
    }
  }
  return {
    homeTeam: team('home'),
    awayTeam: team('away'),
    situationCode,
    ...(secondsRemaining && { timeRemaining: toClockTime(secondsRemaining), secondsRemaining }),
  }
}
