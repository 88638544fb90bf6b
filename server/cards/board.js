import {
  NO_ROW_CHANGES,
  diffCardRows,
  diffFields,
  diffLeaders,
  isInProgress,
  orderLeaders,
} from '#rules'

/** Rises across restarts too, since it never falls behind the clock. */
const nextRevision = (last) => Math.max(last + 1, Date.now())

const isEmpty = (fields) => Object.keys(fields).length === 0

/** Numbers each change to the slate's cards and to Leaders, and makes the pushes for it. */
export function createBoard() {
  const cards = new Map()
  let leaders = { revision: nextRevision(0), leaders: [] }

  function add({ game, rows, lineup }) {
    const revision = nextRevision(0)
    const lineupUpdatedAt = lineup.length > 0 ? new Date(revision).toISOString() : null
    const numbered = { ...game, lineupUpdatedAt, revision, rowsRevision: revision }
    cards.set(game.id, { game: numbered, rows, lineup, pushedGame: numbered })
    return []
  }

  function update(before, { game, rows, lineup }) {
    const rowChanges = diffCardRows(before.rows, rows)
    const hasNewLineup = !isEmpty(diffFields(before, { lineup }))
    const { lastUpdated, clock, ...otherChanges } = diffFields(before.game, game)
    const isPowerPlayClock = clock !== undefined && game.state === 'live' && game.ppTeamId !== null
    const isNews = rowChanges || hasNewLineup || isPowerPlayClock || !isEmpty(otherChanges)

    const after = { ...before.game, ...game }
    if (isNews || clock !== undefined) after.revision = nextRevision(before.game.revision)
    if (rowChanges) after.rowsRevision = after.revision
    if (hasNewLineup) after.lineupUpdatedAt = new Date(after.revision).toISOString()
    cards.set(game.id, {
      game: after,
      rows,
      lineup,
      pushedGame: isNews ? after : before.pushedGame,
    })
    if (!isNews) return []

    const previousRevision = before.pushedGame.revision
    // A client may have polled a clock since the last push, so the clock is always named.
    const changes = { id: game.id, clock: game.clock, ...diffFields(before.pushedGame, after) }
    return [
      {
        room: `game:${game.id}`,
        event: 'game:update',
        payload: { previousRevision, game: after, ...(rowChanges ?? NO_ROW_CHANGES) },
      },
      { room: 'games', event: 'games:update', payload: { previousRevision, changes } },
    ]
  }

  function updateLeaders() {
    const playing = [...cards.values()].filter(({ game }) => isInProgress(game))
    const lines = orderLeaders(playing.flatMap(({ rows }) => rows.skaters))
    const changes = diffLeaders(leaders.leaders, lines)
    if (!changes) return []
    const previousRevision = leaders.revision
    leaders = { revision: nextRevision(previousRevision), leaders: lines }
    const payload = { previousRevision, revision: leaders.revision, ...changes }
    return [{ room: 'leaders', event: 'leaders:update', payload }]
  }

  return {
    card: (gameId) => cards.get(gameId),
    leaders: () => leaders,

    /** Takes freshly composed cards, drops those no longer on the slate, and returns the pushes. */
    post(composed, isOnSlate) {
      for (const gameId of cards.keys()) if (!isOnSlate(gameId)) cards.delete(gameId)
      const pushes = composed.flatMap((card) => {
        const before = cards.get(card.game.id)
        return before ? update(before, card) : add(card)
      })
      return [...pushes, ...updateLeaders()]
    },
  }
}
