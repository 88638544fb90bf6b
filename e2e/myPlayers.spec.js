import { readFile } from 'node:fs/promises'

import { scriptedLeague } from '../stand-in/index.js'
import { expect, test } from './fixtures.js'
import { isApi, leafsNight, shoot, tapSocket } from './gamesPage.js'

const mine = (page, player) => page.getByTestId(`mine-${player.id}`)
const summary = (page) => page.getByTestId('my-players-head')
const message = (page) => page.getByTestId('app-message')
const button = (page, name) => page.getByRole('button', { name, exact: true }).last()

async function follow(page, { url }, player, target) {
  await page.goto(`${url}/app/players/${player.id}`)
  await page.getByTestId(`target-${target}`).click()
  await expect(page.getByTestId(`target-${target}`)).toBeChecked()
}

test('four players in three games are read with no tap or scroll, by socket and with it cut', async ({
  page,
  serve,
}) => {
  test.slow()
  const { league, game: leafs, sniper, rival } = leafsNight()
  const sabres = league.addGame({ away: 'STL', home: 'BUF' }).at(2, '08:02')
  const late = league.addGame({ away: 'EDM', home: 'COL' })
  for (const [away, home] of [
    ['VAN', 'DET'],
    ['DAL', 'MTL'],
    ['NYR', 'CHI'],
    ['PIT', 'WPG'],
  ])
    league.addGame({ away, home }).start()
  const [centre, scratch] = [league.player('BUF', 'C1'), league.player('COL', 'C1')]
  const stack = await serve(league)
  const players = [sniper, rival, centre, scratch]
  for (const [index, target] of [2, 3, 4, 5].entries())
    await follow(page, stack, players[index], target)

  const socket = await tapSocket(page)
  await page.goto(stack.url)
  // The rows show from the cache, before their rooms have been joined.
  for (const { id } of players) await socket.joined(`player:${id}`)
  await expect(mine(page, scratch)).toContainText(/0\/5.*%upcoming/)
  await expect(mine(page, centre)).toContainText(/0\/4.*%needs 4/)
  await expect(page.getByTestId(/^mine-/)).toHaveCount(4)

  // With their route held up, only a push can bring these.
  const heldUp = []
  await page.route('**/players/*/games*', (route) => heldUp.push(route))
  shoot(leafs, sniper, 2)
  shoot(sabres, centre, 3)
  await expect(mine(page, sniper)).toContainText(/2\/2.*reached/)
  await expect(mine(page, centre)).toContainText(/3\/4\d+%needs 1/)
  await expect(message(page)).toHaveText(`${sniper.name} reached his target of 2+ shots.`)
  await page.unroute('**/players/*/games*')

  await socket.cut()
  shoot(leafs, rival, 1)
  shoot(sabres, centre, 1)
  late.scratch(scratch).start()
  const twoPolls = { timeout: 40_000 }
  await expect(mine(page, centre)).toContainText(/4\/4.*reached/, twoPolls)
  await expect(mine(page, rival)).toContainText(/1\/3\d+%needs 2/, twoPolls)
  await expect(mine(page, scratch)).toContainText('not playing', twoPolls)

  await expect(summary(page)).toContainText('2 of 3 reached')
  await expect(page.getByTestId(/^mine-/)).toContainText([
    /needs/,
    /reached/,
    /reached/,
    /not playing/,
  ])
  for (const player of players) await expect(mine(page, player)).toBeInViewport({ ratio: 1 })
  await expect(page.getByTestId(/^skater-/)).toHaveCount(0)
})

test('his chance falls with the clock, and a shot taken back takes “reached” back', async ({
  page,
  serve,
}) => {
  const { league, game, sniper, rival } = leafsNight()
  game.goal(rival)
  const stack = await serve(league)
  await follow(page, stack, sniper, 1)
  await page.goto(stack.url)
  const row = mine(page, sniper)
  const chance = async () => Number((await row.textContent()).match(/0\/1(\d+)%/)[1])
  await expect(row).toContainText('%')
  const early = await chance()

  game.at(3, '05:00')
  await expect.poll(chance).toBeLessThan(early / 2)
  const shot = game.shot(sniper)
  await expect(row).toContainText('reached')
  game.amend(shot, { kind: 'blocked' })
  await expect(row).toContainText('needs 1')
  game.at(3, '00:00').finish()
  await expect(row).toContainText(/0\/1.*missed/)
})

