import { EMPTY_BADGE_MEMORY, badgesFor, hasStarted, isInProgress, observeSituation } from '#rules'

import { estimateEnd, isRecheckDue } from '../season/rechecks.js'
import { addsUp, createChase } from './chase.js'
import { createSetbackGuard, progressOf } from './setback.js'

// One failed read is routine, and is not worth telling a fan about.
const FAILURES_WORTH_SHOWING = 2

const isProvisional = (play) => play.playerId === null || play.isShotAssumed

/** One game of the slate: its latest believable header and plays, and when to read more. */
export class Tracker {
  #pace
  #chase
  #headerGuard
  #playsGuard
  #badgeMemory = EMPTY_BADGE_MEMORY
  #playsAskedAt
  #failures = 0
  #wasSeenUnfinished = false

  /** `stored` is the game as the store last had it, if at all. */
  constructor(header, confirmedAt, { stored, pace }) {
    this.#pace = pace
    this.#chase = createChase(pace)
    this.#headerGuard = createSetbackGuard(pace.setback)
    this.#playsGuard = createSetbackGuard(pace.setback)
    this.record = stored?.record ?? null
    this.readAt = this.#playsAskedAt = stored?.readAt ?? -Infinity
    this.endedAt = stored?.endedAt ?? null
    this.header = header
    this.#chase.noteHeader(header, Date.now(), { needsReading: !this.#isSettled() })
    this.offerHeader(header, confirmedAt)
  }

  offerHeader(header, confirmedAt) {
    const isSetback = header.state !== 'postponed' && progressOf(header) < progressOf(this.header)
    if (!this.#headerGuard.admits(isSetback, confirmedAt)) return
    this.header = header
    this.confirmedAt = confirmedAt
    this.#wasSeenUnfinished ||= header.state !== 'final'
    this.#badgeMemory = observeSituation(this.#badgeMemory, header, confirmedAt)
    this.#chase.noteHeader(header, Date.now(), { needsReading: true })
  }

  offerRecord(record, askedAt) {
    this.#playsAskedAt = askedAt
    this.#failures = 0
    if (!this.#playsGuard.admits(this.#isSetback(record), askedAt)) return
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

  /** Why the plays should be read now, or null. */
  playsDue(now) {
    if (!hasStarted(this.header)) return null
    const pace = this.#pace
    const waited = now - this.#playsAskedAt
    if (this.#playsAskedAt < this.#chase.changedAt() || this.record === null) {
      return this.#wasSeenUnfinished ? 'changed' : 'routine'
    }
    if (this.#playsGuard.isDoubting() && waited >= pace.setbackRetry) return 'gentle'
    const isSettled = this.#isSettled()
    if (!isSettled && this.#chase.isOn(now)) {
      return this.#chase.retryDue(this.record.plays, this.#playsAskedAt, now)
    }
    const isFresh = now - this.#chase.changedAt() < pace.firstRecheck
    if (isInProgress(this.header) || this.endedAt === null || (!isSettled && isFresh)) {
      return waited >= pace.playsRoutine ? 'routine' : null
    }
    return waited >= pace.setbackRetry && isRecheckDue(this, now, pace) ? 'routine' : null
  }

  get isHeaderInDoubt() {
    return this.#headerGuard.isDoubting()
  }

  /** Final on the scoreboard, with its last plays still on their way. */
  get isAwaitingLastPlays() {
    return this.#wasSeenUnfinished && this.endedAt === null && this.#chase.isOn(Date.now())
  }

  get arePlaysDelayed() {
    const isBehind = this.#failures >= FAILURES_WORTH_SHOWING && this.endedAt === null
    return hasStarted(this.header) && (this.record === null || isBehind)
  }

  get badges() {
    return badgesFor(this.#badgeMemory, this.header, this.record?.plays ?? [])
  }

  #isSetback({ header, players, plays }) {
    if (this.record === null) return false
    const reached = Math.min(progressOf(this.record.header), progressOf(this.header))
    const hasLostPlays = plays.length < this.record.plays.length / 2 && !addsUp(this.header, plays)
    const hasLostPlayers = players.length < this.record.players.length / 2
    return progressOf(header) < reached || hasLostPlays || hasLostPlayers
  }

  #isSettled() {
    if (this.record === null) return false
    const { header, plays } = this.record
    const isAsFinal = this.header.state !== 'final' || header.state === 'final'
    return isAsFinal && addsUp(this.header, plays) && !plays.some(isProvisional)
  }

  #hasLastPlays(now) {
    if (this.record === null) return false
    const { header, plays } = this.record
    if (addsUp(this.header, plays)) return true
    return header.state === 'final' && (addsUp(header, plays) || !this.#chase.isOn(now))
  }
}
