import { isInProgress } from '#rules'

import { createDoubt, judgeVanished } from '../belief.js'
import { addDays, gameDayAt } from '../gameDay.js'
import { Tracker } from './tracker.js'

const outlineOf = (games) => games.map(({ id, state }) => id + state).join()

/** Yesterday, today and tomorrow as the league's scoreboard has them, with a tracker a game. */
export function createSlate({ store, pace }) {
  const days = store.snapshots('score')
  const trackers = new Map()
  const doubts = new Map()
  const storedDays = new WeakSet(days.values())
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

  function dropVanished(date, listedIds, now) {
    const vanished = headersOn(date).filter(({ id }) => !listedIds.has(id))
    if (!doubts.has(date)) doubts.set(date, createDoubt(pace.doubt))
    const verdict = judgeVanished(vanished, { isDayEmpty: listedIds.size === 0 })
    if (!doubts.get(date).admits(verdict, now)) return
    for (const { id } of vanished) trackers.delete(id)
  }

  /** Moves to the right game day, and says if that is a new one. */
  function turnOver(now) {
    const next = gameDayAt(now, (date) => headersOn(date).some(isInProgress))
    const hasTurned = next !== today
    today = next
    for (const date of days.keys().filter((date) => date < dates()[0])) {
      headersOn(date).forEach(({ id }) => trackers.delete(id))
      doubts.delete(date)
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
    /** Whether the day has been read since this start, and is not just the store's copy. */
    isRead: (date) => days.get(date) !== undefined && !storedDays.has(days.get(date)),
    headersOn,
    trackersOn,
    tracker: (gameId) => trackers.get(gameId),
    trackers: () => [...trackers.values()],
    turnOver,

    /** The league's word on the first game day after tomorrow. */
    nextDate: () => days.get(dates()[2])?.nextDate ?? days.get(today)?.nextDate ?? null,

    /** Whether the day's last reply may not be the last word. */
    isUnsettled: (date, now) =>
      now - days.get(date)?.changedAt < pace.settling ||
      Boolean(doubts.get(date)?.isOpen()) ||
      trackersOn(date).some((tracker) => tracker.isHeaderInDoubt),

    /** Says whether the day's games, or their states, have changed. */
    applyScore(date, { games, unreadable, nextDate }, { askedAt, readAt }) {
      const before = days.get(date)
      games.forEach((header) => track(header, readAt))
      dropVanished(date, new Set([...games, ...unreadable].map(({ id }) => id)), readAt)
      const hasChanged = !before || outlineOf(before.games) !== outlineOf(headersOn(date))
      const isNews = (before && hasChanged) || unreadable.length > 0
      const changedAt = isNews ? askedAt : before?.changedAt
      days.set(date, { games: headersOn(date), nextDate, askedAt, readAt, changedAt })
      return hasChanged
    },
  }
}
