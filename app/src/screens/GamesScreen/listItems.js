// The day as one flat list: each card's head and, if it is open, its toolbar, rows and foot.
import { hasStarted } from '@hockey/rules'
import { createSelector } from '@reduxjs/toolkit'
import { shallowEqual } from 'react-redux'
import { selectCardsById, selectOpenCards } from '../../redux'

/** Shooters, then the goalies, then skaters without a shot. Before the game, the skaters' form. */
function rowsOf(phase, { skaters, goalies }) {
  const as = (type) => (line) => ({ type, line })
  if (!hasStarted({ state: phase })) return skaters.map(as('form'))
  return [
    ...skaters.filter((line) => line.sog > 0).map(as('skater')),
    ...goalies.map(as('goalie')),
    ...skaters.filter((line) => line.sog === 0).map(as('skater')),
  ]
}

function itemsOf({ id: gameId, phase, wasLive }, isOpen, rows) {
  const item = (type, fields, name = type) => ({ id: `${gameId}-${name}`, gameId, type, ...fields })
  const head = item('head', { isOpen, wasLive })
  if (!isOpen) return [head]
  const players = (rows ? rowsOf(phase, rows) : []).map(({ type, line }, rank) =>
    item(type, { line, rank }, `${type}-${line.playerId}`),
  )
  return [head, item('toolbar'), ...players, item('foot')]
}

/** For the `cards` of `useCardOrder`. */
export const selectListItems = createSelector(
  (state, cards) => cards,
  selectOpenCards,
  selectCardsById,
  (cards, openCards, rows) =>
    cards.flatMap((card) => itemsOf(card, card.id in openCards, rows[card.id])),
)

/** Most pushes change a head's figures, which the head reads itself, and not the list. */
export const areSameItems = (a, b) =>
  a.length === b.length && a.every((item, index) => shallowEqual(item, b[index]))
