import { useEffect, useState } from 'react'

/**
 * `useDeferredValue` for what a list is given. FlashList changes its layout as it renders, so a
 * deferred render that React drops would leave it with cells for rows that it does not have.
 */
export function useAfterFrame(value, firstValue = value) {
  const [shown, setShown] = useState(firstValue)
  useEffect(() => {
    const frame = requestAnimationFrame(() => setShown(value))
    return () => cancelAnimationFrame(frame)
  }, [value])
  return shown
}
