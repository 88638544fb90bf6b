import { StyleSheet } from 'react-native'
import Svg, { Ellipse, G, Line, Path } from 'react-native-svg'
import { colors } from '../../../theme'

export const AVERAGE_STROKE = { stroke: colors.chartAverageLine, strokeDasharray: '4 4' }
const BAR_RADIUS = 6
const SELECTED_BORDER = 1.5

/** Rounded at the top only, so that a bar stands squarely on the baseline. */
function barPath({ x, y, width, height }) {
  const r = Math.min(BAR_RADIUS, height / 2, width / 4)
  const top = `a${r} ${r} 0 0 1 ${r} ${-r}h${width - 2 * r}a${r} ${r} 0 0 1 ${r} ${r}`
  return `M${x} ${y + height}v${r - height}${top}v${height - r}z`
}

export function Plot({ layout, entries, selectedId, puckColor }) {
  const { width, baseline, plotLeft, gridlines, columns, averageY, targetY } = layout
  const across = (y) => ({ x1: plotLeft, x2: width, y1: y, y2: y })

  return (
    <Svg width={width} height={baseline + SELECTED_BORDER} style={styles.plot} aria-hidden>
      {gridlines.map(({ value, y }) => (
        <Line
          key={value}
          {...across(y)}
          stroke={value === 0 ? colors.chartBaseline : colors.chartGridline}
        />
      ))}
      {entries.map(({ gameId }, index) => (
        <Path
          key={gameId}
          testID={`shape-${gameId}`}
          d={barPath(columns[index].bar)}
          fill={columns[index].isShort ? colors.chartShortBar : colors.chartBar}
          stroke={gameId === selectedId ? colors.chartSelectedBorder : 'none'}
          strokeWidth={SELECTED_BORDER}
        />
      ))}
      {averageY !== null && <Line {...across(averageY)} {...AVERAGE_STROKE} />}
      {targetY !== null && (
        <Line
          testID="chart-target"
          {...across(targetY)}
          stroke={colors.chartTargetLine}
          strokeWidth={1.5}
        />
      )}
      {entries.map(({ gameId }, index) => (
        <G key={gameId} fill={puckColor} stroke={colors.chartPuckBorder}>
          {columns[index].pucks.map((puck, goal) => (
            <Ellipse key={goal} testID={`puck-${gameId}`} {...puck} />
          ))}
        </G>
      ))}
    </Svg>
  )
}

const styles = StyleSheet.create({ plot: { position: 'absolute' } })
