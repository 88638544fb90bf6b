import { addDays, dayAbbrev, weekFrom } from '../dates.js'
import { commonName, gamesOn, hasBegun, listing } from './listing.js'
import { standingsReply } from './standings.js'

function scoreGame(league, game, recordOf) {
  const team = (side) => ({
    id: side.id,
    name: commonName(side),
    abbrev: side.abbrev,
    ...(hasBegun(game) ? { score: side.score, sog: side.sog } : { record: recordOf(side) }),
    logo: side.logo,
  })
  return {
    ...listing(league, game),
    gameDate: game.gameDate,
    awayTeam: team(game.awayTeam),
    homeTeam: team(game.homeTeam),
    ...(hasBegun(game) && {
      clock: game.clock,
      period: game.period ?? game.periodDescriptor?.number,
      periodDescriptor: game.periodDescriptor,
      situation: game.situation,
      goals: game.goals,
    }),
  }
}

export function scoreReply(league, date) {
  let table
  function recordOf({ abbrev }) {
    table ??= standingsReply(league, date).standings
    const row = table.find(({ teamAbbrev }) => teamAbbrev.default === abbrev)
    return row && [row.wins, row.losses, row.otLosses].join('-')
  }
  const dates = league.games.map((game) => game.date).sort()
  return {
    prevDate: dates.findLast((other) => other < date),
    currentDate: date,
    nextDate: dates.find((other) => other > date),
    gameWeek: weekFrom(addDays(date, -3)).map((day) => ({
      date: day,
      dayAbbrev: dayAbbrev(day),
      numberOfGames: dates.filter((other) => other === day).length,
    })),
    oddsPartners: [],
    games: gamesOn(league, date).map((game) => scoreGame(league, game, recordOf)),
  }
}
