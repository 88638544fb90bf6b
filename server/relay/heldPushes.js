/**
 * Holds a new reader's pushes until it has caught up. Only the last about each subject is then let
 * out: a fan has missed the ones before it, and so reads that subject again.
 */
export function holdPushes() {
  const held = new Map()

  return function letOut(pushes, isCaughtUp) {
    if (isCaughtUp && held.size === 0) return pushes
    for (const push of pushes) held.set(`${push.room} ${push.payload.changes?.id}`, push)
    if (!isCaughtUp) return []
    const last = [...held.values()]
    held.clear()
    return last
  }
}
