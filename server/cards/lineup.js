import { fullName, lineupAsPlayed } from '#rules'

/** Both teams' LineupEntry rows, away first. A team without a lineup has none. */
export function composeLineup(header, { players, shotsAndGoals }, { lineups, season }) {
  return [header.awayId, header.homeId].flatMap((teamId) => {
    const released = lineups.get(header.id, teamId)
    if (!released) return []
    const dressed = players.filter((player) => player.teamId === teamId)
    const playerOf = (id) => dressed.find((player) => player.id === id) ?? season.players.get(id)

    return lineupAsPlayed(released.entries, { dressed, shotsAndGoals })
      .filter((entry) => playerOf(entry.playerId))
      .map((entry) => ({
        gameId: header.id,
        teamId,
        ...entry,
        name: fullName(playerOf(entry.playerId)),
        number: playerOf(entry.playerId).number,
        updatedAt: released.updatedAt,
      }))
  })
}

/** Who is expected to play: each team's lineup, or else its roster. */
export function expectedPlayers(header, lineup, season) {
  return [header.awayId, header.homeId].flatMap((teamId) => {
    const listed = lineup.filter((entry) => entry.teamId === teamId)
    if (listed.length === 0) return season.rosterOf(teamId)
    return listed.map((entry) => ({ ...season.players.get(entry.playerId), teamId }))
  })
}
