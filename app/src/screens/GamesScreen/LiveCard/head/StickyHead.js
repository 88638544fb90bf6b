import { hasStarted } from '@hockey/rules'
import { Pressable, StyleSheet, View } from 'react-native'
import { useSelector } from 'react-redux'
import { Icon, TeamBadge, useGameWarning, WarningMark } from '../../../../components'
import { t } from '../../../../i18n'
import { gameStatus, spoken } from '../../../../i18n/phrases'
import { warningInBrief } from '../../../../i18n/warnings'
import { selectGame } from '../../../../redux'
import { colors, spacing, TOUCH_TARGET } from '../../../../theme'
import { cardListStyle } from '../CardEnd'
import { CardText } from '../CardText'
import { cardStyles } from '../layout'
import { ColumnHeadings } from '../rows/ColumnHeadings'
import { Badges } from './Badges'

// It covers rows, so it stays low in large text.
const LOW = { maxFontSizeMultiplier: 1.15 }

function Side({ game, side }) {
  return (
    <View style={[cardStyles.line, styles.side, side === 'home' && cardStyles.mirrored]}>
      <TeamBadge abbrev={game[`${side}Abbrev`]} size="medium" {...LOW} />
      <CardText {...LOW} style={styles.score}>
        {hasStarted(game) && game[`${side}Score`]}
      </CardText>
    </View>
  )
}

function CompactHead({ game, onClose }) {
  const warning = useGameWarning(game.id, { showsRows: true })
  const label = spoken(
    t('card.spoken.close', { away: game.awayAbbrev, home: game.homeAbbrev }),
    gameStatus(game),
    warning && warningInBrief(warning),
  )

  return (
    <Pressable
      testID={`sticky-${game.id}`}
      role="button"
      aria-label={label}
      onPress={() => onClose(game)}
      style={({ pressed }) => [styles.head, pressed && styles.pressed]}
    >
      <View style={cardStyles.line}>
        <Side game={game} side="away" />
        <CardText {...LOW} style={styles.status}>
          {gameStatus(game)}
        </CardText>
        <Icon name="chevron-up" size={18} color={colors.link} />
        <Side game={game} side="home" />
      </View>
      {Boolean(game.ppTeamId || game.emptyNetTeamId) && (
        <View style={[cardStyles.line, styles.badges]}>
          <Badges game={game} teamId={game.awayId} isRepeat {...LOW} />
          <View style={cardStyles.grow} />
          <Badges game={game} teamId={game.homeId} isRepeat {...LOW} />
        </View>
      )}
      <WarningMark warning={warning} style={styles.warning} {...LOW} />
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
    gap: spacing.xs,
    paddingHorizontal: spacing.m,
    paddingVertical: 6,
    backgroundColor: colors.stickyHeadBackground,
  },
  pressed: { backgroundColor: colors.pressedCardBackground },
  side: { flex: 1, gap: spacing.s },
  score: { flexShrink: 0, fontSize: 20, fontWeight: '700' },
  status: { fontSize: 14, fontWeight: '500' },
  badges: { gap: spacing.xs },
  warning: { alignSelf: 'center' },
})
