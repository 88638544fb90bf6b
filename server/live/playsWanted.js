// Why one game's plays are worth reading. The scoreboard says when there is something new to find.
import { addsUp, hasStarted, isInProgress, isRecheckDue } from '#rules'

const advantageOf = ({ situation }) =>
  situation?.powerPlay ? `${situation.powerPlay.teamId} ${situation.powerPlay.opponents}` : null

/** All of a header that a play can lie behind, and so never the clock. */
const signatureOf = (header) =>
  [
    ...['state', 'period', 'homeScore', 'awayScore', 'homeSog', 'awaySog', 'goalCredits'].map(
      (field) => header[field],
    ),
    advantageOf(header),
    header.situation?.emptyNetTeamId,
    header.situation === null,
  ].join()

const isProvisional = (play) => play.playerId === null || play.isShotAssumed

function isSettled({ header, record }) {
  if (record === null) return false
  const isAsFinal = header.state !== 'final' || record.header.state === 'final'
  return (
    isAsFinal && addsUp(header, record.shotsAndGoals) && !record.shotsAndGoals.some(isProvisional)
  )
}

/** `game` is the tracker. A stored record that already matches its header is no change. */
export function createPlaysWanted(game, pace) {
  let seen = isSettled(game) ? game.header : null
  let changedAt = -Infinity
  let penaltyDueAt = -Infinity
  let askedAt = Math.min(game.readAt, Date.now() - 1)
  const isChangeRecent = (now) => now - changedAt < pace.playsLongestLag

  return {
    isChangeRecent,
    noteRead: (at) => (askedAt = at),

    noteHeader(header, now) {
      if (seen && signatureOf(header) === signatureOf(seen)) return
      if (seen && advantageOf(header) && advantageOf(header) !== advantageOf(seen)) {
        penaltyDueAt = now + pace.playsLag
      }
      seen = header
      changedAt = now
    },

    /**
     * `changed`: the scoreboard has news. `trailing`: the plays have yet to show it. `open`: they can
     * change with no sign on the scoreboard. `recheck`: the league may have corrected them. Or null.
     */
    reason(now) {
      if (!hasStarted(game.header)) return null
      if (game.record === null || askedAt < changedAt) return 'changed'
      const isUnsettled = now - changedAt < pace.firstRecheck && !isSettled(game)
      const isAwaited = isChangeRecent(now) && (isUnsettled || askedAt < penaltyDueAt)
      if (isAwaited || game.arePlaysInDoubt) return 'trailing'
      if (isInProgress(game.header) || game.endedAt === null || isUnsettled) return 'open'
      const isDue = isRecheckDue({ readAt: askedAt, endedAt: game.endedAt }, now, pace)
      return isDue || game.record.isOutdated ? 'recheck' : null
    },
  }
}
