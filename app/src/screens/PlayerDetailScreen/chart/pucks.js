const GAP = 3
const FULL_SIZE = { rx: 11, ry: 5.5 }
const COMPACT_RY = 3.5
const PAIRED_FROM_WIDTH = 24

const stackHeight = (count, { columns, ry }) => Math.ceil(count / columns) * (2 * ry + GAP) + GAP

function sizeFor(count, bar) {
  const rx = Math.min(FULL_SIZE.rx, bar.width / 2 - Math.min(GAP, bar.width / 8))
  const fullSize = { columns: 1, rx, ry: Math.min(FULL_SIZE.ry, rx * 0.75) }
  if (count === 1 || stackHeight(count, fullSize) <= bar.height) return fullSize
  if (bar.width < PAIRED_FROM_WIDTH) return { ...fullSize, ry: Math.min(fullSize.ry, COMPACT_RY) }
  return { columns: 2, rx: Math.min(FULL_SIZE.rx, (bar.width - 3 * GAP) / 4), ry: COMPACT_RY }
}

/**
 * One ellipse for each goal, stacked from the foot of the bar. They pair up when the bar is short,
 * and rise above it when it is shorter still, so that every goal can be counted.
 */
export function stackPucks(count, bar) {
  const { columns, rx, ry } = sizeFor(count, bar)
  // A lone puck would hide a bar lower than itself, so it rests on top instead.
  const foot = bar.height < 2 * ry ? bar.y : bar.y + bar.height
  const padding = Math.min(GAP, Math.abs(bar.height - 2 * ry) / 2)

  return Array.from({ length: count }, (_, index) => {
    const row = Math.floor(index / columns)
    const inRow = Math.min(columns, count - row * columns)
    const fromCentre = (index % columns) - (inRow - 1) / 2
    return {
      cx: bar.x + bar.width / 2 + fromCentre * (2 * rx + GAP),
      cy: foot - padding - ry - row * (2 * ry + GAP),
      rx,
      ry,
    }
  })
}
