import { hasStarted, isInProgress } from '@hockey/rules'
import { memo } from 'react'
import { StyleSheet, View } from 'react-native'
import { TeamBadge } from '../../../../components'
import { t } from '../../../../i18n'
import { colors, spacing } from '../../../../theme'
import { CardText } from '../CardText'
import { cardStyles, useCardLayout } from '../layout'
import { Badges } from './Badges'
import { GameClock } from './GameClock'

const OTHER_SIDE = { away: 'home', home: 'away' }
// The score is large to begin with, and two digits must fit at 320 px.
const MAX_SCORE_SCALE = 1.2

function Side({ game, side }) {
  const isHome = side === 'home'
  const score = game[`${side}Score`]
  const hasLost = game.state === 'final' && score < game[`${OTHER_SIDE[side]}Score`]

  return (
    <View style={[cardStyles.line, styles.side, isHome && cardStyles.mirrored]}>
      <TeamBadge abbrev={game[`${side}Abbrev`]} />
      {hasStarted(game) && (
        <CardText
          testID={`score-${game.id}-${side}`}
          maxFontSizeMultiplier={MAX_SCORE_SCALE}
          style={[styles.score, hasLost && styles.lost]}
        >
          {score}
        </CardText>
      )}
    </View>
  )
}

/** Under a team's badge: its shots or, before the game, its record. */
function detailOf(game, side) {
  const sog = game[`${side}Sog`]
  if (!hasStarted(game)) return game[`${side}Record`]
  return sog === null ? null : t('tally.teamSog', { count: sog })
}

/**
 * Away on the left and home on the right. In large text the clock goes above them, and the PP and
 * EN badges below.
 */
export const Scoreboard = memo(function Scoreboard({ game, isCurrent, keepsRoom }) {
  const { isStacked, scale } = useCardLayout()
  const dash = hasStarted(game) && <CardText style={styles.dash}>{t('card.scoreDash')}</CardText>
  const isLive = isInProgress(game) && isCurrent
  const clock = <GameClock game={game} isLive={isLive} isInline={isStacked} />
  const lineStyle = [cardStyles.line, styles.details, styles.apart, { height: 16 * scale }]
  const badges = (
    <>
      <Badges game={game} teamId={game.awayId} />
      <View style={cardStyles.grow} />
      <View style={[cardStyles.line, styles.details, cardStyles.mirrored]}>
        <Badges game={game} teamId={game.homeId} />
      </View>
    </>
  )

  return (
    <>
      {isStacked && clock}
      <View style={[cardStyles.line, !isStacked && { height: 34 * scale }]}>
        <Side game={game} side="away" />
        {isStacked ? dash : clock}
        <Side game={game} side="home" />
      </View>
      <View style={lineStyle}>
        <CardText style={styles.detail}>{detailOf(game, 'away')}</CardText>
        {isStacked ? <View style={cardStyles.grow} /> : badges}
        <CardText style={styles.detail}>{detailOf(game, 'home')}</CardText>
      </View>
      {isStacked && keepsRoom && <View style={lineStyle}>{badges}</View>}
    </>
  )
})

const styles = StyleSheet.create({
  side: { flex: 1, justifyContent: 'space-between' },
  score: { flexShrink: 0, fontSize: 30, lineHeight: 34, fontWeight: '700' },
  lost: { color: colors.mutedText, fontWeight: '400' },
  dash: { marginHorizontal: spacing.s, fontSize: 16, color: colors.mutedText },
  apart: { marginTop: 3 },
  details: { gap: spacing.xs },
  detail: { flexShrink: 0, minWidth: 48, color: colors.mutedText, textAlign: 'center' },
})
