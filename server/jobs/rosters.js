import { ascending } from '#rules'

import { roster } from '../sources/league/index.js'
import { createChores } from './retryingReads.js'
import { PRIORITY } from './priorities.js'

/** Reads each club's roster daily. */
export function readRosters(context) {
  const { season, pace } = context
  const chores = createChores('rosters', context, { isLive: false, atOnce: 4 })

  return (now) => {
    const { clubs, rosterSeasonId: seasonId } = season.current()
    chores.retain((abbrev) => clubs.includes(abbrev))
    for (const abbrev of clubs.toSorted(ascending(chores.failuresOf))) {
      const kept = season.rosters.get(abbrev)
      if (kept?.seasonId === seasonId && now - kept.readAt < pace.daily) continue
      chores.attempt(abbrev, {
        endpoint: roster,
        args: { abbrev, seasonId },
        priority: PRIORITY.roster,
        onRead(players, readAt) {
          season.rosters.set(abbrev, { abbrev, seasonId, readAt, players })
          season.touch()
        },
        onFail: season.touch,
      })
    }
  }
}
