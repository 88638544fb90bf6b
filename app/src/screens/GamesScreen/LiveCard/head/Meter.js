import { memo } from 'react'
import { StyleSheet, View } from 'react-native'
import { t } from '../../../../i18n'
import { abbrevOf } from '../../../../i18n/phrases'
import { colors, spacing } from '../../../../theme'
import { CardText } from '../CardText'
import { cardStyles, useCardLayout } from '../layout'

const STEPS = ['weak', 'moderate', 'strong']

/** Weak, Moderate or Strong, as one to three steps and the word. */
export function Confidence({ confidence, style }) {
  const lit = STEPS.indexOf(confidence)
  return (
    <View style={[cardStyles.line, styles.confidence, style]}>
      <View style={styles.steps}>
        {STEPS.map((step, index) => (
          <View key={step} style={[styles.step, styles[step], index <= lit && styles.lit]} />
        ))}
      </View>
      <CardText style={cardStyles.muted}>{t(`card.meter.${confidence}`)}</CardText>
    </View>
  )
}

function Share({ weight, color }) {
  if (weight === 0) return null
  return <View style={[styles.share, { flex: weight, backgroundColor: color }]} />
}

/** Who is pressing. The words have set widths, so that the bars of all cards line up. */
export const Meter = memo(function Meter({ game, teamColors }) {
  const { scale, isStacked } = useCardLayout()
  const { teamId, confidence, awayWeighted, homeWeighted } = game.prediction
  const words = !isStacked && { minWidth: 84 * scale }
  return (
    <View testID={`meter-${game.id}`} style={[cardStyles.line, cardStyles.grow]}>
      <CardText style={[cardStyles.muted, words]}>
        {t('card.meter.nextGoal')}{' '}
        <CardText style={cardStyles.bold}>
          {teamId ? abbrevOf(game, teamId) : t('card.meter.even')}
        </CardText>
      </CardText>
      <View style={styles.bar}>
        <Share weight={awayWeighted} color={teamColors.away} />
        <Share weight={homeWeighted} color={teamColors.home} />
      </View>
      <Confidence confidence={confidence} style={words} />
    </View>
  )
})

const styles = StyleSheet.create({
  confidence: { justifyContent: 'flex-end', gap: spacing.xs },
  steps: { flexDirection: 'row', alignItems: 'flex-end', gap: 1.5 },
  step: { width: 3.5, borderRadius: 1, backgroundColor: colors.meterTrack },
  weak: { height: 5 },
  moderate: { height: 8 },
  strong: { height: 11 },
  lit: { backgroundColor: colors.meterStep },
  bar: { flex: 1, flexDirection: 'row', gap: 2, marginHorizontal: spacing.xs },
  share: { height: 4, borderRadius: 2, opacity: 0.8 },
})
