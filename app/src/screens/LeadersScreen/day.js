// A day's games change with every tick of a clock. These draw again only when the list would differ.
import { shallowEqual, useSelector } from 'react-redux'
import { useFailure } from '../../api'
import { Loaded } from '../../components'
import { selectDay, selectGamesOn } from '../../redux'

export const useGameIds = (date, test) =>
  useSelector(
    (state) =>
      selectGamesOn(state, date)
        .filter(test)
        .map((game) => game.id),
    shallowEqual,
  )

/** Holds its children back until the day is read, so that they never take unread for empty. */
export function DayKnown({ date, children }) {
  const isKnown = useSelector((state) => selectDay(state, date) !== undefined)
  const resource = { data: isKnown ? date : undefined, ...useFailure('day', date) }
  return <Loaded resource={resource}>{() => children}</Loaded>
}
