import { renderHook } from '@testing-library/react-native'
import { useCatchUps } from './useCatchUps'

const listOf = (shots) => [
  { id: 'head' },
  ...shots.map((sog, player) => ({ id: `skater-${player}`, line: { sog } })),
]

test.each([
  ['one shot is news', [1, 0, 0], [2, 0, 0], 0],
  ['a shot given to another player is news', [1, 0, 0], [0, 1, 0], 0],
  ['a card that opens is no catch-up', [], [3, 2, 1], 0],
  ['shots by three players at once are one', [1, 0, 0], [2, 1, 1], 1],
])('%s', (_, before, after, count) => {
  const { result, rerender } = renderHook(useCatchUps, { initialProps: listOf(before) })
  rerender(listOf(after))
  expect(result.current).toBe(count)
})
