/** His shots after his last goal, or all of them if he has none. `plays` are his own, in order. */
export function shotsAfterLastGoal(plays) {
  const lastGoal = plays.map((play) => play.isGoal).lastIndexOf(true)
  return plays.slice(lastGoal + 1).filter((play) => play.isShot).length
}

/** SSLG once `game` is added to the value before it. A goal makes an unknown value known. */
export function sslgAfter(before, game) {
  if (game.goals > 0) return game.shotsAfterLastGoal
  return before === null ? null : before + game.sog
}

/** `log` is newest first, and reaches back to the season's start only if `isComplete`. */
export function seasonSslg({ log, isComplete }) {
  return log.reduceRight(sslgAfter, isComplete ? 0 : null)
}
