import { memo } from 'react'
import { Pressable, StyleSheet, Text, View } from 'react-native'
import { useSelector } from 'react-redux'
import { Icon } from '../../../components'
import { t } from '../../../i18n'
import { spoken, versus } from '../../../i18n/phrases'
import { selectTeam } from '../../../redux'
import { colors, radius, spacing, tabular } from '../../../theme'
import { formatDay, formatLongDay } from '../../../time'

// Beyond this, "MTL" no longer fits a fifth of a small phone.
const MAX_LABEL_SCALE = 1.5
/** Two digits are about this many times as wide as their font's size. */
const VALUE_WIDTH = 1.25

/** One game's touch target: its value above the bar, and below it as much `detail` as fits. */
export const Column = memo(function Column({
  entry,
  measure,
  detail,
  width,
  baseline,
  top,
  isSelected,
  onSelect,
}) {
  const opponent = useSelector((state) => selectTeam(state, entry.opponentId)?.name)
  const fitted = (text) => (detail.isBroken ? text.replace(' ', '\n') : text)
  const fontSize = Math.min(detail.hasDate ? 16 : 14, width / VALUE_WIDTH)
  const label = spoken(
    formatLongDay(entry.date),
    t(entry.isHome ? 'matchup.homeInWords' : 'matchup.awayInWords', {
      opponent: opponent ?? entry.opponentAbbrev,
    }),
    measure.tally(entry),
    ...measure.extras(entry),
    entry.isPlayoff && t('chart.playoffGame'),
  )

  return (
    <Pressable
      testID={`bar-${entry.gameId}`}
      role="radio"
      aria-checked={isSelected}
      aria-label={label}
      onPress={() => onSelect(entry.gameId)}
      style={{ width }}
    >
      {({ pressed }) => (
        <>
          <View style={[styles.above, { height: top, marginBottom: baseline - top }]}>
            <Text
              maxFontSizeMultiplier={Math.max(1, width / VALUE_WIDTH / fontSize)}
              style={[styles.value, { fontSize }, detail.hasDate && styles.roomyValue]}
            >
              {entry[measure.bar]}
            </Text>
          </View>
          <View
            style={[
              styles.below,
              (isSelected || pressed) && (detail.hasOpponent ? styles.selected : styles.marked),
            ]}
          >
            {detail.hasOpponent && (
              <Text
                style={[styles.opponent, !detail.hasDate && styles.small]}
                maxFontSizeMultiplier={MAX_LABEL_SCALE}
              >
                {fitted(versus(entry))}
              </Text>
            )}
            {detail.hasDate && (
              <Text style={styles.date} maxFontSizeMultiplier={MAX_LABEL_SCALE}>
                {fitted(formatDay(entry.date))}
              </Text>
            )}
            {entry.isPlayoff && (
              <Icon name="trophy" size={Math.min(14, width - 2)} color={colors.playoffMark} />
            )}
          </View>
        </>
      )}
    </Pressable>
  )
})

const styles = StyleSheet.create({
  above: { alignItems: 'center', justifyContent: 'flex-end', paddingBottom: spacing.xs },
  // The card's own colour breaks any line that would run through the figure.
  value: {
    ...tabular,
    lineHeight: 18,
    fontWeight: '700',
    color: colors.text,
    backgroundColor: colors.cardBackground,
  },
  roomyValue: { paddingHorizontal: spacing.xs },
  below: {
    flexGrow: 1,
    alignItems: 'center',
    gap: 2,
    marginTop: spacing.xs,
    paddingVertical: 2,
    borderTopWidth: 2,
    borderColor: colors.clear,
  },
  selected: { borderRadius: radius.chip, backgroundColor: colors.chipBackground },
  marked: { borderColor: colors.chartSelectedBorder },
  opponent: { fontSize: 12, textAlign: 'center', color: colors.text },
  small: { fontSize: 10 },
  date: { fontSize: 12, textAlign: 'center', color: colors.mutedText },
})
