import { z } from 'zod'

import { readHeaders } from './header.js'
import { date, dispensable, parse } from './shapes.js'

const shape = z.object({
  currentDate: dispensable(date),
  nextDate: dispensable(date),
  games: z.array(z.unknown()),
})

/** A day's scoreboard. */
export const score = {
  path: ({ date }) => `score/${date}`,

  read(reply, { date }) {
    const day = parse(shape, reply)
    if ((day.currentDate ?? date) !== date) throw new Error(`the reply is for ${day.currentDate}`)
    const { games, unreadable } = readHeaders(day.games, { date, hasLiveFigures: true })
    if (games.length === 0 && unreadable.length > 0) throw new Error(unreadable[0].reason)
    return { games, unreadable, nextDate: day.nextDate ?? null }
  },
}
