import { act, fireEvent, screen, waitFor } from '@testing-library/react-native'
import { BackHandler, Dimensions, StyleSheet } from 'react-native'
import { phone } from '../../testing/pictureModules'
import { openCard, wholeApp } from '../../testing/wholeApp'

const { scriptedLeague, launch, setConnected } = wholeApp()

const WINDOW = Dimensions.get('window')
const setTextSize = (fontScale) =>
  act(() => Dimensions.set({ window: { ...WINDOW, width: 390, fontScale } }))

afterEach(() => {
  jest.restoreAllMocks()
  Dimensions.set({ window: WINDOW })
})

async function watchOneShot() {
  const league = await scriptedLeague()
  const game = await league.addGame({ away: 'BOS', home: 'TOR' })
  const winger = await league.player('TOR', 'RW1')
  await game.shot(winger)
  await launch(league)
  await openCard(game)
  const find = (part) => screen.findByTestId(`${part}-${game.id}-${winger.id}`)
  return { game, winger, find }
}

// The app was loaded above, before any test had given the phone a media library.
test('the app starts on a phone where the media library cannot be loaded', async () => {
  phone.hasMediaLibrary = false
  const { find } = await watchOneShot()
  expect(await find('sog')).toHaveTextContent('1')
  expect(() => require('expo-media-library')).toThrow('Cannot find native module')
})

test('Back closes one screen at a time, and leaves the app only from Games', async () => {
  const handlers = new Set()
  jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_event, handler) => {
    handlers.add(handler)
    return { remove: () => handlers.delete(handler) }
  })
  // As Android does: the newest handler goes first, and the app ends if none takes the press.
  const pressBack = () => act(async () => [...handlers].reverse().some((handler) => handler()))

  const { find } = await watchOneShot()
  fireEvent.press(await find('skater'))
  await screen.findByLabelText('Back')
  expect(await pressBack()).toBe(true)
  await waitFor(() => expect(screen.queryByLabelText('Back')).toBeNull())
  expect(await find('sog')).toBeOnTheScreen()
  expect(await pressBack()).toBe(false)
})

test('the system’s word that the network is gone shows the bar, and its return catches up', async () => {
  const { game, winger, find } = await watchOneShot()
  await find('sog')
  setConnected(false)
  expect(screen.getByText(/^Offline/)).toBeOnTheScreen()

  await game.shot(winger)
  setConnected(true)
  await waitFor(async () => expect(await find('sog')).toHaveTextContent('2'))
  await waitFor(() => expect(screen.queryByText(/^Offline/)).toBeNull())
})

test('a row grows with the system’s text size, as far as its text does', async () => {
  setTextSize(1)
  const { find } = await watchOneShot()
  async function rowHeight() {
    let view = await find('skater')
    while (!StyleSheet.flatten(view.props.style)?.height) view = view.parent
    return StyleSheet.flatten(view.props.style).height
  }
  const usual = await rowHeight()

  const largestText = (await find('sog')).props.maxFontSizeMultiplier
  setTextSize(largestText)
  const large = await rowHeight()
  expect(large).toBeGreaterThan(usual * 1.25)
  setTextSize(3)
  expect(await rowHeight()).toBe(large)
})
