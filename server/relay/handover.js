import { EventEmitter } from 'node:events'

import { LONGEST_DELAY } from '#rules'

import { isKnown } from '../delay/heldReplies.js'
import { holdPushes } from './heldPushes.js'

/**
 * The replies and pushes for this process's own fans, who stay connected as its duty changes. An
 * outgoing supply serves them until the next is ready, and then for as long as a delay reaches it.
 */
export function createHandover() {
  const events = new EventEmitter()
  // When each outgoing supply gave way, oldest first.
  const retired = new Map()
  let serving
  let newest

  function serveFrom(supply) {
    const outgoing = serving
    serving = supply
    if (!outgoing || outgoing === supply) return
    retired.set(outgoing, performance.now())
    setTimeout(() => retired.delete(outgoing) && outgoing.close(), LONGEST_DELAY * 1000).unref()
  }

  return {
    events,

    /** Takes the next supply, and closes it in its time. */
    offer(supply, isReady) {
      const letOut = holdPushes()
      if (newest !== serving) newest.close()
      newest = supply
      if (isReady()) serveFrom(supply)
      supply.events.on('change', ({ pushes }) => {
        if (supply !== newest) return
        if (isReady()) serveFrom(supply)
        events.emit('change', { pushes: letOut(pushes, supply === serving) })
      })
    },

    get(key, delay = 0) {
      const moment = performance.now() - delay * 1000
      for (const [supply, retiredAt] of retired) {
        const reply = moment < retiredAt ? supply.replies.get(key, delay) : undefined
        if (isKnown(reply)) return reply
      }
      return serving.replies.get(key, delay)
    },

    close() {
      for (const supply of new Set([...retired.keys(), serving, newest])) supply.close()
      retired.clear()
    },
  }
}
