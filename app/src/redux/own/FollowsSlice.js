import { MAX_TARGET } from '@hockey/rules'
import * as z from 'zod/mini'
import { selectToday } from '../copies/MetaSlice'
import { createOwnRecords } from './ownRecords'

export const MOST_FOLLOWS = 20

const targetShape = z.int().check(z.gte(1), z.lte(MAX_TARGET))

/**
 * The skaters that the fan follows. A record names no team and no season, so it outlasts both.
 * `target` is null only until the server has read enough of his games to suggest one.
 * `chosenOn` is the game day on which it was chosen, and `earlierTarget` held before that day.
 */
export const follows = createOwnRecords({
  name: 'follows',
  shape: z.object({
    id: z.string(),
    name: z.string(),
    target: z.nullable(targetShape),
    chosenOn: z.nullish(z.iso.date()),
    earlierTarget: z.nullish(targetShape),
  }),
})

export const selectFollows = follows.selectAll
export const selectFollowedIds = follows.selectIds
export const selectIsFollowed = (state, playerId) => Boolean(follows.selectById(state, playerId))
export const selectTarget = (state, playerId) => follows.selectById(state, playerId)?.target ?? null

/** A follow's target on a game day, so that choosing tonight's leaves last night's result alone. */
export const targetOn = ({ target, chosenOn, earlierTarget }, date) =>
  earlierTarget && date < chosenOn ? earlierTarget : target

/** Follows him, or changes his target. Resolves to false if there is no room for him. */
export const follow =
  ({ playerId, name }, target) =>
  async (dispatch, getState) => {
    const state = getState()
    const held = follows.selectById(state, playerId)
    if (!held && selectFollowedIds(state).length >= MOST_FOLLOWS) return false
    const chosenOn = selectToday(state)
    const earlierTarget = held?.chosenOn === chosenOn ? held.earlierTarget : held?.target
    await dispatch(follows.put({ id: playerId, name, target, chosenOn, earlierTarget }))
    return true
  }

/** Gives a target to a followed player who has none yet. */
export const fillInTarget = (playerId, target) => async (dispatch, getState) => {
  const record = follows.selectById(getState(), playerId)
  if (record?.target === null) await dispatch(follows.put({ ...record, target }))
}

export const unfollow = follows.remove
