import { depthChartPage } from '../../../../stand-in/puckpedia/pages.js'

const SURNAMES = {
  LW: ['Abbott', 'Bergström', 'Carver', 'Dubé'],
  C: ['Ekholm-Rask', 'Fontaine', 'Gallo', "O'Hara"],
  RW: ['Ivanov', 'Jokela', 'Keller', 'van Loon'],
  D: ['Marsh', 'Novak', 'Olsen', 'Pruitt', 'Quinn', 'Rossi', 'Sandell'],
  G: ['Tanner', 'Ullman', 'Vokoun'],
}

/** A made-up roster. Each player's id is his surname, so that expectations read easily. */
export const PLAYERS = Object.entries(SURNAMES)
  .flatMap(([position, surnames]) => surnames.map((lastName) => ({ lastName, position })))
  .map((player, index) => ({ ...player, id: player.lastName, firstName: 'Sam', number: index + 2 }))

export const player = (lastName) => PLAYERS.find(({ id }) => id === lastName)

export const FORWARDS = [0, 1, 2, 3].map((line) =>
  ['LW', 'C', 'RW'].map((position) => player(SURNAMES[position][line])),
)
export const PAIRS = [0, 2, 4].map((first) => SURNAMES.D.slice(first, first + 2).map(player))
export const GOALIES = ['Tanner', 'Ullman'].map(player)

/** The team's page, with any of its parts replaced. */
export const teamPage = (changes) =>
  depthChartPage({
    forwards: FORWARDS,
    pairs: PAIRS,
    goalies: GOALIES,
    updatedAt: null,
    ...changes,
  })

export const slotsOf = (entries) =>
  Object.fromEntries(entries.map(({ playerId, slot }) => [playerId, slot]))
