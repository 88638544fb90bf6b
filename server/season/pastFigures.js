/** The date of the earliest game that one season has finished or counted otherwise than another. */
function firstDifference(before, after) {
  const isSameSeason = before.ledger.seasonId === after.ledger.seasonId
  if (!isSameSeason || (before.unread === null) !== (after.unread === null)) return ''
  const finishedOf = ({ finished }) => new Map(finished.map((game) => [game.id, game]))
  const onlyIn = (one, other, isSame) =>
    [...one.values()].filter((game) => !isSame(game, other.get(game.id)))
  const between = (one, other, isSame) => [
    ...onlyIn(one, other, isSame),
    ...onlyIn(other, one, isSame),
  ]
  const differing = [
    ...between(before.ledger.games, after.ledger.games, Object.is),
    ...between(finishedOf(before), finishedOf(after), (game, twin) => game.date === twin?.date),
  ]
  return differing.map(({ date }) => date).sort()[0] ?? '9999'
}

/**
 * Keeps figures that rest only on the days before a date, from one snapshot of the season to the
 * next, until a game of those days changes. Otherwise each game's end would have every card go
 * through every player's whole season again.
 */
export function keepPastFigures(season, earlier) {
  const lastGoodDate = earlier ? firstDifference(earlier.season, season) : ''
  const days = new Map([...(earlier?.days ?? [])].filter(([date]) => date <= lastGoodDate))

  return {
    season,
    days,
    before(date, name, workOut) {
      if (!days.has(date)) days.set(date, new Map())
      const figures = days.get(date)
      if (!figures.has(name)) figures.set(name, workOut())
      return figures.get(name)
    },
  }
}
