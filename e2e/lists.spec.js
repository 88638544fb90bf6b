import { scriptedLeague } from '../stand-in/index.js'
import { expect, test } from './fixtures.js'

test.describe('Players', () => {
  const rowsOn = (page) => page.getByRole('button').filter({ has: page.getByTestId(/^player-/) })

  test('search ignores accents, and a team filter that hides him offers the way back', async ({
    page,
    serve,
  }) => {
    const league = scriptedLeague()
    league.player('OTT', 'C1', { firstName: 'Tim', lastName: 'Stützle' })
    league.addGame({ away: 'OTT', home: 'TOR' })
    const { url } = await serve(league)
    await page.goto(`${url}/app/players`)
    const rows = rowsOn(page)

    await page.getByRole('button', { name: 'Filter by team' }).click()
    await page.getByRole('radio', { name: 'Boston Bruins' }).first().click()
    await expect(rows.first()).toContainText('Boston Bruins')
    await expect(rows.filter({ hasNotText: 'Boston Bruins' })).toHaveCount(0)

    await page.getByRole('searchbox').fill('tim stutzle')
    await expect(
      page.getByText('Nobody by that name is listed for the Boston Bruins.'),
    ).toBeVisible()
    await page.getByRole('button', { name: 'Search all teams' }).click()
    await expect(rows).toHaveText([/^Tim Stützle.*Ottawa Senators/])

    await page.getByRole('searchbox').fill('zzzz')
    await expect(page.getByText('No player matches')).toBeVisible()
  })

  test('a search starts at the top, ends at its last match, and a row opens whom it shows', async ({
    page,
    serve,
  }) => {
    const league = scriptedLeague()
    const last = league.player('OTT', 'C1', { firstName: 'Yuri', lastName: 'Zzyzx' })
    league.addGame({ away: 'OTT', home: 'TOR' })
    const { url } = await serve(league)
    await page.goto(`${url}/app/players`)
    const lastRow = page.getByTestId(`player-${last.id}`)
    const scrollToEnd = () =>
      expect(async () => {
        await page.mouse.move(200, 500)
        await page.mouse.wheel(0, 100_000)
        await expect(lastRow).toBeInViewport({ timeout: 500 })
      }).toPass()

    await rowsOn(page).first().waitFor()
    await scrollToEnd()
    await page.getByRole('searchbox').fill('r')
    await expect(lastRow).not.toBeInViewport()
    await scrollToEnd()
    await expect(page.getByRole('button', { name: /^$/ })).toHaveCount(0)

    await page.getByRole('searchbox').fill('zzy')
    await expect(rowsOn(page)).toHaveAccessibleName(/^Yuri Zzyzx, .*Ottawa Senators/)
    await lastRow.click()
    await expect(page).toHaveURL(new RegExp(`/${last.id}$`))
  })

  async function openPlayers(page, serve) {
    const league = scriptedLeague()
    const matthews = league.player('TOR', 'C1', { firstName: 'Auston', lastName: 'Matthews' })
    const mcDavid = league.player('EDM', 'C1', {
      firstName: 'Connor',
      lastName: 'McDavid',
      number: 97,
    })
    league.history(matthews, [{ sog: 6 }, { sog: 7, goals: 1 }], { endingOn: -3 })
    league.history(mcDavid, [{ sog: 5, goals: 4 }])
    league.addGame({ away: 'EDM', home: 'TOR' })
    const stack = await serve(league)
    await expect.poll(() => stack.get('/health')).toMatchObject({ gamesToRead: 0 })
    await page.goto(`${stack.url}/app/players`)
    await rowsOn(page).first().waitFor()
    return rowsOn(page)
  }

  test('a word typed after a scroll arrives whole', async ({ page, serve }) => {
    const rows = await openPlayers(page, serve)
    const topId = await page
      .getByTestId(/^player-/)
      .first()
      .getAttribute('data-testid')
    await page.mouse.move(200, 500)
    await expect(async () => {
      await page.mouse.wheel(0, 300)
      await expect(page.getByTestId(topId)).not.toBeInViewport({ timeout: 1000 })
    }).toPass()

    await page.getByRole('searchbox').click()
    await page.keyboard.type('matthews', { delay: 120 })
    await expect(page.getByRole('searchbox')).toHaveValue('matthews')
    await expect(page.getByRole('searchbox')).toBeFocused()
    await expect(rows.filter({ hasText: 'Auston Matthews' })).toBeInViewport()
  })

  test('a city, a team or a number finds its players', async ({ page, serve }) => {
    const rows = await openPlayers(page, serve)
    const searches = { Toronto: 'Toronto Maple Leafs', oilers: 'Edmonton Oilers', 97: '#97' }
    for (const [query, text] of Object.entries(searches)) {
      await page.getByRole('searchbox').fill(query)
      await expect(rows.first()).toContainText(text)
      await expect(rows.filter({ hasNotText: text })).toHaveCount(0)
    }
  })

  test('the list sorts by shots a game or by points, and a star follows a skater', async ({
    page,
    serve,
  }) => {
    const rows = await openPlayers(page, serve)
    await page.getByRole('tab', { name: 'Sort by shots a game' }).click()
    await expect(rows.first()).toHaveAccessibleName(/^Auston Matthews.*6.5 shots a game, 1 point$/)
    await page.getByRole('button', { name: 'Follow Auston Matthews' }).click()
    await expect(page.getByTestId(/^star-/).first()).toHaveAccessibleName(
      'Stop following Auston Matthews',
    )

    await page.getByRole('tab', { name: 'Sort by points' }).click()
    await expect(rows.first()).toHaveAccessibleName(/^Connor McDavid.*5.0 shots a game, 4 points$/)
    await expect(page.getByTestId(/^star-/).first()).toHaveAccessibleName('Follow Connor McDavid')
  })

  test('the team dialog opens at the chosen team', async ({ page, serve }) => {
    await openPlayers(page, serve)
    const jets = page.getByRole('radio', { name: 'Winnipeg Jets' }).first()
    await page.getByRole('button', { name: 'Filter by team' }).click()
    await jets.click()
    await expect(jets).toHaveCount(0)
    await page.getByRole('button', { name: 'Filter by team' }).click()
    await expect(jets).toBeInViewport()
  })
})

