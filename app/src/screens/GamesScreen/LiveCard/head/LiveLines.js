// The lines under a scoreboard. Each has a set height, so the list never jumps under a thumb.
import { StyleSheet, View } from 'react-native'
import { useMatchupColors, WarningMark } from '../../../../components'
import { spacing } from '../../../../theme'
import { CardText } from '../CardText'
import { cardStyles, useCardLayout } from '../layout'
import { GoalLine } from './GoalLine'
import { HotChips } from './HotChips'
import { Meter } from './Meter'
import { hasMeter, lastGoalInBrief, meterBasis, whyNoChips, whyNoMeter } from './wording'

const Note = (props) => <CardText style={[cardStyles.muted, cardStyles.grow]} {...props} />

function MeterOrReason({ game }) {
  const teamColors = useMatchupColors(game)
  if (hasMeter(game)) return <Meter game={game} teamColors={teamColors} />
  return <Note>{whyNoMeter(game)}</Note>
}

export function MeterLine({ game, warning }) {
  const { scale } = useCardLayout()
  return (
    <View style={[cardStyles.line, styles.meter, { height: 18 * scale }]}>
      {warning ? (
        <WarningMark warning={warning} maxFontSizeMultiplier={scale} />
      ) : (
        <MeterOrReason game={game} />
      )}
    </View>
  )
}

function NewsLine({ children }) {
  const { scale } = useCardLayout()
  return <View style={[cardStyles.line, styles.news, { height: 8 + 16 * scale }]}>{children}</View>
}

function Chips({ game, warning }) {
  if (warning || game.hottest.length === 0) return <Note>{whyNoChips(game, warning)}</Note>
  return <HotChips players={game.hottest} />
}

export function ClosedLines({ game, warning, isGoalNews }) {
  return (
    <NewsLine>
      {isGoalNews ? <GoalLine game={game} /> : <Chips game={game} warning={warning} />}
    </NewsLine>
  )
}

/** An open card's notice is in its toolbar. Its head keeps the mark in the meter's place. */
export function OpenLines({ game, warning, isGoalNews }) {
  const { scale } = useCardLayout()
  return (
    <>
      <View style={[styles.meter, { height: 34 * scale }]}>
        <View style={[cardStyles.line, { height: 18 * scale }]}>
          {warning ? (
            <WarningMark testID={null} warning={warning} maxFontSizeMultiplier={scale} />
          ) : (
            <MeterOrReason game={game} />
          )}
        </View>
        {!warning && hasMeter(game) && (
          <CardText style={[cardStyles.muted, styles.basis]}>
            {meterBasis(game.prediction)}
          </CardText>
        )}
      </View>
      <NewsLine>
        {isGoalNews ? <GoalLine game={game} /> : <Note>{lastGoalInBrief(game, warning)}</Note>}
      </NewsLine>
    </>
  )
}

const styles = StyleSheet.create({
  meter: { marginTop: spacing.xs },
  basis: { fontSize: 11, textAlign: 'center' },
  news: { gap: spacing.xs, marginTop: 6 },
})
