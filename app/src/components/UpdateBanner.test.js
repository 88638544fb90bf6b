import { fireEvent, screen } from '@testing-library/react-native'
import Constants from 'expo-constants'
import { Linking, Platform } from 'react-native'
import { wholeApp } from '../../testing/wholeApp'

const { scriptedLeague, launch, relaunch } = wholeApp()

const STORE_PAGES = { ios: 'https://apple.invalid/app', android: 'https://google.invalid/app' }

async function launchWith({ installed, latest }) {
  jest.replaceProperty(Constants.expoConfig, 'version', installed)
  const settings = {
    LATEST_VERSION: latest,
    APP_STORE_URL: STORE_PAGES.ios,
    PLAY_STORE_URL: STORE_PAGES.android,
  }
  await launch(await scriptedLeague(), { settings, source: 'demo' })
  // The header's label comes in the same reply as the latest version.
  await screen.findByText(/^Demo data/)
}

afterEach(() => jest.restoreAllMocks())

test('acceptance 12: a newer version shows the banner, dismissed until the next launch', async () => {
  await launchWith({ installed: '1.9.0', latest: '1.10.0' })
  expect(screen.getByText('Version 1.10.0 is available')).toBeOnTheScreen()

  fireEvent.press(screen.getByLabelText('Dismiss'))
  fireEvent.press(screen.getByText('Leaders'))
  await screen.findByText('No live games right now.')
  expect(screen.queryByTestId('update-banner')).toBeNull()

  await relaunch()
  expect(await screen.findByTestId('update-banner')).toBeOnTheScreen()
})

test('tapping the banner opens this phone’s store', async () => {
  const openURL = jest.spyOn(Linking, 'openURL').mockResolvedValue()
  await launchWith({ installed: '1.0.0', latest: '1.0.1' })
  fireEvent.press(screen.getByText('Tap to update'))
  expect(openURL).toHaveBeenCalledWith(STORE_PAGES[Platform.OS])
})

test('a build ahead of the latest version shows no banner', async () => {
  await launchWith({ installed: '1.10.0', latest: '1.9.0' })
  expect(screen.queryByTestId('update-banner')).toBeNull()
})
