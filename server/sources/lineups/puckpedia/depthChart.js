import { readGrid } from './grid.js'
import { parseLastUpdated } from './lastUpdated.js'
import { loadStreamedPage } from './streamedPage.js'

const LINES = 4
const PAIRS = 4 // The fourth holds a seventh defenceman.
const GOALIES = 2

function toRows(columns, limit) {
  const rows = Array.from({ length: limit }, (_, row) => columns.map((tiles) => tiles[row] ?? null))
  const isFilled = (row) => row.some(Boolean)
  const used = rows.slice(0, rows.findLastIndex(isFilled) + 1)
  // An empty row may be a heading or a divider, and counting it would shift every line below.
  if (!used.every(isFilled)) throw new Error('the grid has an empty row above a filled one')
  return used
}

/** Reads a team's page into `{ lines, pairs, goalies, updatedAt }`, or throws with the reason. */
export function parseDepthChart(html, now) {
  const $ = loadStreamedPage(html)
  const forwards = readGrid($, 'forward', ['LW', 'C', 'RW'])
  const [leftDefence, rightDefence, goalies] = readGrid($, 'nonforward', ['LD', 'RD', 'G'])
  return {
    lines: toRows(forwards, LINES),
    pairs: toRows([leftDefence, rightDefence], PAIRS),
    goalies: goalies.slice(0, GOALIES),
    updatedAt: parseLastUpdated($('body').text(), now),
  }
}
