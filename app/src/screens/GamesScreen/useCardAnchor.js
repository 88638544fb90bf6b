import { useRef } from 'react'

/**
 * Holds the first open card in sight still while cards above it grow, shrink or move. FlashList's
 * own anchor is the top row, which would drag the screen along when it changed rank.
 */
export function useCardAnchor(listRef, items) {
  const anchor = useRef(null)
  const offset = useRef(0)

  const headIndex = (gameId) => items.findIndex((item) => item.gameId === gameId)
  const openHeadIndex = (gameId) => items.findIndex((item) => item.gameId === gameId && item.isOpen)
  const topOf = (index) => (index === -1 ? undefined : listRef.current?.getLayout(index)?.y)

  // At the very top nothing is held, so that a game that starts comes into sight.
  function dropAnchor(gameId) {
    anchor.current = offset.current > 0 ? { gameId, top: topOf(headIndex(gameId)) } : null
  }

  function onScroll(event) {
    offset.current = event.nativeEvent.contentOffset.y
    const { startIndex, endIndex } = listRef.current.computeVisibleIndices()
    const inSight = items.slice(startIndex, endIndex + 1)
    dropAnchor(inSight.find(({ type, isOpen }) => isOpen || type !== 'head')?.gameId)
  }

  function onCommitLayoutEffect() {
    const held = anchor.current
    const shift = held ? topOf(openHeadIndex(held.gameId)) - held.top : 0
    if (!shift) return
    held.top += shift
    offset.current += shift
    listRef.current.scrollToOffset({ offset: offset.current, animated: false })
  }

  /** A tapped head stays under the thumb, and one closed from deep in its rows comes into sight. */
  function holdHead(gameId) {
    const top = topOf(openHeadIndex(gameId))
    if (top < offset.current) listRef.current.scrollToOffset({ offset: top, animated: false })
    dropAnchor(gameId)
  }

  return { onScroll, onCommitLayoutEffect, holdHead }
}
