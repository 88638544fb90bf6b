import { savePercentage } from './goalies.js'
import { FORM_GAMES, formAverage } from './heat.js'
import { roundTo, sum } from './numbers.js'

// A history is `{ log, isComplete }`: a player's newest games with none missing between them,
// and whether they reach back to the start of the season.

/** His form, or null until enough of his games have been read. */
export function knownFormAverage({ log, isComplete }) {
  return isComplete || log.length >= FORM_GAMES ? formAverage(log) : null
}

/** Games in a row with a goal, or null while the streak could reach into unread games. */
export function goalStreak({ log, isComplete }) {
  const firstBlank = log.findIndex((game) => game.goals === 0)
  if (firstBlank >= 0) return firstBlank
  return isComplete ? log.length : null
}

export function seasonTotals(games) {
  const total = (figure) => sum(games.map((game) => game[figure]))
  return {
    gp: games.length,
    goals: total('goals'),
    assists: total('assists'),
    points: total('goals') + total('assists'),
    sog: total('sog'),
    ppGoals: total('ppGoals'),
    saves: total('saves'),
    shotsAgainst: total('shotsAgainst'),
    svPct: savePercentage(total('saves'), total('shotsAgainst')),
  }
}

/** The regular season's figures for a row in a list, each null until all his games are read. */
export function seasonInBrief({ log, isComplete }) {
  if (!isComplete) return { sogPerGame: null, points: null }
  const games = log.filter(({ game }) => game.type === 'regular')
  const shots = sum(games.map(({ sog }) => sog))
  return {
    sogPerGame: games.length === 0 ? null : roundTo(3, shots / games.length),
    points: sum(games.map(({ goals, assists }) => goals + assists)),
  }
}
