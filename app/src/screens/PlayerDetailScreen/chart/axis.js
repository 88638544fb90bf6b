const MAX_INTERVALS = 5
/** Keeps one shot from looking like a big night. */
const LOWEST_TOP = 4

/** The smallest of 1, 2, 5, 10, 20, 50… that reaches `highest` within a few gridlines. */
function stepFor(highest, magnitude = 1) {
  const step = [1, 2, 5].map((n) => n * magnitude).find((n) => n * MAX_INTERVALS >= highest)
  return step ?? stepFor(highest, magnitude * 10)
}

/** Evenly spaced whole numbers from 0 to the first one that is at least `highest`. */
export function axisValues(highest) {
  const reach = Math.max(highest, LOWEST_TOP)
  const step = stepFor(reach)
  return Array.from({ length: Math.ceil(reach / step) + 1 }, (_, index) => index * step)
}
