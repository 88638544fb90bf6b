import { configureStore } from '@reduxjs/toolkit'
import { aCard, aDay, aGame, aSkater, TODAY } from '../../../testing/rows'
import { cardReceived, cardToggled, dayReceived } from '../../redux'
import { reducers } from '../../redux/reducers'
import { selectListItems } from './listItems'

function listAfter(...actions) {
  const store = configureStore({ reducer: reducers })
  actions.forEach(store.dispatch)
  return selectListItems(store.getState(), TODAY)
}

const headsOf = (items) => items.filter(({ type }) => type === 'head').map(({ gameId }) => gameId)

test('an open card lists shooters, then goalies, then skaters without a shot', () => {
  const skaters = [aSkater('quiet'), aSkater('one', { sog: 1 }), aSkater('two', { sog: 2 })]
  const items = listAfter(
    dayReceived(aDay([aGame()])),
    cardToggled(aGame()),
    cardReceived({ ...aCard(aGame(), skaters), goalies: [aSkater('goalie', { slot: 'G1' })] }),
  )
  const names = items.map(({ type, line }) => line?.playerId ?? type)
  expect(names).toEqual(['head', 'toolbar', 'two', 'one', 'goalie', 'quiet', 'foot'])
})

test('an open card keeps its place when its game ends, and moves down once closed', () => {
  const [early, late] = [aGame(), aGame({ id: 'g2' })]
  const ended = { ...early, state: 'final', revision: 11 }
  const night = [
    dayReceived(aDay([early, late])),
    cardToggled(early),
    dayReceived(aDay([late, ended])),
  ]
  expect(headsOf(listAfter(...night))).toEqual(['g1', 'g2'])
  expect(headsOf(listAfter(...night, cardToggled(ended)))).toEqual(['g2', 'g1'])
})

test('opening a finished game does not lift it', () => {
  const final = aGame({ state: 'final' })
  const items = listAfter(dayReceived(aDay([aGame({ id: 'g2' }), final])), cardToggled(final))
  expect(headsOf(items)).toEqual(['g2', 'g1'])
})
