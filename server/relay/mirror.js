import { CHANGES, REPLIES, connectRedis } from './channel.js'

const SWEEP_EVERY_MS = 100
const SWEEP_SLICE_MS = 15

/** The reader's side: copies its replies to Redis, and publishes each push behind them. */
export function mirrorToRedis({ url, replies: source, events, log }) {
  // The ETag of each reply that Redis holds, or null if it holds one that we did not write.
  let written = null
  let unswept = new Set()
  let stamp = 0

  const redis = connectRedis(url, {
    log,
    async onReady() {
      written = null
      written = new Map((await redis.hKeys(REPLIES)).map((key) => [key, null]))
      sweepEverything()
    },
  })

  function sweepEverything() {
    unswept = new Set([...unswept, ...source.keys(), ...(written?.keys() ?? [])])
  }

  /** The entry to write for `key`, if Redis needs one. An id that has gone is written as null. */
  function entryFor(key) {
    const reply = source.get(key)
    const etag = reply?.etag ?? 'gone'
    // A reader that is still starting up must not replace a good reply with "not yet".
    if (written.get(key) === etag || (reply?.status === 503 && written.get(key) === null)) return []
    written.set(key, etag)
    stamp = Math.max(stamp + 1, Date.now() * 1000)
    return [[key, JSON.stringify({ stamp, status: reply?.status, json: reply?.json ?? null })]]
  }

  function send(entries, pushes) {
    if (entries.length + pushes.length === 0) return
    const replies = Object.fromEntries(entries)
    const transaction = redis.multi()
    if (entries.length > 0) transaction.hSet(REPLIES, replies)
    transaction
      .publish(CHANGES, JSON.stringify({ replies, pushes }))
      .exec()
      .catch(() => {
        for (const [key] of entries) written?.delete(key)
        sweepEverything()
      })
  }

  const isUp = () => redis.isReady && written !== null

  events.on('change', ({ keys, isSeasonChanged, pushes }) => {
    if (!isUp()) return
    if (isSeasonChanged) sweepEverything()
    send(keys.flatMap(entryFor), pushes)
  })

  // The season is thousands of replies, so it goes over in slices between live work.
  const sweeper = setInterval(() => {
    if (!isUp()) return
    const deadline = performance.now() + SWEEP_SLICE_MS
    const entries = []
    for (const key of unswept) {
      if (performance.now() > deadline) break
      unswept.delete(key)
      entries.push(...entryFor(key))
    }
    send(entries, [])
  }, SWEEP_EVERY_MS)

  return {
    close() {
      clearInterval(sweeper)
      redis.destroy()
    },
  }
}
