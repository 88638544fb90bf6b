import { act, fireEvent, screen } from '@testing-library/react-native'
import { DeviceEventEmitter, Platform } from 'react-native'
import { wholeApp } from '../../../testing/wholeApp'

const { scriptedLeague, launch } = wholeApp()

const KEYBOARD_SHOWN = Platform.OS === 'ios' ? 'keyboardWillShow' : 'keyboardDidShow'

test('the list of players ends where the keyboard begins', async () => {
  await launch(await scriptedLeague())
  fireEvent.press(await screen.findByText('Players'))
  const tab = await screen.findByTestId('players-screen')
  const layout = { x: 0, y: 0, width: 390, height: 844 }
  fireEvent(tab, 'layout', { persist() {}, nativeEvent: { layout } })

  const endCoordinates = { screenX: 0, screenY: 508, width: 390, height: 336 }
  await act(async () => DeviceEventEmitter.emit(KEYBOARD_SHOWN, { endCoordinates }))
  expect(tab).toHaveStyle({ paddingBottom: 336 })
})
