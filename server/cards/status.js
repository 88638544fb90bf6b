function leagueProblem({ slate, faults, pace }) {
  const reason = faults.of('scores').reasonFor(slate.today())
  const unreadFor = Date.now() - (slate.day(slate.today())?.readAt ?? 0)
  const isLasting = reason !== null && unreadFor > pace.lastLiveRetry
  return isLasting ? `The league's feed cannot be read: ${reason}.` : null
}

/** A club with no page has no lineup yet. Any other problem hides whether it has one. */
function lineupStatus(health) {
  const unreadable = Object.entries(health?.problems ?? {})
    .filter(([, reason]) => !reason.endsWith('HTTP 404'))
    .map(([abbrev]) => abbrev)
  return { isOn: health !== undefined, unreadable }
}

/** What the server can say of itself and its sources now, as plain data. */
export const readStatus = ({ settings, source, slate, faults, pace, lineupHealth }) => ({
  latestVersion: settings.latestVersion,
  storeUrls: { ios: settings.appStoreUrl, android: settings.playStoreUrl },
  source,
  leagueProblem: leagueProblem({ slate, faults, pace }),
  lineups: lineupStatus(lineupHealth),
  failing: faults.reasons(),
  sources: faults.summary(),
  lineupHealth,
})
