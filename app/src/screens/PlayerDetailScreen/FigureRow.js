import { sum } from '@hockey/rules'
import { StyleSheet, Text, useWindowDimensions, View } from 'react-native'
import { t } from '../../i18n'
import { savePercentageOrDash, spoken } from '../../i18n/phrases'
import { colors, spacing, tabular } from '../../theme'
import { useInnerWidth } from './useInnerWidth'

// Each figure's least width, so that rows of the same figures line up.
const SKATER_FIGURES = {
  gp: 32,
  goals: 32,
  assists: 38,
  points: 40,
  sogPerGame: 52,
  ppGoals: 36,
  sslg: 42,
}
const GOALIE_FIGURES = { gp: 40, saves: 60, shotsAgainst: 90, svPct: 60 }

function figureText(stats, name) {
  if (name === 'svPct') return savePercentageOrDash(stats.svPct)
  if (name === 'sogPerGame' && stats.gp > 0) return (stats.sog / stats.gp).toFixed(1)
  return String(stats[name] ?? t('unknown.figure'))
}

function Figure({ name, value }) {
  return (
    <View
      accessible
      role="group"
      aria-label={spoken(t(`figureInWords.${name}`), value)}
      style={styles.figure}
    >
      <Text style={styles.value}>{value}</Text>
      <Text style={styles.name}>{t(`figure.${name}`)}</Text>
    </View>
  )
}

/** One set of totals. The figure named by `without` leaves its place empty. */
export function FigureRow({ stats, isGoalie, without, testID }) {
  const { fontScale } = useWindowDimensions()
  const room = useInnerWidth()
  const figures = Object.entries(isGoalie ? GOALIE_FIGURES : SKATER_FIGURES)
  const fitsOneLine = sum(figures.map(([, width]) => width)) * fontScale <= room
  const overTwoLines = { width: `${100 / Math.ceil(figures.length / 2)}%` }

  return (
    <View style={styles.row} testID={testID}>
      {figures.map(([name, width]) => (
        <View key={name} style={fitsOneLine ? { flex: width } : overTwoLines}>
          {name !== without && <Figure name={name} value={figureText(stats, name)} />}
        </View>
      ))}
    </View>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.s },
  figure: { alignItems: 'center' },
  value: { ...tabular, fontSize: 18, lineHeight: 24, fontWeight: '700', color: colors.text },
  name: { fontSize: 12, lineHeight: 16, textAlign: 'center', color: colors.mutedText },
})
