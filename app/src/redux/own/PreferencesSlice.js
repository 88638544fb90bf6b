import * as z from 'zod/mini'
import { createOwnRecords } from './ownRecords'

/** What the fan can set: the `shape` of each value, and its `initial` one. */
const PREFERENCES = {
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
