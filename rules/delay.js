// A fan's delay, in seconds. It comes in steps, so that many fans share each one.
export const LONGEST_DELAY = 180
export const DELAY_STEP = 5

/** Rounds up, since a little too long spoils nothing. */
export const roundDelay = (seconds) =>
  Math.min(LONGEST_DELAY, Math.max(0, Math.ceil(seconds / DELAY_STEP) * DELAY_STEP))
