import { LONGEST_DELAY } from '#rules'

import { createHistory } from './history.js'
import { watchStartUp } from './startUp.js'

const MOMENT = 'moment'

/** The reader's past: a numbered snapshot for each change, as far back as the longest delay. */
export function createMoments() {
  const isStartingUp = watchStartUp()
  let history = createHistory()
  const outdatings = new Map()
  const at = (delay) => history.get(MOMENT, delay)

  function noteOutdated(key, number) {
    const oldest = at(LONGEST_DELAY).number
    const numbers = outdatings.get(key) ?? []
    numbers.push(number)
    while (numbers[1] <= oldest) numbers.shift()
    outdatings.set(key, numbers)
  }

  return {
    at,
    since: (delay) => history.since(MOMENT, delay),

    add(snapshot, { keys, isSeasonChanged }) {
      const last = at(0)
      const number = (last?.number ?? 0) + 1
      const seasonNumber = isSeasonChanged ? number : last.seasonNumber
      if (last && isStartingUp(last.snapshot, snapshot)) history = createHistory()
      history.set(MOMENT, { snapshot, number, seasonNumber })
      for (const key of keys) noteOutdated(key, number)
    },

    /** The change that had last outdated `key` by that moment. One version is one reply. */
    versionOf(key, { number, seasonNumber }) {
      const own = outdatings.get(key)?.findLast((outdated) => outdated <= number) ?? 0
      return Math.max(own, seasonNumber)
    },
  }
}
