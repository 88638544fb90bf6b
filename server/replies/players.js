import { ascending, foldName, fullName } from '#rules'

import { composeLog, composeStats } from '../cards/playerFigures.js'
import { found, notFound, notYet } from './answers.js'

const UNREAD_ROSTERS = "The league's rosters have not been read yet."

/** The replies about players, teams and the standings. */
export function playerEntries({ season, faults }) {
  const { view } = season

  function areRostersKnown() {
    const isTried = (abbrev) => season.rosters.get(abbrev) || faults.of('rosters').reasonFor(abbrev)
    const isLeagueKnown = view().table !== undefined || faults.of('standings').isFailing()
    const isOutage = faults.of('rosters').isFailing() && view().players.size > 0
    return isOutage || (isLeagueKnown && view().clubs.length > 0 && view().clubs.every(isTried))
  }

  const aboutPlayer = (compose) => ({
    ids: () => [...view().players.keys()],
    build(playerId) {
      const player = view().players.get(playerId)
      return player && found(compose(player, view()))
    },
    missing: () =>
      areRostersKnown() ? notFound('No player has that id.') : notYet(UNREAD_ROSTERS),
  })

  function players() {
    if (!areRostersKnown() || view().players.size === 0) return notYet(UNREAD_ROSTERS)
    const rows = [...view().players.values()]
      .map((player) => ({ player, key: foldName(`${player.lastName} ${player.firstName}`) }))
      .sort(ascending(({ key }) => key))
      .map(({ player }) => {
        const { id, teamId, lastName, position, number } = player
        return { id, teamId, name: fullName(player), lastName, position, number }
      })
    return found({ players: rows })
  }

  function standings() {
    const { table, teams } = view()
    if (!table) return notYet("The league's standings have not been read yet.")
    const toRow = ({ club, standing }) => ({ teamId: teams.get(club.abbrev).id, ...standing })
    return found({ standings: table.map(toRow) })
  }

  function teams() {
    const isKnown = view().table !== undefined || faults.of('standings').isFailing()
    if (!isKnown || view().teams.size === 0) return notYet('The teams have not been read yet.')
    return found({ teams: [...view().teams.values()] })
  }

  return {
    players,
    standings,
    teams,
    stats: aboutPlayer(composeStats),
    log: aboutPlayer((player, seen) => ({ log: composeLog(player, seen) })),
  }
}
