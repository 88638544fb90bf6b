import { descending } from '#rules'

// However much urgent work there is, other work gets a turn after this many.
const MOST_URGENT_IN_A_ROW = 4

/**
 * Hands out turns within the `allowance`, by rank and then in order of asking. Urgent work may use
 * its burst. Other work is evenly spaced, and leaves the whole burst for the next edition.
 */
export function createQueue({ allowance, signal }) {
  const waiting = []
  let bucket = { turns: allowance.burst(), at: performance.now() }
  let background = { lastTurnAt: -Infinity, passedOver: 0 }
  let editionAt = null
  let unanswered = 0
  let timer

  const gap = () => 1000 / allowance.rate()
  const timeOfHaving = (turns) => bucket.at + (turns - bucket.turns) * gap()
  const isBackgroundOwed = () => background.passedOver >= MOST_URGENT_IN_A_ROW

  // Requests held up on the way arrive together, so with the bucket they make two bursts at most.
  const capacity = () => Math.min(allowance.burst(), 2 * allowance.burst() - unanswered)

  function refill(now) {
    bucket = { turns: Math.min(capacity(), bucket.turns + (now - bucket.at) / gap()), at: now }
  }

  function endTurn() {
    refill(performance.now())
    unanswered -= 1
    advance()
  }

  function timeFor({ isUrgent }, now) {
    if (capacity() < 1) return Infinity
    if (isUrgent) return timeOfHaving(1)
    const refilledAt = Math.max(now, timeOfHaving(allowance.burst())) + gap()
    if (editionAt !== null && refilledAt > editionAt && !isBackgroundOwed()) return Infinity
    return Math.max(timeOfHaving(1), background.lastTurnAt + gap())
  }

  // Editions leave lulls for the background. Polling leaves none, so there it goes ahead when owed.
  function nextInLine(now) {
    const owed =
      editionAt === null && isBackgroundOwed() && waiting.find(({ isUrgent }) => !isUrgent)
    return owed && timeFor(owed, now) <= now ? owed : waiting[0]
  }

  function grant(request, now) {
    waiting.splice(waiting.indexOf(request), 1)
    refill(now)
    bucket.turns -= 1
    unanswered += 1
    if (!request.isUrgent) background = { lastTurnAt: now, passedOver: 0 }
    else if (waiting.some((other) => !other.isUrgent)) background.passedOver += 1
    request.resolve(endTurn)
  }

  function advance() {
    clearTimeout(timer)
    while (waiting.length > 0 && !signal.aborted) {
      const now = performance.now()
      const next = nextInLine(now)
      const wait = Math.max(allowance.pausedUntil(), timeFor(next, now)) - now
      if (wait === Infinity) return
      if (wait > 0) {
        timer = setTimeout(advance, Math.ceil(wait))
        return
      }
      grant(next, now)
    }
  }
  signal.addEventListener('abort', advance)

  return {
    gap,

    /** Resolves to a function to call once the request has been answered, or has failed. */
    turn: ({ rank, isUrgent }) =>
      new Promise((resolve) => {
        waiting.push({ rank, isUrgent, resolve })
        waiting.sort(descending((request) => request.rank))
        // Requests made in one breath are ranked together.
        queueMicrotask(advance)
      }),

    /** Says when the burst is next needed, on the clock of `performance.now`, or null for never. */
    keepBurstFor(time) {
      if (time === editionAt) return
      editionAt = time
      queueMicrotask(advance)
    },
  }
}
