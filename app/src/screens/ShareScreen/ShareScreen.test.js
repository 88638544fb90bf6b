import { fireEvent, screen, waitFor } from '@testing-library/react-native'
import { Directory, File, Paths } from 'expo-file-system'
import { Asset, requestPermissionsAsync } from 'expo-media-library'
import { shareAsync } from 'expo-sharing'
import { PixelRatio, Platform } from 'react-native'
import { captureRef } from 'react-native-view-shot'
import { openCard, wholeApp } from '../../../testing/wholeApp'

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn(async () => {}) }))
jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn() }))

const { scriptedLeague, launch, relaunch } = wholeApp()

const capture = new File(Paths.cache, 'capture.png')
const folder = new Directory(Paths.document, 'share-cards')
const savedFiles = () => (folder.exists ? folder.list() : [])
const press = async (label) => fireEvent.press((await screen.findAllByLabelText(label)).at(-1))

beforeEach(() => {
  jest.clearAllMocks()
  if (folder.exists) folder.delete()
  capture.write('pixels')
  // As view-shot answers on each platform.
  captureRef.mockResolvedValue(
    Platform.OS === 'ios' ? capture.uri.replace('file://', '') : capture.uri,
  )
})

afterEach(() => jest.restoreAllMocks())

async function openShareSheet() {
  const league = await scriptedLeague()
  const game = await league.addGame({ away: 'BOS', home: 'TOR' })
  await game.goal(await league.player('TOR', 'RW1'))
  await launch(league)
  await openCard(game)
  fireEvent.press(await screen.findByText('Share'))
  await screen.findByTestId('share-card')
}

async function saveCard(expectedMessage = /^Saved to your photos/) {
  await press('Save')
  await screen.findByText(expectedMessage)
}

async function deleteCard() {
  await press('Delete BOS 0 – 1 TOR')
  fireEvent.press(await screen.findByText('Delete'))
}

test('acceptance 9: a saved card is in Settings, and deleting it removes file and entry', async () => {
  await openShareSheet()
  await saveCard()
  const pixelsPerUnit = Platform.OS === 'ios' ? PixelRatio.get() : 1
  const { width, height } = captureRef.mock.lastCall[1]
  expect([width * pixelsPerUnit, height * pixelsPerUnit]).toEqual([1080, 1350])
  expect(requestPermissionsAsync).toHaveBeenCalledWith(true)
  expect(Asset.create).toHaveBeenCalledWith(capture.uri)
  expect(savedFiles().map((file) => file.textSync())).toEqual(['pixels'])

  await relaunch()
  await press('Settings')
  await deleteCard()
  expect(await screen.findByText('No saved cards')).toBeOnTheScreen()
  expect(savedFiles()).toEqual([])
})

test('acceptance 9: with photos refused, the card is still kept and can still be sent', async () => {
  requestPermissionsAsync.mockResolvedValueOnce({ granted: false })
  await openShareSheet()
  await saveCard(/you can still send it/)
  expect(Asset.create).not.toHaveBeenCalled()
  expect(savedFiles()).toHaveLength(1)

  await press('Send')
  await waitFor(() => expect(shareAsync).toHaveBeenCalledWith(capture.uri, expect.anything()))
})

test('acceptance 9: a card whose file is gone can still be deleted', async () => {
  await openShareSheet()
  await saveCard()
  folder.delete()

  await press('Settings')
  expect(await screen.findByText('Its picture is missing')).toBeOnTheScreen()
  await deleteCard()
  expect(await screen.findByText('No saved cards')).toBeOnTheScreen()
})

test('a saved card is found after an update has moved the documents folder', async () => {
  await openShareSheet()
  await saveCard()
  const [{ name }] = savedFiles()
  const moved = new Directory(Paths.cache, 'moved-documents')
  moved.create()
  await new Directory(folder.uri).move(moved)
  jest.spyOn(Paths, 'document', 'get').mockReturnValue(moved)

  await relaunch()
  await press('Settings')
  await press('Send BOS 0 – 1 TOR')
  expect(shareAsync.mock.lastCall[0]).toBe(new File(moved, 'share-cards', name).uri)
})

test('a card that cannot be written is reported, and is not listed', async () => {
  await openShareSheet()
  jest.spyOn(File.prototype, 'copy').mockRejectedValue(new Error('No space left on device'))
  await saveCard(/^Couldn’t save the card/)

  await press('Settings')
  expect(await screen.findByText('No saved cards')).toBeOnTheScreen()
})
