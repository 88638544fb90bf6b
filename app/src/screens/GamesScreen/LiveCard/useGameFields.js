import { shallowEqual, useSelector } from 'react-redux'
import { selectGame } from '../../../redux'

/** Only the named fields of a game, so that its clock and score do not draw the caller again. */
export function useGameFields(gameId, fields) {
  return useSelector((state) => {
    const game = selectGame(state, gameId)
    return Object.fromEntries(fields.map((field) => [field, game?.[field]]))
  }, shallowEqual)
}
