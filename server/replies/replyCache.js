import { EventEmitter } from 'node:events'

import { LRUCache } from 'lru-cache'

import { LONGEST_DELAY } from '#rules'

import { isKnown } from '../delay/heldReplies.js'
import { createMoments } from '../delay/moments.js'
import { allKeys, buildReply, outdatedKeys } from './index.js'
import { ReadyReply } from './readyReply.js'

const MOST_CHARACTERS = 24_000_000

/**
 * The reader's replies, now or at a delay. Each is made when first asked for, and is then shared by
 * all the delays that pass through it. `events` emits `change` with the keys that are out of date,
 * whether the whole season's are, and the pushes to send.
 */
export function createReplyCache() {
  const events = new EventEmitter()
  const moments = createMoments()
  const made = new LRUCache({
    maxSize: MOST_CHARACTERS,
    sizeCalculation: (reply) => reply.json.length,
    // Or an evening's outdated replies would stay. One that is still wanted is made again.
    ttl: LONGEST_DELAY * 1000,
    ttlAutopurge: true,
  })

  function replyAt(moment, key) {
    const versionedKey = `${key}@${moments.versionOf(key, moment)}`
    const kept = made.get(versionedKey)
    if (kept) return kept
    const answer = buildReply(moment.snapshot, key)
    const reply = answer && ReadyReply.of(answer)
    if (isKnown(reply)) made.set(versionedKey, reply)
    return reply
  }

  function get(key, delay = 0) {
    const reply = replyAt(moments.at(delay), key)
    if (isKnown(reply) || delay === 0 || !isKnown(get(key))) return reply
    const firstKnown = moments.since(delay).find((moment) => isKnown(replyAt(moment, key)))
    return replyAt(firstKnown, key)
  }

  return {
    events,
    replies: { get, keys: () => allKeys(moments.at(0).snapshot) },

    take(snapshot, pushes) {
      const last = moments.at(0)
      const keys = last ? outdatedKeys(last.snapshot, snapshot) : []
      const change = { keys, isSeasonChanged: snapshot.season !== last?.snapshot.season, pushes }
      moments.add(snapshot, change)
      events.emit('change', change)
    },
  }
}
