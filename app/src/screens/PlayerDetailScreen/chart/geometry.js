import { CHART_GAMES } from '../../../redux'
import { axisValues } from './axis'
import { stackPucks } from './pucks'

export const STUB_HEIGHT = 3
export const PLOT_HEIGHT = 160
const BAR_SHARE_OF_COLUMN = 0.68
const WIDEST_BAR = 56
/** Room above the top gridline for the tallest bar's value. */
const HEADROOM = 26
const AXIS_WIDTH = 22

export const plotBaseline = (fontScale) => HEADROOM * fontScale + PLOT_HEIGHT

/**
 * Where everything in the chart goes, in points from its top left corner.
 *
 * @param games Up to five `{ value, goals }`, oldest first. Fewer are centred, at the same width.
 * @param average The dashed line's value, or null for no line.
 * @param fontScale The fan's text size, which the axis and the values need room for.
 */
export function layOutChart({ games, average, width, fontScale = 1 }) {
  const values = axisValues(Math.max(average ?? 0, ...games.map((game) => game.value)))
  const baseline = plotBaseline(fontScale)
  const yOf = (value) => baseline - (value / values[values.length - 1]) * PLOT_HEIGHT

  const plotLeft = AXIS_WIDTH * fontScale
  const columnWidth = (width - plotLeft) / CHART_GAMES
  const barWidth = Math.min(WIDEST_BAR, columnWidth * BAR_SHARE_OF_COLUMN)
  const columnsLeft = plotLeft + ((CHART_GAMES - games.length) * columnWidth) / 2

  const columns = games.map(({ value, goals }, index) => {
    const height = Math.max(STUB_HEIGHT, baseline - yOf(value))
    const x = columnsLeft + index * columnWidth + (columnWidth - barWidth) / 2
    const bar = { x, y: baseline - height, width: barWidth, height }
    const pucks = stackPucks(goals, bar)
    return { bar, pucks, top: Math.min(bar.y, ...pucks.map((puck) => puck.cy - puck.ry)) }
  })

  return {
    width,
    baseline,
    plotLeft,
    columnsLeft,
    columnWidth,
    columns,
    gridlines: values.map((value) => ({ value, y: yOf(value) })),
    averageY: average === null ? null : yOf(average),
  }
}

/** The span of the newest `count` bars. */
export function spanOfNewest({ columns }, count) {
  const bars = columns.slice(-count).map((column) => column.bar)
  const newest = bars[bars.length - 1]
  return { x: bars[0].x, width: newest.x + newest.width - bars[0].x }
}
