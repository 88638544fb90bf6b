import firstRelease from '../../testing/firstReleaseStorage.json'
import { aCard, aDay, aGame, aMeta, aSkater, TODAY } from '../../testing/rows'
import { addDays } from '../time'
import { SAVE_DELAY_MS } from './copies/cache'
import {
  cardReceived,
  cardToggled,
  dayReceived,
  follow,
  metaReceived,
  replyReceived,
  selectCard,
  selectFollowedIds,
  selectPictures,
  selectPlayers,
  selectPreference,
  selectReply,
  selectTodayGames,
  setPreference,
  unfollow,
} from '.'
import { createStore } from './store'

function fakeDisk(files = {}) {
  return {
    files,
    getItem: jest.fn(async (key) => files[key] ?? null),
    setItem: jest.fn(async (key, text) => Object.assign(files, { [key]: text })),
  }
}

async function launch(disk) {
  const { store, saveNow } = createStore(disk)
  await jest.advanceTimersByTimeAsync(10)
  return { ...store, saveNow }
}

async function diskAfterOneNight() {
  const disk = fakeDisk()
  const { dispatch, saveNow } = await launch(disk)
  dispatch(metaReceived(aMeta()))
  dispatch(dayReceived(aDay([aGame()])))
  dispatch(cardReceived(aCard(aGame(), [aSkater('sniper', { sog: 4 })])))
  dispatch(replyReceived({ kind: 'players', reply: [{ id: 'sniper', name: 'A Sniper' }] }))
  await saveNow()
  return disk
}

beforeEach(() => jest.useFakeTimers())
afterEach(() => jest.useRealTimers())

test("the next launch has the last one's games and rows", async () => {
  const state = (await launch(await diskAfterOneNight())).getState()
  expect(selectTodayGames(state)).toEqual([aGame()])
  expect(selectCard(state, 'g1').skaters[0].sog).toBe(4)
})

test.each([
  ['cut short', '{"days":{"2024'],
  ['not an object', '[1,2]'],
  ['of the wrong shape', '{"days":7,"byId":{},"openedIds":[]}'],
  ['wrong deep inside', '{"days":{},"byId":{"g1":{"id":"g1"}},"openedIds":[]}'],
])('a slice that is %s starts clean, and the others are kept', async (_, text) => {
  const disk = await diskAfterOneNight()
  disk.files['cache:games'] = text
  const state = (await launch(disk)).getState()
  expect(state.games).toMatchObject({ days: {}, openedIds: [] })
  expect(state.games.byId).toEqual({})
  expect(selectPlayers(state)).toHaveLength(1)
})

test('all that version 1.0 saved opens whole, and again once it has been saved anew', async () => {
  const saved = (name) => {
    const { _persist, ...fields } = JSON.parse(firstRelease[`cache:${name}`])
    return fields
  }
  const pictures = JSON.parse(JSON.parse(firstRelease['persist:shareCards']).entities)
  const disk = fakeDisk({ ...firstRelease })

  for (let launches = 0; launches < 2; launches += 1) {
    const { getState, saveNow } = await launch(disk)
    const state = getState()
    for (const name of ['connection', 'meta', 'games', 'cards', 'leaders']) {
      expect(state[name]).toMatchObject(saved(name))
    }
    for (const kind of ['lineup', 'preview', 'playerSeason']) {
      expect(state.replies[kind]).toMatchObject(saved(`${kind}s`))
    }
    for (const kind of ['teams', 'players']) {
      expect(selectReply(state, kind)).toMatchObject(saved(kind).list)
    }
    expect(selectReply(state, 'standings').standings).toEqual(saved('standings').list)
    expect(Object.keys(state.gamesTab.openCards)).toEqual(Object.keys(saved('gamesTab').openCards))
    expect(selectPictures(state)).toEqual(Object.values(pictures))
    await saveNow()
  }
})

test('a choice is saved at once, and one that cannot be saved is taken back', async () => {
  const disk = fakeDisk()
  const { dispatch, getState } = await launch(disk)
  await dispatch(setPreference('favouriteTeamId', '10'))
  expect(selectPreference((await launch(disk)).getState(), 'favouriteTeamId')).toBe('10')

  disk.setItem.mockRejectedValueOnce(new Error('Full'))
  await expect(dispatch(setPreference('favouriteTeamId', '6'))).rejects.toThrow('Full')
  expect(selectPreference(getState(), 'favouriteTeamId')).toBe('10')
})

