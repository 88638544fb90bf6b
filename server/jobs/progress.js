const STEP_PERCENT = 10

/** Tells the terminal how the reading of the season is going. */
export function reportProgress({ season, log }) {
  let reported = null

  return () => {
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
