import { createSelector, createSlice } from '@reduxjs/toolkit'

const teamsSlice = createSlice({
  name: 'teams',
  initialState: { list: null },
  reducers: {
    teamsReceived(state, { payload }) {
      state.list = payload.teams
    },
  },
})

export default teamsSlice.reducer
export const { teamsReceived } = teamsSlice.actions

export const selectTeams = (state) => state.teams.list ?? undefined

export const selectTeamsById = createSelector(selectTeams, (teams = []) =>
  Object.fromEntries(teams.map((team) => [team.id, team])),
)

export const selectTeam = (state, teamId) => selectTeamsById(state)[teamId]
