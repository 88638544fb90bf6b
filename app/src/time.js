// The server decides what the league's day is. The phone only formats, in its own zone.
import { DateTime } from 'luxon'

let timeFormat = DateTime.TIME_SIMPLE

/** The phone's 24-hour setting overrules its language's habit. Null leaves it to the language. */
export function set24HourClock(isOn) {
  const hourCycle = { true: 'h23', false: 'h12' }[isOn]
  timeFormat = { ...DateTime.TIME_SIMPLE, ...(hourCycle && { hourCycle }) }
}

const calendarDay = (date) => DateTime.fromISO(date, { zone: 'utc' })

/**
 * The phone's wall time at an ISO time or milliseconds. It is held as UTC because luxon's cached
 * formatters would keep the old zone after the phone moves to another.
 */
const localTime = (moment) =>
  DateTime.fromJSDate(new Date(moment)).toUTC(0, { keepLocalTime: true })

export const addDays = (date, days) => calendarDay(date).plus({ days }).toISODate()

/** "Nov 5", from a league date. */
export const formatDay = (date) =>
  calendarDay(date).toLocaleString({ month: 'short', day: 'numeric' })

/** "Sunday, November 5", from a league date. */
export const formatLongDay = (date) =>
  calendarDay(date).toLocaleString({ weekday: 'long', month: 'long', day: 'numeric' })

/** "Nov 5": the day on which a moment falls where the phone is. */
export const formatLocalDay = (moment) => formatDay(localTime(moment).toISODate())

/** "7:30 PM" or "19:30", as the phone prefers. */
export const formatTime = (moment) => localTime(moment).toLocaleString(timeFormat)

/** The time alone if it is today, otherwise "Nov 5, 7:30 PM". */
export function formatMoment(moment) {
  const time = localTime(moment)
  if (time.hasSame(localTime(Date.now()), 'day')) return formatTime(moment)
  return time.toLocaleString({ month: 'short', day: 'numeric', ...timeFormat })
}

/** A start time, with its weekday where the phone's day is not the league's `date`: "Sun 01:00". */
export function formatStart(startTime, date) {
  const time = localTime(startTime)
  if (time.toISODate() === date) return formatTime(startTime)
  return time.toLocaleString({ weekday: 'short', ...timeFormat })
}

/** "1:12", from seconds. */
export const formatCountdown = (seconds) =>
  `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`
