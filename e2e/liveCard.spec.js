import { expect, test } from './fixtures.js'
import { cardOf, leafsNight, openCard, shoot, tapSocket } from './gamesPage.js'

test('acceptance 2: heat goes from none to Heating Up to On Fire', async ({ page, serve }) => {
  const { league, game, sniper } = leafsNight()
  league.history(sniper, [{ sog: 2 }, { sog: 3 }])
  shoot(game, sniper, 2)
  const card = await openCard(page, await serve(league), game)
  await expect(card.sog(sniper)).toHaveText('2')
  await expect(card.row(sniper)).not.toContainText(/Heating Up|Hot|On Fire/)

  game.shot(sniper)
  await expect(card.row(sniper)).toContainText('Heating Up')
  shoot(game, sniper, 2)
  await expect(card.row(sniper)).toContainText('On Fire')
})

test('acceptance 3: SSLG goes from 7 to 9, 0 and 1', async ({ page, serve }) => {
  const { league, game, sniper } = leafsNight()
  league.history(sniper, [{ sog: 8, goals: 1 }])
  const card = await openCard(page, await serve(league), game)
  await expect(card.sslg(sniper)).toHaveText('7')
  shoot(game, sniper, 2)
  await expect(card.sslg(sniper)).toHaveText('9')
  game.goal(sniper)
  await expect(card.sslg(sniper)).toHaveText('0')
  game.shot(sniper)
  await expect(card.sslg(sniper)).toHaveText('1')
})

test('acceptance 4: a second goal brings the hat, and a third the mark', async ({
  page,
  serve,
}) => {
  const { league, game, sniper } = leafsNight()
  game.goal(sniper)
  const card = await openCard(page, await serve(league), game)
  const mark = (name) => card.row(sniper).getByLabel(name, { exact: true })
  await expect(card.sog(sniper)).toHaveText('1')
  await expect(mark('Hat-trick watch')).toHaveCount(0)

  game.goal(sniper)
  await expect(mark('Hat-trick watch')).toBeVisible()
  game.goal(sniper)
  await expect(mark('Hat trick')).toBeVisible()
  await expect(mark('Hat-trick watch')).toHaveCount(0)
})

test('acceptance 5: the PP badge comes and goes, and moves nothing', async ({ page, serve }) => {
  const { league, game } = leafsNight()
  await page.goto((await serve(league)).url)
  const card = cardOf(page, game)
  await card.close()
  const { height } = await card.head.boundingBox()
  await expect(card.pp(game.homeId)).toHaveCount(0)

  game.powerPlay('TOR', { strength: '5v3', secondsLeft: 41 })
  await expect(card.pp(game.homeId)).toContainText('PP 5-on-3 0:41')
  await expect(card.pp(game.awayId)).toHaveCount(0)
  expect((await card.head.boundingBox()).height).toBe(height)

  game.at(1, '09:18', { running: true }).evenStrength()
  await expect(card.pp(game.homeId)).toHaveCount(0)
})

test('acceptance 6: 2 against 1 has no meter, 8 against 2 is Strong', async ({ page, serve }) => {
  const { league, game, sniper, rival } = leafsNight()
  shoot(game, sniper, 2)
  game.shot(rival)
  const card = await openCard(page, await serve(league), game)
  await expect(card.sog(rival)).toHaveText('1')
  await expect(card.meter).toHaveCount(0)

  shoot(game, sniper, 6)
  game.shot(rival)
  await expect(card.head).toContainText('Weighted shots 2–8, last 10 min')
  await expect(card.meter).toHaveText(/Next goal TOR.*Strong/)

  game.intermission('17:00')
  await expect(card.head).toContainText('1st INT')
  await expect(card.meter).toHaveCount(0)
})

test('a goalie pulled on a power play lights both badges', async ({ page, serve }) => {
  const { league, game } = leafsNight()
  game.at(3, '01:08').powerPlay('BOS').pullGoalie('BOS')
  await page.goto((await serve(league)).url)
  const card = cardOf(page, game)
  await expect(card.pp(game.awayId)).toBeVisible()
  await expect(card.en(game.awayId)).toBeVisible()
})

test('a slot goes from RW to RW1 to RW2 as lineups are released', async ({ page, serve }) => {
  const { league, game, sniper } = leafsNight()
  game.shot(sniper)
  const card = await openCard(page, await serve(league), game)
  const slot = (label) => card.row(sniper).getByText(label, { exact: true })
  await expect(slot('RW')).toBeVisible()
  league.releaseLineup('TOR')
  await expect(slot('RW1')).toBeVisible()
  league.releaseLineup('TOR', { RW2: sniper })
  await expect(slot('RW2')).toBeVisible()
})

