import { MAX_TARGET } from '@hockey/rules'
import * as z from 'zod/mini'
import { createOwnRecords } from './ownRecords'

export const MOST_FOLLOWS = 20

/**
 * The skaters that the fan follows. A record names no team and no season, so it outlasts both.
 * `target` is null only until the server has read enough of his games to suggest one.
 */
export const follows = createOwnRecords({
  name: 'follows',
  shape: z.object({
    id: z.string(),
    name: z.string(),
    target: z.nullable(z.int().check(z.gte(1), z.lte(MAX_TARGET))),
  }),
})

export const selectFollows = follows.selectAll
export const selectFollowedIds = follows.selectIds
export const selectIsFollowed = (state, playerId) => Boolean(follows.selectById(state, playerId))
export const selectTarget = (state, playerId) => follows.selectById(state, playerId)?.target ?? null

/** Follows him, or changes his target. Resolves to false if there is no room for him. */
export const follow =
  ({ playerId, name }, target) =>
  async (dispatch, getState) => {
    const isFull = selectFollowedIds(getState()).length >= MOST_FOLLOWS
    if (isFull && !selectIsFollowed(getState(), playerId)) return false
    await dispatch(follows.put({ id: playerId, name, target }))
    return true
  }

/** Gives a target to a followed player who has none yet. */
export const fillInTarget = (playerId, target) => async (dispatch, getState) => {
  const record = follows.selectById(getState(), playerId)
  if (record?.target === null) await dispatch(follows.put({ ...record, target }))
}

export const unfollow = follows.remove
