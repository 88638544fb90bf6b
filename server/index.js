import { createApi } from './api/index.js'
import { createShelf } from './replies/replyCache.js'
import { PACE } from './pace.js'
import { createReader } from './reader.js'
import { followRedis } from './relay/edge.js'
import { mirrorToRedis } from './relay/mirror.js'

export { checkAllSources } from './checkSources.js'
export { paceFor } from './pace.js'
export { NAME } from './product.js'
export { readSettings } from './settings.js'

function readLeague(options) {
  const { settings, log } = options
  const reader = createReader(options)
  const shelf = createShelf(reader)
  let mirror
  return {
    shelf,
    events: reader.events,
    start() {
      if (settings.redisUrl)
        mirror = mirrorToRedis({ ...reader, url: settings.redisUrl, shelf, log })
      reader.start()
    },
    close() {
      mirror?.close()
      return reader.close()
    },
  }
}

/**
 * Builds the server without starting it. `source` labels the data as live, demo or replay,
 * `database` is a file or ':memory:', and `webDir` holds the web app, if it is to be served.
 * `outageHint` is logged if the league cannot be reached from the start.
 */
export async function createServer(options) {
  const { settings, webDir, log } = options
  const supply =
    settings.role === 'edge'
      ? followRedis({ url: settings.redisUrl, log })
      : readLeague({ pace: PACE, ...options })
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
