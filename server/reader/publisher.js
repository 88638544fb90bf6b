import { EventEmitter } from 'node:events'

import { composeCard } from '../cards/card.js'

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
  function store(trackers, isNewReading) {
    return trackers.filter((tracker) => {
      const hasEndChanged = tracker.settleEnd(Date.now())
      if (!hasEndChanged && !isNewReading) return false
      const { record, readAt, endedAt } = tracker
      season.keep({ record, readAt, endedAt })
      return hasEndChanged || endedAt !== null
    })
  }

  // A game goes into its players' figures in the same step that shows it as final.
  function settle(trackers, { isNewReading, isSlateChanged, keys }) {
    const counted = store(trackers, isNewReading)
    if (counted.length > 0 || isSlateChanged) postSeason(counted.flatMap(playerKeysOf))
    else post(trackers, { keys })
  }

  return {
    events,

    changeDay(date, change) {
      const outline = () =>
        slate.day(date) &&
        slate
          .headersOn(date)
          .map((game) => game.id + game.state)
          .join()
      const before = outline()
      change()
      const isSlateChanged = slate.turnOver(Date.now()) || outline() !== before
      settle(slate.trackersOn(date), { isSlateChanged, keys: [`day/${date}`] })
    },

    changeGame(tracker, change) {
      if (slate.tracker(tracker.header.id) !== tracker) return
      const before = tracker.record
      change()
      const isNewReading = tracker.record !== before
      // A call-up must be a known player by the time that his row can be tapped.
      const isSlateChanged = Boolean(
        tracker.record?.players.some(({ id }) => !season.view().players.has(id)),
      )
      settle([tracker], { isNewReading, isSlateChanged })
    },

    tick(now) {
      if (slate.turnOver(now) || season.isRefreshDue(now)) postSeason()
      events.emit('change', { keys: ['health', 'meta'], isSeasonChanged: false, pushes: [] })
    },

    postSeason,
  }
}
