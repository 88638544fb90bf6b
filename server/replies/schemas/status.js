import { z } from 'zod'

import { count, date, id, row } from './fields.js'

const progress = { gamesRead: count, gamesToRead: count.nullable() }

const Season = row({
  id: id.nullable(),
  phase: z.enum(['regular', 'playoffs']),
  startDate: date,
  isOver: z.boolean(),
})

export const MetaReply = row({
  latestVersion: z.string(),
  storeUrls: row({ ios: z.url().nullable(), android: z.url().nullable() }),
  season: Season.nullable(),
  today: date,
  source: z.enum(['live', 'demo', 'replay']),
  progress: row(progress),
  leagueProblem: z.string().nullable(),
  lineups: row({ isOn: z.boolean(), unreadable: z.array(z.string()) }),
})

export const HealthReply = row({
  status: z.enum(['ok', 'degraded']),
  ...progress,
  sources: z.record(z.string(), z.looseObject({ lastError: z.string().nullable() })),
})

export const ErrorReply = row({ error: z.string(), message: z.string() })
