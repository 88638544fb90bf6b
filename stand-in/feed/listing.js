import { GAME_TYPES } from './clock.js'
import { isFinished } from './playByPlay.js'

const WINS_NEEDED = 4

/** The summaries of a day's games, by start time. */
export const gamesOn = (league, date) =>
  league.games
    .filter((game) => game.date === date)
    .map((game) => game.summary())
    .sort((a, b) => a.startTimeUTC.localeCompare(b.startTimeUTC) || a.id - b.id)

export const hasBegun = ({ gameState }) => gameState !== 'FUT' && gameState !== 'PRE'

/** Recordings from 2023-24 say `name` where later ones say `commonName`. */
export const commonName = (team) => team.commonName ?? team.name

const winnerOf = ({ awayTeam, homeTeam }) => (awayTeam.score > homeTeam.score ? awayTeam : homeTeam)

const pairing = ({ season, gameType, awayTeam, homeTeam }) =>
  [season, gameType, ...[awayTeam.id, homeTeam.id].sort()].join()

function seriesStatus(league, game) {
  const series = league.games
    .filter(({ type, date }) => type === GAME_TYPES.playoffs && date <= game.gameDate)
    .map((other) => other.summary())
    .filter((other) => pairing(other) === pairing(game))
  const winners = series.filter(isFinished).map(winnerOf)
  const wins = (team) => winners.filter((winner) => winner.id === team.id).length
  const { homeTeam: topSeed, awayTeam: bottomSeed } = series[0]
  // A playoff id ends in its round, its series and its game.
  const round = Number(String(game.id).at(-3))

  return {
    round,
    seriesAbbrev: `R${round}`,
    neededToWin: WINS_NEEDED,
    topSeedTeamAbbrev: topSeed.abbrev,
    topSeedWins: wins(topSeed),
    bottomSeedTeamAbbrev: bottomSeed.abbrev,
    bottomSeedWins: wins(bottomSeed),
    gameNumberOfSeries: series.length,
  }
}

/** The fields that a game has in both `score` and `schedule`. */
export function listing(league, game) {
  const matchup = `${game.awayTeam.abbrev}-vs-${game.homeTeam.abbrev}`.toLowerCase()
  return {
    id: game.id,
    season: game.season,
    gameType: game.gameType,
    venue: game.venue,
    neutralSite: false,
    startTimeUTC: game.startTimeUTC,
    easternUTCOffset: game.easternUTCOffset,
    venueUTCOffset: game.venueUTCOffset,
    venueTimezone: 'US/Eastern',
    tvBroadcasts: game.tvBroadcasts,
    gameState: game.gameState,
    gameScheduleState: game.gameScheduleState,
    gameOutcome: game.gameOutcome,
    seriesStatus: game.gameType === GAME_TYPES.playoffs ? seriesStatus(league, game) : undefined,
    gameCenterLink: `/gamecenter/${matchup}/${game.gameDate.replaceAll('-', '/')}/${game.id}`,
  }
}
