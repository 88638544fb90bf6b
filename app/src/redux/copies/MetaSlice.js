import { createSelector, createSlice } from '@reduxjs/toolkit'
import { addDays } from '../../time'
import { dayReceived, sourceChanged } from './sharedActions'

const metaSlice = createSlice({
  name: 'meta',
  initialState: { reply: null, today: null },
  reducers: {
    metaStored(state, { payload }) {
      state.reply = payload
      state.today = payload.today
    },
  },
  extraReducers: (builder) =>
    builder.addCase(dayReceived, (state, { payload }) => {
      state.today = payload.today
    }),
})

export default metaSlice.reducer

export const selectMeta = (state) => state.meta.reply ?? undefined
export const selectSeason = (state) => selectMeta(state)?.season
const selectSource = (state) => selectMeta(state)?.source
export const selectLeagueProblem = (state) => selectMeta(state)?.leagueProblem ?? null
export const selectSeasonProgress = (state) => selectMeta(state)?.progress
export const selectIsSeasonLoading = (state) => selectSeasonProgress(state)?.gamesToRead !== 0

/** `demo` or `replay`, or null while the games are real. */
export function selectSimulation(state) {
  const source = selectSource(state)
  return source && source !== 'live' ? source : null
}

/** The league's game day, as the server last gave it. */
export const selectToday = (state) => state.meta.today

export const datesAround = (today) => [-1, 0, 1].map((days) => addDays(today, days))

/** Yesterday, today and tomorrow, or none until today is known. */
export const selectStripDates = createSelector(selectToday, (today) =>
  today ? datesAround(today) : [],
)

/** One address can serve the demo today and the league tomorrow. Their data must never mix. */
export const metaReceived = (meta) => (dispatch, getState) => {
  const source = selectSource(getState())
  if (source && source !== meta.source) dispatch(sourceChanged())
  dispatch(metaSlice.actions.metaStored(meta))
}
