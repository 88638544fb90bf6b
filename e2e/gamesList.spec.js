// The Games list keeps its place.
import { expect, test } from './fixtures.js'
import { cardOf, leafsNight, liveNight, openCard, scrollGamesTo, shoot } from './gamesPage.js'

const rowsOf = (page, game) => page.getByTestId(new RegExp(`^skater-${game.id}`))

/** Where a part stands once it has come to rest. */
async function topOf(locator) {
  await (await locator.elementHandle()).waitForElementState('stable')
  return Math.round((await locator.boundingBox()).y)
}

for (const offset of [0, 60, 200]) {
  test(`scrolled by ${offset}, an open card stays put when a game above it ends`, async ({
    page,
    serve,
  }) => {
    const { league, games } = liveNight(4)
    const stack = await serve(league)
    const card = await openCard(page, stack, games[2])
    await expect(rowsOf(page, games[2]).first()).toBeVisible()
    await expect(page.getByText('Loading the season')).toHaveCount(0)
    await scrollGamesTo(page, offset)
    const before = await topOf(card.head)

    games[0].finish()
    await expect(cardOf(page, games[0]).head).toContainText('Final')
    expect(await topOf(card.head)).toBe(before)
  })
}

test('rows stay put when a card just out of sight grows, as its game starts', async ({
  page,
  serve,
}) => {
  const { league } = liveNight(0)
  const early = league.addGame({ away: 'BOS', home: 'TOR' })
  const late = league.addGame({ away: 'EDM', home: 'VAN' })
  await openCard(page, await serve(league), late)
  await expect(rowsOf(page, late).first()).toBeVisible()
  await expect(page.getByText('Loading the season')).toHaveCount(0)
  const row = page.getByTestId(await rowsOf(page, late).nth(7).getAttribute('data-testid'))
  await scrollGamesTo(page, 100)
  await expect(cardOf(page, early).head).not.toBeInViewport()
  // The list takes hold of its top cell once a scroll has rested for 100 ms.
  await page.evaluate(() => new Promise((resolve) => setTimeout(resolve, 200)))
  const before = await topOf(row)

  early.start()
  await expect(page.getByTestId('games-list')).not.toHaveJSProperty('scrollTop', 100)
  expect(await topOf(row)).toBe(before)
})

test('a finished card stays where it was closed, until the fan has been away', async ({
  page,
  serve,
}) => {
  const { league, games } = liveNight(8)
  const card = await openCard(page, await serve(league), games[0])
  games[0].finish()
  await expect(card.head).toContainText('Final')
  await card.close()
  await expect(cardOf(page, games[1]).head).toBeInViewport()
  await expect(card.head).toBeInViewport({ ratio: 1 })

  await page.getByRole('tab', { name: 'Standings' }).click()
  await page.getByRole('tab', { name: 'Games' }).click()
  await expect(cardOf(page, games[1]).head).toBeInViewport()
  await expect(card.head).not.toBeInViewport()
})

test('the last card opens into view', async ({ page, serve }) => {
  const { league, games } = liveNight(8)
  const shooter = league.player('SJS', 'C1')
  shoot(games[7], shooter, 2)
  await page.goto((await serve(league)).url)
  await expect(cardOf(page, games[0]).head).toBeVisible()
  await scrollGamesTo(page, 5000)
  const card = cardOf(page, games[7])
  await card.open()
  await expect(card.row(shooter)).toBeInViewport({ ratio: 1 })
  await expect(card.goalie(league.player('LAK', 'G1'))).toBeInViewport({ ratio: 1 })
  await expect(card.head).toBeInViewport({ ratio: 0.99 })
})

test('another day and back finds the list where it was left', async ({ page, serve }) => {
  const { league, games } = liveNight(8)
  const card = await openCard(page, await serve(league), games[1])
  await expect(rowsOf(page, games[1]).first()).toBeVisible()
  await expect(page.getByText('Loading the season')).toHaveCount(0)
  await scrollGamesTo(page, 1234)
  await expect(card.stickyHead).toBeVisible()
  const idInMiddle = () =>
    document.elementFromPoint(150, 420).closest('[role="button"]')?.dataset.testid
  const row = page.getByTestId(await (await page.waitForFunction(idInMiddle)).jsonValue())
  const before = await topOf(row)

  await page.getByRole('tab', { name: 'Yesterday' }).click()
  await expect(page.getByText('No games yesterday')).toBeVisible()
  await page.getByRole('tab', { name: 'Today' }).click()
  await expect.poll(() => topOf(row)).toBe(before)
})

test('a night’s only game opens by itself, once', async ({ page, serve }) => {
  const { league, game } = leafsNight()
  await page.goto((await serve(league)).url)
  const card = cardOf(page, game)
  await expect(rowsOf(page, game).first()).toBeVisible()
  await card.head.click()
  await page.waitForFunction(() =>
    localStorage['cache:gamesTab']?.match(/"openCards":\{\}.*"selfOpenedId":"/),
  )
  await page.reload()
  await expect(card.head).toContainText('No hot shooters yet')
  await expect(card.head).toHaveAttribute('aria-expanded', 'false')
})

test('the rows of a card in sight are fetched ahead, so it opens with no wait', async ({
  page,
  serve,
}) => {
  const { league, games } = liveNight(2)
  const stack = await serve(league)
  const fetchedAhead = page.waitForResponse((reply) =>
    reply.url().includes(`/games/${games[1].id}`),
  )
  await page.goto(stack.url)
  await (await fetchedAhead).finished()
  await page.route('**/games/*', () => {})
  await cardOf(page, games[1]).open()
  await expect(rowsOf(page, games[1]).first()).toBeVisible()
})
