import { isDate } from '../dates.js'
import { gamesOn } from '../feed/listing.js'
import { rosterReply } from '../feed/roster.js'
import { scheduleReply } from '../feed/schedule.js'
import { scoreReply } from '../feed/score.js'
import { standingsReply } from '../feed/standings.js'
import { depthChartPage, puckpediaCode, startingGoaliesPage } from '../puckpedia/pages.js'

export const LEAGUE_PREFIX = '/v1'

const findGame = (league, id) => league.games.find((game) => game.id === id)

function dated(reply) {
  return (league, { date }) => (isDate(date) ? reply(league, date) : undefined)
}

function depthChart(league, { code }) {
  const team = league.teams.find(({ abbrev }) => puckpediaCode(abbrev) === code)
  const lineup = team && league.lineup(team.abbrev)
  return lineup && depthChartPage(lineup)
}

function startingGoalies(league) {
  const starter = ({ abbrev }) => {
    const lineup = league.lineup(abbrev)
    const lastName = lineup?.goalies[0]?.lastName
    return { code: puckpediaCode(abbrev), lastName, status: lineup?.starter }
  }
  return startingGoaliesPage(
    gamesOn(league, league.today)
      .map(({ id, homeTeam, awayTeam }) => ({
        gameId: String(id),
        home: starter(homeTeam),
        away: starter(awayTeam),
      }))
      .filter(({ home, away }) => home.lastName || away.lastName),
  )
}

/** `answer` gives a route's content, or nothing for a 404. A `settled` answer never changes. */
export const ROUTES = [
  { url: `${LEAGUE_PREFIX}/score/:date`, answer: dated(scoreReply) },
  { url: `${LEAGUE_PREFIX}/schedule/:date`, answer: dated(scheduleReply) },
  { url: `${LEAGUE_PREFIX}/standings/:date`, answer: dated(standingsReply) },
  {
    url: `${LEAGUE_PREFIX}/roster/:team/:season`,
    answer: (league, { team }) => rosterReply(league, team),
  },
  {
    url: `${LEAGUE_PREFIX}/gamecenter/:id/play-by-play`,
    answer: (league, { id }) => findGame(league, id)?.playByPlay(),
    settled: (league, { id }) => findGame(league, id)?.settled,
  },
  {
    url: `${LEAGUE_PREFIX}/gamecenter/:id/boxscore`,
    answer: (league, { id }) => findGame(league, id) && league.boxScore(findGame(league, id)),
  },
  { url: '/robots.txt', answer: () => '# Simulated\nUser-agent: *\nAllow: /\n' },
  { url: '/starting-goalies', answer: startingGoalies },
  { url: '/:code', answer: depthChart },
  { url: '/*', answer: () => undefined },
]
