import { createSlice, isAnyOf } from '@reduxjs/toolkit'
import { leadersPushed } from './LeadersSlice'
import { NO_RECENT, putRecent } from './recent'
import { replyReceived } from './RepliesSlice'
import { delayLowered, delayRaised } from './sharedActions'

/** More than the cache holds replies. */
const RECEIPT_LIMIT = 200

const connectionSlice = createSlice({
  name: 'connection',
  initialState: {
    isOffline: false,
    /** Whether being offline rests on a single failed request. */
    isOneFailure: false,
    isSocketUp: false,
    /** The server's clock less the phone's, in ms. */
    clockOffset: 0,
    /** The delay at which the copies were read. */
    copiesDelay: 0,
    /** The phone's time at the last tick, and at the last good reply. */
    tickedAt: 0,
    refreshedAt: null,
    /** The phone's time when each resource last arrived. */
    receipts: NO_RECENT,
    /** Each resource's stamp when its last good read began. None is from before the launch. */
    stamps: {},
    failures: {},
    /** The resources that are behind, and whose read is taking long enough to notice. */
    lagging: {},
    /** The resources that have timed out since the server last answered anything. */
    timedOut: [],
  },
  reducers: {
    clockTicked(state, { payload: now }) {
      state.tickedAt = now
    },
    requestSucceeded(state, { payload: { key, stamp, now, serverTime } }) {
      delete state.failures[key]
      delete state.lagging[key]
      putRecent(state.receipts, key, now, RECEIPT_LIMIT)
      state.stamps[key] = stamp
      state.timedOut = []
      state.isOffline = false
      state.tickedAt = now
      state.refreshedAt = now
      if (serverTime) state.clockOffset = serverTime - now
    },
    requestFailed(state, { payload: { key, ...failure } }) {
      state.failures[key] = failure
      delete state.lagging[key]
      if (failure.cause === 'refused') Object.assign(state, { isOffline: false, timedOut: [] })
      // One timeout is a slow reply. A second of the same read is Wi-Fi that leads nowhere.
      else if (failure.cause === 'slow' && !state.timedOut.includes(key)) state.timedOut.push(key)
      else Object.assign(state, { isOffline: true, isOneFailure: !state.isOffline })
    },
    requestLagged(state, { payload: key }) {
      state.lagging[key] = true
    },
    retryRequested(state, { payload: key }) {
      if (state.failures[key]) state.failures[key].isRetrying = true
    },
    networkLost(state) {
      state.isOffline = true
      state.isOneFailure = false
    },
    socketChanged(state, { payload: isUp }) {
      state.isSocketUp = isUp
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(leadersPushed, (state) =>
        putRecent(state.receipts, 'leaders', state.tickedAt, RECEIPT_LIMIT),
      )
      .addCase(replyReceived, (state, { payload: { kind, id, isPushed } }) => {
        if (isPushed)
          putRecent(state.receipts, resourceKey(kind, id), state.tickedAt, RECEIPT_LIMIT)
      })
      .addMatcher(isAnyOf(delayRaised, delayLowered), (state, { payload: delay }) => {
        state.copiesDelay = delay
      }),
})

export default connectionSlice.reducer
export const {
  clockTicked,
  networkLost,
  requestFailed,
  requestLagged,
  requestSucceeded,
  retryRequested,
  socketChanged,
} = connectionSlice.actions

/** What a resource goes by here. */
export const resourceKey = (kind, id) => (id === undefined ? kind : `${kind}:${id}`)

export const selectHasTimedOut = (state) => state.connection.timedOut.length > 0
export const selectIsOffline = (state) => state.connection.isOffline
export const selectIsSocketUp = (state) => state.connection.isSocketUp
export const selectClockOffset = (state) => state.connection.clockOffset
export const selectCopiesDelay = (state) => state.connection.copiesDelay
export const selectRefreshedAt = (state) => state.connection.refreshedAt

/** Whether no news can arrive, by push or by poll. */
export const selectIsCutOff = ({ connection }) =>
  connection.isOffline && !connection.isOneFailure && !connection.isSocketUp

/** The server's time in ms, a few seconds behind at most. A phone's own clock may be wrong. */
export const selectServerNow = ({ connection }) => connection.tickedAt + connection.clockOffset

/** `{ cause, status, message, isRetrying }`, where `cause` is `unreachable`, `slow` or `refused`. */
export const selectFailure = (state, key) => state.connection.failures[key]

export const selectReceivedAt = (state, key) => state.connection.receipts.byId[key]
export const selectReadStamp = (state, key) => state.connection.stamps[key]

/** Whether a newer copy is not about to arrive. */
export const selectIsHeldUp = (state, key) =>
  selectIsOffline(state) || key in state.connection.failures || key in state.connection.lagging