test('a star gives his usual target, which holds on each day and through a damaged cache', async ({
  page,
  serve,
}) => {
  const league = scriptedLeague()
  const sniper = league.player('TOR', 'RW1')
  league.history(
    sniper,
    [1, 3, 2, 6].map((sog) => ({ sog })),
  )
  league.addGame({ away: 'STL', home: 'BUF' })
  league.addGame({ away: 'TOR', home: 'MTL', day: 1 })
  const { url } = await serve(league)
  await page.goto(`${url}/app/players/${sniper.id}`)
  await expect(page.getByTestId('next-game')).toContainText(/Tomorrow @ MTL.*shots expected/)
  await page.getByTestId(`follow-${sniper.id}`).click()
  await expect(page.getByTestId('target-3')).toBeChecked()

  await page.addInitScript(() => {
    const cached = Object.keys(localStorage).filter((key) => key.startsWith('cache:'))
    for (const key of [...cached, 'cache:playerGames']) localStorage.setItem(key, '{"byId":')
  })
  await page.goto(url)
  await page.getByRole('tab', { name: 'Yesterday' }).click()
  await expect(mine(page, sniper)).toContainText(/Final.*6\/3.*reached/)
  await expect(summary(page)).toContainText('1 of 1 reached')
  await page.getByRole('tab', { name: 'Today' }).click()
  await expect(summary(page)).toBeHidden()
  await page.getByRole('tab', { name: 'Tomorrow' }).click()
  await expect(mine(page, sniper)).toContainText(/@ MTL0\/3\d+%upcoming/)
})

test('a new target for tonight leaves last night’s result as it was', async ({ page, serve }) => {
  const { league, sniper } = leafsNight()
  league.history(sniper, [{ sog: 3 }])
  const stack = await serve(league)
  // The server has no clock to wind back, so its replies are made to name the day before.
  await page.route(isApi, async (route) => {
    const response = await route.fetch()
    await route.fulfill({ response, json: { ...(await response.json()), today: league.date(-1) } })
  })
  await follow(page, stack, sniper, 3)
  await page.unrouteAll({ behavior: 'ignoreErrors' })

  await page.goto(stack.url)
  await mine(page, sniper).filter({ hasText: '0/3' }).click()
  await page.getByTestId('target-5').click()
  await button(page, 'Back').click()
  await expect(mine(page, sniper)).toContainText('0/5')
  await page.getByRole('tab', { name: 'Yesterday' }).click()
  await expect(mine(page, sniper)).toContainText(/3\/3.*reached/)
  await expect(summary(page)).toContainText('1 of 1 reached')
})

test('while his game’s plays fail he has a warning and no chance, folded or not', async ({
  page,
  serve,
}) => {
  const { league, game, sniper } = leafsNight()
  const stack = await serve(league)
  await follow(page, stack, sniper, 2)
  await page.goto(stack.url)
  await expect(mine(page, sniper)).toContainText('%')

  stack.standIn.failWith('serverError', { match: /play-by-play/ })
  game.shot(sniper)
  await expect(mine(page, sniper).getByTestId('game-warning')).toBeVisible()
  await expect(mine(page, sniper)).not.toContainText('%')

  await summary(page).click()
  await page.reload()
  await expect(summary(page).getByTestId('game-warning')).toBeVisible()
  await expect(mine(page, sniper)).toBeHidden()
})

test('his goal waits for the TV, and lowering the delay shows it without a message', async ({
  page,
  serve,
}) => {
  const { league, game, sniper } = leafsNight()
  const stack = await serve(league)
  const linesAt = async (delay) =>
    (await stack.get(`/players/${sniper.id}/games?delay=${delay}`)).games
  async function setDelay(seconds) {
    await page.getByTestId('delay-chip').first().click()
    await page.getByTestId(`delay-${seconds}`).click()
    await button(page, 'Close').click()
  }
  await follow(page, stack, sniper, 1)
  await page.goto(stack.url)
  await setDelay(90)

  game.goal(sniper)
  await expect.poll(() => linesAt(0)).toMatchObject([{ sog: 1 }])
  await expect(mine(page, sniper)).toContainText('0/1')

  await setDelay(0)
  await expect(mine(page, sniper)).toContainText('reached')
  expect(await message(page).count()).toBe(0)
  game.goal(sniper)
  await expect(message(page)).toHaveText(`${sniper.name} scored again! That’s 2 tonight.`)
})

