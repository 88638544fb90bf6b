import { DateTime } from 'luxon'

const STAMP =
  /Last Updated:?\s*([a-z]{3})[a-z]*\.?\s+(\d{1,2}),?\s+(\d{1,2}:\d{2})\s*([AP]M)\s*(AK|[NAECMPH])[SD]?T/i
const ZONES = {
  N: 'America/St_Johns',
  A: 'America/Halifax',
  E: 'America/New_York',
  C: 'America/Chicago',
  M: 'America/Denver',
  P: 'America/Los_Angeles',
  AK: 'America/Anchorage',
  H: 'Pacific/Honolulu',
}
const CLOCK_SLACK = { days: 1 }

/** The page gives no year, so this takes the latest that is not in the future. Null if absent. */
export function parseLastUpdated(text, now) {
  const parts = STAMP.exec(text)?.slice(1)
  if (!parts) return null
  const local = { zone: ZONES[parts.pop().toUpperCase()], locale: 'en-US' }
  const latest = DateTime.fromJSDate(now, local).plus(CLOCK_SLACK)
  const time = [latest.year, latest.year - 1]
    .map((year) => DateTime.fromFormat(`${year} ${parts.join(' ')}`, 'yyyy LLL d h:mm a', local))
    .find((candidate) => candidate.isValid && candidate <= latest)
  return time?.toJSDate().toISOString() ?? null
}
