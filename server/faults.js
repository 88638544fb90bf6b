/** One source's faults, by subject. Each is logged when it begins, and not on every poll. */
export function createSourceFaults(source, log) {
  const open = new Map()
  const latest = { lastSuccessAt: null, lastErrorAt: null, lastError: null }

  return {
    /** `subject` is what failed within the source, such as one game. */
    report(subject, reason) {
      const isKnown = [...open.values()].includes(reason)
      open.set(subject, reason)
      latest.lastErrorAt = new Date().toISOString()
      latest.lastError = `${subject}: ${reason}`
      if (!isKnown) log.warn(`Trouble with the ${source} (${subject}): ${reason}`)
    },

    clear(subject) {
      latest.lastSuccessAt = new Date().toISOString()
      if (open.delete(subject) && open.size === 0) log.info(`Recovered: the ${source}`)
    },

    /** Drops a fault whose subject is no longer read, and so can never recover. */
    forget: (subject) => open.delete(subject),
    reasonFor: (subject) => open.get(subject) ?? null,
    reasons: () => Object.fromEntries(open),
    isFailing: () => open.size > 0,
    summary: () => ({ ...latest, isOk: open.size === 0 }),
  }
}

/** The faults of every source, for `/health`. */
export function createFaults(log) {
  const sources = new Map()

  return {
    of(source) {
      if (!sources.has(source)) sources.set(source, createSourceFaults(source, log))
      return sources.get(source)
    },

    /** Why each subject is failing, by source. A source with no fault is left out. */
    reasons: () =>
      Object.fromEntries(
        [...sources]
          .filter(([, one]) => one.isFailing())
          .map(([name, one]) => [name, one.reasons()]),
      ),

    summary: () => Object.fromEntries([...sources].map(([name, one]) => [name, one.summary()])),
  }
}
