import { addDays, dayAbbrev, weekFrom } from '../dates.js'
import { commonName, gamesOn, hasBegun, listing } from './listing.js'

function scoreGame(league, game) {
  const team = (side) => ({
    id: side.id,
    name: commonName(side),
    abbrev: side.abbrev,
    ...(hasBegun(game) && { score: side.score, sog: side.sog }),
    logo: side.logo,
  })
  return {
    ...listing(league, game),
    gameDate: game.gameDate,
    awayTeam: team(game.awayTeam),
    homeTeam: team(game.homeTeam),
    ...(hasBegun(game) && {
      clock: game.clock,
      period: game.periodDescriptor?.number,
      periodDescriptor: game.periodDescriptor,
      situation: game.situation,
      goals: game.goals,
    }),
  }
}

export function scoreReply(league, date) {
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
    games: gamesOn(league, date).map((game) => scoreGame(league, game)),
  }
}
