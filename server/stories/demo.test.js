import { expect, test } from 'vitest'

import { simulatedLeague } from '../../stand-in/index.js'
import { paceFor } from '../index.js'
import { serve } from '../testing/stories.js'

test('the demo opens with attempts, places, a man in the box, an ejection and ice time', async () => {
  const league = simulatedLeague({ weeks: 0, speed: 0.01, games: 8 })
  const stack = await serve(league, {
    source: 'demo',
    settings: { PUCKPEDIA_URL: '' },
    pace: paceFor(5),
  })
  const [, onPowerPlay, , atIntermission, , , , finished] = league.tonight
  const statusesIn = async (game) => (await stack.card(game)).skaters?.map(({ status }) => status)
  await expect.poll(() => statusesIn(onPowerPlay)).toContain('inBox')
  await expect.poll(() => statusesIn(atIntermission)).toContain('ejected')

  await expect.poll(() => stack.game(finished)).toMatchObject({ isCounted: true })
  const { skaters, goalies, shots, misses } = await stack.card(finished)
  expect(new Set(misses.map(({ kind }) => kind))).toEqual(new Set(['missed', 'blocked']))
  expect(shots.filter(({ x }) => !(x > 25 && x < 89))).toEqual([])
  const iceTimeOf = async ({ playerId }) =>
    (await stack.get(`/players/${playerId}/log`)).log?.[0]?.toiSeconds ?? 0
  await expect.poll(() => iceTimeOf(skaters[0])).toBeGreaterThan(5 * 60)
  expect(await iceTimeOf(goalies[0])).toBeGreaterThan(60 * 60)
})
