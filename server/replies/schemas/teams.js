import { z } from 'zod'

import { count, id, row, time } from './fields.js'

const Team = row({
  id,
  abbrev: z.string(),
  name: z.string(),
  conference: z.enum(['E', 'W']).nullable(),
  division: z.string().nullable(),
  colour: z.string(),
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

export const TeamsReply = row({ teams: z.array(Team) })

export const StandingsReply = row({ standings: z.array(Standing), updatedAt: time })
