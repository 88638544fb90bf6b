const LONGEST_START_MS = 20_000

const resultOf = ({ game }) => `${game.state} ${game.awayScore} ${game.homeScore}`

const isWhole = ({ season, cards }) =>
  season.progress.gamesToRead === 0 &&
  season.table !== undefined &&
  season.nearby.days.has(season.today) &&
  season.clubs.every((abbrev) => season.clubsWithRoster.has(abbrev)) &&
  ![...cards.values()].some(({ game }) => game.arePlaysDelayed)

const tellsOfPlay = (before, after) =>
  [...after.cards].some(([id, card]) => resultOf(before.cards.get(id) ?? card) !== resultOf(card))

/**
 * A server's first seconds of reading are not a past worth replaying to a delayed fan. They count
 * as one moment, which ends when all is read, or else just before a goal or a game's end.
 */
export function watchStartUp() {
  const deadline = performance.now() + LONGEST_START_MS
  let isStarting = true

  return function isStartingUp(before, after) {
    isStarting &&= performance.now() < deadline && !isWhole(before) && !tellsOfPlay(before, after)
    return isStarting
  }
}
