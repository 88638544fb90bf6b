import { foldName } from '@hockey/rules'

/** Folds every name once, so that a keystroke only compares strings. */
export function indexPlayers(players) {
  return players.map((player) => {
    const name = foldName(player.name)
    return { player, words: name.split(' '), letters: name.replaceAll(' ', '') }
  })
}

/**
 * The players whose names hold every word typed, in any order. Those whose names start with the
 * words come first: "ma" is more likely Matthews than Thomas.
 */
export function searchPlayers(index, { query, teamId }) {
  const terms = foldName(query).split(' ')
  const starting = []
  const containing = []
  for (const { player, words, letters } of index) {
    if (teamId !== null && player.teamId !== teamId) continue
    if (!terms.every((term) => letters.includes(term))) continue
    const isStart = terms.every((term) => words.some((word) => word.startsWith(term)))
    const matches = isStart ? starting : containing
    matches.push(player)
  }
  return [...starting, ...containing]
}
