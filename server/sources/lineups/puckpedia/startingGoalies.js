import { findEmbeddedJson } from './embeddedJson.js'
import { toLeagueAbbrev } from './teamCodes.js'

const GAME_ID = /^\d{10}$/
const TEAM_CODE = /^[A-Z]{3}$/

// The nesting is only inferred, so values are known by their form. A wrong find names no fixture.
const leavesOf = (value) =>
  value && typeof value === 'object' ? Object.values(value).flatMap(leavesOf) : [String(value)]

const findLeaf = (value, form) => leavesOf(value).find((leaf) => form.test(leaf))

function readSide(gameId, side) {
  const { goalie, ...rest } = side
  const code = findLeaf([rest.team?.short, rest], TEAM_CODE)
  const { lastName } = goalie ?? rest
  const isComplete = code && lastName && typeof lastName === 'string'
  return isComplete ? [{ gameId, abbrev: toLeagueAbbrev(code), lastName }] : []
}

/** Each confirmed or projected starter, as `{ gameId, abbrev, lastName }`. */
export function parseStartingGoalies(html) {
  return Object.entries(findEmbeddedJson(html, 'matchupSummaries')).flatMap(([key, matchup]) => {
    const { home, away, ...game } = matchup ?? {}
    const gameId = findLeaf([key, game.id, game.game?.id, game], GAME_ID)
    if (!gameId || !home || !away)
      throw new Error('a matchup lacks its game id or one of its sides')
    return [...readSide(gameId, home), ...readSide(gameId, away)]
  })
}
