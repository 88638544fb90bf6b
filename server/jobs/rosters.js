import { ascending } from '#rules'

import { createDoubt, judgeRoster } from '../belief.js'
import { hasPassed } from '../pace.js'
import { roster } from '../sources/league/index.js'
import { PRIORITY } from './priorities.js'

/** Reads each club's roster daily. */
export function readRosters({ readsOf, season, pace }) {
  const reads = readsOf('rosters', { atOnce: 4 })
  const doubts = new Map()

  function keep(read) {
    const { abbrev, players, readAt } = read
    if (!doubts.has(abbrev)) doubts.set(abbrev, createDoubt(pace.doubt))
    const verdict = judgeRoster(players, season.rosters.get(abbrev)?.players)
    if (!doubts.get(abbrev).admits(verdict, readAt)) {
      throw new Error(`the roster has ${players.length} players`)
    }
    season.rosters.set(abbrev, read)
    season.touch()
  }

  return (now) => {
    const { clubs, rosterSeasonId: seasonId } = season.current()
    reads.retain((abbrev) => clubs.includes(abbrev))
    for (const abbrev of clubs.toSorted(ascending(reads.failuresOf))) {
      const kept = season.rosters.get(abbrev)
      const isGood = kept?.seasonId === seasonId && kept.players.length > 0
      if (isGood && !hasPassed(pace.daily, kept.readAt, now)) continue
      reads.attempt(abbrev, {
        endpoint: roster,
        args: { abbrev, seasonId },
        priority: PRIORITY.roster,
        onRead: (players, { askedAt }) => keep({ abbrev, seasonId, readAt: askedAt, players }),
        onFail: season.touch,
      })
    }
  }
}
