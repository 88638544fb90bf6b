import { createEntityAdapter, createSlice } from '@reduxjs/toolkit'
import { createMigrate, KEY_PREFIX, persistReducer } from 'redux-persist'

/**
 * A slice of what the fan made, which no server can give back. Each record has an `id`.
 *
 * `put(record)` and `remove(ids)` are thunks. A change shows and is saved at once, and one that
 * cannot be saved is taken back and rejects. `migrations` are redux-persist's, by `version`.
 */
export function createOwnRecords({
  name,
  key = name,
  shape,
  version = 1,
  migrations = {},
  sortComparer,
}) {
  const adapter = createEntityAdapter({ sortComparer })
  const selectors = adapter.getSelectors((state) => state[name])
  const { reducer, actions } = createSlice({
    name,
    initialState: adapter.getInitialState(),
    reducers: { put: adapter.setOne, removed: adapter.removeMany, restored: adapter.setAll },
  })

  async function keepSound(saved) {
    const upgraded = await createMigrate(migrations)(saved, version)
    const records = Object.values(upgraded?.entities ?? {})
    const sound = records.filter((record) => shape.safeParse(record).success)
    return adapter.setAll(adapter.getInitialState(), sound)
  }

  const saving = (change) => (payload) => async (dispatch, getState, disk) => {
    const before = selectors.selectAll(getState())
    dispatch(change(payload))
    try {
      await disk?.written(key)
    } catch (error) {
      dispatch(actions.restored(before))
      throw error
    }
  }

  return {
    ...selectors,
    name,
    reducer,
    put: saving(actions.put),
    remove: saving(actions.removed),
    savedIn: (storage) =>
      persistReducer({ key, version, storage, migrate: keepSound, timeout: 0 }, reducer),
  }
}

/** Remembers how each key's last write went, which redux-persist keeps to itself. */
export function createOwnStorage(storage) {
  const writes = new Map()
  return {
    getItem: (key) => storage.getItem(key),
    setItem(key, text) {
      writes.set(key, storage.setItem(key, text))
      return writes.get(key)
    },
    lastWrite: (key) => writes.get(KEY_PREFIX + key),
  }
}
