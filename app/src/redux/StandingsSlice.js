import { createSlice } from '@reduxjs/toolkit'

const standingsSlice = createSlice({
  name: 'standings',
  initialState: { list: null },
  reducers: {
    standingsReceived(state, { payload }) {
      state.list = payload.standings
    },
  },
})

export default standingsSlice.reducer
export const { standingsReceived } = standingsSlice.actions

export const selectStandings = (state) => state.standings.list ?? undefined
