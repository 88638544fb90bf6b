import { scriptedLeague } from '../stand-in/index.js'
import { expect, test } from './fixtures.js'
import { shoot } from './gamesPage.js'

test.describe('Leaders', () => {
  test('acceptance 7: two live games are ranked together by SOG, with ties going to SSLG', async ({
    page,
    serve,
  }) => {
    const league = scriptedLeague()
    const [leaf, bruin, oiler] = ['TOR', 'BOS', 'EDM'].map((team) => league.player(team, 'C1'))
    league.history(oiler, [{ sog: 2 }])
    const east = league.addGame({ away: 'BOS', home: 'TOR' })
    const west = league.addGame({ away: 'EDM', home: 'VAN' })
    shoot(east, leaf, 4)
    shoot(east, bruin, 3)
    shoot(west, oiler, 3)
    const { url } = await serve(league)
    await page.goto(url)
    await page.getByRole('tab', { name: 'Leaders' }).click()

    const row = (game, player) => page.getByTestId(`leader-${game.id}-${player.id}`)
    await expect(row(east, leaf)).toHaveAccessibleName(
      /^Rank 1,.*TOR vs BOS.*4 shots, 4 since.*Hot$/,
    )
    await expect(row(west, oiler)).toHaveAccessibleName(/^Rank 2,.*EDM @ VAN.*3 shots, 5 since/)
    await expect(row(east, bruin)).toHaveAccessibleName(/^Rank 3,.*3 shots, 3 since/)

    shoot(east, bruin, 2)
    await expect(row(east, bruin)).toHaveAccessibleName(/^Rank 1,.*5 shots.*On Fire$/)
    await expect(row(east, leaf)).toHaveAccessibleName(/^Rank 2,/)
    await expect(row(west, oiler)).toHaveAccessibleName(/^Rank 3,/)
    const topOf = async (game, player) => (await row(game, player).boundingBox()).y
    await expect.poll(async () => (await topOf(east, bruin)) < (await topOf(east, leaf))).toBe(true)
  })

  test('the list empties when the last game ends', async ({ page, serve }) => {
    const league = scriptedLeague()
    const game = league.addGame({ away: 'BOS', home: 'TOR' }).start()
    const { url } = await serve(league)
    await page.goto(`${url}/app/leaders`)
    await expect(page.getByText('No shots on goal yet.')).toBeVisible()

    game.goal(league.player('TOR', 'C1'))
    await expect(page.getByTestId(/^leader-/)).toHaveCount(1)

    game.at(3, '00:00').finish()
    await expect(page.getByText('No live games right now.')).toBeVisible()
  })
})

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
    await expect(rows).toHaveText([/^Tim Stützle.*Ottawa Senators$/])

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
    await expect(rowsOn(page)).toHaveAccessibleName(/^Yuri Zzyzx .*Ottawa Senators$/)
    await lastRow.click()
    await expect(page).toHaveURL(new RegExp(`/${last.id}$`))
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

    await page.getByRole('button', { name: 'Division' }).click()
    await expect(headings).toHaveText(['Atlantic', 'Metropolitan', 'Central', 'Pacific'])
  })

  test('a league with no standings says so', async ({ page, serve }) => {
    const { url } = await serve(scriptedLeague({ phase: 'openingDay' }))
    await page.route(`${url}/standings`, (route) => route.fulfill({ json: { standings: [] } }))
    await page.goto(`${url}/app/standings`)
    await expect(page.getByText('No standings yet')).toBeVisible()
  })
})
