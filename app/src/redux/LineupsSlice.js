import { createSlice } from '@reduxjs/toolkit'
import { NO_RECENT, putRecent } from './recent'

const LINEUP_LIMIT = 16

const lineupsSlice = createSlice({
  name: 'lineups',
  initialState: NO_RECENT,
  reducers: {
    lineupReceived(state, { payload: { gameId, ...lineup } }) {
      putRecent(state, gameId, lineup, LINEUP_LIMIT)
    },
  },
})

export default lineupsSlice.reducer
export const { lineupReceived } = lineupsSlice.actions

/** `{ entries, credit }`. There are no entries until the lineup is released. */
export const selectLineup = (state, gameId) => state.lineups.byId[gameId]
