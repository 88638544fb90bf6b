import { TEAMS } from '../clubs/teams.js'
import { addDays, easternTime } from '../dates.js'
import { GAME_TYPES } from '../feed/clock.js'

const GAMES_A_DAY = [5, 10]
const START_TIMES = ['19:00', '19:00', '19:30', '20:00', '21:00', '22:00']

/** A schedule from the season's opening day to `daysAhead` from now, with `gamesToday` today. */
export function drawFixtures({ season, today, gamesToday, daysAhead }, random) {
  const firstId = Math.floor(season.id / 10_000) * 1_000_000 + GAME_TYPES.regular * 10_000 + 1
  const lastDate = addDays(today, daysAhead)
  const fixtures = []

  for (let date = season.regularSeasonStartDate; date <= lastDate; date = addDays(date, 1)) {
    const teams = random.shuffle(TEAMS)
    const count = date === today ? gamesToday : random.int(...GAMES_A_DAY)
    for (let game = 0; game < count; game += 1) {
      fixtures.push({
        id: firstId + fixtures.length,
        season: season.id,
        gameType: GAME_TYPES.regular,
        gameDate: date,
        startTime: easternTime(date, random.pick(START_TIMES)),
        away: teams.pop(),
        home: teams.pop(),
      })
    }
  }
  return fixtures
}
