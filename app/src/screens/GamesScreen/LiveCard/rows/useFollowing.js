import { useSelector } from 'react-redux'
import { FollowMark, useToggleFollow } from '../../../../components'
import { t } from '../../../../i18n'
import { selectIsFollowed } from '../../../../redux'

/** A skater's `star`, and the `pressProps` by which a long press or a screen reader follows him. */
export function useFollowing(line) {
  const isFollowed = useSelector((state) => selectIsFollowed(state, line.playerId))
  const toggle = useToggleFollow()
  const label = t(isFollowed ? 'card.spoken.unfollow' : 'card.spoken.follow')
  return {
    isFollowed,
    star: isFollowed && <FollowMark playerId={line.playerId} />,
    pressProps: {
      onLongPress: () => toggle(line),
      accessibilityActions: [{ name: 'follow', label }],
      onAccessibilityAction: () => toggle(line),
    },
  }
}
