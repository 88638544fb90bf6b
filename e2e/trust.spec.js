import { scriptedLeague } from '../stand-in/index.js'
import { expect, test } from './fixtures.js'
import {
  cardOf,
  hangRequests,
  isApi,
  leafsNight,
  openCard,
  shoot,
  tapSocket,
  timeOnPhone,
  windOnUntil,
} from './gamesPage.js'

const tab = (page, name) => page.getByRole('tab', { name, exact: true })
const shown = (page, testId) => page.getByTestId(testId).filter({ visible: true }).last()
const failing = (match) => (standIn) => standIn.failWith('serverError', { match })
const MINUTE_MS = 60_000

test('with the plays unread at 1–0, nothing says that nobody has shot', async ({ page, serve }) => {
  const { league, game, sniper } = leafsNight()
  league.addGame({ away: 'EDM', home: 'VAN' })
  game.goal(sniper)
  const stack = await serve(league, { prepare: failing(/play-by-play/) })
  await page.goto(stack.url)
  await expect(cardOf(page, game).head.getByTestId('game-warning')).toBeVisible()
  await expect(page.getByText('No hot shooters yet')).toHaveCount(0)

  await tab(page, 'Leaders').click()
  await expect(shown(page, 'game-warning')).toContainText('BOS @ TOR')
  await expect(page.getByText('No shots on goal yet')).toHaveCount(0)

  await page.goto(`${stack.url}/app/games/${game.id}/share`)
  const picture = page.getByTestId('share-card')
  await expect(picture.getByTestId('game-warning')).toContainText('behind')
  await expect(picture).toContainText('The shooters aren’t known yet')

  stack.standIn.heal()
  await expect(picture).toContainText(sniper.name)
  await expect(picture.getByTestId('game-warning')).toHaveCount(0)
})

test('Shots does not call a team shotless whose only shot is unread', async ({ page, serve }) => {
  const { league, game, sniper, rival } = leafsNight()
  game.shot(sniper)
  const stack = await serve(league)
  await page.goto(`${stack.url}/app/games/${game.id}/shots`)
  await tab(page, 'BOS').click()
  await expect(page.getByTestId('shots-shooters')).toContainText('No shots yet.')
  failing(/play-by-play/)(stack.standIn)
  game.shot(rival)
  await expect(page.getByTestId('shots-shooters')).toContainText('Not known yet.')
})

test('a lineup is not promised while the state of its source is unknown', async ({
  page,
  serve,
}) => {
  const league = scriptedLeague()
  const game = league.addGame({ away: 'BOS', home: 'TOR' })
  await page.route('**/meta', (route) => route.fulfill({ status: 500, json: {} }))
  await page.goto(`${(await serve(league)).url}/app/games/${game.id}/lineup`)
  await expect(page.getByText('The lineup isn’t known.')).toBeVisible()
  await page.unroute('**/meta')
  await expect(page.getByText('Lineup not yet released.')).toBeVisible()
})

for (const [trouble, begin] of [
  ['offline', (page) => page.context().setOffline(true)],
  ['with requests hanging', (page) => page.route(isApi, () => {})],
]) {
  test(`a card opened again ${trouble} gives its rows' own time`, async ({ page, serve }) => {
    const { league, game, sniper } = leafsNight()
    shoot(game, sniper, 6)
    const socket = await tapSocket(page)
    const card = await openCard(page, await serve(league), game)
    await expect(card.sog(sniper)).toHaveText('6')
    // A closed card has its rows fetched once more, for the next tap. These are dated long ago.
    const lastUpdated = new Date(Date.now() - 17 * MINUTE_MS).toISOString()
    await page.route(
      `**/games/${game.id}`,
      async (route) => {
        const json = await (await route.fetch()).json()
        await route.fulfill({ json: { ...json, game: { ...json.game, lastUpdated } } })
      },
      { times: 1 },
    )
    await Promise.all([page.waitForResponse(`**/games/${game.id}`), card.close()])
    await socket.joined('leave')
    shoot(game, sniper, 6)
    await expect(card.head).toHaveAccessibleName(/with 12 shots/)

    await begin(page)
    await card.head.click()
    await expect(card.sog(sniper)).toHaveText('6')
    await expect(shown(page, 'game-warning')).toContainText(
      new RegExp(`rows are from .*${await timeOnPhone(page, lastUpdated)}`),
    )
  })
}

test('hanging requests bring the offline bar, after a restart too', async ({ page, serve }) => {
  const league = scriptedLeague()
  const startTime = new Date(Date.now() + MINUTE_MS).toISOString()
  const game = league.addGame({ away: 'BOS', home: 'TOR', startTime })
  await page.clock.install()
  const socket = await tapSocket(page)
  await page.goto((await serve(league)).url)
  const { head } = cardOf(page, game)
  await expect(head).toBeVisible()
  await tab(page, 'Leaders').click()
  await expect(page.getByText('No live games right now.')).toBeVisible()
  await tab(page, 'Games').click()

  await hangRequests(page)
  await socket.cut()
  await windOnUntil(page, shown(page, 'offline-bar'))
  await page.reload()
  await windOnUntil(page, shown(page, 'offline-bar'))
  await page.clock.fastForward(2 * MINUTE_MS)
  await expect(shown(page, 'game-warning')).toContainText(/may have started/i)

  await tab(page, 'Leaders').click()
  await expect(page.getByText('The shooters are not known yet.')).toBeVisible()
})

test('the reason comes with the stale mark, in a fan’s words', async ({ page, serve }) => {
  const { league, game } = leafsNight()
  await page.clock.install()
  const stack = await serve(league)
  await expect.poll(() => stack.get('/meta')).toMatchObject({ progress: { gamesToRead: 0 } })
  const card = await openCard(page, stack, game)
  stack.standIn.failWith('serverError')
  await expect.poll(async () => (await stack.get('/meta')).leagueProblem).not.toBeNull()

  // The server has no clock to wind on, so its replies are dated a minute ahead.
  await page.route(isApi, async (route) => {
    const response = await route.fetch()
    const date = new Date(Date.now() + 65_000).toUTCString()
    await route.fulfill({ response, headers: { ...response.headers(), date } })
  })
  await page.clock.fastForward(65_000)
  await expect(card.head).toContainText('Stale · 1 min')
  await expect(shown(page, 'league-bar')).toContainText('The league isn’t answering')
  await expect(page.getByText(/answered 500|delayed/)).toHaveCount(0)
})

test('standings that fail at a first start mend by themselves', async ({ page, serve }) => {
  const stack = await serve(leafsNight().league, { prepare: failing(/standings/) })
  await expect.poll(() => stack.get('/teams')).toHaveProperty('teams')
  await page.goto(`${stack.url}/app/standings`)
  await expect(page.getByText('Still waiting for this from the league.')).toBeVisible()

  stack.standIn.heal()
  await expect(page.getByTestId('standings-E')).toBeVisible({ timeout: 60_000 })
  await expect(page.getByText('Other teams')).toHaveCount(0)
  await tab(page, 'Players').click()
  await page.getByRole('button', { name: /^Filter by team/ }).click()
  await expect(page.getByText('Anaheim Ducks', { exact: true })).toBeVisible()
})

test('old standings say their age', async ({ page, serve }) => {
  await page.clock.install()
  await page.goto(`${(await serve(scriptedLeague())).url}/app/standings`)
  await expect(page.getByText(/^Updated \d+:\d\d/)).toBeVisible()
  await page.context().setOffline(true)
  await page.clock.fastForward(120 * MINUTE_MS)
  await expect(page.getByTestId('old-standings')).toContainText(/are from .*\d:\d\d/)
})
