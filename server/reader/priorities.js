/** Who goes first in the league's queue. */
export const PRIORITY = {
  score: 9,
  brisk: 8,
  changed: 7,
  essential: 6,
  schedule: 5,
  routine: 4,
  gentle: 3,
  roster: 2,
  season: 1,
}
