const STEP_PERCENT = 10

/** Tells the terminal how the reading of the season is going, and at what rate if that is less than set. */
export function reportProgress({ league, season, log }) {
  let reportedRate = league.ceiling
  let reported = null

  return () => {
    if (league.rate() !== reportedRate) {
      reportedRate = league.rate()
      log.info(
        `Since the league's last 429, its rate is ${reportedRate.toFixed(2)} requests a second.`,
      )
    }
    const { gamesRead, gamesToRead } = season.current().progress
    if (gamesToRead === null) return
    const total = gamesRead + gamesToRead
    const step = gamesToRead === 0 ? 'done' : Math.floor((gamesRead * 100) / total / STEP_PERCENT)
    if (step === reported) return
    reported = step
    if (step === 'done') log.info(`The season is up to date: ${gamesRead} games.`)
    else log.info(`Reading the season: ${gamesRead} of ${total} games.`)
  }
}
