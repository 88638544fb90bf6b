/**
 * Each entry brings a stored game from one format to the next, with null for what it never held.
 * Append to the list, and to migrations.js, and never edit an entry.
 */
const UPGRADES = [
  // Format 2 adds misses, places and penalties.
  ({ header, players, plays }) => ({
    header,
    players,
    shotsAndGoals: plays.map((play) => ({ ...play, x: null, y: null })),
    misses: null,
    penalties: null,
  }),
]

const FORMAT = UPGRADES.length + 1

export const toStored = (record) => ({ ...record, format: FORMAT })

/** A stored game in today's shape. One that `isOutdated` is served until it has been read again. */
export function fromStored({ format = 1, ...record }) {
  return UPGRADES.slice(format - 1).reduce(
    (older, upgrade) => ({ ...upgrade(older), isOutdated: true }),
    record,
  )
}
