import AsyncStorage from '@react-native-async-storage/async-storage'
import { fireEvent, screen, waitFor } from '@testing-library/react-native'
import { Directory, File, Paths } from 'expo-file-system'
import { Platform } from 'react-native'
import firstRelease from '../../../testing/firstReleaseStorage.json'
import { phone } from '../../../testing/pictureModules'
import { openCard, wholeApp } from '../../../testing/wholeApp'

const { scriptedLeague, launch, relaunch } = wholeApp()

const PICTURE = '1080×1350'
const leftovers = () => phone.captures.filter((file) => file.exists)
const setAndroidApi = (level) => jest.spyOn(Platform, 'Version', 'get').mockReturnValue(level)
const folder = new Directory(Paths.document, 'share-cards')
const savedFiles = () => (folder.exists ? folder.list() : [])
const press = async (label) => fireEvent.press((await screen.findAllByLabelText(label)).at(-1))

beforeEach(() => {
  if (folder.exists) folder.delete()
  setAndroidApi(29)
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
  expect(phone).toMatchObject({ permissionRequests: ['add'], photos: [PICTURE] })
  expect(savedFiles().map((file) => file.textSync())).toEqual([PICTURE])

  await relaunch()
  await press('Settings')
  await deleteCard()
  expect(await screen.findByText('No saved cards')).toBeOnTheScreen()
  expect(savedFiles()).toEqual([])
})

test.each([
  ['photos refused', { grantsPhotos: false }],
  ['no media library', { hasMediaLibrary: false }],
])('acceptance 9: with %s, the card is still kept and can still be sent', async (_, traits) => {
  Object.assign(phone, traits)
  await openShareSheet()
  await saveCard(/you can still send it/)
  expect(phone.photos).toEqual([])
  expect(savedFiles()).toHaveLength(1)

  await press('Send')
  await waitFor(() => expect(phone.sent).toEqual([PICTURE]))
})

test('a sent picture outlasts the share sheet, until the next is made', async () => {
  await openShareSheet()
  for (const count of [1, 2]) {
    await press('Send')
    await waitFor(() => expect(phone.sent).toHaveLength(count))
    await waitFor(() => expect(screen.getByLabelText('Send')).toBeEnabled())
    expect(leftovers()).toEqual([phone.captures[count - 1]])
  }
})

test('a card that version 1.0 saved is sent with its picture', async () => {
  const list = firstRelease['persist:shareCards']
  const [{ fileUri }] = Object.values(JSON.parse(JSON.parse(list).entities))
  await AsyncStorage.setItem('persist:shareCards', list)
  folder.create()
  new File(Paths.document, fileUri).write('made by 1.0')

  await launch(await scriptedLeague())
  await press('Settings')
  await press('Send BOS 0 – 1 TOR')
  await waitFor(() => expect(phone.sent).toEqual(['made by 1.0']))
})

test('from Android 11, saving asks for no permission', async () => {
  setAndroidApi(30)
  await openShareSheet()
  await saveCard()
  expect(phone.permissionRequests).toEqual(Platform.OS === 'ios' ? ['add'] : [])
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
  const moved = new Directory(Paths.cache, 'moved-documents')
  moved.create()
  await new Directory(folder.uri).move(moved)
  jest.spyOn(Paths, 'document', 'get').mockReturnValue(moved)

  await relaunch()
  await press('Settings')
  await press('Send BOS 0 – 1 TOR')
  await waitFor(() => expect(phone.sent).toEqual([PICTURE]))
})

test('a card that cannot be written is reported, and is not listed', async () => {
  await openShareSheet()
  jest.spyOn(File.prototype, 'copy').mockRejectedValue(new Error('No space left on device'))
  await saveCard(/^Couldn’t save the card/)

  await press('Settings')
  expect(await screen.findByText('No saved cards')).toBeOnTheScreen()
})
