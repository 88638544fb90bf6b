/** The faults that stand now, by subject. Each is logged when it starts and when it ends. */
export function createFaults(log) {
  const reasons = new Map()
  let latest = { lastErrorAt: null, lastError: null }

  return {
    report(subject, reason) {
      const lastError = `${subject}: ${reason}`
      if (reasons.get(subject) !== reason) log.warn(`Lineups, ${lastError}`)
      reasons.set(subject, reason)
      latest = { lastErrorAt: new Date().toISOString(), lastError }
    },

    clear(subject) {
      if (reasons.delete(subject)) log.info(`Lineups, ${subject}: working again`)
    },

    reasonFor: (subject) => reasons.get(subject),
    latest: () => latest,
  }
}
