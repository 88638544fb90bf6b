import { aGame, NOW, TODAY } from '../../testing/rows'
import { pass, startSync } from '../../testing/syncBench'
import {
  selectCard,
  selectGame,
  selectGameWarning,
  selectLeaders,
  selectReply,
  selectTeams,
  setPreference,
} from '../redux'

const TONIGHT = `/games?date=${TODAY}`
const AFTER_THE_GOAL = aGame({ homeScore: 1, revision: 9, rowsRevision: 9 })
const BEFORE_THE_GOAL = aGame({ homeScore: 0, revision: 4, rowsRevision: 4 })
const secondsAgo = (seconds) => new Date(NOW - seconds * 1000).toISOString()

async function setDelay({ dispatch }, seconds) {
  dispatch(setPreference('delay', seconds))
  await pass(1)
}

afterEach(() => jest.useRealTimers())

test('a fan who sets nothing sends no delay', async () => {
  const { server } = await startSync({ games: [aGame()] })
  expect(new Set(server.requests.map(({ delay }) => delay))).toEqual(new Set([null]))
})

test('raising the delay goes back to older revisions, in every read and on the socket', async () => {
  const bench = await startSync({ games: [AFTER_THE_GOAL], leadersRevision: 9 })
  const { server, socket, select, sync } = bench
  sync.watch('card', 'g1')
  sync.watch('leaders')
  await pass(1)
  Object.assign(server, { games: [BEFORE_THE_GOAL], leadersRevision: 4, requests: [] })
  await setDelay(bench, 45)

  expect(select(selectGame, 'g1').homeScore).toBe(0)
  expect(select(selectCard, 'g1').revision).toBe(4)
  expect(select(selectLeaders)).toEqual([])
  expect(new Set(server.requests.map(({ delay }) => delay))).toEqual(new Set([45]))
  expect(socket).toMatchObject({ active: true, io: { opts: { query: { delay: 45 } } } })
})

test('raising the delay blanks all but the teams, and lowering it blanks nothing', async () => {
  const bench = await startSync({ games: [BEFORE_THE_GOAL] })
  const { server, select, dispatch } = bench
  dispatch(setPreference('delay', 90))
  expect([select(selectGame, 'g1'), select(selectTeams)]).toEqual([undefined, []])
  await pass(1)

  server.games = [AFTER_THE_GOAL]
  dispatch(setPreference('delay', 30))
  expect(select(selectGame, 'g1').homeScore).toBe(0)
  await pass(1)
  expect(select(selectGame, 'g1').homeScore).toBe(1)
})

test('the delay holds on return from the background, with no blank wait', async () => {
  const bench = await startSync({ games: [BEFORE_THE_GOAL] })
  const { server, socket, select, setAppState } = bench
  await setDelay(bench, 45)
  setAppState('background')
  await pass(600)
  server.requests = []

  setAppState('active')
  expect(select(selectGame, 'g1').homeScore).toBe(0)
  await pass(1)
  expect(new Set(server.requests.map(({ delay }) => delay))).toEqual(new Set([45]))
  expect(socket).toMatchObject({ active: true, io: { opts: { query: { delay: 45 } } } })
})

test('a reply that was on its way when the delay changed is never shown', async () => {
  const { sync, select, dispatch } = await startSync()
  sync.watch('standings')
  dispatch(setPreference('delay', 30))
  await pass(0)
  expect(select(selectReply, 'standings')).toBeUndefined()
  await pass(1)
  expect(select(selectReply, 'standings')).toBeDefined()
})

test('the screen under the sheet is ready before the fan returns, after one read for many taps', async () => {
  const { sync, select, dispatch, readsOf } = await startSync({ games: [aGame()] })
  const leaveScreen = sync.watch('card', 'g1')
  await pass(1)
  leaveScreen()
  for (const seconds of [5, 10, 15, 20]) {
    dispatch(setPreference('delay', seconds))
    await pass(0.2)
  }
  await pass(1)
  expect(select(selectCard, 'g1')).toBeDefined()
  expect([readsOf('/games/g1').length, readsOf(TONIGHT).length]).toEqual([2, 2])
})

test('offline, a change of delay keeps the copies until they can be replaced', async () => {
  const bench = await startSync({ games: [AFTER_THE_GOAL] })
  bench.server.fault = 'unreachable'
  await pass(16)
  await setDelay(bench, 90)
  expect(bench.select(selectGame, 'g1').homeScore).toBe(1)

  Object.assign(bench.server, { fault: undefined, games: [BEFORE_THE_GOAL] })
  await pass(10)
  expect(bench.select(selectGame, 'g1').homeScore).toBe(0)
})

test('offline, raising the delay leaves a stale card stale', async () => {
  const bench = await startSync({ games: [aGame()] })
  bench.server.fault = 'unreachable'
  await pass(130)
  await setDelay(bench, 180)
  expect(bench.select(selectGameWarning, 'g1')).toMatchObject({ kind: 'stale', minutes: 2 })
})

test.each([
  [185, null],
  [180 + 200, expect.objectContaining({ kind: 'stale', minutes: 3 })],
])(
  'at a delay of 180 s, a card last confirmed %i s ago has the warning %o',
  async (age, warning) => {
    const bench = await startSync({ games: [aGame({ lastUpdated: secondsAgo(age) })] })
    expect(bench.select(selectGameWarning, 'g1')).toMatchObject({ kind: 'stale' })
    await setDelay(bench, 180)
    expect(bench.select(selectGameWarning, 'g1')).toEqual(warning)
  },
)
