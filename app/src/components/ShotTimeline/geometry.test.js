import { aGame } from '../../../testing/rows'
import { missMarks, RING_ROOM, TICK_ROOM, timelineMarks, timelineSegments } from './geometry'

const WIDTH = 64
const shot = (period, periodSeconds) => ({ period, periodSeconds, isGoal: false })

function positions(shots, game = aGame()) {
  return timelineMarks(shots, timelineSegments(game, WIDTH), WIDTH).map((mark) => mark.x)
}

const gaps = (xs) => xs.slice(1).map((x, index) => x - xs[index])

test('a shot halfway through the game is halfway along', () => {
  expect(positions([shot(2, 600)])[0]).toBeCloseTo(WIDTH / 2)
})

test.each([
  ['a regulation game', { period: 3 }, 3],
  ['overtime', { period: 4, periodType: 'OT' }, 4],
  ['a shootout', { period: 5, periodType: 'SO' }, 4],
  ['a fourth overtime', { period: 7, periodType: 'OT', type: 'playoffs' }, 4],
])('%s fills the width with its segments', (_, fields, count) => {
  const segments = timelineSegments(aGame(fields), WIDTH)
  expect(segments).toHaveLength(count)
  expect(segments.at(-1).x + segments.at(-1).width).toBeCloseTo(WIDTH)
})

test('a flurry spreads evenly around its moment', () => {
  const xs = positions([shot(2, 600), shot(2, 600), shot(2, 600)])
  expect(xs.map(Math.round)).toEqual([32 - TICK_ROOM, 32, 32 + TICK_ROOM])
})

test('fourteen shots in the last minute can each be counted', () => {
  const xs = positions(Array.from({ length: 14 }, (_, index) => shot(3, 1150 + index)))
  expect(Math.min(...gaps(xs))).toBeCloseTo(TICK_ROOM)
  expect(Math.max(...xs)).toBeLessThan(WIDTH)
})

test('more shots than there is room for still stay inside, in order', () => {
  const xs = positions(Array.from({ length: 20 }, () => shot(1, 5)))
  expect(Math.min(...xs, ...gaps(xs))).toBeGreaterThan(0)
  expect(Math.max(...xs)).toBeLessThan(WIDTH)
})

test('an overtime shot that runs ahead of the header stays on the line', () => {
  expect(positions([shot(4, 30)], aGame({ period: 3 }))[0]).toBeLessThan(WIDTH)
})

describe('a missed shot', () => {
  const segments = timelineSegments(aGame(), WIDTH)
  const rings = (misses, shots) =>
    missMarks(misses, timelineMarks(shots, segments, WIDTH), segments).map((mark) => mark.x)

  test('steps aside for the rebound that he puts on goal', () => {
    const [x] = rings([shot(2, 598)], [shot(2, 600)])
    expect(Math.abs(x - WIDTH / 2)).toBeGreaterThanOrEqual((TICK_ROOM + RING_ROOM) / 2)
  })

  test('at the horn stays in its own period', () => {
    const [x] = rings([shot(1, 1200)], [])
    expect(x + RING_ROOM / 2).toBeLessThanOrEqual(segments[0].width)
  })

  test('is left out of a period that his shots fill', () => {
    const flurry = Array.from({ length: 6 }, () => shot(2, 600))
    expect(rings([shot(1, 300), shot(2, 600)], flurry)).toHaveLength(1)
  })
})
