import {
  fullName,
  goalieTier,
  hasStarted,
  heatLevel,
  knownFormAverage,
  orderCardRows,
  rowNames,
  savePercentage,
  seasonSslg,
  sslgAfter,
  tallyGame,
} from '#rules'

function toSkaterLine(tally, history, isStarted) {
  const formAverage = knownFormAverage(history)
  return {
    sog: tally.sog,
    goals: tally.goals,
    assists: tally.assists,
    heat: isStarted ? heatLevel(tally.sog, formAverage) : 'none',
    sslg: sslgAfter(seasonSslg(history), tally),
    formAverage,
  }
}

const toGoalieLine = ({ shotsAgainst, saves, goalsAgainst }) => ({
  shotsAgainst,
  saves,
  goalsAgainst,
  svPct: savePercentage(saves, shotsAgainst),
  tier: goalieTier(saves, shotsAgainst),
})

const toEvent = ({ id, playerId, teamId, period, periodSeconds, strength }, gameId) => ({
  id,
  gameId,
  playerId,
  teamId,
  period,
  periodSeconds,
  strength,
})

/** The four lists of an open card. */
export function composeRows(header, { players, plays }, { lineup, histories }) {
  const slots = new Map(lineup.map(({ playerId, slot }) => [playerId, slot]))
  const names = new Map(players.map((player) => [player.id, fullName(player)]))
  const shortNames = rowNames(players)
  const identify = (player) => ({
    gameId: header.id,
    playerId: player.id,
    teamId: player.teamId,
    name: names.get(player.id),
    shortName: shortNames.get(player.id),
    slot: slots.get(player.id) ?? player.position,
  })
  const tallies = tallyGame({ players, plays })

  return orderCardRows(header, {
    skaters: tallies
      .filter(({ player }) => player.position !== 'G')
      .map((tally) => ({
        ...identify(tally.player),
        ...toSkaterLine(tally, histories.before(header, tally.player), hasStarted(header)),
      })),
    goalies: tallies
      .filter(({ player, hasPlayed }) => player.position === 'G' && hasPlayed)
      .map((tally) => ({ ...identify(tally.player), ...toGoalieLine(tally) })),
    shots: plays
      .filter((play) => play.isShot)
      .map((play) => ({ ...toEvent(play, header.id), isGoal: play.isGoal })),
    goals: plays
      .filter((play) => play.isGoal)
      .map((play) => ({
        ...toEvent(play, header.id),
        name: names.get(play.playerId) ?? null,
        isShot: play.isShot,
        assists: play.assistIds.map((playerId) => ({ playerId, name: names.get(playerId) })),
      })),
  })
}
