import { z } from 'zod'

import { MAX_TARGET } from '#rules'

import { count, date, firstTarget, heat, id, named, row, svPct, time } from './fields.js'

const strength = z.enum(['ev', 'pp', 'sh', 'en'])

const Prediction = row({
  gameId: id,
  teamId: id.nullable(),
  share: z.number(),
  confidence: z.enum(['none', 'weak', 'moderate', 'strong']),
  homeWeighted: z.number(),
  awayWeighted: z.number(),
})

const LastGoal = row({
  teamId: id,
  playerId: id.nullable(),
  name: z.string().nullable(),
  assists: z.array(row(named)),
  strength: strength.nullable(),
  period: count.nullable(),
  periodSeconds: count.nullable(),
  seenAt: time.nullable(),
})

const Game = row({
  id,
  date,
  type: z.enum(['preseason', 'regular', 'playoffs']),
  startTime: time,
  isStartTimeTbd: z.boolean(),
  homeId: id,
  awayId: id,
  homeAbbrev: z.string(),
  awayAbbrev: z.string(),
  homeRecord: z.string().nullable(),
  awayRecord: z.string().nullable(),
  state: z.enum(['scheduled', 'live', 'intermission', 'final', 'postponed']),
  period: count,
  periodType: z.enum(['REG', 'OT', 'SO']),
  clock: z.string(),
  homeScore: count,
  awayScore: count,
  homeSog: count.nullable(),
  awaySog: count.nullable(),
  ppTeamId: id.nullable(),
  ppStrength: z.string().nullable(),
  ppSecondsLeft: count.nullable(),
  emptyNetTeamId: id.nullable(),
  series: row({ round: count, gameNumber: count, homeWins: count, awayWins: count }).nullable(),
  prediction: Prediction,
  hottest: z.array(row({ ...named, teamId: id, sog: count, heat })),
  lastGoal: LastGoal.nullable(),
  arePlaysDelayed: z.boolean(),
  isCounted: z.boolean(),
  lineupUpdatedAt: time.nullable(),
  lastUpdated: time,
  revision: count,
  rowsRevision: count,
})

const line = { gameId: id, ...named, teamId: id, shortName: z.string(), slot: z.string() }

export const SkaterGameLine = row({
  ...line,
  sog: count,
  goals: count,
  assists: count,
  attempts: count.nullable(),
  status: z.enum(['inBox', 'ejected']).nullable(),
  heat,
  sslg: count.nullable(),
  formAverage: z.number().nullable(),
  rate: row({ shots: z.number(), attempts: z.number() }).nullable(),
  firstTarget,
})

const GoalieGameLine = row({
  ...line,
  shotsAgainst: count,
  saves: count,
  goalsAgainst: count,
  svPct,
  tier: z.enum(['elite', 'solid', 'shaky', 'struggling']).nullable(),
})

const attempt = {
  id,
  playerId: id.nullable(),
  teamId: id,
  period: count,
  periodSeconds: count,
  x: z.number().nullable(),
  y: z.number().nullable(),
}

const MissEvent = row({ ...attempt, kind: z.enum(['missed', 'blocked']) })

const event = { ...attempt, gameId: id, strength }

const ShotEvent = row({ ...event, isGoal: z.boolean() })

const GoalEvent = row({
  ...event,
  name: z.string().nullable(),
  isShot: z.boolean(),
  assists: z.array(row(named)),
})

const LineupEntry = row({
  gameId: id,
  teamId: id,
  ...named,
  number: count.nullable(),
  slot: z.string(),
  isProbableStarter: z.boolean(),
  updatedAt: time,
})

const TeamPreview = row({
  teamId: id,
  streaks: z.array(row({ ...named, goalStreak: count })),
  areStreaksKnown: z.boolean(),
  goalies: z.array(row({ ...named, gp: count.nullable(), svPct, isProbableStarter: z.boolean() })),
})

export const DayReply = row({
  date,
  today: date,
  nextGameDate: date.nullable(),
  leadersRevision: count.nullable(),
  games: z.array(Game),
})

export const GameReply = row({
  game: Game,
  skaters: z.array(SkaterGameLine),
  goalies: z.array(GoalieGameLine),
  shots: z.array(ShotEvent),
  goals: z.array(GoalEvent),
  misses: z.array(MissEvent),
})

export const LineupReply = row({ entries: z.array(LineupEntry), credit: z.string() })

export const PreviewReply = row({ teams: z.array(TeamPreview) })

export const ClockReply = row({
  reading: Game.pick({ period: true, periodType: true, clock: true })
    .extend({ heldSince: time })
    .nullable(),
})

export const LeadersReply = row({ revision: count, leaders: z.array(SkaterGameLine) })

export const FinishedLeadersReply = row({
  date,
  gameIds: z.array(id),
  leaders: z.array(SkaterGameLine),
})

const UpcomingLine = row({
  gameId: id,
  ...named,
  teamId: id,
  shortName: z.string(),
  sog: count,
  rate: SkaterGameLine.shape.rate.unwrap(),
  firstTarget,
  sogPerGame: z.number().nullable(),
  recentSog: z.array(count),
})

export const UpcomingLeadersReply = row({
  date,
  isComplete: z.boolean(),
  leaders: z.array(UpcomingLine),
})

const Forecast = row({
  playerId: id,
  teamId: id,
  sog: count,
  expectedSog: z.number().nullable(),
  atLeast: z.array(z.number().min(0).max(1).nullable()).length(MAX_TARGET),
})

export const ForecastReply = row({ skaters: z.array(Forecast) })
