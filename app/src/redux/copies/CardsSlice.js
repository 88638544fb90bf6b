import { applyCardRows, diffCardRows, judgePush, NO_ROW_CHANGES, NO_ROWS } from '@hockey/rules'
import { createSlice, original } from '@reduxjs/toolkit'
import { NO_RECENT, putRecent } from './recent'
import { cardPushed, cardReceived } from './sharedActions'

/** Above the league's biggest night of 16 games, so that no open card is ever dropped. */
export const CARD_LIMIT = 20

function cardAfter(held, update) {
  const { revision, rowsRevision, lastUpdated } = update.game
  return { ...applyCardRows(held, update), revision, rowsRevision, lastUpdated }
}

/** Each game's `skaters`, `goalies`, `shots`, `goals` and `misses`. The Game is in GamesSlice. */
const cardsSlice = createSlice({
  name: 'cards',
  initialState: NO_RECENT,
  reducers: {},
  extraReducers: (builder) =>
    builder
      .addCase(cardReceived, (state, { payload: { game, ...rows } }) => {
        const held = original(state).byId[game.id] ?? NO_ROWS
        if (game.revision < held.revision) return
        // Applied as a difference, so that unchanged rows keep their identity.
        const changes = diffCardRows(held, rows) ?? NO_ROW_CHANGES
        putRecent(state, game.id, cardAfter(held, { game, ...changes }), CARD_LIMIT)
      })
      .addCase(cardPushed, (state, { payload: update }) => {
        const { id, revision, rowsRevision, lastUpdated } = update.game
        const held = original(state).byId[id]
        if (!held) return
        const verdict = judgePush(held.revision, { ...update, revision })
        if (verdict === 'drop') return
        // A missed push costs nothing unless rows changed, and then the card reads as behind.
        if (rowsRevision <= held.rowsRevision)
          Object.assign(state.byId[id], { revision, lastUpdated })
        else if (verdict === 'apply') state.byId[id] = cardAfter(held, update)
      }),
})

export default cardsSlice.reducer

export const selectCardsById = (state) => state.cards.byId
export const selectCard = (state, gameId) => selectCardsById(state)[gameId]

/** A player's own `shots`, `goals` or `misses` in a game, as a new list each time. */
export const selectEventsOf = (state, list, { gameId, playerId }) =>
  selectCard(state, gameId)?.[list].filter((event) => event.playerId === playerId) ?? []
