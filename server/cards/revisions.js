import { hash } from 'node:crypto'

import {
  NO_ROW_CHANGES,
  diffCardRows,
  diffFields,
  diffLeaders,
  isInProgress,
  orderLeaders,
} from '#rules'

/** The time in ms, unless that would not be a rise. */
export const nextRevision = (last) => Math.max(last + 1, Date.now())

const isEmpty = (fields) => Object.keys(fields).length === 0

/** Whether only time has passed. As shots age the meter's counts move too, but not its verdict. */
function isClockAlone(before, { clock, ppSecondsLeft, prediction = before.prediction, ...others }) {
  const isSameVerdict = ['teamId', 'confidence'].every(
    (key) => prediction[key] === before.prediction[key],
  )
  return isSameVerdict && isEmpty(others)
}

/** The game's clock while it runs, and since when this reading of it has been held. */
function clockReading({ state, isClockRunning, period, periodType, clock }, earlier) {
  if (state !== 'live' || !isClockRunning) return null
  const isSame = earlier?.period === period && earlier.clock === clock
  return isSame ? earlier : { period, periodType, clock, heldSince: new Date().toISOString() }
}

function numberFirst(card, revision) {
  const lineupUpdatedAt = card.lineup.length > 0 ? new Date(revision).toISOString() : null
  return {
    ...card,
    game: { ...card.game, lineupUpdatedAt, revision, rowsRevision: revision },
    // It may come from the store, so its age is unknown.
    clockReading: null,
    pushed: { revision, clockAt: 0, owed: {} },
  }
}

function pushesFor(game, { previousRevision, patch, rowChanges }) {
  const changes = { id: game.id, revision: game.revision, ...patch }
  return [
    {
      room: `game:${game.id}`,
      event: 'game:update',
      payload: { previousRevision, game, ...(rowChanges ?? NO_ROW_CHANGES) },
    },
    { room: 'games', event: 'games:update', payload: { previousRevision, changes } },
  ]
}

/** A change of the clock alone is numbered, but its push is owed until there is news. */
function numberNext(before, composed, pace) {
  const rowChanges = diffCardRows(before.rows, composed.rows)
  const { lastUpdated, ...changes } = diffFields(before.game, composed.game)
  const revision = nextRevision(before.game.revision)
  if (rowChanges) changes.rowsRevision = revision
  if (!isEmpty(diffFields(before, { lineup: composed.lineup })))
    changes.lineupUpdatedAt = new Date(revision).toISOString()

  const game = { ...before.game, ...composed.game, ...changes }
  const { pushed } = before
  const owed = { ...pushed.owed, ...changes }
  const isNews = !isClockAlone(before.game, changes)
  const isPowerPlay = game.state === 'live' && game.ppTeamId !== null
  const isClockDue =
    isPowerPlay && !isEmpty(owed) && Date.now() - pushed.clockAt >= pace.powerPlayClock
  if (isClockDue || !isEmpty(changes)) game.revision = revision
  const card = {
    ...composed,
    game,
    // Snapshots are held for the longest delay, so they share what has not changed.
    rows: rowChanges ? composed.rows : before.rows,
    clockReading: clockReading(composed.header, before.clockReading),
  }
  if (!isNews && !isClockDue) return { card: { ...card, pushed: { ...pushed, owed } }, pushes: [] }

  // News shows that a card is fresh. For the clock's small steps, the poll says so soon enough.
  const patch = isNews ? { ...owed, lastUpdated: game.lastUpdated } : owed
  const clockAt = isNews ? pushed.clockAt : Date.now()
  return {
    card: { ...card, pushed: { revision, clockAt, owed: {} } },
    pushes: pushesFor(game, { previousRevision: pushed.revision, patch, rowChanges }),
  }
}

/**
 * A card off the slate is composed only when asked for, so it is numbered then, by whether its rows
 * are those last given out. Each snapshot takes a `(gameId, rows, least) => revision` of its own.
 */
function createArchiveNumbering() {
  const given = new Map()
  let turns = 0

  function revisionAt(turn, gameId, rows, least) {
    const digest = hash('sha1', JSON.stringify(rows))
    const last = given.get(gameId) ?? { turn, digest, revision: least }
    const isSame = digest === last.digest
    // A delayed fan's older rows stay below the newest, so that he reads those in their turn.
    if (turn < last.turn) return isSame ? last.revision : last.revision - 1
    const revision = Math.max(least, isSame ? last.revision : nextRevision(last.revision))
    given.set(gameId, { turn, digest, revision })
    return revision
  }

  return () => revisionAt.bind(null, (turns += 1))
}

/** Numbers each change to the slate's cards and to Leaders, and makes the pushes for it. */
export function createRevisions(pace, lastRevision) {
  const cards = new Map()
  const first = nextRevision(lastRevision)
  let leaders = { revision: first, leaders: [] }
  // The revision at which each game left the slate, which it must never fall below.
  let floors = new Map()
  const nextArchiveNumbering = createArchiveNumbering()

  function drop({ game }) {
    floors = new Map(floors).set(game.id, nextRevision(game.revision))
    cards.delete(game.id)
  }

  function take(composed) {
    const { id } = composed.game
    const { card, pushes } = cards.has(id)
      ? numberNext(cards.get(id), composed, pace)
      : { card: numberFirst(composed, nextRevision(floors.get(id) ?? first)), pushes: [] }
    cards.set(id, card)
    return pushes
  }

  function updateLeaders(today) {
    // A game in progress holds its day open, so one from an earlier day is stuck.
    const playing = [...cards.values()].filter(
      ({ game }) => isInProgress(game) && game.date >= today,
    )
    const lines = orderLeaders(playing.flatMap(({ rows }) => rows.skaters))
    const changes = diffLeaders(leaders.leaders, lines)
    if (!changes) return []
    const previousRevision = leaders.revision
    leaders = { revision: nextRevision(previousRevision), leaders: lines }
    const payload = { previousRevision, revision: leaders.revision, ...changes }
    return [{ room: 'leaders', event: 'leaders:update', payload }]
  }

  /** Takes freshly composed cards, and drops those no longer on the slate. */
  return function number(composed, { isOnSlate, today }) {
    for (const [gameId, card] of cards) if (!isOnSlate(gameId)) drop(card)
    const pushes = [...composed.flatMap(take), ...updateLeaders(today)]
    return {
      cards: new Map(cards),
      leaders,
      revisions: { first, floors, ofArchived: nextArchiveNumbering() },
      pushes,
    }
  }
}

/**
 * The highest revision given out, here or by the reader that `inherited` came from. A phone drops
 * whatever is numbered lower, so the next start numbers on from it, whatever its clock says.
 */
export function keepLastRevision(store, inherited = 0) {
  const stored = store.snapshots('revision')
  const get = () => Math.max(inherited, stored.get('last') ?? 0)
  return {
    get,
    note({ cards, leaders, playerGames }) {
      const highest = Math.max(
        leaders.revision,
        ...[...cards.values()].map(({ game }) => game.revision),
        ...[...playerGames.values()].map(({ revision }) => revision),
      )
      if (highest > get()) stored.set('last', highest)
    },
  }
}
