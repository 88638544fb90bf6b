import { gameEntries } from './games.js'
import { playerEntries } from './players.js'
import { statusEntries } from './status.js'

/**
 * Every reply that the server can give, by key: `standings`, or a kind and an id as in
 * `game/2023020001`. `<kind>/missing` is the answer for an id that has none.
 */
export function createCatalog(context) {
  const entries = { ...statusEntries(context), ...playerEntries(context), ...gameEntries(context) }

  return {
    /** `{ status, body }`, or undefined for an unknown id. */
    build(key) {
      const [kind, id] = key.split('/')
      if (id === undefined) return entries[kind]()
      return id === 'missing' ? entries[kind].missing() : entries[kind].build(id)
    },

    keys: () =>
      Object.entries(entries).flatMap(([kind, { ids }]) =>
        ids ? ['missing', ...ids()].map((id) => `${kind}/${id}`) : kind,
      ),
  }
}
