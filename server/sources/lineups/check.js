import { SourceDownError } from './errors.js'
import { matchChart } from './lineup.js'

const describePlace = ({ slot, lastName, number }) => `${slot} ${lastName} #${number ?? '?'}`

async function checkChart({ source, abbrev, players }, { understood, problems }) {
  const chart = await source.readChart(abbrev)
  const { lines, pairs, goalies, updatedAt } = chart
  understood.push(
    `${abbrev}: ${lines.length} lines, ${pairs.length} pairs, ${goalies.filter(Boolean).length} goalies`,
  )
  if (updatedAt) understood.push(`${abbrev}: last updated ${updatedAt}`)
  else problems.push(`${abbrev}: the page gives no time of update that we understand`)

  const places = matchChart(chart, players)
  const matched = places.filter(({ player }) => player).map(describePlace)
  const unmatched = places.filter(({ player }) => !player).map(describePlace)
  understood.push(
    `${abbrev}: ${matched.length} of ${places.length} tiles match: ${matched.join(', ')}`,
  )
  // A call-up is often charted before the league lists him, so this is no mismatch.
  if (unmatched.length > 0)
    understood.push(`${abbrev}: left without a label: ${unmatched.join(', ')}`)
}

async function checkStarters({ source }, { understood }) {
  const starters = await source.readStarters()
  const named = starters.map(({ abbrev, lastName }) => `${abbrev} ${lastName}`)
  if (named.length > 0) understood.push(`Starting goalies: ${named.join(', ')}`)
  else understood.push('Starting goalies: none named for today or tomorrow')
}

/** Reads one team's chart and the starting goalies once, and says in words what came of it. */
export async function checkLineups(subject) {
  const report = { understood: [], problems: [] }
  const checks = { [subject.abbrev]: checkChart, 'Starting goalies': checkStarters }
  for (const [name, check] of Object.entries(checks)) {
    try {
      await check(subject, report)
    } catch (error) {
      report.problems.push(`${name}: ${error.message}`)
      if (error instanceof SourceDownError) break
    }
  }
  return report
}
