import { ascending } from '@hockey/rules'

const FORWARD_PLACES = ['LW', 'C', 'RW']

const partsOf = ({ slot }) => {
  const [, position, number] = slot.match(/^(\D+)(\d*)/)
  return { position, number }
}

/** The entries that share a slot number, lowest number first. */
function byNumber(entries) {
  const numbers = [...new Set(entries.map((entry) => partsOf(entry).number))].sort()
  return numbers.map((number) => entries.filter((entry) => partsOf(entry).number === number))
}

/**
 * One team's entries as rows of players. A place that nobody fills, as with 11 forwards, has only
 * its `slot`. Skaters who dressed without being listed have no line, and are the `others`.
 */
export function unitsOf(entries) {
  const isGoalie = (entry) => partsOf(entry).position === 'G'
  const isPlaced = (entry) => partsOf(entry).number !== ''
  const playing = (...positions) =>
    entries.filter((entry) => isPlaced(entry) && positions.includes(partsOf(entry).position))
  const atPlace = (line, place) =>
    line.find((entry) => partsOf(entry).position === place) ?? {
      slot: place + partsOf(line[0]).number,
    }
  const paired = (unit) => (unit.length === 1 ? [...unit, { slot: unit[0].slot }] : unit)
  const asRow = (unit) => (unit.length > 0 ? [unit] : [])

  return {
    forwards: byNumber(playing(...FORWARD_PLACES)).map((line) =>
      FORWARD_PLACES.map((place) => atPlace(line, place)),
    ),
    defence: byNumber(playing('D')).map(paired),
    others: asRow(entries.filter((entry) => !isPlaced(entry) && !isGoalie(entry))),
    goalies: asRow(entries.filter(isGoalie).sort(ascending((entry) => entry.slot))),
  }
}
