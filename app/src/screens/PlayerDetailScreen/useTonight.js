import { hasStarted, isInProgress } from '@hockey/rules'
import { useSelector } from 'react-redux'
import { useWatch } from '../../api'
import { selectCard, selectPlayer, selectPlayerSeason, selectTodayGames } from '../../redux'

function selectLine(state, gameId, playerId) {
  const { skaters = [], goalies = [] } = selectCard(state, gameId) ?? {}
  const isHis = (line) => line.playerId === playerId
  return skaters.find(isHis) ?? goalies.find(isHis)
}

/** A game is "tonight" until his log has it, so it is never both the strip and a bar, or neither. */
function isAheadOfLog(game, log) {
  if (!hasStarted(game) || log.some((entry) => entry.gameId === game.id)) return false
  return game.type !== 'preseason' || isInProgress(game)
}

/** The game whose rows have him, or else one of his team's: with split squads there are two. */
function selectTonightGame(state, playerId) {
  const log = selectPlayerSeason(state, playerId)?.log ?? []
  const teamId = selectPlayer(state, playerId)?.teamId
  const games = selectTodayGames(state).filter((game) => isAheadOfLog(game, log))
  const teamGames = games.filter((game) => game.homeId === teamId || game.awayId === teamId)
  return (
    games.find((game) => selectLine(state, game.id, playerId)) ??
    teamGames.find((game) => !selectCard(state, game.id)) ??
    teamGames[0]
  )
}

/** `{ game, line, isGoalie }`, kept live by push, or null when he is not playing. */
export function useTonight(playerId) {
  const game = useSelector((state) => selectTonightGame(state, playerId))
  const line = useSelector((state) => game && selectLine(state, game.id, playerId))
  useWatch('card', game?.id)
  return line ? { game, line, isGoalie: 'saves' in line } : null
}
