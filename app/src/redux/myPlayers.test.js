import { aGame, NOW, TODAY } from '../../testing/rows'
import { pass, startSync } from '../../testing/syncBench'
import { follow, selectLineWarning, selectUnreadFollowCount } from '.'

const HIS_ROUTE = '/players/sniper/games'
const LINE = { gameId: 'g1', sog: 1, goalIds: [], isSettled: false }
const PICTURE = { isPicture: true }

const gameAt = (revision) =>
  aGame({ revision, rowsRevision: revision, lastUpdated: new Date().toISOString() })

async function followSniper(world) {
  const bench = await startSync({ games: [aGame()], lines: [LINE], ...world })
  await bench.dispatch(follow({ playerId: 'sniper', name: 'A Sniper' }, 3))
  bench.sync.watch('playerGames', 'sniper')
  await pass(0)
  return {
    ...bench,
    warning: (caller) => bench.select(selectLineWarning, 'sniper', LINE, caller),
    unread: (caller) => bench.select(selectUnreadFollowCount, TODAY, caller),
  }
}

afterEach(() => jest.useRealTimers())

test('back after 40 minutes, his line has its own time from when the game moves until it is read', async () => {
  const { server, setAppState, warning } = await followSniper()
  setAppState('background')
  await pass(2400)
  Object.assign(server, { games: [gameAt(20)], silentPath: HIS_ROUTE })
  setAppState('active')
  await pass(0)
  expect(warning()).toEqual({ kind: 'oldRows', since: NOW, minutes: 40 })

  server.silentPath = undefined
  await pass(12)
  expect([warning(), warning(PICTURE)]).toEqual([null, null])
})

test('a line one poll behind is marked in a picture at once, and on screen once its read lags', async () => {
  const { server, warning } = await followSniper()
  Object.assign(server, { games: [gameAt(11)], silentPath: HIS_ROUTE })
  await pass(15)
  expect([warning(), warning(PICTURE)?.kind]).toEqual([null, 'oldRows'])
  await pass(1)
  expect(warning()).toMatchObject({ kind: 'oldRows', since: NOW })
})

test('a line that came by push dates from the push, and not from the read before it', async () => {
  const { server, socket, warning } = await followSniper()
  await pass(120)
  socket.push('player:update', { playerId: 'sniper', teamId: '10', games: [{ ...LINE, sog: 3 }] })
  Object.assign(server, { games: [gameAt(11)], silentPath: HIS_ROUTE })
  await pass(16)
  expect(warning()).toMatchObject({ kind: 'oldRows', since: NOW + 120_000 })
})

test("pushes of other players' shots neither mark his line nor read it", async () => {
  const { server, socket, readsOf, warning } = await followSniper()
  for (let revision = 11; revision < 20; revision += 1) {
    server.games = [gameAt(revision)]
    socket.push('games:update', { previousRevision: revision - 1, changes: server.games[0] })
    await pass(20)
    expect(warning(PICTURE)).toBeNull()
  }
  expect(readsOf(HIS_ROUTE)).toEqual([0])
})

test('a player not yet read is counted by a picture, and by the card once his read fails', async () => {
  const { unread } = await followSniper({ silentPath: HIS_ROUTE })
  expect([unread(), unread(PICTURE)]).toEqual([0, 1])
  await pass(10)
  expect([unread(), unread(PICTURE)]).toEqual([1, 1])
})

test("so is one whose copy lacks his team's game and cannot be refreshed", async () => {
  const { server, unread } = await followSniper({ lines: [] })
  expect(unread(PICTURE)).toBe(0)
  server.silentPath = HIS_ROUTE
  await pass(310)
  expect(unread()).toBe(1)
})
