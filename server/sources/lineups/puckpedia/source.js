import { parseDepthChart } from './depthChart.js'
import { createPoliteClient } from './politeClient.js'
import { parseStartingGoalies } from './startingGoalies.js'
import { toPuckPediaCode } from './teamCodes.js'

// Without the query the page may hold today's games alone.
const STARTING_GOALIES = 'starting-goalies?dayCount=2&timezone=America/New_York'

export const LINEUP_CREDIT = 'Lineups: PuckPedia'

/** A lineup source that reads PuckPedia's pages. docs/lineups.md describes the interface. */
export function createPuckPedia({ url, userAgent }) {
  const client = createPoliteClient({ url, userAgent })
  return {
    async readChart(abbrev, options) {
      return parseDepthChart(await client.get(toPuckPediaCode(abbrev), options), new Date())
    },

    async readStarters(options) {
      return parseStartingGoalies(await client.get(STARTING_GOALIES, options))
    },
  }
}
