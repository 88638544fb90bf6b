import { hasStarted } from '#rules'

import { addDays } from '../gameDay.js'
import { createForm } from './form.js'
import { createHistories } from './histories.js'
import { keepPastFigures } from './pastFigures.js'
import { listPlayers } from './players.js'
import { listClubs, listTeams } from './teams.js'

const counts = (game) => game.type !== 'preseason'

export function seasonIdOf(span, listings) {
  return listings.all.find((game) => counts(game) && game.date >= span.start)?.seasonId ?? null
}

/** The season at one moment. It never changes: a new one is made when something under it has. */
export function snapshotSeason({
  span,
  lastScheduledDate,
  listings,
  ledger,
  nearby,
  table,
  tableReadAt,
  rosters,
  previous,
}) {
  const { today } = nearby
  const ownGames = listings.all.filter((game) => counts(game) && game.seasonId === ledger.seasonId)
  const yesterday = addDays(today, -1)
  const isOver = (game) => (game.date < yesterday ? hasStarted(game) : game.state === 'final')
  const finished = ownGames.filter(
    (game) => isOver(game) && !nearby.games.get(game.id)?.isAwaitingLastPlays,
  )
  const isScheduleKnown =
    span !== null &&
    listings.coversResults(span.start, span.isLastSeason ? span.lastDate : yesterday)
  const unread = isScheduleKnown ? finished.filter((game) => !ledger.games.has(game.id)) : null

  const nearestGame = listings.all.find((game) => game.date >= today) ?? listings.all.at(-1)
  // In the summer, rosters are already next season's.
  const rosterSeasonId = nearestGame?.seasonId ?? null
  const hasGamesLeft = ownGames.some((game) => game.date >= today)
  const teams = listTeams(listings.all, table ?? [])
  const players = listPlayers({ ledger, rosters, teams, nearby })
  const rostered = [...players.values()].filter((player) => player.isRostered)
  const rosterLists = new Map(
    [...teams.values()].map(({ id }) => [id, rostered.filter((player) => player.teamId === id)]),
  )
  const histories = createHistories({ ledger, finished, unread })
  const pastFigures = keepPastFigures({ ledger, finished, unread }, previous?.pastFigures)

  return {
    today,
    lastScheduledDate,
    nearby,
    span,
    listings,
    ledger,
    unread,
    table,
    tableReadAt,
    teams,
    players,
    histories,
    pastFigures,
    form: createForm({ ledger, histories, pastFigures }),
    progress: { gamesRead: ledger.games.size, gamesToRead: unread?.length ?? null },
    rosterSeasonId,
    clubs: listClubs(rosterSeasonId, { listings, table: span?.isLastSeason ? [] : table, today }),

    clubsWithRoster: new Set(rosters.map(({ abbrev }) => abbrev)),
    rosterOf: (teamId) => rosterLists.get(teamId) ?? [],

    season: span && {
      id: ledger.seasonId ?? rosterSeasonId,
      phase: nearestGame?.type === 'playoffs' ? 'playoffs' : 'regular',
      startDate: span.start,
      isOver:
        ledger.seasonId !== null && (span.isLastSeason || (today > span.end && !hasGamesLeft)),
    },
  }
}
