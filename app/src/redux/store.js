import AsyncStorage from '@react-native-async-storage/async-storage'
import { configureStore } from '@reduxjs/toolkit'
import { persistReducer, persistStore } from 'redux-persist'
import { cached, createCacheStorage } from './cache'
import { cacheReducers } from './reducers'
import shareCards, { keepSoundCards } from './ShareCardsSlice'

export function createStore(storage = AsyncStorage) {
  const cacheStorage = createCacheStorage(storage)
  const cacheSlices = Object.entries(cacheReducers).map(([name, reducer]) => [
    name,
    cached(name, reducer, cacheStorage),
  ])

  const store = configureStore({
    reducer: {
      ...Object.fromEntries(cacheSlices),
      // The fan's own records cannot be read again, so they are saved at once.
      shareCards: persistReducer(
        { key: 'shareCards', version: 1, storage, migrate: keepSoundCards, timeout: 0 },
        shareCards,
      ),
    },
    // Both development checks walk the whole state on every push.
    middleware: (defaults) => defaults({ immutableCheck: false, serializableCheck: false }),
  })
  const persistor = persistStore(store)

  function saveNow() {
    persistor.flush()
    return cacheStorage.flush()
  }

  return { store, persistor, saveNow }
}
