import { memo } from 'react'
import { Trans } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { t } from '../../../../i18n'
import { abbrevOf } from '../../../../i18n/phrases'
import { colors, onCard, spacing } from '../../../../theme'
import { CardText } from '../CardText'
import { cardStyles, useCardLayout } from '../layout'
import { hasMeter } from './wording'

const STEPS = ['weak', 'moderate', 'strong']
const BAR_OPACITY = 0.65

function whyNoMeter(game) {
  if (game.state === 'intermission') return 'intermission'
  if (game.periodType === 'SO') return 'shootout'
  return game.arePlaysDelayed ? 'playsDelayed' : 'tooFewShots'
}

function Steps({ confidence }) {
  const lit = STEPS.indexOf(confidence)
  return (
    <View style={styles.steps}>
      {STEPS.map((step, index) => (
        <View
          key={step}
          style={[styles.step, { height: 5 + 4 * index }, index <= lit && styles.lit]}
        />
      ))}
    </View>
  )
}

function Share({ weight, color }) {
  if (weight === 0) return null
  return (
    <View style={[styles.share, { flex: weight, backgroundColor: onCard(color, BAR_OPACITY) }]} />
  )
}

/** Who is pressing. Without a prediction, its room holds the reason. */
export const Meter = memo(function Meter({ game, teamColors }) {
  const { scale } = useCardLayout()
  const room = [styles.room, { height: 10 + 18 * scale }]

  if (!hasMeter(game)) {
    return (
      <View style={room}>
        <CardText style={cardStyles.muted}>{t(`card.meter.${whyNoMeter(game)}`)}</CardText>
        <View style={styles.rule} />
      </View>
    )
  }

  const { teamId, confidence, awayWeighted, homeWeighted } = game.prediction
  const team = teamId ? abbrevOf(game, teamId) : t('card.meter.even')
  return (
    <View testID={`meter-${game.id}`} style={room}>
      <View style={cardStyles.line}>
        <CardText style={styles.label}>
          <Trans
            i18nKey="card.meter.nextGoal"
            values={{ team }}
            components={{ b: <CardText style={styles.team} /> }}
          />
        </CardText>
        <Steps confidence={confidence} />
        <CardText style={styles.confidence}>{t(`card.meter.${confidence}`)}</CardText>
      </View>
      <View style={styles.bar}>
        <Share weight={awayWeighted} color={teamColors.away} />
        <Share weight={homeWeighted} color={teamColors.home} />
      </View>
    </View>
  )
})

const styles = StyleSheet.create({
  room: { justifyContent: 'space-between' },
  rule: { height: StyleSheet.hairlineWidth, marginBottom: 1, backgroundColor: colors.divider },
  label: { flex: 1, fontSize: 13, color: colors.mutedText },
  team: { fontSize: 13, fontWeight: '700' },
  confidence: { fontSize: 13 },
  steps: { flexDirection: 'row', alignItems: 'flex-end', gap: 2, marginHorizontal: spacing.xs },
  step: { width: 4, borderRadius: 1, backgroundColor: colors.meterTrack },
  lit: { backgroundColor: colors.meterStep },
  bar: { flexDirection: 'row', gap: 2 },
  share: { height: 4, borderRadius: 2 },
})
