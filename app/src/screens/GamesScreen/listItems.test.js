import { configureStore } from '@reduxjs/toolkit'
import { aCard, aDay, aGame, aSkater } from '../../../testing/rows'
import { cardReceived, cardToggled, dayReceived } from '../../redux'
import { reducers } from '../../redux/reducers'
import { selectListItems } from './listItems'

function listAfter(...actions) {
  const store = configureStore({ reducer: reducers })
  actions.forEach(store.dispatch)
  return selectListItems(store.getState(), [{ id: 'g1', phase: 'live' }])
}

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
