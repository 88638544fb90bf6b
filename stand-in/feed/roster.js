export function rosterReply(league, abbrev) {
  const team = league.teams.find((each) => each.abbrev === abbrev)
  if (!team) return undefined

  const players = league.roster(team).map(({ playerId, teamId, ...spot }) => ({
    id: playerId,
    ...spot,
  }))
  const playing = (positions) => players.filter((player) => positions.includes(player.positionCode))
  return { forwards: playing(['L', 'C', 'R']), defensemen: playing(['D']), goalies: playing(['G']) }
}
