import { roundDelay } from '@hockey/rules'
import * as z from 'zod/mini'
import { createOwnRecords } from './ownRecords'

/** What the fan can set: the `shape` of each value, and its `initial` one. */
const PREFERENCES = {
  delay: { shape: z.number().check(z.refine((delay) => delay === roundDelay(delay))), initial: 0 },
  favouriteTeamId: { shape: z.nullable(z.string()), initial: null },
  isTapOn: { shape: z.boolean(), initial: true },
  keepsScreenOn: { shape: z.boolean(), initial: false },
  areMyPlayersFolded: { shape: z.boolean(), initial: false },
}

export const preferences = createOwnRecords({
  name: 'preferences',
  shape: z.union(
    Object.entries(PREFERENCES).map(([name, { shape }]) =>
      z.object({ id: z.literal(name), value: shape }),
    ),
  ),
})

export const setPreference = (name, value) => preferences.put({ id: name, value })

export function selectPreference(state, name) {
  const chosen = preferences.selectById(state, name)
  return chosen ? chosen.value : PREFERENCES[name].initial
}

/** How many seconds everything waits, to match the fan's TV. */
export const selectDelay = (state) => selectPreference(state, 'delay')
