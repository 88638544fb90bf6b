import { createCalendar } from './calendar.js'
import { createLedger } from './ledger.js'
import { listGames } from './listings.js'
import { seasonIdOf, snapshotSeason } from './snapshot.js'

/**
 * All that is known beyond tonight's plays. Jobs write to its parts and call `touch`, and
 * everyone reads `current()`, the snapshot made by the last `refresh`.
 */
export function createSeason({ store, pace }) {
  const calendar = createCalendar(store)
  const rosters = store.snapshots('roster')
  const standings = store.snapshots('standings')
  let ledger = createLedger(store, null)
  let snapshot
  let refreshedAt
  let refreshDueAt

  /**
   * `nearby` is yesterday, today and tomorrow as plain data: `today`, `dates`, the headers of the
   * `days` that have been read, the league's `nextDate`, and `games` by id, each
   * `{ header, players, isAwaitingLastPlays }`.
   */
  function refresh(nearby) {
    refreshedAt = Date.now()
    refreshDueAt = Infinity
    const span = calendar.shownSpan(nearby.today, nearby.days.get(nearby.today) ?? [])
    const listings = listGames({ calendar, nearby, span })
    const seasonId = span && seasonIdOf(span, listings)
    if (seasonId !== ledger.seasonId) ledger = createLedger(store, seasonId)
    const { rows: table, readAt, keptFrom } = standings.get('latest') ?? {}
    snapshot = snapshotSeason({
      span,
      lastScheduledDate: calendar.currentSpan()?.end,
      listings,
      ledger: ledger.frozen(),
      nearby,
      table,
      tableReadAt: keptFrom ?? readAt,
      rosters: rosters.values(),
      previous: snapshot,
    })
  }

  // A cold start brings hundreds of readings, so they share a refresh.
  function refreshSoon() {
    refreshDueAt = Math.min(refreshDueAt, refreshedAt + pace.seasonRefresh)
  }

  return {
    calendar,
    rosters,
    standings,
    /** Has the games kept since the last refresh too. */
    ledger: () => ledger,
    current: () => snapshot,
    refresh,
    isRefreshDue: (now) => now >= refreshDueAt,
    touch: () => (refreshDueAt = 0),

    /** Stores a reading of a game. One with an `endedAt` goes into the season's figures. */
    keep(game) {
      ledger.put(game)
      store.saveGame(game)
      if (game.endedAt !== null) refreshSoon()
    },

    keepBoxScore(gameId, boxScore) {
      ledger.putBoxScore(gameId, boxScore)
      refreshSoon()
    },
  }
}
