import { z } from 'zod'

import { readHeaders } from './header.js'
import { date, dispensable, parse, rowsOf } from './shapes.js'

const shape = z.object({
  regularSeasonStartDate: date,
  regularSeasonEndDate: date,
  playoffEndDate: dispensable(date),
  gameWeek: rowsOf(z.object({ date, games: z.array(z.unknown()) })),
})

/** Seven days of games from a date, and the span of the season that the date belongs to. */
export const schedule = {
  path: ({ date }) => `schedule/${date}`,

  read(reply) {
    const week = parse(shape, reply)
    const days = week.gameWeek.map(({ date, games }) => ({
      date,
      ...readHeaders(games, { date, hasLiveFigures: false }),
    }))
    const unreadable = days.flatMap((day) => day.unreadable)
    if (unreadable.length > 0 && days.every(({ games }) => games.length === 0))
      throw new Error(unreadable[0].reason)
    return {
      span: {
        start: week.regularSeasonStartDate,
        regularEnd: week.regularSeasonEndDate,
        end: week.playoffEndDate ?? week.regularSeasonEndDate,
      },
      days,
      unreadable,
    }
  },
}
