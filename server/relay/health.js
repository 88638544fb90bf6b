import { found } from '../replies/answers.js'
import { ReadyReply } from '../replies/readyReply.js'

const UNHEARD = { status: 'degraded', gamesRead: 0, gamesToRead: null }

/** The reader's health, if it is known, with this process's own dealings with Redis added. */
export function withRelayHealth(readersHealth, { faults, role }) {
  const health = readersHealth ? JSON.parse(readersHealth.json) : UNHEARD
  const relay = { ...faults.summary(), role }
  return ReadyReply.of(
    found({
      ...health,
      status: relay.isOk ? health.status : 'degraded',
      sources: { ...health.sources, relay },
    }),
  )
}
