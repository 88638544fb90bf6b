import { scriptedLeague } from '../stand-in/index.js'
import { expect, test } from './fixtures.js'
import { shoot } from './gamesPage.js'

const gamesOf = (...shots) => shots.map((sog) => ({ sog }))
const pick = (page, name) => page.getByRole('tab', { name, exact: true }).click()
const rowOf = (page, game, player) => page.getByTestId(`leader-${game.id}-${player.id}`)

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
  await expect(row(east, leaf)).toHaveAccessibleName(/^Rank 1,.*TOR vs BOS.*4 shots, 4 since.*Hot$/)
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

test('Upcoming ranks by chance, a star follows a man, and he leaves when his game starts', async ({
  page,
  serve,
}) => {
  const league = scriptedLeague()
  const [sniper, winger] = ['C1', 'RW1'].map((slot) => league.player('TOR', slot))
  league.history(sniper, gamesOf(6, 2, 5, 4))
  league.history(winger, gamesOf(3, 3, 3, 3))
  const game = league.addGame({ away: 'SEA', home: 'TOR' })
  const stack = await serve(league)
  await page.goto(`${stack.url}/app/leaders`)
  await pick(page, 'Upcoming')

  const rows = page.getByTestId(/^upcoming-/)
  await expect(rows.first()).toHaveAccessibleName(
    new RegExp(
      `^Rank 1, ${sniper.name}, TOR vs SEA.*3 or more shots, reached in 3 of his last 4 games, 4.3 shots a game$`,
    ),
  )
  await expect(rows.nth(1)).toContainText(winger.name)

  await pick(page, '5+ shots')
  const { skaters } = await stack.get(`/games/${game.id}/forecast`)
  const percent = Math.round(100 * skaters[0].atLeast[4])
  await expect(rows.first()).toHaveAccessibleName(
    new RegExp(` ${percent}% chance of 5 or more shots, reached in 2 of`),
  )

  await page.getByTestId(`star-${sniper.id}`).click()
  await expect(page.getByTestId(`star-${sniper.id}`)).toHaveAccessibleName(/^Stop following/)

  game.start()
  await expect(page.getByText('No games still to start today.')).toBeVisible()
})

test('Upcoming states no chance while the season is being read, and fills by itself', async ({
  page,
  serve,
}) => {
  const league = scriptedLeague()
  league.history(league.player('TOR', 'C1'), gamesOf(4, 4))
  league.addGame({ away: 'SEA', home: 'TOR' })
  const { url, standIn } = await serve(league, {
    prepare: (host) => host.serve(/play-by-play/, null),
  })
  await page.goto(`${url}/app/leaders`)
  await pick(page, 'Yesterday')
  await expect(page.getByText('The shooters are not known yet.')).toBeVisible()
  await pick(page, 'Upcoming')
  await expect(page.getByText('Chances are still loading.')).toBeVisible()

  standIn.heal()
  await expect(page.getByTestId(/^upcoming-/).first()).toContainText('%')
})

test('Today holds finished games beside live ones, and Yesterday its own', async ({
  page,
  serve,
}) => {
  const league = scriptedLeague()
  const [leaf, oiler, ranger] = ['TOR', 'EDM', 'NYR'].map((team) => league.player(team, 'C1'))
  const [lastNight] = league.history(ranger, gamesOf(9))
  const early = league.addGame({ away: 'BOS', home: 'TOR' })
  const late = league.addGame({ away: 'EDM', home: 'VAN' })
  early.goal(leaf)
  early.goal(leaf)
  early.at(3, '00:00').finish()
  late.goal(oiler)
  const { url } = await serve(league)
  await page.goto(`${url}/app/leaders`)
  await expect(page.getByTestId(/^leader-/)).toHaveCount(1)

  await pick(page, 'Today')
  await expect(rowOf(page, early, leaf)).toHaveAccessibleName(/^Rank 1,.*Final, 2 shots/)
  await expect(rowOf(page, early, leaf).getByTestId(/^hat-watch-/)).toBeVisible()
  shoot(late, oiler, 2)
  await expect(rowOf(page, late, oiler)).toHaveAccessibleName(/^Rank 1,.*3 shots/)
  late.at(3, '00:00').finish()
  await expect(rowOf(page, late, oiler)).toHaveAccessibleName(/^Rank 1,.*Final, 3 shots/)
  await expect(page.getByTestId(/^leader-/)).toHaveCount(2)

  await pick(page, 'Yesterday')
  await expect(rowOf(page, lastNight, ranger)).toHaveAccessibleName(/^Rank 1,.*9 shots/)
  await expect(rowOf(page, late, oiler)).toHaveCount(0)
})

test('at 1-0 with the plays failing, no list says that nobody has shot', async ({
  page,
  serve,
}) => {
  const league = scriptedLeague()
  const centre = league.player('TOR', 'C1')
  const game = league.addGame({ away: 'BOS', home: 'TOR' }).start()
  const { url, standIn } = await serve(league)
  await page.goto(`${url}/app/leaders`)
  await expect(page.getByText('No shots on goal yet.')).toBeVisible()

  standIn.failWith('html', { match: /play-by-play/ })
  game.goal(centre)
  for (const list of ['Live', 'Today']) {
    await pick(page, list)
    await expect(page.getByText('The shooters are not known yet.')).toBeVisible()
    await expect(page.getByTestId('game-warning')).toContainText('TOR')
  }

  standIn.heal()
  await expect(rowOf(page, game, centre)).toBeVisible()
  await expect(page.getByTestId('game-warning')).toHaveCount(0)
})

test('the Guide says how well chances held, and that a long wait brings no goal nearer', async ({
  page,
  serve,
}) => {
  const { url } = await serve(scriptedLeague())
  await page.goto(`${url}/app/leaders`)
  await page.getByRole('button', { name: 'Guide' }).click()
  await expect(page.getByText(/When it said about \d+%, he got there \d+%/)).toBeVisible()
  await expect(page.getByText(/SSLG of 30 or more scored on [\d.]+% of their shots/)).toBeVisible()
})
