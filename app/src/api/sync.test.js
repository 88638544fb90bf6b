import { isStale } from '@hockey/rules'
import { aGame, aMeta, NOW, TODAY } from '../../testing/rows'
import { pass, startSync } from '../../testing/syncBench'
import {
  selectDay,
  selectFailure,
  selectGame,
  selectGameWarning,
  selectIsOffline,
  selectOldCopyTime,
  selectReply,
  selectServerNow,
  selectToday,
} from '../redux'

const TONIGHT = `/games?date=${TODAY}`
const startingIn = (seconds) =>
  aGame({ state: 'scheduled', startTime: new Date(NOW + seconds * 1000).toISOString() })
const isGameStale = ({ select }) => isStale(select(selectGame, 'g1'), select(selectServerNow))

afterEach(() => jest.useRealTimers())

describe('the pace', () => {
  test.each(['live', 'intermission'])('a day with a game %s is read every 15 s', async (state) => {
    const { readsOf } = await startSync({ games: [aGame({ state })] })
    await pass(45)
    expect(readsOf(TONIGHT)).toEqual([0, 15, 30, 45])
    expect(readsOf('/games?date=2024-01-14')).toEqual([0])
  })

  test('the schedule, the standings and the version are read every 5 minutes', async () => {
    const { readsOf, sync } = await startSync({ games: [startingIn(3600)] })
    sync.watch('standings')
    await pass(600)
    for (const path of [TONIGHT, '/standings', '/meta'])
      expect(readsOf(path)).toEqual([0, 300, 600])
  })

  test('a scheduled game is read every 15 s from its start time on', async () => {
    const { readsOf } = await startSync({ games: [startingIn(100)] })
    await pass(130)
    expect(readsOf(TONIGHT)).toEqual([0, 100, 115, 130])
  })

  test.each([{ progress: { gamesRead: 1, gamesToRead: 9 } }, { leagueProblem: 'No answer.' }])(
    '/meta is read every 15 s while it says %j',
    async (fields) => {
      const { readsOf } = await startSync({ meta: aMeta(fields) })
      await pass(30)
      expect(readsOf('/meta')).toEqual([0, 15, 30])
    },
  )

  test('a list is left alone off screen, and not read again on return while fresh', async () => {
    const { readsOf, sync } = await startSync()
    sync.watch('standings')()
    await pass(100)
    sync.watch('standings')()
    await pass(600)
    expect(readsOf('/standings')).toEqual([0])
  })

  test('nothing runs in the background, and everything is read at once on return', async () => {
    const { readsOf, server, setAppState, socket } = await startSync({ games: [aGame()] })
    setAppState('background')
    const before = server.requests.length
    await pass(3600)
    expect(server.requests).toHaveLength(before)
    expect(jest.getTimerCount()).toBe(0)
    expect(socket.active).toBe(false)

    setAppState('active')
    await pass(0)
    expect(readsOf(TONIGHT)).toEqual([0, 3600])
    expect(socket.active).toBe(true)
  })

  test('the strip moves on when a reply names a new day', async () => {
    const { select, server } = await startSync({ games: [aGame()] })
    server.meta = aMeta({ today: '2024-01-14' })
    await pass(15)
    expect(select(selectToday)).toBe('2024-01-14')
    expect(select(selectDay, '2024-01-15')).toBeDefined()
    expect(select(selectDay, '2024-01-12')).toBeUndefined()
  })
})

describe('staleness', () => {
  test('a game turns stale after 60 s, and fresh when confirmed with no change', async () => {
    const bench = await startSync({ games: [aGame()] })
    await pass(60)
    expect(isGameStale(bench)).toBe(false)
    await pass(5)
    expect(isGameStale(bench)).toBe(true)

    bench.server.games = [aGame({ lastUpdated: new Date().toISOString() })]
    await pass(10)
    expect(isGameStale(bench)).toBe(false)
  })

  test('a stale game has /meta asked why', async () => {
    const { readsOf } = await startSync({ games: [aGame()] })
    await pass(70)
    expect(readsOf('/meta')).toEqual([0, 65])
  })

  test('rows that cannot catch up are dated by themselves, and not by the latest poll', async () => {
    const { select, server, sync } = await startSync({ games: [aGame()] })
    const rowsWarning = () => select(selectGameWarning, 'g1', { showsRows: true })
    sync.watch('card', 'g1')()
    sync.watch('leaders')()
    await pass(600)
    const lastUpdated = new Date().toISOString()
    server.games = [aGame({ revision: 20, rowsRevision: 20, lastUpdated })]
    server.leadersRevision = 2
    await pass(15)

    server.fault = 'silent'
    sync.watch('card', 'g1')
    sync.watch('leaders')
    const inPlace = select(selectGameWarning, 'g1', { showsRows: true, isInPlace: true })
    expect(inPlace).toMatchObject({ kind: 'oldRows', since: aGame().lastUpdated })
    await pass(0.9)
    expect(rowsWarning()).toBeNull()
    await pass(0.1)
    expect(rowsWarning()).toEqual({ kind: 'oldRows', since: aGame().lastUpdated, minutes: 10 })
    expect(select(selectGameWarning, 'g1')).toBeNull()
    expect(select(selectOldCopyTime, 'leaders')).toBe(NOW)

    server.fault = undefined
    await pass(11)
    expect(rowsWarning()).toBeNull()
    expect(select(selectOldCopyTime, 'leaders')).toBeNull()
  })

  test('a cached reply with its old date does not hold the clock back', async () => {
    const bench = await startSync({ games: [aGame()], cachedDate: new Date(NOW).toUTCString() })
    await pass(76)
    expect(isGameStale(bench)).toBe(true)
  })

  test('a phone whose clock is 10 minutes fast sees nothing stale', async () => {
    const lastUpdated = new Date(NOW - 600_000).toISOString()
    const bench = await startSync({ games: [aGame({ lastUpdated })], clockAhead: -600_000 })
    await pass(30)
    expect(isGameStale(bench)).toBe(false)
  })
})

