import { hasStarted, isInProgress } from '@hockey/rules'
import { Pressable, StyleSheet } from 'react-native'
import { useSelector } from 'react-redux'
import { useGameWarning } from '../../../../components'
import { selectGame, selectTeamsById } from '../../../../redux'
import { colors, spacing } from '../../../../theme'
import { CardEnd } from '../CardEnd'
import { CardText } from '../CardText'
import { DrawnSoon } from '../DrawnSoon'
import { useCardLayout } from '../layout'
import { useIsGoalNews } from './GoalLine'
import { MeterLine, NewsLine } from './LiveLines'
import { RowsAhead } from './RowsAhead'
import { Scoreboard } from './Scoreboard'
import { describeGame, occasion } from './wording'

export function CardHead({ gameId, isInSight, ...props }) {
  const { headHeight } = useCardLayout()
  const game = useSelector((state) => selectGame(state, gameId))
  // A game that has left the day is gone from the store a moment before its cell is.
  if (!game) return null
  return (
    <DrawnSoon isUrgent={isInSight} height={headHeight}>
      <Head game={game} {...props} />
    </DrawnSoon>
  )
}

/** A game that `wasLive` while the fan looked on keeps its height when it ends. */
function Head({ game, isOpen, wasLive, onToggle }) {
  const teams = useSelector(selectTeamsById)
  const warning = useGameWarning(game.id, { showsRows: isOpen })
  const isGoalNews = useIsGoalNews(game)
  const tag = occasion(game)
  const keepsRoom = isInProgress(game) || (wasLive && hasStarted(game))
  const hasNews = isOpen ? Boolean(game.lastGoal) : game.hottest.length > 0
  const lines = { game, warning, isOpen, isGoalNews }

  return (
    <CardEnd isTop isBottom={!isOpen}>
      <Pressable
        testID={`game-${game.id}`}
        role="button"
        aria-expanded={isOpen}
        aria-label={describeGame(game, { teams, warning, hasGoal: isGoalNews || isOpen })}
        onPress={() => onToggle(game)}
        style={({ pressed }) => [styles.head, isOpen && styles.open, pressed && styles.pressed]}
      >
        {tag && (
          <CardText numberOfLines={2} style={styles.occasion}>
            {tag}
          </CardText>
        )}
        <Scoreboard game={game} isCurrent={!warning} keepsRoom={keepsRoom} />
        {(keepsRoom || (warning && !isOpen)) && <MeterLine {...lines} />}
        {(keepsRoom || hasNews) && <NewsLine {...lines} />}
      </Pressable>
      {!isOpen && <RowsAhead gameId={game.id} />}
    </CardEnd>
  )
}

const styles = StyleSheet.create({
  head: { paddingHorizontal: spacing.m, paddingTop: spacing.s, paddingBottom: 10 },
  open: { paddingBottom: 0 },
  pressed: { backgroundColor: colors.pressedCardBackground },
  // It borrows from the room around it, so that a playoff card is hardly taller.
  occasion: {
    marginTop: -3,
    marginBottom: -2,
    fontSize: 11,
    lineHeight: 13,
    color: colors.mutedText,
    textAlign: 'center',
  },
})
