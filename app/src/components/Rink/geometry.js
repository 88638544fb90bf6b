// The rink is drawn in feet. A view says which part of it shows, and which way up.
import { BLUE_LINE_X } from '@hockey/rules'

export const HALF_LENGTH = 100
export const HALF_WIDTH = 42.5
const MARGIN = 1.5
/** A half rink ends here, and a shot from farther out is drawn on its edge. */
export const NEAR_EDGE_X = BLUE_LINE_X - 4
const ACROSS = 2 * (HALF_WIDTH + MARGIN)

export const VIEWS = {
  // Lengthways, with a place that `isTurned` at the left end.
  full: {
    box: [-HALF_LENGTH - MARGIN, -ACROSS / 2, 2 * (HALF_LENGTH + MARGIN), ACROSS],
    endRotations: [0, 180],
    pointOf: ({ x, y, isTurned }) => (isTurned ? [-x, y] : [x, -y]),
    markRadius: 1.9,
  },
  // As the shooter sees it, with the net at the top.
  half: {
    box: [-ACROSS / 2, -HALF_LENGTH - MARGIN, ACROSS, HALF_LENGTH - NEAR_EDGE_X + 3 * MARGIN],
    endRotations: [-90],
    pointOf: ({ x, y }) => [-y, -Math.max(x, NEAR_EDGE_X)],
    markRadius: 1.6,
  },
}

export const circlePath = ([x, y], radius) =>
  `M${x - radius} ${y}a${radius} ${radius} 0 1 0 ${2 * radius} 0a${radius} ${radius} 0 1 0 ${-2 * radius} 0`

/** The place nearest to a tap on a view drawn `width` pixels wide, if one is within `reach` pixels. */
export function placeNear([tapX, tapY], places, { view, width, reach }) {
  const [left, top, feet] = view.box
  const scale = width / feet
  const gaps = places
    .map(view.pointOf)
    .map(([x, y]) => Math.hypot((x - left) * scale - tapX, (y - top) * scale - tapY))
  const least = Math.min(...gaps)
  return least <= reach ? places[gaps.indexOf(least)] : undefined
}