test('the card is saved as a 1080 × 1350 picture, which Settings lists', async ({
  page,
  serve,
}) => {
  const { league, game, sniper } = leafsNight()
  shoot(game, sniper, 3)
  const stack = await serve(league)
  await follow(page, stack, sniper, 3)
  await page.goto(stack.url)
  await page.getByTestId('my-players-share').click()
  await expect(page.getByTestId('share-card')).toContainText(/1 of 1 reached.*3\/3reached/)

  const [download] = await Promise.all([
    page.waitForEvent('download'),
    button(page, 'Save').click(),
  ])
  const png = await readFile(await download.path())
  expect([png.readUInt32BE(16), png.readUInt32BE(20)]).toEqual([1080, 1350])
  await page.goto(`${stack.url}/app/settings`)
  await expect(page.getByTestId(/^saved-card-/)).toContainText('My players · ')
})

test('a twenty-first star is refused, and Settings clears the twenty', async ({ page, serve }) => {
  const { url, get } = await serve(leafsNight().league)
  await page.goto(`${url}/app/players`)
  await expect(page.getByTestId(/^star-/).first()).toBeVisible()
  const skaters = (await get('/players')).players.filter(({ position }) => position !== 'G')
  for (const { id, name } of skaters.slice(0, 21)) {
    await page.getByRole('searchbox').fill(name)
    await page.getByTestId(`star-${id}`).click()
  }
  await expect(message(page)).toContainText('You can follow 20 players')

  await page.goto(`${url}/app/settings`)
  await expect(page.getByTestId(/^following-/)).toHaveCount(20)
  await button(page, `Stop following ${skaters[0].name}`).click()
  await expect(page.getByTestId(/^following-/)).toHaveCount(19)
  await button(page, 'Remove all').click()
  await button(page, 'Remove').click()
  await page.reload()
  await expect(page.getByText('You follow nobody yet')).toBeVisible()
})

test('a follow that cannot be saved is taken back, and the fan is told', async ({
  page,
  serve,
}) => {
  const { league, sniper } = leafsNight()
  await page.goto(`${(await serve(league)).url}/app/players/${sniper.id}`)
  await expect(page.getByTestId('target-2')).toBeVisible()
  await page.evaluate(() => {
    Storage.prototype.setItem = () => {
      throw new DOMException('The disk is full.', 'QuotaExceededError')
    }
  })
  await page.getByTestId('target-2').click()
  const { y } = await message(page).getByText('Couldn’t save that').boundingBox()
  expect(y).toBeGreaterThan(page.viewportSize().height * 0.75)
  await expect(page.getByTestId('target-2')).not.toBeChecked()
})

test('a favourite team’s game comes first until it is cleared', async ({ page, serve }) => {
  const { league, game: leafs } = leafsNight()
  const sabres = league.addGame({ away: 'STL', home: 'BUF' })
  await page.goto((await serve(league)).url)
  const topOf = async (game) => (await page.getByTestId(`game-${game.id}`).boundingBox()).y
  const isBuffaloFirst = async () => (await topOf(sabres)) < (await topOf(leafs))

  for (const [team, isFirst] of [
    ['Buffalo Sabres', true],
    ['None', false],
  ]) {
    await button(page, 'Settings').click()
    await page.getByRole('button', { name: 'Favourite team' }).click()
    await page.getByRole('radio', { name: team }).click()
    await button(page, 'Back').click()
    await expect.poll(isBuffaloFirst).toBe(isFirst)
  }
})

test('a player who cannot be read is owned up to on his page, the card and its picture', async ({
  page,
  serve,
}) => {
  const { league, sniper } = leafsNight()
  league.addGame({ away: 'STL', home: 'BUF' })
  const centre = league.player('BUF', 'C1')
  const stack = await serve(league)
  const hisGames = `**/players/${centre.id}/games*`
  await page.route(hisGames, (route) => route.fulfill({ status: 500, json: {} }))
  await follow(page, stack, sniper, 3)
  await follow(page, stack, centre, 3)
  await expect(page.getByTestId('next-game')).toContainText(
    /Tonight vs STL.*Couldn’t load his chances/,
  )

  await page.goto(stack.url)
  await expect(page.getByText('Couldn’t load 1 of your players')).toBeVisible()
  await page.getByTestId('my-players-share').click()
  const picture = page.getByTestId('share-card')
  await expect(picture.getByTestId('game-warning')).toContainText('1 player has not loaded')

  await page.unroute(hisGames)
  await expect(picture.getByTestId(/^shared-/)).toHaveCount(2, { timeout: 40_000 })
  await expect(picture.getByTestId('game-warning')).toHaveCount(0)
})
