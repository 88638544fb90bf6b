import {
  firstTarget,
  gamesWithAtLeast,
  goalStreak,
  seasonInBrief,
  seasonSslg,
  seasonTotals,
} from '#rules'

// A log is replaced only when its player has played, so a game's end spares nearly all of these.
const briefs = new WeakMap()

const firstTargetOf = (player, { histories }) =>
  player.position === 'G' ? null : firstTarget(histories.likely.soFar(player))

/** What a row of the list of players shows of his season. */
export function composeBrief(player, season) {
  const history = season.histories.soFar(player)
  const kept = briefs.get(history.log)
  if (history.isComplete && kept?.position === player.position) return kept.brief
  const brief = { ...seasonInBrief(history), firstTarget: firstTargetOf(player, season) }
  if (history.isComplete) briefs.set(history.log, { position: player.position, brief })
  return brief
}

/** Totals are the regular season's, with the playoffs' beside them. SSLG and streaks run on. */
export function composeStats(player, season) {
  const history = season.histories.soFar(player)
  const gamesOf = (type) => season.ledger.logOf(player.id).filter(({ game }) => game.type === type)
  const statsOf = (games) => ({
    playerId: player.id,
    ...seasonTotals(games),
    gamesWithAtLeast: gamesWithAtLeast(games),
    goalStreak: goalStreak(history),
    sslg: seasonSslg(history),
    firstTarget: firstTargetOf(player, season),
    isComplete: history.isComplete,
  })
  const playoffGames = gamesOf('playoffs')
  return {
    stats: statsOf(gamesOf('regular')),
    playoffs: playoffGames.length > 0 ? statsOf(playoffGames) : null,
  }
}

/** Newest first, and only as far back as no game of his can be missing. */
export function composeLog(player, season) {
  return season.histories.soFar(player).log.map(({ game, teamId, ...figures }) => {
    const isHome = teamId === game.homeId
    const { sog, goals, assists, attempts, toiSeconds, saves, shotsAgainst, goalsAgainst } = figures
    return {
      playerId: player.id,
      gameId: game.id,
      date: game.date,
      teamId,
      opponentId: isHome ? game.awayId : game.homeId,
      opponentAbbrev: isHome ? game.awayAbbrev : game.homeAbbrev,
      isHome,
      isPlayoff: game.type === 'playoffs',
      sog,
      goals,
      assists,
      attempts,
      toiSeconds,
      ...(player.position === 'G' && { saves, shotsAgainst, goalsAgainst }),
    }
  })
}

/** Where he shot from in the finished games whose places are known, playoffs included. */
export function composePlaces(player, season) {
  const log = season.ledger.logOf(player.id)
  const placed = log.filter(({ places }) => places !== null)
  return {
    places: placed.flatMap(({ places }) => places),
    games: placed.length,
    isComplete: season.histories.soFar(player).isComplete && placed.length === log.length,
  }
}
