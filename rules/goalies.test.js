import { expect, test } from 'vitest'

import { formatSavePercentage, goalieTier, savePercentage } from './index.js'

test.each([
  [4, 4, null],
  [5, 5, 'elite'],
  [53, 57, 'elite'],
  [13, 14, 'solid'],
  [9, 10, 'solid'],
  [22, 25, 'shaky'],
  [7, 8, 'struggling'],
])('%i saves on %i shots is %s, by the figure as shown', (saves, shots, tier) => {
  expect(goalieTier(saves, shots)).toBe(tier)
})

test('a save percentage is written the hockey way', () => {
  const written = [
    [22, 24],
    [5, 5],
    [0, 5],
  ].map((line) => formatSavePercentage(savePercentage(...line)))
  expect(written).toEqual(['.917', '1.000', '.000'])
})
