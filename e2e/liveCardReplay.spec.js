import { hasRecordings, RECORDED_SEASON } from '../server/testing/recordings.js'
import { recordedLeague } from '../stand-in/index.js'
import { expect, test } from './fixtures.js'
import { openCard, tapSocket } from './gamesPage.js'

test.skip(!hasRecordings, 'The recorded 2023-24 season is not beside this checkout.')
test.use({ viewport: { width: 390, height: 2400 } })

test('a real shot raises a real count, by socket and then without it', async ({ page, serve }) => {
  // The night stands still until the test moves it to the next shot.
  let now = Date.now()
  const league = await recordedLeague({
    folder: RECORDED_SEASON,
    date: '2023-11-04',
    games: 1,
    startAt: 10,
    now: () => now,
  })
  const socket = await tapSocket(page)
  const stack = await serve(league)
  const gamesToRead = async () => (await stack.get('/health')).gamesToRead
  await expect.poll(gamesToRead, { timeout: 60_000 }).toBe(0)
  const card = await openCard(page, stack, league.tonight[0])

  async function expectNextShot() {
    const { playerId, appearsAt } = league.shots().find((shot) => shot.appearsAt > now)
    const count = card.sog({ id: playerId })
    const shotsBy = (time) =>
      league.shots().filter((shot) => shot.playerId === playerId && shot.appearsAt <= time).length
    await expect(count).toHaveText(String(shotsBy(now)))
    now = appearsAt + 1
    await expect(count).toHaveText(String(shotsBy(now)), { timeout: 40_000 })
  }

  await expect(page.getByTestId(/^goalie-/).first()).toBeVisible()
  await socket.joined(`game:${league.tonight[0].id}`)
  await page.route('**/games/*', (route) => route.abort())
  await expectNextShot()

  await page.unrouteAll()
  await socket.cut()
  await expectNextShot()
})
