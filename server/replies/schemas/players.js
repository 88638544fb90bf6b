import { z } from 'zod'

import { count, date, firstTarget, id, row, svPct } from './fields.js'

const Player = row({
  id,
  teamId: id,
  name: z.string(),
  lastName: z.string(),
  position: z.enum(['C', 'LW', 'RW', 'D', 'G']),
  number: count.nullable(),
  sogPerGame: z.number().nullable(),
  points: count.nullable(),
  firstTarget,
})

const SeasonStats = row({
  playerId: id,
  gp: count,
  goals: count,
  assists: count,
  points: count,
  sog: count,
  gamesWithAtLeast: z.array(count),
  ppGoals: count,
  goalStreak: count.nullable(),
  sslg: count.nullable(),
  saves: count,
  shotsAgainst: count,
  svPct,
  firstTarget,
  isComplete: z.boolean(),
})

const GameLogEntry = row({
  playerId: id,
  gameId: id,
  date,
  teamId: id,
  opponentId: id,
  opponentAbbrev: z.string(),
  isHome: z.boolean(),
  isPlayoff: z.boolean(),
  sog: count,
  goals: count,
  assists: count,
  attempts: count.nullable(),
  toiSeconds: count.nullable(),
  saves: count.optional(),
  shotsAgainst: count.optional(),
  goalsAgainst: count.optional(),
})

export const PlayersReply = row({ players: z.array(Player) })

export const StatsReply = row({ stats: SeasonStats, playoffs: SeasonStats.nullable() })

export const LogReply = row({ log: z.array(GameLogEntry) })

export const PlacesReply = row({
  places: z.array(row({ x: z.number(), y: z.number(), kind: z.enum(['goal', 'shot', 'miss']) })),
  games: count,
  isComplete: z.boolean(),
})
