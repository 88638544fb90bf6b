// When to read one game's plays. The header tells us that there is something new to find.
import { addsUp, hasStarted, isInProgress, isRecheckDue } from '#rules'

const signatureOf = ({ state, period, homeScore, awayScore, homeSog, awaySog }) =>
  [state, period, homeScore, awayScore, homeSog, awaySog].join()

const isProvisional = (play) => play.playerId === null || play.isShotAssumed

function isSettled({ header, record }) {
  if (record === null) return false
  const isAsFinal = header.state !== 'final' || record.header.state === 'final'
  return isAsFinal && addsUp(header, record.plays) && !record.plays.some(isProvisional)
}

/** `game` is the tracker. A stored record that already matches its header starts no chase. */
export function createChase(game, pace) {
  let signature = isSettled(game) ? signatureOf(game.header) : null
  let changes = []
  let askedAt = game.readAt
  const changedAt = () => changes.at(-1)?.at ?? -Infinity
  const isOn = (now) => now - changedAt() < pace.playsChase

  /** Brisk only while a missing play is due, so that one that never comes starves no other game. */
  function retryDue(now) {
    const { plays } = game.record
    const shotsRead = plays.filter((play) => play.isShot).length
    const missing = changes.filter(({ shots }) => shots > shotsRead)
    const isDue = ({ at }) => now - at >= pace.playsLag && now - at < pace.playsLongestLag
    const isBrisk = !addsUp(game.header, plays) && [...missing, changes.at(-1)].some(isDue)
    if (isBrisk) return now - askedAt >= pace.playsBrisk ? 'brisk' : null
    return now - askedAt >= pace.playsLag / 2 ? 'gentle' : null
  }

  function routineDue(now) {
    const isFresh = now - changedAt() < pace.firstRecheck
    const isOpen =
      isInProgress(game.header) || game.endedAt === null || (isFresh && !isSettled(game))
    if (isOpen) return now - askedAt >= pace.playsRoutine
    return now - askedAt >= pace.setbackRetry && isRecheckDue(game, now, pace)
  }

  return {
    isOn,
    noteRead: (at) => (askedAt = at),

    noteHeader(header, now) {
      if (signatureOf(header) === signature) return
      signature = signatureOf(header)
      const recent = changes.filter(({ at }) => now - at < pace.playsChase)
      changes = [...recent, { at: now, shots: header.homeSog + header.awaySog }]
    },

    /** Why the plays should be read now, as the name of a priority, or null. */
    due(now) {
      if (!hasStarted(game.header)) return null
      if (game.record === null) return isInProgress(game.header) ? 'changed' : 'essential'
      if (askedAt < changedAt()) return 'changed'
      if (game.arePlaysInDoubt && now - askedAt >= pace.setbackRetry) return 'gentle'
      if (isOn(now) && !isSettled(game)) return retryDue(now)
      return routineDue(now) ? 'routine' : null
    },
  }
}
