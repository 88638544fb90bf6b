import { addsUp } from '#rules'

import { addDays, gameDayAt } from './gameDay.js'
import {
  boxScore,
  createLeagueClient,
  playByPlay,
  roster,
  schedule,
  score,
  standings,
} from './sources/league/index.js'
import { checkLineups, createPuckPedia } from './sources/lineups/index.js'
import { PACE } from './pace.js'
import { USER_AGENT } from './product.js'

const describeUnreadable = ({ id, reason }) => `game ${id}: ${reason}`

const describeScore = ({ games, unreadable }) => ({
  understood: [`${games.length} games today`],
  problems: [
    ...unreadable.map(describeUnreadable),
    ...games.filter((game) => game.unknownState).map((game) => `new state ${game.unknownState}`),
  ],
})

const describeCache = (headers) =>
  ['cache-control', 'age', 'etag']
    .map((name) => `${name} ${headers.get(name) ?? 'absent'}`)
    .join('; ')

function describeIceTime(iceTime) {
  const { length } = Object.keys(iceTime)
  return length > 0
    ? { understood: [`the ice time of ${length} players`] }
    : { understood: [], problems: ['it gives no ice time'] }
}

function describeRecord({ header, players, shotsAndGoals }) {
  const found = `${header.awayAbbrev} at ${header.homeAbbrev}: ${players.length} players, ${shotsAndGoals.length} shots and goals`
  const mismatch = 'they do not add up to the score and shots in the header'
  return { understood: [found], problems: addsUp(header, shotsAndGoals) ? [] : [mismatch] }
}

/** Reads each endpoint once, and yields `{ source, understood, problems }` for it. */
export async function* checkAllSources({ leagueUrl: url, leagueRate: rate, puckpediaUrl }) {
  const { signal } = new AbortController()
  const league = createLeagueClient({ url, rate, pace: PACE, signal })
  const today = gameDayAt(Date.now())

  async function* check(endpoint, args, describe) {
    const source = endpoint.path(args)
    try {
      const { result, headers } = await league.read(endpoint, args, {
        setsBeat: endpoint === score,
      })
      yield { source, problems: [], ...describe(result) }
      yield { source, understood: [describeCache(headers)], problems: [] }
      return result
    } catch (error) {
      yield { source, understood: [], problems: [error.message] }
    }
  }
  const counted = (noun) => (rows) => ({ understood: [`${rows.length} ${noun}`] })
  const gamesOf = (week) => week?.days.flatMap((day) => day.games) ?? []
  const unchecked = (source, why) => ({ source, understood: [], problems: [`not checked: ${why}`] })

  const day = yield* check(score, { date: today }, describeScore)
  const week = yield* check(schedule, { date: addDays(today, -6) }, (read) => ({
    understood: [`${gamesOf(read).length} games in a season that opens on ${read.span.start}`],
    problems: read.unreadable.map(describeUnreadable),
  }))
  yield* check(standings, { date: today }, counted('teams'))

  const games = [...gamesOf(week), ...(day?.games ?? [])]
  const finished = games.findLast((game) => game.state === 'final')
  if (finished) {
    yield* check(playByPlay, { gameId: finished.id }, describeRecord)
    yield* check(boxScore, { gameId: finished.id }, describeIceTime)
  } else yield unchecked('play-by-play', 'no game is known to have ended this week')

  const { homeAbbrev: abbrev, seasonId } = games.at(-1) ?? {}
  const players = abbrev && (yield* check(roster, { abbrev, seasonId }, counted('players')))

  const reading = league.editions.areSeen() ? 'read by editions' : 'polled, as it shows no editions'
  if (day) yield { source: 'the league', understood: [`would be ${reading}`], problems: [] }

  if (!puckpediaUrl) yield { source: 'PuckPedia', understood: ['turned off'], problems: [] }
  else if (!players) yield unchecked('PuckPedia', 'there is no roster to match its names against')
  else {
    const source = createPuckPedia({ url: puckpediaUrl, userAgent: USER_AGENT })
    yield { source: 'PuckPedia', ...(await checkLineups({ source, abbrev, players })) }
  }
}
