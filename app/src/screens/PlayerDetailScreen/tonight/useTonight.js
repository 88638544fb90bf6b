import { hasStarted, isInProgress } from '@hockey/rules'
import { useSelector } from 'react-redux'
import { useWatch } from '../../../api'
import {
  selectCard,
  selectGame,
  selectPlayer,
  selectPlayerGames,
  selectPlayerSeason,
  selectStripGames,
  selectTodayGames,
  selectToday,
} from '../../../redux'

function selectRow(state, gameId, playerId) {
  const { skaters = [], goalies = [] } = selectCard(state, gameId) ?? {}
  const isHis = (line) => line.playerId === playerId
  return skaters.find(isHis) ?? goalies.find(isHis)
}

export const selectTeamIdOf = (state, playerId) =>
  (selectPlayer(state, playerId) ?? selectPlayerGames(state, playerId))?.teamId

const isGameOf = (teamId) => (game) =>
  Boolean(teamId) && [game.homeId, game.awayId].includes(teamId)
const isToCome = (state, game) => game?.date >= selectToday(state) && !hasStarted(game)

/** A game is "tonight" until his log has it, so it is never both the strip and a bar, or neither. */
function isAheadOfLog(game, log) {
  if (!hasStarted(game) || log.some((entry) => entry.gameId === game.id)) return false
  return game.type !== 'preseason' || isInProgress(game)
}

/** The game whose rows have him, or else one of his team's: with split squads there are two. */
function selectTonightGame(state, playerId) {
  const log = selectPlayerSeason(state, playerId)?.log ?? []
  const games = selectTodayGames(state).filter((game) => isAheadOfLog(game, log))
  const teamGames = games.filter(isGameOf(selectTeamIdOf(state, playerId)))
  return (
    games.find((game) => selectRow(state, game.id, playerId)) ??
    teamGames.find((game) => !selectCard(state, game.id)) ??
    teamGames[0]
  )
}

/** His PlayerGame row for the started game, or else for the first of today's and tomorrow's. */
function selectNextLine(state, playerId, startedGame) {
  const isNext = ({ gameId }) =>
    startedGame ? gameId === startedGame.id : isToCome(state, selectGame(state, gameId))
  return selectPlayerGames(state, playerId)?.games.find(isNext)
}

/** For a goalie, who has no line, and for a skater whose line has not come. */
const selectTeamsNextGame = (state, playerId) =>
  selectStripGames(state)
    .filter(isGameOf(selectTeamIdOf(state, playerId)))
    .find((game) => isToCome(state, game))

/**
 * His `game` of tonight or tomorrow, his `row` on its card while he plays, and until then his
 * `line` of `/players/:id/games`. Each may be missing, and all are kept live by push.
 */
export function useTonight(playerId) {
  const startedGame = useSelector((state) => selectTonightGame(state, playerId))
  const row = useSelector((state) => startedGame && selectRow(state, startedGame.id, playerId))
  const line = useSelector((state) =>
    row ? undefined : selectNextLine(state, playerId, startedGame),
  )
  const game = useSelector(
    (state) =>
      startedGame ?? (line ? selectGame(state, line.gameId) : selectTeamsNextGame(state, playerId)),
  )
  useWatch('card', startedGame?.id)
  useWatch('playerGames', row ? undefined : playerId)
  return { game, row, line }
}
