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

/** One team's entries as rows of players. A place that nobody fills, as with 11 forwards, is null. */
export function unitsOf(entries) {
  const playing = (...positions) =>
    entries.filter((entry) => positions.includes(partsOf(entry).position))
  const atPlace = (line, place) => line.find((entry) => partsOf(entry).position === place) ?? null
  const paired = (unit) => (unit.length === 1 ? [...unit, null] : unit)
  const goalies = playing('G').sort(ascending((entry) => entry.slot))

  return {
    forwards: byNumber(playing(...FORWARD_PLACES)).map((line) =>
      FORWARD_PLACES.map((place) => atPlace(line, place)),
    ),
    defence: byNumber(playing('D')).map(paired),
    goalies: goalies.length > 0 ? [paired(goalies)] : [],
  }
}
