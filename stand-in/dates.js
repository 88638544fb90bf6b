import { DateTime } from 'luxon'

const LEAGUE_ZONE = 'America/New_York'
const DAY_TURNS_AT_HOUR = 6

const calendarDay = (date) => DateTime.fromISO(date, { zone: 'utc', locale: 'en-US' })

/** The league's game day: the Eastern date, which turns at 06:00. */
export function gameDay(now = Date.now()) {
  const eastern = DateTime.fromMillis(now, { zone: LEAGUE_ZONE })
  return eastern.minus({ days: eastern.hour < DAY_TURNS_AT_HOUR ? 1 : 0 }).toISODate()
}

export const isDate = (text) => /^\d{4}-\d\d-\d\d$/.test(text) && calendarDay(text).isValid

export const addDays = (date, days) => calendarDay(date).plus({ days }).toISODate()

export const daysBetween = (from, to) => calendarDay(to).diff(calendarDay(from), 'days').days

export const weekFrom = (date) => Array.from({ length: 7 }, (_, day) => addDays(date, day))

export const dayAbbrev = (date) => calendarDay(date).toFormat('ccc').toUpperCase()

/** The moment, in ms, at which an Eastern clock shows `time` on `date`. */
export const easternTime = (date, time) =>
  DateTime.fromISO(`${date}T${time}`, { zone: LEAGUE_ZONE }).toMillis()

/** A moment as the feed writes it: UTC, to the second. */
export const feedTime = (moment) => new Date(moment).toISOString().replace(/\.\d+Z$/, 'Z')
