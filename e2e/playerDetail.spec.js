import { scriptedLeague } from '../stand-in/index.js'
import { expect, test } from './fixtures.js'
import { timeOnPhone } from './gamesPage.js'

const FIVE_GAMES = [
  { sog: 4 },
  { sog: 2, goals: 1 },
  { sog: 0 },
  { sog: 6, goals: 2, sinceGoal: 0 },
  { sog: 5 },
]

function leagueWithSniper(lines = FIVE_GAMES, options) {
  const league = scriptedLeague(options)
  const sniper = league.player('TOR', 'RW1')
  return { league, sniper, games: league.history(sniper, lines) }
}

const open = (page, { url }, player) => page.goto(`${url}/app/players/${player.id}`)
const bars = (page) => page.getByTestId(/^bar-/)
const figure = (page, label, row = 'season-figures') =>
  page.getByTestId(row).getByLabel(label, { exact: true })

test('acceptance 8: five logged games are five bars that match them, with the goals marked', async ({
  page,
  serve,
}) => {
  const { league, sniper, games } = leagueWithSniper()
  const { url } = await serve(league)
  await page.goto(`${url}/app/players`)
  await page.getByRole('searchbox').fill(sniper.name)
  await page.getByTestId(`player-${sniper.id}`).click()

  await expect(bars(page)).toHaveText(FIVE_GAMES.map(({ sog }) => new RegExp(`^${sog}(vs|@) SEA`)))
  const heightOf = (game) =>
    page.getByTestId(`shape-${game.id}`).evaluate((shape) => shape.getBBox().height)
  const perShot = (await heightOf(games[0])) / FIVE_GAMES[0].sog
  for (const [index, { sog, goals = 0 }] of FIVE_GAMES.entries()) {
    if (sog > 0) expect(await heightOf(games[index])).toBeCloseTo(sog * perShot, 1)
    await expect(page.getByTestId(`puck-${games[index].id}`)).toHaveCount(goals)
  }
  await expect(bars(page).nth(3)).toHaveAccessibleName(
    /Seattle Kraken, 6 shots, 2 goals, 6 attempts, 15:00 on\sice$/,
  )
  await expect(page.getByText('last 3: 3.7 a game, +0.6 heat')).toBeVisible()
  await expect(page.getByText('Season average 3.4')).toBeVisible()
  await expect(figure(page, 'Shots since last goal, 5')).toBeVisible()
})

test('tapping a bar shows its game, which opens that game’s Summary', async ({ page, serve }) => {
  const { league, sniper, games } = leagueWithSniper()
  await open(page, await serve(league), sniper)

  await page.getByTestId(`bar-${games[1].id}`).click()
  await expect(page.getByTestId(`bar-${games[1].id}`)).toBeChecked()
  await expect(page.getByTestId('selected-game')).toContainText('2 shots, 1 goal')

  await page.getByTestId('selected-game').click()
  await expect(page.getByTestId('summary-scorers')).toContainText(sniper.name)
})

test('tonight is a live strip, and becomes the newest bar once when the game ends', async ({
  page,
  serve,
}) => {
  const { league, sniper, games } = leagueWithSniper()
  const game = league.addGame({ away: 'BOS', home: 'TOR' }).at(3, '02:00')
  game.goal(league.player('BOS', 'C1'))
  game.shot(sniper)
  await open(page, await serve(league), sniper)
  const strip = page.getByTestId('tonight')
  await expect(strip).toContainText('Tonight vs BOS · down 0–1 · 2:00 · 3rd')
  await expect(strip).toContainText('Heat 1.6 = 1 tonight + 0.6 form')
  await expect(strip).toContainText('2 more shots to Heating Up')

  game.shot(sniper)
  game.shot(sniper)
  await expect(strip).toContainText('Heat 3.6 = 3 tonight + 0.6 form')
  await expect(strip).toContainText('Heating Up')
  await expect(figure(page, 'Shots since last goal, 8')).toBeVisible()
  await expect(page.getByTestId(`bar-${game.id}`)).toBeHidden()

  game.at(3, '00:00').finish()
  await expect(bars(page).last()).toHaveText(/^3vs BOS/)
  await expect(strip).toBeHidden()
  await expect(page.getByTestId('next-game')).toContainText('Tonight vs BOS he had 3 shots.')
  await expect(page.getByTestId(`bar-${games[0].id}`)).toBeHidden()
  await expect(figure(page, 'Games played, 6')).toBeVisible()
  await expect(figure(page, 'Shots since last goal, 8')).toBeVisible()
})

