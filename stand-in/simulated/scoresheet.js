import { clock, periodDescriptor, periodSeconds } from '../feed/clock.js'
import { gameOutcome, rosterSpot, unplayedGame } from '../feed/playByPlay.js'
import { feedPlay } from '../feed/plays.js'
import { SIDES } from '../feed/situation.js'

/** A shot's details, renamed as the feed has them for a goal. */
export const asGoal = ({ shootingPlayerId, ...shot }, score) => ({
  ...shot,
  scoringPlayerId: shootingPlayerId,
  awayScore: score.away,
  homeScore: score.home,
})

/** The record of a game as it is played, which ends as the feed's `play-by-play`. */
export class Scoresheet {
  period = 1
  elapsed = 0
  score = { away: 0, home: 0 }
  sog = { away: 0, home: 0 }
  #fixture
  #plays = []

  constructor(fixture) {
    this.#fixture = fixture
  }

  get secondsLeft() {
    return periodSeconds(this.period, this.#fixture.gameType) - this.elapsed
  }

  get isTied() {
    return this.score.away === this.score.home
  }

  note(type, situationCode, details) {
    const { period, elapsed } = this
    const number = this.#plays.length + 1
    const play = { eventId: 100 + number, sortOrder: 3 * number, type, period, elapsed }
    this.#plays.push(feedPlay(this.#fixture.gameType, { ...play, situationCode, details }))
  }

  toPlayByPlay(lineups) {
    const game = unplayedGame(this.#fixture)
    const totals = (side) => ({ score: this.score[side], sog: this.sog[side] })
    const lastPeriod = periodDescriptor(this.period, game.gameType)
    return {
      ...game,
      gameState: 'OFF',
      awayTeam: { ...game.awayTeam, ...totals('away') },
      homeTeam: { ...game.homeTeam, ...totals('home') },
      periodDescriptor: lastPeriod,
      clock: clock(this.secondsLeft),
      gameOutcome: gameOutcome(lastPeriod),
      plays: this.#plays,
      rosterSpots: SIDES.flatMap((side) =>
        Object.values(lineups[side]).map((player) =>
          rosterSpot(player, this.#fixture[side], game.season),
        ),
      ),
    }
  }
}
