import { createMigrate, persistReducer } from 'redux-persist'
import * as z from 'zod/mini'
import { CACHE_VERSION, FIRST_KEYS, MIGRATIONS } from './migrations'

export const SAVE_DELAY_MS = 5000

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

/** Saves a copy's `fields` under a key of its own. If they come back damaged it starts clean, alone. */
export function cached({ name, fields, reducer }, storage) {
  const upgrade = createMigrate(MIGRATIONS[name] ?? {})

  async function migrate(saved, version) {
    const state = await upgrade(saved, version)
    return z.object(fields).safeParse(state).success ? state : undefined
  }

  return persistReducer(
    {
      key: FIRST_KEYS[name] ?? name,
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
