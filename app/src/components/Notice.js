import { StyleSheet, View } from 'react-native'
import { Text } from 'react-native-paper'
import { colors, radius, spacing } from '../theme'
import { Icon } from './Icon'

/** A bar that says something about the data below it. `children` is an optional action. */
export function Notice({ icon, text, testID, children }) {
  return (
    <View style={styles.bar} testID={testID} aria-live="polite">
      <Icon name={icon} color={colors.noticeText} />
      <Text variant="bodySmall" style={styles.text}>
        {text}
      </Text>
      {children}
    </View>
  )
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.s,
    marginHorizontal: spacing.s,
    marginTop: spacing.s,
    paddingHorizontal: spacing.m,
    borderRadius: radius.chip,
    backgroundColor: colors.noticeBackground,
  },
  text: { flex: 1, paddingVertical: spacing.s, color: colors.noticeText },
})
