import { REGULATION_PERIODS } from '../feed/clock.js'
import { feedPlace } from '../feed/plays.js'
import { FIVE_ON_FIVE, hasPowerPlay, otherSide, SIDES, toSituationCode } from '../feed/situation.js'
import { createRandom } from '../random.js'
import {
  concede,
  EMPTY_BOX,
  menSitting,
  penalise,
  serve,
  skatersAllowed,
} from '../timed/penaltyBox.js'
import { createBench } from './bench.js'
import { asGoal, Scoresheet } from './scoresheet.js'
import { playShootout } from './shootout.js'

/** About how often each thing happens in sixty minutes, for both teams together. */
const RATES = { shot: 66, missed: 30, blocked: 32, hit: 45, turnover: 32, whistle: 42, penalty: 7 }
const EVENTS = Object.keys(RATES)
const SECONDS_BETWEEN_EVENTS = [2, 26]
const SCORING_CHANCE = { even: 0.085, powerPlay: 0.14, overtime: 0.17 }
const SHARE_OF_PLAY_WITH_EXTRA_MAN = 0.85
const PULLS_GOALIE_AT_SECONDS_LEFT = 170
const SHOT_TYPES = ['wrist', 'wrist', 'wrist', 'snap', 'slap', 'backhand', 'tip-in']
const OFFENCES = ['tripping', 'hooking', 'slashing', 'holding', 'interference', 'high-sticking']
/** Each call with its share of all calls. The man named sits, unless he is ejected. */
const CALLS = [
  { share: 92, typeCode: 'MIN', duration: 2 },
  { share: 2, typeCode: 'MIN', duration: 4, descKey: 'high-sticking-double-minor' },
  { share: 4, typeCode: 'BEN', duration: 2, descKey: 'too-many-men-on-the-ice' },
  { share: 2, typeCode: 'MAJ', duration: 5, descKey: 'boarding' },
]
const GAME_MISCONDUCT = { typeCode: 'GAM', duration: 10, descKey: 'game-misconduct' }
const STOPPAGES = ['goalie-stopped-after-sog', 'icing', 'offside', 'puck-in-netting', 'puck-frozen']

class Simulation {
  #random
  #benches
  #sheet
  #box = EMPTY_BOX

  constructor(fixture, lineups, seed) {
    this.#random = createRandom(seed)
    this.#sheet = new Scoresheet(fixture)
    const bench = (side) =>
      createBench(fixture[side], lineups[side], this.#random, () => menSitting(this.#box, side))
    this.#benches = { away: bench('away'), home: bench('home') }
  }

  play() {
    for (const period of [1, 2, 3]) this.#playPeriod(period)
    if (this.#sheet.isTied) this.#playPeriod(4)
    if (this.#sheet.isTied) playShootout(this.#sheet, this.#benches, this.#random)
    this.#sheet.note('game-end', FIVE_ON_FIVE)
    return this.#sheet
  }

  get #isOvertime() {
    return this.#sheet.period > REGULATION_PERIODS
  }

  get #isClosingMinutes() {
    const { period, secondsLeft } = this.#sheet
    return period === REGULATION_PERIODS && secondsLeft <= PULLS_GOALIE_AT_SECONDS_LEFT
  }

  get #isDecided() {
    return this.#isOvertime && !this.#sheet.isTied
  }

