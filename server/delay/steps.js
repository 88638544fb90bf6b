import { z } from 'zod'

import { DELAY_STEP, LONGEST_DELAY, roundDelay } from '#rules'

const RULE = `must be a number of seconds from 0 to ${LONGEST_DELAY}`

/** The `delay` of a query or a handshake. An empty one is none. */
export const typedDelay = z
  .string(RULE)
  .trim()
  .regex(/^(\d+(\.\d+)?)?$/, RULE)
  .refine((text) => Number(text) <= LONGEST_DELAY, RULE)
  .transform((text) => roundDelay(Number(text)))
  .default(0)
  .describe(
    `Answer as of this many seconds ago: 0 to ${LONGEST_DELAY}, rounded up to ${DELAY_STEP}`,
  )

/** Calls `act(delay)` now for 0, and then for every other delay as it runs out. */
export function repeatAtEachDelay(act) {
  act(0)
  // Timers of one length fire in the order that they were set. The extra millisecond covers their
  // rounding, so that a push never comes before the replies that hold it.
  for (let delay = DELAY_STEP; delay <= LONGEST_DELAY; delay += DELAY_STEP) {
    setTimeout(act, delay * 1000 + 1, delay).unref()
  }
}
