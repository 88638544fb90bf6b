import { StyleSheet, Text } from 'react-native'
import { teamKit } from '../theme'

const MAX_SCALE = { large: 1.2, medium: 1.2, small: 1.5 }

/** A team's abbreviation in its own two colours. `size` is `large`, `medium` or `small`. */
export function TeamBadge({ abbrev, size = 'large', style, ...props }) {
  const { fill, ink } = teamKit(abbrev)
  return (
    <Text
      numberOfLines={1}
      maxFontSizeMultiplier={MAX_SCALE[size]}
      style={[styles.badge, styles[size], { backgroundColor: fill, color: ink }, style]}
      {...props}
    >
      {abbrev}
    </Text>
  )
}

const styles = StyleSheet.create({
  badge: { flexShrink: 0, overflow: 'hidden', fontWeight: '700', textAlign: 'center' },
  large: { minWidth: 48, paddingHorizontal: 6, borderRadius: 7, fontSize: 15, lineHeight: 24 },
  medium: { minWidth: 42, paddingHorizontal: 5, borderRadius: 6, fontSize: 13, lineHeight: 22 },
  small: { minWidth: 30, paddingHorizontal: 4, borderRadius: 5, fontSize: 10, lineHeight: 16 },
})
