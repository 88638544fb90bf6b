const DAYS_OF_RECHECKS = 7
const LONGEST_USUAL_GAME_MS = 4 * 3_600_000

/** When a game ended, for one that was over before we first read it. */
export const estimateEnd = (header, now) =>
  Math.min(now, Date.parse(header.startTime) + LONGEST_USUAL_GAME_MS)

/** About one finished game in five is corrected: look after half an hour, then daily for a week. */
export function isRecheckDue({ readAt, endedAt }, now, pace) {
  const daysOver = Math.min(DAYS_OF_RECHECKS, Math.floor((now - endedAt) / pace.daily))
  const latestCheck = endedAt + (daysOver > 0 ? daysOver * pace.daily : pace.firstRecheck)
  return latestCheck <= now && readAt < latestCheck
}
