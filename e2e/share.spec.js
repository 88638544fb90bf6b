import { readFile } from 'node:fs/promises'

import { scriptedLeague } from '../stand-in/index.js'
import { expect, test } from './fixtures.js'
import { cardOf } from './gamesPage.js'

function liveGame() {
  const league = scriptedLeague()
  const game = league.addGame({ away: 'BOS', home: 'TOR' }).at(2, '12:24')
  game.goal(league.player('TOR', 'RW1'))
  return { league, game }
}

const button = (page, name) => page.getByRole('button', { name, exact: true }).last()
const savedCards = (page) => page.getByTestId(/^saved-card-/).filter({ visible: true })

async function downloadBy(page, name) {
  const [download] = await Promise.all([page.waitForEvent('download'), button(page, name).click()])
  return download
}

/** Runs one IndexedDB method, such as `count` or `clear`, on the saved cards' files. */
const onCardFiles = (page, method) =>
  page.evaluate(async (name) => {
    const settled = (request) =>
      new Promise((resolve) => (request.onsuccess = () => resolve(request.result)))
    const database = await settled(indexedDB.open('share-cards'))
    return settled(database.transaction('files', 'readwrite').objectStore('files')[name]())
  }, method)

test('acceptance 9: a saved card is in Settings, and deleting it removes file and entry', async ({
  page,
  serve,
}) => {
  const { league, game } = liveGame()
  const { url } = await serve(league)
  await page.goto(url)
  await cardOf(page, game).open()
  await page.getByRole('button', { name: 'Share' }).click()

  const png = await readFile(await (await downloadBy(page, 'Save')).path())
  expect([png.readUInt32BE(16), png.readUInt32BE(20)]).toEqual([1080, 1350])

  await page.goto(`${url}/app/settings`)
  await expect(savedCards(page)).toHaveText([/BOS 0 – 1 TOR/])
  expect(await onCardFiles(page, 'count')).toBe(1)

  await button(page, 'Delete BOS 0 – 1 TOR').click()
  await button(page, 'Cancel').click()
  await expect(savedCards(page)).toHaveCount(1)

  await button(page, 'Delete BOS 0 – 1 TOR').click()
  await button(page, 'Delete').click()
  await expect(page.getByText('No saved cards')).toBeVisible()
  expect(await onCardFiles(page, 'count')).toBe(0)
})

test('a card whose file is gone says so, and can still be deleted', async ({ page, serve }) => {
  const { league, game } = liveGame()
  await page.goto(`${(await serve(league)).url}/app/games/${game.id}/share`)
  await downloadBy(page, 'Save')
  await onCardFiles(page, 'clear')

  await button(page, 'Settings').click()
  await expect(savedCards(page)).toHaveText([/Its picture is missing/])
  await button(page, 'Delete BOS 0 – 1 TOR').click()
  await button(page, 'Delete').click()
  await expect(page.getByText('No saved cards')).toBeVisible()
})

test('the card has six players by heat and then shots, and owns up to demo data', async ({
  page,
  serve,
}) => {
  const { league, game } = liveGame()
  const [inForm, cold] = [league.player('BOS', 'C1'), league.player('BOS', 'C2')]
  league.history(inForm, [{ sog: 9 }])
  const others = ['LW1', 'LW2', 'LW3', 'LW4', 'C4'].map((slot) => league.player('TOR', slot))
  for (const player of [inForm, cold, cold, cold, ...others]) game.shot(player)
  await page.goto(`${(await serve(league, { source: 'demo' })).url}/app/games/${game.id}/share`)

  const rows = page.getByTestId(/^shared-/)
  await expect(rows).toHaveCount(6)
  await expect(rows.nth(0)).toContainText(`${inForm.name}BOS · CHot1`)
  await expect(rows.nth(1)).toContainText(`${cold.name}BOS · CHeating Up3`)
  await expect(page.getByTestId('share-card')).toContainText('Demo data')
})

test('a name holding a script and quotes stays text, and out of the file’s name', async ({
  page,
  serve,
}) => {
  const league = scriptedLeague()
  const lastName = `<script>window.hacked = "O'Hara"</script>`
  const player = league.player('TOR', 'C1', { firstName: '../{{x}}', lastName })
  const game = league.addGame({ away: 'BOS', home: 'TOR' })
  game.shot(player)
  await page.goto(`${(await serve(league)).url}/app/games/${game.id}/share`)
  await expect(page.getByTestId(`shared-${player.id}`)).toContainText(`../{{x}} ${lastName}`)

  const download = await downloadBy(page, 'Send')
  expect(download.suggestedFilename()).toBe('hockey-shots-card.png')
  expect(await page.evaluate(() => window.hacked)).toBeUndefined()
})

test('Settings starts with no cards, and has the credits and the version', async ({
  page,
  serve,
}) => {
  await page.goto((await serve(scriptedLeague())).url)
  await button(page, 'Settings').click()

  for (const text of ['No saved cards', 'Lineups: PuckPedia', 'Scores and statistics: NHL']) {
    await expect(page.getByText(text)).toBeVisible()
  }
  await expect(page.getByText(/^Version \d+\.\d+\.\d+$/)).toBeVisible()
})

test('a card that cannot be listed is an error, and leaves no file', async ({ page, serve }) => {
  const { league, game } = liveGame()
  await page.goto(`${(await serve(league)).url}/app/games/${game.id}/share`)
  await page.evaluate(() => {
    Storage.prototype.setItem = () => {
      throw new DOMException('Full', 'QuotaExceededError')
    }
  })
  await button(page, 'Save').click()
  await expect(page.getByText(/^Couldn’t save the card/)).toBeVisible()
  expect(await onCardFiles(page, 'count')).toBe(0)
  await button(page, 'Settings').click()
  await expect(page.getByText('No saved cards')).toBeVisible()
})

test('a saved card can be looked at', async ({ page, serve }) => {
  const { league, game } = liveGame()
  await page.goto(`${(await serve(league)).url}/app/games/${game.id}/share`)
  await downloadBy(page, 'Save')
  await button(page, 'Settings').click()
  await page.getByRole('button', { name: 'View BOS 0 – 1 TOR' }).click()
  const picture = page.getByTestId('saved-picture')
  await expect(picture.locator('img')).toHaveJSProperty('naturalWidth', 1080)
  expect((await picture.boundingBox()).width).toBeGreaterThan(300)
  await button(page, 'Close').click()
  await expect(picture).toHaveCount(0)
})

test('a long name beside "Hat trick" ends in an ellipsis in the picture', async ({
  page,
  serve,
}) => {
  const league = scriptedLeague()
  const player = league.player('TOR', 'C1', {
    firstName: 'Maximilian',
    lastName: 'Vandenbroucke-Hollingsworth',
  })
  const game = league.addGame({ away: 'BOS', home: 'TOR' })
  for (const scorer of [player, player, player]) game.goal(scorer)
  await page.goto(`${(await serve(league)).url}/app/games/${game.id}/share`)
  await expect(page.getByTestId('share-card')).toContainText('Hat trick')
  await page.evaluate(() => {
    window.painted = ''
    CanvasRenderingContext2D.prototype.fillText = (text) => (window.painted += text)
  })
  await downloadBy(page, 'Send')
  expect(await page.evaluate(() => window.painted)).toMatch(/^[^…]*Maximilian ?Vanden[\w-]*…[^…]*$/)
})
