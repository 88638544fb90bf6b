import {
  cardPushed,
  gamePushed,
  leadersPushed,
  replyReceived,
  selectGame,
  selectMissedGamePush,
  selectMissedLeadersPush,
  socketChanged,
} from '../redux'

const ROOM_LIMIT = 64

/** Feeds the socket's pushes to the store, and has the poller read whatever was missed. */
export function listenForPushes({ socket, store, poller }) {
  let joined = new Set()

  function updateRooms() {
    if (!socket.connected) return
    const wanted = new Set([...new Set(poller.rooms())].slice(0, ROOM_LIMIT))
    for (const room of joined) if (!wanted.has(room)) socket.emit('leave', room)
    for (const room of wanted) if (!joined.has(room)) socket.emit('join', room)
    joined = wanted
  }

  socket.on('connect', () => {
    joined = new Set()
    updateRooms()
    store.dispatch(socketChanged(true))
    poller.refreshWhere((reader) => reader.room || reader.hasFailed())
  })

  socket.on('disconnect', () => store.dispatch(socketChanged(false)))

  socket.on('game:update', (push) => store.dispatch(cardPushed(push)))

  socket.on('games:update', (push) => {
    const state = store.getState()
    if (!selectMissedGamePush(state, push)) return store.dispatch(gamePushed(push))
    poller.refresh('day', push.changes.date ?? selectGame(state, push.changes.id)?.date)
  })

  socket.on('leaders:update', (push) => {
    if (selectMissedLeadersPush(store.getState(), push)) poller.refresh('leaders')
    else store.dispatch(leadersPushed(push))
  })

  socket.on('player:update', (reply) =>
    store.dispatch(
      replyReceived({ kind: 'playerGames', id: reply.playerId, reply, isPushed: true }),
    ),
  )

  socket.on('standings:update', () => poller.refresh('standings'))

  return { updateRooms }
}
