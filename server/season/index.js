import { createCalendar } from './calendar.js'
import { createLedger } from './ledger.js'
import { listGames } from './listings.js'
import { seasonIdOf, viewSeason } from './view.js'

/**
 * All that is known beyond tonight's plays. It has a view from its first `refresh` on. Readers write
 * to its parts and call `touch`.
 */
export function createSeason({ store, slate, pace }) {
  const calendar = createCalendar(store)
  const rosters = store.snapshots('roster')
  const standings = store.snapshots('standings')
  let ledger = createLedger(store, null)
  let view
  let refreshedAt
  let refreshDueAt

  function refresh() {
    refreshedAt = Date.now()
    refreshDueAt = Infinity
    const span = calendar.shownSpan(slate.today(), slate.headersOn(slate.today()))
    const listings = listGames({ calendar, slate, span })
    const seasonId = span && seasonIdOf(span, listings)
    if (seasonId !== ledger.seasonId) ledger = createLedger(store, seasonId)
    const table = standings.get('latest')?.rows
    view = viewSeason({ span, listings, ledger, slate, table, rosters: rosters.values() })
  }

  return {
    calendar,
    rosters,
    standings,
    view: () => view,
    refresh,
    isRefreshDue: (now) => now >= refreshDueAt,
    touch: () => (refreshDueAt = 0),

    /** Stores a reading of a game. One with an `endedAt` goes into the season's figures. */
    keep(game) {
      store.saveGame(game)
      ledger.put(game)
      // A cold start brings hundreds of these, so they share a refresh.
      if (game.endedAt !== null)
        refreshDueAt = Math.min(refreshDueAt, refreshedAt + pace.seasonRefresh)
    },
  }
}
