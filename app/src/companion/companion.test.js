import { fireEvent, screen, waitFor } from '@testing-library/react-native'
import { impactAsync, performAndroidHapticsAsync } from 'expo-haptics'
import { useKeepAwake } from 'expo-keep-awake'
import { Platform } from 'react-native'
import { openCard, wholeApp } from '../../testing/wholeApp'

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  impactAsync: jest.fn(),
  performAndroidHapticsAsync: jest.fn(),
}))
jest.mock('expo-keep-awake', () => ({ useKeepAwake: jest.fn() }))

const { scriptedLeague, launch } = wholeApp()

test('a goal taps once in the phone’s own way until the tap is off, and the screen stays on only if asked', async () => {
  const league = await scriptedLeague()
  const sniper = await league.player('TOR', 'RW1')
  await league.history(sniper, [{ sog: 4 }])
  const game = await league.addGame({ away: 'BOS', home: 'TOR' })
  await game.shot(sniper)
  await launch(league)
  await openCard(game)
  fireEvent.press(await screen.findByTestId(`skater-${game.id}-${sniper.id}`))
  fireEvent.press(await screen.findByTestId('target-5'))
  fireEvent.press(screen.getByLabelText('Back'))
  await screen.findByTestId(`mine-${sniper.id}`)

  await game.goal(sniper)
  await screen.findByText(`${sniper.name} scored!`)
  const taps = () => [performAndroidHapticsAsync, impactAsync].map((tap) => tap.mock.calls)
  const oneTap = Platform.OS === 'android' ? [[['long-press']], []] : [[], [['heavy']]]
  expect(taps()).toEqual(oneTap)

  fireEvent.press(screen.getAllByLabelText('Settings').at(-1))
  fireEvent.press(await screen.findByText('Tap for goals and targets'))
  await game.goal(sniper)
  await screen.findByText(/scored again/)
  expect(taps()).toEqual(oneTap)

  expect(useKeepAwake).not.toHaveBeenCalled()
  fireEvent.press(screen.getByText(/^Keep the screen on/))
  await waitFor(() => expect(useKeepAwake).toHaveBeenCalled())
})
