import { EventEmitter } from 'node:events'

import { composeCard } from './card.js'

/**
 * Turns each change into what fans see. It emits `change` with the keys of the replies that are
 * out of date, whether the whole season's are, and the pushes to send.
 */
export function createPublisher({ slate, season, board, lineups }) {
  const events = new EventEmitter()

  const keysOf = ({ header: { id, date } }) => [
    `game/${id}`,
    `lineup/${id}`,
    `preview/${id}`,
    `day/${date}`,
  ]
  const playerKeysOf = ({ record }) =>
    record.players.flatMap(({ id }) => [`stats/${id}`, `log/${id}`])

  function post(trackers, { keys = [], isSeasonChanged = false } = {}) {
    const cards = trackers.map((tracker) => composeCard(tracker, { view: season.view(), lineups }))
    const pushes = board.post(cards, slate.tracker)
    const stale = [...keys, ...trackers.flatMap(keysOf), 'day/today', 'leaders']
    events.emit('change', { keys: stale, isSeasonChanged, pushes })
  }

  function postSeason(keys = []) {
    season.refresh()
    const days = slate.dates().map((date) => `day/${date}`)
    post(slate.trackers(), { keys: [...keys, ...days], isSeasonChanged: true })
  }

  /** Stores what is new, and returns the trackers whose players' figures have changed. */
  function keepReadings(trackers, isNewReading) {
    return trackers.filter((tracker) => {
      const hasEndChanged = tracker.settleEnd(Date.now())
      if (!hasEndChanged && !isNewReading) return false
      const { record, readAt, endedAt } = tracker
      season.keep({ record, readAt, endedAt })
      return hasEndChanged || endedAt !== null
    })
  }

  // A game goes into its players' figures in the same step that shows it as final.
  function settle(trackers, { isNewReading, isViewStale, keys }) {
    const counted = keepReadings(trackers, isNewReading)
    if (counted.length > 0 || isViewStale) postSeason(counted.flatMap(playerKeysOf))
    else post(trackers, { keys })
  }

  return {
    events,

    dayRead(date, { hasChanged }) {
      const isViewStale = slate.turnOver(Date.now()) || hasChanged
      settle(slate.trackersOn(date), { isViewStale, keys: [`day/${date}`] })
    },

    changeGame(tracker, change) {
      if (slate.tracker(tracker.header.id) !== tracker) return
      const before = tracker.record
      change()
      const isNewReading = tracker.record !== before
      // A call-up, or a man traded today, must be known as such by the time his row can be tapped.
      const isNewcomer = ({ id, teamId }) => season.view().players.get(id)?.teamId !== teamId
      const isViewStale = isNewReading && tracker.record.players.some(isNewcomer)
      settle([tracker], { isNewReading, isViewStale })
    },

    tick(now) {
      if (slate.turnOver(now) || season.isRefreshDue(now)) postSeason()
      events.emit('change', { keys: ['health', 'meta'], isSeasonChanged: false, pushes: [] })
    },

    postSeason,
  }
}
