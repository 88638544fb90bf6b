import { setImmediate } from 'node:timers/promises'

import { Agent } from 'undici'

import { download, retryAfterMs } from '../download.js'
import { USER_AGENT } from '../../product.js'
import { createAllowance } from './allowance.js'
import { createEditions } from './editions.js'
import { createQueue } from './queue.js'

// The largest real reply is about 220 KB.
const MAX_REPLY_BYTES = 5_000_000
// The usual 4 s would cost every edition's requests a new handshake.
const KEEP_ALIVE_MS = 45_000
const UNHURRIED = { rank: 0, isUrgent: false }

function parseJson(text) {
  try {
    return JSON.parse(text)
  } catch {
    throw new Error('the reply is not JSON')
  }
}

/** Every request to the league waits for its turn in this client's one queue. */
export function createLeagueClient({ url, rate, memory = new Map(), pace, signal }) {
  const allowance = createAllowance({ ceiling: rate, memory, pace })
  const queue = createQueue({ allowance, signal })
  const editions = createEditions(pace)
  const timeoutMs = pace.requestTimeout
  const dispatcher = new Agent({ keepAliveTimeout: KEEP_ALIVE_MS })
  signal.addEventListener('abort', () => dispatcher.destroy())
  const limits = { userAgent: USER_AGENT, maxBytes: MAX_REPLY_BYTES, timeoutMs, signal }

  // A burst's replies arrive together. Taking one a turn lets fans' requests in between them.
  let lastReply = Promise.resolve()
  const afterEarlierReplies = () => (lastReply = lastReply.then(() => setImmediate()))

  async function ask(path, priority, onSent) {
    const endTurn = await queue.turn(priority)
    try {
      onSent?.()
      const reply = await download(`${url}/${path}`, { ...limits, dispatcher })
      if (reply.status === 429) allowance.noteRefusal(retryAfterMs(reply.headers) / 1000)
      return reply
    } finally {
      endTurn()
    }
  }

  return {
    editions,
    gap: queue.gap,
    keepBurstFor: queue.keepBurstFor,
    ceiling: rate,
    rate: allowance.rate,
    tryFaster: allowance.tryFaster,

    /**
     * Resolves to the endpoint's `result`, the dates of its `copy`, and the reply's `headers`.
     * `setsBeat` marks the one reply whose editions the others follow.
     */
    async read(endpoint, args, { priority = UNHURRIED, setsBeat = false, onSent } = {}) {
      const reply = await ask(endpoint.path(args), priority, onSent)
      await afterEarlierReplies()
      const { status, headers, text } = reply
      const isMissing = status === 404 && endpoint.ifMissing
      if (status !== 200 && !isMissing) throw new Error(`the league answered ${status}`)
      const result = isMissing ? endpoint.ifMissing : endpoint.read(parseJson(text), args)
      return { result, headers, copy: editions.note(reply, { ...priority, setsBeat }) }
    },
  }
}
