import { z } from 'zod'

import { count, dispensable, localized, parse, rowsOf } from './shapes.js'

const row = z.object({
  teamAbbrev: localized,
  teamName: dispensable(localized),
  conferenceAbbrev: dispensable(z.enum(['E', 'W'])),
  divisionName: dispensable(z.string().min(1)),
  conferenceSequence: dispensable(count),
  divisionSequence: dispensable(count),
  gamesPlayed: count,
  wins: count,
  losses: count,
  otLosses: count,
  points: count,
  goalDifferential: z.int(),
  streakCode: dispensable(z.string()),
  streakCount: dispensable(count),
})

const shape = z.object({ standings: rowsOf(row) })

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
        name: team.teamName ?? team.teamAbbrev,
        conference: team.conferenceAbbrev ?? null,
        division: team.divisionName ?? null,
      },
      standing: {
        gp: team.gamesPlayed,
        w: team.wins,
        l: team.losses,
        otl: team.otLosses,
        pts: team.points,
        streak: streakOf(team),
        goalDiff: team.goalDifferential,
        conferenceRank: team.conferenceSequence ?? null,
        divisionRank: team.divisionSequence ?? null,
      },
    })),
}
