import {
  fullName,
  goalieTier,
  hasStarted,
  heatLevel,
  naturalSlot,
  orderCardRows,
  playerStatuses,
  rowNames,
  savePercentage,
  sslgAfter,
  tallyGame,
} from '#rules'

function toSkaterLine(tally, header, { form }) {
  const { formAverage, sslg, rate, firstTarget } = form.before(header, tally.player)
  return {
    sog: tally.sog,
    goals: tally.goals,
    assists: tally.assists,
    attempts: tally.attempts,
    heat: hasStarted(header) ? heatLevel(tally.sog, formAverage) : 'none',
    sslg: sslgAfter(sslg, tally),
    formAverage,
    rate,
    firstTarget,
  }
}

const toGoalieLine = ({ shotsAgainst, saves, goalsAgainst }) => ({
  shotsAgainst,
  saves,
  goalsAgainst,
  svPct: savePercentage(saves, shotsAgainst),
  tier: goalieTier(saves, shotsAgainst),
})

const toEvent = ({ id, playerId, teamId, period, periodSeconds, strength, x, y }, gameId) => ({
  id,
  gameId,
  playerId,
  teamId,
  period,
  periodSeconds,
  strength,
  x,
  y,
})

/** The lists of an open card. */
export function composeRows(header, record, { appearances, lineup, season }) {
  const { players, shotsAndGoals, misses, penalties } = record
  const goals = shotsAndGoals.filter((play) => play.isGoal)
  const statuses = playerStatuses(header, penalties ?? [], goals)
  const slots = new Map(lineup.map(({ playerId, slot }) => [playerId, slot]))
  const names = new Map(players.map((player) => [player.id, fullName(player)]))
  const shortNames = rowNames(players)
  const identify = (player) => ({
    gameId: header.id,
    playerId: player.id,
    teamId: player.teamId,
    name: names.get(player.id),
    shortName: shortNames.get(player.id),
    slot: slots.get(player.id) ?? naturalSlot(player),
  })
  const tallies = tallyGame(record)
  const hasPlayed = (tally) => tally.hasPlayed || appearances.includes(tally.player.id)

  return orderCardRows(header, {
    skaters: tallies
      .filter((tally) => tally.player.position !== 'G' && hasPlayed(tally))
      .map((tally) => {
        const status = statuses.get(tally.player.id) ?? null
        // Several times quicker than spreading, and there are a thousand of these at a game's end.
        return Object.assign(
          identify(tally.player),
          { status },
          toSkaterLine(tally, header, season),
        )
      }),
    goalies: tallies
      .filter((tally) => tally.player.position === 'G' && hasPlayed(tally))
      .map((tally) => ({ ...identify(tally.player), ...toGoalieLine(tally) })),
    shots: shotsAndGoals
      .filter((play) => play.isShot)
      .map((play) => ({ isGoal: play.isGoal, ...toEvent(play, header.id) })),
    misses: misses ?? [],
    goals: goals.map((play) => ({
      ...toEvent(play, header.id),
      name: names.get(play.playerId) ?? null,
      isShot: play.isShot,
      assists: play.assistIds.map((playerId) => ({ playerId, name: names.get(playerId) })),
    })),
  })
}