test.describe('Standings', () => {
  test.use({ viewport: { width: 320, height: 640 } })

  test('both conferences and every division fit a small phone', async ({ page, serve }) => {
    const league = scriptedLeague()
    league.history(league.player('TOR', 'C1'), [
      { sog: 3, goals: 2 },
      { sog: 1, goals: 1 },
    ])
    const { url } = await serve(league)
    await page.goto(`${url}/app/standings`)
    const headings = page.getByTestId(/^standings-/).getByRole('heading')
    await expect(headings).toHaveText(['Eastern Conference', 'Western Conference'])
    await expect(page.getByTestId(/^standing-/)).toHaveCount(32)

    const leader = page.getByTestId(/^standing-/).first()
    await expect(leader).toHaveAccessibleName(
      'Rank 1, Toronto Maple Leafs, played 2, won 2, lost 0, lost in overtime 0, points 4, streak W2, goal differential +3',
    )
    await expect(leader.getByText('+3')).toBeInViewport({ ratio: 1 })

    await page.getByRole('tab', { name: 'Division' }).click()
    await expect(headings).toHaveText(['Atlantic', 'Metropolitan', 'Central', 'Pacific'])
  })

  test("a game's end reaches an open table", async ({ page, serve }) => {
    const league = scriptedLeague()
    const game = league.addGame({ away: 'BOS', home: 'TOR' })
    game.goal(league.player('TOR', 'C1'))
    const { url } = await serve(league, { pace: { schedule: 3_600_000 } })
    await page.goto(`${url}/app/standings`)
    await expect(page.getByTestId('standings-E')).toBeVisible()
    await expect(page.getByText('W1', { exact: true })).toHaveCount(0)
    game.finish()
    await expect(page.getByText('W1', { exact: true })).toBeVisible()
  })

  test('a league with no standings says so', async ({ page, serve }) => {
    const { url } = await serve(scriptedLeague({ phase: 'openingDay' }))
    await page.route(`${url}/standings`, (route) => route.fulfill({ json: { standings: [] } }))
    await page.goto(`${url}/app/standings`)
    await expect(page.getByText('No standings yet')).toBeVisible()
  })
})

/** In the page: once the first rows show, the window resizes and then the store changes, as the rest are drawn. */
async function disturbFirstRows({ prefix, frames }) {
  const nextFrame = () => new Promise(requestAnimationFrame)
  while (!document.querySelector(`[data-testid^="${prefix}"]`)) await nextFrame()
  document.getElementById('root').style.height = '790px'
  for (let frame = 0; frame < frames; frame += 1) await nextFrame()
  Object.defineProperty(navigator, 'onLine', { value: false })
  dispatchEvent(new Event('offline'))
}

for (const [tab, prefix] of [
  ['Upcoming', 'upcoming-'],
  ['Players', 'player-'],
]) {
  test(`${tab} fills the screen although a notice interrupts its drawing`, async ({
    page,
    serve,
  }) => {
    const league = scriptedLeague()
    league.addGame({ away: 'OTT', home: 'TOR' })
    const { url } = await serve(league)
    const devTools = await page.context().newCDPSession(page)
    const slowDown = (rate) => devTools.send('Emulation.setCPUThrottlingRate', { rate })

    for (const frames of [1, 2, 3, 4]) {
      await page.goto(`${url}/app/leaders`)
      await expect(page.getByText('No live games right now')).toBeVisible()
      await slowDown(4)
      const disturbed = page.evaluate(disturbFirstRows, { prefix, frames })
      await page.getByRole('tab', { name: tab }).click()
      await disturbed
      await slowDown(1)
      await expect(page.getByTestId(new RegExp(`^${prefix}`)).nth(7)).toBeVisible()
    }
  })
}
