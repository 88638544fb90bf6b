import { EventEmitter } from 'node:events'

import { configureStore } from '@reduxjs/toolkit'

/** The part of the phone's API that the sync engine listens to. */
function phoneEvents() {
  const events = new EventEmitter()
  const listen = (name, listener) => {
    events.on(name, listener)
    return { remove: () => events.off(name, listener) }
  }
  return {
    events,
    appState: { currentState: 'active', addEventListener: listen },
    network: { addNetworkStateListener: (listener) => listen('network', listener) },
  }
}

/**
 * The app's own store and sync engine with no screen, on a real socket. `app` holds the exports of
 * its `api/client`, `api/sync`, `redux` and `redux/reducers`, which the caller loads in its own way.
 * `saved` is the state to launch with.
 */
export function startHeadlessFan(url, app, saved) {
  const { events, ...phone } = phoneEvents()
  const store = configureStore({
    reducer: app.reducers,
    preloadedState: saved,
    middleware: (defaults) => defaults({ immutableCheck: false, serializableCheck: false }),
  })
  const socket = app.createSocket(url)
  const sync = app.createSync({ store, socket, client: app.createClient(url), ...phone })

  return {
    socket,
    watch: sync.watch,
    select: (selector, ...args) => selector(store.getState(), ...args),
    setAppState: (status) => events.emit('change', status),
    stop: sync.start(),
  }
}
