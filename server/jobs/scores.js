import { isInProgress, untilStarts } from '#rules'

import { score } from '../sources/league/index.js'
import { createChores } from './retryingReads.js'
import { PRIORITY } from './priorities.js'
import { reportUnreadable } from './unreadable.js'

const NEAR_START_MS = 30 * 60_000
// A game this late is not merely late, and can wait for the slower polls.
const LATEST_START_MS = 6 * 3_600_000
// However low the rate, two turns in three are left for the plays.
const TURNS_PER_SCORE = 3

/** Reads the scoreboard of the slate's three days, briskly while games are on. */
export function readScores(context) {
  const { league, slate, pace, faults, log, publisher } = context
  const chores = createChores('scores', context, { isLive: true })
  const unknownStates = new Set()
  let hint = context.outageHint

  function intervalFor(date, now) {
    const games = slate.headersOn(date)
    const waits = untilStarts(games, now)
    const isDueToStart = waits.some((ms) => ms <= 0 && ms > -LATEST_START_MS)
    if (games.some(isInProgress)) {
      return Math.max(pace.scoreLive, league.gap() * TURNS_PER_SCORE) - pace.tick
    }
    if (isDueToStart || slate.isUnsettled(date, now)) return pace.scoreUnsettled
    if (waits.some((ms) => ms < NEAR_START_MS)) return pace.scoreNearStart
    return waits.length > 0 && date === slate.today() ? pace.scoreGameDay : pace.schedule
  }

  function reportOddities(date, { games, unreadable }) {
    const subject = ['yesterday', 'today', 'tomorrow'][slate.dates().indexOf(date)]
    reportUnreadable(faults, subject, unreadable)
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

  function apply(date, day, sentAt) {
    hint = null
    if (!slate.dates().includes(date)) return
    reportOddities(date, day)
    publisher.dayRead(date, { hasChanged: slate.applyScore(date, day, sentAt) })
  }

  return (now) => {
    const [yesterday, today, tomorrow] = slate.dates()
    chores.retain((date) => date >= yesterday)
    for (const date of [today, yesterday, tomorrow]) {
      const waited = now - (slate.day(date)?.readAt ?? -Infinity)
      // A negative wait means that this machine's clock was put back.
      if (waited >= 0 && waited < intervalFor(date, now)) continue
      chores.attempt(date, {
        endpoint: score,
        args: { date, lastKnownOf: (gameId) => slate.tracker(gameId)?.header },
        priority: PRIORITY.score,
        onRead: (day, sentAt) => apply(date, day, sentAt),
        onFail: offerHint,
      })
    }
  }
}
