import { FORM_GAMES, RECENT_GAMES, ascending, estimateEnd, isRecheckDue } from '#rules'

import { BELIEVED, REFUSED, asListed, createDoubt, judgeFinishedRecord } from '../belief.js'
import { hasPassed, everLessOften } from '../pace.js'
import { playByPlay } from '../sources/league/index.js'
import { PRIORITY } from './priorities.js'

// About twelve days.
const LEAGUES_RECENT_GAMES = 90

const oldestFirst = ascending((game) => game.date)
const newestFirst = (a, b) => oldestFirst(b, a)

/** The games that the teams' form rests on: every team's last, then its last but one, and so on. */
function recentGameIds(teamIds, games) {
  const byTeam = new Map(teamIds.map((id) => [id, []]))
  for (const { id, homeId, awayId } of games) {
    byTeam.get(homeId)?.push(id)
    byTeam.get(awayId)?.push(id)
  }
  const rounds = Array.from({ length: RECENT_GAMES }, (_, back) =>
    [...byTeam.values()].map((own) => own[back]),
  )
  // A man who missed a game may have played for anyone meanwhile, so his form waits for the league's.
  const leagues = games.slice(0, LEAGUES_RECENT_GAMES).map(({ id }) => id)
  return new Set([rounds.slice(0, FORM_GAMES), leagues, rounds].flat(2))
}

/** Reads the season in the background, and reads games again that may have more to give. */
export function readFinishedGames({ readsOf, slate, season, pace }) {
  const reads = readsOf('season', { atOnce: 6 })
  // The games whose last reply was not whole.
  const troubles = new Map()
  let planned = { from: null, games: new Map() }

  function plan({ unread, today }, now) {
    const stored = season.ledger().games
    const held = [...stored.values()].sort(newestFirst)
    const missing = (unread ?? []).filter((game) => !stored.has(game.id)).sort(newestFirst)
    const tonight = slate.headersOn(today).flatMap((game) => [game.homeId, game.awayId])
    const recent = recentGameIds(tonight, [...missing, ...held].sort(newestFirst))
    const missingById = new Map(missing.map((game) => [game.id, game]))
    const isRested = ({ id }) =>
      hasPassed(everLessOften(troubles.get(id)?.looks ?? 0, pace), troubles.get(id)?.lookedAt, now)
    const isInQuestion = (game) => !game.isWhole || isRecheckDue(game, now, pace)
    const wanted = {
      tonightsForm: [...recent].flatMap((id) => missingById.get(id) ?? []),
      recheck: held.filter(isInQuestion),
      season: missing.filter((game) => !recent.has(game.id)),
      olderFormat: held.filter((game) => game.isOutdated && !isInQuestion(game)),
    }
    return Object.entries(wanted)
      .flatMap(([name, games]) => games.map((listing) => ({ listing, priority: PRIORITY[name] })))
      .filter(({ listing }) => !slate.tracker(listing.id) && isRested(listing))
      .sort(ascending(({ listing }) => reads.failuresOf(listing.id)))
  }

  /** Says whether to store the record, and throws if it is worth asking again soon. */
  function admits(record, readAt) {
    const { id, state } = record.header
    const held = season.ledger().games.get(id)
    const verdict = judgeFinishedRecord(record, held)
    if (verdict === BELIEVED) {
      troubles.delete(id)
      return true
    }
    if (!troubles.has(id)) troubles.set(id, { doubt: createDoubt(pace.doubt), looks: 0 })
    const trouble = troubles.get(id)
    const isAdmitted = trouble.doubt.admits(verdict, readAt)
    if (!isAdmitted && !(held && verdict === REFUSED)) {
      if (state !== 'final') throw new Error('the reply is from before the game ended')
      throw new Error("the players' plays do not add up to the final score and shots")
    }
    Object.assign(trouble, { looks: trouble.looks + 1, lookedAt: readAt })
    return isAdmitted
  }

  function keep(listing, record, readAt) {
    if (admits(record, readAt)) {
      season.keep({ record, readAt, endedAt: listing.endedAt ?? estimateEnd(listing, readAt) })
    }
    planned.games.delete(listing.id)
    if (planned.games.size === 0) season.touch()
  }

  return (now) => {
    const from = season.current()
    if (from !== planned.from) {
      planned = { from, games: new Map(plan(from, now).map((game) => [game.listing.id, game])) }
      reads.retain((gameId) => planned.games.has(gameId))
    }
    for (const { listing, priority } of planned.games.values()) {
      if (!reads.hasRoom()) return
      reads.attempt(listing.id, {
        endpoint: playByPlay,
        args: { gameId: listing.id },
        priority,
        onRead: (record, { askedAt }) => keep(listing, asListed(record, listing), askedAt),
        onFail: () => (planned.from = null),
      })
    }
  }
}
