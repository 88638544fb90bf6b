import { createMigrate, persistReducer } from 'redux-persist'
import { CACHE_SHAPES, shape } from './cacheShapes'

export const SAVE_DELAY_MS = 5000
const CACHE_VERSION = 1

/** For each slice, the steps that bring an older cache up: `{ games: { 2: (state) => … } }`. */
const MIGRATIONS = {}

/**
 * Holds writes back and serialises only the last of each slice. redux-persist's own throttle
 * never writes a slice that keeps changing, as a live game's does.
 */
export function createCacheStorage(storage) {
  const unsaved = new Map()
  let timer = null

  function flush() {
    clearTimeout(timer)
    timer = null
    const writes = [...unsaved].map(async ([key, state]) =>
      storage.setItem(key, JSON.stringify(state)),
    )
    unsaved.clear()
    // A full disk costs only the next offline start.
    return Promise.allSettled(writes)
  }

  return {
    flush,
    getItem: async (key) => JSON.parse(await storage.getItem(key)),
    removeItem: (key) => storage.removeItem(key),
    async setItem(key, state) {
      unsaved.set(key, state)
      timer ??= setTimeout(flush, SAVE_DELAY_MS)
    },
  }
}

/** Saves a slice under a key of its own. One that comes back damaged starts clean, alone. */
export function cached(name, reducer, storage) {
  const fields = CACHE_SHAPES[name]
  const upgrade = createMigrate(MIGRATIONS[name] ?? {})

  async function migrate(saved, version) {
    const state = await upgrade(saved, version)
    return shape(fields)(state) ? state : undefined
  }

  return persistReducer(
    {
      key: name,
      keyPrefix: 'cache:',
      version: CACHE_VERSION,
      whitelist: Object.keys(fields),
      storage,
      migrate,
      serialize: false,
      deserialize: false,
      timeout: 0,
    },
    reducer,
  )
}
