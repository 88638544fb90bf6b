import { Pressable, StyleSheet, Text, View } from 'react-native'
import { useSelector } from 'react-redux'
import { t } from '../i18n'
import { selectDelay } from '../redux'
import { colors, pressedStyle, radius, spacing, tabular, TOUCH_TARGET } from '../theme'
import { Icon } from './Icon'

/** The fan's delay, or the icon alone while it is off. In a crowded header it is `isStacked`. */
export function DelayChip({ isStacked, onPress }) {
  const seconds = useSelector(selectDelay)
  return (
    <Pressable
      role="button"
      testID="delay-chip"
      aria-label={t(seconds > 0 ? 'delay.chipOn' : 'delay.chipOff', { seconds })}
      onPress={onPress}
      style={({ pressed }) => [styles.target, pressed && pressedStyle]}
    >
      {seconds === 0 ? (
        <Icon name="television-play" size={24} color={colors.topBarInk} />
      ) : (
        <View style={isStacked ? styles.stack : styles.pill}>
          <Icon name="television-play" size={16} color={colors.chosenPillText} />
          <Text
            maxFontSizeMultiplier={isStacked ? 1.1 : 1.3}
            style={[styles.seconds, isStacked && styles.stackedSeconds]}
          >
            {t('delay.seconds', { seconds })}
          </Text>
        </View>
      )}
    </Pressable>
  )
}

const filled = { alignItems: 'center', backgroundColor: colors.chosenPillBackground }

const styles = StyleSheet.create({
  target: {
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: TOUCH_TARGET,
    height: TOUCH_TARGET,
  },
  pill: {
    ...filled,
    flexDirection: 'row',
    gap: spacing.xs,
    paddingHorizontal: 10,
    paddingVertical: 6,
    borderRadius: radius.pill,
  },
  stack: { ...filled, minWidth: 40, padding: spacing.xs, borderRadius: radius.row },
  seconds: { ...tabular, fontSize: 13, fontWeight: '600', color: colors.chosenPillText },
  stackedSeconds: { fontSize: 11 },
})
