import { NO_RECENT } from './recent'
import { SOLE_ID } from './RepliesSlice'

export const CACHE_VERSION = 2

/** Replies that are still saved under the key that version 1 gave them. */
export const FIRST_KEYS = { lineup: 'lineups', preview: 'previews', playerSeason: 'playerSeasons' }

const soleReply = (reply) => (reply ? { ids: [SOLE_ID], byId: { [SOLE_ID]: reply } } : NO_RECENT)

const unplaced = (event) => ({ ...event, x: null, y: null })

const upgradedCard = ([id, card]) => [
  id,
  {
    ...card,
    // Version 1's server numbered a revision with the time of the change.
    lastUpdated: new Date(card.revision).toJSON(),
    skaters: card.skaters.map((line) => ({ ...line, attempts: null, status: null })),
    shots: card.shots.map(unplaced),
    goals: card.goals.map(unplaced),
    misses: [],
  },
]

/** For each slice or kind of reply, the step that brings it up to each version. */
export const MIGRATIONS = {
  connection: { 2: (saved) => ({ ...saved, receipts: NO_RECENT }) },
  cards: {
    2: ({ ids, byId }) => ({
      ids,
      byId: Object.fromEntries(Object.entries(byId).map(upgradedCard)),
    }),
  },
  teams: { 2: ({ list }) => soleReply(list) },
  players: { 2: ({ list }) => soleReply(list) },
  standings: { 2: ({ list }) => soleReply(list && { standings: list, updatedAt: null }) },
}
