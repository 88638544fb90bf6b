import { setTimeout as sleep } from 'node:timers/promises'

import { createSourceFaults } from '../faults.js'
import { BEAT_MS, connectRedis, describeFailure } from './connection.js'
import { followRedis } from './edge.js'
import { createHandover } from './handover.js'
import { withRelayHealth } from './health.js'
import { createLease } from './lease.js'
import { mirrorToRedis } from './mirror.js'
import { readMark } from './sharedCopy.js'

/**
 * A reader that shares a Redis. It reads the league while it holds the lease, and otherwise serves
 * as an edge. `openReader(revision)` makes a reader that numbers its changes above `revision`.
 */
export async function readOrStandBy({ url, openReader, log }) {
  const handover = createHandover()
  const faults = createSourceFaults('relay', log)
  const lease = createLease()
  const redis = connectRedis(url, { faults, onReady: async () => {} })
  let duty
  let supply
  let mirror
  let revision = 0
  let timer
  let isClosed = false

  /** `next` is `leading`, `standingBy`, or `alone`: reading for its own fans until Redis answers. */
  function takeUp(next) {
    const wasStandingBy = duty === 'standingBy'
    duty = next
    revision = Math.max(revision, supply?.revision() ?? 0)
    mirror?.close()
    supply?.stop?.()
    supply =
      duty === 'standingBy' ? followRedis({ url, role: 'standby', log }) : openReader(revision)
    // The edges hear of a change before this process's own sockets do, however many they are.
    mirror =
      duty === 'leading'
        ? mirrorToRedis({ reader: supply, redis, holder: lease.holder, faults })
        : null
    handover.offer(supply, () => !wasStandingBy || supply.hasCaughtUp())
    if (duty === 'leading') log.info('This is the reader of the league.')
    if (duty === 'standingBy') log.info('Another reader holds the lease. This one stands by.')
  }

  async function ask(question) {
    try {
      const answer = await question(redis.client())
      // The last reader's clock may have been ahead of ours.
      if (!mirror) revision = Math.max(revision, (await readMark(redis.client()))?.revision ?? 0)
      faults.clear('lease')
      return answer
    } catch (error) {
      if (!isClosed && !faults.reasonFor('Redis')) faults.report('lease', describeFailure(error))
    }
  }

  async function beat() {
    const verdict = await ask(lease.claim)
    if (isClosed) return
    const next = { ours: 'leading', taken: 'standingBy' }[verdict] ?? duty
    if (next !== duty) {
      takeUp(next)
      supply.start?.()
    }
    if (verdict === 'ours') await ask(mirror.beat)
    if (!isClosed) timer = setTimeout(beat, BEAT_MS)
  }

  await redis.tried
  const isFree = await ask(lease.isFreeAtStart)
  // A standby's bad DATA_DIR should show now, and not when it is needed.
  if (isFree === false) openReader(revision).close()
  takeUp({ true: 'leading', false: 'standingBy' }[isFree] ?? 'alone')

  return {
    events: handover.events,
    ready: supply.ready,
    replies: {
      get(key, delay) {
        if (key !== 'health') return handover.get(key, delay)
        const health = supply.replies.get(key, delay)
        return duty === 'standingBy' ? health : withRelayHealth(health, { faults, role: 'reader' })
      },
    },

    start() {
      supply.start?.()
      beat()
    },

    async close() {
      isClosed = true
      clearTimeout(timer)
      mirror?.close()
      // A frozen Redis must not hold up the exit. The lease then runs out by itself.
      await Promise.race([ask(lease.release), sleep(BEAT_MS, null, { ref: false })])
      redis.close()
      handover.close()
    },
  }
}
