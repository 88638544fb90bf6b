// The server makes pushes with the diff functions and clients replay them with the apply functions.
import { hasStarted, playTime } from './gameTime.js'
import { ascending, byExpectedShots, byShots, inTurn } from './orderings.js'

const playerKey = (line) => line.playerId
const eventKey = (event) => event.id
export const leaderKey = (line) => `${line.gameId}-${line.playerId}`
const byGameTime = inTurn(ascending(playTime), ascending(eventKey))
const byNet = inTurn(
  ascending((line) => line.slot),
  ascending((line) => line.teamId),
  ascending(playerKey),
)

const CARD_LISTS = {
  skaters: { key: playerKey, order: (game) => (hasStarted(game) ? byShots : byExpectedShots) },
  goalies: { key: playerKey, order: () => byNet },
  shots: { key: eventKey, order: () => byGameTime },
  goals: { key: eventKey, order: () => byGameTime },
  misses: { key: eventKey, order: () => byGameTime },
}

const hasFields = (value) => typeof value === 'object' && value !== null

/** For plain data. A game's end compares thousands of rows, too many to serialise. */
export function isSame(a, b) {
  if (a === b || !hasFields(a) || !hasFields(b)) return a === b
  for (const field in a) if (!isSame(a[field], b[field])) return false
  for (const field in b) if (!(field in a)) return false
  return true
}

const forEachList = (make) =>
  Object.fromEntries(Object.entries(CARD_LISTS).map(([name, list]) => [name, make(name, list)]))

function diffRows(before, after, key) {
  const earlier = new Map(before.map((row) => [key(row), row]))
  const kept = new Set(after.map(key))
  return {
    changed: after.filter((row) => !isSame(row, earlier.get(key(row)))),
    removed: [...earlier.keys()].filter((rowKey) => !kept.has(rowKey)),
  }
}

/** Untouched rows stay the same objects, so that a screen need not draw them again. */
function applyRows(rows, { changed, removed }, key) {
  const replaced = new Set([...removed, ...changed.map(key)])
  return [...rows.filter((row) => !replaced.has(key(row))), ...changed]
}

/** A card's lists, each in its standing order. */
export function orderCardRows(game, rows) {
  return forEachList((name, { order }) => [...rows[name]].sort(order(game)))
}

/** The rows of a `game:update`, or null when none changed. */
export function diffCardRows(before, after) {
  const diffs = forEachList((name, { key }) => diffRows(before[name], after[name], key))
  const isEmpty = ({ changed, removed }) => changed.length + removed.length === 0
  if (Object.values(diffs).every(isEmpty)) return null
  return {
    ...forEachList((name) => diffs[name].changed),
    removed: forEachList((name) => diffs[name].removed),
  }
}

export const NO_ROWS = forEachList(() => [])
export const NO_ROW_CHANGES = { ...NO_ROWS, removed: NO_ROWS }

/** A card's lists after a `game:update`. */
export function applyCardRows(rows, update) {
  const applied = forEachList((name, { key }) =>
    applyRows(rows[name], { changed: update[name], removed: update.removed[name] }, key),
  )
  return orderCardRows(update.game, applied)
}

/** The fields of `after` that differ from `before`. */
export function diffFields(before, after) {
  return Object.fromEntries(
    Object.entries(after).filter(([field, value]) => !isSame(value, before[field])),
  )
}

export function orderLeaders(lines) {
  return lines.filter((line) => line.sog > 0).sort(inTurn(byShots, ascending(leaderKey)))
}

/** The rows of a `leaders:update`, or null when none changed. */
export function diffLeaders(before, after) {
  const { changed, removed } = diffRows(before, after, leaderKey)
  return changed.length + removed.length === 0 ? null : { leaders: changed, removed }
}

export function applyLeaders(leaders, update) {
  const diff = { changed: update.leaders, removed: update.removed }
  return orderLeaders(applyRows(leaders, diff, leaderKey))
}

/** What a client holding `heldRevision` does with a push: 'drop', 'apply' or 'reload'. */
export function judgePush(heldRevision, { previousRevision, revision }) {
  if (heldRevision >= revision) return 'drop'
  return heldRevision >= previousRevision ? 'apply' : 'reload'
}
