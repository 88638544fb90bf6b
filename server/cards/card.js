import { NO_BADGES, chipNames, hasStarted, hottestOf, lastGoalOf, predictNextGoal } from '#rules'

import { withKnownDetails } from '../season/players.js'
import { composeLineup, expectedPlayers } from './lineup.js'
import { composeRows } from './rows.js'

const CHIPS = 3
const NO_RECORD = { players: [], shotsAndGoals: [], misses: [], penalties: [] }

function chipsFor(skaters, names) {
  return hottestOf(skaters, CHIPS).map(({ playerId, teamId, sog, heat }) => ({
    playerId,
    teamId,
    name: names.get(playerId),
    sog,
    heat,
  }))
}

function composeLastGoal({ header, scoring }, { shotsAndGoals }, names) {
  const goal = lastGoalOf(
    header,
    shotsAndGoals.filter((play) => play.isGoal),
    scoring,
  )
  if (!goal) return null
  const { teamId, playerId, assistIds, strength, period, periodSeconds, seenAt } = goal
  return {
    teamId,
    playerId,
    name: names.get(playerId) ?? null,
    assists: assistIds.map((id) => ({ playerId: id, name: names.get(id) })),
    strength,
    period,
    periodSeconds,
    seenAt: seenAt === null ? null : new Date(seenAt).toISOString(),
  }
}

/** All that a fan sees of one game, worked out afresh from its header and plays. */
export function composeCard(source, { season, lineups }) {
  const { header, badges = NO_BADGES, arePlaysDelayed = false, confirmedAt } = source
  const isStarted = hasStarted(header)
  const record = (isStarted && source.record) || NO_RECORD
  const dressed = withKnownDetails(record.players, season)
  const lineup = composeLineup(header, { ...record, players: dressed }, { lineups, season })
  const isRosterPending = header.state === 'scheduled' || source.isAwaitingFirstPlays
  const players = isRosterPending ? expectedPlayers(header, lineup, season) : dressed
  const names = chipNames(players)
  const appearances = season.ledger.games.get(header.id)?.playerIds ?? []
  const rows = composeRows(header, { ...record, players }, { lineup, appearances, season })
  const {
    seasonId,
    homeName,
    awayName,
    unknownState,
    lacksClock,
    goalCredits,
    isClockRunning,
    situation,
    ...shown
  } = header

  const game = {
    ...shown,
    homeRecord: isStarted ? null : header.homeRecord,
    awayRecord: isStarted ? null : header.awayRecord,
    ...badges,
    prediction: predictNextGoal(header, rows.shots),
    hottest: chipsFor(rows.skaters, names),
    lastGoal: composeLastGoal(source, record, names),
    arePlaysDelayed,
    isCounted: season.ledger.games.has(header.id),
    lastUpdated: new Date(confirmedAt).toISOString(),
  }
  return { header, game, rows, lineup, isRosterPending }
}
