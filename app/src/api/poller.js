import { resourceKey } from '../redux'
import { createReader } from './reader'

/** Reads each watched resource when it falls due, on one timer. */
export function createPoller({ store, client }) {
  const readers = new Map()
  const watchers = new Map()
  // What has stopped being watched since anything last started: the screen under a sheet.
  const covered = new Set()
  let isRunning = false
  let timer = null

  function readWhatIsDue() {
    clearTimeout(timer)
    if (!isRunning) return
    const now = performance.now()
    let nextAt = Infinity
    for (const reader of watchers.keys()) {
      const dueAt = reader.dueAt()
      if (dueAt <= now) reader.read()
      else nextAt = Math.min(nextAt, dueAt)
    }
    if (nextAt < Infinity) timer = setTimeout(readWhatIsDue, Math.ceil(nextAt - now))
  }

  // Readers outlive their watchers, so that coming back to a tab does not read a fresh list again.
  function readerOf(kind, id) {
    const key = resourceKey(kind, id)
    if (!readers.has(key)) {
      readers.set(key, createReader({ kind, id, store, client, onSettled: readWhatIsDue }))
    }
    return readers.get(key)
  }

  /** Keeps a resource fresh until the returned function is called. */
  function watch(kind, id) {
    const reader = readerOf(kind, id)
    // While it was out of its room, it heard no pushes.
    if (!watchers.has(reader) && (reader.room || reader.hasFailed())) reader.expire()
    covered.clear()
    watchers.set(reader, (watchers.get(reader) ?? 0) + 1)
    readWhatIsDue()
    return () => {
      const count = watchers.get(reader) - 1
      if (count > 0) watchers.set(reader, count)
      else watchers.delete(reader)
      covered.add(reader)
    }
  }

  function refreshWhere(matches) {
    for (const reader of readers.values()) if (matches(reader)) reader.expire()
    readWhatIsDue()
  }

  function readIfExpired(reader) {
    if (isRunning && reader.dueAt() === 0) reader.read()
  }

  return {
    watch,
    readWhatIsDue,
    refreshWhere,
    refresh: (kind, id) => refreshWhere((reader) => reader === readers.get(resourceKey(kind, id))),
    readCovered: () => covered.forEach(readIfExpired),
    readAhead: (kind) => readIfExpired(readerOf(kind)),
    rooms: () => [...watchers.keys()].map((reader) => reader.room).filter(Boolean),
    resume() {
      isRunning = true
      refreshWhere(() => true)
    },
    pause() {
      isRunning = false
      clearTimeout(timer)
    },
  }
}
