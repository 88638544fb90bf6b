import { ascending, isDecided } from '#rules'

import { createPuckPedia, watchLineups } from '../sources/lineups/index.js'
import { USER_AGENT } from '../product.js'
import { withKnownDetails } from '../season/players.js'
import { sidesOf } from '../season/teams.js'

/** Each club's current or next game, with the players whom its lineup may name. */
function fixturesOf(slate, season) {
  const unfinished = slate
    .trackers()
    .filter(({ header }) => header.date >= slate.today())
    .filter(({ header }) => !isDecided(header))
    .sort(ascending(({ header }) => header.startTime))

  const fixtures = new Map()
  for (const { header, record } of unfinished) {
    for (const { id: teamId, abbrev } of sidesOf(header)) {
      if (fixtures.has(teamId) || !season.clubs.includes(abbrev)) continue
      const dressed = record?.players.filter((player) => player.teamId === teamId) ?? []
      const known = new Map([...season.rosterOf(teamId), ...dressed].map((one) => [one.id, one]))
      const { id: gameId, startTime, state } = header
      const players = withKnownDetails([...known.values()], season)
      fixtures.set(teamId, { gameId, teamId, abbrev, startTime, state, players })
    }
  }
  return [...fixtures.values()]
}

export function readLineups(url, { slate, season, lineups, publisher, log, pace }) {
  return watchLineups({
    source: createPuckPedia({ url, userAgent: USER_AGENT }),
    log,
    pace,
    fixtures: () => fixturesOf(slate, season.current()),
    onLineup({ gameId, teamId, ...lineup }) {
      const tracker = slate.tracker(gameId)
      if (!tracker || tracker.header.state === 'final') return
      publisher.changeGame(tracker, () => lineups.set(gameId, teamId, lineup))
    },
  })
}
