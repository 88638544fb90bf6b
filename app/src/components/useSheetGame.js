import { useSelector } from 'react-redux'
import { useResource, useWatch } from '../api'
import { selectGame } from '../redux'

const useGame = (gameId) => useSelector((state) => selectGame(state, gameId))

/** A sheet's game. One from outside the date strip is read for the purpose. */
export function useSheetGame(gameId) {
  const game = useGame(gameId)
  useWatch('card', game ? undefined : gameId)
  return game
}

/** The `card` resource, kept live, with its Game as `data.game`. */
export function useSheetCard(gameId) {
  const game = useGame(gameId)
  // The age of its rows is for the game's warning to give.
  const { data, failure, retry } = useResource('card', gameId)
  return { failure, retry, data: game && data && { ...data, game } }
}
