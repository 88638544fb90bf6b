import { DateTime } from 'luxon'
import { createStream, escapeHtml, flightScripts, simulatedPage } from './html.js'

const CODES = { NSH: 'NAS', WSH: 'WAS' }

export const puckpediaCode = (abbrev) => CODES[abbrev] ?? abbrev

const slugOf = ({ firstName, lastName }) =>
  escapeHtml(encodeURIComponent(`${firstName} ${lastName}`.toLowerCase().replaceAll(' ', '-')))

function tile(player) {
  if (!player) return '<div class="empty"></div>'
  const slug = slugOf(player)
  const digits = [...String(player.number ?? '')].map((digit) => `<img alt="${escapeHtml(digit)}">`)
  return (
    `<a href="/player/${slug}"><div id="jersey-number-${slug}">${digits.join('')}</div>` +
    `<div id="player-name-${slug}"><div>${escapeHtml(player.lastName)}</div></div></a>`
  )
}

const columnOf = (rows, index) => rows.map((row) => row[index])

/** `columns` maps each heading to its players. Every other tile is sent late. */
function grid(name, columns, stream) {
  const headings = Object.keys(columns).map((heading) => `<div>${heading}</div>`)
  const place = (player, line) => (line % 2 === 0 ? stream.segment(tile(player)) : tile(player))
  const tiles = Object.values(columns).map((players) => `<div>${players.map(place).join('')}</div>`)
  return (
    `<div id="nhl-${name}-tiles"><div id="nhl-${name}-titles">${headings.join('')}</div>` +
    `<div class="grid grid-cols-3">${tiles.join('')}</div></div>`
  )
}

/** Repeats the top players' names outside the grids, where a careless reader would count them. */
function specialTeams(units) {
  const link = (player) =>
    `<a id="player-name-${slugOf(player)}" href="/player/${slugOf(player)}">${escapeHtml(player.lastName)}</a>`
  const sections = units.map(
    (unit, index) =>
      `<h3>Powerplay ${index + 1}</h3><div>${unit.filter(Boolean).map(link).join('')}</div>`,
  )
  return `<div id="special-teams">${sections.join('')}</div>`
}

function lastUpdated(date) {
  if (!date) return ''
  const time = DateTime.fromJSDate(date, { zone: 'America/New_York' }).setLocale('en-US')
  return `<p>Last Updated: <!-- -->${time.toFormat('LLL d, h:mm a')}<!-- --> ET</p>`
}

/** A team's lines. Each player is `{ firstName, lastName, number }`, or null for an empty tile. */
export function depthChartPage({ forwards, pairs, goalies, updatedAt }) {
  const stream = createStream()
  const [LW, C, RW] = [0, 1, 2].map((index) => columnOf(forwards, index))
  const [LD, RD] = [0, 1].map((index) => columnOf(pairs, index))
  const units = forwards.slice(0, 2).map((line, index) => [...line, ...(pairs[index] ?? [])])
  const chart =
    grid('forward', { LW, C, RW }, stream) +
    grid('nonforward', { LD, RD, G: goalies }, stream) +
    specialTeams(units)
  const main = stream.suspense(chart, '<div>Loading…</div>')
  return simulatedPage(
    'Depth chart',
    `${lastUpdated(updatedAt)}<main>${main}</main>${stream.flush()}`,
  )
}

/** Each game is `{ gameId, home, away }`, and each side `{ code, lastName, status }`. */
export function startingGoaliesPage(games) {
  const side = ({ code, lastName, status }) => ({
    team: { short: code },
    goalie: lastName ? { lastName, status } : null,
  })
  const matchupSummaries = games.map(({ gameId, home, away }) => ({
    game: { id: String(gameId) },
    home: side(home),
    away: side(away),
  }))
  return simulatedPage('Starting goalies', flightScripts({ matchupSummaries }))
}

export const challengePage = () =>
  simulatedPage('Just a moment...', '<script>window._cf_chl_opt = {}</script>')
