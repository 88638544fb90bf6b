import { found } from './answers.js'

/** The replies about the server itself. */
export function statusEntries({ slate, season, faults, settings, source, pace, lineupHealth }) {
  function leagueProblem() {
    const reason = faults.of('scores').reasonFor(slate.today())
    const unreadFor = Date.now() - (slate.day(slate.today())?.readAt ?? 0)
    const isLasting = reason !== null && unreadFor > pace.lastLiveRetry
    return isLasting ? `The league's feed cannot be read: ${reason}.` : null
  }

  return {
    meta: () =>
      found({
        latestVersion: settings.latestVersion,
        storeUrls: { ios: settings.appStoreUrl, android: settings.playStoreUrl },
        season: season.view().season,
        today: slate.today(),
        source,
        progress: season.view().progress,
        leagueProblem: leagueProblem(),
      }),

    health() {
      const sources = faults.summary()
      const isOk = Object.values(sources).every((one) => one.isOk)
      return found({
        status: isOk ? 'ok' : 'degraded',
        ...season.view().progress,
        sources: { ...sources, lineups: lineupHealth() },
      })
    },
  }
}
