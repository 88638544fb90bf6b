// Two bursts, one on each side of a restart, still fit in the 25 that the league seems to allow.
const BURST = 12
const SHARE_AFTER_A_REFUSAL = 0.6
const LEAST_SHARE = 0.2
const RECOVERY = 1.25
const DEFAULT_PAUSE_SECONDS = 60
const LONGEST_PAUSE_SECONDS = 3600

const clamp = (value, most) => Math.min(Math.max(value, 0), most)

/**
 * How much the league lets us ask: `ceiling` requests a second, or the share of it that its 429s
 * have taught us. `memory` is a map that outlives a restart.
 */
export function createAllowance({ ceiling, memory, pace }) {
  const kept = memory.get('allowance') ?? { pauseMs: 0, changedAt: 0 }
  // A new LEAGUE_RATE is the operator's word, and replaces what was learned under the old one.
  let share = kept.ceiling === ceiling ? kept.share : 1
  let pausedUntil =
    performance.now() + clamp(kept.changedAt + kept.pauseMs - Date.now(), kept.pauseMs)

  function learn(newShare, pauseMs) {
    share = newShare
    memory.set('allowance', { ceiling, share, pauseMs, changedAt: Date.now() })
  }

  return {
    rate: () => ceiling * share,
    burst: () => BURST * share,
    pausedUntil: () => pausedUntil,

    /** `seconds` is NaN if the league did not say how long to stay away. */
    noteRefusal(seconds) {
      const asked = Number.isNaN(seconds) ? DEFAULT_PAUSE_SECONDS : seconds
      const pauseMs = clamp(asked, LONGEST_PAUSE_SECONDS) * pace.second
      // Requests that were side by side are refused together, and teach one lesson.
      if (performance.now() >= pausedUntil) {
        learn(Math.max(LEAST_SHARE, share * SHARE_AFTER_A_REFUSAL), pauseMs)
      }
      pausedUntil = Math.max(pausedUntil, performance.now() + Math.max(pauseMs, pace.second))
    },

    /** Takes a step back up, once a day at most. */
    tryFaster() {
      if (share === 1 || Date.now() - memory.get('allowance').changedAt < pace.daily) return
      learn(Math.min(1, share * RECOVERY), 0)
    },
  }
}
