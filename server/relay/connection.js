import { createClient } from 'redis'

/**
 * The relay counts time in beats of a timer, so that neither a clock that is set back nor a stall
 * of this process looks like someone else's silence.
 */
export const BEAT_MS = 1000

const RECONNECT_MS = 500
const MOST_UNANSWERED_BEATS = 5

/** Fit for `/health`: without the address, or the arguments (a password too) that Redis echoes. */
export const describeFailure = (error) =>
  error.code ?? error.message.split(/, with args|\.? script: /)[0]

/**
 * A connection that never queues while down, and is made anew when it breaks or falls silent.
 * `onReady` is called each time. `tried` resolves once the first attempt has ended, either way.
 */
export function connectRedis(url, { faults, onReady }) {
  let client
  let unansweredBeats
  let endAttempt
  const tried = new Promise((resolve) => (endAttempt = resolve))

  function fail(reason) {
    faults.report('Redis', reason)
    endAttempt()
  }

  function answered() {
    unansweredBeats = 0
    faults.clear('Redis')
  }

  async function setUp(connected) {
    unansweredBeats = 0
    try {
      await onReady()
      answered()
      endAttempt()
    } catch (error) {
      fail(describeFailure(error))
      // It would answer pings, and so never be made anew.
      connected.destroy()
    }
  }

  function open() {
    unansweredBeats = 0
    const socket = { reconnectStrategy: RECONNECT_MS }
    client = createClient({ url, disableOfflineQueue: true, socket })
      .on('error', (error) => fail(`it cannot be reached (${describeFailure(error)})`))
      .on('ready', () => setUp(client))
    // Its failures arrive as `error` events.
    client.connect().catch(() => {})
  }

  // The client's own ping waits for ever on a Redis that is frozen, or gone without a goodbye.
  const watchdog = setInterval(() => {
    unansweredBeats += 1
    if (unansweredBeats <= MOST_UNANSWERED_BEATS) return client.ping().then(answered, () => {})
    if (!faults.reasonFor('Redis')) fail('it does not answer')
    client.destroy()
    open()
  }, BEAT_MS)
  open()

  return {
    tried,
    client: () => client,
    close() {
      clearInterval(watchdog)
      client.destroy()
    },
  }
}
