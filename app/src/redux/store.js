import AsyncStorage from '@react-native-async-storage/async-storage'
import { configureStore } from '@reduxjs/toolkit'
import { persistStore } from 'redux-persist'
import { cached, createCacheStorage } from './copies/cache'
import { createShelves } from './own/shelves'
import { createReducers, OWN_RECORDS } from './reducers'

export function createStore(storage = AsyncStorage) {
  const cacheStorage = createCacheStorage(storage)

  const store = configureStore({
    reducer: createReducers((copy) => cached(copy, cacheStorage)),
    middleware: (defaults) =>
      defaults({
        thunk: { extraArgument: createShelves(storage) },
        // Both development checks walk the whole state on every push.
        immutableCheck: false,
        serializableCheck: false,
      }),
  })
  const persistor = persistStore(store)
  const ownRecordsLoaded = Promise.all(OWN_RECORDS.map(({ load }) => store.dispatch(load())))

  function saveNow() {
    persistor.flush()
    return cacheStorage.flush()
  }

  return { store, persistor, ownRecordsLoaded, saveNow }
}
