import { isDecided } from '@hockey/rules'
import { useSelector } from 'react-redux'
import { useFailure, useResource, useWatch } from '../api'
import { abbrevOf } from '../i18n/phrases'
import { selectGame, selectMeta } from '../redux'

const useGame = (gameId) => useSelector((state) => selectGame(state, gameId))

/** A reply about a game, with the Game as `data.game`. One off the date strip is read for it. */
export function useSheetReply(kind, gameId) {
  const game = useGame(gameId)
  useWatch('card', game ? undefined : gameId)
  const gameRequest = useFailure('card', gameId)
  const reply = useResource(kind, gameId)
  return game ? { ...reply, data: reply.data && { ...reply.data, game } } : gameRequest
}

/** The `card` resource, kept live, with its Game as `data.game`. */
export function useSheetCard(gameId) {
  const game = useGame(gameId)
  // The age of its rows is for the game's warning to give.
  const { data, failure, retry } = useResource('card', gameId)
  return { failure, retry, data: game && data && { ...data, game } }
}

/** Gives the reason why a team would have no lineup, as a key of `lineup.missing`. */
export function useWhyNoLineup(game) {
  const lastKnown = useSelector((state) => selectMeta(state)?.lineups)
  const { data: source = lastKnown } = useResource('lineupSource')
  return (teamId) => {
    if (isDecided(game)) return game.state
    if (!source) return 'unknown'
    if (!source.isOn) return 'off'
    return source.unreadable.includes(abbrevOf(game, teamId)) ? 'unreadable' : 'notReleased'
  }
}
