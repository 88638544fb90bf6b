import { hasStarted } from '#rules'

import { believedDay } from '../belief.js'
import { addDays, datesBetween, gameDayEnd } from '../gameDay.js'

export const WEEK_DAYS = 7
// The Final has run past the end date that the league had published.
const OVERRUN_DAYS = 14

/** The league's schedule, day by day, and the spans of this season and the one before. */
export function createCalendar(store) {
  const days = store.snapshots('schedule')
  const spans = store.snapshots('span')

  return {
    day: days.get,
    dates: () => days.keys().sort(),
    currentSpan: () => spans.get('current'),
    previousSpan: () => spans.get('previous'),

    /** `nextStart` is the start of the season that follows it. */
    setPreviousSpan: (span, nextStart) => spans.set('previous', { ...span, nextStart }),

    setCurrentSpan(span) {
      const outgoing = spans.get('current')
      if (outgoing?.end < span.start) this.setPreviousSpan(outgoing, span.start)
      spans.set('current', span)
    },

    saveWeek(firstDate, week, { askedAt, readAt }) {
      const asked = datesBetween(firstDate, addDays(firstDate, WEEK_DAYS - 1))
      const listed = new Map([
        ...asked.map((date) => [date, null]),
        ...week.days.map((day) => [day.date, day]),
      ])
      for (const [date, day] of listed) {
        const isOver = readAt >= gameDayEnd(date)
        const before = days.get(date)
        const readsSinceOver = isOver ? (before?.readsSinceOver ?? 0) + 1 : 0
        const believed = believedDay(day, before?.games ?? [], readsSinceOver)
        days.set(date, { ...believed, askedAt, readAt, readsSinceOver })
      }
    },

    /** The span whose figures are on show: last season's, until this one's first regular game. */
    shownSpan(today, tonightsGames) {
      const current = spans.get('current')
      const previous = spans.get('previous')
      if (!current) return null
      const hasOpened =
        today > current.start ||
        tonightsGames.some((game) => game.type === 'regular' && hasStarted(game))
      const usePrevious = !hasOpened && previous && previous.start < current.start
      const span = usePrevious ? previous : current
      const lastDate = usePrevious ? addDays(span.end, OVERRUN_DAYS) : span.end
      return { ...span, lastDate, hasOpened, isLastSeason: Boolean(usePrevious) }
    },
  }
}
