import { beforeAll, describe, expect, test } from 'vitest'

import { RECORDED_SEASON, hasRecordings } from '../../server/testing/recordings.js'
import { serve } from '../../server/testing/stories.js'
import { recordedLeague } from '../../stand-in/index.js'
import { SHIPPED_MODEL, forecasterOf } from './fitting.js'
import { MOMENTS, brierScores, casesOf, hasTenGames, widestGap } from './measures.js'
import { readAppearances } from './recordedSeason.js'

const SEASON_READ_MS = 300_000

describe.skipIf(!hasRecordings)(
  'chances on the recorded 2023-24 season',
  { timeout: SEASON_READ_MS },
  () => {
    let appearances
    beforeAll(() => {
      appearances = readAppearances(RECORDED_SEASON)
    }, SEASON_READ_MS)

    test.each([
      ['before the game', 0.935],
      ['after one period', 0.7],
    ])(
      '%s, on games not fitted to, they beat the usual figures and mean what they say',
      (moment, most) => {
        const judged = appearances.filter(
          (each) => each.game.type === 'regular' && each.game.date >= '2024' && hasTenGames(each),
        )
        const cases = casesOf(judged, SHIPPED_MODEL, MOMENTS[moment])
        const { chance, fans, poisson } = brierScores(cases)
        expect(cases.length).toBeGreaterThan(90_000)
        expect(chance / fans).toBeLessThanOrEqual(most)
        expect(chance).toBeLessThan(poisson)
        expect(widestGap(cases)).toBeLessThan(0.03)
      },
    )

    test('the route gives the chances that were measured', async () => {
      const date = '2023-10-21'
      const league = await recordedLeague({ folder: RECORDED_SEASON, date, startAt: -120 })
      const stack = await serve(league)
      await expect
        .poll(() => stack.get('/health'), { timeout: SEASON_READ_MS })
        .toMatchObject({ gamesToRead: 0 })
      const tonight = appearances.filter(({ game }) => game.date === date)
      expect(tonight.length).toBeGreaterThan(200)

      for (const { id } of (await stack.get('/games')).games) {
        const measured = tonight
          .filter(({ game }) => game.id === id)
          .map((each) => {
            const chances = forecasterOf(each, SHIPPED_MODEL)(each.looks[0])
            const atLeast = chances.map((chance) => expect.closeTo(chance, 2))
            return expect.objectContaining({ playerId: each.player.id, atLeast })
          })
        expect(measured).not.toEqual([])
        await expect
          .poll(() => stack.get(`/games/${id}/forecast`))
          .toEqual({ skaters: expect.arrayContaining(measured) })
      }
    })
  },
)
