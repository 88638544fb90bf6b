import { expect, test } from 'vitest'

import { byHeat, byShots, bySlateOrder, chipNames, foldName, rowNames } from './index.js'

const line = (name, figures) => ({
  playerId: name,
  name,
  sog: 0,
  sslg: 0,
  goals: 0,
  assists: 0,
  heat: 'none',
  ...figures,
})
const namesOf = (lines) => lines.map(({ name }) => name)

test('rows go by shots, then the longer wait, then name, with an unknown wait last', () => {
  const lines = [
    line('Ahl', { sslg: null }),
    line('Zed'),
    line('Élan'),
    line('Due', { sslg: 9 }),
    line('Top', { sog: 1 }),
  ]
  expect(namesOf(lines.sort(byShots))).toEqual(['Top', 'Due', 'Élan', 'Zed', 'Ahl'])
})

test('heat comes before shots on a share card', () => {
  const lines = [line('Cool', { sog: 3, heat: 'heatingUp' }), line('Form', { sog: 2, heat: 'hot' })]
  expect(namesOf(lines.sort(byHeat))).toEqual(['Form', 'Cool'])
})

test('games go in progress, scheduled, final, postponed', () => {
  const states = ['postponed', 'final', 'scheduled', 'intermission', 'live']
  const games = states.map((state, id) => ({ id, state, startTime: '' }))
  expect(games.sort(bySlateOrder).map(({ id }) => id)).toEqual([3, 4, 2, 1, 0])
})

test('names fold to what a fan would type', () => {
  const names = ['Stützle', 'J.T.  Miller', 'Ekman-Larsson', 'O’Reilly', 'Søgaard']
  expect(names.map(foldName)).toEqual([
    'stutzle',
    'jt miller',
    'ekman larsson',
    'oreilly',
    'sogaard',
  ])
})

test('namesakes are told apart by as little as it takes', () => {
  const players = [
    'Jack Hughes',
    'Luke Hughes',
    'Jamie Benn',
    'Jordie Benn',
    'Elias Pettersson',
    'Elias Pettersson',
    'Nils Solo',
  ]
    .map((name) => name.split(' '))
    .map(([firstName, lastName], id) => ({ id, firstName, lastName, number: id }))
  const written = (names) => [0, 2, 4, 6].map((id) => names.get(id))
  expect(written(rowNames(players))).toEqual([
    'J. Hughes',
    'Jamie Benn',
    'E. Pettersson #4',
    'N. Solo',
  ])
  expect(written(chipNames(players))).toEqual([
    'J. Hughes',
    'Jamie Benn',
    'E. Pettersson #4',
    'Solo',
  ])
})
