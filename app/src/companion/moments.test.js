import { configureStore } from '@reduxjs/toolkit'
import fc from 'fast-check'
import { aDay, aGame, aMeta } from '../../testing/rows'
import {
  dayReceived,
  delayRaised,
  follow,
  metaReceived,
  networkLost,
  replyReceived,
  requestFailed,
  requestSucceeded,
  setPreference,
  socketChanged,
} from '../redux'
import { reducers } from '../redux/reducers'
import { watchMoments } from './moments'

const SNIPER = { playerId: 'sniper', name: 'A Sniper' }
const DROPPED = requestFailed({ key: 'meta', cause: 'unreachable' })

/** A phone that follows the sniper to 3. `cached` is his line from before the launch. */
async function phone({ cached } = {}) {
  const store = configureStore({
    reducer: reducers,
    middleware: (defaults) => defaults({ immutableCheck: false, serializableCheck: false }),
  })
  const told = []
  let setStatus
  let revision = 0
  function hear(sog, goalIds = []) {
    const reply = { revision: (revision += 1), games: [{ gameId: 'g1', sog, goalIds }] }
    store.dispatch(dayReceived(aDay([aGame()])))
    store.dispatch(replyReceived({ kind: 'playerGames', id: 'sniper', reply }))
    store.dispatch(requestSucceeded({ key: 'playerGames:sniper', now: 0 }))
  }

  store.dispatch(metaReceived(aMeta()))
  await store.dispatch(follow(SNIPER, 3))
  if (cached) hear(...cached)
  watchMoments({
    store,
    appState: { addEventListener: (_, listener) => (setStatus = listener) },
    onMoment: ({ hasScored, hasReached }) =>
      told.push([hasScored && 'goal', hasReached && 'target'].filter(Boolean).join(' and ')),
  })
  return { dispatch: store.dispatch, hear, told, setStatus }
}

test('a goal that reaches his target is one moment', async () => {
  const { hear, told } = await phone()
  hear(2)
  hear(3, ['a'])
  hear(3, ['a'])
  hear(4, ['a', 'b'])
  expect(told).toEqual(['goal and target', 'goal'])
})

test('a goal given back or renumbered is old news, and the next one is not', async () => {
  const { hear, told } = await phone()
  for (const goalIds of [[], ['a'], [], ['a'], ['b'], []]) hear(1, goalIds)
  expect(told).toEqual(['goal'])
  hear(2, ['c'])
  expect(told).toEqual(['goal', 'goal'])
})

test('however his count wanders, its first rise to the target is told and no other', async () => {
  const property = fc.asyncProperty(fc.array(fc.nat(5), { minLength: 1 }), async (counts) => {
    const { hear, told } = await phone()
    counts.forEach((sog) => hear(sog))
    expect(told).toEqual(counts[0] < 3 && Math.max(...counts) >= 3 ? ['target'] : [])
  })
  await fc.assert(property, { seed: 34, numRuns: 50 })
})

test('what happened since the last launch is not told', async () => {
  const { hear, told } = await phone({ cached: [2] })
  hear(3, ['a'])
  expect(told).toEqual([])
})

test.each([
  ['in the background', ({ setStatus }) => ['background', 'active'].forEach(setStatus)],
  ['offline', ({ dispatch }) => dispatch(networkLost())],
  ['with the server unreachable', ({ dispatch }) => [DROPPED, DROPPED].forEach(dispatch)],
  [
    'between two TV delays',
    ({ dispatch }) => [setPreference('delay', 30), delayRaised(30)].forEach(dispatch),
  ],
])('what happened %s is not told, and what follows is', async (_, interrupt) => {
  const fan = await phone()
  fan.hear(2)
  await interrupt(fan)
  fan.hear(3, ['a'])
  expect(fan.told).toEqual([])
  fan.hear(4, ['a', 'b'])
  expect(fan.told).toEqual(['goal'])
})

test.each([
  ['one dropped request', [DROPPED]],
  ['dropped requests with the socket up', [socketChanged(true), DROPPED, DROPPED]],
])('the goal after %s is told', async (_, actions) => {
  const { dispatch, hear, told } = await phone()
  hear(1)
  actions.forEach(dispatch)
  hear(2, ['a'])
  expect(told).toEqual(['goal'])
})

test('choosing a target that he has passed is no moment, and reaching a higher one is', async () => {
  const { dispatch, hear, told } = await phone()
  hear(2)
  await dispatch(follow(SNIPER, 1))
  hear(3)
  await dispatch(follow(SNIPER, 4))
  hear(4)
  expect(told).toEqual(['target'])
})
