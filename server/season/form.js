import {
  ascending,
  describeLeague,
  firstTarget,
  goalStreak,
  knownFormAverage,
  roundTo,
  seasonSslg,
  shotRate,
} from '#rules'

const NEW_SEASON = describeLeague([])

// Finer steps would change no chance on screen, and would push rows for nothing.
const DECIMALS = 2

/** What a skater brings to a game. It rests on the days before, so nothing that ends tonight moves it. */
export function createForm({ ledger, histories, pastFigures }) {
  function leagueBefore({ seasonId, date }) {
    if (seasonId !== ledger.seasonId) return NEW_SEASON
    return pastFigures.before(date, 'league', () => {
      const earlier = [...ledger.games.values()].filter((game) => game.date < date)
      return describeLeague(earlier.sort(ascending((game) => game.order)).reverse())
    })
  }

  function workOut(game, player) {
    const history = histories.before(game, player)
    const likely = history.isComplete ? history : histories.likely.before(game, player)
    const rate = shotRate(game, player, { history: likely, league: leagueBefore(game) })
    return {
      sslg: seasonSslg(history),
      goalStreak: goalStreak(history),
      formAverage: knownFormAverage(history),
      firstTarget: firstTarget(likely),
      rate: rate && {
        shots: roundTo(DECIMALS, rate.shots),
        attempts: roundTo(DECIMALS, rate.attempts),
      },
    }
  }

  return {
    /** Each figure is null while the games that it needs are unread. */
    before(game, player) {
      const { id, seasonId, type, homeId, awayId } = game
      const name = [
        id,
        seasonId,
        type,
        homeId,
        awayId,
        player.id,
        player.teamId,
        player.position,
      ].join()
      return pastFigures.before(game.date, name, () => workOut(game, player))
    },

    teamGameBefore: (game, teamId) => leagueBefore(game).gamesOf(teamId)[0],
  }
}
