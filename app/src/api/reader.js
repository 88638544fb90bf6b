import {
  requestFailed,
  requestLagged,
  requestSucceeded,
  resourceKey,
  selectDelay,
  selectIsSocketUp,
  selectServerNow,
} from '../redux'
import { describeFailure } from './client'
import { backoff, CATCH_UP_MS } from './pace'
import { RESOURCES } from './resources'

/**
 * Reads one resource and knows when it is next due. Its requests never overlap. Times are
 * `performance.now()`, which a change to the phone's clock does not move.
 */
export function createReader({ kind, id, store, client, onSettled }) {
  const key = resourceKey(kind, id)
  const resource = RESOURCES[kind]
  const lastDates = new Map()
  let isReading = false
  let isExpired = true
  let failures = 0
  let wasUnanswered = false
  let behindSince = null
  let last = null

  const stampNow = () => resource.stamp?.(store.getState(), id)

  function dueAt() {
    if (isReading) return Infinity
    if (isExpired || stampNow() !== last.stamp) return 0
    if (failures > 0) return last.endedAt + backoff(failures)

    const state = store.getState()
    const isBehind = resource.select(state, id) === undefined || resource.isBehind?.(state, id)
    behindSince = isBehind ? (behindSince ?? performance.now()) : null
    if (isBehind) {
      const pushWait = selectIsSocketUp(state) ? CATCH_UP_MS : 0
      return Math.max(behindSince + pushWait, last.endedAt + CATCH_UP_MS)
    }
    return last.startedAt + resource.interval(state, id, last.serverTime)
  }

  async function fetchAndStore() {
    const delay = selectDelay(store.getState())
    let serverTime
    async function get(path) {
      const { data, headers } = await client.get(path, { params: { delay: delay || null } })
      // After a 304, iOS may hand back its cached reply with the old date.
      if (headers.date !== lastDates.get(path)) serverTime = Date.parse(headers.date)
      lastDates.set(path, headers.date)
      return data
    }
    const received = await resource.read(get, id)
    // What was on its way when the fan changed his delay is of the wrong moment.
    if (delay === selectDelay(store.getState())) store.dispatch(received)
    failures = 0
    wasUnanswered = false
    store.dispatch(requestSucceeded({ key, stamp: last.stamp, now: Date.now(), serverTime }))
  }

  function reportLag() {
    const state = store.getState()
    const isHeld = resource.select(state, id) !== undefined
    if (isHeld && resource.isBehind?.(state, id)) store.dispatch(requestLagged(key))
  }

  async function read() {
    isReading = true
    isExpired = false
    behindSince = null
    last = { stamp: stampNow(), startedAt: performance.now() }
    const lagTimer = setTimeout(reportLag, CATCH_UP_MS)
    try {
      await fetchAndStore()
    } catch (error) {
      const failure = describeFailure(error)
      failures += 1
      wasUnanswered = failure.cause !== 'refused'
      store.dispatch(requestFailed({ key, ...failure }))
    }
    clearTimeout(lagTimer)
    last = { ...last, endedAt: performance.now(), serverTime: selectServerNow(store.getState()) }
    isReading = false
    onSettled()
  }

  return {
    room: resource.room?.(id),
    dueAt,
    read,
    hasFailed: () => failures > 0,
    wasUnanswered: () => wasUnanswered,
    expire() {
      isExpired = true
    },
  }
}
