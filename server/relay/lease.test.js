import { createClient } from 'redis'
import { describe, expect, onTestFinished, test } from 'vitest'

import { launchRedis } from '../testing/processes.js'
import { createLease } from './lease.js'
import { LEASE } from './sharedCopy.js'
import { hasRedis, restartable } from './testing/fleet.js'

/** A reader and its standby, whose beats the test deals out. */
async function readerAndStandby() {
  const redis = await restartable(launchRedis)
  const client = await createClient({ url: `redis://127.0.0.1:${redis.port}` }).connect()
  onTestFinished(() => client.destroy())

  async function start(beats) {
    const lease = createLease()
    await lease.isFreeAtStart(client)
    for (let beat = 0; beat < beats; beat += 1) await lease.claim(client)
    return lease
  }

  /** Frees the lease and says who gets it. The first candidate is ahead in every beat. */
  async function winnerOf(...candidates) {
    await client.del(LEASE)
    for (;;) for (const one of candidates) if ((await one.claim(client)) === 'ours') return one
  }

  return { reader: await start(1), standby: await start(10), start, winnerOf }
}

describe.skipIf(!hasRedis)('a lease that falls free', () => {
  test('goes to a reader restarted since its last renewal, before the standby', async () => {
    const { standby, start, winnerOf } = await readerAndStandby()
    const restarted = await start(1)
    expect(await winnerOf(standby, restarted)).toBe(restarted)
  })

  test('goes back to a live reader, before any other', async () => {
    const { reader, standby, start, winnerOf } = await readerAndStandby()
    expect(await winnerOf(standby, await start(1), reader)).toBe(reader)
  })
})
