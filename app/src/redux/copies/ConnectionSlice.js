import { createSlice } from '@reduxjs/toolkit'

const connectionSlice = createSlice({
  name: 'connection',
  initialState: {
    isOffline: false,
    isSocketUp: false,
    /** The server's clock less the phone's, in ms. */
    clockOffset: 0,
    /** The phone's time at the last tick, and at the last good reply. */
    tickedAt: 0,
    refreshedAt: null,
    failures: {},
  },
  reducers: {
    clockTicked(state, { payload: now }) {
      state.tickedAt = now
    },
    requestSucceeded(state, { payload: { key, now, serverTime } }) {
      delete state.failures[key]
      state.isOffline = false
      state.tickedAt = now
      state.refreshedAt = now
      if (serverTime) state.clockOffset = serverTime - now
    },
    requestFailed(state, { payload: { key, ...failure } }) {
      state.failures[key] = failure
      if (failure.cause !== 'slow') state.isOffline = failure.cause === 'unreachable'
    },
    retryRequested(state, { payload: key }) {
      if (state.failures[key]) state.failures[key].isRetrying = true
    },
    networkLost(state) {
      state.isOffline = true
    },
    socketChanged(state, { payload: isUp }) {
      state.isSocketUp = isUp
    },
  },
})

export default connectionSlice.reducer
export const {
  clockTicked,
  networkLost,
  requestFailed,
  requestSucceeded,
  retryRequested,
  socketChanged,
} = connectionSlice.actions

export const selectIsOffline = (state) => state.connection.isOffline
export const selectIsSocketUp = (state) => state.connection.isSocketUp
export const selectRefreshedAt = (state) => state.connection.refreshedAt

/** The server's time in ms, a few seconds behind at most. A phone's own clock may be wrong. */
export const selectServerNow = ({ connection }) => connection.tickedAt + connection.clockOffset

/** `{ cause, message, isRetrying }`, where `cause` is `unreachable`, `slow` or `refused`. */
export const selectFailure = (state, key) => state.connection.failures[key]
