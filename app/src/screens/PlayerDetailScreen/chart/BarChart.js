import { StyleSheet, Text, useWindowDimensions, View } from 'react-native'
import { colors, tabular } from '../../../theme'
import { formatDay } from '../../../time'
import { useInnerWidth } from '../useInnerWidth'
import { Column } from './Column'
import { FormBracket } from './FormBracket'
import { AXIS_LINE_HEIGHT, layOutChart } from './geometry'
import { Plot } from './Plot'

function AxisLabels({ labels, fontScale }) {
  return labels.map(({ value, y, isTarget }) => (
    <Text
      key={value}
      aria-hidden
      style={[
        styles.axisLabel,
        isTarget && styles.targetLabel,
        { top: y - (AXIS_LINE_HEIGHT * fontScale) / 2 },
      ]}
    >
      {isTarget ? `${value}+` : value}
    </Text>
  ))
}

/** Stands in for each bar's date where there is no room for it. */
function DateRange({ entries, layout }) {
  const [from, to] = [entries[0], entries[entries.length - 1]].map(({ date }) => formatDay(date))
  return (
    <View
      aria-hidden
      style={[
        styles.range,
        { marginLeft: layout.plotLeft, minWidth: entries.length * layout.columnWidth },
      ]}
    >
      <Text style={styles.date}>{from}</Text>
      {from !== to && <Text style={styles.date}>{to}</Text>}
    </View>
  )
}

/** The shapes are SVG. The words and touch targets lie over them, so they follow the text size. */
export function BarChart({ log, span, measure, average, target, selectedId, onSelect }) {
  const { fontScale } = useWindowDimensions()
  const width = useInnerWidth()
  const entries = [...log].reverse()
  const games = entries.map((entry) => ({ value: entry[measure.bar], goals: entry[measure.pucks] }))
  const layout = layOutChart({ games, span, average, target, width, fontScale })

  return (
    <View testID="chart-area">
      <Plot
        layout={layout}
        entries={entries}
        selectedId={selectedId}
        puckColor={measure.puckColor}
      />
      <AxisLabels labels={layout.axisLabels} fontScale={fontScale} />
      <View role="radiogroup" style={[styles.columns, { marginLeft: layout.columnsLeft }]}>
        {entries.map((entry, index) => (
          <Column
            key={entry.gameId}
            entry={entry}
            measure={measure}
            detail={layout.detail}
            width={layout.columnWidth}
            baseline={layout.baseline}
            top={layout.columns[index].top}
            isSelected={entry.gameId === selectedId}
            onSelect={onSelect}
          />
        ))}
      </View>
      {!layout.detail.hasDate && <DateRange entries={entries} layout={layout} />}
      {measure.feedsHeat && <FormBracket log={log} layout={layout} />}
    </View>
  )
}

const styles = StyleSheet.create({
  columns: { flexDirection: 'row' },
  axisLabel: {
    ...tabular,
    position: 'absolute',
    fontSize: 11,
    lineHeight: AXIS_LINE_HEIGHT,
    color: colors.mutedText,
  },
  targetLabel: { fontWeight: '700', color: colors.chartTargetLine },
  range: { flexDirection: 'row', alignSelf: 'center', justifyContent: 'space-between', gap: 8 },
  date: { fontSize: 12, color: colors.mutedText },
})
