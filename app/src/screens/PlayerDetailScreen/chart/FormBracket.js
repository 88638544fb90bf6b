import { FORM_GAMES, formAverage } from '@hockey/rules'
import { StyleSheet, Text, View } from 'react-native'
import { t } from '../../../i18n'
import { colors, spacing, tabular } from '../../../theme'
import { shownForm } from '../heatArithmetic'
import { spanOfNewest } from './geometry'

/** Marks the games that feed his heat, and says what they add. */
export function FormBracket({ log, layout }) {
  const count = Math.min(FORM_GAMES, log.length)
  const { average, bonus } = shownForm(formAverage(log))
  const { x, width } = spanOfNewest(layout, count)
  // The caption is as wide as a full bracket's columns, even under a single bar.
  const captionWidth = FORM_GAMES * layout.columnWidth
  const captionLeft = x + (width - captionWidth) / 2

  return (
    <>
      <View style={[styles.bracket, { marginLeft: x, width }]} />
      <Text style={[styles.caption, { marginLeft: captionLeft, width: captionWidth }]}>
        {t(bonus > 0 ? 'chart.form' : 'chart.formWithoutHeat', {
          count,
          bonus,
          average: average.toFixed(1),
        })}
      </Text>
    </>
  )
}

const styles = StyleSheet.create({
  bracket: {
    height: 6,
    marginVertical: spacing.xs,
    borderWidth: 1,
    borderTopWidth: 0,
    borderColor: colors.chartBracket,
  },
  caption: { ...tabular, fontSize: 12, textAlign: 'center', color: colors.mutedText },
})
