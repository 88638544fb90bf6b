import {
  cardReceived,
  dayReceived,
  leadersReceived,
  metaReceived,
  replyReceived,
  selectAreLeadersBehind,
  selectAreRowsBehind,
  selectCard,
  selectDay,
  selectGame,
  selectGamesOn,
  selectHasTimedOut,
  selectIsAnyGameInDoubt,
  selectIsSeasonLoading,
  selectLeaders,
  selectLeagueProblem,
  selectMeta,
  selectReply,
  selectSeason,
  selectToday,
} from '../redux'
import { CATCH_UP_MS, dayInterval, LIVE_MS, QUIET_MS, STARTING_MS } from './pace'
import { gamePath, PLAIN_REPLIES } from './plainReplies'

const hasLeagueProblem = (state) => selectLeagueProblem(state) !== null

const asResource = ([kind, { read, ...entry }]) => [
  kind,
  {
    ...entry,
    read: async (get, id) => replyReceived({ kind, id, reply: await read(get, id) }),
    select: (state, id) => selectReply(state, kind, id),
  },
]

const readCard = async (get, gameId) => cardReceived(await get(gamePath(gameId)))

/**
 * Everything the app reads from the server.
 *
 * - `hasId` marks one that is read for a date, a game or a player.
 * - `read(get, id)` fetches it and gives the action that stores it.
 * - `select(state, id)` is what the store holds, or undefined.
 * - `interval(state, id, readAt)` is how long a reply stays fresh.
 * - `stamp(state, id)`, if any, has it read again whenever its value changes.
 * - `isBehind(state, id)`, if any, has it read again for as long as it is true.
 * - `room(id)`, if any, is the Socket.IO room that carries its changes.
 */
export const RESOURCES = {
  meta: {
    read: async (get) => metaReceived(await get('/meta')),
    select: selectMeta,
    interval(state) {
      // It tells one hung route from a dead network, and says why a game has gone quiet.
      if (selectHasTimedOut(state)) return CATCH_UP_MS
      if (hasLeagueProblem(state) || selectIsAnyGameInDoubt(state)) return LIVE_MS
      if (!selectSeason(state)) return STARTING_MS
      return selectIsSeasonLoading(state) ? LIVE_MS : QUIET_MS
    },
    isBehind: (state) => selectMeta(state).today !== selectToday(state),
  },
  day: {
    hasId: true,
    read: async (get, date) => dayReceived(await get(`/games?date=${date}`)),
    select: selectDay,
    interval: (state, date, readAt) => dayInterval(selectGamesOn(state, date), readAt),
    stamp: hasLeagueProblem,
    room: () => 'games',
  },
  card: {
    hasId: true,
    read: readCard,
    select: selectCard,
    interval: () => Infinity,
    isBehind: (state, gameId) => !selectGame(state, gameId) || selectAreRowsBehind(state, gameId),
    room: (gameId) => `game:${gameId}`,
  },
  // A closed card's rows, to show while `card` reads them afresh. Once a period is recent enough.
  cardAhead: {
    hasId: true,
    read: readCard,
    select: selectCard,
    interval: () => Infinity,
    stamp: (state, gameId) => selectGame(state, gameId)?.state,
  },
  leaders: {
    read: async (get) => leadersReceived(await get('/leaders')),
    select: selectLeaders,
    interval: () => QUIET_MS,
    isBehind: selectAreLeadersBehind,
    room: () => 'leaders',
  },
  ...Object.fromEntries(Object.entries(PLAIN_REPLIES).map(asResource)),
}