test('a shot taken back takes its heat with it', async ({ page, serve }) => {
  const { league, game, sniper } = leafsNight()
  shoot(game, sniper, 2)
  const third = game.shot(sniper)
  const card = await openCard(page, await serve(league), game)
  await expect(card.row(sniper)).toContainText('Heating Up')
  game.amend(third, { kind: 'blocked' })
  await expect(card.sog(sniper)).toHaveText('2')
  await expect(card.row(sniper)).not.toContainText('Heating Up')
})

test('a goalie has a dash until his fifth shot, then a tier', async ({ page, serve }) => {
  const { league, game, sniper } = leafsNight()
  shoot(game, sniper, 4)
  const row = (await openCard(page, await serve(league), game)).goalie(league.player('BOS', 'G1'))
  await expect(row).toContainText(/4 saves on 4 shots.*—/)
  game.shot(sniper)
  await expect(row).toContainText(/5 saves on 5 shots.*1\.000.*Elite/)
})

test('a closed card names its hottest players, by push', async ({ page, serve }) => {
  const { league, game, sniper } = leafsNight()
  const socket = await tapSocket(page)
  await page.goto((await serve(league)).url)
  const { head, close } = cardOf(page, game)
  await close()
  await expect(head).toContainText('No hot shooters yet')
  await socket.joined('games')
  await page.route('**/games?*', () => {})
  shoot(game, sniper, 5)
  await expect(head).toContainText(`${sniper.lastName}5`)
})

test('a row is heard as one sentence, and opens its player', async ({ page, serve }) => {
  const { league, game } = leafsNight()
  const willy = league.player('TOR', 'RW2', { firstName: 'William', lastName: 'Nylander' })
  league.releaseLineup('TOR')
  shoot(game, willy, 3)
  game.goal(willy)
  game.goal(willy)
  shoot(game, willy, 2)
  const card = await openCard(page, await serve(league), game)
  await expect(card.row(willy)).toHaveAccessibleName(
    'William Nylander, Toronto Maple Leafs, right wing line 2, 7 shots, 2 since last goal, on fire, hat-trick watch',
  )
  await card.row(willy).click()
  await expect(page.getByRole('heading', { name: 'William Nylander' })).toBeVisible()
})

test('a server that knows only tonight says so, and a row still opens its player', async ({
  page,
  serve,
}) => {
  const { league, game, sniper } = leafsNight()
  shoot(game, sniper, 3)
  await page.route(/:\d+\/players/, (route) => route.fulfill({ status: 503, json: {} }))
  await page.route('**/meta', async (route) => {
    const meta = await (await route.fetch()).json()
    await route.fulfill({ json: { ...meta, progress: { gamesRead: 0, gamesToRead: null } } })
  })
  const card = await openCard(page, await serve(league), game)
  await expect(page.getByText('Loading the season.')).toBeVisible()
  await card.row(sniper).click()
  await expect(page.getByRole('heading', { name: sniper.name })).toBeVisible()
  await expect(page.getByTestId('tonight')).toContainText(/3 ?shots/)

  await page.unrouteAll({ behavior: 'ignoreErrors' })
  await expect(page.getByTestId('season-figures')).toBeVisible()
})

test('before the game, a card lists the most expected shots first', async ({ page, serve }) => {
  const { league, sniper } = leafsNight()
  const game = league.addGame({ away: 'TOR', home: 'MTL', day: 1 })
  league.history(sniper, [{ sog: 4 }, { sog: 5 }, { sog: 5 }])
  await page.goto((await serve(league)).url)
  await page.getByRole('tab', { name: 'Tomorrow' }).click()
  const card = cardOf(page, game)
  await card.head.click()
  await expect(card.row(sniper)).toContainText(/Last 3: 4\.7\d\.\d/)
  await expect(page.getByTestId(/^skater-/).first()).toHaveAccessibleName(
    new RegExp(`^${sniper.name}.* shots expected`),
  )
  await expect(page.getByRole('button', { name: 'Preview' })).toBeVisible()
  await expect(page.getByRole('button', { name: 'Share' })).toHaveCount(0)
})

test('a name holding markup stays text', async ({ page, serve }) => {
  const { league, game } = leafsNight()
  const lastName = '<script>document.title="x"</script>{{count}}'
  const player = league.player('TOR', 'C1', { lastName })
  shoot(game, player, 3)
  const card = await openCard(page, await serve(league), game)
  await expect(card.row(player)).toContainText(lastName)
  await expect(card.sog(player)).toBeInViewport({ ratio: 1 })
  await expect(page).toHaveTitle(/Hockey Shots/)
})
