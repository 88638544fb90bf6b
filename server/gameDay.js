// The one definition of the league's game day. Dates are ISO strings, which sort as dates.
import { DateTime } from 'luxon'

const LEAGUE_ZONE = 'America/New_York'
const TURNOVER_HOUR = 6
const LATEST_TURNOVER_HOUR = 12
const DAY_MS = 86_400_000

export const addDays = (date, days) =>
  new Date(Date.parse(date) + days * DAY_MS).toISOString().slice(0, 10)

export function datesBetween(first, last) {
  const length = (Date.parse(last) - Date.parse(first)) / DAY_MS + 1
  return Array.from({ length }, (_, day) => addDays(first, day))
}

/** A game still in progress holds its day open, but one that the feed has left stuck cannot for long. */
export function gameDayAt(now, hasGameInProgress = () => false) {
  const local = DateTime.fromMillis(now, { zone: LEAGUE_ZONE })
  const dayBefore = addDays(local.toISODate(), -1)
  const turnoverHour = hasGameInProgress(dayBefore) ? LATEST_TURNOVER_HOUR : TURNOVER_HOUR
  return local.hour < turnoverHour ? dayBefore : local.toISODate()
}

/** When a game day turns over, in ms. */
export function gameDayEnd(date) {
  const morningAfter = DateTime.fromISO(addDays(date, 1), { zone: LEAGUE_ZONE })
  return morningAfter.set({ hour: TURNOVER_HOUR }).toMillis()
}
