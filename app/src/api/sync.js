import {
  clockTicked,
  delayLowered,
  delayRaised,
  networkLost,
  resourceKey,
  retryRequested,
  selectCopiesDelay,
  selectDelay,
  selectIsOffline,
  selectStripDates,
} from '../redux'
import { createPoller } from './poller'
import { listenForPushes } from './pushes'

/** How often cards are checked for staleness when no reply comes. */
const TICK_MS = 5000
/** A fan steps to his delay in several taps, and only the last is worth reading everything for. */
const SETTLE_MS = 250

/**
 * Keeps the store in step with the server, and does nothing while the app is in the background.
 * `appState` is React Native's AppState and `network` is expo-network, or anything of their shape.
 */
export function createSync({ store, client, socket, appState, network, onPause }) {
  const poller = createPoller({ store, client })
  const { updateRooms } = listenForPushes({ socket, store, poller })
  let ticker = null
  let strip = { dates: [], releases: [] }
  let wasOffline = false
  let link = {}
  let settling = null

  function watch(kind, id) {
    const release = poller.watch(kind, id)
    updateRooms()
    return () => {
      release()
      updateRooms()
    }
  }

  function followStrip(dates) {
    const { releases } = strip
    strip = { dates, releases: dates.map((date) => watch('day', date)) }
    releases.forEach((release) => release())
  }

  // Reads and the socket may be a minute into their backoff when the server answers again.
  function recover() {
    poller.refreshWhere((reader) => reader.wasUnanswered())
    if (ticker !== null && !socket.connected) socket.disconnect().connect()
  }

  // Offline, the copies are all that there is to show, so they stay until they can be replaced.
  function moveCopiesToDelay() {
    const state = store.getState()
    const [held, wanted] = [selectCopiesDelay(state), selectDelay(state)]
    if (held === wanted || selectIsOffline(state)) return
    store.dispatch(wanted > held ? delayRaised(wanted) : delayLowered(wanted))
  }

  function followDelay() {
    const delay = selectDelay(store.getState())
    if (delay === socket.io.opts.query.delay) return
    socket.io.opts.query = { delay }
    if (ticker === null && settling === null) return
    halt()
    settling = setTimeout(() => {
      resume()
      poller.readCovered()
    }, SETTLE_MS)
  }

  function onStoreChange() {
    followDelay()
    moveCopiesToDelay()
    const state = store.getState()
    const isBackOnline = wasOffline && !selectIsOffline(state)
    wasOffline = selectIsOffline(state)
    if (selectStripDates(state) !== strip.dates) followStrip(selectStripDates(state))
    if (isBackOnline) recover()
    poller.readWhatIsDue()
  }

  function tick() {
    store.dispatch(clockTicked(Date.now()))
    // Socket.IO reconnects by itself, unless it was the server that ended the session.
    if (!socket.active) socket.connect()
  }

  function resume() {
    if (ticker !== null) return
    ticker = setInterval(tick, TICK_MS)
    tick()
    poller.resume()
  }

  function halt() {
    clearInterval(ticker)
    clearTimeout(settling)
    ticker = settling = null
    poller.pause()
    socket.disconnect()
  }

  function pause() {
    halt()
    onPause?.()
  }

  // iOS is `inactive` under a system dialog or the app switcher, where the cards still show.
  const onAppState = (status) => (status === 'background' ? pause() : resume())

  // Only a hint: being online means that our own server answers.
  function onNetwork({ type, isConnected }) {
    // Android also reports every change of signal strength.
    if (type === link.type && isConnected === link.isConnected) return
    link = { type, isConnected }
    if (isConnected === false) store.dispatch(networkLost())
    poller.refreshWhere((reader) => reader.room || reader.hasFailed())
  }

  /** Runs until the returned function is called. */
  function start() {
    socket.io.opts.query = { delay: selectDelay(store.getState()) }
    moveCopiesToDelay()
    const releases = [watch('meta'), watch('teams'), store.subscribe(onStoreChange)]
    const listeners = [
      appState.addEventListener('change', onAppState),
      network.addNetworkStateListener(onNetwork),
    ]
    onAppState(appState.currentState)
    return () => {
      listeners.forEach((listener) => listener.remove())
      releases.forEach((release) => release())
      pause()
    }
  }

  function retry(kind, id) {
    store.dispatch(retryRequested(resourceKey(kind, id)))
    poller.refreshWhere((reader) => reader.hasFailed())
  }

  const readUndelayed = async (path) => (await client.get(path)).data

  return { start, watch, retry, readUndelayed, readAhead: poller.readAhead }
}
