// The API's rows. They describe replies in OpenAPI, and the tests hold real replies to them.
import { z } from 'zod'

const row = z.strictObject
const id = z.string()
const count = z.int().nonnegative()
const date = z.iso.date()
const time = z.iso.datetime()
const heat = z.enum(['none', 'heatingUp', 'hot', 'onFire'])
const svPct = z.number().nullable()
const named = { playerId: id, name: z.string() }
const progress = { gamesRead: count, gamesToRead: count.nullable() }

const Season = row({
  id: id.nullable(),
  phase: z.enum(['regular', 'playoffs']),
  startDate: date,
  isOver: z.boolean(),
})

const Team = row({
  id,
  abbrev: z.string(),
  name: z.string(),
  conference: z.enum(['E', 'W']).nullable(),
  division: z.string().nullable(),
  colour: z.string(),
})

const Player = row({
  id,
  teamId: id,
  name: z.string(),
  lastName: z.string(),
  position: z.enum(['C', 'LW', 'RW', 'D', 'G']),
  number: count.nullable(),
})

const Prediction = row({
  gameId: id,
  teamId: id.nullable(),
  share: z.number(),
  confidence: z.enum(['none', 'weak', 'moderate', 'strong']),
  homeWeighted: z.number(),
  awayWeighted: z.number(),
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
  arePlaysDelayed: z.boolean(),
  isCounted: z.boolean(),
  lineupUpdatedAt: time.nullable(),
  lastUpdated: time,
  revision: count,
  rowsRevision: count,
})

const line = { gameId: id, ...named, teamId: id, shortName: z.string(), slot: z.string() }

const SkaterGameLine = row({
  ...line,
  sog: count,
  goals: count,
  assists: count,
  heat,
  sslg: count.nullable(),
  formAverage: z.number().nullable(),
})

const GoalieGameLine = row({
  ...line,
  shotsAgainst: count,
  saves: count,
  goalsAgainst: count,
  svPct,
  tier: z.enum(['elite', 'solid', 'shaky', 'struggling']).nullable(),
})

const event = {
  id,
  gameId: id,
  playerId: id.nullable(),
  teamId: id,
  period: count,
  periodSeconds: count,
  strength: z.enum(['ev', 'pp', 'sh', 'en']),
}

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

const SeasonStats = row({
  playerId: id,
  gp: count,
  goals: count,
  assists: count,
  points: count,
  sog: count,
  ppGoals: count,
  goalStreak: count.nullable(),
  sslg: count.nullable(),
  saves: count,
  shotsAgainst: count,
  svPct,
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
  saves: count.optional(),
  shotsAgainst: count.optional(),
  goalsAgainst: count.optional(),
})

const Standing = row({
  teamId: id,
  gp: count,
  w: count,
  l: count,
  otl: count,
  pts: count,
  streak: z.string().nullable(),
  goalDiff: z.int(),
  conferenceRank: count.nullable(),
  divisionRank: count.nullable(),
})

const TeamPreview = row({
  teamId: id,
  streaks: z.array(row({ ...named, goalStreak: count })),
  goalies: z.array(row({ ...named, gp: count.nullable(), svPct, isProbableStarter: z.boolean() })),
})

export const ERROR = row({ error: z.string(), message: z.string() })

export const REPLIES = {
  meta: row({
    latestVersion: z.string(),
    storeUrls: row({ ios: z.url().nullable(), android: z.url().nullable() }),
    season: Season.nullable(),
    today: date,
    source: z.enum(['live', 'demo', 'replay']),
    progress: row(progress),
    leagueProblem: z.string().nullable(),
  }),
  teams: row({ teams: z.array(Team) }),
  day: row({
    date,
    today: date,
    nextGameDate: date.nullable(),
    leadersRevision: count.nullable(),
    games: z.array(Game),
  }),
  game: row({
    game: Game,
    skaters: z.array(SkaterGameLine),
    goalies: z.array(GoalieGameLine),
    shots: z.array(ShotEvent),
    goals: z.array(GoalEvent),
  }),
  lineup: row({ entries: z.array(LineupEntry), credit: z.string() }),
  preview: row({ teams: z.array(TeamPreview) }),
  leaders: row({ revision: count, leaders: z.array(SkaterGameLine) }),
  players: row({ players: z.array(Player) }),
  stats: row({ stats: SeasonStats, playoffs: SeasonStats.nullable() }),
  log: row({ log: z.array(GameLogEntry) }),
  standings: row({ standings: z.array(Standing) }),
  health: row({
    status: z.enum(['ok', 'degraded']),
    ...progress,
    sources: z.record(z.string(), z.looseObject({ lastError: z.string().nullable() })),
  }),
}
