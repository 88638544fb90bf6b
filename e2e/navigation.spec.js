import { expect, test } from './fixtures.js'
import { leafsNight, openCard, shoot } from './gamesPage.js'

const tab = (page, name) => page.getByRole('tab', { name })

test('an open card is as it was left, after a visit to a player', async ({ page, serve }) => {
  const { league, game, sniper } = leafsNight()
  game.shot(sniper)
  const card = await openCard(page, await serve(league), game)
  await card.row(sniper).click()
  await expect(page.getByTestId('tonight')).toBeVisible()
  // A list that loses its size draws all its rows, and takes its cards to be scrolled past.
  await expect(page.getByTestId('games-list')).not.toHaveJSProperty('clientHeight', 0)

  game.shot(sniper)
  await expect(page.getByTestId('tonight')).toContainText('2 shots')
  await page.getByRole('button', { name: 'Back' }).click()
  await expect(card.sog(sniper)).toHaveText('2')
  await expect(card.stickyHead).toHaveCount(0)
})

test('a hidden tab rests, is out of the keyboard’s reach, and catches up', async ({
  page,
  serve,
}) => {
  const { league, game, sniper } = leafsNight()
  game.shot(sniper)
  const card = await openCard(page, await serve(league), game)
  await expect(card.sog(sniper)).toHaveText('1')
  await tab(page, 'Leaders').click()
  const leader = page.getByTestId(`leader-${game.id}-${sniper.id}`)
  await expect(leader).toHaveAccessibleName(/1 shot,/)

  shoot(game, sniper, 2)
  await expect(leader).toHaveAccessibleName(/3 shots/)
  await expect(card.head).toHaveAttribute('aria-label', /Leafs 0 on 1 shot,/)
  await card.head.evaluate((head) => head.focus())
  await expect(card.head).not.toBeFocused()

  await tab(page, 'Games').click()
  await expect(card.head).toHaveAttribute('aria-label', /Leafs 0 on 3 shots/)
  await expect(card.sog(sniper)).toHaveText('3')
})
