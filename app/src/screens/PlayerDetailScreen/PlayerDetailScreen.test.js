import { fireEvent, screen, waitFor, within } from '@testing-library/react-native'
import { Platform } from 'react-native'
import { Appbar } from 'react-native-paper'
import { openCard, wholeApp } from '../../../testing/wholeApp'

const { scriptedLeague, launch } = wholeApp()

const FIVE_GAMES = [{ sog: 4 }, { sog: 2, goals: 1 }, { sog: 0 }, { sog: 6, goals: 2 }, { sog: 5 }]

const gameIdOf = (bar) => bar.props.testID.replace('bar-', '')
const drawn = (testID) => screen.queryAllByTestId(testID, { includeHiddenElements: true })

async function openChartOf(player) {
  fireEvent.press(await screen.findByText('Players'))
  fireEvent.changeText(await screen.findByLabelText('Search players'), player.name)
  fireEvent.press(await screen.findByTestId(`player-${player.id}`))
}

test('acceptance 8: five logged games are five bars that match them, with the goals marked', async () => {
  const league = await scriptedLeague()
  const sniper = await league.player('TOR', 'RW1')
  await league.history(sniper, FIVE_GAMES)
  await launch(league)
  await openChartOf(sniper)
  await waitFor(() => expect(screen.getAllByTestId(/^bar-/)).toHaveLength(5))

  const bars = screen.getAllByTestId(/^bar-/)
  FIVE_GAMES.forEach(({ sog, goals = 0 }, index) => {
    expect(bars[index]).toHaveTextContent(new RegExp(`^${sog}(vs|@)\\sSEA`))
    expect(drawn(`shape-${gameIdOf(bars[index])}`)).toHaveLength(1)
    expect(drawn(`puck-${gameIdOf(bars[index])}`)).toHaveLength(goals)
  })

  fireEvent.press(bars[3])
  expect(bars[3]).toBeChecked()
  expect(screen.getByTestId('selected-game')).toHaveTextContent(/6 shots, 2 goals/)
})

test('while he plays, his SSLG is the one on his row of the card', async () => {
  const league = await scriptedLeague()
  const sniper = await league.player('TOR', 'RW1')
  await league.history(sniper, [{ sog: 7 }])
  const game = await league.addGame({ away: 'BOS', home: 'TOR' })
  await game.shot(sniper)
  await launch(league)
  await openCard(game)
  fireEvent.press(await screen.findByTestId(`skater-${game.id}-${sniper.id}`))
  expect(await screen.findByLabelText('Shots since last goal, 8')).toBeOnTheScreen()

  await game.goal(sniper)
  expect(await screen.findByLabelText('Shots since last goal, 0')).toBeOnTheScreen()
  expect(screen.getByLabelText('2 shots, 1 goal, 2 attempts')).toBeOnTheScreen()
})

test('opened from a sheet on iOS, it leaves no second gap for the status bar', async () => {
  const league = await scriptedLeague()
  const sniper = await league.player('TOR', 'RW1')
  const game = await league.addGame({ away: 'BOS', home: 'TOR' })
  await league.releaseLineup('TOR')
  await launch(league)
  await openCard(game)
  fireEvent.press(await screen.findByTestId(`lineup-button-${game.id}`))
  const lineup = within(await screen.findByTestId(`lineup-${game.homeId}`))
  fireEvent.press(await lineup.findByText(sniper.name))

  const gaps = screen.UNSAFE_getAllByType(Appbar.Header).map((bar) => bar.props.statusBarHeight)
  const inModal = Platform.OS === 'ios' ? 0 : undefined
  expect(gaps).toEqual([undefined, inModal, inModal])
})
