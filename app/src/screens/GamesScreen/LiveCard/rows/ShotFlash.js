import { useEffect, useState } from 'react'
import { StyleSheet } from 'react-native'
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated'
import { colors, radius, spacing } from '../../../../theme'

const FADE = { duration: 900 }
const START_OPACITY = 0.25

function Flash() {
  const opacity = useSharedValue(START_OPACITY)
  useEffect(() => opacity.set(withTiming(0, FADE)), [opacity])
  const fading = useAnimatedStyle(() => ({ opacity: opacity.get() }))
  return <Animated.View style={[styles.flash, fading]} />
}

/** Flashes over a row when its count goes up. Until then it costs the row no view. */
export function ShotFlash({ id, sog }) {
  const [shown, setShown] = useState({ id, sog, isNewShot: false })
  if (shown.id !== id || shown.sog !== sog) {
    setShown({ id, sog, isNewShot: shown.id === id && sog > shown.sog })
  }
  return shown.isNewShot && <Flash key={sog} />
}

const styles = StyleSheet.create({
  flash: {
    position: 'absolute',
    top: 2,
    bottom: 2,
    left: spacing.xs,
    right: spacing.xs,
    pointerEvents: 'none',
    borderRadius: radius.row,
    backgroundColor: colors.shotFlash,
  },
})
