import { ascending } from '#rules'

import { playedButOmitted } from '../belief.js'
import { addDays, datesBetween } from '../gameDay.js'

const isPlayable = (game) => game.state !== 'postponed'

/** Every known game by day and by id: the scoreboard's three days, laid over the schedule. */
export function listGames({ calendar, nearby, span }) {
  const isCurrent = (date) => date >= span?.start || date >= nearby.dates[0]
  const scheduled = new Map(
    calendar
      .dates()
      .filter(isCurrent)
      .map((date) => [date, calendar.day(date)]),
  )
  const days = new Map([...scheduled].map(([date, { games }]) => [date, games]))
  for (const [date, headers] of nearby.days) {
    days.set(date, [...headers, ...playedButOmitted(headers, days.get(date))])
  }

  // A postponed game comes back under the same id, and the old day may go on listing it.
  const byId = new Map()
  for (const date of [...days.keys()].sort()) {
    for (const game of days.get(date)) {
      if (isPlayable(game) || !byId.has(game.id)) byId.set(game.id, game)
    }
  }
  for (const { header } of nearby.games.values()) {
    if (isPlayable(header)) byId.set(header.id, header)
  }
  const on = (date) => days.get(date)?.filter((game) => byId.get(game.id).date === date)

  return {
    all: [...byId.values()].sort(ascending((game) => game.date)),
    byId,
    on,
    readAt: (date) => scheduled.get(date).readAt,

    nextGameDate(after) {
      let date = addDays(after, 1)
      while (days.has(date) && !on(date).some(isPlayable)) date = addDays(date, 1)
      if (days.has(date)) return date
      // Past the days that we have read, take the league's word for where the next game is.
      const hinted = nearby.nextDate
      if (hinted === null || hinted < date) return null
      if (!days.has(hinted)) return hinted
      return on(hinted).some(isPlayable) ? hinted : this.nextGameDate(hinted)
    },

    /** Whether the result of every day from `first` to `last` is known. */
    coversResults: (first, last) =>
      datesBetween(first, last).every(
        (date) => nearby.days.has(date) || calendar.day(date)?.readsSinceOver > 0,
      ),
  }
}
