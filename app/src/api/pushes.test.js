import { NO_ROW_CHANGES } from '@hockey/rules'
import { aGame, aSkater, TODAY } from '../../testing/rows'
import { pass, startSync } from '../../testing/syncBench'
import { selectCard, selectGame } from '../redux'

const CARD = '/games/g1'
const TONIGHT = `/games?date=${TODAY}`
const atRevision = (revision) => aGame({ revision, rowsRevision: revision })

const shotPush = (previousRevision, revision, sog) => ({
  ...NO_ROW_CHANGES,
  previousRevision,
  game: atRevision(revision),
  skaters: [aSkater('sniper', { sog })],
})

async function withOpenCard() {
  const bench = await startSync({ games: [aGame()], skaters: [aSkater('sniper'), aSkater('wing')] })
  bench.socket.setUp(true)
  const close = bench.sync.watch('card', 'g1')
  await pass(0)
  bench.server.requests = []
  return { ...bench, close, rows: () => bench.select(selectCard, 'g1').skaters }
}

afterEach(() => jest.useRealTimers())

test('an open card lives on pushes alone, while the day is still polled', async () => {
  const { readsOf, rows, socket } = await withOpenCard()
  // The closed card's push for the same shot may come first.
  socket.push('games:update', {
    previousRevision: 10,
    changes: { id: 'g1', revision: 11, rowsRevision: 11 },
  })
  socket.push('game:update', shotPush(10, 11, 1))
  await pass(30)
  expect(rows()[0].sog).toBe(1)
  expect(readsOf(CARD)).toEqual([])
  expect(readsOf(TONIGHT)).toEqual([15, 30])
})

test('a push or a poll older than what is held is dropped', async () => {
  const { rows, select, socket } = await withOpenCard()
  socket.push('game:update', shotPush(10, 12, 2))
  socket.push('game:update', shotPush(10, 11, 1))
  await pass(15)
  expect(rows()[0].sog).toBe(2)
  expect(select(selectGame, 'g1').revision).toBe(12)
})

test('after a missed push the card is read again, and unchanged rows stay as they were', async () => {
  const { readsOf, rows, server, socket } = await withOpenCard()
  const wing = rows()[1]
  server.games = [atRevision(12)]
  server.skaters = [aSkater('sniper', { sog: 2 }), aSkater('wing')]
  socket.push('game:update', shotPush(11, 12, 2))
  await pass(5)
  expect(readsOf(CARD)).toHaveLength(1)
  expect(rows()[0].sog).toBe(2)
  expect(rows()[1]).toBe(wing)
})

test('a missed push to a closed card has its day read again', async () => {
  const { readsOf, socket } = await withOpenCard()
  socket.push('games:update', { previousRevision: 11, changes: { id: 'g1', revision: 12 } })
  await pass(0)
  expect(readsOf(TONIGHT)).toEqual([0])
})

test('without the socket, a poll that shows newer rows has the card read at once', async () => {
  const { readsOf, server, socket } = await withOpenCard()
  socket.setUp(false)
  await pass(20)
  server.games = [atRevision(11)]
  await pass(40)
  expect(readsOf(CARD)).toEqual([30])
})

test('rooms follow what is on screen, and are joined again after a reconnection', async () => {
  const { close, socket } = await withOpenCard()
  socket.setUp(false).setUp(true)
  expect([...socket.rooms].sort()).toEqual(['game:g1', 'games'])
  close()
  expect([...socket.rooms]).toEqual(['games'])
})

test('a socket that the server has dismissed is opened again', async () => {
  const { socket } = await withOpenCard()
  socket.disconnect()
  await pass(5)
  expect(socket.active).toBe(true)
})

test('a socket never asks for more than the server’s 64 rooms', async () => {
  const { socket, sync } = await withOpenCard()
  for (let game = 0; game < 70; game += 1) sync.watch('card', `other${game}`)
  expect(socket.rooms.size).toBe(64)
})

test('leaders are read again only when a poll shows that a push was missed', async () => {
  const { readsOf, server, sync } = await withOpenCard()
  sync.watch('leaders')
  await pass(50)
  server.leadersRevision = 2
  await pass(50)
  expect(readsOf('/leaders')).toEqual([0, 61])
})
