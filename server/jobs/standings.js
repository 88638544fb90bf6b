import { isInProgress } from '#rules'

import { believedTable } from '../belief.js'
import { hasPassed } from '../pace.js'
import { standings } from '../sources/league/index.js'
import { PRIORITY } from './priorities.js'

/** Reads today's standings, or the regular season's last ones once it is over. */
export function readStandings({ readsOf, slate, season, pace }) {
  const reads = readsOf('standings')
  // For each game seen in progress: its home side's games played then, and when it ended.
  const uncounted = new Map()

  /** When each game ended that the table has yet to count. The league can take minutes over it. */
  function awaitedEnds(rows, now) {
    for (const { header } of slate.trackers()) {
      const played = rows.find(({ club }) => club.abbrev === header.homeAbbrev)?.standing.gp
      const game = uncounted.get(header.id)
      if (isInProgress(header) && header.type === 'regular') uncounted.set(header.id, { played })
      else if (game) {
        game.endedAt ??= now
        const isGivenUp = hasPassed(pace.standingsLongestLag, game.endedAt, now)
        if (played !== game.played || isGivenUp) uncounted.delete(header.id)
      }
    }
    for (const gameId of uncounted.keys()) if (!slate.tracker(gameId)) uncounted.delete(gameId)
    return [...uncounted.values()].flatMap(({ endedAt }) => endedAt ?? [])
  }

  return (now) => {
    const { today, span } = season.current()
    const date = span && span.regularEnd < today ? span.regularEnd : today
    const latest = season.standings.get('latest')
    const askedAt = latest?.askedAt
    const isAwaited = awaitedEnds(latest?.rows ?? [], now).some(
      (endedAt) => askedAt < endedAt || hasPassed(pace.standingsAwaited, askedAt, now),
    )
    if (!isAwaited && latest?.date === date && !hasPassed(pace.schedule, askedAt, now)) return
    reads.attempt('the table', {
      endpoint: standings,
      args: { date },
      priority: latest && !isAwaited ? PRIORITY.routine : PRIORITY.essential,
      onRead(rows, times) {
        const believed = believedTable(rows, latest?.rows)
        const isKept = believed.length > 0 && believed !== rows
        const keptFrom = isKept ? (latest.keptFrom ?? latest.readAt) : null
        season.standings.set('latest', { date, ...times, keptFrom, rows: believed })
        season.touch()
      },
    })
  }
}
