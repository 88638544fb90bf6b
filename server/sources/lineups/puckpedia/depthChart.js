import { readGrid } from './grid.js'
import { parseLastUpdated } from './lastUpdated.js'
import { loadStreamedPage } from './streamedPage.js'

const LINES = 4
const PAIRS = 4 // The fourth holds a seventh defenceman.
const GOALIES = 2

const toRows = (columns, limit) =>
  Array.from({ length: limit }, (_, row) => columns.map((tiles) => tiles[row] ?? null)).filter(
    (row) => row.some(Boolean),
  )

/** Reads a team's page into `{ lines, pairs, goalies, updatedAt }`, or throws with the reason. */
export function parseDepthChart(html, now = new Date()) {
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
