function filledIn(player, known) {
  const { firstName, lastName, position } = player
  if (!known || (firstName && lastName && position)) return player
  return {
    ...player,
    firstName: firstName || known.firstName,
    lastName: lastName || known.lastName,
    position: position ?? known.position,
  }
}

/**
 * Every player once, by id. Later sources win: his last game, then the rosters, then a game that he
 * has dressed for today. Of two rosters that list him, the team of his last game wins.
 */
export function listPlayers({ ledger, rosters, teams, nearby: { games, today } }) {
  const dressedFor = (test) =>
    [...games.values()].filter(({ header }) => test(header.date)).flatMap(({ players }) => players)
  const rostered = rosters
    .filter(({ abbrev }) => teams.has(abbrev))
    .sort((a, b) => a.readAt - b.readAt)
    .flatMap(({ abbrev, players }) =>
      players.map((player) => ({ teamId: teams.get(abbrev).id, isRostered: true, ...player })),
    )

  const everyone = [
    ...ledger.players.values(),
    ...dressedFor((date) => date < today),
    ...rostered,
    ...rostered.filter(({ id, teamId }) => ledger.players.get(id)?.teamId === teamId),
    ...dressedFor((date) => date >= today).map((player) => ({ isRostered: true, ...player })),
  ]
  const byId = new Map()
  for (const player of everyone) {
    if (player.position !== null) byId.set(player.id, filledIn(player, byId.get(player.id)))
  }
  return byId
}

/** A man whose name or position this game's reply lacks has the one that he is known by. */
export const withKnownDetails = (players, season) =>
  players.map((player) => filledIn(player, season.players.get(player.id)))
