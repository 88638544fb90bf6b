// Letters that Unicode does not split into a base and an accent.
const PLAIN_LETTERS = { ø: 'o', æ: 'ae', ß: 'ss', ł: 'l', đ: 'd', ð: 'd', þ: 'th', ı: 'i' }

/** Lower-case words without accents or punctuation: "J.T. Ekman-Stützle" is "jt ekman stutzle". */
export function foldName(name) {
  return name
    .toLowerCase()
    .normalize('NFKD')
    .replace(/[\u0300-\u036f.'’‘ʼ`]/g, '')
    .replace(/[øæßłđðþı]/g, (letter) => PLAIN_LETTERS[letter])
    .replace(/[\s,\u2010-\u2015-]+/g, ' ')
    .trim()
}

export const fullName = ({ firstName, lastName }) => `${firstName} ${lastName}`.trim()

const sweater = (player) => `#${player.number ?? '?'}`
const surname = (player) => player.lastName || sweater(player)
const initial = ({ firstName }) => firstName && `${firstName.slice(0, 1)}. `
const initialAndSurname = (player) => initial(player) + surname(player)
const numbered = (player) => `${initialAndSurname(player)} ${sweater(player)}`

/** Gives each player the first of `forms` that nobody else in the list shares. */
function distinctNames(players, forms) {
  const names = new Map()
  for (const form of forms) {
    if (names.size === players.length) break
    const written = players.map(form)
    players.forEach((player, index) => {
      const name = written[index]
      const isUnique = written.indexOf(name) === written.lastIndexOf(name)
      const isLastResort = form === forms[forms.length - 1]
      if (!names.has(player.id) && (isUnique || isLastResort)) names.set(player.id, name)
    })
  }
  return names
}

/** Player id to "W. Nylander". Namesakes get their full names, or else their numbers. */
export const rowNames = (players) => distinctNames(players, [initialAndSurname, fullName, numbered])

/** Player id to "Nylander", longer only where that would be ambiguous. */
export const chipNames = (players) =>
  distinctNames(players, [surname, initialAndSurname, fullName, numbered])
