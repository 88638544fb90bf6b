import { z } from 'zod'

import { count, localized, parse } from './shapes.js'

const row = z.object({
  teamAbbrev: localized,
  teamName: localized,
  conferenceAbbrev: z.enum(['E', 'W']),
  divisionName: z.string(),
  conferenceSequence: count,
  divisionSequence: count,
  gamesPlayed: count,
  wins: count,
  losses: count,
  otLosses: count,
  points: count,
  goalDifferential: z.int(),
  streakCode: z.string().nullish(),
  streakCount: count.nullish(),
})

const shape = z.object({ standings: z.array(row) })

// On opening day a team with no games can still carry a streak from before the season.
const streakOf = ({ gamesPlayed, streakCode, streakCount }) =>
  gamesPlayed > 0 && streakCode && streakCount ? streakCode + streakCount : null

/** The league's own table, in its order. It is empty out of season, and its rows have no ids. */
export const standings = {
  path: ({ date }) => `standings/${date}`,

  read: (reply) =>
    parse(shape, reply).standings.map((team) => ({
      club: {
        abbrev: team.teamAbbrev,
        name: team.teamName,
        conference: team.conferenceAbbrev,
        division: team.divisionName,
      },
      standing: {
        gp: team.gamesPlayed,
        w: team.wins,
        l: team.losses,
        otl: team.otLosses,
        pts: team.points,
        streak: streakOf(team),
        goalDiff: team.goalDifferential,
        conferenceRank: team.conferenceSequence,
        divisionRank: team.divisionSequence,
      },
    })),
}
