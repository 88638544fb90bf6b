import { hasStarted } from '@hockey/rules'
import { memo } from 'react'
import { StyleSheet, View } from 'react-native'
import { t } from '../../../../i18n'
import { colors, spacing } from '../../../../theme'
import { CardText } from '../CardText'
import { cardStyles, useCardLayout } from '../layout'
import { GameClock } from './GameClock'

const OTHER_SIDE = { away: 'home', home: 'away' }
// The score is large to begin with, and two digits must fit at 320 px.
const MAX_SCORE_SCALE = 1.2

function Side({ game, side, color }) {
  const isHome = side === 'home'
  const score = game[`${side}Score`]
  const sog = game[`${side}Sog`]
  const shots = sog === null ? null : t('tally.teamSog', { count: sog })
  const detail = hasStarted(game) ? shots : game[`${side}Record`]
  const hasLost = game.state === 'final' && score < game[`${OTHER_SIDE[side]}Score`]

  return (
    <View style={[cardStyles.line, styles.side, isHome && styles.mirrored]}>
      <View style={[styles.bar, { backgroundColor: color }]} />
      <View style={isHome ? styles.homeNames : styles.awayNames}>
        <CardText style={[styles.abbrev, hasLost && cardStyles.muted]}>
          {game[`${side}Abbrev`]}
        </CardText>
        {detail && <CardText style={cardStyles.muted}>{detail}</CardText>}
      </View>
      {hasStarted(game) && (
        <CardText
          testID={`score-${game.id}-${side}`}
          maxFontSizeMultiplier={MAX_SCORE_SCALE}
          style={[styles.score, isHome && styles.homeScore, hasLost && cardStyles.muted]}
        >
          {score}
        </CardText>
      )}
    </View>
  )
}

/** Away on the left and home on the right, with the clock between them or, in large text, above. */
export const Scoreboard = memo(function Scoreboard({ game, teamColors, isStale }) {
  const { isStacked } = useCardLayout()
  const dash = hasStarted(game) && <CardText style={styles.dash}>{t('card.scoreDash')}</CardText>
  const clock = <GameClock game={game} isStale={isStale} isInline={isStacked} />
  return (
    <>
      {isStacked && clock}
      <View style={cardStyles.line}>
        <Side game={game} side="away" color={teamColors.away} />
        {isStacked ? dash : clock}
        <Side game={game} side="home" color={teamColors.home} />
      </View>
    </>
  )
})

const styles = StyleSheet.create({
  side: { flex: 1 },
  mirrored: { flexDirection: 'row-reverse' },
  bar: { width: 4, minHeight: 38, alignSelf: 'stretch', borderRadius: 2 },
  awayNames: { marginLeft: spacing.s },
  homeNames: { marginRight: spacing.s, alignItems: 'flex-end' },
  abbrev: { fontSize: 19, fontWeight: '700' },
  score: { flexGrow: 1, flexShrink: 0, fontSize: 32, fontWeight: '700', textAlign: 'right' },
  homeScore: { textAlign: 'left' },
  dash: { marginHorizontal: spacing.xs, fontSize: 16, color: colors.mutedText },
})
