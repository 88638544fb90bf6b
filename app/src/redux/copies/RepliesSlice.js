import { createAction, createReducer, createSelector } from '@reduxjs/toolkit'
import { NO_RECENT, putRecent } from './recent'

/** The id under which a route without one is held. */
export const SOLE_ID = 'all'

/** How many bars a player's chart can have. His log is held as far back as the last. */
export const CHART_SPANS = [5, 10, 20]

/** `{ kind, id, reply, isPushed }`, where `kind` names an entry of `api/plainReplies.js`. */
export const replyReceived = createAction('server/replyReceived')

/** Holds the latest replies of one kind, each whole. */
export const createReplyReducer = (kind, limit = 1) =>
  createReducer(NO_RECENT, (builder) =>
    builder.addCase(replyReceived, (state, { payload }) => {
      const { id = SOLE_ID, reply } = payload
      // A slow read must not undo the push that overtook it.
      const isOvertaken = reply?.revision < state.byId[id]?.revision
      if (payload.kind === kind && !isOvertaken) putRecent(state, id, reply, limit)
    }),
  )

export const selectReply = (state, kind, id = SOLE_ID) => state.replies[kind].byId[id]

export const selectTeams = (state) => selectReply(state, 'teams')
export const selectPlayers = (state) => selectReply(state, 'players')

/** `{ stats, playoffs, log }`. */
export const selectPlayerSeason = (state, playerId) => selectReply(state, 'playerSeason', playerId)

const byId = (rows = []) => Object.fromEntries(rows.map((row) => [row.id, row]))

export const selectTeamsById = createSelector(selectTeams, byId)
const selectPlayersById = createSelector(selectPlayers, byId)

export const selectTeam = (state, teamId) => selectTeamsById(state)[teamId]
export const selectPlayer = (state, playerId) => selectPlayersById(state)[playerId]
