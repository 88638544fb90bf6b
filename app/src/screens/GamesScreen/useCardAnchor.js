import { useRef } from 'react'

/**
 * Holds the open card at the top of the screen still while cards above it grow, shrink or move.
 * FlashList's own anchor is the top row, which would drag the screen along when it changed rank.
 */
export function useCardAnchor(listRef, items) {
  const anchor = useRef(null)
  const offset = useRef(0)

  function openCardTop(gameId) {
    const index = items.findIndex((item) => item.gameId === gameId && item.isOpen)
    return index === -1 ? undefined : listRef.current?.getLayout(index)?.y
  }

  function dropAnchor() {
    const gameId = offset.current > 0 && items[listRef.current?.getFirstVisibleIndex()]?.gameId
    anchor.current = { gameId, top: openCardTop(gameId) }
  }

  function onScroll(event) {
    offset.current = event.nativeEvent.contentOffset.y
    dropAnchor()
  }

  function onCommitLayoutEffect() {
    const shift = anchor.current ? openCardTop(anchor.current.gameId) - anchor.current.top : 0
    if (!shift) return
    anchor.current.top += shift
    offset.current += shift
    listRef.current.scrollToOffset({ offset: offset.current, animated: false })
  }

  /** A card closed from deep in its rows would otherwise leave the fan among other games. */
  function revealHead(gameId) {
    const top = openCardTop(gameId)
    if (top < offset.current) listRef.current.scrollToOffset({ offset: top, animated: false })
  }

  return { onScroll, onCommitLayoutEffect, revealHead }
}
