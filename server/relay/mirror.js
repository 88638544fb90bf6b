import { randomUUID } from 'node:crypto'

import { LRUCache } from 'lru-cache'

import { MISSING, fallbackKeyOf } from '../replies/index.js'
import { STATUS_REPLIES } from '../replies/status.js'
import { describeFailure } from './connection.js'
import { holdPushes } from './heldPushes.js'
import { readKeys, writeCopy } from './sharedCopy.js'

const SLICE_MS = 15
const REST_MS = 30
const MOST_LIVE_KEYS = 2000

const INHERITED = Symbol('a reply from before this fill')

/** The reader's side: copies its replies to Redis, and publishes each push behind them. */
export function mirrorToRedis({ reader, redis, holder, faults }) {
  // The ETag of each reply in Redis.
  let written = new Map()
  // Keys not yet looked at in this fill, keys that have been, and those to be looked at again.
  const uncopied = new Set()
  const copied = new Set()
  let unswept = new Set()
  // What changed last is what fans are looking at, so a sweep starts there.
  const liveKeys = new LRUCache({ max: MOST_LIVE_KEYS })
  const letOut = holdPushes()
  let generalKeys = []
  let mark = null
  let isIntact = false
  let isCaughtUp = false
  let sweeper = null
  let isClosed = false

  /** `[[key, reply]]` if Redis needs it, with no reply for an id that has gone. */
  function compare(key) {
    const reply = reader.replies.get(key)
    if (written.get(key) === reply?.etag) return []
    // What this reader has yet to read is better answered by the last one than not at all.
    const isUnread = (reply ?? reader.replies.get(fallbackKeyOf(key))).status === 503
    // And what it has only from its disk may be older than what the last one left.
    const mayBeOlder = !isCaughtUp && !(key in STATUS_REPLIES)
    const isInherited = written.get(key) === INHERITED && !key.endsWith(MISSING)
    if (isInherited && (isUnread || mayBeOlder)) return []
    if (reply) written.set(key, reply.etag)
    else written.delete(key)
    return [[key, reply]]
  }

  // A bug in one reply must not keep the others from the edges.
  function changeOf(key) {
    uncopied.delete(key)
    unswept.delete(key)
    copied.add(key)
    try {
      const change = compare(key)
      faults.forget(key)
      return change
    } catch (error) {
      faults.report(key, error.message)
      return []
    }
  }

  async function send(replies, { pushes = [], previousMark = mark } = {}) {
    mark = {
      fill: previousMark?.fill ?? randomUUID(),
      step: (previousMark?.step ?? 0) + 1,
      isWhole: previousMark !== null && uncopied.size === 0,
      revision: reader.revision(),
    }
    const write = { holder, previousMark, mark, replies, pushes }
    const refusal = await writeCopy(redis.client(), write).catch(describeFailure)
    // One lost write makes all the later ones fail, and it is the first that says why.
    const isNews = (isIntact || previousMark === null) && !faults.reasonFor('Redis')
    if (refusal && isNews && !isClosed) faults.report('writes', refusal)
    if (!refusal) faults.clear('writes')
    isIntact = !refusal
  }

  // The season is thousands of replies, so it goes over in slices between live work.
  async function sweepSlice() {
    const deadline = performance.now() + SLICE_MS
    const replies = []
    for (const keys of [uncopied, unswept]) {
      for (const key of keys) {
        if (performance.now() > deadline) break
        replies.push(...changeOf(key))
      }
    }
    if (replies.length > 0 || !mark.isWhole) await send(replies)
    sweeper = null
    sweepOn()
  }

  function sweepOn() {
    if (isIntact && !isClosed && unswept.size > 0) sweeper ??= setTimeout(sweepSlice, REST_MS)
  }

  function sweepEverything() {
    const listed = reader.replies.keys()
    generalKeys = listed.filter((key) => key === fallbackKeyOf(key))
    unswept = new Set([
      ...generalKeys,
      ...liveKeys.keys(),
      ...unswept,
      ...listed,
      ...written.keys(),
    ])
    for (const key of unswept) if (!copied.has(key)) uncopied.add(key)
    sweepOn()
  }

  async function fillAgain() {
    const keys = await readKeys(redis.client())
    if (isClosed) return
    written = new Map(keys.map((key) => [key, INHERITED]))
    copied.clear()
    sweepEverything()
    await send([], { previousMark: null })
    sweepOn()
  }

  reader.events.on('change', ({ keys, isSeasonChanged, pushes }) => {
    for (const key of keys) liveKeys.set(key, true)
    const hasJustCaughtUp = !isCaughtUp && reader.hasCaughtUp()
    isCaughtUp ||= hasJustCaughtUp
    if (mark === null || isClosed) return
    if (isSeasonChanged || hasJustCaughtUp) sweepEverything()
    const replies = (hasJustCaughtUp ? [...liveKeys.keys()] : keys).flatMap(changeOf)
    const due = letOut(pushes, isCaughtUp)
    if (replies.length + due.length > 0) send(replies, { pushes: due })
  })

  return {
    /**
     * Tells the edges that the reader lives, or starts over if Redis has lost anything. It looks
     * at the replies that have no id, since "not yet" can stop being true without any change.
     */
    beat: () => (isIntact ? send(generalKeys.flatMap(changeOf)) : fillAgain()),

    close() {
      isClosed = true
      faults.forget('writes')
      clearTimeout(sweeper)
    },
  }
}
