import { ascending } from '@hockey/rules'

export const VIEWS = ['conference', 'division']

/**
 * One table for each conference or division, East first, in the league's own order. A team that
 * has been given neither comes last, in a table whose `name` is null.
 */
export function groupStandings(standings, teamsById, view) {
  const groups = new Map()
  for (const standing of standings) {
    const team = teamsById[standing.teamId]
    const name = team?.[view] ?? null
    const group = groups.get(name) ?? { name, conference: team?.conference, rows: [] }
    group.rows.push({ ...standing, team, rank: standing[`${view}Rank`] })
    groups.set(name, group)
  }

  const tables = [...groups.values()]
  tables.forEach(({ rows }) => rows.sort(ascending((row) => row.rank)))
  const named = tables.filter(({ name }) => name !== null)
  named.sort(ascending(({ conference, name }) => `${conference} ${name}`))
  return groups.has(null) ? [...named, groups.get(null)] : named
}
