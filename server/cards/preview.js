import { descending, fullName, inTurn, seasonTotals, topGoalStreaks } from '#rules'

/** Each team's goal streaks going into the game, and its goalies with the likely starter first. */
export function composePreview(header, lineup, season) {
  const teams = [header.awayId, header.homeId].map((teamId) => {
    const entries = new Map(
      lineup.filter((entry) => entry.teamId === teamId).map((entry) => [entry.playerId, entry]),
    )
    const squad = [...season.players.values()].filter(
      (player) => entries.has(player.id) || (player.isRostered && player.teamId === teamId),
    )
    const identify = (player) => ({ playerId: player.id, name: fullName(player) })

    const streaks = squad.map((player) => ({
      ...identify(player),
      goalStreak: season.form.before(header, player).goalStreak,
    }))
    const goalies = squad
      .filter((player) => player.position === 'G')
      .map((player) => {
        const { log, isComplete } = season.histories.soFar(player)
        const { gp, svPct } = seasonTotals(log.filter(({ game }) => game.type === 'regular'))
        return {
          ...identify(player),
          gp: isComplete ? gp : null,
          svPct: isComplete ? svPct : null,
          isProbableStarter: entries.get(player.id)?.isProbableStarter ?? false,
        }
      })
      .sort(
        inTurn(
          descending((goalie) => goalie.isProbableStarter),
          descending((goalie) => goalie.gp),
        ),
      )
    const areStreaksKnown = squad.length > 0 && streaks.every((one) => one.goalStreak !== null)
    return { teamId, streaks: topGoalStreaks(streaks), areStreaksKnown, goalies }
  })
  return { teams }
}
