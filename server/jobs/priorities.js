/** Who goes first in the league's queue. */
export const PRIORITY = {
  score: 8,
  brisk: 7,
  changed: 7,
  essential: 6,
  schedule: 5,
  roster: 4,
  routine: 3,
  gentle: 2,
  futureSchedule: 1,
  season: 0,
  olderFormat: -1,
  boxScore: -2,
}
