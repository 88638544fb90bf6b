import { DateTime } from 'luxon'

const STAMP =
  /Last Updated:?\s*([a-z]{3})[a-z]*\.?\s+(\d{1,2}),?\s+(\d{1,2}:\d{2})\s*([AP]M)\s*E[SD]?T/i
const EASTERN = { zone: 'America/New_York', locale: 'en-US' }
const CLOCK_SLACK = { days: 1 }

/** The page gives no year, so this takes the latest that is not in the future. Null if absent. */
export function parseLastUpdated(text, now) {
  const stamp = STAMP.exec(text)?.slice(1).join(' ')
  if (!stamp) return null
  const latest = DateTime.fromJSDate(now, EASTERN).plus(CLOCK_SLACK)
  const time = [latest.year, latest.year - 1]
    .map((year) => DateTime.fromFormat(`${year} ${stamp}`, 'yyyy LLL d h:mm a', EASTERN))
    .find((candidate) => candidate.isValid && candidate <= latest)
  return time?.toJSDate().toISOString() ?? null
}