test('a target draws its line, and the sentence counts the 5, 10 or 20 games shown', async ({
  page,
  serve,
}) => {
  const older = [5, 5, 4, 1, 4, 4, 0, 1, 2, 3, 3, 1, 4, 4, 4, 4, 2].map((sog) => ({ sog }))
  const { league, sniper, games } = leagueWithSniper([...older, ...FIVE_GAMES])
  await open(page, await serve(league), sniper)
  await expect(figure(page, 'Games played, 22')).toBeVisible()
  await expect(page.getByTestId('chart-target')).toHaveCount(0)

  await page.getByTestId('target-4').dblclick()
  await expect(page.getByTestId('target-4')).toBeChecked()
  for (const [span, reached] of [
    [5, 3],
    [10, 7],
    [20, 10],
  ]) {
    await page.getByRole('tab', { name: `Last ${span} games` }).click()
    await expect(bars(page)).toHaveCount(span)
    await expect(page.getByTestId('chart-record')).toHaveText(
      `4+ shots in ${reached} of the last ${span}, and 12 of 22 this season`,
    )
    await expect(page.getByText('last 3: 3.7 a game')).toBeVisible()
  }
  const topOf = (testId) => page.getByTestId(testId).evaluate((shape) => shape.getBBox().y)
  expect(await topOf('chart-target')).toBeCloseTo(await topOf(`shape-${games[2].id}`), 1)

  await page.getByRole('button', { name: 'Earlier game' }).click()
  await expect(page.getByTestId('selected-game')).toContainText('6 shots, 2 goals · 6 attempts')
})

test('the sentence counts once when the chart is his whole season', async ({ page, serve }) => {
  const { league, sniper } = leagueWithSniper()
  await open(page, await serve(league), sniper)
  await expect(figure(page, 'Games played, 5')).toBeVisible()

  await page.getByTestId('target-4').click()
  await expect(page.getByTestId('chart-record')).toHaveText('4+ shots in 3 of the last 5')
})

test('a man past his usual target opens on the ones that he can still reach', async ({
  page,
  serve,
}) => {
  const { league, sniper } = leagueWithSniper()
  const game = league.addGame({ away: 'BOS', home: 'TOR' }).at(2, '10:00')
  for (let shot = 0; shot < 7; shot += 1) game.shot(sniper)
  await open(page, await serve(league), sniper)
  await expect(page.getByTestId('target-8')).toHaveText(/^8\+\d+%$/)
  await expect(page.getByTestId('target-9')).toBeInViewport({ ratio: 1 })
})

test('an ejected man keeps his ticks, and is promised no more shots', async ({ page, serve }) => {
  const { league, sniper } = leagueWithSniper()
  const game = league.addGame({ away: 'BOS', home: 'TOR' })
  await open(page, await serve(league), sniper)
  await expect(page.getByTestId('next-game')).toContainText(/Tonight vs BOS.*\d:00/)
  await expect(page.getByTestId('target-1')).toHaveText(/^1\+\d+%$/)

  game.at(2, '10:00').shot(sniper)
  game.miss(sniper)
  const tonight = page.getByTestId('tonight')
  await expect(tonight).toContainText(/shot · 2 attempts.*2 more shots to Heating Up/)

  game.penalty(sniper, { type: 'gameMisconduct' })
  await expect(tonight).toContainText('Ejected')
  await expect(tonight).not.toContainText(/more shots|%/)
  await expect(page.getByTestId('target-1')).toHaveAccessibleName('1 or more shots, reached')
  await expect(page.getByTestId('target-2')).toHaveAccessibleName('2 or more shots, missed')
})

test('a goalie has figures of his own, and a chart of saves with goals against', async ({
  page,
  serve,
}) => {
  const { league, games } = leagueWithSniper([{ sog: 10, goals: 2 }])
  await open(page, await serve(league), league.player('SEA', 'G1'))

  await expect(bars(page)).toHaveAccessibleName(
    /8 saves on 10 shots, 2 goals against, 60:00 on\sice$/,
  )
  await expect(page.getByTestId(`puck-${games[0].id}`)).toHaveCount(2)
  await expect(figure(page, 'Save percentage, .800')).toBeVisible()
})

