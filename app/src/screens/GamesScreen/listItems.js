// The day as one flat list: each card's head and, if it is open, its toolbar, rows and foot.
import { bySlateOrder, hasStarted } from '@hockey/rules'
import { createSelector } from '@reduxjs/toolkit'
import { shallowEqual } from 'react-redux'
import { selectCardsById, selectGamesOn, selectOpenCards } from '../../redux'

/** An open card keeps its place among the live games when its game ends. */
function asOrdered(game, openCard) {
  const endedWhileOpen = game.state === 'final' && openCard && openCard.stateWhenOpened !== 'final'
  return endedWhileOpen ? { ...game, state: 'live' } : game
}

/** Shooters, then the goalies, then skaters without a shot. Before the game, the skaters' form. */
function rowsOf(game, { skaters, goalies }) {
  const as = (type) => (line) => ({ type, line })
  if (!hasStarted(game)) return skaters.map(as('form'))
  return [
    ...skaters.filter((line) => line.sog > 0).map(as('skater')),
    ...goalies.map(as('goalie')),
    ...skaters.filter((line) => line.sog === 0).map(as('skater')),
  ]
}

function itemsOf(game, isOpen, card) {
  const item = (type, fields, name = type) => ({
    id: `${game.id}-${name}`,
    gameId: game.id,
    type,
    ...fields,
  })
  const head = item('head', { isOpen })
  if (!isOpen) return [head]
  const rows = (card ? rowsOf(game, card) : []).map(({ type, line }, rank) =>
    item(type, { line, rank }, `${type}-${line.playerId}`),
  )
  return [head, item('toolbar'), ...rows, item('foot')]
}

export const selectListItems = createSelector(
  selectGamesOn,
  selectOpenCards,
  selectCardsById,
  (games, openCards, cards) =>
    [...games]
      .sort((a, b) => bySlateOrder(asOrdered(a, openCards[a.id]), asOrdered(b, openCards[b.id])))
      .flatMap((game) => itemsOf(game, game.id in openCards, cards[game.id])),
)

/** Most pushes change a head's figures, which the head reads itself, and not the list. */
export const areSameItems = (a, b) =>
  a.length === b.length && a.every((item, index) => shallowEqual(item, b[index]))
