import { isDeepStrictEqual } from 'node:util'

import { updatePlayerGames } from './playerGames.js'
import { createRevisions } from './revisions.js'
import { composeSlateCards } from './slateCards.js'

/** The slate as plain data, which is all that the season is told of it. */
function outlineOf(slate) {
  const readDates = slate.dates().filter(slate.day)
  const toEntry = ({ header, record, isAwaitingLastPlays }) => [
    header.id,
    { header, players: record?.players ?? [], isAwaitingLastPlays },
  ]
  return {
    today: slate.today(),
    dates: slate.dates(),
    days: new Map(readDates.map((date) => [date, slate.headersOn(date)])),
    nextDate: slate.nextDate(),
    games: new Map(slate.trackers().map(toEntry)),
  }
}

const standingsPushes = (before, after) =>
  isDeepStrictEqual(before?.table, after.table)
    ? []
    : [{ room: 'games', event: 'standings:update', payload: {} }]

/**
 * Where tonight and the season meet. Each change is kept, composed into cards and numbered, and
 * `onChange(snapshot, pushes)` gets the result. A snapshot is all that replies are made from. It
 * never changes, so an older one gives the replies of its own moment.
 */
export function createPublisher({
  slate,
  season,
  lineups,
  storedGame,
  status,
  faults,
  pace,
  lastRevision,
  onChange,
}) {
  const number = createRevisions(pace, lastRevision.get())
  let snapshot = { cards: new Map(), playerGames: new Map(), archive: { storedGame, lineups } }

  function announce(changes, pushes) {
    snapshot = { ...snapshot, ...changes, status: status() }
    lastRevision.note(snapshot)
    onChange(snapshot, pushes)
  }

  function keep(tracker, recordBefore) {
    const hasEndChanged = tracker.settleEnd(Date.now())
    const { record, readAt, endedAt } = tracker
    if (!hasEndChanged && record === recordBefore) return
    season.keep({ record, readAt, endedAt })
    // A game goes into its players' figures in the same step that shows it as final. And a
    // call-up, or a man traded today, must be known as such by the time his row can be tapped.
    const isNewcomer = ({ id, teamId }) => season.current().players.get(id)?.teamId !== teamId
    if (hasEndChanged || endedAt !== null || record.players.some(isNewcomer)) season.touch()
  }

  function publishCards(trackers) {
    const composed = composeSlateCards(trackers, {
      slate,
      season: season.current(),
      lineups,
      shown: snapshot.cards,
      faults: faults.of('cards'),
    })
    const { pushes, ...numbered } = number(composed, {
      isOnSlate: slate.tracker,
      today: slate.today(),
    })
    const changes = { ...numbered, season: season.current() }
    const followed = updatePlayerGames(snapshot, changes)
    pushes.push(...followed.pushes, ...standingsPushes(snapshot.season, changes.season))
    announce({ ...changes, playerGames: followed.playerGames }, pushes)
  }

  function publishAll() {
    season.refresh(outlineOf(slate))
    publishCards(slate.trackers())
  }

  function publish(trackers) {
    if (season.isRefreshDue(Date.now())) publishAll()
    else publishCards(trackers)
  }

  return {
    publishAll,

    dayRead(date, { hasChanged }) {
      if (slate.turnOver(Date.now()) || hasChanged) season.touch()
      for (const tracker of slate.trackersOn(date)) keep(tracker, tracker.record)
      publish(slate.trackersOn(date))
    },

    changeGame(tracker, change) {
      if (slate.tracker(tracker.header.id) !== tracker) return
      const recordBefore = tracker.record
      change()
      keep(tracker, recordBefore)
      publish([tracker])
    },

    tick(now) {
      if (slate.turnOver(now) || season.isRefreshDue(now)) publishAll()
      else if (!isDeepStrictEqual(status(), snapshot.status)) announce({}, [])
    },
  }
}