test('playoff totals stand beside the season’s, and playoff bars are marked', async ({
  page,
  serve,
}) => {
  const league = scriptedLeague({ phase: 'playoffs' })
  const sniper = league.player('TOR', 'RW1')
  league.history(sniper, [{ sog: 3 }, { sog: 2 }], { endingOn: -11, type: 'regular' })
  league.history(sniper, [{ sog: 5, goals: 1 }], { type: 'playoffs' })
  await open(page, await serve(league), sniper)

  await expect(figure(page, 'Games played, 2')).toBeVisible()
  await expect(figure(page, 'Goals, 1', 'playoff-figures')).toBeVisible()
  await expect(figure(page, 'Shots since last goal, 4', 'playoff-figures')).toBeVisible()
  await expect(page.getByTestId('season-figures')).not.toContainText('SSLG')
  await expect(page.getByRole('radio', { name: /Playoff game$/ })).toHaveCount(1)
})

test('in the summer the figures are labelled as last season’s', async ({ page, serve }) => {
  const league = scriptedLeague({ phase: 'summer' })
  const sniper = league.player('TOR', 'RW1')
  league.history(sniper, [{ sog: 3 }], { endingOn: -81, type: 'regular' })
  await open(page, await serve(league), sniper)

  await expect(page.getByText(/^Last season · \d{4}-\d\d$/)).toBeVisible()
  await expect(figure(page, 'Games played, 1')).toBeVisible()
})

test('a note stands until all of his games have been read', async ({ page, serve }) => {
  const { league, sniper, games } = leagueWithSniper()
  const prepare = (standIn) => standIn.failWith('serverError', { match: new RegExp(games[0].id) })
  const stack = await serve(league, { prepare })
  await open(page, stack, sniper)
  const note = page.getByText('Some of his games are still loading')
  await expect(note).toBeVisible()

  stack.standIn.heal()
  await expect(note).toBeHidden({ timeout: 60_000 })
  await expect(bars(page)).toHaveCount(5)
})

test('a player yet to play has dashes and a sentence in place of the chart', async ({
  page,
  serve,
}) => {
  const { league } = leagueWithSniper()
  await open(page, await serve(league), league.player('TOR', 'C5'))

  await expect(page.getByText('No games yet')).toBeVisible()
  await expect(figure(page, 'Shots on goal per game, –')).toBeVisible()
})

test('a player once opened is there after an offline launch', async ({ page, serve }) => {
  const { league, sniper } = leagueWithSniper()
  await open(page, await serve(league), sniper)
  await expect(bars(page)).toHaveCount(5)
  const saved = (slice) => page.evaluate((key) => localStorage.getItem(key), `cache:${slice}`)
  await expect.poll(() => saved('playerSeasons')).toContain('"gp":5')
  await expect.poll(() => saved('players')).toContain(String(sniper.id))

  // A phone has its bundle installed, so only the data goes out of reach.
  await page.route('**', (route) =>
    route.request().resourceType() === 'xhr' ? route.abort() : route.continue(),
  )
  await page.routeWebSocket(/socket\.io/, (socket) => socket.close())
  await page.reload()

  await expect(page.getByTestId('offline-bar').last()).toBeVisible()
  await expect(page.getByRole('heading', { name: sniper.name })).toBeVisible()
  await expect(bars(page)).toHaveCount(5)
})

test('before the game, a goalie’s page names the opponent and the start time', async ({
  page,
  serve,
}) => {
  const league = scriptedLeague()
  const game = league.addGame({ away: 'BOS', home: 'TOR' })
  const { url, get } = await serve(league)
  await page.goto(`${url}/app/players/${league.player('BOS', 'G1').id}`)
  const { startTime } = (await get(`/games/${game.id}`)).game
  await expect(page.getByTestId('next-game')).toContainText('Tonight @ TOR')
  await expect(page.getByTestId('next-game')).toContainText(await timeOnPhone(page, startTime))
  await expect(page.getByTestId(/^target-/)).toHaveCount(0)
})
