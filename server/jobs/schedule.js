import { isDeepStrictEqual } from 'node:util'

import { ascending } from '#rules'

import { addDays, datesBetween } from '../gameDay.js'
import { everLessOften, hasPassed } from '../pace.js'
import { schedule } from '../sources/league/index.js'
import { WEEK_DAYS } from '../season/calendar.js'
import { PRIORITY } from './priorities.js'
import { reportUnreadable } from './scores.js'

// From an opening night, this lands in the February before.
const DAYS_BACK_TO_LAST_SEASON = 240

/** Reads this week's schedule often, the past once, and the future daily. */
export function readSchedule({ readsOf, slate, season, faults, pace }) {
  const { calendar } = season
  const thisWeek = readsOf('schedule')
  const otherWeeks = readsOf('season schedule', { atOnce: 4 })
  let thisWeekRead = { date: null, at: -Infinity }
  let planned = { from: null, weeks: [] }

  const knownFrom = (firstDate) => [
    calendar.currentSpan(),
    calendar.previousSpan(),
    datesBetween(firstDate, addDays(firstDate, WEEK_DAYS - 1))
      .map(calendar.day)
      .map((day) => day && [day.games, day.readsSinceOver > 0]),
  ]

  const read = (date, priority, onSaved) => ({
    endpoint: schedule,
    args: { date },
    priority,
    onRead(week, times) {
      const before = knownFrom(date)
      calendar.saveWeek(date, week, times)
      reportUnreadable(faults, 'the schedule', week.unreadable)
      onSaved?.(week, times.askedAt)
      // Most readings bring no news, and a new snapshot of the season is an idle server's main cost.
      if (!isDeepStrictEqual(before, knownFrom(date))) season.touch()
    },
  })

  function isDayDue(date, now) {
    const day = calendar.day(date)
    if (!day) return true
    if (date >= slate.dates()[0]) return hasPassed(pace.daily, day.askedAt, now)
    // A past day left out, or with a game undecided, may have been a bad reply. Look again, ever less often.
    return !day.isSettled && hasPassed(everLessOften(day.readsSinceOver, pace), day.askedAt, now)
  }

  /** The first dates of the weeks to read: the past, newest first, and then the future. */
  function planWeeks({ span }, now) {
    const yesterday = slate.dates()[0]
    const weeksOf = (first, last) =>
      datesBetween(first, last)
        .filter((date) => isDayDue(date, now))
        .reduce((weeks, date) => {
          const isCovered = weeks.length > 0 && date < addDays(weeks.at(-1), WEEK_DAYS)
          return isCovered ? weeks : [...weeks, date]
        }, [])
    const nextWeek = addDays(yesterday, WEEK_DAYS)
    const hinted = slate.nextDate() ?? ''
    return [
      ...weeksOf(span.start, span.isLastSeason ? span.lastDate : addDays(yesterday, -1)).reverse(),
      ...weeksOf(nextWeek, calendar.currentSpan().end),
      ...(hinted > calendar.currentSpan().end && hinted >= nextWeek ? weeksOf(hinted, hinted) : []),
    ]
  }

  function findLastSeason() {
    const { start } = calendar.currentSpan()
    if (calendar.previousSpan()?.nextStart === start) return
    const date = addDays(start, -DAYS_BACK_TO_LAST_SEASON)
    const keepSpan = ({ span }) => calendar.setPreviousSpan(span, start)
    otherWeeks.attempt('last season', read(date, PRIORITY.pastSchedule, keepSpan))
  }

  function priorityOf(firstDate) {
    if (firstDate >= slate.dates()[0]) return PRIORITY.futureSchedule
    return calendar.day(firstDate)?.readsSinceOver > 0 ? PRIORITY.recheck : PRIORITY.pastSchedule
  }

  return (now) => {
    const date = slate.dates()[0]
    if (date !== thisWeekRead.date || hasPassed(pace.schedule, thisWeekRead.at, now)) {
      const keepSpan = ({ span }, at) => {
        calendar.setCurrentSpan(span)
        thisWeekRead = { date, at }
      }
      const priority = calendar.currentSpan() ? PRIORITY.routine : PRIORITY.essential
      thisWeek.attempt('this week', read(date, priority, keepSpan))
    }

    const from = season.current()
    if (from.span === null) return
    if (!from.span.hasOpened) findLastSeason()
    if (from !== planned.from || hasPassed(pace.doubt, planned.at, now)) {
      planned = { from, at: now, weeks: planWeeks(from, now) }
    }
    otherWeeks.retain((subject) => subject === 'last season' || planned.weeks.includes(subject))
    const due = planned.weeks.filter((first) => isDayDue(first, now))
    for (const first of due.sort(ascending(otherWeeks.failuresOf))) {
      otherWeeks.attempt(first, read(first, priorityOf(first)))
    }
  }
}
