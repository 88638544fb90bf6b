import { descending, foldName } from '@hockey/rules'

/** Fewer letters than this would name half the teams. */
const LETTERS_FOR_A_TEAM = 3

/** The server sends players by name. */
export const ORDERS = {
  name: null,
  shots: descending((player) => player.sogPerGame),
  points: descending((player) => player.points),
}

const wordsOf = (text) => foldName(text).split(' ')
const startsOneOf = (words, term) => words.some((word) => word.startsWith(term))

/** Folds every name once, so that a keystroke only compares strings. */
export function indexPlayers(players, teams = []) {
  const teamWords = new Map(teams.map(({ id, name, abbrev }) => [id, wordsOf(`${name} ${abbrev}`)]))
  return players.map((player) => {
    const words = wordsOf(player.name)
    return { player, words, letters: words.join(''), teamWords: teamWords.get(player.teamId) ?? [] }
  })
}

function readTerms(query) {
  const canNameTeam = query.trim().length >= LETTERS_FOR_A_TEAM
  return wordsOf(query.replaceAll('#', ' ')).map((text) => ({
    text,
    canNameTeam,
    number: /^\d+$/.test(text) ? Number(text) : undefined,
  }))
}

/** 0 for the start of his name or his number, 1 for his team, 2 for inside his name, else Infinity. */
function distance({ player, words, letters, teamWords }, { text, number, canNameTeam }) {
  if (player.number === number || startsOneOf(words, text)) return 0
  if (canNameTeam && startsOneOf(teamWords, text)) return 1
  return letters.includes(text) ? 2 : Infinity
}

/**
 * The players whom every word typed fits, in any order. By name, the closest come first: "ma" is
 * more likely Matthews than Thomas.
 */
export function searchPlayers(index, { query, teamId, order }) {
  const terms = readTerms(query)
  const byDistance = [[], [], []]
  for (const entry of index) {
    if (teamId !== null && entry.player.teamId !== teamId) continue
    const furthest = terms.reduce((most, term) => Math.max(most, distance(entry, term)), 0)
    byDistance[furthest]?.push(entry.player)
  }
  const matches = byDistance.flat()
  return ORDERS[order] ? matches.sort(ORDERS[order]) : matches
}
