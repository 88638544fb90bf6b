import { isOlderCopy } from '../belief.js'

// After this many different subjects fail in a row, the trouble is the source's and not theirs.
const FAILURES_OF_AN_OUTAGE = 4

const UNTRIED = {
  attempt: null,
  attempts: 0,
  newestRead: 0,
  copy: null,
  repeats: 0,
  failures: 0,
  retryAt: 0,
}

/**
 * Runs the reads of one source: one at a time for each subject, with backoff after a failure or a
 * copy already held. A live source asks again beside a slow reply. Any other waits for its copy to
 * expire, and rests as a whole in an outage.
 */
export function createRetryingReads(source, options) {
  const { league, faults, pace, signal, afterRead, isLive = false, atOnce = Infinity } = options
  const subjects = new Map()
  const failedInARow = new Set()
  let rests = 0
  let restUntil = 0
  let running = 0

  const stateOf = (subject) => subjects.get(subject) ?? UNTRIED
  const afterBackoff = (failures) =>
    performance.now() +
    Math.min(pace.firstRetry * 2 ** (failures - 1), isLive ? pace.lastLiveRetry : pace.lastRetry)

  function backOff(subject, state) {
    state.failures += 1
    state.retryAt = afterBackoff(state.failures)
    failedInARow.add(subject)
    if (!isLive && failedInARow.size >= FAILURES_OF_AN_OUTAGE && performance.now() >= restUntil) {
      rests += 1
      restUntil = afterBackoff(rests)
    }
  }

  /** Says whether the copy is fit to use. One repeat is a request a moment early, and costs no wait. */
  function noteCopy(state, copy) {
    const held = state.copy
    const isOlder = held !== null && isOlderCopy(copy, held)
    const isRepeat = isOlder || (copy.isCached && copy.madeAfter < held?.madeBy)
    state.repeats = isRepeat ? state.repeats + 1 : 0
    state.retryAt = state.repeats > 1 ? afterBackoff(state.repeats - 1) : 0
    if (!isOlder) state.copy = copy
    return !isOlder
  }

  async function run(subject, state, { endpoint, args, onRead, onFail, isExcused, ...request }) {
    const attempt = { number: (state.attempts += 1), overdueAt: Infinity }
    const isOvertaken = () => signal.aborted || attempt.number < state.newestRead
    const onSent = () =>
      Object.assign(attempt, { sentAt: Date.now(), overdueAt: performance.now() + pace.patience })
    let followUp
    state.attempt = attempt
    running += 1
    try {
      const { result, copy } = await league.read(endpoint, args, { ...request, onSent })
      if (isOvertaken() || !noteCopy(state, copy)) return
      state.newestRead = attempt.number
      onRead(result, { askedAt: attempt.sentAt, readAt: attempt.sentAt - copy.ageMs })
      state.failures = 0
      failedInARow.clear()
      rests = 0
      faults.of(source).clear(subject)
    } catch (error) {
      if (isOvertaken()) return
      backOff(subject, state)
      if (!isExcused?.(error)) faults.of(source).report(subject, error.message)
      followUp = onFail
    } finally {
      running -= 1
      if (state.attempt === attempt) state.attempt = null
      afterRead(followUp)
    }
  }

  const hasRoom = () => running < atOnce && performance.now() >= restUntil

  function holdsCurrentCopy(subject) {
    const { copy } = stateOf(subject)
    return Boolean(copy?.isCached) && performance.now() < copy.expiresBy
  }

  return {
    hasRoom,
    holdsCurrentCopy,
    copyOf: (subject) => stateOf(subject).copy,
    wasRepeated: (subject) => stateOf(subject).repeats > 0,
    /** Callers try the least-failed first, so that broken subjects cannot hold up the rest. */
    failuresOf: (subject) => stateOf(subject).failures,

    /**
     * Starts the read, unless the subject is busy or waiting. `onRead(result, { askedAt, readAt })`
     * may throw to refuse it. `readAt` is when the league made the copy, by its `age`. It only dates
     * the data: a next read timed from it could be due at once, for ever. A failure that
     * `isExcused(error)` is tried again like any other, but is no fault.
     */
    attempt(subject, read) {
      if (!subjects.has(subject)) subjects.set(subject, { ...UNTRIED })
      const state = subjects.get(subject)
      const now = performance.now()
      const isFree = isLive
        ? state.attempt === null || now >= state.attempt.overdueAt
        : state.attempt === null && !holdsCurrentCopy(subject)
      if (isFree && now >= state.retryAt && hasRoom()) run(subject, state, read)
    },

    /** Forgets the subjects that are no longer read, and their faults with them. */
    retain(isWanted) {
      for (const subject of subjects.keys()) {
        if (isWanted(subject)) continue
        subjects.delete(subject)
        faults.of(source).forget(subject)
      }
    },
  }
}
