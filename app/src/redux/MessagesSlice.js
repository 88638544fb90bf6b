import { createSlice } from '@reduxjs/toolkit'

const MOST_AT_ONCE = 3

/** What the app is telling the fan just now, over whichever screen is open. It is never saved. */
const messagesSlice = createSlice({
  name: 'messages',
  initialState: [],
  reducers: {
    messagePosted: {
      /** A message replaces an earlier one on its `topic`, and joins any others. */
      prepare: (text, topic = text) => ({ payload: { text, topic } }),
      reducer: (messages, { payload }) =>
        [...messages.filter(({ topic }) => topic !== payload.topic), payload].slice(-MOST_AT_ONCE),
    },
    messagesDismissed: () => [],
  },
})

export default messagesSlice.reducer
export const { messagePosted, messagesDismissed } = messagesSlice.actions

export const selectMessage = (state) => state.messages.map(({ text }) => text).join('\n')
