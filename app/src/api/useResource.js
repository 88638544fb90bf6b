import { useFocusEffect } from '@react-navigation/native'
import { createContext, useCallback, useContext, useEffect } from 'react'
import { useSelector } from 'react-redux'
import { resourceKey, selectFailure, selectOldCopyTime } from '../redux'
import { RESOURCES } from './resources'

/** By then the launch is over, and the cards in sight have their rows. */
const AHEAD_AFTER_MS = 2500

export const SyncContext = createContext(null)

/** Keeps a resource fresh while the screen is focused, without drawing again when it changes. */
export function useWatch(kind, id) {
  const sync = useContext(SyncContext)
  const lacksId = RESOURCES[kind].hasId && !id
  useFocusEffect(
    useCallback(() => (lacksId ? undefined : sync.watch(kind, id)), [sync, kind, id, lacksId]),
  )
}

/** Reads `kinds` once, soon after launch, so that their screens open with something to show. */
export function useReadAhead(kinds) {
  const sync = useContext(SyncContext)
  useEffect(() => {
    const timer = setTimeout(() => kinds.forEach(sync.readAhead), AHEAD_AFTER_MS)
    return () => clearTimeout(timer)
  }, [sync, kinds])
}

/** A resource's last `failure`, if its last read failed, and the way to `retry`. */
export function useFailure(kind, id) {
  const sync = useContext(SyncContext)
  const failure = useSelector((state) => selectFailure(state, resourceKey(kind, id)))
  return { failure, retry: () => sync.retry(kind, id) }
}

/** What a screen needs from the server. The resources are listed in `../redux/README.md`. */
export function useResource(kind, id) {
  useWatch(kind, id)
  const data = useSelector((state) => RESOURCES[kind].select(state, id))
  const oldCopyTime = useSelector((state) => selectOldCopyTime(state, resourceKey(kind, id)))
  return { data, oldCopyTime, ...useFailure(kind, id) }
}
