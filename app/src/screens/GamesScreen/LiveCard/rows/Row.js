import { DrawnSoon } from '../DrawnSoon'
import { useCardLayout } from '../layout'
import { FormRow } from './FormRow'
import { GoalieRow } from './GoalieRow'
import { RowMotion } from './RowMotion'
import { SkaterRow } from './SkaterRow'

const CONTENTS = { skater: SkaterRow, goalie: GoalieRow, form: FormRow }

/** A tap draws this many rows at once. The rest follow while the card is still unfolding. */
const URGENT_ROWS = 3

/** A row slides or flashes only for a change under the same `motionId`. */
export function Row({ motionId, type, gameId, line, rank }) {
  const { rowHeight } = useCardLayout()
  const Content = CONTENTS[type]
  return (
    <DrawnSoon isUrgent={rank < URGENT_ROWS} height={rowHeight}>
      <RowMotion id={motionId} gameId={gameId} rank={rank} sog={line.sog}>
        <Content line={line} />
      </RowMotion>
    </DrawnSoon>
  )
}
