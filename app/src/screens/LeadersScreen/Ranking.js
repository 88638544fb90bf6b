import { leaderKey } from '@hockey/rules'
import { useMemo } from 'react'
import { GradualList } from '../../components'

const keyOf = ({ line }) => leaderKey(line)
const renderRow = ({ item: { Row, ...props } }) => <Row {...props} />

/** Draws a `Row` for each of `lines`, with its `line`, its `rank` and any `target`. */
export function Ranking({ lines, Row, target }) {
  // The list draws a cell again when its item changes and not when it moves, so rank is in the item.
  const items = useMemo(
    () => lines.map((line, index) => ({ Row, line, rank: index + 1, target })),
    [Row, lines, target],
  )

  return <GradualList data={items} renderItem={renderRow} keyExtractor={keyOf} />
}
