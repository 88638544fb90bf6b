import { createCalendar } from './calendar.js'
import { createLedger } from './ledger.js'
import { listGames } from './listings.js'
import { seasonIdOf, viewSeason } from './view.js'

/** All that is known beyond tonight's plays. Readers write to its parts and call `touch`. */
export function createSeason({ store, slate }) {
  const calendar = createCalendar(store)
  const rosters = store.snapshots('roster')
  const standings = store.snapshots('standings')
  let ledger = createLedger(store, null)
  let view
  let isTouched = false

  function refresh() {
    isTouched = false
    const listings = listGames({ calendar, slate })
    const span = calendar.shownSpan(slate.today(), slate.headersOn(slate.today()))
    const seasonId = span && seasonIdOf(span, listings)
    if (seasonId !== ledger.seasonId) ledger = createLedger(store, seasonId)
    const table = standings.get('latest')?.rows
    view = viewSeason({ span, listings, ledger, slate, table, rosters: rosters.values() })
  }
  refresh()

  return {
    calendar,
    rosters,
    standings,
    view: () => view,
    refresh,
    isTouched: () => isTouched,
    touch: () => (isTouched = true),

    /** Stores a reading of a game. One with an `endedAt` goes into the season's figures. */
    keep(game) {
      store.saveGame(game)
      if (game.endedAt !== null || ledger.games.has(game.record.header.id)) isTouched = true
      ledger.put(game)
    },
  }
}
