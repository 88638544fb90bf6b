// The lists of Leaders that change too seldom to be pushed.
import { RECENT_GAMES, byExpectedShots, orderLeaders, seasonInBrief } from '#rules'

/** Rosters hold injured men, and the injured stars would lead the list. */
function likelyPlayers({ header, rows, lineup }, season) {
  return rows.skaters.filter(({ playerId, teamId }) => {
    if (lineup.some((entry) => entry.playerId === playerId)) return true
    return season.form.teamGameBefore(header, teamId)?.playerIds.includes(playerId) ?? true
  })
}

function toUpcomingLine(line, header, season) {
  const { gameId, playerId, teamId, name, shortName, sog, rate, firstTarget } = line
  const player = { id: playerId, teamId }
  const { log } = season.histories.likely.before(header, player)
  const recentSog = log.slice(0, RECENT_GAMES).map((game) => game.sog)
  const { sogPerGame } = seasonInBrief(season.histories.before(header, player))
  return {
    gameId,
    playerId,
    teamId,
    name,
    shortName,
    sog,
    rate,
    firstTarget,
    sogPerGame,
    recentSog,
  }
}

export function composeUpcoming(cards, season) {
  const scheduled = cards.filter(({ game }) => game.state === 'scheduled')
  const lines = scheduled.flatMap((card) =>
    likelyPlayers(card, season).map((line) => toUpcomingLine(line, card.header, season)),
  )
  const leaders = lines.filter(({ rate }) => rate !== null).sort(byExpectedShots)
  const isListed = (teamId) => leaders.some((line) => line.teamId === teamId)
  const areTeamsListed = scheduled.every(({ game }) => [game.homeId, game.awayId].every(isListed))
  return { isComplete: areTeamsListed && leaders.length === lines.length, leaders }
}

const isRead = ({ game, rows }) => game.isCounted || rows.shots.length > 0

export function composeFinished(cards) {
  const finished = cards.filter((card) => card.game.state === 'final' && isRead(card))
  return {
    gameIds: finished.map(({ game }) => game.id),
    leaders: orderLeaders(finished.flatMap(({ rows }) => rows.skaters)),
  }
}
