import { createApi } from './api/index.js'
import { createPublisher } from './cards/publisher.js'
import { keepLastRevision } from './cards/revisions.js'
import { readStatus } from './cards/status.js'
import { createFaults } from './faults.js'
import { createJobs } from './jobs/index.js'
import { watchCatchUp } from './live/catchUp.js'
import { createSlate } from './live/slate.js'
import { PACE } from './pace.js'
import { followRedis } from './relay/edge.js'
import { readOrStandBy } from './relay/standby.js'
import { createReplyCache } from './replies/replyCache.js'
import { createSeason } from './season/index.js'
import { createLineups } from './season/lineups.js'
import { openStore } from './store/index.js'

export { checkAllSources } from './checkSources.js'
export { paceFor } from './pace.js'
export { NAME } from './product.js'
export { readSettings } from './settings.js'

/** The half of the server that reads the league, and keeps the replies up to date. */
function openReader({ settings, source, database, pace, log, outageHint }, inheritedRevision) {
  const faults = createFaults(log)
  const store = openStore(database, { log, faults })
  const slate = createSlate({ store, pace })
  const season = createSeason({ store, pace })
  const lineups = createLineups(store)
  const status = () =>
    readStatus({ settings, source, slate, faults, pace, lineupHealth: jobs.lineupHealth() })
  const { replies, events, take } = createReplyCache()
  const lastRevision = keepLastRevision(store, inheritedRevision)
  const publisher = createPublisher({
    slate,
    season,
    lineups,
    storedGame: store.game,
    status,
    faults,
    pace,
    lastRevision,
    onChange: take,
  })
  const jobs = createJobs({
    settings,
    store,
    slate,
    season,
    lineups,
    publisher,
    faults,
    pace,
    log,
    outageHint,
  })
  publisher.publishAll()

  return {
    replies,
    events,
    revision: lastRevision.get,
    hasCaughtUp: watchCatchUp({ slate, faults }),
    start: jobs.start,
    stop: jobs.close,
    close() {
      jobs.close()
      store.close()
    },
  }
}

/** Where this process gets its replies and pushes from. */
function openSupply(options) {
  const { settings, log } = options
  const url = settings.redisUrl
  if (!url) return openReader(options)
  if (settings.role === 'edge') return followRedis({ url, log })
  return readOrStandBy({ url, log, openReader: (revision) => openReader(options, revision) })
}

/**
 * Builds the server without starting it. `source` labels the data as live, demo or replay,
 * `database` is a file or ':memory:', and `webDir` holds the web app, if it is to be served.
 * `outageHint` is logged if the league cannot be reached from the start.
 */
export async function createServer(options) {
  const { settings, webDir, log } = options
  const supply = await openSupply({ pace: PACE, ...options })
  await supply.ready
  const api = await createApi({ ...supply, settings, webDir, log })

  return {
    /** Resolves to the port. The league is not read until the port is ours. */
    async listen() {
      await api.listen({ port: settings.port, host: settings.host })
      supply.start?.()
      return api.server.address().port
    },

    async close() {
      await supply.close()
      await api.close()
    },
  }
}
