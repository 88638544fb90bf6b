import { expect, test } from 'vitest'

import { isRecheckDue } from './rechecks.js'

const HALF_HOUR = 30 * 60_000
const PACE = { firstRecheck: HALF_HOUR, daily: 48 * HALF_HOUR }

test('a finished game is read again after half an hour, then daily for a week, then never', () => {
  const game = { endedAt: 0, readAt: 0 }
  const hours = []
  for (let now = 0; now < 30 * PACE.daily; now += HALF_HOUR) {
    if (!isRecheckDue(game, now, PACE)) continue
    game.readAt = now
    hours.push(now / HALF_HOUR / 2)
  }
  expect(hours).toEqual([0.5, 24, 48, 72, 96, 120, 144, 168])
})
