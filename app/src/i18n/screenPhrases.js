// Wording shared by the player, list and sheet screens. `t` is i18next's.
import { formatSavePercentage, hasStarted } from '@hockey/rules'

/** Short facts on one line, from the parts that apply. */
export const dotted = (...parts) => parts.filter(Boolean).join(' · ')

/** "#88 · RW · Toronto Maple Leafs". */
export const playerInBrief = (t, { number, position }, team) =>
  dotted(number !== null && t('player.number', { number }), position, team?.name)

/** "vs BOS" or "@ BOS". */
export const versus = (t, { isHome, opponentAbbrev }) =>
  t(isHome ? 'matchup.home' : 'matchup.away', { opponent: opponentAbbrev })

/** A game as one of its teams sees it. */
export function sideOf(game, teamId) {
  const isHome = game.homeId === teamId
  return { isHome, opponentAbbrev: isHome ? game.awayAbbrev : game.homeAbbrev }
}

/** "BOS 2 – 3 TOR", or "BOS @ TOR" before the game. */
export const gameInBrief = (t, game) =>
  t(hasStarted(game) ? 'matchup.score' : 'matchup.teams', { replace: game })

/** "6 shots, 2 goals, 1 assist", leaving out goals and assists that he does not have. */
export function skaterTally(t, { sog, goals, assists }) {
  return [
    t('tally.shots', { count: sog }),
    goals > 0 && t('tally.goals', { count: goals }),
    assists > 0 && t('tally.assists', { count: assists }),
  ]
    .filter(Boolean)
    .join(', ')
}

/** "28 saves on 31 shots, 3 goals against". */
export function goalieTally(t, { saves, shotsAgainst, goalsAgainst }) {
  return [
    t('tally.saves', { count: saves, shots: t('tally.shots', { count: shotsAgainst }) }),
    t('tally.goalsAgainst', { count: goalsAgainst }),
  ].join(', ')
}

export const savePercentageOrDash = (t, svPct) =>
  svPct === null ? t('unknown.savePercentage') : formatSavePercentage(svPct)

/** "2023-24", from the season's id. */
export const seasonYears = ({ id }) => `${id.slice(0, 4)}-${id.slice(6)}`
