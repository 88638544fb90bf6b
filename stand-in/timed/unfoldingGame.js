import { feedTime } from '../dates.js'
import { REGULATION_PERIODS } from '../feed/clock.js'
import { isShotOnGoal, shooterOf, tally } from '../feed/plays.js'
import { situation } from '../feed/situation.js'
import { summarize } from '../feed/summary.js'
import { createRandom } from '../random.js'
import { beforeItBegan } from './games.js'
import { Timeline } from './timeline.js'

const WARM_UP_SECONDS = 30 * 60
const SECONDS_UNTIL_OFFICIAL = 10 * 60
const CRITICAL_SECONDS = 5 * 60

function liveState({ periodDescriptor: { number }, clock }) {
  const isLate = number === REGULATION_PERIODS && clock.secondsRemaining <= CRITICAL_SECONDS
  return isLate || number > REGULATION_PERIODS ? 'CRIT' : 'LIVE'
}

/** When each play reaches the feed: some seconds after it happened, and never out of turn. */
function publishTimes(playTimes, [least, most], random) {
  let latest = 0
  return playTimes.map((time) => {
    latest = Math.max(latest, time + least + random.fraction() * (most - least))
    return latest
  })
}

/** A finished game played out again, its puck dropping at second `dropsAt` of `nightClock`. */
export class UnfoldingGame {
  #game
  #timeline
  #publishTimes
  #dropsAt
  #nightClock

  constructor(game, { dropsAt, nightClock, playDelay }) {
    this.#game = { ...game, startTimeUTC: feedTime(nightClock.wallTime(dropsAt)) }
    this.#timeline = new Timeline(game)
    this.#publishTimes = publishTimes(this.#timeline.playTimes, playDelay, createRandom(game.id))
    this.#dropsAt = dropsAt
    this.#nightClock = nightClock

    this.id = String(game.id)
    this.type = game.gameType
    this.date = game.gameDate
  }

  get isOver() {
    return this.#second() >= this.#publishTimes.at(-1)
  }

  /** Every shot on goal, with the wall-clock ms at which it is taken and its play is entered. */
  shots() {
    return this.#game.plays.flatMap((play, index) => {
      if (!isShotOnGoal(play)) return []
      const [takenAt, appearsAt] = [this.#timeline.playTimes, this.#publishTimes].map((times) =>
        this.#nightClock.wallTime(this.#dropsAt + times[index]),
      )
      return {
        gameId: this.id,
        eventId: play.eventId,
        playerId: `${shooterOf(play)}`,
        takenAt,
        appearsAt,
      }
    })
  }

  playByPlay() {
    const second = this.#second()
    if (second < 0) return beforeItBegan(this.#game, second < -WARM_UP_SECONDS ? 'FUT' : 'PRE')

    const sinceHorn = second - this.#timeline.length
    if (sinceHorn >= SECONDS_UNTIL_OFFICIAL) return this.#game
    return {
      ...this.#game,
      ...(sinceHorn >= 0 ? { gameState: 'FINAL' } : this.#liveHeader(second)),
      plays: this.#game.plays.filter((play, index) => this.#publishTimes[index] <= second),
    }
  }

  summary() {
    return summarize(this.playByPlay())
  }

  #second() {
    return this.#nightClock.second() - this.#dropsAt
  }

  #liveHeader(second) {
    const moment = this.#timeline.at(second)
    const soFar = (team) => ({ ...team, ...tally(moment.happened, team.id) })
    return {
      gameState: liveState(moment),
      awayTeam: soFar(this.#game.awayTeam),
      homeTeam: soFar(this.#game.homeTeam),
      periodDescriptor: moment.periodDescriptor,
      displayPeriod: moment.periodDescriptor.number,
      clock: moment.clock,
      situation: situation(this.#game, moment.ice, moment.penaltySeconds),
      gameOutcome: undefined,
    }
  }
}
