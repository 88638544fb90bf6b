import { FORM_GAMES, formAverage } from '@hockey/rules'
import { StyleSheet, Text, View } from 'react-native'
import { t } from '../../../i18n'
import { colors, spacing, tabular } from '../../../theme'
import { shownForm } from '../heatArithmetic'
import { spanOfNewest } from './geometry'

const CAPTION_SHARE = 0.6

/** Marks the games that feed his heat, and says what they add. */
export function FormBracket({ log, layout }) {
  const count = Math.min(FORM_GAMES, log.length)
  const { average, bonus } = shownForm(formAverage(log))
  const { x, width } = spanOfNewest(layout, count)
  // The caption keeps its width under narrow bars, and then ends where the bracket does.
  const captionWidth = (layout.width - layout.plotLeft) * CAPTION_SHARE
  const centredLeft = x + (width - captionWidth) / 2
  const isCentred = Math.floor(centredLeft + captionWidth) <= layout.width
  const place = isCentred
    ? { marginLeft: centredLeft, textAlign: 'center' }
    : { marginLeft: x + width - captionWidth, textAlign: 'right' }

  return (
    <>
      <View style={[styles.bracket, { marginLeft: x, width }]} />
      <Text style={[styles.caption, place, { width: captionWidth }]}>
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
  caption: { ...tabular, fontSize: 12, color: colors.mutedText },
})
