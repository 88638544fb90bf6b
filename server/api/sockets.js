import { Server } from 'socket.io'

import { repeatAtEachDelay, typedDelay } from '../delay/steps.js'

export const SOCKET_LIMITS = { rooms: 64, messageBytes: 1024, messages: 300, perMs: 10_000 }

const ROOM = /^(games|leaders|(game|player):\d{1,12})$/

/** Why a socket may not join or leave `room`, or undefined if it may. */
function refusalFor(room, roomsHeld) {
  if (typeof room !== 'string' || !ROOM.test(room)) {
    return { error: 'Bad Request', message: 'A room is games, leaders, game:<id> or player:<id>.' }
  }
  if (roomsHeld >= SOCKET_LIMITS.rooms) {
    return { error: 'Too Many Rooms', message: `A socket may be in ${SOCKET_LIMITS.rooms} rooms.` }
  }
}

function answer(acknowledge, refusal) {
  if (typeof acknowledge === 'function') acknowledge(refusal ?? { ok: true })
}

function limitMessageRate(connection) {
  let windowStart = 0
  let messages = 0
  connection.on('packet', () => {
    if (Date.now() - windowStart > SOCKET_LIMITS.perMs) [windowStart, messages] = [Date.now(), 0]
    messages += 1
    if (messages > SOCKET_LIMITS.messages) connection.close(true)
  })
}

/** Each delay has its own copy of every room. */
const roomAt = (delay, room) => `${room}@${delay}`

function readDelay(socket, next) {
  const { data, error } = typedDelay.safeParse(socket.handshake.query.delay)
  socket.data.delay = data
  next(error && new Error(`delay ${error.issues[0].message}.`))
}

function serve(socket) {
  const { delay } = socket.data
  socket.on('join', (room, acknowledge) => {
    const isIn = typeof room === 'string' && socket.rooms.has(roomAt(delay, room))
    // Every socket is also in a room of its own.
    const refusal = refusalFor(room, isIn ? 0 : socket.rooms.size - 1)
    if (!refusal) socket.join(roomAt(delay, room))
    answer(acknowledge, refusal)
  })
  socket.on('leave', (room, acknowledge) => {
    const refusal = refusalFor(room, 0)
    if (!refusal) socket.leave(roomAt(delay, room))
    answer(acknowledge, refusal)
  })
}

/** The connections that have become WebSockets, which the HTTP server waits for but cannot end. */
function trackUpgrades(httpServer) {
  const upgraded = new Set()
  httpServer.on('upgrade', (request, connection) => {
    upgraded.add(connection.on('close', () => upgraded.delete(connection)))
  })
  return upgraded
}

/** Lets clients join rooms, and sends each push of `events` to its room, once for each delay. */
export function attachSockets(httpServer, { events, allowRequest }) {
  const io = new Server(httpServer, {
    serveClient: false,
    maxHttpBufferSize: SOCKET_LIMITS.messageBytes,
    cors: { origin: '*' },
    allowRequest,
  })
  const upgraded = trackUpgrades(httpServer)
  io.engine.on('connection', limitMessageRate)
  io.use(readDelay).on('connection', serve)

  function send(pushes, delay) {
    for (const { room, event, payload } of pushes) {
      const name = roomAt(delay, room)
      // Socket.IO would serialise the payload for an empty room too.
      if (io.sockets.adapter.rooms.has(name)) io.to(name).emit(event, payload)
    }
  }
  events.on('change', ({ pushes }) => {
    if (pushes.length > 0) repeatAtEachDelay((delay) => send(pushes, delay))
  })

  return {
    close() {
      // Closing the transport, unlike a disconnect, tells clients to reconnect by themselves.
      io.engine.close()
      // A phone that has lost its signal would never answer the goodbye.
      for (const connection of upgraded) connection.destroy()
    },
  }
}
