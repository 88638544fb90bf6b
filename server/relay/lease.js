import { randomUUID } from 'node:crypto'

import { BEAT_MS } from './connection.js'
import { LEASE } from './sharedCopy.js'

const LEASE_MS = 8 * BEAT_MS
// A lease also falls free when Redis is emptied, or the reader is restarted. The standby holds
// back, so that the reader, which has the season on its disk, gets it again.
const STANDBY_BEATS = 5
// One that has never seen the lease renewed started after its holder died, and so is most likely
// that reader again. It goes ahead of the standby, but not of a live reader whose Redis was emptied.
const RESTARTED_BEATS = 2

const CLAIM = `
  local holder = redis.call('GET', KEYS[1])
  if holder == ARGV[1] then redis.call('PEXPIRE', KEYS[1], ARGV[2])
  elseif holder then return 'taken'
  elseif ARGV[3] == 'true' then redis.call('SET', KEYS[1], ARGV[1], 'PX', ARGV[2])
  else return 'free' end
  return 'ours'`

const RELEASE = `if redis.call('GET', KEYS[1]) == ARGV[1] then redis.call('DEL', KEYS[1]) end`

export const isLeaseHeld = async (client) => (await client.exists(LEASE)) === 1

/** The right to write to Redis, which one reader holds at a time. */
export function createLease() {
  const holder = randomUUID()
  let beatsToWait = STANDBY_BEATS
  let beats = 0
  let wasRenewed = false

  async function holdBack(client) {
    wasRenewed ||= (await client.pTTL(LEASE)) > Math.max(0, LEASE_MS - beats * BEAT_MS)
    beatsToWait = wasRenewed ? STANDBY_BEATS : RESTARTED_BEATS
  }

  return {
    holder,

    /** A reader that starts and finds the lease free need not wait for it. */
    async isFreeAtStart(client) {
      if (!(await isLeaseHeld(client))) beatsToWait = 0
      return beatsToWait === 0
    },

    /** To be called at each beat. Resolves to `ours`, `taken`, or `free` while it holds back. */
    async claim(client) {
      const terms = [holder, LEASE_MS, beatsToWait === 0].map(String)
      const verdict = await client.eval(CLAIM, { keys: [LEASE], arguments: terms })
      if (verdict === 'taken') await holdBack(client)
      if (verdict === 'free') beatsToWait -= 1
      beats += 1
      return verdict
    },

    release: (client) => client.eval(RELEASE, { keys: [LEASE], arguments: [holder] }),
  }
}
