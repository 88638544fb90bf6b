import { ascending, descending, inTurn, isRecheckDue } from '#rules'

import { hasPassed } from '../pace.js'
import { UnfinishedError, boxScore } from '../sources/league/index.js'
import { PRIORITY } from './priorities.js'

/** Reads the ice time of finished games, newest first. Nothing waits for it. */
export function readBoxScores({ readsOf, season, pace }) {
  const reads = readsOf('box scores', { atOnce: 2 })
  let planned = { snapshot: null, gameIds: new Set() }

  const hasJustEnded = (gameId) =>
    !hasPassed(pace.settling, season.ledger().games.get(gameId)?.endedAt, Date.now())

  function plan(now) {
    const isDue = ({ boxScoreReadAt: readAt, endedAt }) =>
      readAt === null || isRecheckDue({ readAt, endedAt }, now, pace)
    const order = inTurn(
      ascending((game) => reads.failuresOf(game.id)),
      descending((game) => game.endedAt),
    )
    return new Set(
      [...season.ledger().games.values()]
        .filter(isDue)
        .sort(order)
        .map(({ id }) => id),
    )
  }

  return (now) => {
    const snapshot = season.current()
    if (snapshot !== planned.snapshot) {
      planned = { snapshot, gameIds: plan(now) }
      reads.retain((gameId) => planned.gameIds.has(gameId))
    }
    for (const gameId of planned.gameIds) {
      if (!reads.hasRoom()) return
      reads.attempt(gameId, {
        endpoint: boxScore,
        args: { gameId },
        priority: PRIORITY.boxScore,
        onRead(iceTime, { askedAt }) {
          season.keepBoxScore(gameId, { iceTime, readAt: askedAt })
          planned.gameIds.delete(gameId)
        },
        isExcused: (error) => error instanceof UnfinishedError && hasJustEnded(gameId),
        onFail: () => (planned.snapshot = null),
      })
    }
  }
}
