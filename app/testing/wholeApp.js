import AsyncStorage from '@react-native-async-storage/async-storage'
import { act, configure, fireEvent, render, screen } from '@testing-library/react-native'
import { addNetworkStateListener } from 'expo-network'
import App from '../App'
import { forkBackend } from './backend'
import { resetPhone } from './pictureModules'

configure({ asyncUtilTimeout: 30_000 })

// Replies and pushes arrive when they will, and not inside `act`.
const EXPECTED_WARNINGS = /not wrapped in act|not configured to support act/

/** Taps a game's card, unless it has opened by itself as a night's only game. */
export async function openCard(game) {
  const head = await screen.findByTestId(`game-${game.id}`)
  if (!head.props.accessibilityState.expanded) fireEvent.press(head)
}

/**
 * Call once in a test file. Each test then has a backend of its own and an empty phone:
 *
 *     const { scriptedLeague, launch } = wholeApp()
 *     test('…', async () => {
 *       const league = await scriptedLeague()
 *       const game = await league.addGame({ away: 'BOS', home: 'TOR' })
 *       const stack = await launch(league)
 */
export function wholeApp() {
  let backend

  beforeAll(() => {
    for (const level of ['error', 'warn']) {
      const print = console[level]
      console[level] = (...args) => EXPECTED_WARNINGS.test(args[0]) || print(...args)
    }
  })

  beforeEach(async () => {
    await AsyncStorage.clear()
    resetPhone()
    backend = forkBackend()
  })

  afterEach(async () => {
    if (screen.isDetached !== true) screen.unmount()
    await backend.close()
  })

  return {
    scriptedLeague: (...options) => backend.scriptedLeague(...options),

    /** Serves `league`, with `startStack`'s options, and renders the app on it. */
    async launch(league, options = {}) {
      const stack = await backend.startStack(league, options)
      process.env.EXPO_PUBLIC_API_URL = stack.url
      render(<App />)
      return stack
    },

    /** Ends the app and starts it again, with whatever it saved. */
    async relaunch() {
      await act(async () => screen.unmount())
      render(<App />)
    },

    setConnected: (isConnected) =>
      act(() => addNetworkStateListener.mock.lastCall[0]({ isConnected })),
  }
}
