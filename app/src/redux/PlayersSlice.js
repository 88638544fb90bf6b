import { createSelector, createSlice } from '@reduxjs/toolkit'

const playersSlice = createSlice({
  name: 'players',
  initialState: { list: null },
  reducers: {
    playersReceived(state, { payload }) {
      state.list = payload.players
    },
  },
})

export default playersSlice.reducer
export const { playersReceived } = playersSlice.actions

export const selectPlayers = (state) => state.players.list ?? undefined

const selectPlayersById = createSelector(
  selectPlayers,
  (players = []) => new Map(players.map((player) => [player.id, player])),
)

export const selectPlayer = (state, playerId) => selectPlayersById(state).get(playerId)
