import { ascending } from '#rules'

import { clubFacts } from '../sources/league/index.js'

const UNDECIDED_ID = '-1'

export const sidesOf = (game) => [
  { id: game.awayId, abbrev: game.awayAbbrev, name: game.awayName },
  { id: game.homeId, abbrev: game.homeAbbrev, name: game.homeName },
]

const knownSidesOf = (games) => games.flatMap(sidesOf).filter((side) => side.id !== UNDECIDED_ID)

/** Teams by abbreviation: the standings' clubs, and any other that has a game. */
export function listTeams(games, table) {
  const teams = new Map()
  const learn = (facts) =>
    teams.set(facts.abbrev, {
      ...clubFacts(facts.abbrev),
      conference: null,
      division: null,
      ...teams.get(facts.abbrev),
      ...facts,
    })
  // Games come oldest first, so a club with a new id ends up with it.
  new Map(knownSidesOf(games).map((side) => [side.abbrev, side])).forEach(learn)
  table.forEach((row) => learn(row.club))
  return new Map([...teams].sort(ascending(([abbrev]) => abbrev)))
}

/** The abbreviations of the league's own clubs in one season, with tonight's first. */
export function listClubs(seasonId, { listings, table = [], today }) {
  if (seasonId === null) return []
  const abbrevsOf = (games) => knownSidesOf(games).map((side) => side.abbrev)
  const counted = listings.all.filter(
    (game) => game.seasonId === seasonId && game.type !== 'preseason',
  )
  const clubs = new Set([...abbrevsOf(counted), ...table.map(({ club }) => club.abbrev)])
  const tonight = abbrevsOf(listings.on(today) ?? []).filter((abbrev) => clubs.has(abbrev))
  return [...new Set([...tonight, ...clubs])]
}
