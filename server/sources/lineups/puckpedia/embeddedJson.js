import { load } from 'cheerio'

const FLIGHT_CHUNK = /__next_f\.push\(\[\s*1\s*,\s*("[^"\\]*(?:\\.[^"\\]*)*")\s*\]\)/g
const STRING_OR_BRACKET = /"[^"\\]*(?:\\.[^"\\]*)*"|[[\]{}]/g

/** The object or array at the start of `text`, whatever follows it. */
function leadingJson(text) {
  let depth = 0
  for (const { 0: token, index } of text.matchAll(STRING_OR_BRACKET)) {
    if (token === '{' || token === '[') depth++
    if (token === '}' || token === ']') depth--
    if (depth === 0) return JSON.parse(text.slice(0, index + 1))
  }
  throw new Error('the embedded data is cut short')
}

/**
 * The object or array called `name` in a page's scripts. Next.js cuts its data into strings at any
 * point, so those are joined before the search.
 */
export function findEmbeddedJson(html, name) {
  const scripts = load(html)('script').text()
  const flight = [...scripts.matchAll(FLIGHT_CHUNK)].map(([, chunk]) => JSON.parse(chunk)).join('')
  const label = new RegExp(`"${name}"\\s*:\\s*(?=[[{])`)
  for (const text of [flight, scripts]) {
    const found = label.exec(text)
    if (found) return leadingJson(text.slice(found.index + found[0].length))
  }
  throw new Error(`the page holds no ${name}`)
}