describe("the fan's own records", () => {
  const star = (playerId) => follow({ playerId, name: playerId }, 3)
  const followedIn = ({ getState }) => selectFollowedIds(getState())

  async function diskFollowing(playerId) {
    const disk = fakeDisk()
    await (await launch(disk)).dispatch(star(playerId))
    return disk
  }

  test('outlast a launch that cannot read them, and return with the next save', async () => {
    const disk = await diskFollowing('old')
    const read = disk.getItem.getMockImplementation()
    disk.getItem.mockRejectedValue(new Error('Locked'))
    const app = await launch(disk)
    await app.saveNow()
    await expect(app.dispatch(star('refused'))).rejects.toThrow('Locked')
    expect(followedIn(app)).toEqual([])

    disk.getItem.mockImplementation(read)
    await app.dispatch(star('new'))
    expect(followedIn(app)).toEqual(['old', 'new'])
    expect(followedIn(await launch(disk))).toEqual(['old', 'new'])
  })

  test('are set aside when they cannot be parsed, and new ones are saved', async () => {
    const disk = await diskFollowing('old')
    const cutShort = disk.files['persist:follows'].slice(0, -5)
    disk.files['persist:follows'] = cutShort
    await (await launch(disk)).dispatch(star('new'))
    expect(followedIn(await launch(disk))).toEqual(['new'])
    expect(disk.files['persist:follows:damaged']).toBe(cutShort)
  })

  test('keep the changes of two browser tabs', async () => {
    const disk = await diskFollowing('old')
    const [one, other] = [await launch(disk), await launch(disk)]
    await one.dispatch(star('first'))
    await one.dispatch(unfollow(['old']))
    await other.dispatch(star('second'))
    expect(followedIn(await launch(disk))).toEqual(['first', 'second'])
  })

  test('lose only the change that failed, of several made at once', async () => {
    const disk = fakeDisk()
    const app = await launch(disk)
    disk.setItem.mockRejectedValueOnce(new Error('Full'))
    await Promise.allSettled(['a', 'b', 'c'].map((id) => app.dispatch(star(id))))
    expect(followedIn(app)).toEqual(['b', 'c'])
    expect(followedIn(await launch(disk))).toEqual(['b', 'c'])
  })
})

test('a damaged picture costs no other', async () => {
  const sound = { id: 'a', createdAt: aGame().startTime, fileUri: 'a.png', game: aGame() }
  const entities = { a: sound, b: { ...sound, id: 'b', game: null }, c: 7 }
  const shareCards = JSON.stringify({ ids: '["gone","b"]', entities: JSON.stringify(entities) })
  const { getState } = await launch(fakeDisk({ 'persist:shareCards': shareCards }))
  expect(selectPictures(getState())).toEqual([sound])
})

test('a hundred updates make one write, of the slice that changed', async () => {
  const disk = await diskAfterOneNight()
  const { dispatch, saveNow } = await launch(disk)
  await saveNow()
  disk.setItem.mockClear()

  for (let revision = 11; revision <= 110; revision += 1) {
    dispatch(dayReceived(aDay([aGame({ revision })])))
    await jest.advanceTimersByTimeAsync(10)
  }
  await jest.advanceTimersByTimeAsync(SAVE_DELAY_MS)
  expect(disk.setItem.mock.calls.map(([key]) => key)).toEqual(['cache:games'])
  expect(JSON.parse(disk.files['cache:games']).byId.g1.revision).toBe(110)
})

test('the cache does not grow with the days', async () => {
  const disk = fakeDisk()
  const { dispatch, saveNow } = await launch(disk)

  async function sizeAfterNights(first, last) {
    for (let night = first; night <= last; night += 1) {
      const date = addDays(TODAY, night)
      const game = aGame({ id: `game-${date}`, date })
      dispatch(dayReceived(aDay([game], { date, today: date })))
      dispatch(cardToggled(game))
      dispatch(cardReceived(aCard(game, [aSkater('sniper')])))
      dispatch(replyReceived({ kind: 'playerSeason', id: `player-${date}`, reply: { log: [] } }))
    }
    await saveNow()
    return JSON.stringify(disk.files).length
  }

  const afterFortyNights = await sizeAfterNights(1, 40)
  expect(await sizeAfterNights(41, 200)).toBe(afterFortyNights)
})
