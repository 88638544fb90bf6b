import { playOrder } from './ledger.js'

const SEASON_START = { date: '', teamId: null }
const NO_GAMES = { log: [], isComplete: true }
const UNKNOWN = { log: [], isComplete: false }

const isAnyGame = () => true
const isGameOfHisTeams = ({ homeId, awayId }, stops) =>
  stops.some(({ teamId }) => teamId === homeId || teamId === awayId)

/**
 * What can be said of a player's past while games are still unread: his newest games, as far back
 * as none of his can be missing. `unread` is null until the schedule is known.
 */
export function createHistories({ ledger, finished, unread }) {
  const teamDates = new Map()
  for (const { date, homeId, awayId } of finished) {
    for (const teamId of [homeId, awayId]) {
      if (!teamDates.has(teamId)) teamDates.set(teamId, [])
      teamDates.get(teamId).push(date)
    }
  }

  // Between two games in a row for one team he played nowhere.
  function isGapEmpty(older, newer, mayBeHis) {
    const isBetween = (date) => date > older.date && date < newer.date
    if (older.teamId === newer.teamId && !teamDates.get(newer.teamId)?.some(isBetween)) return true
    return !unread.some((game) => isBetween(game.date) && mayBeHis(game, [older, newer]))
  }

  function knownRun(log, end, mayBeHis) {
    if (unread === null) return UNKNOWN
    if (unread.length === 0) return { log, isComplete: true }
    const stops = [end, ...log.map(({ game, teamId }) => ({ date: game.date, teamId }))]
    const firstGap = stops.findIndex(
      (stop, i) => !isGapEmpty(stops[i + 1] ?? SEASON_START, stop, mayBeHis),
    )
    if (firstGap === -1) return { log, isComplete: true }
    return { log: log.slice(0, firstGap), isComplete: false }
  }

  const historiesIf = (mayBeHis) => ({
    soFar: ({ id, teamId }) => knownRun(ledger.logOf(id), { date: '9999', teamId }, mayBeHis),

    before(game, { id, teamId }) {
      const isNewSeason = ledger.seasonId !== null && game.seasonId > ledger.seasonId
      if (isNewSeason) return NO_GAMES
      const order = playOrder(game)
      const earlier = ledger
        .logOf(id)
        .filter((entry) => entry.game.order < order && entry.game.id !== game.id)
      return knownRun(earlier, { date: game.date, teamId }, mayBeHis)
    },
  })

  // While absent he may have been with any team. A count must allow for that, and an estimate need not.
  return { ...historiesIf(isAnyGame), likely: historiesIf(isGameOfHisTeams) }
}
