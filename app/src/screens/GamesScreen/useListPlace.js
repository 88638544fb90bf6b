// Where the list stands. FlashList itself holds what is in sight still while cells above it grow or
// shrink. The list is scrolled only in answer to a tap on a card or a day.
import { useCallback, useLayoutEffect, useRef } from 'react'
import { useReducedMotion } from 'react-native-reanimated'
import { useStore } from 'react-redux'
import { selectCard } from '../../redux'
import { useCardLayout } from './LiveCard'

export const KEEP_PLACE = { disabled: false }

/** A card that opens with less room than this below its head is brought to the top. */
const ROWS_WORTH_SEEING = 4

function isReordered(before, after) {
  const places = new Map(before.map(({ id }, index) => [id, index]))
  const kept = after.map(({ id }) => places.get(id)).filter((place) => place !== undefined)
  return kept.some((place, index) => place < kept[index - 1])
}

/**
 * The list holds on to its top cell, so it is told to let go when cells change places, or a row
 * that changed rank would drag the screen along. This must stand before the list, so that its
 * effect runs first.
 */
export function LetGo({ listRef, items }) {
  const shown = useRef(items)
  useLayoutEffect(() => {
    if (isReordered(shown.current, items)) listRef.current?.prepareForLayoutAnimationRender()
    shown.current = items
  }, [listRef, items])
  return null
}

function headOf(list, gameId) {
  const index = list.props.data.findIndex((item) => item.gameId === gameId)
  return { ...list.getLayout(index), index, isOpen: list.props.data[index]?.isOpen }
}

/**
 * The list keeps heights by index, so it would take a card's new rows for the heads that stood
 * there, and draw and measure five times to fill the screen. It still measures what it draws.
 */
function expectCells(list, { from, top, height }) {
  for (let index = from; list.getLayout(index); index += 1) {
    Object.assign(list.getLayout(index), { y: top + (index - from) * height, height })
  }
}

/** `places` outlives the list, and holds where the fan left each day. */
export function useListPlace(listRef, { date, places }) {
  const { headHeight, rowHeight } = useCardLayout()
  const isMotionReduced = useReducedMotion()
  const store = useStore()
  const hiddenId = useRef(null)

  /** A card closed from deep in its rows comes back into sight, and so do the rows of one opened low. */
  const beforeToggle = useCallback(
    (gameId) => {
      const list = listRef.current
      const { index, y, height, isOpen } = headOf(list, gameId)
      const top = y - list.getAbsoluteLastScrollOffset()
      const room = list.getWindowSize().height - top - height
      hiddenId.current = !isOpen && room < ROWS_WORTH_SEEING * rowHeight ? gameId : null
      expectCells(list, {
        from: index + 1,
        top: y + height,
        height: isOpen ? headHeight : rowHeight,
      })
      if (isOpen && top < 0) list.scrollToOffset({ offset: y, animated: false })
    },
    [listRef, headHeight, rowHeight],
  )

  // Only now is there room to scroll into. Rows that were not held come with a later change.
  function onContentSizeChange() {
    const [list, gameId] = [listRef.current, hiddenId.current]
    if (gameId === null) return
    if (selectCard(store.getState(), gameId)) hiddenId.current = null
    list.scrollToOffset({ offset: headOf(list, gameId).y, animated: !isMotionReduced })
  }

  function onScrollBeginDrag() {
    hiddenId.current = null
  }

  function onScroll({ nativeEvent: { contentOffset } }) {
    const list = listRef.current
    const index = list?.getFirstVisibleIndex()
    const item = list?.props.data[index]
    if (item)
      places.set(date, { id: item.id, viewOffset: contentOffset.y - list.getLayout(index).y })
  }

  function onLoad() {
    const { id, viewOffset } = places.get(date) ?? {}
    const list = listRef.current
    const index = list?.props.data.findIndex((item) => item.id === id)
    if (index >= 0) list.scrollToIndex({ index, viewOffset, animated: false })
  }

  return { beforeToggle, onContentSizeChange, onScrollBeginDrag, onScroll, onLoad }
}
