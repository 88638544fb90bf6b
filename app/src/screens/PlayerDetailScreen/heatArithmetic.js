import { HEAT_LEVELS, formBonus, roundTo } from '@hockey/rules'

/**
 * Form as a fan would work it out: the bonus comes from the average as shown, so the two agree.
 * An average of up to three games is never near enough to a threshold to be rounded across it.
 */
export function shownForm(formAverage) {
  const average = formAverage === null ? null : roundTo(1, formAverage)
  return { average, bonus: roundTo(2, formBonus(average)) }
}

/** The terms of "7.6 = 7 tonight + 0.6 form", and the way to the next level if there is one. */
export function shownHeat({ sog, formAverage }) {
  const { bonus } = shownForm(formAverage)
  const score = roundTo(2, sog + bonus)
  const above = HEAT_LEVELS.find(({ from }) => from > score)
  const next = above ? { level: above.level, shots: Math.ceil(above.from - score) } : null
  return { score, bonus, next }
}
