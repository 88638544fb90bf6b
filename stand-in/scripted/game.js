import { addDays, easternTime } from '../dates.js'
import { boxScoreOf } from '../feed/boxScore.js'
import {
  clock,
  periodDescriptor,
  periodSeconds,
  REGULATION_PERIODS,
  SHOOTOUT_PERIOD,
  toSeconds,
} from '../feed/clock.js'
import { hasBegun } from '../feed/listing.js'
import { gameOutcome, isFinished, rosterSpot, unplayedGame } from '../feed/playByPlay.js'
import {
  evenIce,
  otherSide,
  PENALTY_SHOT_CODES,
  SIDES,
  situation,
  toSituationCode,
} from '../feed/situation.js'
import { summarize } from '../feed/summary.js'
import { headerTotals, toPlays } from './sheet.js'

const USUAL_ICE_SECONDS = 15 * 60

/** A game that moves only when it is told to. Teams are named by abbreviation. */
export class ScriptedGame {
  #fixture
  #today
  #teams
  #dressed
  #inNet
  #status = { gameState: 'FUT', gameScheduleState: 'OK' }
  #overrides = {}
  #period = 1
  #clock = clock(periodSeconds(1))
  #ice = evenIce()
  #penaltySeconds
  #events = []
  #iceTimes = new Map()
  #lastEventId = 100

  constructor(fixture, { squads, today }) {
    this.#fixture = fixture
    this.#today = today
    this.#teams = { away: fixture.away, home: fixture.home }
    const [away, home] = SIDES.map((side) => squads.lineup(fixture[side].abbrev))
    this.#dressed = { away: Object.values(away), home: Object.values(home) }
    this.#inNet = { away: away.G1, home: home.G1 }
    for (const goalie of [away.G1, home.G1]) this.iceTime(goalie, '60:00')

    this.id = String(fixture.id)
    this.type = fixture.gameType
    this.awayId = String(fixture.away.id)
    this.homeId = String(fixture.home.id)
  }

  get date() {
    return this.#fixture.gameDate
  }

  start() {
    return this.at(1, '20:00')
  }

  at(period, timeLeft, { running = true } = {}) {
    this.#period = period
    this.#clock = clock(toSeconds(timeLeft), { running })
    return this.state('LIVE')
  }

  intermission(countdown = '18:00') {
    this.#clock = clock(toSeconds(countdown), { inIntermission: true })
    return this.state('LIVE')
  }

  /** Each attempt is `[player, 'goal' | 'shot' | 'missed']`. */
  shootout(...attempts) {
    this.at(SHOOTOUT_PERIOD, '00:00', { running: false }).evenStrength()
    for (const [player, kind] of attempts) this.#record(kind, player, { penaltyShot: true })
    return this
  }

  finish(gameState = 'OFF') {
    this.#period = Math.max(this.#period, REGULATION_PERIODS)
    this.#clock = clock(0)
    return this.evenStrength().state(gameState)
  }

  postpone() {
    return this.state('FUT', 'PPD')
  }

