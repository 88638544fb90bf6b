import { Pressable, StyleSheet, Text, useWindowDimensions, View } from 'react-native'
import { useSelector } from 'react-redux'
import { Icon } from '../../../components'
import { t } from '../../../i18n'
import { spoken, versus } from '../../../i18n/phrases'
import { selectTeam } from '../../../redux'
import { colors, radius, spacing, tabular } from '../../../theme'
import { formatDay, formatLongDay } from '../../../time'

// Beyond this, "MTL" no longer fits a fifth of a small phone.
const MAX_LABEL_SCALE = 1.5
const LABEL_WIDTH = 46

/** One game's touch target: its value above the bar, and its opponent and date below. */
export function Column({ entry, measure, layout, top, isSelected, onPress }) {
  const opponent = useSelector((state) => selectTeam(state, entry.opponentId)?.name)
  const { fontScale } = useWindowDimensions()
  // Every label breaks if the longest would, so that the five stay level.
  const isNarrow = layout.columnWidth < LABEL_WIDTH * fontScale
  const fitted = (text) => (isNarrow ? text.replace(' ', '\n') : text)
  const label = spoken(
    formatLongDay(entry.date),
    t(entry.isHome ? 'matchup.homeInWords' : 'matchup.awayInWords', {
      opponent: opponent ?? entry.opponentAbbrev,
    }),
    measure.tally(entry),
    entry.isPlayoff && t('chart.playoffGame'),
  )

  return (
    <Pressable
      testID={`bar-${entry.gameId}`}
      role="radio"
      aria-checked={isSelected}
      aria-label={label}
      onPress={onPress}
      style={{ width: layout.columnWidth }}
    >
      {({ pressed }) => (
        <>
          <View style={[styles.above, { height: top, marginBottom: layout.baseline - top }]}>
            <Text style={styles.value}>{entry[measure.bar]}</Text>
          </View>
          <View style={[styles.below, (isSelected || pressed) && styles.selected]}>
            <Text style={styles.opponent} maxFontSizeMultiplier={MAX_LABEL_SCALE}>
              {fitted(versus(entry))}
            </Text>
            <Text style={styles.date} maxFontSizeMultiplier={MAX_LABEL_SCALE}>
              {fitted(formatDay(entry.date))}
            </Text>
            {entry.isPlayoff && <Icon name="trophy" size={14} color={colors.playoffMark} />}
          </View>
        </>
      )}
    </Pressable>
  )
}

const styles = StyleSheet.create({
  above: { alignItems: 'center', justifyContent: 'flex-end', paddingBottom: spacing.xs },
  // The card's own colour breaks any line that would run through the figure.
  value: {
    ...tabular,
    paddingHorizontal: spacing.xs,
    fontSize: 16,
    lineHeight: 18,
    fontWeight: '700',
    color: colors.text,
    backgroundColor: colors.cardBackground,
  },
  below: {
    flexGrow: 1,
    alignItems: 'center',
    gap: 2,
    marginTop: spacing.xs,
    paddingVertical: spacing.xs,
    borderRadius: radius.chip,
  },
  selected: { backgroundColor: colors.chipBackground },
  opponent: { fontSize: 12, textAlign: 'center', color: colors.text },
  date: { fontSize: 12, textAlign: 'center', color: colors.mutedText },
})
