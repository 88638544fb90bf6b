import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { Flames, HeatFrame } from '../../components'
import { dotted } from '../../i18n/screenPhrases'
import { colors, heatColors } from '../../theme'
import { CardText, scaled } from './cardScale'

export function CardHeadings() {
  const { t } = useTranslation()
  return (
    <View style={styles.headings}>
      {['sog', 'sslg'].map((figure) => (
        <CardText key={figure} size={9} color={colors.mutedText} style={styles.figure}>
          {t(`figure.${figure}`)}
        </CardText>
      ))}
    </View>
  )
}

export function CardRow({ line, abbrev, teamColor }) {
  const { t } = useTranslation()
  const { playerId, name, slot, sog, goals, sslg, heat } = line
  const heatColor = heatColors[heat]?.color
  return (
    <HeatFrame heat={heat} style={styles.row} testID={`shared-${playerId}`}>
      <View style={[styles.edge, { backgroundColor: teamColor }]} />
      <View style={styles.names}>
        <CardText size={14} isBold>
          {name}
        </CardText>
        <View style={styles.details}>
          <CardText size={11} color={colors.textOnHeat}>
            {dotted(abbrev, slot, goals > 0 && t('tally.goals', { count: goals }))}
          </CardText>
          <Flames heat={heat} size={scaled(11)} />
          {heatColor && (
            <CardText size={11} color={heatColor} isBold>
              {t(`heat.${heat}`)}
            </CardText>
          )}
        </View>
      </View>
      <CardText size={24} isBold color={heatColor} style={styles.figure}>
        {sog}
      </CardText>
      <CardText size={13} color={colors.textOnHeat} style={styles.figure}>
        {sslg ?? t('unknown.figure')}
      </CardText>
    </HeatFrame>
  )
}

const styles = StyleSheet.create({
  headings: { flexDirection: 'row', justifyContent: 'flex-end', paddingRight: scaled(5) },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    height: scaled(48),
    paddingLeft: scaled(8),
    paddingRight: scaled(4),
    borderRadius: scaled(10),
  },
  edge: { width: scaled(3), height: scaled(30), borderRadius: scaled(2), marginRight: scaled(8) },
  names: { flex: 1 },
  details: { flexDirection: 'row', alignItems: 'center', gap: scaled(4) },
  figure: { width: scaled(38), textAlign: 'center' },
})
