import { createEntityAdapter, createSlice } from '@reduxjs/toolkit'
import { getRandomBytes } from 'expo-crypto'
import { v4 as uuid } from 'uuid'
import { deleteCardFile, writeCardFile } from '../device/cardFiles'
import { isShareCard } from './cacheShapes'

const adapter = createEntityAdapter({
  sortComparer: (a, b) => Date.parse(b.createdAt) - Date.parse(a.createdAt),
})

const shareCardsSlice = createSlice({
  name: 'shareCards',
  initialState: adapter.getInitialState(),
  reducers: { cardAdded: adapter.addOne, cardRemoved: adapter.removeOne },
})

const { cardAdded, cardRemoved } = shareCardsSlice.actions

/** Rejects, and lists nothing, when the file cannot be written. */
export const saveShareCard = (game, imageUri) => async (dispatch) => {
  const id = uuid({ random: getRandomBytes(16) })
  const fileUri = `share-cards/${id}.png`
  await writeCardFile(fileUri, imageUri)
  // The card outlives its game in the cache, so it keeps what Settings calls it by.
  const { state, awayAbbrev, awayScore, homeAbbrev, homeScore } = game
  const brief = { state, awayAbbrev, awayScore, homeAbbrev, homeScore }
  dispatch(
    cardAdded({ id, gameId: game.id, createdAt: new Date().toISOString(), fileUri, game: brief }),
  )
}

/** The entry stays when its file cannot be deleted, so that no file is left without one. */
export const deleteShareCard = (card) => async (dispatch) => {
  await deleteCardFile(card.fileUri)
  dispatch(cardRemoved(card.id))
}

/** The saved state with only its sound entries, so that a damaged one costs no other. */
export async function keepSoundCards(saved) {
  const cards = Object.values(saved?.entities ?? {}).filter(isShareCard)
  return adapter.setAll(adapter.getInitialState(), cards)
}

/** Newest first. */
export const { selectAll: selectShareCards } = adapter.getSelectors((state) => state.shareCards)

export default shareCardsSlice.reducer
