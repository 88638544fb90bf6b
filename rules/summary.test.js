import fc from 'fast-check'
import { expect, test } from 'vitest'

import { summarize } from './summary.js'

const aGame = (awayScore, homeScore, periodType = 'REG') => ({
  state: 'final',
  awayId: 'BOS',
  homeId: 'TOR',
  awayScore,
  homeScore,
  periodType,
})
const line = (name, figures) => ({ playerId: name, name, sog: 0, goals: 0, assists: 0, ...figures })
const goal = (name, teamId, period, periodSeconds = 0) => ({
  playerId: name,
  name,
  teamId,
  period,
  periodSeconds,
  assists: [],
})
const namesOf = ({ lines }) => lines.map(({ name }) => name)

test("the lists leave out zeros, break ties by goals, and have a goalie's goal", () => {
  const skaters = [
    line('Passer', { assists: 2, sog: 5 }),
    line('Sniper', { goals: 2, sog: 2 }),
    line('Quiet'),
  ]
  const summary = summarize(aGame(0, 3), { skaters, goals: [goal('Goalie', 'TOR', 3)] })
  expect(summary.playmakers).toMatchObject({ lines: [{ name: 'Passer', count: 2 }], moreTied: 0 })
  expect(namesOf(summary.pointProducers)).toEqual(['Sniper', 'Passer', 'Goalie'])
})

test('a list counts those whom it leaves out though they tie with its last man', () => {
  const skaters = [6, 4, 4, 4, 4, 3].map((sog, index) => line(`P${index}`, { sog }))
  const { shotLeaders } = summarize(aGame(0, 0), { skaters, goals: [] })
  expect(namesOf(shotLeaders)).toEqual(['P0', 'P1', 'P2'])
  expect(shotLeaders.moreTied).toBe(2)
})

test('goals come in order with the running score, and then those that no play tells of', () => {
  const goals = [goal('Late', 'TOR', 3), goal('Early', 'BOS', 1, 900)]
  expect(summarize(aGame(1, 2), { skaters: [], goals }).goals).toMatchObject([
    { name: 'Early', score: { away: 1, home: 0 } },
    { name: 'Late', score: { away: 1, home: 1 } },
    { playerId: null, teamId: 'TOR' },
  ])
})

test('the goals and a shootout always add up to the score, whichever plays are missing', () => {
  const scored = fc.record({ teamId: fc.constantFrom('BOS', 'TOR'), isTold: fc.boolean() })
  const addsUp = (all) => {
    const count = (goals, id) => goals.filter(({ teamId }) => teamId === id).length
    const [away, home] = [count(all, 'BOS'), count(all, 'TOR')]
    const game = away === home ? aGame(away + 1, home, 'SO') : aGame(away, home)
    const goals = all.filter(({ isTold }) => isTold).map(({ teamId }) => goal('A', teamId, 1))
    const summary = summarize(game, { skaters: [], goals })
    expect([count(summary.goals, 'BOS'), count(summary.goals, 'TOR')]).toEqual([away, home])
    expect(summary.shootoutWinnerId).toBe(away === home ? 'BOS' : null)
  }
  fc.assert(fc.property(fc.array(scored), addsUp), { seed: 15 })
})
