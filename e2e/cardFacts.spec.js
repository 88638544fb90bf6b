// What a card says of goals, attempts and penalties, and how it fits a phone.
import { scriptedLeague } from '../stand-in/index.js'
import { expect, test } from './fixtures.js'
import { cardOf, leafsNight, liveNight, openCard, scrollGamesTo, shoot } from './gamesPage.js'
import { enlargeText, reportTextScale } from './testing/largeText.js'

async function closedCard(page, stack, game) {
  await page.goto(stack.url)
  const card = cardOf(page, game)
  await card.close()
  return card
}

const heightOf = async (locator) => (await locator.boundingBox()).height

/** The texts inside that are cut short, or that reach outside it or over another. */
const clippedIn = (locator) =>
  locator.evaluate((part) => {
    const hasText = (element) => [...element.childNodes].some((node) => node.nodeValue?.trim())
    const texts = [...part.querySelectorAll('div')].filter(hasText)
    const box = (element) => element.getBoundingClientRect()
    const overlap = (a, b) =>
      Math.min(a.right, b.right) - Math.max(a.left, b.left) > 1 &&
      Math.min(a.bottom, b.bottom) - Math.max(a.top, b.top) > 1
    const isClipped = (text) =>
      text.scrollWidth > text.clientWidth ||
      box(text).left < box(part).left ||
      box(text).right > box(part).right ||
      texts.some((other) => other !== text && overlap(box(text), box(other)))
    return texts.filter(isClipped).map((text) => text.textContent)
  })

test('five closed live cards fit the screen, each at most 130 px tall', async ({ page, serve }) => {
  const { league, games } = liveNight(5)
  games[0].powerPlay('BOS', { strength: '5v3' }).pullGoalie('BOS')
  await page.goto((await serve(league)).url)
  await expect(cardOf(page, games[0]).pp(games[0].awayId)).toBeVisible()
  for (const game of games) {
    await expect(cardOf(page, game).head).toBeInViewport({ ratio: 1 })
    expect(await heightOf(cardOf(page, game).head)).toBeLessThanOrEqual(130)
  }
})

test('a playoff card with its series is no taller than that', async ({ page, serve }) => {
  const { league, game } = leafsNight({ phase: 'playoffs' })
  const { head } = await closedCard(page, await serve(league), game)
  await expect(head).toContainText(/Round 1.*No hot shooters yet/)
  expect(await heightOf(head)).toBeLessThanOrEqual(130)
})

for (const [width, textScale] of [
  [320, 1],
  [390, 1.5],
  [320, 1.5],
]) {
  test(`nothing clips at ${width} px in ${textScale}× text, with PP 5-on-3 and EN`, async ({
    page,
    serve,
  }) => {
    const { league, game } = leafsNight()
    const sniper = league.player('TOR', 'RW1', { lastName: 'Marner' })
    shoot(game, sniper, 14)
    for (let miss = 0; miss < 4; miss += 1) game.miss(sniper)
    game.at(3, '01:08').powerPlay('TOR', { strength: '5v3' }).pullGoalie('TOR')
    await page.setViewportSize({ width, height: 640 })
    await reportTextScale(page, textScale)
    const card = await openCard(page, await serve(league), game)
    await expect(card.pp(game.homeId)).toHaveText(/PP \d-on-3 2:00/)
    await expect(card.en(game.homeId)).toBeVisible()
    await expect(card.row(sniper)).toContainText(/On Fire.*18 attempts/)
    await enlargeText(page, textScale)
    expect(await clippedIn(card.head)).toEqual([])
    expect(await clippedIn(card.row(sniper))).toEqual([])
    await card.close()
    await expect(card.head).toContainText('Marner14')
    await enlargeText(page, textScale)
    expect(await clippedIn(card.head)).toEqual([])
  })
}

test('a star and a hat leave the name whole at 320 px', async ({ page, serve }) => {
  const { league, game } = leafsNight()
  const sniper = league.player('TOR', 'RW1', { lastName: 'Matthews' })
  for (let goal = 0; goal < 3; goal += 1) game.goal(sniper)
  await page.setViewportSize({ width: 320, height: 640 })
  const row = (await openCard(page, await serve(league), game)).row(sniper)
  await row.click({ delay: 800 })

  const star = row.getByTestId(`followed-${sniper.id}`)
  await expect(star).toBeVisible()
  await expect(row.getByTestId(/^hat-trick-/)).toBeVisible()
  // The star is pinned over the corner of the slot's chip, so only those two touch.
  expect(await clippedIn(row)).toEqual(['RW', await star.textContent()])
})

