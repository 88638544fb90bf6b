import { placeNear, VIEWS } from './geometry'

const CORNERS = [-100, 100].flatMap((x) => [-42, 42].map((y) => ({ x, y })))

test.each(['full', 'half'])('every place on the ice is inside the %s view', (extent) => {
  const {
    box: [left, top, length, breadth],
    pointOf,
  } = VIEWS[extent]
  for (const [x, y] of CORNERS.map(pointOf)) {
    expect(Math.min(x - left, left + length - x, y - top, top + breadth - y)).toBeGreaterThan(0)
  }
})

test("a shot from the shooter's left is on his left, whichever way he faces", () => {
  const place = { x: 70, y: 20 }
  expect(VIEWS.half.pointOf(place)).toEqual([-20, -70])
  expect(VIEWS.full.pointOf(place)).toEqual([70, -20])
  expect(VIEWS.full.pointOf({ ...place, isTurned: true })).toEqual([-70, 20])
})

test('a tap picks the nearest mark within reach of a thumb, or none', () => {
  const places = [
    { x: 10, y: 0 },
    { x: 4, y: 0 },
  ]
  const within = { view: VIEWS.full, width: 406, reach: 24 }
  expect(placeNear([203, 88], places, within)).toBe(places[1])
  expect(placeNear([203 + 20 + 25, 88], places, within)).toBeUndefined()
  expect(placeNear([203, 88], [], within)).toBeUndefined()
})
