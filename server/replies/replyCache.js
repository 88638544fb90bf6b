import { LRUCache } from 'lru-cache'

import { ReadyReply } from './readyReply.js'

const MOST_CHARACTERS = 24_000_000

/** The reader's replies, each made when first asked for and kept until it is out of date. */
export function createShelf({ catalog, events }) {
  const ready = new LRUCache({
    maxSize: MOST_CHARACTERS,
    sizeCalculation: (reply) => reply.json.length,
  })

  events.on('change', ({ keys, isSeasonChanged }) => {
    if (isSeasonChanged) ready.clear()
    for (const key of keys) ready.delete(key)
  })

  return {
    get(key) {
      const kept = ready.get(key)
      if (kept) return kept
      const answer = catalog.build(key)
      const reply = answer && ReadyReply.of(answer)
      // "Not yet" can stop being true without any change to the figures.
      if (reply && reply.status !== 503) ready.set(key, reply)
      return reply
    },
  }
}
