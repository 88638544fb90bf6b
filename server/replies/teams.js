import { found, notYet } from './answers.js'
import { StandingsReply, TeamsReply } from './schemas/teams.js'
import { areStandingsTried, haveFaultsChanged } from './subjects.js'

export const TEAM_REPLIES = {
  teams: {
    route: '/teams',
    summary: 'Every team',
    schema: TeamsReply,
    build: (snapshot) =>
      areStandingsTried(snapshot) && snapshot.season.teams.size > 0
        ? found({ teams: [...snapshot.season.teams.values()] })
        : notYet('The teams have not been read yet.'),
    outdatedBy: haveFaultsChanged,
  },

  standings: {
    route: '/standings',
    summary: "The league's standings",
    schema: StandingsReply,
    build({ season: { table, tableReadAt, teams } }) {
      if (!table) return notYet("The league's standings have not been read yet.")
      const toRow = ({ club, standing }) => ({ teamId: teams.get(club.abbrev).id, ...standing })
      return found({ standings: table.map(toRow), updatedAt: new Date(tableReadAt).toISOString() })
    },
    outdatedBy: ({ before, after }) => before.season.table !== after.season.table,
  },
}
