/** Each team's released lineup for each game. */
export function createLineups(store) {
  const lineups = store.snapshots('lineup')
  const keyOf = (gameId, teamId) => `${gameId}:${teamId}`

  return {
    get: (gameId, teamId) => lineups.get(keyOf(gameId, teamId)),
    set: (gameId, teamId, lineup) => lineups.set(keyOf(gameId, teamId), lineup),
  }
}
