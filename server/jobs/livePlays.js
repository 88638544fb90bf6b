import { isInProgress } from '#rules'

import { playByPlay } from '../sources/league/index.js'
import { PRIORITY } from './priorities.js'

// With no editions to wait for, a game whose plays trail takes at most one turn in this many.
const TURNS_PER_POLL = 6

/** Reads the plays of the slate's games: once an edition while there is news, and else in turn. */
export function readLivePlays({ readsOf, league, slate, publisher, pace }) {
  const reads = readsOf('plays', { isLive: true })
  const { editions } = league

  function isDue(reason, copy) {
    if (copy === null) return true
    if (!editions.isSuperseded(copy)) return false
    const waited = performance.now() - copy.sentAt
    if (reason === 'open' || reason === 'recheck') {
      return waited >= pace.playsTurn || editions.isBehindBy(copy, pace.playsTurn)
    }
    const isPolled = reason === 'trailing' && !editions.areSeen()
    return !isPolled || waited >= Math.max(pace.playsPoll, league.gap() * TURNS_PER_POLL)
  }

  function priorityOf({ header, isAwaitingLastPlays }, reason) {
    if (reason === 'recheck') return PRIORITY.recheck
    const isTonights = isInProgress(header) || isAwaitingLastPlays || header.date === slate.today()
    return isTonights ? PRIORITY.livePlays : PRIORITY.tonightsForm
  }

  function read({ tracker, reason }) {
    const gameId = tracker.header.id
    reads.attempt(gameId, {
      endpoint: playByPlay,
      args: { gameId },
      priority: priorityOf(tracker, reason),
      onRead: (record, { askedAt }) =>
        publisher.changeGame(tracker, () => tracker.offerRecord(record, askedAt)),
      onFail: () => publisher.changeGame(tracker, () => tracker.noteFailedRead()),
    })
  }

  return (now) => {
    reads.retain(slate.tracker)
    const due = slate
      .trackers()
      .map((tracker) => ({ tracker, reason: tracker.playsWanted.reason(now) }))
      .filter(({ tracker, reason }) => reason && isDue(reason, reads.copyOf(tracker.header.id)))
    // News goes first. A turn that is left waiting is then ahead of the next edition's news.
    due.filter(({ reason }) => reason !== 'open').forEach(read)
    due.filter(({ reason }) => reason === 'open').forEach(read)
  }
}
