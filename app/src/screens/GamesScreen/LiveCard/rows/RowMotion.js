// With reduced motion on, Reanimated ends each of these animations at once.
import { createContext, useContext, useLayoutEffect, useMemo, useRef } from 'react'
import { StyleSheet } from 'react-native'
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated'
import { colors } from '../../../../theme'
import { useCardLayout } from '../layout'
import { ShotFlash } from './ShotFlash'

const EASE_OUT = Easing.out(Easing.cubic)
const OPEN = { duration: 220, easing: EASE_OUT }
const SLIDE = { duration: 350, easing: EASE_OUT }
/** How far up each row starts, as a share of its distance from the first. */
const UNFOLD = 0.25

export const OpeningContext = createContext(null)

/** One animation unfolds all the rows of the card that was last tapped. */
export function useOpening() {
  const cardId = useSharedValue(null)
  const progress = useSharedValue(1)
  return useMemo(
    () => ({
      cardId,
      progress,
      begin(gameId) {
        cardId.set(gameId)
        progress.set(0)
        progress.set(withTiming(1, OPEN))
      },
    }),
    [cardId, progress],
  )
}

/** Unfolds a row with its card, slides it to a new rank, and flashes it on a new shot. */
export function RowMotion({ id, gameId, rank, sog, children }) {
  const { cardId, progress } = useContext(OpeningContext)
  const { rowHeight } = useCardLayout()
  const ranksAway = useSharedValue(0)
  const shown = useRef({ id, rank })

  useLayoutEffect(() => {
    const before = shown.current
    shown.current = { id, rank }
    // The list has handed this cell to another player, or has caught up, which is no news.
    if (before.id !== id) ranksAway.set(0)
    else if (rank !== before.rank) {
      ranksAway.set(before.rank - rank)
      ranksAway.set(withTiming(0, SLIDE))
    }
  }, [id, rank, ranksAway])

  const rowStyle = useAnimatedStyle(() => {
    const folded = cardId.get() === gameId ? 1 - progress.get() : 0
    const rows = ranksAway.get() - folded * UNFOLD * rank
    return { opacity: 1 - folded, transform: [{ translateY: rows * rowHeight }] }
  })

  return (
    <Animated.View style={[styles.row, rowStyle]}>
      {children}
      <ShotFlash id={id} sog={sog} />
    </Animated.View>
  )
}

// Opaque, so that two rows that pass each other do not print over one another.
const styles = StyleSheet.create({ row: { backgroundColor: colors.cardBackground } })
