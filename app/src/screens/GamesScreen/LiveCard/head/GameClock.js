import { StyleSheet, View } from 'react-native'
import { t } from '../../../../i18n'
import { clockFace, gameStatus, periodName } from '../../../../i18n/phrases'
import { colors, spacing } from '../../../../theme'
import { CardText } from '../CardText'
import { cardStyles } from '../layout'

/** The clock's two lines. Only the first is always there. */
function clockLines(game) {
  const status = gameStatus(game)
  switch (game.state) {
    case 'live':
      if (game.periodType === 'SO') return [status, t('clock.shootoutInFull')]
      return [clockFace(game), periodName(game)]
    case 'intermission':
      return [status, t('clock.timeLeft', { clock: clockFace(game) })]
    case 'postponed':
      return [status, t('clock.postponedInFull')]
    case 'scheduled':
      return [status, game.lineupUpdatedAt && t('card.lineupsPosted')]
    default:
      return [status]
  }
}

export function GameClock({ game, isLive, isInline }) {
  const [main, detail] = clockLines(game)
  return (
    <View style={isInline ? [cardStyles.line, styles.inline] : styles.column}>
      <CardText style={styles.main}>{main}</CardText>
      {detail && (
        <View style={cardStyles.line}>
          {isLive && <View style={styles.dot} />}
          <CardText style={[styles.detail, isLive && styles.live]}>{detail}</CardText>
        </View>
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  column: { minWidth: '28%', paddingHorizontal: spacing.s, alignItems: 'center' },
  inline: { justifyContent: 'center', gap: spacing.s, marginBottom: spacing.xs },
  main: { fontSize: 16, lineHeight: 19, fontWeight: '500' },
  detail: { lineHeight: 14, color: colors.mutedText },
  live: { color: colors.liveText },
  dot: {
    width: 6,
    height: 6,
    borderRadius: 3,
    marginRight: spacing.xs,
    backgroundColor: colors.liveText,
  },
})
