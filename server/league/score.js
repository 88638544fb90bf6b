import { z } from 'zod'

import { isListed, readHeader } from './header.js'
import { date, parse } from './shapes.js'

const shape = z.object({
  currentDate: date.optional(),
  nextDate: date.nullish(),
  games: z.array(z.looseObject({})),
})

/** A day's games. One that cannot be read goes into `unreadable`, and the others carry on. */
export const score = {
  path: ({ date }) => `score/${date}`,

  read(reply, { date, lastKnownState }) {
    const day = parse(shape, reply)
    if ((day.currentDate ?? date) !== date) throw new Error(`the reply is for ${day.currentDate}`)
    const games = []
    const unreadable = []
    for (const game of day.games) {
      const id = String(game.id)
      const options = { date, hasLiveFigures: true, lastKnownState: lastKnownState?.(id) }
      try {
        if (isListed(game)) games.push(readHeader(game, options))
      } catch (error) {
        unreadable.push({ id, reason: error.message })
      }
    }
    if (games.length === 0 && unreadable.length > 0) throw new Error(unreadable[0].reason)
    return { games, unreadable, nextDate: day.nextDate ?? null }
  },
}
