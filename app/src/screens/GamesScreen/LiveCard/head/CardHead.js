import { isInProgress } from '@hockey/rules'
import { Pressable, StyleSheet, View } from 'react-native'
import { useSelector } from 'react-redux'
import { useMatchupColors } from '../../../../components'
import { selectGame, selectTeamsById } from '../../../../redux'
import { colors, spacing } from '../../../../theme'
import { CardEnd } from '../CardEnd'
import { CardText } from '../CardText'
import { DrawnSoon } from '../DrawnSoon'
import { cardStyles, useCardLayout } from '../layout'
import { Badges } from './Badges'
import { HotChips } from './HotChips'
import { Meter } from './Meter'
import { Scoreboard } from './Scoreboard'
import { StaleMark, useStaleMinutes } from './StaleMark'
import { describeGame, hasMeter, meterBasis, occasion } from './wording'

/** A game in progress keeps room for all that may appear, so the list never jumps under a thumb. */
function LiveLines({ game, teamColors, staleMinutes, isOpen }) {
  const { scale } = useCardLayout()
  return (
    <>
      <View style={[cardStyles.line, styles.badges, { minHeight: 22 * scale }]}>
        <Badges game={game} teamId={game.awayId} />
        <StaleMark minutes={staleMinutes} />
        <Badges game={game} teamId={game.homeId} />
      </View>
      <Meter game={game} teamColors={teamColors} />
      {isOpen ? (
        <CardText style={[cardStyles.muted, styles.basis, { minHeight: 16 * scale }]}>
          {hasMeter(game) && meterBasis(game.prediction)}
        </CardText>
      ) : (
        <HotChips players={game.hottest} />
      )}
    </>
  )
}

export function CardHead({ gameId, isOpen, isInSight, onToggle }) {
  const { headHeight } = useCardLayout()
  const game = useSelector((state) => selectGame(state, gameId))
  // A game that has left the day is gone from the store a moment before its cell is.
  if (!game) return null
  return (
    <DrawnSoon isUrgent={isInSight} height={headHeight}>
      <Head game={game} isOpen={isOpen} onToggle={onToggle} />
    </DrawnSoon>
  )
}

function Head({ game, isOpen, onToggle }) {
  const teams = useSelector(selectTeamsById)
  const teamColors = useMatchupColors(game)
  const staleMinutes = useStaleMinutes(game)
  const tag = occasion(game)
  const hasFinalChips = game.state === 'final' && !isOpen && game.hottest.length > 0

  return (
    <CardEnd isTop isBottom={!isOpen}>
      <Pressable
        testID={`game-${game.id}`}
        role="button"
        aria-expanded={isOpen}
        aria-label={describeGame(game, { teams, staleMinutes })}
        onPress={() => onToggle(game)}
        style={({ pressed }) => [styles.head, isOpen && styles.open, pressed && styles.pressed]}
      >
        {tag && (
          <CardText numberOfLines={2} style={styles.occasion}>
            {tag}
          </CardText>
        )}
        <Scoreboard game={game} teamColors={teamColors} isStale={staleMinutes !== null} />
        {isInProgress(game) && (
          <LiveLines
            game={game}
            teamColors={teamColors}
            staleMinutes={staleMinutes}
            isOpen={isOpen}
          />
        )}
        {hasFinalChips && <HotChips players={game.hottest} />}
      </Pressable>
    </CardEnd>
  )
}

const styles = StyleSheet.create({
  head: { padding: spacing.m },
  open: { paddingBottom: 0 },
  pressed: { backgroundColor: colors.pressedCardBackground },
  occasion: { marginBottom: spacing.s, color: colors.mutedText, textAlign: 'center' },
  badges: { justifyContent: 'space-between', flexWrap: 'wrap', marginVertical: spacing.xs },
  basis: { marginTop: spacing.xs },
})
