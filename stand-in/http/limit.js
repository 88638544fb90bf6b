/** A bucket of `burst` requests that refills at `rate` a second. Emptying it brings a block. */
export function createLimit({ second, rate = 1, burst = 25, blockSeconds = 60 }) {
  let left = burst
  let countedAt = -Infinity
  let blockedUntil = -Infinity

  return {
    /** Counts a request, and gives the seconds for which it is blocked, or 0. */
    secondsBlocked(time) {
      if (time < blockedUntil) return Math.ceil((blockedUntil - time) / second)
      left = Math.min(burst, left + ((time - countedAt) / second) * rate)
      countedAt = time
      if (left < 1) {
        blockedUntil = time + blockSeconds * second
        return blockSeconds
      }
      left -= 1
      return 0
    },
  }
}
