import { Tinypool } from 'tinypool'

import { createPoliteClient } from './politeClient.js'
import { toPuckPediaCode } from './teamCodes.js'

// Without the query the page may hold today's games alone.
const STARTING_GOALIES = 'starting-goalies?dayCount=2&timezone=America/New_York'

const LONGEST_PARSE_MS = 30_000

export const LINEUP_CREDIT = 'Lineups: PuckPedia'

// A large page takes seconds to parse, and no fan's request may wait for it.
const parsingThread = new Tinypool({ minThreads: 0, maxThreads: 1, idleTimeout: 10_000 })

const parse = (html, file, name) =>
  parsingThread.run(html, {
    filename: new URL(file, import.meta.url).href,
    name,
    signal: AbortSignal.timeout(LONGEST_PARSE_MS),
  })

/** A lineup source that reads PuckPedia's pages. docs/lineups.md describes the interface. */
export function createPuckPedia({ url, userAgent }) {
  const client = createPoliteClient({ url, userAgent })
  return {
    async readChart(abbrev, options) {
      const html = await client.get(toPuckPediaCode(abbrev), options)
      return parse(html, 'depthChart.js', 'parseDepthChart')
    },

    async readStarters(options) {
      const html = await client.get(STARTING_GOALIES, options)
      return parse(html, 'startingGoalies.js', 'parseStartingGoalies')
    },
  }
}
