import { EventEmitter } from 'node:events'

import { createHeldReplies } from '../delay/heldReplies.js'
import { ReadyReply } from '../replies/readyReply.js'
import { found, notYet } from '../replies/answers.js'
import { CHANGES, REPLIES, connectRedis } from './channel.js'

const NOT_YET = ReadyReply.of(notYet('This server has not heard from the reader yet.'))
// The reader's own health changes with every read, and it reads at least every five minutes.
const READER_SILENT_MS = 6 * 60_000

/** An edge's side: holds the reader's replies in memory, and goes on serving them without it. */
export function followRedis({ url, log }) {
  const events = new EventEmitter()
  const held = createHeldReplies()
  const stamps = new Map()
  let heardAt = null
  let isSubscribed = false

  // Stamps keep a load that races the channel, or a Redis restored from disk, from going back.
  function take(entries) {
    for (const [key, entry] of entries) {
      const { stamp, status, json } = JSON.parse(entry)
      if (stamps.get(key) >= stamp) continue
      stamps.set(key, stamp)
      held.set(key, json === null ? undefined : new ReadyReply(status, json))
    }
  }

  function onChange(message) {
    const { replies, pushes } = JSON.parse(message)
    heardAt = Date.now()
    take(Object.entries(replies))
    events.emit('change', { pushes })
  }

  const redis = connectRedis(url, {
    log,
    async onReady() {
      // The client subscribes again by itself after a reconnection.
      if (!isSubscribed) await redis.subscribe(CHANGES, onChange)
      isSubscribed = true
      for await (const batch of redis.hScanIterator(REPLIES, { COUNT: 200 })) {
        take(batch.map(({ field, value }) => [field, value]))
      }
    },
  })

  function health() {
    const reader = JSON.parse(held.get('health')?.json ?? '{}')
    const isSilent = heardAt === null || Date.now() - heardAt > READER_SILENT_MS
    const lastError = redis.isReady
      ? (isSilent && 'the reader is silent') || null
      : 'Redis cannot be reached'
    const lastSuccessAt = heardAt && new Date(heardAt).toISOString()
    return found({
      status: lastError ? 'degraded' : (reader.status ?? 'degraded'),
      gamesRead: reader.gamesRead ?? 0,
      gamesToRead: reader.gamesToRead ?? null,
      sources: { ...reader.sources, relay: { lastSuccessAt, lastError, isOk: !lastError } },
    })
  }

  return {
    events,
    replies: {
      get(key, delay) {
        if (key === 'health') return ReadyReply.of(health())
        const isAlwaysAnswered = !key.includes('/') || key.endsWith('/missing')
        return held.get(key, delay) ?? (isAlwaysAnswered ? NOT_YET : undefined)
      },
    },
    close: () => redis.destroy(),
  }
}
