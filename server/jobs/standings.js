import { standings } from '../sources/league/index.js'
import { createChores } from './retryingReads.js'
import { PRIORITY } from './priorities.js'

/** Reads today's standings, or the regular season's last ones once it is over. */
export function readStandings(context) {
  const { season, pace } = context
  const chores = createChores('standings', context, { isLive: false })

  return (now) => {
    const { today, span } = season.current()
    const date = span && span.regularEnd < today ? span.regularEnd : today
    const latest = season.standings.get('latest')
    if (latest?.date === date && now - latest.readAt < pace.schedule) return
    chores.attempt('the table', {
      endpoint: standings,
      args: { date },
      priority: PRIORITY.essential,
      onRead(rows, readAt) {
        const kept = rows.length > 0 ? rows : (latest?.rows ?? [])
        season.standings.set('latest', { date, readAt, rows: kept })
        season.touch()
      },
    })
  }
}
