import { GAME_REPLIES } from './games.js'
import { LEADER_REPLIES } from './leaders.js'
import { PLAYER_REPLIES } from './players.js'
import { STATUS_REPLIES } from './status.js'
import { TEAM_REPLIES } from './teams.js'

/**
 * Every reply that the server can give, by kind. Routes, OpenAPI, the cache, the delay and the
 * edges all work from this table.
 *
 * - `route`, `summary`, `schema`, and `query` for any parameters of its own.
 * - `build(snapshot, id)` gives `{ status, body }`, or undefined for an unknown id.
 * - A kind with one reply for each id lists them with `ids(snapshot)`, and answers for any other
 *   with `missing(snapshot)`. The id is the route's `:id`, unless `idOf(request)` finds it.
 * - `outdatedBy({ before, after, cards })` gives the ids that a change outdates, or a boolean for
 *   a kind without ids. `cards` are those that changed. A new season outdates everything anyway.
 * - `trim(reply, query)` cuts a ready-made reply down to what one request asked for.
 */
export const REPLIES = {
  ...STATUS_REPLIES,
  ...TEAM_REPLIES,
  ...PLAYER_REPLIES,
  ...GAME_REPLIES,
  ...LEADER_REPLIES,
}

export const MISSING = 'missing'

/** `standings`, or a kind and an id as in `game/2023020001`. */
export const keyOf = (kind, id) => (id === undefined ? kind : `${kind}/${id}`)

/** The key of the reply that is given when `key` has none. A key with no id always has one. */
export const fallbackKeyOf = (key) => key.replace(/\/.*/, `/${MISSING}`)

export function buildReply(snapshot, key) {
  const [kind, id] = key.split('/')
  return id === MISSING ? REPLIES[kind].missing(snapshot) : REPLIES[kind].build(snapshot, id)
}

/** The keys of one id come together, since their replies are made from the same things. */
export function allKeys(snapshot) {
  const keysById = new Map()
  for (const [kind, { ids }] of Object.entries(REPLIES)) {
    for (const id of ids ? [MISSING, ...ids(snapshot)] : [undefined]) {
      if (!keysById.has(id)) keysById.set(id, [])
      keysById.get(id).push(keyOf(kind, id))
    }
  }
  return [...keysById.values()].flat()
}

export function outdatedKeys(before, after) {
  const cards = [...after.cards.values()].filter((card) => card !== before.cards.get(card.game.id))
  return Object.entries(REPLIES).flatMap(([kind, { ids, outdatedBy }]) => {
    const outdated = outdatedBy?.({ before, after, cards })
    if (!outdated) return []
    return ids ? [...new Set(outdated)].map((id) => keyOf(kind, id)) : kind
  })
}
