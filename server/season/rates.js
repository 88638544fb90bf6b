import { LRUCache } from 'lru-cache'

import { ascending, describeLeague, roundTo, shotRate } from '#rules'

const DAYS_KEPT = 4
const NEW_SEASON = describeLeague([])

// Finer steps would change no chance on screen, and would push rows for nothing.
const DECIMALS = 2

/** Rates rest on the days before a game, so nothing that ends tonight moves one. */
export function createRates({ ledger, histories }) {
  const leagues = new LRUCache({
    max: DAYS_KEPT,
    memoMethod(date) {
      const earlier = [...ledger.games.values()].filter((game) => game.date < date)
      return describeLeague(earlier.sort(ascending((game) => game.order)).reverse())
    },
  })
  const leagueBefore = (game) =>
    game.seasonId === ledger.seasonId ? leagues.memo(game.date) : NEW_SEASON

  return {
    /** A skater's `rate` for a game, or null while his last ten games are unread. */
    before(game, player, history = histories.before(game, player)) {
      const rate = shotRate(game, player, { history, league: leagueBefore(game) })
      return (
        rate && { shots: roundTo(DECIMALS, rate.shots), attempts: roundTo(DECIMALS, rate.attempts) }
      )
    },

    teamGameBefore: (game, teamId) => leagueBefore(game).gamesOf(teamId)[0],
  }
}