  get #ice() {
    const { score } = this.#sheet
    const sideOfIce = (side) => ({
      skaters: this.#isOvertime ? 3 : skatersAllowed(this.#box, side),
      emptyNet: this.#isClosingMinutes && [1, 2].includes(score[otherSide(side)] - score[side]),
    })
    return { away: sideOfIce('away'), home: sideOfIce('home') }
  }

  #playPeriod(period) {
    const sheet = Object.assign(this.#sheet, { period, elapsed: 0 })
    this.#note('period-start')
    this.#faceoff()
    while (sheet.secondsLeft > 0 && !this.#isDecided) {
      const seconds = Math.min(this.#random.int(...SECONDS_BETWEEN_EVENTS), sheet.secondsLeft)
      sheet.elapsed += seconds
      this.#box = serve(this.#box, seconds)
      if (sheet.secondsLeft > 0) this.#playEvent()
    }
    this.#note('period-end')
  }

  #playEvent() {
    const side = this.#sideWithPuck()
    const [own, other] = [this.#benches[side], this.#benches[otherSide(side)]]
    switch (this.#random.weighted(EVENTS, (event) => RATES[event])) {
      case 'shot':
        return this.#shoot(side)
      case 'missed':
        return this.#noteBy(side, 'missed-shot', { ...this.#attempt(side), reason: 'wide-left' })
      case 'blocked':
        return this.#noteBy(side, 'blocked-shot', {
          blockingPlayerId: other.anyone(),
          shootingPlayerId: own.puckCarrier(),
          reason: 'blocked',
        })
      case 'hit':
        return this.#noteBy(side, 'hit', {
          hittingPlayerId: own.anyone(),
          hitteePlayerId: other.anyone(),
        })
      case 'turnover':
        return this.#noteBy(side, this.#random.pick(['giveaway', 'takeaway']), {
          playerId: own.anyone(),
        })
      case 'whistle':
        this.#note('stoppage', { reason: this.#random.pick(STOPPAGES) })
        return this.#faceoff()
      case 'penalty':
        return this.#callPenalty(otherSide(side))
    }
  }

  #sideWithPuck() {
    const ice = this.#ice
    const pressing = SIDES.find((side) => ice[side].emptyNet || hasPowerPlay(ice, side))
    if (!pressing) return this.#random.pick(SIDES)
    return this.#random.chance(SHARE_OF_PLAY_WITH_EXTRA_MAN) ? pressing : otherSide(pressing)
  }

  #attempt(side) {
    const defending = otherSide(side)
    const shootingPlayerId = this.#benches[side].puckCarrier()
    return {
      ...feedPlace(this.#benches[side].placeOf(shootingPlayerId), side, this.#sheet.period),
      shotType: this.#random.pick(SHOT_TYPES),
      shootingPlayerId,
      goalieInNetId: this.#ice[defending].emptyNet ? undefined : this.#benches[defending].goalieId,
    }
  }

  #shoot(side) {
    const { sog } = this.#sheet
    const attempt = this.#attempt(side)
    const manpower = hasPowerPlay(this.#ice, side) ? 'powerPlay' : 'even'
    const chance = SCORING_CHANCE[this.#isOvertime ? 'overtime' : manpower]
    sog[side] += 1
    if (attempt.goalieInNetId && !this.#random.chance(chance)) {
      return this.#noteBy(side, 'shot-on-goal', {
        ...attempt,
        awaySOG: sog.away,
        homeSOG: sog.home,
      })
    }

    const bench = this.#benches[side]
    const assist1PlayerId = bench.puckCarrier(attempt.shootingPlayerId)
    const assist2PlayerId = bench.puckCarrier(attempt.shootingPlayerId, assist1PlayerId)
    const score = { ...this.#sheet.score, [side]: this.#sheet.score[side] + 1 }
    const details = { ...asGoal(attempt, score), assist1PlayerId, assist2PlayerId }
    // Noted before the score moves, as the goal belongs to the ice on which it was scored.
    this.#noteBy(side, 'goal', details)
    this.#sheet.score = score
    if (manpower === 'powerPlay') this.#box = concede(this.#box, otherSide(side))
    if (!this.#isDecided) this.#faceoff()
  }

  /** Referees put their whistles away late on, so no penalty ever runs into overtime. */
  #callPenalty(side) {
    if (this.#isOvertime || this.#isClosingMinutes) return
    const bench = this.#benches[side]
    const { share, ...call } = this.#random.weighted(CALLS, (each) => each.share)
    const committedByPlayerId = call.typeCode === 'BEN' ? undefined : bench.anyone()
    const isEjected = call.typeCode === 'MAJ'
    if (isEjected) bench.eject(committedByPlayerId)
    const servedByPlayerId = call.typeCode === 'MIN' ? undefined : bench.anyone()
    this.#noteBy(side, 'penalty', {
      descKey: this.#random.pick(OFFENCES),
      ...call,
      committedByPlayerId,
      servedByPlayerId,
      drawnByPlayerId: committedByPlayerId && this.#benches[otherSide(side)].anyone(),
    })
    if (isEjected) this.#noteBy(side, 'penalty', { ...GAME_MISCONDUCT, committedByPlayerId })
    this.#box = penalise(this.#box, side, call.duration, servedByPlayerId ?? committedByPlayerId)
    this.#faceoff()
  }

  #faceoff() {
    const side = this.#random.pick(SIDES)
    this.#noteBy(side, 'faceoff', {
      losingPlayerId: this.#benches[otherSide(side)].anyone(),
      winningPlayerId: this.#benches[side].anyone(),
    })
  }

  #note(type, details) {
    this.#sheet.note(type, toSituationCode(this.#ice), details)
  }

  #noteBy(side, type, details) {
    const anywhere = { x: this.#random.int(-85, 85), y: this.#random.int(-38, 38) }
    this.#note(type, {
      ...feedPlace(anywhere, side, this.#sheet.period),
      ...details,
      eventOwnerTeamId: this.#benches[side].teamId,
    })
  }
}

/** Plays a whole regular-season game, and returns its final `play-by-play`. */
export const simulateGame = (fixture, lineups, seed) =>
  new Simulation(fixture, lineups, seed).play().toPlayByPlay(lineups)
