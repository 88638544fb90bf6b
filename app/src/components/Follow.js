import { useCallback } from 'react'
import { Pressable, StyleSheet } from 'react-native'
import { useDispatch, useSelector, useStore } from 'react-redux'
import { t } from '../i18n'
import { follow, messagePosted, MOST_FOLLOWS, selectIsFollowed, unfollow } from '../redux'
import { colors, pressedStyle, TOUCH_TARGET } from '../theme'
import { Icon } from './Icon'

/** Dispatches a change to the fan's own records, and tells him if it could not be saved. */
export function useSave() {
  const dispatch = useDispatch()
  return useCallback(
    (change) => dispatch(change).catch(() => dispatch(messagePosted(t('follow.notSaved')))),
    [dispatch],
  )
}

const followAndTell = (player, target, news) => async (dispatch) => {
  const hasRoom = await dispatch(follow(player, target))
  if (!hasRoom) dispatch(messagePosted(t('follow.full', { count: MOST_FOLLOWS })))
  else if (news) dispatch(messagePosted(news, 'follow'))
}

const unfollowAndTell =
  ({ playerId, name }) =>
  async (dispatch) => {
    await dispatch(unfollow([playerId]))
    dispatch(messagePosted(t('follow.stopped', { name }), 'follow'))
  }

/** Gives `followTo({ playerId, name }, target)`. */
export function useFollowTo() {
  const save = useSave()
  return (player, target) => save(followAndTell(player, target))
}

/** Gives `toggle({ playerId, name, firstTarget })`. */
export function useToggleFollow() {
  const store = useStore()
  const save = useSave()
  return useCallback(
    (player) => {
      const { playerId, name, firstTarget: target = null } = player
      if (selectIsFollowed(store.getState(), playerId)) return save(unfollowAndTell(player))
      const news = t(target ? 'follow.startedTo' : 'follow.started', { name, target })
      return save(followAndTell(player, target, news))
    },
    [store, save],
  )
}

/** The star that follows a skater. */
export function FollowButton({ testID, ...player }) {
  const isFollowed = useSelector((state) => selectIsFollowed(state, player.playerId))
  const toggle = useToggleFollow()
  return (
    <Pressable
      testID={testID ?? `star-${player.playerId}`}
      role="button"
      aria-label={t(isFollowed ? 'follow.stop' : 'follow.start', { name: player.name })}
      onPress={() => toggle(player)}
      style={({ pressed }) => [styles.button, pressed && pressedStyle]}
    >
      <Icon
        name={isFollowed ? 'star' : 'star-outline'}
        size={24}
        color={isFollowed ? colors.followStar : colors.mutedText}
      />
    </Pressable>
  )
}

/** A small star beside a followed player's name. His row's sentence must say it too. */
export function FollowMark({ playerId, size = 14, style }) {
  const isFollowed = useSelector((state) => selectIsFollowed(state, playerId))
  if (!isFollowed) return null
  return (
    <Icon
      testID={`followed-${playerId}`}
      name="star"
      size={size}
      color={colors.followStar}
      style={style}
    />
  )
}

const styles = StyleSheet.create({
  button: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
  },
})
