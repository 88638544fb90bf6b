import { expect, test } from './fixtures.js'
import { leafsNight, openCard } from './gamesPage.js'

const RINK_FEET = 203

/** Taps the full rink so many feet right of and above centre ice. */
async function tapIce(rink, right, up) {
  const { width, height } = await rink.boundingBox()
  const scale = width / RINK_FEET
  await rink.click({ position: { x: width / 2 + right * scale, y: height / 2 - up * scale } })
}

const shootersOn = (page) => page.getByTestId('shots-shooters').getByRole('button')

test("the Shots sheet opens from a live card, names a tapped mark's shooter, and stays live", async ({
  page,
  serve,
}) => {
  const { league, game, sniper, rival } = leafsNight()
  game.goal(sniper, { x: 80, y: 12 })
  const save = game.shot(rival, { x: 49, y: 30 })
  game.miss(rival, { x: 60, y: -10 })
  game.block(rival)
  await openCard(page, await serve(league), game)
  await page.getByTestId(`shots-button-${game.id}`).click()

  const [rink, picked] = ['rink', 'picked-shot'].map((id) => page.getByTestId(id))
  await expect(rink).toHaveAccessibleName(
    'BOS: 1 saved, 1 missed. 1 from 20 to 40 feet, 1 from over 40 feet. TOR: 1 goal. 1 from within 20 feet.',
  )
  await expect(shootersOn(page)).toHaveText([
    `${sniper.name}TOR · 1 goal · 1 attempt1 shot`,
    `${rival.name}BOS · 3 attempts1 shot`,
  ])
  await tapIce(rink, 80, 12)
  await expect(picked).toHaveText(`${sniper.name}Goal · 1st 10:00 · 15 ft`)
  await tapIce(rink, 0, 0)
  await expect(picked).toHaveText('Tap a mark to see who shot.')
  await tapIce(rink, -49, -30)
  await expect(picked).toHaveText(`${rival.name}Saved · 1st 10:00 · 50 ft`)

  game.remove(save).at(2, '15:00').shot(sniper)
  await expect(picked).toHaveText('Tap a mark to see who shot.')
  await expect(page.getByTestId('shots-by-period').getByRole('group')).toHaveText([
    'BOS00–02',
    'TOR11–22',
  ])
})

test('one team has a half rink and its own shooters, and the arrows step through its shots', async ({
  page,
  serve,
}) => {
  const { league, game, sniper, rival } = leafsNight()
  game.miss(sniper)
  game.at(1, '09:00').shot(rival)
  game.at(1, '08:00').shot(null, { team: 'TOR' })
  game.shot(sniper, { x: null })
  await page.goto(`${(await serve(league)).url}/app/games/${game.id}/shots`)
  await page.getByRole('tab', { name: 'TOR' }).click()

  await expect(shootersOn(page)).toHaveText([`${sniper.name}TOR · 2 attempts1 shot`])
  await expect(page.getByText('The place of 1 shot isn’t known.')).toBeVisible()
  for (const text of ['Missed', 'Shooter not yet named', 'Missed']) {
    await page.getByRole('button', { name: 'Next shot' }).click()
    await expect(page.getByTestId('picked-shot')).toContainText(text)
  }
})

test('a game whose plays cannot be read is not shown as shotless', async ({ page, serve }) => {
  const { league, game, sniper } = leafsNight()
  game.shot(sniper)
  const prepare = (standIn) => standIn.failWith('serverError', { match: /play-by-play/ })
  await page.goto(`${(await serve(league, { prepare })).url}/app/games/${game.id}/shots`)

  await expect(page.getByTestId('shots-shooters')).toContainText('Not known yet.')
  await expect(page.getByTestId('game-warning').last()).toContainText('plays are behind')
  await expect(page.getByTestId('shots-by-period')).toHaveCount(0)
})

test("an old game's Summary leads to all its shooters", async ({ page, serve }) => {
  const { league } = leafsNight()
  const old = league.addGame({ away: 'SEA', home: 'TOR', day: -9 })
  for (const slot of ['C1', 'C2', 'C3', 'C4', 'LD1', 'G1']) old.shot(league.player('TOR', slot))
  old.goal(league.player('SEA', 'C1'))
  old.finish()
  await page.goto(`${(await serve(league)).url}/app/games/${old.id}/summary`)
  await page.getByRole('button', { name: 'Shot map and all shooters' }).click()
  await expect(shootersOn(page)).toHaveCount(7)
})

test('"Where he shoots" shows tonight as it happens, and the season on request', async ({
  page,
  serve,
}) => {
  const { league, game, sniper } = leafsNight()
  league.history(sniper, [{ sog: 4, goals: 1 }, { sog: 2 }])
  await page.goto(`${(await serve(league)).url}/app/players/${sniper.id}`)
  const section = page.getByTestId('where-he-shoots')
  await expect(section).toContainText('No shots to show.')

  game.miss(sniper, { x: 85, y: 2 })
  await expect(section.getByRole('img')).toHaveAccessibleName('1 missed. 1 from within 20 feet.')
  await section.getByRole('tab', { name: 'Season' }).click()
  await expect(section.getByRole('img')).toHaveAccessibleName(
    '1 goal, 5 saved. 6 from 20 to 40 feet.',
  )
  await expect(section).toContainText('In 2 finished games.')
})
