import { createSlice } from '@reduxjs/toolkit'
import { selectTodayGames } from './GamesSlice'
import { datesAround, selectStripDates } from './MetaSlice'
import { dayReceived } from './sharedActions'

export const STRIP_DAYS = ['yesterday', 'today', 'tomorrow']

const opened = (game) => ({ date: game.date, stateWhenOpened: game.state })

const gamesTabSlice = createSlice({
  name: 'gamesTab',
  // The chosen day is a place on the strip, not a date, so that it moves on when the day does.
  initialState: { day: 'today', openCards: {}, selfOpenedId: null },
  reducers: {
    daySelected(state, { payload: day }) {
      state.day = day
    },
    cardToggled(state, { payload: game }) {
      if (state.openCards[game.id]) delete state.openCards[game.id]
      else state.openCards[game.id] = opened(game)
    },
    cardOpenedItself(state, { payload: game }) {
      state.openCards[game.id] ??= opened(game)
      state.selfOpenedId = game.id
    },
  },
  extraReducers: (builder) =>
    builder.addCase(dayReceived, (state, { payload }) => {
      const strip = datesAround(payload.today)
      for (const [gameId, { date }] of Object.entries(state.openCards)) {
        if (!strip.includes(date)) delete state.openCards[gameId]
      }
    }),
})

export default gamesTabSlice.reducer
export const { daySelected, cardToggled } = gamesTabSlice.actions

export const selectChosenDay = (state) => state.gamesTab.day
export const selectChosenDate = (state) =>
  selectStripDates(state)[STRIP_DAYS.indexOf(selectChosenDay(state))]
export const selectOpenCards = (state) => state.gamesTab.openCards

/** Tonight's only game opens by itself, once: if the fan closes it, it stays closed. */
export const openOnlyGame = (date) => (dispatch, getState) => {
  const state = getState()
  const [game, ...others] = selectTodayGames(state).filter((game) => game.state !== 'postponed')
  if (game?.date !== date || others.length > 0 || state.gamesTab.selfOpenedId === game.id) return
  dispatch(gamesTabSlice.actions.cardOpenedItself(game))
}
