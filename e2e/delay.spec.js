import { expect, test } from './fixtures.js'
import { cardOf, leafsNight } from './gamesPage.js'

const chip = (page) => page.getByTestId('delay-chip').filter({ visible: true })
const button = (page, name) => page.getByRole('button', { name, exact: true }).last()

async function chooseDelay(page, seconds) {
  await chip(page).click()
  await page.getByTestId(`delay-${seconds}`).click()
  await button(page, 'Close').click()
}

test('with a 30 s delay an overtime winner is on no screen for 30 s, and then on all', async ({
  page,
  context,
  serve,
}) => {
  test.slow()
  const { league, game, sniper } = leafsNight()
  // With a second game, the first is not opened for the fan.
  league.addGame({ away: 'EDM', home: 'COL' })
  league.history(sniper, [{ sog: 2 }], { endingOn: -3 })
  game.shot(sniper)
  game.at(4, '03:00')
  const { url } = await serve(league)
  const his = `/app/players/${sniper.id}`
  await page.goto(url + his)
  await page.getByTestId('target-2').click()
  await chooseDelay(page, 30)

  const text = (testId, hasText) => (tab) => tab.getByTestId(testId).filter({ hasText })
  const row = (name) => `${name}-${game.id}-${sniper.id}`
  const score = `score-${game.id}-home`
  const standing = `standing-${game.homeId}`
  const screens = [
    {
      path: '/',
      before: text(score, '0'),
      spoilers: [
        text(score, '1'),
        text(`mine-${sniper.id}`, 'reached'),
        text('app-message', sniper.name),
      ],
    },
    {
      path: '/',
      async meanwhile(tab) {
        await tab.reload()
        await cardOf(tab, game).open()
      },
      before: text(`mine-${sniper.id}`, 'needs 1'),
      spoilers: [text(score, '1'), text(`game-${game.id}`, 'Final'), text(row('sog'), '2')],
    },
    {
      path: '/app/leaders',
      meanwhile: (tab) => tab.getByRole('tab', { name: 'Today' }).click(),
      before: (tab) => tab.getByTestId(row('leader')),
      spoilers: [(tab) => tab.getByTestId(row('leader')).and(tab.getByLabel('2 shots'))],
    },
    {
      path: his,
      before: text('season-figures', /^1GP0G/),
      spoilers: [
        // The count gives way to the sentence as soon as the game is in his log.
        (tab) => text('tonight-count', '2')(tab).or(tab.getByText('he had 2 shots')),
        text('season-figures', /^2GP1G/),
        (tab) => tab.getByTestId(`bar-${game.id}`),
      ],
    },
    { path: '/app/standings', before: text(standing, 'L1'), spoilers: [text(standing, 'W1')] },
    {
      path: `/app/games/${game.id}/share`,
      meanwhile: (tab) => tab.reload(),
      before: text('share-card', 'OT'),
      spoilers: [text('share-card', 'Final')],
    },
  ]
  const tabs = []
  for (const { path, before } of screens) {
    const tab = await context.newPage()
    await tab.goto(url + path)
    await expect(before(tab)).toBeVisible()
    await expect(chip(tab)).toContainText('30 s')
    tabs.push(tab)
  }

  const scoredAt = performance.now()
  game.goal(sniper)
  game.finish()
  async function expectToWait(spoiler) {
    await spoiler.waitFor({ state: 'attached', timeout: 90_000 })
    expect(performance.now() - scoredAt, String(spoiler)).toBeGreaterThanOrEqual(30_000)
  }
  await Promise.all(
    screens.flatMap(({ meanwhile, spoilers }, index) => [
      meanwhile?.(tabs[index]),
      ...spoilers.map((find) => expectToWait(find(tabs[index]))),
    ]),
  )
})

test('raising the delay goes back in time, and lowering it catches up with no message', async ({
  page,
  serve,
}) => {
  const { league, game, sniper } = leafsNight()
  game.shot(sniper)
  const { url } = await serve(league)
  await page.goto(`${url}/app/players/${sniper.id}`)
  await page.getByTestId('target-2').click()
  await page.goto(url)
  const card = cardOf(page, game)
  await expect(card.sog(sniper)).toHaveText('1')
  await expect(chip(page)).toHaveAccessibleName('Match my TV, no delay')
  game.goal(sniper)
  await expect(card.sog(sniper)).toHaveText('2')
  await expect(page.getByTestId('app-message')).toContainText(sniper.name)
  await expect(page.getByTestId('app-message')).toHaveCount(0)

  await chip(page).click()
  await expect(button(page, '5 seconds shorter')).toBeDisabled()
  await page.getByTestId('delay-90').click()
  await button(page, '5 seconds longer').click()
  await button(page, 'Close').click()
  await expect(chip(page)).toContainText('95 s')
  await expect(card.sog(sniper)).toHaveText('1')

  await chooseDelay(page, 0)
  await expect(card.sog(sniper)).toHaveText('2')
  await expect(page.getByTestId(`mine-${sniper.id}`)).toContainText('reached')
  expect(await page.getByTestId('app-message').count()).toBe(0)
})

test('the game clock measures the delay, and its sheet tells no score', async ({ page, serve }) => {
  const { league, game, sniper } = leafsNight()
  const { url } = await serve(league)
  // The first reading has been on the server for a minute when the sheet opens.
  const heldSince = Date.now() - 60_000
  const reading = { period: 1, periodType: 'REG', clock: '10:20', heldSince: new Date(heldSince) }
  await page.route('**/clock', (route) => route.fulfill({ json: { reading } }), { times: 1 })
  game.at(1, '10:00', { running: false }).goal(sniper)
  await page.goto(`${url}/app/delay`)
  const tap = page.getByTestId('delay-tap')
  const value = page.getByTestId('delay-value')
  await expect(tap).toContainText('10:20 · 1st')
  await expect(page.getByLabel('BOS at TOR', { exact: true })).toHaveText('BOSatTOR')

  await tap.click()
  await expect(page.getByText('Matched')).toBeVisible()
  const seconds = parseInt(await value.textContent())
  expect(seconds).toBeGreaterThanOrEqual(60)
  expect(seconds).toBeLessThanOrEqual((Date.now() - heldSince) / 1000 + 5)

  await button(page, 'Measure again').click()
  await expect(page.getByText('Waiting for the clock')).toBeVisible()
  game.at(1, '09:40', { running: true })
  await expect(tap).toContainText('9:40 · 1st')
  await button(page, 'My TV is already past it').click()
  await expect(page.getByText('you need no delay')).toBeVisible()
  await expect(value).toHaveText('Off')
})

test('a TV already past an old reading waits for the next, and keeps its delay', async ({
  page,
  serve,
}) => {
  const readingOf = (clock, age) => ({
    period: 1,
    periodType: 'REG',
    clock,
    heldSince: new Date(Date.now() - age),
  })
  let reading = readingOf('10:20', 60_000)
  await page.route('**/clock', (route) => route.fulfill({ json: { reading } }))
  await page.goto(`${(await serve(leafsNight().league)).url}/app/delay`)
  const tap = page.getByTestId('delay-tap')
  await expect(tap).toContainText('10:20 · 1st')
  await page.getByTestId('delay-30').click()

  await Promise.all([
    page.waitForResponse('**/clock'),
    button(page, 'My TV is already past it').click(),
  ])
  await expect(page.getByText('Waiting for the clock')).toBeVisible()
  reading = readingOf('10:00', 0)
  await expect(tap).toContainText('10:00 · 1st')
  await expect(page.getByTestId('delay-value')).toHaveText('30 s')
})
