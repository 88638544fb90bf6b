import { createSlice } from '@reduxjs/toolkit'
import { datesAround, selectStripDates } from './MetaSlice'
import { dayReceived } from './sharedActions'

const TODAY_INDEX = 1

const gamesTabSlice = createSlice({
  name: 'gamesTab',
  // The chosen day is a place on the strip, not a date, so that it moves on when the day does.
  initialState: { dayIndex: TODAY_INDEX, openCards: {} },
  reducers: {
    daySelected(state, { payload: dayIndex }) {
      state.dayIndex = dayIndex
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

export const selectDayIndex = (state) => state.gamesTab.dayIndex
export const selectChosenDate = (state) => selectStripDates(state)[selectDayIndex(state)]
export const selectOpenCards = (state) => state.gamesTab.openCards
