// Makes the README's picture from the demo. Run `npm run demo` once first, to build the web app.
import { chromium } from '@playwright/test'

import { PHONE, launchOptions } from '../playwright.config.js'
import { launchServer } from '../server/testing/processes.js'
import { ROOT } from './run.js'

const SETTLE_MS = 1500
const GAP = 16

const server = await launchServer({ PORT: '0' }, ['demo'])
await server.until(/season is up to date/)
const browser = await chromium.launch(launchOptions)
const page = await browser.newPage({ ...PHONE, deviceScaleFactor: 1.5 })

async function capture(testId) {
  await page.getByTestId(testId).first().waitFor()
  await page.waitForTimeout(SETTLE_MS)
  return (await page.screenshot()).toString('base64')
}

await page.goto(server.url)
const games = (await server.get('/games')).games.filter(({ hottest }) => hottest.length > 0)
const [{ id: gameId }] = games
await page.getByTestId(`game-${gameId}`).click()
const card = await capture(/^skater-/)
await page.getByTestId(`game-${gameId}`).click()

let player
for (const [index, { hottest }] of games.slice(0, 3).entries()) {
  const [{ playerId, sog }] = hottest
  await page.goto(`${server.url}/app/players/${playerId}`)
  await page.getByTestId(`target-${sog + Math.sign(index)}`).click()
  player = await capture(/^bar-/)
}
await page.goto(server.url)
const mine = await capture(/^mine-\d/)
await page.getByRole('tab', { name: 'Leaders' }).click()
await page.getByRole('tab', { name: 'Upcoming' }).click()
const pictures = [mine, card, player, await capture(/^upcoming-\d/)]

const { width, height } = PHONE.viewport
const images = pictures.map((png) => `<img width="${width}" src="data:image/png;base64,${png}">`)
await page.setViewportSize({ width: images.length * (width + GAP) - GAP, height })
await page.goto('about:blank')
await page.setContent(`<body style="margin:0;display:flex;gap:${GAP}px">${images.join('')}</body>`)
await page.screenshot({ path: `${ROOT}docs/screens.png`, omitBackground: true })
await browser.close()
await server.kill()
