import {
  DEFENCE_PAIRS,
  depthChart,
  FORWARD_LINES,
  GOALIES,
  positionOf,
  SPARE_PAIR,
} from '../clubs/lineup.js'

const FORWARD_SLOTS = FORWARD_LINES.flat()
const DEFENCE_SLOTS = [...DEFENCE_PAIRS.flat(), ...SPARE_PAIR]

function countPoints(summaries) {
  const points = new Map()
  for (const goal of summaries.flatMap(({ goals }) => goals)) {
    for (const { playerId } of [goal, ...goal.assists]) {
      points.set(playerId, (points.get(playerId) ?? 0) + 1)
    }
  }
  return (spot) => points.get(spot.playerId) ?? 0
}

/** Each takes the best free slot at his own position, and the rest fill what is left. */
function placeForwards(forwards) {
  const placed = {}
  const freeSlot = (fits) => FORWARD_SLOTS.find((slot) => !placed[slot] && fits(slot))
  const displaced = []
  for (const spot of forwards) {
    const slot = freeSlot((each) => positionOf(each) === spot.positionCode)
    if (slot) placed[slot] = spot
    else displaced.push(spot)
  }
  const free = FORWARD_SLOTS.filter((slot) => !placed[slot])
  return { ...placed, ...fill(free, displaced) }
}

const fill = (slots, spots) =>
  Object.fromEntries(spots.slice(0, slots.length).map((spot, index) => [slots[index], spot]))

function slotsFor(game, team, pointsOf) {
  const dressed = game.rosterSpots
    .filter((spot) => spot.teamId === team.id)
    .sort((a, b) => pointsOf(b) - pointsOf(a))
  const playing = (positions) => dressed.filter((spot) => positions.includes(spot.positionCode))
  const goalies = playing('G')
  const starter = game.plays
    .map((play) => goalies.find((spot) => spot.playerId === play.details?.goalieInNetId))
    .find(Boolean)

  return {
    ...placeForwards(playing('LCR')),
    ...fill(DEFENCE_SLOTS, playing('D')),
    ...fill(GOALIES, [...new Set([starter, ...goalies])].filter(Boolean)),
  }
}

const toTile = (spot) => ({
  firstName: spot.firstName.default,
  lastName: spot.lastName.default,
  number: spot.sweaterNumber,
})

/**
 * Recordings hold no lines, so these are made up: those who dressed for `games`, ranked by their
 * points in the `earlier` summaries. Returns a Map by team abbreviation.
 */
export function guessLineups(games, earlier, updatedAt) {
  const pointsOf = countPoints(earlier)
  const lineupOf = (game, team) => {
    const slots = Object.entries(slotsFor(game, team, pointsOf))
    const tiles = Object.fromEntries(slots.map(([slot, spot]) => [slot, toTile(spot)]))
    return [team.abbrev, { ...depthChart(tiles, updatedAt), starter: 'Confirmed' }]
  }
  return new Map(
    games.flatMap((game) => [game.awayTeam, game.homeTeam].map((team) => lineupOf(game, team))),
  )
}