  moveTo(day, startTime) {
    const gameDate = addDays(this.#today, day)
    Object.assign(this.#fixture, { gameDate, startTime: startTime ?? easternTime(gameDate, '19') })
    return this.state('FUT')
  }

  state(gameState, gameScheduleState = 'OK') {
    this.#status = { gameState, gameScheduleState }
    return this
  }

  /** Lays raw fields over the feed's header until the next call. `undefined` removes one. */
  override(fields = {}) {
    this.#overrides = fields
    return this
  }

  shot(player, options) {
    return this.#record('shot', player, options)
  }

  goal(player, options) {
    return this.#record('goal', player, options)
  }

  miss(player, options) {
    return this.#record('missed', player, options)
  }

  /** A shot of `shooter`'s that is blocked. */
  block(shooter, options) {
    return this.#record('blocked', shooter, options)
  }

  hit(player, options) {
    return this.#record('hit', player, options)
  }

  /** Only the call: `powerPlay` sets who is on the ice. */
  penalty(player, options) {
    return this.#record('penalty', player, { team: options?.servedBy?.team, ...options })
  }

  iceTime(player, time) {
    this.#iceTimes.set(player, toSeconds(time))
    return this
  }

  amend(play, { at, ...changes }) {
    Object.assign(play, changes, at && { period: at[0], secondsLeft: toSeconds(at[1]) })
    play.side = this.#dressedFor(play.player) ?? play.side
    return this
  }

  remove(play) {
    this.#events = this.#events.filter((event) => event !== play)
    return this
  }

  catchUp() {
    for (const event of this.#events) event.late = false
    return this
  }

  powerPlay(team, { strength = '5v4', secondsLeft = 120 } = {}) {
    const side = this.#sideOf(team)
    const [more, fewer] = strength.match(/\d/g).map(Number)
    this.#ice[side].skaters = more
    this.#ice[otherSide(side)].skaters = fewer
    this.#penaltySeconds = secondsLeft
    return this
  }

  pullGoalie(team) {
    this.#ice[this.#sideOf(team)].emptyNet = true
    return this
  }

  evenStrength(skaters = 5) {
    this.#ice = evenIce(skaters)
    this.#penaltySeconds = undefined
    return this
  }

  swapGoalie(team, goalie) {
    const side = this.#sideOf(team)
    const isBackup = (player) => player.position === 'G' && player !== this.#inNet[side]
    this.#inNet[side] = goalie ?? this.#dressed[side].find(isBackup)
    return this.iceTime(this.#inNet[side], '20:00')
  }

  dress(player, team = player.team) {
    this.scratch(player).#dressed[this.#sideOf(team)].push(player)
    return this
  }

  scratch(player) {
    for (const side of SIDES) {
      this.#dressed[side] = this.#dressed[side].filter((each) => each !== player)
    }
    return this
  }

  playByPlay() {
    const game = { ...unplayedGame(this.#fixture), ...this.#status }
    return { ...game, ...(hasBegun(game) && this.#progress(game)), ...this.#overrides }
  }

  boxScore() {
    const dressed = Object.values(this.#dressed).flat()
    return boxScoreOf(this.playByPlay(), ({ playerId, positionCode }) => {
      const player = dressed.find(({ id }) => Number(id) === playerId)
      return this.#iceTimes.get(player) ?? (positionCode === 'G' ? 0 : USUAL_ICE_SECONDS)
    })
  }

  summary() {
    return summarize(this.playByPlay())
  }

  #progress(game) {
    const finished = isFinished(game)
    const sheet = { teams: this.#teams, gameType: this.type, finished }
    const period = periodDescriptor(this.#period, this.type)
    const published = this.#events.filter((event) => !event.late)
    return {
      awayTeam: { ...game.awayTeam, ...headerTotals(this.#events, 'away', sheet) },
      homeTeam: { ...game.homeTeam, ...headerTotals(this.#events, 'home', sheet) },
      periodDescriptor: period,
      displayPeriod: this.#period,
      clock: this.#clock,
      situation: situation(game, this.#ice, this.#penaltySeconds),
      gameOutcome: finished ? gameOutcome(period) : undefined,
      plays: toPlays(published, sheet),
      rosterSpots: SIDES.flatMap((side) =>
        this.#dressed[side].map((player) => rosterSpot(player, this.#teams[side], game.season)),
      ),
    }
  }

  #record(kind, player, { team, penaltyShot, ...options } = {}) {
    if (!hasBegun(this.#status)) this.start()
    const side = this.#dressedFor(player) ?? this.#sideOf(team ?? player?.team)
    const defending = otherSide(side)
    const event = {
      eventId: ++this.#lastEventId,
      kind,
      player,
      side,
      period: this.#period,
      secondsLeft: this.#clock.inIntermission ? 0 : this.#clock.secondsRemaining,
      situationCode: penaltyShot ? PENALTY_SHOT_CODES[side] : toSituationCode(this.#ice),
      goalie: this.#ice[defending].emptyNet ? null : this.#inNet[defending],
      shotType: 'wrist',
    }
    this.#events.push(event)
    this.amend(event, options)
    return event
  }

  #dressedFor(player) {
    return SIDES.find((side) => this.#dressed[side].includes(player))
  }

  #sideOf(team) {
    const side = SIDES.find((each) => this.#teams[each].abbrev === team)
    if (!side) throw new Error(`${team} is not playing in game ${this.id}`)
    return side
  }
}
