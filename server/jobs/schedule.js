import { ascending } from '#rules'

import { addDays, datesBetween } from '../gameDay.js'
import { schedule } from '../sources/league/index.js'
import { WEEK_DAYS } from '../season/calendar.js'
import { createChores } from './retryingReads.js'
import { PRIORITY } from './priorities.js'
import { reportUnreadable } from './unreadable.js'

// From an opening night, this lands in the February before.
const DAYS_BACK_TO_LAST_SEASON = 240

/** Reads this week's schedule often, the past once, and the future daily. */
export function readSchedule(context) {
  const { slate, season, faults, pace } = context
  const { calendar } = season
  const thisWeek = createChores('schedule', context, { isLive: false })
  const otherWeeks = createChores('season schedule', context, { isLive: false, atOnce: 4 })
  let thisWeekRead = { date: null, at: -Infinity }
  let planned = { view: null, weeks: [] }

  const read = (date, priority, onSaved) => ({
    endpoint: schedule,
    args: { date },
    priority,
    onRead(week, sentAt) {
      calendar.saveWeek(date, week, sentAt)
      reportUnreadable(faults, 'the schedule', week.unreadable)
      onSaved?.(week, sentAt)
      season.touch()
    },
  })

  function isDayDue(date, now) {
    const day = calendar.day(date)
    if (!day) return true
    if (date >= slate.dates()[0]) return now - day.readAt >= pace.daily
    if (day.readsSinceOver === 0) return true
    // A past day left out, or with a game undecided, may have been a bad reply. Look again, ever less often.
    return !day.isSettled && now - day.readAt >= pace.setback * 4 ** (day.readsSinceOver - 1)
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
    otherWeeks.attempt('last season', read(date, PRIORITY.schedule, keepSpan))
  }

  function readMore(now) {
    const date = slate.dates()[0]
    if (date !== thisWeekRead.date || now - thisWeekRead.at >= pace.schedule) {
      const keepSpan = ({ span }, at) => {
        calendar.setCurrentSpan(span)
        thisWeekRead = { date, at }
      }
      thisWeek.attempt('this week', read(date, PRIORITY.essential, keepSpan))
    }

    const view = season.current()
    if (view.span === null) return
    if (!view.span.hasOpened) findLastSeason()
    if (view !== planned.view || now - planned.at >= pace.setback) {
      planned = { view, at: now, weeks: planWeeks(view, now) }
    }
    otherWeeks.retain((subject) => subject === 'last season' || planned.weeks.includes(subject))
    for (const first of planned.weeks
      .filter((first) => isDayDue(first, now))
      .sort(ascending(otherWeeks.failuresOf))) {
      const priority = first < date ? PRIORITY.schedule : PRIORITY.futureSchedule
      otherWeeks.attempt(first, read(first, priority))?.then(() => context.runJob(readMore))
    }
  }

  return readMore
}
