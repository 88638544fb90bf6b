import { download, retryAfterMs } from '../download.js'
import { USER_AGENT } from '../../product.js'
import { createQueue } from './queue.js'

// The largest real reply is about 220 KB.
const MAX_REPLY_BYTES = 5_000_000
const DEFAULT_RETRY_AFTER_MS = 60_000
const LONGEST_RETRY_AFTER_MS = 3_600_000

function pauseFor(headers) {
  const ms = retryAfterMs(headers)
  if (Number.isNaN(ms)) return DEFAULT_RETRY_AFTER_MS
  return Math.min(Math.max(ms, 0), LONGEST_RETRY_AFTER_MS)
}

function parseJson(text) {
  try {
    return JSON.parse(text)
  } catch {
    throw new Error('the reply is not JSON')
  }
}

/** Every request to the league waits for its turn in this client's one queue. */
export function createLeagueClient({ url, rate, timeoutMs, signal }) {
  const queue = createQueue({ rate, signal })
  const limits = { userAgent: USER_AGENT, maxBytes: MAX_REPLY_BYTES, timeoutMs, signal }

  return {
    gap: queue.gap,

    async read(endpoint, args, { priority = 0, onSent } = {}) {
      await queue.turn(priority)
      onSent?.()
      const { status, headers, text } = await download(`${url}/${endpoint.path(args)}`, limits)
      if (status === 429) queue.backOff(pauseFor(headers))
      if (status === 404 && endpoint.ifMissing) return endpoint.ifMissing
      if (status !== 200) throw new Error(`the league answered ${status}`)
      return endpoint.read(parseJson(text), args)
    },
  }
}
