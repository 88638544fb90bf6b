import { useNavigation } from '@react-navigation/native'
import { StyleSheet, View } from 'react-native'
import { Text, TouchableRipple } from 'react-native-paper'
import { Icon } from '../../../components'
import { t } from '../../../i18n'
import { dotted, versus } from '../../../i18n/phrases'
import { colors, radius, spacing, TOUCH_TARGET } from '../../../theme'
import { formatDay } from '../../../time'

/** The selected game in words, and the way to its Summary. */
export function GameLine({ entry, measure }) {
  const navigation = useNavigation()
  const when = `${formatDay(entry.date)} ${versus(entry)}`

  return (
    <TouchableRipple
      testID="selected-game"
      role="button"
      borderless
      onPress={() => navigation.navigate('Summary', { gameId: entry.gameId })}
      style={styles.line}
    >
      <>
        <View style={styles.top}>
          <Text variant="bodyMedium" style={styles.when}>
            {dotted(when, entry.isPlayoff && t('player.playoffs'))}
          </Text>
          <Text variant="labelLarge" style={styles.link}>
            {t('summary.title')}
          </Text>
          <Icon name="chevron-right" size={20} color={colors.link} />
        </View>
        <Text variant="bodyMedium">{measure.tally(entry)}</Text>
      </>
    </TouchableRipple>
  )
}

const styles = StyleSheet.create({
  line: {
    minHeight: TOUCH_TARGET,
    marginTop: spacing.xs,
    padding: spacing.s,
    paddingLeft: spacing.m,
    borderRadius: radius.row,
    backgroundColor: colors.chipBackground,
  },
  top: { flexDirection: 'row', alignItems: 'center' },
  when: { flex: 1, marginRight: spacing.s, color: colors.mutedText },
  link: { color: colors.link },
})
