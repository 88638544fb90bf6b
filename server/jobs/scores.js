import { isInProgress, untilStarts } from '#rules'

import { hasPassed } from '../pace.js'
import { score } from '../sources/league/index.js'
import { PRIORITY } from './priorities.js'

const NEAR_START_MS = 30 * 60_000
// A game this late is not merely late, and can wait for the slower reads.
const LATEST_START_MS = 6 * 3_600_000
// With no editions to wait for, two turns in three are left for the plays.
const TURNS_PER_POLL = 3

const isOnWithin = (ms, games, now) =>
  games.some(isInProgress) ||
  untilStarts(games, now).some((wait) => wait <= ms && wait > -LATEST_START_MS)

export const isGameNear = (games, now) => isOnWithin(NEAR_START_MS, games, now)

/** Keeps `/health` in step with the games that a reply listed but that could not be read. */
export function reportUnreadable(faults, subject, [first]) {
  if (first) faults.of('games').report(subject, `in ${first.id}, ${first.reason}`)
  else faults.of('games').clear(subject)
}

/** Reads the scoreboard of the slate's three days: at every edition while games are on. */
export function readScores(parts) {
  const { readsOf, wakeIn, league, slate, season, publisher, faults, pace, log } = parts
  const reads = readsOf('scores', { isLive: true })
  const unknownStates = new Set()
  let hint = parts.outageHint

  function nextEditionOf(date) {
    const copy = reads.copyOf(date)
    return copy && league.editions.nextAfter(copy, { isRepeat: reads.wasRepeated(date) })
  }

  function nextPollOf(date) {
    const interval = slate.headersOn(date).some(isInProgress) ? pace.scoreLive : pace.scoreUnsettled
    const askedAt = reads.copyOf(date)?.sentAt ?? -Infinity
    return askedAt + Math.max(interval, league.gap() * TURNS_PER_POLL)
  }

  function quietInterval(date, now) {
    const games = slate.headersOn(date)
    const isOddlyEmpty = games.length === 0 && season.calendar.day(date)?.games.length > 0
    if (isGameNear(games, now) || isOddlyEmpty) return pace.scoreNearStart
    const isGameDay = date === slate.today() && untilStarts(games, now).length > 0
    return isGameDay ? pace.scoreGameDay : pace.schedule
  }

  function reportOddities(date, { games, unreadable }) {
    const subject = ['yesterday', 'today', 'tomorrow'][slate.dates().indexOf(date)]
    const clockless = games
      .filter((game) => game.lacksClock)
      .map(({ id }) => ({ id, reason: 'clock is missing from a game under way' }))
    reportUnreadable(faults, subject, [...unreadable, ...clockless])
    for (const { id, unknownState } of games) {
      if (unknownState === null || unknownStates.has(unknownState)) continue
      unknownStates.add(unknownState)
      log.warn(`Game ${id} is in a state never seen before, ${unknownState}. Keeping its last one.`)
    }
  }

  function offerHint() {
    if (hint) log.warn(hint)
    hint = null
  }

  function apply(date, day, times) {
    hint = null
    if (!slate.dates().includes(date)) return
    reportOddities(date, day)
    publisher.dayRead(date, { hasChanged: slate.applyScore(date, day, times) })
  }

  const read = (date, request) =>
    reads.attempt(date, {
      ...request,
      endpoint: score,
      args: { date },
      onRead: (day, times) => apply(date, day, times),
      onFail: offerHint,
    })

  return (now) => {
    const [yesterday, today, tomorrow] = slate.dates()
    const dates = [today, yesterday, tomorrow]
    const busy = dates.filter(
      (date) => isOnWithin(0, slate.headersOn(date), now) || slate.isUnsettled(date, now),
    )
    reads.retain((date) => dates.includes(date))
    league.keepBurstFor(busy.length > 0 ? nextEditionOf(busy[0]) : null)

    for (const date of dates) {
      const setsBeat = date === (busy[0] ?? today)
      const day = slate.day(date)
      if (busy.includes(date)) {
        const wait = (nextEditionOf(date) ?? nextPollOf(date)) - performance.now()
        if (wait > 0) wakeIn(wait)
        else read(date, { priority: PRIORITY.score, setsBeat })
      } else if (!slate.isRead(date) || hasPassed(quietInterval(date, now), day?.askedAt, now)) {
        const priority = day && date !== today ? PRIORITY.routine : PRIORITY.score
        if (!reads.holdsCurrentCopy(date)) read(date, { priority, setsBeat })
      }
    }
  }
}
