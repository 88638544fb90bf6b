// What a saved copy must look like to be trusted: enough that no screen trips over it.
import * as z from 'zod/mini'

const text = z.string()
const date = z.iso.date()
const mapOf = (shape) => z.record(text, shape)

export const anyRow = z.object({})
export const namedRow = z.object({ id: text, name: text })
export const playerRow = z.object({ playerId: text, name: text, slot: text })

/** The fields of a collection of `recent.js`. */
export const recentFields = (shape) => ({ ids: z.array(text), byId: mapOf(shape) })

const game = z.object({
  id: text,
  state: text,
  startTime: text,
  revision: z.number(),
  prediction: anyRow,
  hottest: z.array(anyRow),
})

const card = z.object({
  lastUpdated: text,
  revision: z.number(),
  skaters: z.array(playerRow),
  goalies: z.array(playerRow),
  shots: z.array(anyRow),
  goals: z.array(anyRow),
  misses: z.array(anyRow),
})

/** Only the fields listed here are saved. */
export const SAVED_FIELDS = {
  connection: {
    clockOffset: z.number(),
    copiesDelay: z.optional(z.number()),
    refreshedAt: z.nullable(z.number()),
    receipts: z.object(recentFields(z.number())),
  },
  meta: {
    reply: z.nullable(z.object({ source: text, latestVersion: text })),
    today: z.nullable(date),
  },
  games: {
    days: mapOf(z.object({ gameIds: z.array(text), nextGameDate: z.nullable(date) })),
    byId: mapOf(game),
    openedIds: z.array(text),
  },
  gamesTab: {
    openCards: mapOf(z.object({ date, stateWhenOpened: text })),
    selfOpenedId: z.nullish(text),
  },
  cards: recentFields(card),
  leaders: { revision: z.number(), list: z.nullable(z.array(playerRow)) },
}
