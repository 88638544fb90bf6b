import fc from 'fast-check'
import { AXIS_LINE_HEIGHT, PLOT_HEIGHT, STUB_HEIGHT, layOutChart, spanOfNewest } from './geometry'

const SLACK = 1e-6

const gameUpTo = (value, goals) => fc.record({ value: fc.nat(value), goals: fc.nat(goals) })
const gamesOf = (game, span) => fc.array(game, { minLength: 1, maxLength: span, size: 'max' })
const chartsOf = (span) =>
  fc.record({
    span: fc.constant(span),
    target: fc.option(fc.integer({ min: 1, max: 10 })),
    games: fc.oneof(gamesOf(gameUpTo(16, 5), span), gamesOf(gameUpTo(90, 12), span)),
    average: fc.option(fc.double({ min: 0, max: 40, noNaN: true })),
    width: fc.integer({ min: 260, max: 720 }),
    fontScale: fc.constantFrom(1, 1.3, 1.5),
  })

const charts = fc.constantFrom(5, 10, 20).chain(chartsOf)

function forAnyChart(check) {
  const property = fc.property(charts, (chart) => check(layOutChart(chart), chart))
  fc.assert(property, { seed: 2023, numRuns: 300 })
}

const layOut = (...values) =>
  layOutChart({
    games: values.map((value) => ({ value, goals: 0 })),
    span: 5,
    target: null,
    average: null,
    width: 340,
  })
const axisOf = (layout) => layout.gridlines.map((line) => line.value)

test('the axis fits one shot, fourteen, or a goalie’s 44 saves', () => {
  expect(axisOf(layOut(1))).toEqual([0, 1, 2, 3, 4])
  expect(axisOf(layOut(3, 14))).toEqual([0, 5, 10, 15])
  expect(axisOf(layOut(44))).toEqual([0, 10, 20, 30, 40, 50])
})

test('one game gets a bar as wide as each of five', () => {
  expect(layOut(3).columns[0].bar.width).toBe(layOut(1, 2, 3, 4, 5).columns[0].bar.width)
})

test('the bracket spans the newest three bars, or all of fewer', () => {
  const five = layOut(1, 2, 3, 4, 5)
  const { x, width } = spanOfNewest(five, 3)
  expect(x).toBe(five.columns[2].bar.x)
  expect(x + width).toBeCloseTo(five.columns[4].bar.x + five.columns[4].bar.width)
  expect(spanOfNewest(layOut(2), 3).width).toBeCloseTo(five.columns[0].bar.width)
})

test('the axis is a few whole numbers from zero, and holds every bar and the average', () => {
  forAnyChart((layout, { games, average }) => {
    const axis = axisOf(layout)
    expect(axis[0]).toBe(0)
    expect(axis.every(Number.isInteger)).toBe(true)
    expect(axis.length).toBeLessThanOrEqual(6)
    const highest = Math.max(average ?? 0, ...games.map((game) => game.value))
    expect(axis.at(-1)).toBeGreaterThanOrEqual(highest)
  })
})

test('bars and the average are true to the axis, and an empty game keeps a stub', () => {
  forAnyChart((layout, { games, average }) => {
    const heightOf = (value) => (value * PLOT_HEIGHT) / axisOf(layout).at(-1)
    layout.columns.forEach(({ bar }, index) => {
      expect(bar.y + bar.height).toBeCloseTo(layout.baseline)
      expect(bar.height).toBeCloseTo(Math.max(STUB_HEIGHT, heightOf(games[index].value)))
    })
    const averageY = average === null ? null : expect.closeTo(layout.baseline - heightOf(average))
    expect(layout.averageY).toEqual(averageY)
  })
})

test('bars run left to right inside the plot without touching', () => {
  forAnyChart(({ columns, plotLeft, width }) => {
    const edges = [plotLeft, ...columns.flatMap(({ bar }) => [bar.x, bar.x + bar.width]), width]
    edges.slice(1).forEach((edge, index) => expect(edge).toBeGreaterThan(edges[index]))
  })
})

test('every goal has a puck of its own, between its bar’s sides and under its value', () => {
  forAnyChart(({ columns, baseline }, { games }) => {
    columns.forEach(({ bar, pucks, top }, index) => {
      expect(pucks).toHaveLength(games[index].goals)
      expect(top).toBeGreaterThanOrEqual(baseline - PLOT_HEIGHT - SLACK)
      for (const puck of pucks) {
        expect(puck.cx - puck.rx).toBeGreaterThan(bar.x)
        expect(puck.cx + puck.rx).toBeLessThan(bar.x + bar.width)
        expect(puck.cy - puck.ry).toBeGreaterThanOrEqual(top - SLACK)
        expect(puck.cy + puck.ry).toBeLessThanOrEqual(baseline + SLACK)
        const touches = (other) =>
          Math.abs(other.cx - puck.cx) <= 2 * puck.rx && Math.abs(other.cy - puck.cy) <= 2 * puck.ry
        expect(pucks.filter(touches)).toEqual([puck])
      }
    })
  })
})

test('just the bars that reach the target’s line are bright, and no label touches its own', () => {
  forAnyChart(({ columns, targetY, axisLabels, baseline }, { target, games, fontScale }) => {
    if (target === null) return expect(columns.some((column) => column.isShort)).toBe(false)
    expect(targetY).toBeGreaterThanOrEqual(baseline - PLOT_HEIGHT - SLACK)
    columns.forEach(({ bar, isShort }, index) => {
      expect(isShort).toBe(games[index].value < target)
      if (bar.height > STUB_HEIGHT) expect(bar.y > targetY + SLACK).toBe(isShort)
    })
    const near = axisLabels.filter(({ y }) => Math.abs(y - targetY) < AXIS_LINE_HEIGHT * fontScale)
    expect(near).toEqual([{ value: target, y: targetY, isTarget: true }])
  })
})
