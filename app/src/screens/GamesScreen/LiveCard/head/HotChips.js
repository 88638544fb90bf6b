import { StyleSheet, View } from 'react-native'
import { Flames } from '../../../../components'
import { t } from '../../../../i18n'
import { heatColors, radius, spacing } from '../../../../theme'
import { CardText } from '../CardText'
import { cardStyles, useCardLayout } from '../layout'

function Chip({ player: { name, sog, heat } }) {
  const { color, gradient } = heatColors[heat]
  return (
    <View
      style={[cardStyles.line, styles.chip, { borderColor: color, backgroundColor: gradient[1] }]}
    >
      <Flames heat={heat} size={11} />
      <CardText style={styles.name}>{name}</CardText>
      <CardText style={styles.sog}>{sog}</CardText>
    </View>
  )
}

/** The game's hottest players, as many as fit on one line. */
export function HotChips({ players }) {
  const { scale, chipCount } = useCardLayout()
  return (
    <View style={[cardStyles.line, styles.chips, { height: 8 + 16 * scale }]}>
      {players.length === 0 && <CardText style={cardStyles.muted}>{t('card.noHeat')}</CardText>}
      {players.slice(0, chipCount).map((player) => (
        <Chip key={player.playerId} player={player} />
      ))}
    </View>
  )
}

const styles = StyleSheet.create({
  chips: { gap: spacing.xs, marginTop: 10 },
  chip: {
    flexShrink: 1,
    alignSelf: 'stretch',
    gap: 3,
    paddingHorizontal: 7,
    borderWidth: 1,
    borderRadius: radius.pill,
  },
  name: { flexShrink: 1 },
  sog: { flexShrink: 0, fontWeight: '700' },
})
