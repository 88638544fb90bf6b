import { fireEvent, screen } from '@testing-library/react-native'
import { openCard, wholeApp } from '../../../testing/wholeApp'

const { scriptedLeague, launch } = wholeApp()

test("a touch on a goal's mark names its scorer", async () => {
  const league = await scriptedLeague()
  const sniper = await league.player('TOR', 'RW1')
  const game = await league.addGame({ away: 'BOS', home: 'TOR' })
  await game.goal(sniper, { x: 80, y: 12 })
  await launch(league)
  await openCard(game)
  fireEvent.press(await screen.findByTestId(`shots-button-${game.id}`))

  const rink = await screen.findByLabelText(/TOR: 1 goal/)
  fireEvent(rink, 'layout', { nativeEvent: { layout: { width: 406 } } })
  fireEvent(rink, 'responderRelease', { nativeEvent: { locationX: 363, locationY: 64 } })
  expect(screen.getByTestId('picked-shot')).toHaveTextContent(
    `${sniper.name}Goal · 1st 0:00 · 15 ft`,
  )
})
