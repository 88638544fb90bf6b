import AsyncStorage from '@react-native-async-storage/async-storage'
import { configureStore } from '@reduxjs/toolkit'
import { persistStore } from 'redux-persist'
import { cached, createCacheStorage } from './copies/cache'
import { createOwnStorage } from './own/ownRecords'
import { createReducers } from './reducers'

export function createStore(storage = AsyncStorage) {
  const cacheStorage = createCacheStorage(storage)
  const ownStorage = createOwnStorage(storage)

  const store = configureStore({
    reducer: createReducers({
      saveCopy: (copy) => cached(copy, cacheStorage),
      saveOwn: (slice) => slice.savedIn(ownStorage),
    }),
    middleware: (defaults) =>
      defaults({
        thunk: { extraArgument: { written } },
        // Both development checks walk the whole state on every push.
        immutableCheck: false,
        serializableCheck: false,
      }),
  })
  const persistor = persistStore(store)

  function written(key) {
    persistor.flush()
    return ownStorage.lastWrite(key)
  }

  function saveNow() {
    persistor.flush()
    return cacheStorage.flush()
  }

  return { store, persistor, saveNow }
}
