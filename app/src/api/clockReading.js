import { useFocusEffect } from '@react-navigation/native'
import { useCallback, useContext, useState } from 'react'
import { gamePath } from './plainReplies'
import { SyncContext } from './useResource'

const ASK_EVERY_MS = 2000

/** Asks until there is a reading other than `skipped`, or until the returned function is called. */
function seekReading(read, skipped, report) {
  let timer
  let isWanted = true

  async function ask() {
    const reply = await read().catch(() => null)
    if (!isWanted) return
    if (reply?.reading && reply.reading.heldSince !== skipped?.heldSince) return report(reply)
    report({ isFailing: reply === null })
    timer = setTimeout(ask, ASK_EVERY_MS)
  }

  report({})
  ask()
  return () => {
    isWanted = false
    clearTimeout(timer)
  }
}

/**
 * Holds one undelayed `reading` of a game's running clock, until `skip()` asks for the next. It is
 * the one thing that the app reads ahead of the fan's delay, so it stays out of the store.
 */
export function useClockReading(gameId) {
  const sync = useContext(SyncContext)
  const [skipped, setSkipped] = useState(null)
  const [{ reading, isFailing }, report] = useState({})
  useFocusEffect(
    useCallback(
      () => seekReading(() => sync.readUndelayed(`${gamePath(gameId)}/clock`), skipped, report),
      [sync, gameId, skipped],
    ),
  )
  return { reading, isFailing, skip: () => setSkipped(reading) }
}
