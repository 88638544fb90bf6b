import { axisValues } from './axis'
import { stackPucks } from './pucks'

export const STUB_HEIGHT = 3
export const PLOT_HEIGHT = 132
const BAR_SHARE_OF_COLUMN = 0.68
const WIDEST_BAR = 56
/** Room above the top gridline for the tallest bar's value. */
const HEADROOM = 26
const AXIS_WIDTH = 22
export const AXIS_LINE_HEIGHT = 14
/** Of "vs MTL" on one line, and of a small "MTL" alone. */
const LABEL_WIDTH = { whole: 46, least: 24 }
const MOST_DATED_BARS = 5

/** What fits under each bar. Every label breaks if the longest would, so that they stay level. */
function detailFor(span, room) {
  const hasDate = span <= MOST_DATED_BARS
  return {
    hasDate,
    hasOpponent: hasDate || room >= LABEL_WIDTH.least,
    isBroken: room < LABEL_WIDTH.whole,
  }
}

/** The target's label takes the place of any that it would touch. */
function labelAxis(gridlines, targetLine, fontScale) {
  if (!targetLine) return gridlines
  const isClear = ({ y }) => Math.abs(y - targetLine.y) >= AXIS_LINE_HEIGHT * fontScale
  return [...gridlines.filter(isClear), { ...targetLine, isTarget: true }]
}

/**
 * Where everything in the chart goes, in points from its top left corner.
 *
 * @param games Up to `span` of `{ value, goals }`, oldest first. Fewer are centred, at the same width.
 * @param average The dashed line's value, or null for no line.
 * @param target The solid line's value, or null. Bars short of it are dim.
 * @param fontScale The fan's text size, which the axis and the values need room for.
 */
export function layOutChart({ games, span, average, target, width, fontScale = 1 }) {
  const values = axisValues(Math.max(average ?? 0, target ?? 0, ...games.map((game) => game.value)))
  const baseline = HEADROOM * fontScale + PLOT_HEIGHT
  const yOf = (value) => baseline - (value / values[values.length - 1]) * PLOT_HEIGHT

  const plotLeft = AXIS_WIDTH * fontScale
  const columnWidth = (width - plotLeft) / span
  const barWidth = Math.min(WIDEST_BAR, columnWidth * BAR_SHARE_OF_COLUMN)
  const columnsLeft = plotLeft + ((span - games.length) * columnWidth) / 2

  const columns = games.map(({ value, goals }, index) => {
    const height = Math.max(STUB_HEIGHT, baseline - yOf(value))
    const x = columnsLeft + index * columnWidth + (columnWidth - barWidth) / 2
    const bar = { x, y: baseline - height, width: barWidth, height }
    const pucks = stackPucks(goals, bar)
    const top = Math.min(bar.y, ...pucks.map((puck) => puck.cy - puck.ry))
    return { bar, pucks, top, isShort: target !== null && value < target }
  })
  const lineAt = (value) => ({ value, y: yOf(value) })
  const gridlines = values.map(lineAt)

  return {
    width,
    baseline,
    plotLeft,
    columnsLeft,
    columnWidth,
    columns,
    detail: detailFor(span, columnWidth / fontScale),
    gridlines,
    axisLabels: labelAxis(gridlines, target !== null && lineAt(target), fontScale),
    targetY: target === null ? null : yOf(target),
    averageY: average === null ? null : yOf(average),
  }
}

/** The span of the newest `count` bars. */
export function spanOfNewest({ columns }, count) {
  const bars = columns.slice(-count).map((column) => column.bar)
  const newest = bars[bars.length - 1]
  return { x: bars[0].x, width: newest.x + newest.width - bars[0].x }
}
