// In the order that a fan needs them.
const URGENT = ['score', 'essential', 'livePlays']
const BACKGROUND = [
  'routine',
  'roster',
  'pastSchedule',
  'tonightsForm',
  'recheck',
  'futureSchedule',
  'season',
  'olderFormat',
  'boxScore',
]

/** Who goes first in the league's queue. Only urgent work may use its burst. */
export const PRIORITY = Object.fromEntries(
  [...URGENT, ...BACKGROUND].map((name, place) => [
    name,
    { rank: -place, isUrgent: URGENT.includes(name) },
  ]),
)
