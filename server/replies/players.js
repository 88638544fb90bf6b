import { z } from 'zod'

import { ascending, foldName, fullName } from '#rules'

import { composeBrief, composeLog, composePlaces, composeStats } from '../cards/playerFigures.js'
import { found } from './answers.js'
import { playerGames } from './playerGames.js'
import { ReadyReply } from './readyReply.js'
import { LogReply, PlacesReply, PlayersReply, StatsReply } from './schemas/players.js'
import { UNREAD_ROSTERS, aboutPlayer, areRostersKnown, haveFaultsChanged } from './subjects.js'

const MOST_LOG_ENTRIES = 1000
const LIMIT_RULE = `must be a whole number from 1 to ${MOST_LOG_ENTRIES}`

const typedLimit = z.coerce
  .number(LIMIT_RULE)
  .int(LIMIT_RULE)
  .min(1, LIMIT_RULE)
  .max(MOST_LOG_ENTRIES, LIMIT_RULE)
  .default(5)

const shortenedLogs = new WeakMap()

/** Nearly everyone asks for the same limit, so the last one asked for is kept. */
function shortenLog(whole, { limit }) {
  if (whole.status !== 200) return whole
  if (shortenedLogs.get(whole)?.limit !== limit) {
    const log = JSON.parse(whole.json).log.slice(0, limit)
    shortenedLogs.set(whole, { limit, reply: ReadyReply.of(found({ log })) })
  }
  return shortenedLogs.get(whole).reply
}

function buildPlayers(snapshot) {
  const { season } = snapshot
  if (!areRostersKnown(snapshot) || season.players.size === 0) return UNREAD_ROSTERS
  const rows = [...season.players.values()]
    .map((player) => ({ player, key: foldName(`${player.lastName} ${player.firstName}`) }))
    .sort(ascending(({ key }) => key))
    .map(({ player }) => {
      const { id, teamId, lastName, position, number } = player
      return {
        id,
        teamId,
        name: fullName(player),
        lastName,
        position,
        number,
        ...composeBrief(player, season),
      }
    })
  return found({ players: rows })
}

export const PLAYER_REPLIES = {
  players: {
    route: '/players',
    summary: 'Every player of the season',
    schema: PlayersReply,
    build: buildPlayers,
    outdatedBy: haveFaultsChanged,
  },

  stats: {
    route: '/players/:id/stats',
    summary: "A player's season figures",
    schema: StatsReply,
    ...aboutPlayer((player, { season }) => composeStats(player, season)),
  },

  playerGames,

  log: {
    route: '/players/:id/log',
    summary: "A player's finished games, newest first",
    schema: LogReply,
    query: { limit: typedLimit },
    ...aboutPlayer((player, { season }) => ({ log: composeLog(player, season) })),
    trim: shortenLog,
  },

  places: {
    route: '/players/:id/shots',
    summary: 'Where a player has shot from this season',
    schema: PlacesReply,
    ...aboutPlayer((player, { season }) => composePlaces(player, season)),
  },
}
