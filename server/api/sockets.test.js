import { once } from 'node:events'

import { expect, test } from 'vitest'
import WebSocket from 'ws'

import { scriptedLeague } from '../../stand-in/index.js'
import { bostonAtToronto, serve, times } from '../testing/stories.js'
import { SOCKET_LIMITS } from './sockets.js'

test('each room hears of a shot, with the changed rows alone, until it is left', async () => {
  const { stack, game, winger } = await bostonAtToronto()
  const { socket, heard } = await stack.connect(`game:${game.id}`, 'games', 'leaders')
  const last = (name) => heard.findLast(({ event }) => event === name)
  game.shot(winger)

  await expect
    .poll(() => last('leaders:update'))
    .toMatchObject({ leaders: [{ playerId: winger.id, sog: 1 }] })
  // The plays and the scoreboard are read apart, so either can bring the shot first.
  await expect.poll(() => last('game:update').game.homeSog).toBe(1)
  expect(heard.flatMap(({ skaters = [] }) => skaters)).toMatchObject([{ playerId: winger.id }])
  await expect
    .poll(() => last('games:update').changes.revision - last('game:update').game.revision)
    .toBe(0)

  await socket.emitWithAck('leave', `game:${game.id}`)
  game.shot(winger)
  await expect.poll(() => last('leaders:update')).toMatchObject({ leaders: [{ sog: 2 }] })
  expect(last('game:update').game.homeSog).toBe(1)
  expect(heard.flatMap(({ skaters = [] }) => skaters)).toMatchObject([{ sog: 1 }])
})

test('junk and rooms past the limit are refused', async () => {
  const { stack } = await bostonAtToronto()
  const { socket } = await stack.connect(...times(SOCKET_LIMITS.rooms, (_, id) => `game:${id}`))
  expect(await socket.emitWithAck('join', 'games')).toMatchObject({ error: 'Too Many Rooms' })
  expect(await socket.emitWithAck('join', 'game:1')).toEqual({ ok: true })
  for (const junk of [null, ['games'], { toString: 1 }, socket.id]) {
    expect(await socket.emitWithAck('join', junk)).toMatchObject({ error: 'Bad Request' })
  }
})

test("handshakes and requests share an address's rate limit, behind a proxy too", async () => {
  const { url } = await serve(scriptedLeague(), {
    settings: { RATE_LIMIT: '1', TRUST_PROXY: 'true' },
  })
  const from = (address) => ({ headers: { 'x-forwarded-for': address } })
  async function shakeHands(address) {
    const socket = new WebSocket(`${url}/socket.io/?EIO=4&transport=websocket`, from(address))
    await once(socket, 'open')
    socket.close()
  }

  await shakeHands('192.0.2.1')
  await expect(shakeHands('192.0.2.1')).rejects.toThrow('400')
  expect((await fetch(`${url}/meta`, from('192.0.2.1'))).status).toBe(429)
  await shakeHands('192.0.2.2')
})

test.each([
  ['a huge message', (socket) => socket.emit('join', 'x'.repeat(2_000_000))],
  ['a flood', (socket) => times(5000, (_, id) => socket.emit('join', `game:${id}`))],
])('%s closes that socket and no other', async (_, misbehave) => {
  const { stack, game, winger } = await bostonAtToronto()
  const [rude, polite] = [await stack.connect('games'), await stack.connect('games')]
  const closed = new Promise((resolve) => rude.socket.once('disconnect', resolve))
  misbehave(rude.socket)
  await closed
  game.shot(winger)
  await expect.poll(() => polite.heard.some(({ changes }) => changes.homeSog === 1)).toBe(true)
})
