import { createHistory } from './history.js'

/**
 * Whether the server had anything to say. A delayed fan is given the first reply that did, or a
 * newly started server would show him nothing for the length of his delay.
 */
export const isKnown = (reply) => reply !== undefined && reply.status !== 503

/** The replies that an edge was sent, at any delay. Setting undefined says that an id has gone. */
export function createHeldReplies() {
  const history = createHistory()

  return {
    set: history.set,
    keys: () => history.keys().filter((key) => history.get(key) !== undefined),

    get(key, delay = 0) {
      const reply = history.get(key, delay)
      return isKnown(reply) ? reply : (history.since(key, delay).find(isKnown) ?? reply)
    },
  }
}
