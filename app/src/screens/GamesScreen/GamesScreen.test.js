import { screen, waitFor, within } from '@testing-library/react-native'
import { AccessibilityInfo, Platform } from 'react-native'
import { openCard, wholeApp } from '../../../testing/wholeApp'
import * as headWording from './LiveCard/head/wording'
import * as rowWording from './LiveCard/rows/wording'

const { scriptedLeague, launch, relaunch, setConnected } = wholeApp()

async function leafsNight() {
  const league = await scriptedLeague()
  const game = await league.addGame({ away: 'BOS', home: 'TOR' })
  await game.at(1, '10:00')
  return { league, game, sniper: await league.player('TOR', 'RW1') }
}

async function shoot(game, player, count) {
  for (let shot = 0; shot < count; shot += 1) await game.shot(player)
}

const rowOf = (game, player) => screen.getByTestId(`skater-${game.id}-${player.id}`)

const expectFigure = (name, game, player, value) =>
  waitFor(() =>
    expect(screen.getByTestId(`${name}-${game.id}-${player.id}`)).toHaveTextContent(String(value)),
  )

afterEach(() => jest.restoreAllMocks())

test('the app opens on tonight, with its four tabs', async () => {
  const { league, game } = await leafsNight()
  await launch(league)
  expect(await screen.findByTestId(`game-${game.id}`)).toHaveTextContent(/BOS.*10:00.*1st.*TOR/)
  expect(await screen.findByText('Regular Season')).toBeOnTheScreen()
  for (const tab of ['Games', 'Leaders', 'Players', 'Standings']) {
    expect(screen.getByText(tab)).toBeOnTheScreen()
  }
})

test('acceptance 2: heat goes from none to Heating Up to On Fire', async () => {
  const { league, game, sniper } = await leafsNight()
  await league.history(sniper, [{ sog: 2 }, { sog: 3 }])
  await shoot(game, sniper, 2)
  await launch(league)
  await openCard(game)
  await expectFigure('sog', game, sniper, 2)
  expect(rowOf(game, sniper)).not.toHaveTextContent(/Heating Up|Hot|On Fire/)

  await shoot(game, sniper, 1)
  await waitFor(() => expect(rowOf(game, sniper)).toHaveTextContent(/Heating Up/))
  await shoot(game, sniper, 2)
  await waitFor(() => expect(rowOf(game, sniper)).toHaveTextContent(/On Fire/))
})

test('acceptance 3: SSLG goes from 7 to 9, 0 and 1', async () => {
  const { league, game, sniper } = await leafsNight()
  await league.history(sniper, [{ sog: 8, goals: 1 }])
  await launch(league)
  await openCard(game)
  await expectFigure('sslg', game, sniper, 7)
  await shoot(game, sniper, 2)
  await expectFigure('sslg', game, sniper, 9)
  await game.goal(sniper)
  await expectFigure('sslg', game, sniper, 0)
  await game.shot(sniper)
  await expectFigure('sslg', game, sniper, 1)
})

test('acceptance 4: a second goal brings the hat', async () => {
  const { league, game, sniper } = await leafsNight()
  await game.goal(sniper)
  await launch(league)
  await openCard(game)
  await expectFigure('sog', game, sniper, 1)
  expect(screen.queryByLabelText('Hat-trick watch')).toBeNull()
  await game.goal(sniper)
  await waitFor(() => within(rowOf(game, sniper)).getByLabelText('Hat-trick watch'))
})

test('acceptance 5: the PP badge comes and goes with the power play', async () => {
  const { league, game } = await leafsNight()
  const badge = `pp-${game.id}-${game.homeId}`
  await launch(league)
  await screen.findByTestId(`game-${game.id}`)
  expect(screen.queryByTestId(badge)).toBeNull()
  await game.powerPlay('TOR')
  expect(await screen.findByTestId(badge)).toHaveTextContent(/PP 2:00/)
  await game.at(1, '07:59', { running: true })
  await game.evenStrength()
  await waitFor(() => expect(screen.queryByTestId(badge)).toBeNull())
})

test('acceptance 6: 2 against 1 has no meter, and 8 against 2 is Strong', async () => {
  const { league, game, sniper } = await leafsNight()
  const rival = await league.player('BOS', 'C1')
  await shoot(game, sniper, 2)
  await shoot(game, rival, 1)
  await launch(league)
  await openCard(game)
  await expectFigure('sog', game, rival, 1)
  expect(screen.queryByTestId(`meter-${game.id}`)).toBeNull()

  await shoot(game, sniper, 6)
  await shoot(game, rival, 1)
  await screen.findByText('Weighted shots 2–8, last 10 min')
  expect(screen.getByTestId(`meter-${game.id}`)).toHaveTextContent(/Next goal TOR.*Strong/)
})

test('acceptance 10: offline, the cached rows stay under the bar, after a relaunch too', async () => {
  const { league, game, sniper } = await leafsNight()
  await shoot(game, sniper, 3)
  const stack = await launch(league)
  await openCard(game)
  await expectFigure('sog', game, sniper, 3)

  await stack.stop()
  setConnected(false)
  expect(await screen.findByText(/^Offline — showing data from \d/)).toBeOnTheScreen()
  await expectFigure('sog', game, sniper, 3)
  // VoiceOver has no live regions, so it is told.
  const announced = AccessibilityInfo.announceForAccessibilityWithOptions.mock.calls.join()
  expect(announced.includes('Offline')).toBe(Platform.OS === 'ios')

  await relaunch()
  expect(await screen.findByText(/^Offline — showing data from \d/)).toBeOnTheScreen()
  await expectFigure('sog', game, sniper, 3)
})

test('with three cards open, a shot draws again only its row, the goalie and their head', async () => {
  const { league, game, sniper } = await leafsNight()
  const others = [
    await league.addGame({ away: 'EDM', home: 'VAN' }),
    await league.addGame({ away: 'NYR', home: 'CAR' }),
  ]
  for (const other of others) await other.start()
  await shoot(game, await league.player('TOR', 'C1'), 1)
  // Each part words its accessibility label once every time that it is drawn.
  const heads = jest.spyOn(headWording, 'describeGame')
  await launch(league)
  for (const each of [game, ...others]) await openCard(each)
  await waitFor(() => expect(screen.queryAllByTestId(/^skater-/).length).toBe(3 * 36))
  await waitFor(() => expect(screen.queryAllByText('–').length).toBe(0))

  const skaters = jest.spyOn(rowWording, 'describeSkater')
  const goalies = jest.spyOn(rowWording, 'describeGoalie')
  const drawn = (spy, key) => [...new Set(spy.mock.calls.map(([subject]) => subject[key]))]
  // A poll may come at any moment, and rightly draws every head with its new `lastUpdated`.
  function drawsBeyondPolls({ id }) {
    const draws = heads.mock.calls.filter(([head]) => head.id === String(id))
    return draws.length - new Set(draws.map(([head]) => head.lastUpdated)).size
  }
  const before = others.map(drawsBeyondPolls)

  await game.shot(sniper)
  await expectFigure('sog', game, sniper, 1)
  await within(screen.getByTestId(`game-${game.id}`)).findByText('2 SOG')
  expect(drawn(skaters, 'playerId')).toEqual([String(sniper.id)])
  expect(drawn(goalies, 'teamId')).toEqual([String(game.awayId)])
  expect(others.map(drawsBeyondPolls)).toEqual(before)
})
