import { addDays, dayAbbrev, weekFrom } from '../dates.js'
import { seasonOn } from '../seasons.js'
import { periodDescriptor } from './clock.js'
import { commonName, gamesOn, hasBegun, listing } from './listing.js'
import { logo } from './playByPlay.js'

function scheduleGame(league, game) {
  const team = (side) => ({
    id: side.id,
    commonName: commonName(side),
    placeName: side.placeName,
    placeNameWithPreposition: side.placeNameWithPreposition,
    abbrev: side.abbrev,
    logo: side.logo,
    darkLogo: logo(side.abbrev, 'dark'),
    ...(hasBegun(game) && { score: side.score }),
  })
  return {
    ...listing(league, game),
    awayTeam: team(game.awayTeam),
    homeTeam: team(game.homeTeam),
    periodDescriptor: game.periodDescriptor ?? periodDescriptor(1, game.gameType),
  }
}

export function scheduleReply(league, date) {
  const { id, ...boundaries } = seasonOn(league.seasons, date)
  const dates = league.games.map((game) => game.date).sort()
  const nextWeek = addDays(date, 7)
  const gameWeek = weekFrom(date).map((day) => {
    const games = gamesOn(league, day).map((game) => scheduleGame(league, game))
    return { date: day, dayAbbrev: dayAbbrev(day), numberOfGames: games.length, games }
  })

  return {
    nextStartDate: dates.find((other) => other >= nextWeek),
    previousStartDate: dates[0] < date ? addDays(date, -7) : undefined,
    gameWeek,
    oddsPartners: [],
    ...boundaries,
    numberOfGames: gameWeek.reduce((sum, day) => sum + day.numberOfGames, 0),
  }
}
