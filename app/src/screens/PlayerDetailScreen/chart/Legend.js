import { StyleSheet, View } from 'react-native'
import { Text } from 'react-native-paper'
import Svg, { Ellipse, Line } from 'react-native-svg'
import { Icon } from '../../../components'
import { t } from '../../../i18n'
import { colors, spacing } from '../../../theme'
import { AVERAGE_STROKE } from './Plot'

const SWATCH = { width: 20, height: 10 }

function Key({ label, children }) {
  return (
    <View style={styles.key}>
      {children}
      <Text variant="bodySmall" style={styles.label}>
        {label}
      </Text>
    </View>
  )
}

export function Legend({ measure, average, hasPlayoffGame }) {
  const [middleX, middleY] = [SWATCH.width / 2, SWATCH.height / 2]
  return (
    <View style={styles.legend}>
      <Key label={t(`chart.${measure.name}.puck`)}>
        <Svg {...SWATCH} aria-hidden>
          <Ellipse cx={middleX} cy={middleY} rx={middleX} ry={middleY} fill={measure.puckColor} />
        </Svg>
      </Key>
      {average !== null && (
        <Key label={t('chart.average', { average: average.toFixed(1) })}>
          <Svg {...SWATCH} aria-hidden>
            <Line x1={0} x2={SWATCH.width} y1={middleY} y2={middleY} {...AVERAGE_STROKE} />
          </Svg>
        </Key>
      )}
      {hasPlayoffGame && (
        <Key label={t('chart.playoffGame')}>
          <Icon name="trophy" size={14} color={colors.playoffMark} />
        </Key>
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.l, rowGap: spacing.xs },
  key: { flexDirection: 'row', alignItems: 'center', gap: spacing.s },
  label: { color: colors.mutedText },
})
