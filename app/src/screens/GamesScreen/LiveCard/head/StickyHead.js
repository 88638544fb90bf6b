import { hasStarted } from '@hockey/rules'
import { Pressable, StyleSheet, View } from 'react-native'
import { useSelector } from 'react-redux'
import { Icon, useMatchupColors } from '../../../../components'
import { t } from '../../../../i18n'
import { gameStatus, spoken } from '../../../../i18n/phrases'
import { selectGame } from '../../../../redux'
import { colors, spacing, TOUCH_TARGET } from '../../../../theme'
import { cardListStyle } from '../CardEnd'
import { CardText } from '../CardText'
import { cardStyles } from '../layout'
import { ColumnHeadings } from '../rows/ColumnHeadings'
import { Badges } from './Badges'
import { StaleMark, useStaleMinutes } from './StaleMark'

// It covers rows, so it stays low in large text.
const MAX_SCALE = 1.15

function Side({ abbrev, score, color, isHome }) {
  return (
    <View style={[cardStyles.line, styles.side, isHome && styles.mirrored]}>
      <View style={[styles.bar, { backgroundColor: color }]} />
      <CardText maxFontSizeMultiplier={MAX_SCALE} style={styles.abbrev}>
        {abbrev}
      </CardText>
      <CardText maxFontSizeMultiplier={MAX_SCALE} style={styles.score}>
        {score}
      </CardText>
    </View>
  )
}

function CompactHead({ game, onClose }) {
  const teamColors = useMatchupColors(game)
  const staleMinutes = useStaleMinutes(game)
  const { awayAbbrev: away, homeAbbrev: home } = game
  const [awayScore, homeScore] = hasStarted(game) ? [game.awayScore, game.homeScore] : []
  const hasMarks = Boolean(game.ppTeamId || game.emptyNetTeamId) || staleMinutes !== null

  return (
    <Pressable
      testID={`sticky-${game.id}`}
      role="button"
      aria-label={spoken(t('card.spoken.close', { away, home }), gameStatus(game))}
      onPress={() => onClose(game)}
      style={({ pressed }) => [styles.head, pressed && styles.pressed]}
    >
      <View style={cardStyles.line}>
        <Side abbrev={away} score={awayScore} color={teamColors.away} />
        <CardText maxFontSizeMultiplier={MAX_SCALE} style={styles.status}>
          {gameStatus(game)}
        </CardText>
        <Icon name="chevron-up" size={18} color={colors.link} />
        <Side abbrev={home} score={homeScore} color={teamColors.home} isHome />
      </View>
      {hasMarks && (
        <View style={[cardStyles.line, styles.marks]}>
          <Badges game={game} teamId={game.awayId} isCompact />
          <StaleMark minutes={staleMinutes} />
          <Badges game={game} teamId={game.homeId} isCompact />
        </View>
      )}
    </Pressable>
  )
}

/** Stays above an open card's rows while they scroll, and closes the card. */
export function StickyHead({ gameId, onClose }) {
  const game = useSelector((state) => selectGame(state, gameId))
  if (!game) return null
  return (
    <View style={cardListStyle}>
      <CompactHead game={game} onClose={onClose} />
      <ColumnHeadings gameId={gameId} />
    </View>
  )
}

const styles = StyleSheet.create({
  head: {
    minHeight: TOUCH_TARGET,
    justifyContent: 'center',
    paddingHorizontal: spacing.m,
    paddingVertical: spacing.xs,
    backgroundColor: colors.stickyHeadBackground,
  },
  pressed: { backgroundColor: colors.pressedCardBackground },
  side: { flex: 1, gap: 6 },
  mirrored: { flexDirection: 'row-reverse' },
  bar: { width: 4, height: 20, borderRadius: 2 },
  abbrev: { fontSize: 15, fontWeight: '700' },
  score: { flexShrink: 0, fontSize: 20, fontWeight: '700' },
  status: { fontSize: 14, fontWeight: '500' },
  marks: { justifyContent: 'space-between', flexWrap: 'wrap' },
})
