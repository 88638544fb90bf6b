import { addsUp, ascending, descending, estimateEnd, inTurn, isRecheckDue } from '#rules'

import { playByPlay } from '../sources/league/index.js'
import { createChores } from './retryingReads.js'
import { PRIORITY } from './priorities.js'

// A finished game's plays always add up. If they keep not doing so, they are all that there is.
const TRIES_TO_ADD_UP = 3

/** Reads the season in the background, and reads recent games again for corrections. */
export function readFinishedGames(context) {
  const { slate, season, pace } = context
  const chores = createChores('season', context, { isLive: false, atOnce: 6 })
  let planned = { view: null, games: new Map() }

  function plan({ unread, today }, now) {
    const ledger = season.ledger()
    const tonight = new Set(slate.headersOn(today).flatMap((game) => [game.homeId, game.awayId]))
    const tonightsTeamsFirst = inTurn(
      descending((game) => tonight.has(game.homeId) || tonight.has(game.awayId)),
      descending((game) => Date.parse(game.date)),
    )
    return [
      ...(unread ?? []).filter((game) => !ledger.games.has(game.id)).sort(tonightsTeamsFirst),
      ...[...ledger.games.values()].filter((game) => isRecheckDue(game, now, pace)),
    ]
      .filter((game) => !slate.tracker(game.id))
      .sort(ascending((game) => chores.failuresOf(game.id)))
  }

  function keep(listing, record, readAt) {
    if (record.header.state !== 'final') throw new Error('the reply is from before the game ended')
    const isShort = !addsUp(record.header, record.plays)
    if (isShort && chores.failuresOf(listing.id) < TRIES_TO_ADD_UP) {
      throw new Error('the plays do not add up to the final score and shots')
    }
    season.keep({ record, readAt, endedAt: listing.endedAt ?? estimateEnd(listing, readAt) })
    planned.games.delete(listing.id)
    if (planned.games.size === 0) season.touch()
  }

  function readMore(now) {
    const view = season.current()
    if (view !== planned.view)
      planned = { view, games: new Map(plan(view, now).map((game) => [game.id, game])) }
    for (const listing of planned.games.values()) {
      if (!chores.hasRoom()) return
      const reading = chores.attempt(listing.id, {
        endpoint: playByPlay,
        args: { gameId: listing.id, listing },
        priority: PRIORITY.season,
        onRead: (record, readAt) => keep(listing, record, readAt),
        onFail: () => (planned.view = null),
      })
      // Waiting for the next tick would cap the pace of a cold start.
      reading?.then(() => context.runJob(readMore))
    }
  }

  return readMore
}
