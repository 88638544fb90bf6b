import { FlashList } from '@shopify/flash-list'
import { RowCell } from './RowCell'
import { useAfterFrame } from './useAfterFrame'

// By default the list holds on to its top row, and is dragged along when that row changes rank.
const NO_ANCHOR = { disabled: true }

/** About two rows. Each one drawn off screen makes a tap or a key slower. */
const DRAW_DISTANCE = 120

/** Cells kept for reuse stay mounted, and are drawn again whenever their game changes. */
const SPARE_CELLS = 1

/** A FlashList for rows that change places. */
export function RowList(props) {
  return (
    <FlashList
      maintainVisibleContentPosition={NO_ANCHOR}
      CellRendererComponent={RowCell}
      drawDistance={DRAW_DISTANCE}
      maxItemsInRecyclePool={SPARE_CELLS}
      {...props}
    />
  )
}

const FIRST_ROWS = 4
const IN_ONE_PASS = { initialDrawBatchSize: FIRST_ROWS }

/** Opens with its first rows and draws the rest just after, so that a tap need not wait for them. */
export function GradualList({ data, ...props }) {
  const isWhole = useAfterFrame(true, false)
  return (
    <RowList
      data={isWhole ? data : data.slice(0, FIRST_ROWS)}
      overrideProps={IN_ONE_PASS}
      {...props}
    />
  )
}
