export const FORWARD_LINES = [1, 2, 3, 4].map((line) => [`LW${line}`, `C${line}`, `RW${line}`])
export const DEFENCE_PAIRS = [1, 2, 3].map((pair) => [`LD${pair}`, `RD${pair}`])
export const SPARE_PAIR = ['LD4', 'RD4']
export const GOALIES = ['G1', 'G2']

export const SLOTS = [...FORWARD_LINES.flat(), ...DEFENCE_PAIRS.flat(), ...GOALIES]

/** The feed's position code for the man who naturally fills a slot. */
export const positionOf = (slot) => (slot.includes('D') ? 'D' : slot[0])

/** Lays out `{ LW1: player, … }` as the rows of a depth chart. An unfilled slot is null. */
export function depthChart(bySlot, updatedAt) {
  const fill = (slots) => slots.map((slot) => bySlot[slot] ?? null)
  const spareDefence = bySlot.LD4 ? [SPARE_PAIR] : []
  return {
    forwards: FORWARD_LINES.map(fill),
    pairs: [...DEFENCE_PAIRS, ...spareDefence].map(fill),
    goalies: fill(GOALIES),
    updatedAt,
  }
}
