import { DrawnSoon } from '../DrawnSoon'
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
  const Content = CONTENTS[type]
  return (
    <DrawnSoon isUrgent={rank < URGENT_ROWS} height={rowHeight}>
      <RowMotion id={id} gameId={gameId} rank={rank} sog={line.sog}>
        <Content line={line} />
      </RowMotion>
    </DrawnSoon>
  )
}
