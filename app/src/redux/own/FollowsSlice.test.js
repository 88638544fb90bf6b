import { configureStore } from '@reduxjs/toolkit'
import {
  fillInTarget,
  follow,
  metaReceived,
  MOST_FOLLOWS,
  selectFollows,
  selectTarget,
  targetOn,
} from '..'
import { aMeta } from '../../../testing/rows'
import { reducers } from '../reducers'

const player = (playerId) => ({ playerId, name: `Player ${playerId}` })

test('a first target that comes late replaces no choice, and follows nobody', async () => {
  const { dispatch, getState } = configureStore({ reducer: reducers })
  await dispatch(follow(player('starred'), null))
  await dispatch(follow(player('chosen'), 5))
  for (const id of ['starred', 'chosen', 'stranger']) await dispatch(fillInTarget(id, 3))
  expect(selectFollows(getState())).toMatchObject([
    { id: 'starred', target: 3 },
    { id: 'chosen', target: 5 },
  ])
})

test('a full list refuses a newcomer, and still takes a new target', async () => {
  const { dispatch, getState } = configureStore({ reducer: reducers })
  for (let id = 0; id < MOST_FOLLOWS; id += 1) await dispatch(follow(player(String(id)), 2))
  expect(await dispatch(follow(player('late'), 2))).toBe(false)
  expect(await dispatch(follow(player('0'), 6))).toBe(true)
  expect(['late', '0'].map((id) => selectTarget(getState(), id))).toEqual([null, 6])
})

test('a day keeps the last target chosen by its end', async () => {
  const { dispatch, getState } = configureStore({ reducer: reducers })
  const [friday, saturday, sunday] = ['2024-01-12', '2024-01-13', '2024-01-14']
  const targetsOn = (...dates) => dates.map((date) => targetOn(selectFollows(getState())[0], date))
  async function choose(today, targets) {
    dispatch(metaReceived(aMeta({ today })))
    for (const target of targets) await dispatch(follow(player('sniper'), target))
  }

  await choose(saturday, [4, 3])
  expect(targetsOn(friday, saturday)).toEqual([3, 3])
  await choose(sunday, [6, 5])
  expect(targetsOn(saturday, sunday)).toEqual([3, 5])
})
