import AxeBuilder from '@axe-core/playwright'

import { scriptedLeague } from '../stand-in/index.js'
import { expect, test } from './fixtures.js'
import { cardOf, leafsNight, openCard, scrollGamesTo, shoot } from './gamesPage.js'

const SLOTS = ['LW1', 'C1', 'LW2', 'C2', 'RW2', 'LW3', 'C3', 'RW3']

/** A long card with a second one below it. */
function busyNight() {
  const night = leafsNight()
  const { league, game } = night
  const shooters = ['TOR', 'BOS'].flatMap((team) => SLOTS.map((slot) => league.player(team, slot)))
  shooters.forEach((player, index) => shoot(game, player, index < 5 ? 5 - index : 1))
  return { ...night, shooters, late: league.addGame({ away: 'EDM', home: 'VAN' }).start() }
}

test('acceptance 1: an empty schedule names the next game day', async ({ page, serve }) => {
  const league = scriptedLeague()
  const { date } = league.addGame({ away: 'BOS', home: 'TOR', day: 4 })
  await page.goto((await serve(league)).url)
  const day = new Date(date).toLocaleDateString('en-US', {
    weekday: 'long',
    month: 'long',
    day: 'numeric',
    timeZone: 'UTC',
  })
  await expect(page.getByText('No games today or tomorrow')).toBeVisible()
  await expect(page.getByText(`The next game is on ${day}.`)).toBeVisible()
})

test('an empty day beside a day with games says so in its own words', async ({ page, serve }) => {
  const league = scriptedLeague()
  const game = league.addGame({ away: 'BOS', home: 'TOR', day: 1 }).postpone()
  await page.goto((await serve(league)).url)
  await expect(page.getByText('No games today', { exact: true })).toBeVisible()
  await page.getByRole('tab', { name: 'Tomorrow' }).click()
  await expect(cardOf(page, game).head).toContainText('PPD')
  await expect(cardOf(page, game).meter).toHaveCount(0)
})

test('the playoffs have their header, their series and their overtimes', async ({
  page,
  serve,
}) => {
  const { league, game } = leafsNight({ phase: 'playoffs' })
  game.at(5, '03:10')
  await page.goto((await serve(league)).url)
  await expect(page.getByRole('heading', { name: 'Playoffs' })).toBeVisible()
  await expect(cardOf(page, game).head).toContainText(/Round 1 · Game 1.*2OT/)
})

test('an unreachable league is explained, and is never "No games"', async ({ page, serve }) => {
  const { league, game } = leafsNight()
  const stack = await serve(league, { prepare: (standIn) => standIn.failWith('serverError') })
  await page.goto(stack.url)
  await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible()
  await expect(page.getByText(/^The league isn’t answering/)).toBeVisible()
  await expect(page.getByText(/No games/)).toHaveCount(0)

  stack.standIn.heal()
  await expect(cardOf(page, game).head).toBeVisible({ timeout: 60_000 })
})

test('a card that cannot be drawn leaves the rest of the night', async ({ page, serve }) => {
  const { league, late } = busyNight()
  await page.route('**/games?*', async (route) => {
    const response = await route.fetch()
    const day = await response.json()
    if (day.games?.length > 0) day.games[0].hottest = [{ heat: 'molten' }]
    await route.fulfill({ response, json: day })
  })
  await page.goto((await serve(league)).url)
  await expect(page.getByText('This part of the game can’t be shown.')).toBeVisible()
  await expect(cardOf(page, late).head).toContainText('EDM')
})

test('a compact head sticks above the rows, and closes the card', async ({ page, serve }) => {
  const { league, game, shooters } = busyNight()
  const card = await openCard(page, await serve(league), game)
  await expect(card.row(shooters[0])).toBeVisible()
  await scrollGamesTo(page, 700)
  await expect(card.stickyHead).toContainText(/BOS.*10:00 · 1st.*TOR/)
  await card.stickyHead.click()
  await expect(card.head).toHaveAttribute('aria-expanded', 'false')
  await expect(card.head).toBeInViewport({ ratio: 1 })
})

test('the scroll position holds when the top row shoots up the list', async ({ page, serve }) => {
  const { league, game, shooters } = busyNight()
  const card = await openCard(page, await serve(league), game)
  await expect(card.row(shooters[0])).toBeVisible()
  await scrollGamesTo(page, 500)
  await expect(card.stickyHead).toBeVisible()

  shooters.slice(5).forEach((player) => game.shot(player))
  game.goal(shooters[10])
  await expect(card.stickyHead).toContainText(/BOS1/)
  await expect(page.getByTestId('games-list')).toHaveJSProperty('scrollTop', 500)
})

test('a card stays open across tabs, and catches up', async ({ page, serve }) => {
  const { league, game, sniper } = leafsNight()
  const card = await openCard(page, await serve(league), game)
  await page.getByRole('tab', { name: 'Standings' }).click()
  game.shot(sniper)
  await page.getByRole('tab', { name: 'Games' }).click()
  await expect(card.sog(sniper)).toHaveText('1')
})

test('axe finds nothing serious, with a card open and one closed', async ({ page, serve }) => {
  const { league, game, late, shooters } = busyNight()
  game.powerPlay('TOR').goal(shooters[0])
  game.goal(shooters[0])
  shoot(late, league.player('EDM', 'C1'), 4)
  await page.emulateMedia({ reducedMotion: 'reduce' })
  await page.setViewportSize({ width: 390, height: 2800 })
  const card = await openCard(page, await serve(league), game)
  await expect(card.row(shooters[0])).toContainText('On Fire')
  await expect(cardOf(page, late).head).toBeVisible()

  const { violations } = await new AxeBuilder({ page }).analyze()
  expect(violations.filter(({ impact }) => ['serious', 'critical'].includes(impact))).toEqual([])
})
