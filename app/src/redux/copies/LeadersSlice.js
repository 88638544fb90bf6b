import { applyLeaders, diffLeaders, judgePush } from '@hockey/rules'
import { createSlice, original } from '@reduxjs/toolkit'
import { dayReceived } from './sharedActions'

const leadersSlice = createSlice({
  name: 'leaders',
  initialState: { revision: 0, list: null, newestRevision: 0 },
  reducers: {
    leadersReceived(state, { payload: { revision, leaders } }) {
      if (revision < state.revision) return
      const held = original(state).list ?? []
      // Applied as a difference, so that unchanged rows keep their identity.
      const changes = diffLeaders(held, leaders)
      Object.assign(state, { revision, list: changes ? applyLeaders(held, changes) : held })
    },
    leadersPushed(state, { payload: update }) {
      const { revision, list } = original(state)
      if (!list || judgePush(revision, update) !== 'apply') return
      Object.assign(state, { revision: update.revision, list: applyLeaders(list, update) })
    },
  },
  extraReducers: (builder) =>
    builder.addCase(dayReceived, (state, { payload: { leadersRevision } }) => {
      if (leadersRevision > state.newestRevision) state.newestRevision = leadersRevision
    }),
})

export default leadersSlice.reducer
export const { leadersReceived, leadersPushed } = leadersSlice.actions

export const selectLeaders = (state) => state.leaders.list ?? undefined

/** A poll has named a revision that no push has brought. */
export const selectAreLeadersBehind = ({ leaders }) => leaders.newestRevision > leaders.revision

export const selectMissedLeadersPush = (state, push) =>
  judgePush(state.leaders.revision, push) === 'reload'
