/**
 * A team's lineup as the game bears it out: a listed player who did not dress is gone, and the
 * goalie who faces the first shot is G1, whatever was projected.
 */
export function lineupAsPlayed(entries, { dressed, plays }) {
  if (dressed.length === 0) return entries
  const dressedIds = new Set(dressed.map((player) => player.id))
  const listed = entries.filter((entry) => dressedIds.has(entry.playerId))
  const starterId = plays.find((play) => dressedIds.has(play.goalieId))?.goalieId
  if (starterId === undefined) return listed

  const goalies = dressed
    .filter((player) => player.position === 'G')
    .map(({ id }) => ({
      playerId: id,
      slot: id === starterId ? 'G1' : 'G2',
      isProbableStarter: id === starterId,
    }))
    .sort((a, b) => b.isProbableStarter - a.isProbableStarter)
  return [...listed.filter((entry) => !entry.slot.startsWith('G')), ...goalies]
}
