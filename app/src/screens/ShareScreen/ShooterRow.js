import { hatTrickMark } from '@hockey/rules'
import { StyleSheet, View } from 'react-native'
import { Flames, HeatFrame } from '../../components'
import { t } from '../../i18n'
import { dotted } from '../../i18n/phrases'
import { colors, heatColors } from '../../theme'
import { scaled } from './pictureScale'
import { PictureText } from './PictureText'

export function ShooterHeadings() {
  return (
    <View style={styles.headings}>
      {['sog', 'sslg'].map((figure) => (
        <PictureText key={figure} size={9} color={colors.mutedText} style={styles.figure}>
          {t(`figure.${figure}`)}
        </PictureText>
      ))}
    </View>
  )
}

export function ShooterRow({ line, abbrev, teamColor }) {
  const { playerId, name, slot, sog, goals, sslg, heat } = line
  const heatColor = heatColors[heat]?.color
  return (
    <HeatFrame heat={heat} style={styles.row} testID={`shared-${playerId}`}>
      <View style={[styles.edge, { backgroundColor: teamColor }]} />
      <View style={styles.names}>
        <View style={styles.details}>
          <PictureText size={14} isBold style={styles.name}>
            {name}
          </PictureText>
          {hatTrickMark(goals) === 'hatTrick' && (
            <PictureText size={11} color={colors.hatTrickBackground} isBold style={styles.hatTrick}>
              {t('hat.hatTrick')}
            </PictureText>
          )}
        </View>
        <View style={styles.details}>
          <PictureText size={11} color={colors.textOnHeat}>
            {dotted(abbrev, slot, goals > 0 && t('tally.goals', { count: goals }))}
          </PictureText>
          <Flames heat={heat} size={scaled(11)} />
          {heatColor && (
            <PictureText size={11} color={heatColor} isBold>
              {t(`heat.${heat}`)}
            </PictureText>
          )}
        </View>
      </View>
      <PictureText size={24} isBold color={heatColor} style={styles.figure}>
        {sog}
      </PictureText>
      <PictureText size={13} color={colors.textOnHeat} style={styles.figure}>
        {sslg ?? t('unknown.figure')}
      </PictureText>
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
  name: { flexShrink: 1 },
  hatTrick: { flexShrink: 0 },
  details: { flexDirection: 'row', alignItems: 'center', gap: scaled(4) },
  figure: { width: scaled(38), textAlign: 'center' },
})
