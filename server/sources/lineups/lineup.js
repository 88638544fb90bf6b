import { matchTiles, namesakesOf, shareGroup } from './matching.js'
import { findImplausibility } from './plausibility.js'

const FORWARD_POSITIONS = ['LW', 'C', 'RW']

function placesOf({ lines, pairs, goalies }) {
  const place = (tile, position, row) =>
    tile ? [{ ...tile, position, slot: `${position}${row + 1}` }] : []
  return [
    ...lines.flatMap((line, row) =>
      line.flatMap((tile, at) => place(tile, FORWARD_POSITIONS[at], row)),
    ),
    ...pairs.flatMap((pair, row) => pair.flatMap((tile) => place(tile, 'D', row))),
    ...goalies.flatMap((tile, row) => place(tile, 'G', row)),
  ]
}

/** Each tile of a chart with its `slot` and its `player` or null. Throws if the chart is implausible. */
export function matchChart(chart, players) {
  const tiles = placesOf(chart)
  const places = matchTiles(tiles, players).map((player, index) => ({ ...tiles[index], player }))
  const reason = findImplausibility(places, players)
  if (reason) throw new Error(reason)
  return places
}

/** The goalies' page gives a surname alone, so the chart's tile of that name says who he is. */
function matchGoalie(lastName, places, players) {
  const named = { lastName, position: 'G' }
  const tiles = namesakesOf(named, places).filter((place) => shareGroup(named, place))
  return tiles.every(({ player }) => player) ? matchTiles([named], players)[0] : null
}

/** A named starter outranks the chart. His backup is known only if the chart lists them both. */
function goaliesBehind(starter, charted) {
  if (!starter) return []
  const others = charted.filter(({ player }) => player !== starter)
  const backups = others.length < charted.length ? others : []
  return [{ player: starter, slot: 'G1' }, ...backups.map(({ player }) => ({ player, slot: 'G2' }))]
}

/** The lineup entries of a chart, given the surname of the game's starting goalie if one is named. */
export function toEntries(chart, players, starterName) {
  const places = matchChart(chart, players)
  const skaters = places.filter(({ player, position }) => player && position !== 'G')
  const charted = places.filter(({ player, position }) => player && position === 'G')
  const goalies = starterName
    ? goaliesBehind(matchGoalie(starterName, places, players), charted)
    : charted
  return [...skaters, ...goalies].map(({ player, slot }) => ({
    playerId: player.id,
    slot,
    isProbableStarter: slot === 'G1',
  }))
}
