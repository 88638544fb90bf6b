import { useDeferredValue } from 'react'
import { View } from 'react-native'
import { useCardLayout } from '../layout'
import { FormRow } from './FormRow'
import { GoalieRow } from './GoalieRow'
import { RowMotion } from './RowMotion'
import { SkaterRow } from './SkaterRow'

const CONTENTS = { skater: SkaterRow, goalie: GoalieRow, form: FormRow }

/** A tap draws this many rows at once. The rest follow while the card is still unfolding. */
const URGENT_ROWS = 3

export function Row({ id, type, gameId, line, rank }) {
  const { rowHeight } = useCardLayout()
  const isDrawn = useDeferredValue(true, rank < URGENT_ROWS)
  if (!isDrawn) return <View style={{ height: rowHeight }} />

  const Content = CONTENTS[type]
  return (
    <RowMotion id={id} gameId={gameId} rank={rank} sog={line.sog}>
      <Content line={line} />
    </RowMotion>
  )
}
