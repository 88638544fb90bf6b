import {
  EMPTY_BADGE_MEMORY,
  addsUp,
  badgesFor,
  estimateEnd,
  hasStarted,
  noteScoring,
  observeSituation,
} from '#rules'

import {
  asListed,
  createDoubt,
  fallsShort,
  judgeHeader,
  judgeRecord,
  withKnownState,
  withSettledOwnGoals,
} from '../belief.js'
import { createPlaysWanted } from './playsWanted.js'

// One failed read is routine, and is not worth telling a fan about.
const FAILURES_WORTH_SHOWING = 2

/** One game of the slate: its latest believable header and plays. */
export class Tracker {
  scoring = null
  arePlaysTried = false
  #pace
  #headerDoubt
  #playsDoubt
  #badgeMemory = EMPTY_BADGE_MEMORY
  #failures = 0
  // The earliest header that the plays have yet to account for, and since when.
  #unmet = null
  #wasSeenUnfinished = false

  /** `stored` is the game as the store last had it, if at all. */
  constructor(header, confirmedAt, { stored, pace }) {
    this.#pace = pace
    this.#headerDoubt = createDoubt(pace.doubt)
    this.#playsDoubt = createDoubt(pace.doubt)
    this.header = header
    this.confirmedAt = confirmedAt
    this.record = stored?.record ?? null
    this.readAt = stored?.readAt ?? -Infinity
    this.endedAt = stored?.endedAt ?? null
    this.playsWanted = createPlaysWanted(this, pace)
    this.offerHeader(header, confirmedAt)
  }

  offerHeader(offered, confirmedAt) {
    const header = withKnownState(offered, this.header)
    if (!this.#headerDoubt.admits(judgeHeader(header, this.header), confirmedAt)) return
    const unwatchedMs = confirmedAt - this.confirmedAt
    this.scoring = noteScoring(this.scoring, this.header, header, Date.now(), unwatchedMs)
    this.header = header
    this.confirmedAt = confirmedAt
    this.#wasSeenUnfinished ||= header.state !== 'final'
    this.#badgeMemory = observeSituation(this.#badgeMemory, header, confirmedAt)
    this.playsWanted.noteHeader(header, Date.now())
    this.#noteMissingPlays()
  }

  offerRecord(offered, askedAt) {
    this.playsWanted.noteRead(askedAt)
    this.arePlaysTried = true
    this.#failures = 0
    const record = withSettledOwnGoals(asListed(offered, this.header), this.record)
    if (!this.#playsDoubt.admits(judgeRecord(record, this.record, this.header), askedAt)) return
    this.record = record
    this.readAt = askedAt
    this.#noteMissingPlays()
  }

  noteFailedRead() {
    this.arePlaysTried = true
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
    return this.#headerDoubt.isOpen()
  }

  get arePlaysInDoubt() {
    return this.#playsDoubt.isOpen()
  }

  /** Final on the scoreboard, with its last plays still on their way. */
  get isAwaitingLastPlays() {
    return (
      this.#wasSeenUnfinished &&
      this.endedAt === null &&
      this.playsWanted.isChangeRecent(Date.now())
    )
  }

  /** The puck has dropped and nobody has shot, so the first reading of the plays is not missed. */
  get isAwaitingFirstPlays() {
    const { state, homeSog, awaySog, homeScore, awayScore } = this.header
    const isBlank = state === 'live' && !(homeSog || awaySog || homeScore || awayScore)
    return isBlank && this.record === null && this.#failures < FAILURES_WORTH_SHOWING
  }

  get arePlaysDelayed() {
    if (this.isAwaitingFirstPlays) return false
    const isOverdue = Date.now() - this.#unmet?.since > this.#pace.playsOverdue
    const isBehind =
      (isOverdue || this.#failures >= FAILURES_WORTH_SHOWING) && this.endedAt === null
    return hasStarted(this.header) && (this.record === null || isBehind)
  }

  get badges() {
    return badgesFor(this.#badgeMemory, this.header, this.record?.shotsAndGoals ?? [])
  }

  #noteMissingPlays() {
    const { header, record } = this
    const shotsAndGoals = record?.shotsAndGoals ?? []
    if (!fallsShort(header, shotsAndGoals)) this.#unmet = null
    else if (!this.#unmet || !fallsShort(this.#unmet.header, shotsAndGoals)) {
      this.#unmet = { header, since: Date.now() }
    }
  }

  #hasLastPlays(now) {
    if (this.record === null) return false
    const { header, shotsAndGoals } = this.record
    if (addsUp(this.header, shotsAndGoals)) return true
    return (
      header.state === 'final' &&
      (addsUp(header, shotsAndGoals) || !this.playsWanted.isChangeRecent(now))
    )
  }
}
