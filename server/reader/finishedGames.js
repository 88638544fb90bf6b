import { descending, inTurn } from '#rules'

import { playByPlay } from '../league/index.js'
import { estimateEnd, isRecheckDue } from '../season/rechecks.js'
import { createChores } from './chores.js'
import { PRIORITY } from './priorities.js'

/** Reads the season in the background, and reads recent games again for corrections. */
export function readFinishedGames(context) {
  const { slate, season, pace } = context
  const chores = createChores('season', context, { isLive: false, atOnce: 6 })
  let planned = { view: null, games: new Map() }

  function plan({ unread, ledger, today }, now) {
    const tonight = new Set(slate.headersOn(today).flatMap((game) => [game.homeId, game.awayId]))
    const tonightsTeamsFirst = inTurn(
      descending((game) => tonight.has(game.homeId) || tonight.has(game.awayId)),
      descending((game) => Date.parse(game.date)),
    )
    return [
      ...(unread ?? []).filter((game) => !ledger.games.has(game.id)).sort(tonightsTeamsFirst),
      ...[...ledger.games.values()].filter((game) => isRecheckDue(game, now, pace)),
    ].filter((game) => !slate.tracker(game.id))
  }

  function keep(listing, record, readAt) {
    if (record.header.state !== 'final') throw new Error('the reply is from before the game ended')
    season.keep({ record, readAt, endedAt: listing.endedAt ?? estimateEnd(listing, readAt) })
    planned.games.delete(listing.id)
    if (planned.games.size === 0) season.touch()
  }

  function readMore(now) {
    const view = season.view()
    if (view !== planned.view)
      planned = { view, games: new Map(plan(view, now).map((game) => [game.id, game])) }
    for (const listing of planned.games.values()) {
      if (!chores.hasRoom()) return
      const reading = chores.attempt(listing.id, {
        endpoint: playByPlay,
        args: { gameId: listing.id, listing },
        priority: PRIORITY.season,
        onRead: (record, readAt) => keep(listing, record, readAt),
      })
      // Waiting for the next tick would cap the pace of a cold start.
      reading?.then(() => context.signal.aborted || readMore(Date.now()))
    }
  }

  return readMore
}
