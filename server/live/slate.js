import { hasStarted, isInProgress } from '#rules'

import { addDays, gameDayAt } from '../gameDay.js'
import { createSetbackGuard } from './setback.js'
import { Tracker } from './tracker.js'

/** Yesterday, today and tomorrow as the league's scoreboard has them, with a tracker a game. */
export function createSlate({ store, pace }) {
  const days = store.snapshots('score')
  const trackers = new Map()
  const vanishGuards = new Map()
  let today = gameDayAt(Date.now())

  const dates = () => [-1, 0, 1].map((offset) => addDays(today, offset))
  const trackersOn = (date) => [...trackers.values()].filter(({ header }) => header.date === date)
  const headersOn = (date) => trackersOn(date).map(({ header }) => header)

  function track(header, confirmedAt) {
    const tracker = trackers.get(header.id)
    const isOldListing = tracker?.header.date !== header.date && header.state === 'postponed'
    if (!tracker) {
      const stored = store.game(header.id)
      trackers.set(header.id, new Tracker(header, confirmedAt, { stored, pace }))
    } else if (!isOldListing) tracker.offerHeader(header, confirmedAt)
  }

  /** A game not yet begun may simply be dropped by the league. One under way may not. */
  function dropVanished(date, listedIds, now) {
    const vanished = headersOn(date).filter(({ id }) => !listedIds.has(id))
    if (!vanishGuards.has(date)) vanishGuards.set(date, createSetbackGuard(pace.setback))
    if (!vanishGuards.get(date).admits(vanished.some(hasStarted), now)) return
    for (const { id } of vanished) trackers.delete(id)
  }

  /** Moves to the right game day, and says if that is a new one. */
  function turnOver(now) {
    const byClock = gameDayAt(now)
    const dayBefore = addDays(byClock, -1)
    const next = headersOn(dayBefore).some(isInProgress) ? dayBefore : byClock
    const hasTurned = next !== today
    today = next
    for (const date of days.keys().filter((date) => date < dates()[0])) {
      headersOn(date).forEach(({ id }) => trackers.delete(id))
      vanishGuards.delete(date)
      days.delete(date)
    }
    return hasTurned
  }

  for (const { games, readAt } of days.values()) games.forEach((game) => track(game, readAt))
  turnOver(Date.now())

  return {
    today: () => today,
    dates,
    day: days.get,
    headersOn,
    trackersOn,
    tracker: (gameId) => trackers.get(gameId),
    trackers: () => [...trackers.values()],
    turnOver,

    /** The league's word on the first game day after tomorrow. */
    nextDate: () => days.get(dates()[2])?.nextDate ?? days.get(today)?.nextDate ?? null,

    isInDoubt: (date) =>
      Boolean(vanishGuards.get(date)?.isDoubting()) ||
      trackersOn(date).some((tracker) => tracker.isHeaderInDoubt),

    applyScore(date, { games, unreadable, nextDate }, readAt) {
      games.forEach((header) => track(header, readAt))
      dropVanished(date, new Set([...games, ...unreadable].map(({ id }) => id)), readAt)
      days.set(date, { games: headersOn(date), nextDate, readAt })
    },
  }
}
