import { createEntityAdapter, createSlice } from '@reduxjs/toolkit'

/**
 * A slice of what the fan made, which no server can give back. Each record has an `id`.
 *
 * `load()`, `put(record)` and `remove(ids)` are thunks. A change shows and is saved at once, and
 * one that cannot be saved is taken back and rejects.
 */
export function createOwnRecords({ name, key = name, shape, sortComparer }) {
  const adapter = createEntityAdapter({ sortComparer })
  const selectors = adapter.getSelectors((state) => state[name])
  const { reducer, actions } = createSlice({
    name,
    initialState: adapter.getInitialState(),
    reducers: { put: adapter.setOne, removed: adapter.removeMany, restored: adapter.setAll },
  })

  function showWhatIsSaved(dispatch, getState, shelfOf) {
    const sound = shelfOf(key)
      .settledRecords()
      ?.filter((record) => shape.safeParse(record).success)
    const shown = Object.values(selectors.selectEntities(getState()))
    if (sound && JSON.stringify(sound) !== JSON.stringify(shown)) dispatch(actions.restored(sound))
  }

  const load = () => async (dispatch, _getState, shelfOf) => {
    await shelfOf(key).load()
    dispatch(showWhatIsSaved)
  }

  const saving = (action, changes) => async (dispatch, _getState, shelfOf) => {
    dispatch(action)
    await shelfOf?.(key)
      .save(changes)
      .finally(() => dispatch(showWhatIsSaved))
  }

  return {
    ...selectors,
    name,
    reducer,
    load,
    put: (record) => saving(actions.put(record), { [record.id]: record }),
    remove: (ids) =>
      saving(actions.removed(ids), Object.fromEntries(ids.map((id) => [id, undefined]))),
  }
}
