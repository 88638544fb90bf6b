/** The label of a man whom no lineup lists. The feed may not even give his position. */
export const naturalSlot = ({ position }) => position ?? '?'

/**
 * A team's lineup as the game bears it out: a listed player who did not dress is gone, one who
 * dressed unlisted has his natural position, and the goalie who faces the first shot is G1.
 */
export function lineupAsPlayed(entries, { dressed, shotsAndGoals }) {
  if (dressed.length === 0) return entries
  const dressedIds = new Set(dressed.map((player) => player.id))
  const unlisted = dressed
    .filter(({ id }) => !entries.some((entry) => entry.playerId === id))
    .map((player) => ({ playerId: player.id, slot: naturalSlot(player), isProbableStarter: false }))
  const playing = [...entries.filter((entry) => dressedIds.has(entry.playerId)), ...unlisted]
  const starterId = shotsAndGoals.find((play) => dressedIds.has(play.goalieId))?.goalieId
  if (starterId === undefined) return playing

  const goalies = dressed
    .filter((player) => player.position === 'G')
    .map(({ id }) => ({
      playerId: id,
      slot: id === starterId ? 'G1' : 'G2',
      isProbableStarter: id === starterId,
    }))
    .sort((a, b) => b.isProbableStarter - a.isProbableStarter)
  return [...playing.filter((entry) => !entry.slot.startsWith('G')), ...goalies]
}
