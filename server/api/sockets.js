import { Server } from 'socket.io'

export const SOCKET_LIMITS = { rooms: 64, messageBytes: 1024, messages: 300, perMs: 10_000 }

const ROOM = /^(games|leaders|game:\d{1,12})$/

/** Why a socket may not join or leave `room`, or undefined if it may. */
function refusalFor(room, roomsHeld) {
  if (typeof room !== 'string' || !ROOM.test(room)) {
    return { error: 'Bad Request', message: 'A room is games, leaders or game:<id>.' }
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

function serve(socket) {
  socket.on('join', (room, acknowledge) => {
    // Every socket is also in a room of its own.
    const refusal = refusalFor(room, socket.rooms.has(room) ? 0 : socket.rooms.size - 1)
    if (!refusal) socket.join(room)
    answer(acknowledge, refusal)
  })
  socket.on('leave', (room, acknowledge) => {
    const refusal = refusalFor(room, 0)
    if (!refusal) socket.leave(room)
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

/** Lets clients join rooms, and sends each push of `events` to its room. */
export function attachSockets(httpServer, { events, allowRequest }) {
  const io = new Server(httpServer, {
    serveClient: false,
    maxHttpBufferSize: SOCKET_LIMITS.messageBytes,
    cors: { origin: '*' },
    allowRequest,
  })
  const upgraded = trackUpgrades(httpServer)
  io.engine.on('connection', limitMessageRate)
  io.on('connection', serve)
  events.on('change', ({ pushes }) => {
    for (const { room, event, payload } of pushes) io.to(room).emit(event, payload)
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
