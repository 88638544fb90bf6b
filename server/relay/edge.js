import { EventEmitter } from 'node:events'

import { createHeldReplies } from '../delay/heldReplies.js'
import { createSourceFaults } from '../faults.js'
import { notYet } from '../replies/answers.js'
import { fallbackKeyOf } from '../replies/index.js'
import { ReadyReply } from '../replies/readyReply.js'
import { BEAT_MS, connectRedis, describeFailure } from './connection.js'
import { withRelayHealth } from './health.js'
import { isLeaseHeld } from './lease.js'
import { readCopy, readMark, writeListener } from './sharedCopy.js'

const NOT_YET = ReadyReply.of(notYet('This server has not had that from the reader yet.'))
const MOST_SILENT_BEATS = 5

/** An edge's side: holds the reader's replies in memory, and goes on serving them without it. */
export function followRedis({ url, role = 'edge', log }) {
  const events = new EventEmitter()
  const faults = createSourceFaults('relay', log)
  const held = createHeldReplies()
  // The latest writes heard with none missed, and the mark of the last whole copy loaded.
  let heard = null
  let loaded = null
  let isLoading = false
  let silentBeats = 0

  const isInStep = () =>
    loaded !== null && (!heard || (heard.mark.fill === loaded.fill && heard.since <= loaded.step))

  function keep(key, reply) {
    if (held.get(key)?.json !== reply?.json) held.set(key, reply)
  }

  async function load() {
    const client = redis.client()
    const mark = await readMark(client)
    const unseen = new Set(held.keys())
    for await (const [key, reply] of readCopy(client)) {
      unseen.delete(key)
      if (!heard?.keys.has(key)) keep(key, reply)
    }
    if (!mark?.isWhole || (await readMark(client))?.fill !== mark.fill) return
    for (const key of unseen) if (!heard?.keys.has(key)) keep(key, undefined)
    loaded = mark
  }

  async function catchUp() {
    isLoading = true
    const failure = await load().catch(describeFailure)
    isLoading = false
    judgeCopy(failure)
  }

  function judgeCopy(reason = "some of the reader's have not arrived") {
    if (isInStep()) faults.clear('replies')
    else faults.report('replies', reason)
  }

  const subscribe = writeListener(({ isStored, mark, replies, pushes }) => {
    const isNext = heard?.mark.fill === mark.fill && heard.mark.step === mark.step - 1
    if (!isNext) heard = { since: mark.step - 1, keys: new Set() }
    heard.mark = mark
    for (const [key, reply] of replies) {
      heard.keys.add(key)
      keep(key, reply)
    }
    events.emit('change', { pushes })

    silentBeats = 0
    faults.clear('reader')
    if (isLoading) return
    judgeCopy()
    // Only a copy that the reader vouches for is loaded again: Redis may have come back with an old one.
    if (!isInStep() && isStored && mark.isWhole) catchUp()
  })

  const redis = connectRedis(url, {
    faults,
    async onReady() {
      await subscribe(redis.client())
      if (loaded === null && !isLoading) await catchUp()
      if (!(await isLeaseHeld(redis.client()))) faults.report('reader', 'it is silent')
    },
  })

  const listening = setInterval(() => {
    silentBeats += 1
    const isReaderAtFault = silentBeats > MOST_SILENT_BEATS && !faults.reasonFor('Redis')
    if (isReaderAtFault) faults.report('reader', 'it is silent')
  }, BEAT_MS)

  return {
    events,
    ready: redis.tried,
    revision: () => (heard?.mark ?? loaded)?.revision ?? 0,
    replies: {
      get(key, delay) {
        const reply = held.get(key, delay)
        if (key === 'health') return withRelayHealth(reply, { faults, role })
        if (reply?.status === 200 || key !== fallbackKeyOf(key)) return reply
        // Only an edge that has every reply can say that an id has none.
        const hasEveryReply = isInStep() && (heard?.mark ?? loaded).isWhole
        return (hasEveryReply && reply) || NOT_YET
      },
    },
    close() {
      clearInterval(listening)
      redis.close()
    },
  }
}
