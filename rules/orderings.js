import { heatRank } from './heat.js'
import { foldName } from './names.js'

const compare = (a, b) => Number(a > b) - Number(a < b)

/** Plain code-point order, so the server and every phone agree whatever their locale. */
export const ascending = (key) => (a, b) => compare(key(a), key(b))

/** An unknown figure sorts last. */
export const descending = (key) => (a, b) => (key(b) ?? -1) - (key(a) ?? -1)

export const inTurn =
  (...comparisons) =>
  (a, b) =>
    comparisons.reduce((order, comparison) => order || comparison(a, b), 0)

export const byName = inTurn(
  ascending((line) => foldName(line.name)),
  ascending((line) => line.playerId),
)

/** Card rows and Leaders: most shots, then the longer wait for a goal. */
export const byShots = inTurn(
  descending((line) => line.sog),
  descending((line) => line.sslg),
  byName,
)

/** Share cards and the closed card's chips. */
export const byHeat = inTurn(
  descending((line) => heatRank(line.heat)),
  byShots,
)

/** Rows before the game. Form is known sooner while the season is being read. */
export const byExpectedShots = inTurn(
  descending((line) => line.rate?.shots),
  descending((line) => line.formAverage),
  byShots,
)

const STATE_ORDER = { live: 0, intermission: 0, scheduled: 1, final: 2, postponed: 3 }

export const bySlateOrder = inTurn(
  ascending((game) => STATE_ORDER[game.state]),
  ascending((game) => game.startTime),
  ascending((game) => game.id),
)

/** The first `count` lines with any heat. */
export function hottestOf(skaters, count) {
  return skaters
    .filter((line) => line.heat !== 'none')
    .sort(byHeat)
    .slice(0, count)
}
