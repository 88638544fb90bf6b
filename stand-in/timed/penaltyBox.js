import { SIDES } from '../feed/situation.js'

const MINOR_SECONDS = 120
const FULL_STRENGTH = 5
/** A third penalty waits its turn, since a team never has fewer than three skaters. */
const SERVED_AT_ONCE = 2

/** Each side's penalties that leave it a man short, oldest first, as `{ left, minor, playerId }`. */
export const EMPTY_BOX = { away: [], home: [] }

const running = (penalties) => penalties.slice(0, SERVED_AT_ONCE)

const soonest = (penalties) => Math.min(...penalties.map(({ left }) => left))

function serveSide(penalties, seconds) {
  if (seconds === 0 || penalties.length === 0) return penalties
  const step = Math.min(seconds, soonest(running(penalties)))
  const later = penalties
    .map((each, index) => (index < SERVED_AT_ONCE ? { ...each, left: each.left - step } : each))
    .filter(({ left }) => left > 0)
  return serveSide(later, seconds - step)
}

export const serve = (box, seconds) => ({
  away: serveSide(box.away, seconds),
  home: serveSide(box.home, seconds),
})

export const penalise = (box, side, minutes, playerId) => ({
  ...box,
  [side]: [...box[side], { left: minutes * 60, minor: minutes < 5, playerId }],
})

/** A power-play goal ends the minor nearest its end, or half of a double minor, but no major. */
export function concede(box, side) {
  const minors = running(box[side]).filter(({ minor }) => minor)
  const ended = minors.find(({ left }) => left === soonest(minors))
  const shorten = (each) => (each.left > MINOR_SECONDS ? [{ ...each, left: MINOR_SECONDS }] : [])
  return { ...box, [side]: box[side].flatMap((each) => (each === ended ? shorten(each) : [each])) }
}

export const menSitting = (box, side) => box[side].map(({ playerId }) => playerId)

export const skatersAllowed = (box, side) => FULL_STRENGTH - running(box[side]).length

/** Seconds until the next man steps out, if anyone is in the box. */
export function nextRelease(box) {
  const penalties = SIDES.flatMap((side) => running(box[side]))
  return penalties.length > 0 ? soonest(penalties) : undefined
}
