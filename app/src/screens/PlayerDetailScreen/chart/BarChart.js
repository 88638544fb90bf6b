import { useState } from 'react'
import { StyleSheet, Text, useWindowDimensions, View } from 'react-native'
import { colors, tabular } from '../../../theme'
import { Column } from './Column'
import { FormBracket } from './FormBracket'
import { layOutChart, plotBaseline } from './geometry'
import { Plot } from './Plot'

const AXIS_LINE_HEIGHT = 14

function AxisLabels({ gridlines, fontScale }) {
  return gridlines.map(({ value, y }) => (
    <Text
      key={value}
      aria-hidden
      style={[styles.axisLabel, { top: y - (AXIS_LINE_HEIGHT * fontScale) / 2 }]}
    >
      {value}
    </Text>
  ))
}

/** The shapes are SVG. The words and touch targets lie over them, so they follow the text size. */
export function BarChart({ log, measure, average, selectedId, onSelect }) {
  const { fontScale } = useWindowDimensions()
  const [width, setWidth] = useState(0)
  const entries = [...log].reverse()
  const games = entries.map((entry) => ({ value: entry[measure.bar], goals: entry[measure.pucks] }))
  const layout = width > 0 && layOutChart({ games, average, width, fontScale })

  return (
    <View
      testID="chart-area"
      style={{ minHeight: plotBaseline(fontScale) }}
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
    >
      {layout && (
        <>
          <Plot
            layout={layout}
            entries={entries}
            selectedId={selectedId}
            puckColor={measure.puckColor}
          />
          <AxisLabels gridlines={layout.gridlines} fontScale={fontScale} />
          <View style={[styles.columns, { marginLeft: layout.columnsLeft }]}>
            {entries.map((entry, index) => (
              <Column
                key={entry.gameId}
                entry={entry}
                measure={measure}
                layout={layout}
                top={layout.columns[index].top}
                isSelected={entry.gameId === selectedId}
                onPress={() => onSelect(entry.gameId)}
              />
            ))}
          </View>
          {measure.feedsHeat && <FormBracket log={log} layout={layout} />}
        </>
      )}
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
})
