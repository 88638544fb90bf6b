import { aGame } from '../../../testing/rows'
import { placeCards } from './cardOrder'

const OPENED_LIVE = { stateWhenOpened: 'live' }

/** Games a, b, c and d, live unless `states` says otherwise. Only d has team 99. */
const night = (states = {}) =>
  ['a', 'b', 'c', 'd'].map((id) =>
    aGame({ id, state: states[id] ?? 'live', homeId: id === 'd' ? '99' : '10' }),
  )

function orderAfter(nights, { openCards = {}, favouriteTeamId = null } = {}) {
  const place = (shown, games) => placeCards(shown, { games, openCards, favouriteTeamId })
  return nights
    .reduce(place, [])
    .map(({ id }) => id)
    .join('')
}

test('a game that ends goes below the live ones', () => {
  expect(orderAfter([night(), night({ a: 'final' })])).toBe('bcda')
})

test('it does not pass an open card', () => {
  expect(orderAfter([night(), night({ a: 'final' })], { openCards: { c: OPENED_LIVE } })).toBe(
    'bacd',
  )
})

test('an open card keeps its place when its game ends, after a relaunch too', () => {
  const openCards = { a: OPENED_LIVE }
  expect(orderAfter([night(), night({ a: 'final' })], { openCards })).toBe('abcd')
  expect(orderAfter([night({ a: 'final' })], { openCards })).toBe('abcd')
})

test('opening a finished game does not lift it', () => {
  const openCards = { a: { stateWhenOpened: 'final' } }
  expect(orderAfter([night({ a: 'final' })], { openCards })).toBe('bcda')
})

test('after time away, every card takes its proper place', () => {
  const later = night({ a: 'final', b: 'final' })
  expect(orderAfter([night(), later], { openCards: { c: OPENED_LIVE } })).toBe('cdab')
})

test('the favourite team comes first, even before its game', () => {
  expect(orderAfter([night({ d: 'scheduled' })], { favouriteTeamId: '99' })).toBe('dabc')
})
