import { useEffect, useState } from 'react'
import { useWatch } from '../../../../api'

/** By then the launch or the scroll that brought the card into sight is over. */
const REST_MS = 1500

/** Fetches a closed card's rows once it has rested in sight, so that a tap finds them at hand. */
export function RowsAhead({ gameId }) {
  const [restedId, setRestedId] = useState(null)
  useEffect(() => {
    const timer = setTimeout(() => setRestedId(gameId), REST_MS)
    return () => clearTimeout(timer)
  }, [gameId])
  useWatch('cardAhead', restedId === gameId ? gameId : null)
  return null
}
