import { scriptedLeague } from '../stand-in/index.js'
import { expect, test } from './fixtures.js'

const STORE_PAGE = 'https://store.invalid/hockey-shots'

test('acceptance 12: a newer version shows the banner, dismissed until the next launch', async ({
  page,
  serve,
}) => {
  const { url } = await serve(scriptedLeague(), { settings: { LATEST_VERSION: '99.0.0' } })
  await page.goto(url)
  const banner = page.getByTestId('update-banner')
  await expect(banner).toContainText('Version 99.0.0 is available')

  await banner.getByRole('button', { name: 'Dismiss' }).click()
  await page.getByRole('tab', { name: 'Leaders' }).click()
  await expect(page.getByText('No live games right now.')).toBeVisible()
  await expect(banner).toBeHidden()

  await page.reload()
  await expect(banner).toBeVisible()
})

test('tapping the banner opens the store page', async ({ page, context, serve }) => {
  await context.route(STORE_PAGE, (route) => route.fulfill({ body: 'The store' }))
  const settings = { LATEST_VERSION: '99.0.0', APP_STORE_URL: STORE_PAGE }
  await page.goto((await serve(scriptedLeague(), { settings })).url)

  const [store] = await Promise.all([
    context.waitForEvent('page'),
    page.getByTestId('update-banner').getByRole('link').click(),
  ])
  await expect(store).toHaveURL(STORE_PAGE)
})

test('the latest version shows no banner', async ({ page, serve }) => {
  await page.goto((await serve(scriptedLeague())).url)
  await expect(page.getByText('No games today or tomorrow')).toBeVisible()
  await expect(page.getByTestId('update-banner')).toBeHidden()
})

test('without a store page, a browser’s banner loads the app again', async ({ page, serve }) => {
  await page.goto((await serve(scriptedLeague(), { settings: { LATEST_VERSION: '99.0.0' } })).url)
  await Promise.all([page.waitForEvent('load'), page.getByText('Tap to reload').click()])
  expect(await page.evaluate(() => performance.getEntriesByType('navigation')[0].type)).toBe(
    'reload',
  )
})
