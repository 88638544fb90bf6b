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

/** Whether only time has passed. As shots age the meter's counts move too, but not its verdict. */
function isClockAlone(before, { clock, ppSecondsLeft, prediction = before.prediction, ...others }) {
  const isSameVerdict = ['teamId', 'confidence'].every(
    (key) => prediction[key] === before.prediction[key],
  )
  return isSameVerdict && isEmpty(others)
}

/** Numbers each change to the slate's cards and to Leaders, and makes the pushes for it. */
export function createBoard(pace) {
  const cards = new Map()
  let leaders = { revision: nextRevision(0), leaders: [] }

  function add({ game, rows, lineup }) {
    const revision = nextRevision(0)
    const lineupUpdatedAt = lineup.length > 0 ? new Date(revision).toISOString() : null
    const numbered = { ...game, lineupUpdatedAt, revision, rowsRevision: revision }
    cards.set(game.id, {
      game: numbered,
      rows,
      lineup,
      unpushed: {},
      pushedRevision: revision,
      clockPushedAt: 0,
    })
    return []
  }

  function update(card, { game, rows, lineup }) {
    const rowChanges = diffCardRows(card.rows, rows)
    const { lastUpdated, ...changes } = diffFields(card.game, game)
    const revision = nextRevision(card.game.revision)
    if (rowChanges) changes.rowsRevision = revision
    if (!isEmpty(diffFields(card, { lineup })))
      changes.lineupUpdatedAt = new Date(revision).toISOString()

    const isNews = !isClockAlone(card.game, changes)
    const unpushed = { ...card.unpushed, ...changes }
    const isPowerPlay = game.state === 'live' && game.ppTeamId !== null
    const isClockDue =
      isPowerPlay && !isEmpty(unpushed) && Date.now() - card.clockPushedAt >= pace.powerPlayClock
    const after = { ...card.game, ...game, ...changes }
    if (isNews || isClockDue || !isEmpty(changes)) after.revision = revision
    Object.assign(card, { game: after, rows, lineup, unpushed })
    if (!isNews && !isClockDue) return []

    const previousRevision = card.pushedRevision
    Object.assign(
      card,
      { unpushed: {}, pushedRevision: revision },
      !isNews && { clockPushedAt: Date.now() },
    )
    // News shows that a card is fresh. For the clock's small steps, the poll says so soon enough.
    const patch = {
      id: game.id,
      revision,
      ...unpushed,
      ...(isNews && { lastUpdated: game.lastUpdated }),
    }
    return [
      {
        room: `game:${game.id}`,
        event: 'game:update',
        payload: { previousRevision, game: after, ...(rowChanges ?? NO_ROW_CHANGES) },
      },
      { room: 'games', event: 'games:update', payload: { previousRevision, changes: patch } },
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
