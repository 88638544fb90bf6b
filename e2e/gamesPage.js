// The Games tab as the browser tests see it.
import { scriptedLeague } from '../stand-in/index.js'
import { expect } from './fixtures.js'

/** Boston at Toronto, halfway through the first period, with no shot yet. */
export function leafsNight(options) {
  const league = scriptedLeague(options)
  const game = league.addGame({ away: 'BOS', home: 'TOR', type: options?.phase }).at(1, '10:00')
  return { league, game, sniper: league.player('TOR', 'RW1'), rival: league.player('BOS', 'C1') }
}

const MATCHUPS = [
  'BOS TOR',
  'EDM VAN',
  'NYR CAR',
  'STL BUF',
  'DAL MTL',
  'COL FLA',
  'PIT WPG',
  'LAK SJS',
]

/** Up to eight games at the same point, with Boston at Toronto first. */
export function liveNight(count) {
  const league = scriptedLeague()
  const games = MATCHUPS.slice(0, count).map((matchup) => {
    const [away, home] = matchup.split(' ')
    return league.addGame({ away, home }).at(1, '10:00')
  })
  return { league, games }
}

export function shoot(game, player, count) {
  for (let shot = 0; shot < count; shot += 1) game.shot(player)
}

export function cardOf(page, game) {
  const part = (name) => page.getByTestId(`${name}-${game.id}`)
  const ofPlayer = (name) => (player) => page.getByTestId(`${name}-${game.id}-${player.id}`)
  const badge = (name) => (teamId) => page.getByTestId(`${name}-${game.id}-${teamId}`)
  const head = part('game')
  // A night's only game opens by itself.
  async function setOpen(isOpen) {
    if ((await head.getAttribute('aria-expanded')) !== String(isOpen)) await head.click()
  }
  return {
    head,
    open: () => setOpen(true),
    close: () => setOpen(false),
    stickyHead: part('sticky'),
    goalLine: part('goal-line'),
    meter: part('meter'),
    pp: badge('pp'),
    en: badge('en'),
    row: ofPlayer('skater'),
    goalie: ofPlayer('goalie'),
    sog: ofPlayer('sog'),
    sslg: ofPlayer('sslg'),
  }
}

export async function openCard(page, stack, game) {
  await page.goto(stack.url)
  const card = cardOf(page, game)
  await card.open()
  return card
}

export const scrollGamesTo = (page, top) =>
  page.getByTestId('games-list').evaluate((list, y) => {
    list.scrollTop = y
  }, top)

/** Lets a test wait for a room, or cut the app's socket and keep it cut. */
export async function tapSocket(page) {
  const open = []
  const sent = []
  let isCut = false
  await page.routeWebSocket(/socket\.io/, (socket) => {
    if (isCut) return socket.close()
    const server = socket.connectToServer()
    socket.onMessage((message) => {
      sent.push(message)
      server.send(message)
    })
    open.push(socket)
  })
  return {
    joined: (room) => expect.poll(() => sent.join()).toContain(room),
    async cut() {
      isCut = true
      await Promise.all(open.map((socket) => socket.close()))
    },
  }
}

/** Every request of the app to its server, and none for the page itself. */
export const isApi = ({ pathname }) =>
  /^\/(meta|teams|games|leaders|players|standings)\b/.test(pathname)

/** No installed clock reaches a request's own timeout, so that is cut to a twentieth. */
export async function hangRequests(page) {
  function shortenTimeouts() {
    const { send } = XMLHttpRequest.prototype
    XMLHttpRequest.prototype.send = function (body) {
      this.timeout /= 20
      send.call(this, body)
    }
  }
  await page.route(isApi, () => {})
  await page.addInitScript(shortenTimeouts)
  await page.evaluate(shortenTimeouts)
}

/** Winds an installed clock on in steps, so that each timer can set the next, until `locator` shows. */
export const windOnUntil = (page, locator) =>
  expect(async () => {
    await page.clock.fastForward(5000)
    expect(await locator.isVisible()).toBe(true)
  }).toPass({ intervals: [200], timeout: 60_000 })

/** "7:42": a moment in the browser's own zone. */
export const timeOnPhone = (page, moment) =>
  page.evaluate((time) => new Date(time).toLocaleTimeString().match(/\d+:\d\d/)[0], moment)
