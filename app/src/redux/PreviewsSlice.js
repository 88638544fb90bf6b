import { createSlice } from '@reduxjs/toolkit'
import { NO_RECENT, putRecent } from './recent'

const PREVIEW_LIMIT = 16

const previewsSlice = createSlice({
  name: 'previews',
  initialState: NO_RECENT,
  reducers: {
    previewReceived(state, { payload: { gameId, ...preview } }) {
      putRecent(state, gameId, preview, PREVIEW_LIMIT)
    },
  },
})

export default previewsSlice.reducer
export const { previewReceived } = previewsSlice.actions

/** `{ teams }`, away team first. */
export const selectPreview = (state, gameId) => state.previews.byId[gameId]
