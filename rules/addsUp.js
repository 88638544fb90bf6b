/** Whether the plays account for the header's shots and score. */
export function addsUp(header, shotsAndGoals) {
  const shootoutGoal = header.periodType === 'SO' ? 1 : 0
  return ['home', 'away'].every((side) => {
    const own = shotsAndGoals.filter((play) => play.teamId === header[`${side}Id`])
    const goalsShort = header[`${side}Score`] - own.filter((play) => play.isGoal).length
    const shots = own.filter((play) => play.isShot).length
    return shots === header[`${side}Sog`] && goalsShort >= 0 && goalsShort <= shootoutGoal
  })
}
