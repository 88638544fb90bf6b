// When to read one game's plays. The header tells us that there is something new to find.

const signatureOf = ({ state, period, homeScore, awayScore, homeSog, awaySog }) =>
  [state, period, homeScore, awayScore, homeSog, awaySog].join()

/** Whether the plays account for the header's shots and score. */
export function addsUp(header, plays) {
  const shootoutGoal = header.periodType === 'SO' ? 1 : 0
  return ['home', 'away'].every((side) => {
    const own = plays.filter((play) => play.teamId === header[`${side}Id`])
    const goalsShort = header[`${side}Score`] - own.filter((play) => play.isGoal).length
    const shots = own.filter((play) => play.isShot).length
    return shots === header[`${side}Sog`] && goalsShort >= 0 && goalsShort <= shootoutGoal
  })
}

export function createChase(pace) {
  let signature = null
  let changes = []
  const changedAt = () => changes.at(-1)?.at ?? -Infinity

  return {
    changedAt,
    isOn: (now) => now - changedAt() < pace.playsChase,

    /** A header that needs no reading is only remembered. */
    noteHeader(header, now, { needsReading }) {
      if (signatureOf(header) === signature) return
      signature = signatureOf(header)
      if (!needsReading) return
      const recent = changes.filter(({ at }) => now - at < pace.playsChase)
      changes = [...recent, { at: now, shots: header.homeSog + header.awaySog }]
    },

    /** 'brisk' once the oldest missing shot is overdue, 'gentle' before that, or null for not yet. */
    retryDue(plays, readAt, now) {
      const shotsRead = plays.filter((play) => play.isShot).length
      const oldestMissing = changes.find(({ shots }) => shots > shotsRead) ?? changes.at(-1)
      if (now - oldestMissing.at >= pace.playsLag) {
        return now - readAt >= pace.playsBrisk ? 'brisk' : null
      }
      return now - readAt >= pace.playsLag / 2 ? 'gentle' : null
    },
  }
}
