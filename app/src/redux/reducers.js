import { combineReducers, isAnyOf } from '@reduxjs/toolkit'
import { PLAIN_REPLIES } from '../api/plainReplies'
import cards from './copies/CardsSlice'
import connection from './copies/ConnectionSlice'
import games from './copies/GamesSlice'
import gamesTab from './copies/GamesTabSlice'
import leaders from './copies/LeadersSlice'
import meta from './copies/MetaSlice'
import { createReplyReducer } from './copies/RepliesSlice'
import { recentFields, SAVED_FIELDS } from './copies/shapes'
import { delayRaised, sourceChanged } from './copies/sharedActions'
import messages from './MessagesSlice'
import { follows } from './own/FollowsSlice'
import { pictures } from './own/PicturesSlice'
import { preferences } from './own/PreferencesSlice'

const emptiedBy = (isVoiding) => (reducer) => (state, action) =>
  reducer(isVoiding(action) ? undefined : state, action)
const forOneSource = emptiedBy(sourceChanged.match)
const neverAhead = emptiedBy(isAnyOf(sourceChanged, delayRaised))

const COPIES = {
  connection,
  meta,
  games: neverAhead(games),
  gamesTab: forOneSource(gamesTab),
  cards: neverAhead(cards),
  leaders: neverAhead(leaders),
}

export const OWN_RECORDS = [follows, pictures, preferences]

const mapValues = (table, make) =>
  Object.fromEntries(Object.entries(table).map(([name, value]) => [name, make(value, name)]))

/** Every reducer, with each copy passed through `saveCopy`. */
export function createReducers(saveCopy) {
  const replies = mapValues(PLAIN_REPLIES, ({ shape, limit, spoilsNothing }, name) =>
    saveCopy({
      name,
      fields: recentFields(shape),
      reducer: (spoilsNothing ? forOneSource : neverAhead)(createReplyReducer(name, limit)),
    }),
  )
  return {
    ...mapValues(COPIES, (reducer, name) =>
      saveCopy({ name, fields: SAVED_FIELDS[name], reducer }),
    ),
    messages,
    replies: combineReducers(replies),
    ...Object.fromEntries(OWN_RECORDS.map(({ name, reducer }) => [name, reducer])),
  }
}

/** For a store that saves nothing. */
export const reducers = createReducers(({ reducer }) => reducer)
