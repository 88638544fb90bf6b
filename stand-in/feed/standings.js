import { conferenceOf } from '../clubs/teams.js'
import { GAME_TYPES } from './clock.js'
import { isFinished, logo } from './playByPlay.js'

function resultFor(team, { awayTeam, homeTeam, gameOutcome }) {
  const [own, other] = homeTeam.id === team.id ? [homeTeam, awayTeam] : [awayTeam, homeTeam]
  const endedIn = gameOutcome?.lastPeriodType ?? 'REG'
  const loss = endedIn === 'REG' ? 'L' : 'OT'
  const code = own.score > other.score ? 'W' : loss
  return { code, endedIn, goalsFor: own.score, goalsAgainst: other.score }
}

function record(results) {
  const count = (code, endedIn) =>
    results.filter((result) => result.code === code && (!endedIn || result.endedIn === endedIn))
      .length
  const total = (field) => results.reduce((sum, result) => sum + result[field], 0)
  const points = 2 * count('W') + count('OT')
  const streakCode = results.at(-1)?.code

  return {
    gamesPlayed: results.length,
    wins: count('W'),
    losses: count('L'),
    otLosses: count('OT'),
    ties: 0,
    points,
    regulationWins: count('W', 'REG'),
    regulationPlusOtWins: count('W') - count('W', 'SO'),
    shootoutWins: count('W', 'SO'),
    shootoutLosses: count('OT', 'SO'),
    goalFor: total('goalsFor'),
    goalAgainst: total('goalsAgainst'),
    goalDifferential: total('goalsFor') - total('goalsAgainst'),
    ...(streakCode && {
      pointPctg: Number((points / (2 * results.length)).toFixed(6)),
      streakCode,
      streakCount: results.length - 1 - results.findLastIndex(({ code }) => code !== streakCode),
    }),
  }
}

const byRank = (a, b) =>
  b.points - a.points ||
  a.gamesPlayed - b.gamesPlayed ||
  b.regulationWins - a.regulationWins ||
  b.regulationPlusOtWins - a.regulationPlusOtWins ||
  b.wins - a.wins ||
  b.goalDifferential - a.goalDifferential

function withSequences(row, index, rows) {
  const placeIn = (group) => rows.filter((other) => other[group] === row[group]).indexOf(row) + 1
  return {
    ...row,
    leagueSequence: index + 1,
    conferenceSequence: placeIn('conferenceName'),
    divisionSequence: placeIn('divisionName'),
  }
}

/** Until a new regular season opens, the league goes on giving the last one's table. */
export function standingsReply(league, date) {
  const season =
    league.seasons.findLast((each) => each.regularSeasonStartDate <= date) ?? league.seasons[0]
  const played = league.games
    .filter((game) => game.type === GAME_TYPES.regular && game.date <= date)
    .map((game) => game.summary())
    .filter((game) => game.season === season.id && isFinished(game))
    .sort((a, b) => a.gameDate.localeCompare(b.gameDate))

  const rows = league.teams.map((team) => {
    const games = played.filter((game) => [game.awayTeam.id, game.homeTeam.id].includes(team.id))
    const conference = conferenceOf(team.division)
    return {
      date,
      seasonId: season.id,
      gameTypeId: GAME_TYPES.regular,
      conferenceAbbrev: conference[0],
      conferenceName: conference,
      divisionAbbrev: team.division[0],
      divisionName: team.division,
      placeName: { default: team.place },
      teamName: { default: `${team.place} ${team.name}` },
      teamCommonName: { default: team.name },
      teamAbbrev: { default: team.abbrev },
      teamLogo: logo(team.abbrev),
      ...record(games.map((game) => resultFor(team, game))),
    }
  })
  return { wildCardIndicator: true, standings: rows.sort(byRank).map(withSequences) }
}
