// The list places its reused cells by position, but the Tab key and screen readers go by the DOM.
import { useImperativeHandle, useLayoutEffect, useRef } from 'react'
import { View } from 'react-native'

/** Moving a cell has it laid out again, so that waits until a tap or a scroll is over. */
const SETTLE_MS = 150

const indexes = new WeakMap()
const unsorted = new Set()
let timer = null

/** Moves the other cells around the focused one, which a move would blur. */
function sortCells(list) {
  const cells = [...list.children].sort((a, b) => indexes.get(a) - indexes.get(b))
  const fixed = Math.max(
    0,
    cells.findIndex((cell) => cell.contains(document.activeElement)),
  )
  const isOutOfOrder = (at) =>
    cells[at].compareDocumentPosition(cells[at + 1]) & Node.DOCUMENT_POSITION_PRECEDING
  for (let at = fixed - 1; at >= 0; at -= 1) if (isOutOfOrder(at)) cells[at + 1].before(cells[at])
  for (let at = fixed; at < cells.length - 1; at += 1) {
    if (isOutOfOrder(at)) cells[at].after(cells[at + 1])
  }
}

function sortLists() {
  unsorted.forEach(sortCells)
  unsorted.clear()
}

document.addEventListener('keydown', ({ key }) => key === 'Tab' && sortLists(), { capture: true })

export function RowCell({ index, ref, ...props }) {
  const cellRef = useRef(null)
  useImperativeHandle(ref, () => cellRef.current, [])
  useLayoutEffect(() => {
    indexes.set(cellRef.current, index)
    unsorted.add(cellRef.current.parentNode)
    clearTimeout(timer)
    timer = setTimeout(sortLists, SETTLE_MS)
  }, [index])
  return <View ref={cellRef} {...props} />
}
