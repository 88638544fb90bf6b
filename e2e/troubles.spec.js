// Every screen that has an address, under each kind of trouble.
import { createRequire } from 'node:module'

import { expect, test } from './fixtures.js'
import {
  cardOf,
  hangRequests,
  isApi,
  leafsNight,
  shoot,
  tapSocket,
  windOnUntil,
} from './gamesPage.js'

// Playwright loads the app's files as CommonJS.
const require = createRequire(import.meta.url)
const firstRelease = require('../app/testing/firstReleaseStorage.json')
const { linking } = require('../app/src/navigation/linking.js')
const { Tabs, ...pushed } = linking.config.screens
const SCREENS = { ...Tabs.screens, ...pushed }
/** Something that each screen without a game shows in any trouble. */
const WITHOUT_A_GAME = {
  Players: (page) => page.getByTestId(/^player-\d/),
  Standings: (page) => page.getByText('Eastern Conference'),
  Guide: (page) => page.getByTestId('guide-sample'),
  Settings: (page) => page.getByText('Favourite team'),
  Delay: (page) => page.getByText('See every goal on your TV first'),
}
const UNTRUE_TONIGHT =
  /No (shots|hot shooters|goals|games|live games)\b|Nobody is on a goal streak|delayed|answered 500/

const shown = (locator) => locator.filter({ visible: true })
const visitor =
  (page, { url }, params) =>
  (path) =>
    page.goto(`${url}/${path.replace(/:(\w+)/, (_, name) => params[name])}`)
const failing = (match) => (standIn) => standIn.failWith('serverError', { match })

const cutOff =
  (spoilRequests) =>
  async ({ page, socket }) => {
    await spoilRequests(page)
    await socket.cut()
    await page.clock.fastForward(70_000)
  }

async function breakLeague({ stack, game, sniper }, match) {
  failing(match)(stack.standIn)
  game.shot(sniper)
  await expect
    .poll(() => stack.get(`/games/${game.id}`))
    .toMatchObject({ game: { arePlaysDelayed: true } })
}

/** `bar` is the test id of the notice that every screen must have. */
const TROUBLES = {
  'the plays failing': { warns: true, begin: (night) => breakLeague(night, /play-by-play/) },
  'the league down': { bar: 'league-bar', warns: true, begin: (night) => breakLeague(night, /v1/) },
  'the phone offline': {
    bar: 'offline-bar',
    warns: true,
    begin: cutOff((page) => page.route(isApi, (route) => route.abort())),
  },
  'requests hanging': { bar: 'offline-bar', warns: true, begin: cutOff(hangRequests) },
  'the season loading': { bar: 'season-bar', isPastUnread: true },
}

for (const [trouble, { bar, warns, begin, isPastUnread }] of Object.entries(TROUBLES)) {
  test(`every screen tells of ${trouble}`, async ({ page, serve }) => {
    test.slow()
    page.setDefaultTimeout(30_000)
    const { league, game, sniper, rival } = leafsNight()
    const past = [sniper, rival].flatMap((player, side) =>
      league.history(player, [{ sog: 4, goals: 1 }], { endingOn: -4 - side }),
    )
    shoot(game, sniper, 3)
    game.goal(sniper)
    game.shot(rival)
    const prepare = isPastUnread
      ? failing(new RegExp(past.map(({ id }) => id).join('|')))
      : undefined
    const stack = await serve(league, { prepare })
    const progress = { gamesToRead: isPastUnread ? past.length : 0 }
    await expect.poll(() => stack.get('/meta')).toMatchObject({ progress })

    const params = { gameId: game.id, playerId: sniper.id, date: league.today }
    const visit = visitor(page, stack, params)
    await page.clock.install()
    const socket = await tapSocket(page)
    await visit(SCREENS.Games)
    await expect(cardOf(page, game).sog(sniper)).toHaveText('4')
    for (const name of ['Players', 'Standings']) {
      await page.getByRole('tab', { name }).click()
      await expect(WITHOUT_A_GAME[name](page).first()).toBeVisible()
    }
    await page.getByRole('tab', { name: 'Leaders' }).click()
    await shown(page.getByTestId(`star-${sniper.id}`)).click()
    await page.getByRole('tab', { name: 'Games' }).click()
    const myRow = page.getByTestId(`mine-${sniper.id}`)
    await expect(myRow).toBeVisible()
    await expect(page.getByTestId('game-warning')).toHaveCount(0)

    await begin?.({ page, socket, stack, game, sniper })
    if (warns) await expect(myRow.getByTestId('game-warning')).toBeVisible()
    for (const [name, path] of Object.entries(SCREENS)) {
      await test.step(name, async () => {
        await visit(path)
        if (bar) await windOnUntil(page, shown(page.getByTestId(bar)))
        const content = WITHOUT_A_GAME[name]?.(page)
        if (content) return expect(shown(content).first()).toBeVisible()
        if (warns) await expect(shown(page.getByTestId('game-warning')).first()).toBeVisible()
        await expect(shown(page.getByRole('progressbar'))).toHaveCount(0)
        await expect(shown(page.getByText(UNTRUE_TONIGHT))).toHaveText([])
      })
    }
  })
}

/** Runs in the page, and gives the PNG that it stored. */
function saveAsFirstReleaseDid(fileUri) {
  const png = document.createElement('canvas').toDataURL()
  const request = indexedDB.open('share-cards')
  request.onupgradeneeded = () => request.result.createObjectStore('files')
  return new Promise((resolve) => {
    request.onsuccess = () => {
      const transaction = request.result.transaction('files', 'readwrite')
      transaction.objectStore('files').put(png, fileUri)
      transaction.oncomplete = () => resolve(png)
    }
  })
}

test('every screen opens offline on what version 1.0 saved', async ({ page, serve }) => {
  test.slow()
  const saved = (name) => JSON.parse(firstRelease[`cache:${name}`])
  const [{ gameId, playerId, name: sniperName }] = saved('leaders').list
  const visit = visitor(page, await serve(leafsNight().league), {
    gameId,
    playerId,
    date: saved('meta').today,
  })
  const surname = sniperName.split(' ').at(-1)
  const held = {
    ...WITHOUT_A_GAME,
    ShareMyPlayers: () => page.getByText('Nothing to share yet'),
  }
  await page.route(isApi, (route) => route.abort())
  await page.routeWebSocket(/socket\.io/, (socket) => socket.close())
  await page.addInitScript((storage) => Object.assign(localStorage, storage), firstRelease)

  for (const [name, path] of Object.entries(SCREENS)) {
    await test.step(name, async () => {
      await visit(path)
      await expect(shown(page.getByTestId('offline-bar'))).toBeVisible()
      await expect.soft(shown(held[name]?.(page) ?? page.getByText(surname)).first()).toBeVisible()
      const broken = /undefined|NaN|null|went wrong|can’t be shown/
      await expect.soft(shown(page.getByText(broken))).toHaveText([])
      await expect.soft(shown(page.getByLabel(broken))).toHaveText([])
    })
  }

  const [{ fileUri }] = Object.values(
    JSON.parse(JSON.parse(firstRelease['persist:shareCards']).entities),
  )
  const png = await page.evaluate(saveAsFirstReleaseDid, fileUri)
  await visit(SCREENS.Settings)
  await page.getByText('BOS 0 – 1 TOR').click()
  await expect(page.getByTestId('saved-picture').locator('img')).toHaveAttribute('src', png)
})
