const SLOWDOWN_STEP = 1.5
const MOST_SLOWDOWN = 4
const SLOWDOWN_LASTS_MS = 5 * 60_000

const rankOf = ({ priority }) => (typeof priority === 'function' ? priority() : priority)

/**
 * Hands out evenly spaced turns, the highest priority first. A priority may be a function, for a
 * request whose urgency changes while it waits.
 */
export function createQueue({ rate, signal }) {
  const waiting = new Set()
  let slowdown = 1
  let pausedUntil = -Infinity
  let lastTurnAt = -Infinity
  let timer = null

  const isSlowed = () => performance.now() < pausedUntil + SLOWDOWN_LASTS_MS
  const gap = () => (1000 / rate) * (isSlowed() ? slowdown : 1)

  function advance() {
    clearTimeout(timer)
    if (waiting.size === 0 || signal.aborted) return
    const wait = Math.max(pausedUntil, lastTurnAt + gap()) - performance.now()
    if (wait > 0) {
      timer = setTimeout(advance, wait)
      return
    }
    const next = [...waiting].reduce((best, other) => (rankOf(other) > rankOf(best) ? other : best))
    waiting.delete(next)
    lastTurnAt = performance.now()
    next.grant()
    advance()
  }
  signal.addEventListener('abort', advance)

  return {
    gap,

    turn: (priority) =>
      new Promise((grant) => {
        waiting.add({ priority, grant })
        advance()
      }),

    /** After a 429: nothing is sent for `ms`, and the pace is slower for a while. */
    backOff(ms) {
      const isNewRefusal = performance.now() >= pausedUntil
      if (isNewRefusal) {
        slowdown = Math.min(MOST_SLOWDOWN, (isSlowed() ? slowdown : 1) * SLOWDOWN_STEP)
      }
      pausedUntil = Math.max(pausedUntil, performance.now() + ms)
    },
  }
}
