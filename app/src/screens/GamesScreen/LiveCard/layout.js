import { createContext, useContext, useMemo } from 'react'
import { StyleSheet, useWindowDimensions } from 'react-native'
import { colors, COLUMN_WIDTH } from '../../../theme'

export const MAX_FONT_SCALE = 1.5

/** Below this width, in units of the text's size, a row's parts no longer fit side by side. */
const STACK_BELOW = 310
/** Below this, a row's second line cannot hold a team, a heat and a fact. */
const TIGHT_BELOW = 345
const THREE_CHIPS_FROM = 370
const TWO_CHIPS_FROM = 250
const STACKED_TIMELINE_INSET = 44
const FACT_WIDTH = 76

/** The card's measurements at a window's width and the phone's text size. */
function cardLayout(windowWidth, fontScale) {
  const scale = Math.min(Math.max(fontScale, 1), MAX_FONT_SCALE)
  const width = Math.min(windowWidth, COLUMN_WIDTH)
  const room = width / scale
  const isStacked = room < STACK_BELOW
  return {
    scale,
    isStacked,
    isTight: !isStacked && room < TIGHT_BELOW,
    chipCount: 1 + Number(room >= TWO_CHIPS_FROM) + Number(room >= THREE_CHIPS_FROM),
    /** About as tall as a closed card of a game in progress. */
    headHeight: isStacked ? 50 + 118 * scale : 44 + 86 * scale,
    rowHeight: Math.ceil(isStacked ? 38 + 44 * scale : 18 + 36 * scale),
    /** A stacked row with no timeline has one line fewer. */
    plainRowHeight: Math.ceil(18 + (isStacked ? 44 : 36) * scale),
    slotWidth: 36 * scale,
    sogWidth: 32 * scale,
    expectedWidth: 56 * scale,
    sslgWidth: 32 * scale,
    timelineWidth: isStacked
      ? width - STACKED_TIMELINE_INSET - FACT_WIDTH * scale
      : Math.round(64 + (room - 320) * 0.4),
  }
}

const LayoutContext = createContext(null)

/** Watches the window once, for every part of every card. */
export function CardLayoutProvider({ children }) {
  const { width, fontScale } = useWindowDimensions()
  const layout = useMemo(() => cardLayout(width, fontScale), [width, fontScale])
  return <LayoutContext value={layout}>{children}</LayoutContext>
}

export const useCardLayout = () => useContext(LayoutContext)

export const cardStyles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center' },
  mirrored: { flexDirection: 'row-reverse' },
  grow: { flex: 1 },
  bold: { fontWeight: '700' },
  muted: { color: colors.mutedText },
})
