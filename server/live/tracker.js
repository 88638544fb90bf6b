import {
  EMPTY_BADGE_MEMORY,
  addsUp,
  badgesFor,
  estimateEnd,
  hasStarted,
  noteScoring,
  observeSituation,
} from '#rules'

import { createChase } from './chase.js'
import { createSetbackGuard, isEarlier, isPoorer } from './setback.js'

// One failed read is routine, and is not worth telling a fan about.
const FAILURES_WORTH_SHOWING = 2

/** One game of the slate: its latest believable header and plays. */
export class Tracker {
  scoring = null
  #headerGuard
  #playsGuard
  #badgeMemory = EMPTY_BADGE_MEMORY
  #failures = 0
  #wasSeenUnfinished = false

  /** `stored` is the game as the store last had it, if at all. */
  constructor(header, confirmedAt, { stored, pace }) {
    this.#headerGuard = createSetbackGuard(pace.setback)
    this.#playsGuard = createSetbackGuard(pace.setback)
    this.header = header
    this.record = stored?.record ?? null
    this.readAt = stored?.readAt ?? -Infinity
    this.endedAt = stored?.endedAt ?? null
    this.chase = createChase(this, pace)
    this.offerHeader(header, confirmedAt)
  }

  offerHeader(header, confirmedAt) {
    if (!this.#headerGuard.admits(isEarlier(header, this.header), confirmedAt)) return
    this.scoring = noteScoring(this.scoring, this.header, header, Date.now())
    this.header = header
    this.confirmedAt = confirmedAt
    this.#wasSeenUnfinished ||= header.state !== 'final'
    this.#badgeMemory = observeSituation(this.#badgeMemory, header, confirmedAt)
    this.chase.noteHeader(header, Date.now())
  }

  offerRecord(record, askedAt) {
    this.chase.noteRead(askedAt)
    this.#failures = 0
    const isSetback = this.record !== null && isPoorer(record, this.record, this.header)
    if (!this.#playsGuard.admits(isSetback, askedAt)) return
    this.record = record
    this.readAt = askedAt
  }

  noteFailedRead() {
    this.#failures += 1
  }

  /** Decides whether the game now counts as finished, and says if that has changed. */
  settleEnd(now) {
    const wasEnded = this.endedAt !== null
    if (this.header.state !== 'final') this.endedAt = null
    else if (!wasEnded && this.#hasLastPlays(now)) {
      this.endedAt = this.#wasSeenUnfinished ? now : estimateEnd(this.header, now)
    }
    return wasEnded !== (this.endedAt !== null)
  }

  get isHeaderInDoubt() {
    return this.#headerGuard.isDoubting()
  }

  get arePlaysInDoubt() {
    return this.#playsGuard.isDoubting()
  }

  /** Final on the scoreboard, with its last plays still on their way. */
  get isAwaitingLastPlays() {
    return this.#wasSeenUnfinished && this.endedAt === null && this.chase.isOn(Date.now())
  }

  /** The puck has dropped and nobody has shot, so the first reading of the plays is not missed. */
  get isAwaitingFirstPlays() {
    const { state, homeSog, awaySog, homeScore, awayScore } = this.header
    const isBlank = state === 'live' && !(homeSog || awaySog || homeScore || awayScore)
    return isBlank && this.record === null && this.#failures < FAILURES_WORTH_SHOWING
  }

  get arePlaysDelayed() {
    if (this.isAwaitingFirstPlays) return false
    const isBehind = this.#failures >= FAILURES_WORTH_SHOWING && this.endedAt === null
    return hasStarted(this.header) && (this.record === null || isBehind)
  }

  get badges() {
    return badgesFor(this.#badgeMemory, this.header, this.record?.plays ?? [])
  }

  #hasLastPlays(now) {
    if (this.record === null) return false
    const { header, plays } = this.record
    if (addsUp(this.header, plays)) return true
    return header.state === 'final' && (addsUp(header, plays) || !this.chase.isOn(now))
  }
}
