import { LONGEST_DELAY } from '#rules'

// The monotonic clock, so that setting the machine's clock cannot let a goal out early.
const secondsAgo = (delay) => performance.now() - delay * 1000

/** Where `delay` ago falls among `versions`. With less history than that, it is the oldest. */
function placeOf(versions, delay) {
  const moment = secondsAgo(delay)
  let [low, high] = [0, versions.length - 1]
  while (low < high) {
    const middle = Math.ceil((low + high) / 2)
    if (versions[middle].at <= moment) low = middle
    else high = middle - 1
  }
  return low
}

/** A map that remembers what each key held, as far back as the longest delay. */
export function createHistory() {
  const versionsByKey = new Map()
  // The versions that replaced another, oldest first.
  const replacements = new Set()

  function forgetUnreachable() {
    const horizon = secondsAgo(LONGEST_DELAY)
    for (const version of replacements) {
      if (version.at > horizon) return
      replacements.delete(version)
      versionsByKey.get(version.key).shift()
    }
  }

  return {
    keys: () => [...versionsByKey.keys()],

    set(key, value) {
      const version = { key, value, at: performance.now() }
      if (!versionsByKey.has(key)) versionsByKey.set(key, [])
      if (versionsByKey.get(key).push(version) > 1) replacements.add(version)
      forgetUnreachable()
    },

    /** What `key` held `delay` seconds ago. */
    get(key, delay = 0) {
      const versions = versionsByKey.get(key)
      return versions?.[placeOf(versions, delay)].value
    },

    /** All that `key` has held from `delay` seconds ago until now. */
    since(key, delay) {
      const versions = versionsByKey.get(key) ?? []
      return versions.slice(placeOf(versions, delay)).map(({ value }) => value)
    },
  }
}
