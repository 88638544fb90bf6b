import { NO_BADGES, chipNames, hasStarted, hottestOf, predictNextGoal } from '#rules'

import { composeLineup, expectedPlayers } from './lineup.js'
import { composeRows } from './rows.js'

const CHIPS = 3
const NO_RECORD = { players: [], plays: [] }

function chipsFor(skaters, players) {
  const names = chipNames(players)
  return hottestOf(skaters, CHIPS).map(({ playerId, teamId, sog, heat }) => ({
    playerId,
    teamId,
    name: names.get(playerId),
    sog,
    heat,
  }))
}

/** All that a fan sees of one game, worked out afresh from its header and plays. */
export function composeCard(source, { season, lineups }) {
  const { header, badges = NO_BADGES, arePlaysDelayed = false, confirmedAt } = source
  const isStarted = hasStarted(header)
  const record = (isStarted && source.record) || NO_RECORD
  const lineup = composeLineup(header, record, { lineups, season })
  const isRosterPending = header.state === 'scheduled' || source.isAwaitingFirstPlays
  const players = isRosterPending ? expectedPlayers(header, lineup, season) : record.players
  const rows = composeRows(header, { ...record, players }, { lineup, histories: season.histories })
  const { seasonId, homeName, awayName, unknownState, isClockRunning, situation, ...shown } = header

  const game = {
    ...shown,
    homeRecord: isStarted ? null : header.homeRecord,
    awayRecord: isStarted ? null : header.awayRecord,
    ...badges,
    prediction: predictNextGoal(header, rows.shots),
    hottest: chipsFor(rows.skaters, players),
    arePlaysDelayed,
    isCounted: season.ledger.games.has(header.id),
    lastUpdated: new Date(confirmedAt).toISOString(),
  }
  return { header, game, rows, lineup }
}
