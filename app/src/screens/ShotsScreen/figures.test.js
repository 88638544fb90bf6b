import { aCard, aGame, aSkater } from '../../../testing/rows'
import { periodsOf, shootersOf, teamShots } from './figures'

test.each([
  [{ period: 1 }, 3],
  [{ period: 5, periodType: 'SO' }, 4],
  [{ period: 6, periodType: 'OT', type: 'playoffs' }, 6],
])('a game at %j has %i columns of shots', (fields, columns) => {
  expect(periodsOf(aGame(fields), aCard())).toHaveLength(columns)
})

test('a game stored without its misses has shooters, and attempts that are unknown', () => {
  const skaters = [aSkater('a', { sog: 1, attempts: null }), aSkater('b', { attempts: null })]
  const card = { ...aCard(aGame(), skaters), shots: [{ teamId: '10', playerId: 'a', period: 2 }] }
  expect(teamShots(card.game, card, '10')).toEqual({
    byPeriod: [0, 1, null],
    sog: 1,
    attempts: null,
  })
  expect(shootersOf(card)).toEqual([skaters[0]])
})
