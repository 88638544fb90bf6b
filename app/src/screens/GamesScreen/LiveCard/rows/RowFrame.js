import { StyleSheet, View } from 'react-native'
import { HeatFrame, PlayerLink } from '../../../../components'
import { colors, spacing } from '../../../../theme'
import { CardText } from '../CardText'
import { cardStyles, useCardLayout } from '../layout'

/** From the card's edge to a row's content, which the column headings match. */
export const ROW_INSET = spacing.m

function SlotChip({ slot, color, width, isDim }) {
  return (
    <View style={[styles.chip, { borderLeftColor: color, minWidth: width }]}>
      <CardText style={[styles.slot, isDim && cardStyles.muted]}>{slot}</CardText>
    </View>
  )
}

/** What every player's row shares. In large text its parts go on lines of their own. */
export function RowFrame({ line, team, label, testID, isDim, mark, detail, extra, figures }) {
  const { isStacked, rowHeight, plainRowHeight, slotWidth } = useCardLayout()
  const height = extra ? rowHeight : plainRowHeight

  const chip = <SlotChip slot={line.slot} color={team.color} width={slotWidth} isDim={isDim} />
  const name = (
    <View style={[cardStyles.line, styles.words]}>
      <CardText style={[styles.name, isDim && cardStyles.muted]}>{line.shortName}</CardText>
      {mark}
    </View>
  )

  return (
    <PlayerLink
      playerId={line.playerId}
      label={label}
      testID={testID}
      style={[styles.row, { height }]}
    >
      {isStacked ? (
        <HeatFrame heat={line.heat} style={[styles.frame, styles.stacked]}>
          <View style={cardStyles.line}>
            <View style={styles.grow}>{name}</View>
            {figures}
          </View>
          <View style={[cardStyles.line, styles.words]}>
            {chip}
            {detail}
          </View>
          {extra}
        </HeatFrame>
      ) : (
        <HeatFrame heat={line.heat} style={[styles.frame, cardStyles.line]}>
          {chip}
          <View style={[styles.grow, styles.middle]}>
            {name}
            <View style={[cardStyles.line, styles.words]}>{detail}</View>
          </View>
          {extra}
          {figures}
        </HeatFrame>
      )}
    </PlayerLink>
  )
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: spacing.xs, paddingVertical: 2 },
  frame: { flex: 1, paddingHorizontal: ROW_INSET - spacing.xs - 1 },
  stacked: { justifyContent: 'center', gap: 2 },
  grow: { flex: 1 },
  middle: { marginLeft: 6, marginRight: 2, gap: 1 },
  words: { gap: spacing.xs },
  name: { flexShrink: 1, fontSize: 15, fontWeight: '500' },
  chip: {
    alignItems: 'center',
    paddingVertical: 5,
    borderLeftWidth: 3,
    borderRadius: 5,
    backgroundColor: colors.chipBackground,
  },
  slot: { fontSize: 11, fontWeight: '700' },
})
