import { Pressable, StyleSheet, Text, View } from 'react-native'
import { colors, pressedStyle, spacing, tabular, TOUCH_TARGET } from '../theme'

const MAX_SCALE = 1.3

/**
 * One choice among a few, with a pill behind the chosen one. Each of `options` is
 * `{ value, label }`, and may have a `spokenLabel` and a `testID`. They share the width given.
 */
export function PillTabs({ options, value, onChange, label, style }) {
  return (
    <View role="tablist" aria-label={label} style={[styles.strip, style]}>
      {options.map((option) => (
        <Pressable
          key={option.value}
          role="tab"
          testID={option.testID}
          aria-label={option.spokenLabel}
          aria-selected={option.value === value}
          onPress={() => onChange(option.value)}
          style={({ pressed }) => [styles.tab, pressed && pressedStyle]}
        >
          <Text
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_SCALE}
            style={[styles.pill, option.value === value && styles.chosen]}
          >
            {option.label}
          </Text>
        </Pressable>
      ))}
    </View>
  )
}

const styles = StyleSheet.create({
  strip: { flexDirection: 'row' },
  tab: {
    flexGrow: 1,
    flexShrink: 1,
    justifyContent: 'center',
    minWidth: TOUCH_TARGET,
    minHeight: TOUCH_TARGET,
  },
  pill: {
    ...tabular,
    overflow: 'hidden',
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.s,
    borderRadius: 18,
    fontSize: 14,
    lineHeight: 20,
    textAlign: 'center',
    color: colors.mutedText,
  },
  chosen: {
    fontWeight: '600',
    color: colors.chosenPillText,
    backgroundColor: colors.chosenPillBackground,
  },
})
