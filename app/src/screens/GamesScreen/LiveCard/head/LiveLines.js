// The lines under a scoreboard. Each has a set height, so the list never jumps under a thumb.
import { StyleSheet, View } from 'react-native'
import { useGameWarning, useMatchupColors, WarningMark } from '../../../../components'
import { warningInBrief } from '../../../../i18n/warnings'
import { colors, spacing } from '../../../../theme'
import { CardText } from '../CardText'
import { cardStyles, MAX_FONT_SCALE, useCardLayout } from '../layout'
import { GoalLine } from './GoalLine'
import { HotChips } from './HotChips'
import { Meter } from './Meter'
import { hasMeter, lastGoalInBrief, meterBasis, whyNoChips, whyNoMeter } from './wording'

const Note = (props) => <CardText style={[cardStyles.muted, cardStyles.grow]} {...props} />

function Momentum({ game, warning, isOpen }) {
  const teamColors = useMatchupColors(game)
  if (warning) {
    // An open card's own notice is in its toolbar.
    const testID = isOpen ? null : undefined
    return <WarningMark testID={testID} warning={warning} maxFontSizeMultiplier={MAX_FONT_SCALE} />
  }
  if (hasMeter(game)) return <Meter game={game} teamColors={teamColors} />
  return <Note>{whyNoMeter(game)}</Note>
}

/** The shots behind the meter or, while rows fetched long ago catch up, their time. */
function Basis({ game, warning }) {
  const { scale } = useCardLayout()
  const oldRows = useGameWarning(game.id, { showsRows: true, isInPlace: true })
  const text = oldRows ? warningInBrief(oldRows) : hasMeter(game) && meterBasis(game.prediction)
  return (
    <CardText
      style={[cardStyles.muted, styles.basis, oldRows && styles.old, { height: 16 * scale }]}
    >
      {!warning && text}
    </CardText>
  )
}

/** The meter or what stands in its way, and on an open card the shots behind it. */
export function MeterLine({ game, warning, isOpen }) {
  const { scale } = useCardLayout()
  return (
    <>
      <View style={[cardStyles.line, styles.meter, { height: 18 * scale }]}>
        <Momentum game={game} warning={warning} isOpen={isOpen} />
      </View>
      {isOpen && <Basis game={game} warning={warning} />}
    </>
  )
}

function News({ game, warning, isOpen, isGoalNews }) {
  if (isGoalNews) return <GoalLine game={game} />
  if (isOpen) return <Note>{lastGoalInBrief(game, warning)}</Note>
  if (warning || game.hottest.length === 0) return <Note>{whyNoChips(game, warning)}</Note>
  return <HotChips players={game.hottest} />
}

/** A goal for a minute. Otherwise the hottest players or, on an open card, the last goal. */
export function NewsLine(props) {
  const { scale } = useCardLayout()
  return (
    <View style={[cardStyles.line, styles.news, { height: 8 + 16 * scale }]}>
      <News {...props} />
    </View>
  )
}

const styles = StyleSheet.create({
  meter: { marginTop: 3 },
  basis: { fontSize: 11, textAlign: 'center' },
  old: { color: colors.staleText },
  news: { gap: spacing.xs, marginTop: 6 },
})
