import { setTimeout as sleep } from 'node:timers/promises'

import PQueue from 'p-queue'

const SLOWDOWN_STEP = 1.5
const MOST_SLOWDOWN = 4
const SLOWDOWN_LASTS_MS = 5 * 60_000

/** Hands out evenly spaced turns, the highest priority first. */
export function createQueue({ rate, signal }) {
  const turns = new PQueue({ concurrency: 1 })
  let slowdown = 1
  let pausedUntil = 0
  let resumeTimer

  const isSlowed = () => Date.now() < pausedUntil + SLOWDOWN_LASTS_MS
  const gap = () => (1000 / rate) * (isSlowed() ? slowdown : 1)
  const rest = () => sleep(Math.ceil(gap()), null, { signal }).catch(() => {})

  signal.addEventListener('abort', () => {
    turns.clear()
    clearTimeout(resumeTimer)
  })

  return {
    gap,

    turn: (priority) =>
      new Promise((grant) => {
        const takeTurn = () => {
          grant()
          return rest()
        }
        turns.add(takeTurn, { priority })
      }),

    /** After a 429: nothing is sent for `ms`, and the pace is slower for a while. */
    backOff(ms) {
      const isNewRefusal = Date.now() >= pausedUntil
      if (isNewRefusal) {
        slowdown = Math.min(MOST_SLOWDOWN, (isSlowed() ? slowdown : 1) * SLOWDOWN_STEP)
      }
      pausedUntil = Math.max(pausedUntil, Date.now() + ms)
      turns.pause()
      clearTimeout(resumeTimer)
      resumeTimer = setTimeout(() => turns.start(), pausedUntil - Date.now())
    },
  }
}
