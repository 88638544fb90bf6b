import { createSlice } from '@reduxjs/toolkit'
import { datesAround, selectStripDates } from './MetaSlice'
import { dayReceived } from './sharedActions'

export const STRIP_DAYS = ['yesterday', 'today', 'tomorrow']

const gamesTabSlice = createSlice({
  name: 'gamesTab',
  // The chosen day is a place on the strip, not a date, so that it moves on when the day does.
  initialState: { day: 'today', openCards: {} },
  reducers: {
    daySelected(state, { payload: day }) {
      state.day = day
    },
    cardToggled(state, { payload: game }) {
      if (state.openCards[game.id]) delete state.openCards[game.id]
      else state.openCards[game.id] = { date: game.date, stateWhenOpened: game.state }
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
