import fc from 'fast-check'
import { expect, test, vi } from 'vitest'

import { keepPastFigures } from './pastFigures.js'

const DATES = ['2026-01-01', '2026-01-02', '2026-01-03', '2026-01-04']

const seasonOf = (games) => ({
  ledger: {
    seasonId: '20252026',
    games: new Map(games.filter(({ stage }) => stage === 'read').map((game) => [game.id, game])),
  },
  finished: games.filter(({ stage }) => stage !== 'unplayed'),
  unread: games.filter(({ stage }) => stage === 'unread'),
})

test('however games end, are read, corrected or moved, a kept figure is the one worked out afresh', () => {
  const anyGame = fc.record({
    id: fc.nat(4),
    date: fc.constantFrom(...DATES),
    stage: fc.constantFrom('unplayed', 'unread', 'read'),
    sog: fc.nat(3),
  })
  const workOut = ({ ledger, finished }, date) =>
    finished
      .filter((game) => game.date < date)
      .map((game) => [game.id, game.date, ledger.games.get(game.id)?.sog])

  fc.assert(
    fc.property(fc.array(anyGame, { minLength: 10 }), (changes) => {
      const games = new Map()
      let kept
      for (const game of changes) {
        const season = seasonOf([...games.set(game.id, game).values()])
        kept = keepPastFigures(season, kept)
        for (const date of DATES) {
          expect(kept.before(date, 'all', () => workOut(season, date))).toEqual(
            workOut(season, date),
          )
        }
      }
    }),
    { seed: 20 },
  )
})

test("a game's end spares the figures of its own night", () => {
  const earlier = { id: 1, date: DATES[0], stage: 'read' }
  const before = keepPastFigures(seasonOf([earlier]))
  const workOut = vi.fn()
  before.before(DATES[1], 'form', workOut)
  const after = keepPastFigures(
    seasonOf([earlier, { id: 2, date: DATES[1], stage: 'read' }]),
    before,
  )
  after.before(DATES[1], 'form', workOut)
  expect(workOut).toHaveBeenCalledOnce()
})
