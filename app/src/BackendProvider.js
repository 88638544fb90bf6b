import * as network from 'expo-network'
import { useEffect, useState } from 'react'
import { AppState } from 'react-native'
import { PaperProvider } from 'react-native-paper'
import { SafeAreaView } from 'react-native-safe-area-context'
import { Provider } from 'react-redux'
import { PersistGate } from 'redux-persist/integration/react'
import { createClient, createSocket, createSync, findBackend, SyncContext } from './api'
import { EmptyState } from './components'
import { t } from './i18n'
import { createStore } from './redux/store'
import { theme } from './theme'

function createServices(url) {
  const { store, persistor, ownRecordsLoaded, saveNow } = createStore()
  const sync = createSync({
    store,
    client: createClient(url),
    socket: createSocket(url),
    appState: AppState,
    network,
    onPause: saveNow,
  })
  return { store, persistor, ownRecordsLoaded, sync }
}

// Inside the gate, so that the cache is in place before the first reply.
function SyncProvider({ sync, children }) {
  useEffect(() => sync.start(), [sync])
  return <SyncContext value={sync}>{children}</SyncContext>
}

function Connected({ url, children }) {
  const [{ store, persistor, ownRecordsLoaded, sync }] = useState(() => createServices(url))
  return (
    <Provider store={store}>
      <PersistGate persistor={persistor} onBeforeLift={() => ownRecordsLoaded}>
        <SyncProvider sync={sync}>{children}</SyncProvider>
      </PersistGate>
    </Provider>
  )
}

/** Gives the app its store and keeps it in step with the backend. */
export function BackendProvider({ children }) {
  const { url, problem } = findBackend()
  if (!problem) return <Connected url={url}>{children}</Connected>
  return (
    <PaperProvider theme={theme}>
      <SafeAreaView>
        <EmptyState icon="server-off" title={t('backend.title')} body={t(`backend.${problem}`)} />
      </SafeAreaView>
    </PaperProvider>
  )
}
