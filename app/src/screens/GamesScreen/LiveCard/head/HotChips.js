import { StyleSheet, View } from 'react-native'
import { Flames, FollowMark } from '../../../../components'
import { heatColors, radius } from '../../../../theme'
import { CardText } from '../CardText'
import { cardStyles, useCardLayout } from '../layout'

export function HotChip({ player: { playerId, name, sog, heat } }) {
  const { border, gradient } = heatColors[heat]
  return (
    <View
      style={[cardStyles.line, styles.chip, { borderColor: border, backgroundColor: gradient[1] }]}
    >
      <Flames heat={heat} size={11} />
      <FollowMark playerId={playerId} size={12} />
      <CardText style={styles.name}>{name}</CardText>
      <CardText style={styles.sog}>{sog}</CardText>
    </View>
  )
}

/** The game's hottest players, as many as fit on one line. */
export function HotChips({ players }) {
  const { chipCount } = useCardLayout()
  return players
    .slice(0, chipCount)
    .map((player) => <HotChip key={player.playerId} player={player} />)
}

const styles = StyleSheet.create({
  chip: {
    flexShrink: 1,
    gap: 3,
    paddingHorizontal: 7,
    paddingVertical: 3,
    borderWidth: 1,
    borderRadius: radius.pill,
  },
  name: { flexShrink: 1, lineHeight: 16 },
  sog: { flexShrink: 0, fontWeight: '700' },
})
