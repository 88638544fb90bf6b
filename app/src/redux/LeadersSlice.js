import { applyLeaders, diffLeaders, judgePush } from '@hockey/rules'
import { createSlice, original } from '@reduxjs/toolkit'

const leadersSlice = createSlice({
  name: 'leaders',
  initialState: { revision: 0, list: null },
  reducers: {
    leadersReceived(state, { payload: { revision, leaders } }) {
      if (revision < state.revision) return
      const held = original(state).list ?? []
      // Applied as a difference, so that unchanged rows keep their identity.
      const changes = diffLeaders(held, leaders)
      return { revision, list: changes ? applyLeaders(held, changes) : held }
    },
    leadersPushed(state, { payload: update }) {
      const { revision, list } = original(state)
      if (!list || judgePush(revision, update) !== 'apply') return
      return { revision: update.revision, list: applyLeaders(list, update) }
    },
  },
})

export default leadersSlice.reducer
export const { leadersReceived, leadersPushed } = leadersSlice.actions

export const selectLeaders = (state) => state.leaders.list ?? undefined

export const selectMissedLeadersPush = (state, push) =>
  judgePush(state.leaders.revision, push) === 'reload'
