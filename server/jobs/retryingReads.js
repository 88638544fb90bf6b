// After this many different subjects fail in a row, the trouble is the source's and not theirs.
const FAILURES_OF_AN_OUTAGE = 4

const UNTRIED = { attempt: null, attempts: 0, newestRead: 0, failures: 0, retryAt: 0 }

/**
 * Runs the reads of one source: one at a time for each subject, with backoff after a failure.
 * A live source asks again beside a slow reply; any other also rests as a whole in an outage.
 */
export function createChores(source, { league, faults, pace, signal }, { isLive, atOnce }) {
  const subjects = new Map()
  const failedInARow = new Set()
  let rests = 0
  let restUntil = 0
  let running = 0

  const backoff = (failures) =>
    Math.min(pace.firstRetry * 2 ** (failures - 1), isLive ? pace.lastLiveRetry : pace.lastRetry)

  function fail(subject, state, error) {
    state.failures += 1
    state.retryAt = Date.now() + backoff(state.failures)
    failedInARow.add(subject)
    if (!isLive && failedInARow.size >= FAILURES_OF_AN_OUTAGE && Date.now() >= restUntil) {
      rests += 1
      restUntil = Date.now() + backoff(rests)
    }
    faults.of(source).report(subject, error.message)
  }

  async function run(subject, state, { endpoint, args, priority, onRead, onFail }) {
    const attempt = { number: (state.attempts += 1), sentAt: Infinity }
    const isOvertaken = () => signal.aborted || attempt.number < state.newestRead
    const onSent = () => (attempt.sentAt = Date.now())
    state.attempt = attempt
    running += 1
    try {
      const result = await league.read(endpoint, args, { priority, onSent })
      if (isOvertaken()) return
      state.newestRead = attempt.number
      onRead(result, attempt.sentAt)
      Object.assign(state, { failures: 0, retryAt: 0 })
      failedInARow.clear()
      rests = 0
      faults.of(source).clear(subject)
    } catch (error) {
      if (isOvertaken()) return
      fail(subject, state, error)
      onFail?.()
    } finally {
      running -= 1
      if (state.attempt === attempt) state.attempt = null
    }
  }

  const hasRoom = () => running < (atOnce ?? Infinity) && Date.now() >= restUntil

  return {
    hasRoom,
    /** Callers try the least-failed first, so that broken subjects cannot hold up the rest. */
    failuresOf: (subject) => subjects.get(subject)?.failures ?? 0,

    /** Starts the read and returns its promise, unless the subject is busy or backing off. */
    attempt(subject, read) {
      if (!subjects.has(subject)) subjects.set(subject, { ...UNTRIED })
      const state = subjects.get(subject)
      const now = Date.now()
      const isOverdue = isLive && now - state.attempt?.sentAt >= pace.patience
      const isFree = (state.attempt === null || isOverdue) && now >= state.retryAt
      return isFree && hasRoom() ? run(subject, state, read) : null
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