test('a goal takes the chips’ place for a minute: first its team, then its scorer', async ({
  page,
  serve,
}) => {
  const { league, game, sniper, rival } = leafsNight()
  const passer = league.player('TOR', 'C1')
  shoot(game, rival, 4)
  const card = await closedCard(page, await serve(league), game)
  await expect(card.head).toContainText(`${rival.lastName}4`)
  const height = await heightOf(card.head)

  game.powerPlay('TOR').goal(sniper, { assists: [passer], late: true })
  await expect(card.goalLine).toHaveText(/Goal TOR$/)
  game.catchUp()
  await expect(card.goalLine).toContainText(`${sniper.lastName} from ${passer.lastName} · PP`)
  await expect(card.head).toHaveAccessibleName(
    new RegExp(`last goal Toronto Maple Leafs, ${sniper.lastName}`),
  )
  await expect(card.head).not.toContainText(rival.lastName)
  expect(await heightOf(card.head)).toBe(height)

  // The app tells the time by the server's replies.
  await page.route('**/games?*', async (route) => {
    const day = await (await route.fetch()).json()
    const seenAt = new Date(Date.now() - 62_000).toISOString()
    for (const each of day.games) each.lastGoal &&= { ...each.lastGoal, seenAt }
    await route.fulfill({ json: day })
  })
  await page.reload()
  await card.close()
  await expect(card.head).toContainText(`${rival.lastName}4`)
  await card.open()
  await expect(card.head).toContainText(
    `Last goal: ${sniper.lastName} from ${passer.lastName} · PP · 1st 10:00`,
  )
})

test('a row’s one fact goes from attempts to assists, the box and ejection', async ({
  page,
  serve,
}) => {
  const { league, game, sniper } = leafsNight()
  game.shot(sniper)
  game.miss(sniper, { at: [1, '18:00'] })
  game.block(sniper)
  const card = await openCard(page, await serve(league), game)
  const row = card.row(sniper)
  await expect(card.sog(sniper)).toHaveText('1')
  await expect(row.locator('path[d*="a2.2"]')).toHaveAttribute('d', /^M[^M]+M[^M]+$/)
  await expect(row).not.toContainText('attempts')

  game.miss(sniper)
  await expect(row).toContainText('4 attempts')
  game.goal(league.player('TOR', 'C1'), { assists: [sniper] })
  await expect(row).toContainText('1 assist')
  await expect(row).not.toContainText('attempts')
  game.at(1, '09:00').penalty(sniper)
  await expect(row).toContainText('In the box')
  await expect(row).toHaveAccessibleName(/1 shot, .*1 assist, 4 attempts, in the box$/)
  game.penalty(sniper, { type: 'gameMisconduct' })
  await expect(row).toContainText('Ejected')
})

test('with the plays failing, no card passes its meter or chips off as current', async ({
  page,
  serve,
}) => {
  const { league, games } = liveNight(2)
  const sniper = league.player('TOR', 'RW1')
  shoot(games[0], sniper, 5)
  const stack = await serve(league)
  await page.goto(stack.url)
  const [busy, quiet] = games.map((game) => cardOf(page, game))
  await expect(busy.meter).toBeVisible()
  await expect(quiet.head).toContainText('No hot shooters yet')

  stack.standIn.failWith('serverError', { match: /play-by-play/ })
  games[0].shot(sniper)
  shoot(games[1], league.player('EDM', 'C1'), 4)
  for (const card of [busy, quiet])
    await expect(card.head.getByTestId('game-warning')).toBeVisible()
  await expect(busy.meter).toHaveCount(0)
  await expect(busy.head).not.toContainText(sniper.lastName)
  await expect(busy.head).not.toHaveAccessibleName(/next goal|On Fire/)
  await expect(quiet.head).not.toContainText('No hot shooters')

  await busy.open()
  await expect(busy.sog(sniper)).toHaveText('5')
  await scrollGamesTo(page, 600)
  await expect(busy.stickyHead.getByTestId('game-warning')).toBeVisible()
  stack.standIn.heal()
  await expect(page.getByTestId('game-warning')).toHaveCount(0)
})

test('a long press follows a skater, who then has a star on his row and his chip', async ({
  page,
  serve,
}) => {
  const { league, game, sniper } = leafsNight()
  shoot(game, sniper, 3)
  const card = await openCard(page, await serve(league), game)
  const star = `followed-${sniper.id}`
  await card.row(sniper).hover()
  await page.mouse.down()
  await expect(card.row(sniper).getByTestId(star)).toBeVisible()
  await page.mouse.up()
  await expect(card.row(sniper)).toHaveAccessibleName(/, followed, /i)
  await card.close()
  await expect(card.head.getByTestId(star)).toBeVisible()
})

test('a postponed card promises no players', async ({ page, serve }) => {
  const league = scriptedLeague()
  const game = league.addGame({ away: 'BOS', home: 'TOR' }).postpone()
  await openCard(page, await serve(league), game)
  await expect(page.getByText('This game was postponed.')).toBeVisible()
})

test.describe('in Stockholm', () => {
  test.use({ timezoneId: 'Europe/Stockholm', locale: 'en-GB' })

  test('a start after midnight has its weekday, and a matinee has none', async ({
    page,
    serve,
  }) => {
    const league = scriptedLeague()
    const startTime = `${league.date(2)}T00:00:00Z`
    const late = league.addGame({ away: 'BOS', home: 'TOR', day: 1, startTime })
    const matinee = league.addGame({
      away: 'NYR',
      home: 'CAR',
      day: 1,
      startTime: `${league.date(1)}T18:00:00Z`,
    })
    await page.goto((await serve(league)).url)
    await page.getByRole('tab', { name: 'Tomorrow' }).click()
    const weekday = new Date(startTime).toUTCString().slice(0, 3)
    await expect(cardOf(page, late).head).toContainText(new RegExp(`BOS${weekday},? 0?[12]:00`))
    await expect(cardOf(page, matinee).head).toContainText(/NYR(19|20):00/)
  })
})
