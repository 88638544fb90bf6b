import { useNavigation } from '@react-navigation/native'
import { StyleSheet, Text, View } from 'react-native'
import { Icon, RowButton, ThumbIconButton } from '../../../components'
import { t } from '../../../i18n'
import { dotted, versus } from '../../../i18n/phrases'
import { colors, radius, spacing, tabular } from '../../../theme'
import { formatDay } from '../../../time'

/** The selected game in words, the way to its Summary, and any `steps` to the games beside it. */
export function GameLine({ entry, measure, steps, onSelect }) {
  const navigation = useNavigation()
  const when = `${formatDay(entry.date)} ${versus(entry)}`
  const step = (side, icon) =>
    steps && (
      <ThumbIconButton
        icon={icon}
        label={t(`chart.${side}`)}
        disabled={!steps[side]}
        onPress={() => onSelect(steps[side].gameId)}
      />
    )

  return (
    <View style={styles.box}>
      {step('older', 'arrow-left')}
      <RowButton
        testID="selected-game"
        onPress={() => navigation.navigate('Summary', { gameId: entry.gameId })}
        style={[styles.line, !steps && styles.padded]}
      >
        <View style={styles.top}>
          <Text style={[styles.text, styles.when]}>
            {dotted(when, entry.isPlayoff && t('player.playoffs'))}
          </Text>
          <Text style={[styles.text, styles.link]}>{t('summary.title')}</Text>
          {!steps && <Icon name="chevron-right" size={20} color={colors.link} />}
        </View>
        <Text style={styles.text}>{dotted(measure.tally(entry), ...measure.extras(entry))}</Text>
      </RowButton>
      {step('newer', 'arrow-right')}
    </View>
  )
}

const styles = StyleSheet.create({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radius.row,
    backgroundColor: colors.chipBackground,
  },
  line: { flex: 1, paddingVertical: spacing.s },
  padded: { paddingLeft: spacing.m, paddingRight: spacing.s },
  top: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center' },
  text: { ...tabular, fontSize: 14, lineHeight: 20, color: colors.text },
  when: { flexGrow: 1, marginRight: spacing.s, color: colors.mutedText },
  link: { fontWeight: '500', color: colors.link },
})
