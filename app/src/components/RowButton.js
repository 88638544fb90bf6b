import { Pressable, StyleSheet } from 'react-native'
import { colors, radius, TOUCH_TARGET } from '../theme'

/** A row that can be tapped. Without a `label`, a screen reader reads its text. */
export function RowButton({ label, style, ...props }) {
  return (
    <Pressable
      role="button"
      aria-label={label}
      style={({ pressed }) => [styles.row, style, pressed && styles.pressed]}
      {...props}
    />
  )
}

const styles = StyleSheet.create({
  row: { minHeight: TOUCH_TARGET, borderRadius: radius.row },
  pressed: { backgroundColor: colors.pressedBackground, opacity: 0.8 },
})
