import { StyleSheet, View } from 'react-native'
import { HeatGlow, heatFrameStyle, PlayerLink } from '../../../../components'
import { colors, heatColors, spacing } from '../../../../theme'
import { CardText } from '../CardText'
import { cardStyles, useCardLayout } from '../layout'

/** From the card's edge to a row's content, which the column headings match. */
export const ROW_INSET = spacing.m
const ROW_GAP = 4

export function SlotChip({ slot, color, isDim }) {
  const { slotWidth } = useCardLayout()
  return (
    <CardText
      style={[
        styles.slot,
        { borderLeftColor: color, minWidth: slotWidth },
        isDim && cardStyles.muted,
      ]}
    >
      {slot}
    </CardText>
  )
}

/**
 * What every player's row shares. The second line runs under the `timeline`, so that the `fact`
 * has room beside the heat. In large text those two go on a line of their own.
 */
export function RowFrame({ line, team, isDim, marks, detail, fact, timeline, figures, ...props }) {
  const { isStacked, rowHeight, plainRowHeight } = useCardLayout()
  const hasThirdLine = isStacked && Boolean(fact || timeline)
  const height = (hasThirdLine ? rowHeight : plainRowHeight) - ROW_GAP

  const chip = <SlotChip slot={line.slot} color={team.color} isDim={isDim} />
  const name = (
    <CardText style={[styles.name, isDim && cardStyles.muted]}>{line.shortName}</CardText>
  )

  return (
    <PlayerLink
      playerId={line.playerId}
      style={[
        heatFrameStyle(line.heat),
        styles.row,
        isStacked ? styles.stacked : cardStyles.line,
        isStacked && !heatColors[line.heat] && styles.outlined,
        { height },
      ]}
      {...props}
    >
      <HeatGlow heat={line.heat} />
      {isStacked ? (
        <>
          <View style={cardStyles.line}>
            <View style={[styles.words, cardStyles.grow]}>
              {name}
              {marks}
            </View>
            {figures}
          </View>
          <View style={styles.words}>
            {chip}
            {detail}
          </View>
          {hasThirdLine && (
            <View style={styles.words}>
              {fact}
              {timeline}
            </View>
          )}
        </>
      ) : (
        <>
          {chip}
          <View style={styles.middle}>
            <View style={styles.words}>
              {name}
              {marks}
              {timeline}
            </View>
            <View style={styles.words}>
              {detail}
              {fact}
            </View>
          </View>
          {figures}
        </>
      )}
    </PlayerLink>
  )
}

const styles = StyleSheet.create({
  row: {
    marginHorizontal: spacing.xs,
    marginVertical: ROW_GAP / 2,
    paddingHorizontal: ROW_INSET - spacing.xs - 1,
  },
  stacked: { justifyContent: 'center', gap: 2 },
  // Or a timeline could be taken for the next man's.
  outlined: { borderColor: colors.divider },
  middle: { flex: 1, marginLeft: spacing.s, gap: 3 },
  words: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  name: { flexShrink: 1, fontSize: 15, fontWeight: '500' },
  slot: {
    overflow: 'hidden',
    paddingVertical: 5,
    borderLeftWidth: 3,
    borderRadius: 5,
    backgroundColor: colors.chipBackground,
    fontSize: 11,
    fontWeight: '700',
    textAlign: 'center',
  },
})
