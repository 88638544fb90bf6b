import { diffFields, judgePush, mayLinesDiffer } from '@hockey/rules'
import { createSelector, createSlice, current } from '@reduxjs/toolkit'
import { CARD_LIMIT } from './CardsSlice'
import { datesAround, selectStripDates, selectToday } from './MetaSlice'
import { cardPushed, cardReceived, dayReceived } from './sharedActions'

/** Takes a game, or some of its fields, whether it came by poll or by push. */
function takeGame(state, game) {
  const draft = state.byId[game.id]
  if (!draft) {
    state.byId[game.id] = game
    return
  }
  const held = current(draft)
  if (game.revision < held.revision) return
  // Only what differs is written, so that the rest keeps its identity and is not drawn again.
  const { lastUpdated, ...changes } = diffFields(held, game)
  Object.assign(draft, changes)
  if (lastUpdated && (game.revision > held.revision || lastUpdated > held.lastUpdated)) {
    draft.lastUpdated = lastUpdated
  }
}

/** Takes a game that was read, and notes any change to its players' lines that no push told of. */
function takeReadGame(state, game) {
  const held = state.byId[game.id]
  if (held?.revision < game.revision && mayLinesDiffer(held, game)) {
    state.unpushed[game.id] = game.revision
  }
  takeGame(state, game)
}

function dropUnlistedGames(state) {
  const listed = Object.values(state.days).flatMap((day) => day.gameIds)
  const kept = new Set([...listed, ...state.openedIds])
  for (const id of Object.keys(state.byId).filter((held) => !kept.has(held))) {
    delete state.byId[id]
    delete state.unpushed[id]
  }
}

const gamesSlice = createSlice({
  name: 'games',
  initialState: { days: {}, byId: {}, openedIds: [], unpushed: {} },
  reducers: {
    gamePushed(state, { payload }) {
      if (judgeGamePush(state, payload) === 'apply') takeGame(state, payload.changes)
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(dayReceived, (state, { payload: { date, today, nextGameDate, games } }) => {
        games.forEach((game) => takeReadGame(state, game))
        const day = { nextGameDate, gameIds: games.map((game) => game.id) }
        state.days[date] = Object.assign(
          state.days[date] ?? {},
          diffFields(state.days[date] ?? {}, day),
        )
        const strip = datesAround(today)
        for (const held of Object.keys(state.days))
          if (!strip.includes(held)) delete state.days[held]
        dropUnlistedGames(state)
      })
      .addCase(cardReceived, (state, { payload: { game } }) => {
        takeReadGame(state, game)
        state.openedIds = [...new Set([game.id, ...state.openedIds])].slice(0, CARD_LIMIT)
        dropUnlistedGames(state)
      })
      .addCase(cardPushed, (state, { payload }) => takeGame(state, payload.game)),
})

function judgeGamePush({ byId }, { previousRevision, changes }) {
  const held = byId[changes.id]
  return held
    ? judgePush(held.revision, { previousRevision, revision: changes.revision })
    : 'reload'
}

export default gamesSlice.reducer
export const { gamePushed } = gamesSlice.actions

const selectDays = (state) => state.games.days
const selectGamesById = (state) => state.games.byId
export const selectGame = (state, gameId) => selectGamesById(state)[gameId]

/** `{ gameIds, nextGameDate }`, or undefined while the day is unknown. */
export const selectDay = (state, date) => selectDays(state)[date]

const gamesOf = (day, byId) => day?.gameIds.map((id) => byId[id]).filter(Boolean) ?? []

export const selectGamesOn = createSelector(selectDay, selectGamesById, gamesOf)
export const selectTodayGames = (state) => selectGamesOn(state, selectToday(state))

/** The games of yesterday, today and tomorrow. */
export const selectStripGames = createSelector(
  selectStripDates,
  selectDays,
  selectGamesById,
  (dates, days, byId) => dates.flatMap((date) => gamesOf(days[date], byId)),
)

export const selectUnpushedRevision = (state, gameId) => state.games.unpushed[gameId] ?? 0

export const selectMissedGamePush = (state, push) => judgeGamePush(state.games, push) === 'reload'
