import { expect, test } from './fixtures.js'
import { leafsNight, openCard, shoot } from './gamesPage.js'

const tab = (page, name) => page.getByRole('tab', { name })

test('an open card is as it was left, after a visit to a player', async ({ page, serve }) => {
  const { league, game, sniper } = leafsNight()
  game.shot(sniper)
  const card = await openCard(page, await serve(league), game)
  await card.row(sniper).click()
  await expect(page.getByTestId('tonight')).toBeVisible()
  // A list that loses its size draws all its rows, and takes its cards to be scrolled past.
  await expect(page.getByTestId('games-list')).not.toHaveJSProperty('clientHeight', 0)

  game.shot(sniper)
  await expect(page.getByTestId('tonight-count')).toHaveText('2')
  await page.getByRole('button', { name: 'Back' }).click()
  await expect(card.sog(sniper)).toHaveText('2')
  await expect(card.stickyHead).toHaveCount(0)
})

test('a hidden tab rests, is out of the keyboard’s reach, and catches up', async ({
  page,
  serve,
}) => {
  const { league, game, sniper } = leafsNight()
  game.shot(sniper)
  const card = await openCard(page, await serve(league), game)
  await expect(card.sog(sniper)).toHaveText('1')
  await tab(page, 'Leaders').click()
  const leader = page.getByTestId(`leader-${game.id}-${sniper.id}`)
  await expect(leader).toHaveAccessibleName(/1 shot,/)

  shoot(game, sniper, 2)
  await expect(leader).toHaveAccessibleName(/3 shots/)
  await expect(card.head).toHaveAttribute('aria-label', /Leafs 0 on 1 shot,/)
  await card.head.evaluate((head) => head.focus())
  await expect(card.head).not.toBeFocused()

  await tab(page, 'Games').click()
  await expect(card.head).toHaveAttribute('aria-label', /Leafs 0 on 3 shots/)
  await expect(card.sog(sniper)).toHaveText('3')
})

test('a double tap on Back closes one screen', async ({ page, serve }) => {
  await page.goto(`${(await serve(leafsNight().league)).url}/app/settings`)
  const button = (name) => page.getByRole('button', { name, exact: true }).last()
  await button('Guide').click()
  await expect(page).toHaveURL(/guide$/)
  await button('Back').dblclick({ delay: 20 })
  await expect(page).toHaveURL(/settings$/)
  await expect(page.getByText('No saved cards')).toBeVisible()
})

test('the tabs keep their names above a bottom safe area', async ({ page, serve }) => {
  const devTools = await page.context().newCDPSession(page)
  await devTools.send('Emulation.setSafeAreaInsetsOverride', { insets: { bottom: 34 } })
  await page.goto((await serve(leafsNight().league)).url)
  await expect(async () => {
    const { y, height } = await tab(page, 'Standings').getByText('Standings').boundingBox()
    expect(height).toBeGreaterThanOrEqual(11)
    expect(y + height).toBeLessThanOrEqual(page.viewportSize().height - 34)
  }).toPass({ timeout: 20_000 })
})

test('the Tab key meets rows in their order on screen, after they have changed places', async ({
  page,
  serve,
}) => {
  const { league, game } = leafsNight()
  const [first, second, third] = ['C1', 'C2', 'C3'].map((slot) => league.player('TOR', slot))
  for (const player of [first, first, first, second, second, third]) game.shot(player)
  const card = await openCard(page, await serve(league), game)
  await expect(card.sog(third)).toHaveText('1')
  await card.row(third).focus()
  shoot(game, third, 3)
  await expect(card.sog(third)).toHaveText('4')

  for (const player of [third, first, second]) {
    await expect(card.row(player)).toBeFocused()
    await page.keyboard.press('Tab')
  }
})

test('a screen reader meets a scrolled list from top to bottom', async ({ page, serve }) => {
  await page.goto(`${(await serve(leafsNight().league)).url}/app/players`)
  const rows = page.getByTestId(/^player-\d+$/)
  const topId = await rows.first().getAttribute('data-testid')
  await rows.first().hover()
  await page.mouse.wheel(0, 500)
  await expect(page.getByTestId(topId)).toHaveCount(0)
  await expect(async () => {
    const tops = await rows.evaluateAll((all) => all.map((row) => row.getBoundingClientRect().top))
    expect(tops.length).toBeGreaterThan(5)
    expect(tops).toEqual(tops.toSorted((a, b) => a - b))
  }).toPass({ timeout: 20_000 })
})

test('Division opens at its top, wherever Conference was left', async ({ page, serve }) => {
  await page.goto(`${(await serve(leafsNight().league)).url}/app/standings`)
  await page.getByTestId('standings-W').getByRole('group').last().scrollIntoViewIfNeeded()
  await page.getByText('Division', { exact: true }).click()
  await expect(page.getByRole('heading', { name: 'Atlantic' })).toBeInViewport()
})

test('Settings opens the privacy policy', async ({ page, serve }) => {
  await page.goto(`${(await serve(leafsNight().league)).url}/app/settings`)
  const opened = page.waitForEvent('popup')
  await page.getByRole('link', { name: 'Privacy policy' }).click()
  await expect((await opened).getByRole('heading', { name: 'Privacy policy' })).toBeVisible()
})
