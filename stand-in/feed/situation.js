import { toClockTime } from './clock.js'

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

export const isPenaltyShot = (code) => code === '1010' || code === '0101'

export const hasPowerPlay = (ice, side) => ice[side].skaters > ice[otherSide(side)].skaters

/** The live `situation` field, which the feed leaves out at five on five. */
export function situation(game, ice, secondsRemaining) {
  const situationCode = toSituationCode(ice)
  if (situationCode === '1551') return undefined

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
