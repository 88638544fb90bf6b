/** Each source's health. A fault is logged when it begins and when it ends, not on every poll. */
export function createFaults(log) {
  const sources = new Map()

  function sourceNamed(name) {
    if (!sources.has(name)) {
      sources.set(name, {
        open: new Map(),
        lastSuccessAt: null,
        lastErrorAt: null,
        lastError: null,
      })
    }
    return sources.get(name)
  }

  return {
    /** `subject` is what failed within the source, such as one game. */
    report(name, subject, reason) {
      const source = sourceNamed(name)
      const isKnown = [...source.open.values()].includes(reason)
      source.open.set(subject, reason)
      source.lastErrorAt = new Date().toISOString()
      source.lastError = `${subject}: ${reason}`
      if (!isKnown) log.warn(`Trouble with ${name} (${subject}): ${reason}. Will keep trying.`)
    },

    clear(name, subject) {
      const source = sourceNamed(name)
      source.lastSuccessAt = new Date().toISOString()
      if (source.open.delete(subject) && source.open.size === 0) log.info(`Recovered: ${name}.`)
    },

    /** Drops a fault whose subject is no longer read, and so can never recover. */
    forget: (name, subject) => sourceNamed(name).open.delete(subject),

    reasonFor: (name, subject) => sourceNamed(name).open.get(subject) ?? null,

    summary: () =>
      Object.fromEntries(
        [...sources].map(([name, { open, ...last }]) => [name, { ...last, isOk: open.size === 0 }]),
      ),
  }
}
