/**
 * A slate starts as the store had it, which may be long out of date. It has caught up once today's
 * scoreboard is read, and yesterday's and the plays that have changed today have each been tried.
 */
export function watchCatchUp({ slate, faults }) {
  const lacksPlays = ({ arePlaysTried, playsWanted }) =>
    !arePlaysTried && playsWanted.reason(Date.now()) === 'changed'
  let isCaughtUp = false

  return function hasCaughtUp() {
    if (isCaughtUp) return true
    const [yesterday, today] = slate.dates()
    isCaughtUp =
      slate.isRead(today) &&
      (slate.isRead(yesterday) || faults.of('scores').reasonFor(yesterday) !== null) &&
      !slate.trackersOn(today).some(lacksPlays)
    return isCaughtUp
  }
}
