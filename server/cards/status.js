function leagueProblem({ slate, faults, pace }) {
  const reason = faults.of('scores').reasonFor(slate.today())
  const unreadFor = Date.now() - (slate.day(slate.today())?.readAt ?? 0)
  const isLasting = reason !== null && unreadFor > pace.lastLiveRetry
  return isLasting ? `The league's feed cannot be read: ${reason}.` : null
}

/** What the server can say of itself and its sources now, as plain data. */
export const readStatus = ({ settings, source, slate, faults, pace, lineupHealth }) => ({
  latestVersion: settings.latestVersion,
  storeUrls: { ios: settings.appStoreUrl, android: settings.playStoreUrl },
  source,
  leagueProblem: leagueProblem({ slate, faults, pace }),
  failing: faults.reasons(),
  sources: faults.summary(),
  lineupHealth,
})
