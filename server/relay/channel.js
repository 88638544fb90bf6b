import { createClient } from 'redis'

/** A hash of every ready-made reply, and the channel on which changes to it are announced. */
export const REPLIES = 'hockey-shots:replies'
export const CHANGES = 'hockey-shots:changes'

const RECONNECT_MS = 500
const PING_MS = 5000

/** A client that keeps reconnecting, calls `onReady` each time, and never queues while down. */
export function connectRedis(url, { log, onReady }) {
  const client = createClient({
    url,
    disableOfflineQueue: true,
    pingInterval: PING_MS,
    socket: { reconnectStrategy: RECONNECT_MS },
  })
  let isReported = false
  client.on('error', (error) => {
    if (!isReported) log.warn(`Redis cannot be reached (${error.message}). Will keep trying.`)
    isReported = true
  })
  client.on('ready', () => {
    if (isReported) log.info('Recovered: Redis.')
    isReported = false
    onReady().catch((error) => log.warn(`Redis failed (${error.message}).`))
  })
  // Its failures arrive as `error` events.
  client.connect().catch(() => {})
  return client
}
