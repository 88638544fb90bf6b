import { z } from 'zod'

import { isListed, readHeader } from './header.js'
import { date, parse } from './shapes.js'

const shape = z.object({
  regularSeasonStartDate: date,
  regularSeasonEndDate: date,
  playoffEndDate: date.nullish(),
  gameWeek: z.array(z.object({ date, games: z.array(z.unknown()) })),
})

/** Seven days of games from a date, and the span of the season that the date belongs to. */
export const schedule = {
  path: ({ date }) => `schedule/${date}`,

  read(reply) {
    const week = parse(shape, reply)
    return {
      span: {
        start: week.regularSeasonStartDate,
        regularEnd: week.regularSeasonEndDate,
        end: week.playoffEndDate ?? week.regularSeasonEndDate,
      },
      days: week.gameWeek.map(({ date, games }) => ({
        date,
        games: games
          .filter(isListed)
          .map((game) => readHeader(game, { date, hasLiveFigures: false })),
      })),
    }
  },
}