describe('failures', () => {
  test('an unreachable server means offline, with backoff up to 60 s', async () => {
    const { readsOf, select } = await startSync({ fault: 'unreachable' })
    await pass(183)
    expect(readsOf('/meta')).toEqual([0, 1, 3, 7, 15, 31, 63, 123, 183])
    expect(select(selectIsOffline)).toBe(true)
  })

  test('a refusal is not offline, and Retry does not wait for the backoff', async () => {
    const { select, server, sync } = await startSync({ fault: 503 })
    await pass(70)
    expect(select(selectIsOffline)).toBe(false)
    expect(select(selectFailure, 'meta')).toEqual({
      cause: 'refused',
      status: 503,
      message: 'Not now',
    })

    server.fault = undefined
    sync.retry('meta')
    await pass(0)
    expect(select(selectFailure, 'meta')).toBeUndefined()
    expect(select(selectDay, TODAY)).toBeDefined()
  })

  test('a silent server is given 10 s, one request at a time, and the data stays', async () => {
    const { readsOf, select, server, setConnected } = await startSync({ games: [aGame()] })
    server.fault = 'silent'
    await pass(20)
    setConnected(true)
    await pass(17)
    expect(readsOf(TONIGHT)).toEqual([0, 15, 25, 37])
    expect(select(selectGame, 'g1')).toBeDefined()
  })

  test('one timeout is a slow reply, and a second means offline until any answer', async () => {
    const { select, server } = await startSync({ games: [aGame()] })
    server.fault = 'silent'
    await pass(30)
    expect(select(selectIsOffline)).toBe(false)
    await pass(6)
    expect(select(selectIsOffline)).toBe(true)

    server.fault = undefined
    await pass(3)
    expect(select(selectIsOffline)).toBe(false)
  })

  test('one route that hangs never means offline', async () => {
    const { select, sync } = await startSync({ silentPath: '/standings' })
    sync.watch('standings')
    for (let second = 0; second < 120; second += 1) {
      await pass(1)
      expect(select(selectIsOffline)).toBe(false)
    }
    expect(select(selectFailure, 'standings').cause).toBe('slow')
  })

  test("Android's timeout is slow too, and not offline", async () => {
    const { select } = await startSync({ fault: 'silentOnAndroid' })
    expect(select(selectFailure, 'meta')).toEqual({ cause: 'slow' })
    expect(select(selectIsOffline)).toBe(false)
  })

  test('a change of signal reads nothing, and a change of network reads at once', async () => {
    const { readsOf, setConnected } = await startSync()
    for (const type of ['WIFI', 'WIFI', 'WIFI', 'CELLULAR']) {
      await pass(2)
      setConnected(true, type)
    }
    expect(readsOf(TONIGHT)).toEqual([0, 2, 8])
  })

  test('losing the network shows at once, and so does its return', async () => {
    const { select, server, setConnected } = await startSync()
    server.fault = 'unreachable'
    setConnected(false)
    expect(select(selectIsOffline)).toBe(true)
    await pass(100)

    server.fault = undefined
    setConnected(true)
    await pass(0)
    expect(select(selectIsOffline)).toBe(false)
  })
})

describe('what a screen is showing', () => {
  const LINEUP = '/games/g1/lineup'

  test('a lineup 404 is "not released", and is read again when the game says so', async () => {
    const { readsOf, select, server, sync } = await startSync({ games: [aGame()] })
    sync.watch('lineup', 'g1')
    await pass(20)
    expect(select(selectReply, 'lineup', 'g1').entries).toEqual([])
    expect(select(selectFailure, 'lineup:g1')).toBeUndefined()

    server.games = [aGame({ revision: 11, lineupUpdatedAt: new Date().toISOString() })]
    await pass(40)
    expect(readsOf(LINEUP)).toEqual([0, 30])
  })

  test('a preview read while the season loaded is read again once it has', async () => {
    const meta = aMeta({ progress: { gamesRead: 1, gamesToRead: 9 } })
    const { readsOf, server, sync } = await startSync({ meta })
    sync.watch('preview', 'g1')()
    server.meta = aMeta()
    await pass(20)
    sync.watch('preview', 'g1')
    await pass(0)
    expect(readsOf('/games/g1/preview')).toEqual([0, 20])
  })

  test("a player's season is read again when a game ends", async () => {
    const { readsOf, server, sync } = await startSync({ games: [aGame()] })
    sync.watch('playerSeason', 'p1')
    await pass(20)
    server.games = [aGame({ revision: 11, state: 'final' })]
    await pass(40)
    expect(readsOf('/players/p1/stats')).toEqual([0, 30])
  })

  test("the demo's games are forgotten when the same address turns live", async () => {
    const { select, server, sync } = await startSync({
      meta: aMeta({ source: 'demo' }),
      games: [aGame()],
    })
    sync.watch('card', 'g1')()
    await pass(0)
    Object.assign(server, { meta: aMeta(), games: [] })
    await pass(301)
    expect(select(selectGame, 'g1')).toBeUndefined()
    expect(select(selectDay, TODAY).gameIds).toEqual([])
  })
})
