import { scriptedLeague } from '../stand-in/index.js'
import { expect, test } from './fixtures.js'
import { cardOf, leafsNight, openCard, shoot } from './gamesPage.js'

const OFFLINE_BAR = /^Offline — showing data from \d{1,2}:\d\d/
const API = /\/(meta|teams|games)\b/
const MINUTE_MS = 60_000

async function watchSniper(page, serve) {
  const { league, game, sniper } = leafsNight()
  shoot(game, sniper, 3)
  const stack = await serve(league)
  const card = await openCard(page, stack, game)
  await expect(card.sog(sniper)).toHaveText('3')
  return { game, sniper, stack, card }
}

test('acceptance 10: in airplane mode the data stays, under the bar', async ({ page, serve }) => {
  const crashes = []
  page.on('pageerror', (error) => crashes.push(error))
  await page.clock.install()
  const { game, sniper, card } = await watchSniper(page, serve)

  await page.context().setOffline(true)
  await page.clock.fastForward(30_000)
  await expect(page.getByText(OFFLINE_BAR)).toBeVisible()
  await expect(card.sog(sniper)).toHaveText('3')
  await page.clock.fastForward(2 * MINUTE_MS)
  await expect(card.head).toContainText('Stale · 2 min')

  game.shot(sniper)
  await page.context().setOffline(false)
  await expect(card.sog(sniper)).toHaveText('4')
  await expect(page.getByText(OFFLINE_BAR)).toHaveCount(0)
  await expect(card.head).not.toContainText('Stale')
  expect(crashes).toEqual([])
})

test('the app starts from its cache when the server is out of reach', async ({ page, serve }) => {
  const { sniper, card } = await watchSniper(page, serve)
  await page.route(API, (route) => route.abort())
  await page.routeWebSocket(/socket\.io/, (socket) => socket.close())
  await page.reload()
  await expect(page.getByText(OFFLINE_BAR)).toBeVisible()
  await expect(card.sog(sniper)).toHaveText('3')
})

test('a damaged cache starts clean', async ({ page, serve }) => {
  const { card } = await watchSniper(page, serve)
  await card.close()
  await page.addInitScript(() => {
    const damage = ['{"byId":', '[]', '{"days":null,"list":4,"today":{}}', 'null']
    Object.keys(localStorage).forEach((key, index) => localStorage.setItem(key, damage[index % 4]))
  })
  await page.reload()
  // Only on a clean start does the night's one game open by itself again.
  await expect(card.head).toHaveAttribute('aria-expanded', 'true')
  await expect(card.head).toContainText('3 SOG')
})

test('after a server restart the app ends up right, without a tap', async ({ page, serve }) => {
  const { game, sniper, stack, card } = await watchSniper(page, serve)
  await stack.stop()
  game.goal(sniper)
  await stack.start()
  await expect(card.sog(sniper)).toHaveText('4', { timeout: 60_000 })
  await expect(card.sslg(sniper)).toHaveText('0')

  // Only a room joined again can bring this one.
  await page.route(API, () => {})
  game.shot(sniper)
  await expect(card.sog(sniper)).toHaveText('5')
})

test('a server that refuses gets a retry button above the data', async ({ page, serve }) => {
  await page.clock.install()
  const { sniper, card } = await watchSniper(page, serve)
  await page.route('**/games?*', (route) => route.fulfill({ status: 500 }))
  await page.clock.fastForward(15_000)
  const retry = page.getByRole('button', { name: 'Retry' })
  await expect(retry).toBeVisible()
  await expect(card.sog(sniper)).toHaveText('3')

  await retry.click()
  await page.unrouteAll()
  await expect(retry).toHaveCount(0)
})

for (const minutes of [10, -10]) {
  test(`a phone ${minutes} minutes out judges staleness rightly`, async ({ page, serve }) => {
    await page.clock.install({ time: Date.now() + minutes * MINUTE_MS })
    const { card } = await watchSniper(page, serve)
    await expect(card.head).not.toContainText('Stale')
    await page.context().setOffline(true)
    await page.clock.fastForward(1.5 * MINUTE_MS)
    await expect(card.head).toContainText('Stale · 1 min')
  })
}

for (const timezoneId of ['America/Vancouver', 'Europe/Berlin', 'Australia/Sydney']) {
  test.describe(timezoneId, () => {
    test.use({ timezoneId })

    test('has the same slate, with its own start times', async ({ page, serve }) => {
      const league = scriptedLeague()
      const game = league.addGame({ away: 'BOS', home: 'TOR' })
      const stack = await serve(league)
      await page.goto(stack.url)
      const { head } = cardOf(page, game)
      await expect(head).toBeVisible()

      const { date, startTime } = (await stack.get(`/games/${game.id}`)).game
      // Asked of the browser, whose zone rules may be newer than Node's.
      const written = (...args) =>
        page.evaluate(([time, format]) => new Date(time).toLocaleString('en-US', format), args)
      await expect(head).toContainText(await written(startTime, { timeStyle: 'short' }))
      await expect(page.getByRole('tab', { name: /Today/ })).toContainText(
        await written(date, { month: 'short', day: 'numeric', timeZone: 'UTC' }),
      )
    })
  })
}

test('the date strip moves on when the day turns over', async ({ page, serve }) => {
  const { league, game: tonight } = leafsNight()
  const tomorrow = league.addGame({ away: 'EDM', home: 'VAN', day: 1 })
  await page.clock.install()
  await page.goto((await serve(league)).url)
  await expect(cardOf(page, tonight).head).toBeVisible()

  // The server has no clock to wind on, so its replies are made to name the next day.
  await page.route(API, async (route) => {
    const response = await route.fetch()
    await route.fulfill({ response, json: { ...(await response.json()), today: league.date(1) } })
  })
  await page.clock.fastForward(15_000)
  await expect(cardOf(page, tomorrow).head).toBeVisible()
  await page.getByRole('tab', { name: 'Yesterday' }).click()
  await expect(cardOf(page, tonight).head).toBeVisible()
})

test('start times follow a phone that moves to another zone', async ({ page, serve }) => {
  const league = scriptedLeague()
  const game = league.addGame({ away: 'BOS', home: 'TOR', startTime: '2099-01-15T00:00:00Z' })
  const devTools = await page.context().newCDPSession(page)
  const moveTo = (timezoneId) => devTools.send('Emulation.setTimezoneOverride', { timezoneId })
  const setVisibility = (value) =>
    page.evaluate((value) => {
      Object.defineProperty(document, 'visibilityState', { value, configurable: true })
      document.dispatchEvent(new Event('visibilitychange'))
    }, value)
  await moveTo('Europe/Berlin')
  const stack = await serve(league)
  await page.goto(stack.url)
  const { head } = cardOf(page, game)
  await expect(head).toContainText(/1:00\sAM/)

  await setVisibility('hidden')
  await moveTo('Asia/Tokyo')
  // A real journey outlasts the server's next reading of the day.
  const lastUpdated = async () => (await stack.get(`/games/${game.id}`)).game.lastUpdated
  await expect.poll(lastUpdated).not.toBe(await lastUpdated())
  await setVisibility('visible')
  await expect(head).toContainText(/9:00\sAM/)
})
