import { render } from '@testing-library/react-native'
import { withTiming } from 'react-native-reanimated'
import { CardLayoutProvider } from '../layout'
import { OpeningContext, RowMotion, useOpening } from './RowMotion'

jest.mock('react-native-reanimated', () => ({
  __esModule: true,
  ...jest.requireActual('react-native-reanimated'),
  withTiming: jest.fn((target) => target),
}))

function Cell(props) {
  return (
    <OpeningContext value={useOpening()}>
      <RowMotion id="sniper" gameId="g1" rank={5} sog={2} {...props} />
    </OpeningContext>
  )
}

test.each([
  ['a new shot flashes the row', { sog: 3 }, 1],
  ['a new rank slides it', { rank: 6 }, 1],
  ['a shot that lifts him does both', { sog: 3, rank: 1 }, 2],
  ['a shot taken back does neither', { sog: 1 }, 0],
  ['a cell recycled for a busier player does neither', { id: 'other', sog: 7, rank: 0 }, 0],
])('%s', (_, change, animations) => {
  withTiming.mockClear()
  render(<Cell />, { wrapper: CardLayoutProvider }).rerender(<Cell {...change} />)
  expect(withTiming).toHaveBeenCalledTimes(animations)
})
