import { createSlice } from '@reduxjs/toolkit'
import { NO_RECENT, putRecent } from './recent'

const PLAYER_LIMIT = 30

/** How many games of a player's log are held, and so how many bars his chart has. */
export const CHART_GAMES = 5

const playerSeasonsSlice = createSlice({
  name: 'playerSeasons',
  initialState: NO_RECENT,
  reducers: {
    playerSeasonReceived(state, { payload: { playerId, ...season } }) {
      putRecent(state, playerId, season, PLAYER_LIMIT)
    },
  },
})

export default playerSeasonsSlice.reducer
export const { playerSeasonReceived } = playerSeasonsSlice.actions

/** `{ stats, playoffs, log }`. */
export const selectPlayerSeason = (state, playerId) => state.playerSeasons.byId[playerId]
