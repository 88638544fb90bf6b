import { createSourceFaults } from '../../faults.js'
import { BlockedError, SourceDownError } from './errors.js'
import { TrackedTeam } from './trackedTeam.js'

const SOURCE = 'all teams'
const STARTERS = 'starting goalies'
const UPDATES = 'updates'
const pageOf = (team) => `${team.fixture.abbrev} page`
const namesOf = (team) => `${team.fixture.abbrev} names`
const keyOf = ({ gameId, abbrev }) => `${gameId} ${abbrev}`

/** Keeps each fixture's lineup fresh in rounds that never overlap, and reports every change. */
export function watchLineups({ source, log, pace, fixtures, onLineup }) {
  const stopping = new AbortController()
  const options = { signal: stopping.signal, gapMs: pace.lineupGap }
  const faults = createSourceFaults('lineups', log)
  let teams = new Map()
  let pausedUntil = 0
  let lastSuccessAt = null
  let timer = setTimeout(round)

  function trackFixtures() {
    teams = new Map(
      fixtures().map((fixture) => {
        const team = teams.get(keyOf(fixture)) ?? new TrackedTeam(fixture)
        team.fixture = fixture
        return [keyOf(fixture), team]
      }),
    )
    return [...teams.values()]
  }

  /** Resolves to false when the round must end, since no other page would fare better. */
  async function attempt(subject, read) {
    try {
      await read()
      faults.clear(subject)
    } catch (error) {
      if (options.signal.aborted) return false
      if (error instanceof SourceDownError) return pause(error)
      faults.report(subject, error.message)
    }
    faults.clear(SOURCE)
    return true
  }

  function pause(error) {
    const isBlocked = error instanceof BlockedError
    const wait = isBlocked ? Math.max(pace.lineupBlocked, error.retryAfterMs) : pace.lineupNearGame
    pausedUntil = Date.now() + wait
    faults.report(SOURCE, error.message)
    return false
  }

  async function readChart(team) {
    team.askedAt = Date.now()
    const chart = await source.readChart(team.fixture.abbrev, options)
    team.latest = { chart, readAt: new Date().toISOString() }
  }

  async function readStarters() {
    for (const starter of await source.readStarters(options)) {
      const team = teams.get(keyOf(starter))
      if (team) team.starterName = starter.lastName
    }
  }

  async function readDuePages() {
    if (Date.now() < pausedUntil) return
    const due = trackFixtures().filter((team) => team.isDue(Date.now(), pace))
    // Longest wait first, so that one page that always draws a block cannot starve the rest.
    for (const team of due.sort((one, other) => one.askedAt - other.askedAt)) {
      if (!(await attempt(pageOf(team), () => readChart(team)))) return
    }
    // Last, so that not even a block on this page costs the lines.
    if (due.some((team) => team.latest)) await attempt(STARTERS, readStarters)
  }

  function publish(team) {
    const outcome = team.refresh(onLineup)
    if (!outcome) return
    if (outcome.refusal) return faults.report(namesOf(team), outcome.refusal)
    faults.clear(namesOf(team))
    if (!lastSuccessAt || team.latest.readAt > lastSuccessAt) lastSuccessAt = team.latest.readAt
  }

  async function round() {
    try {
      await readDuePages()
      // The fixtures are read again, since a game may have ended during the requests.
      if (!options.signal.aborted) trackFixtures().forEach(publish)
      faults.clear(UPDATES)
    } catch (error) {
      faults.report(UPDATES, error.message)
    }
    if (!options.signal.aborted) timer = setTimeout(round, pace.idleTick)
  }

  function problemOf(team) {
    const reason = [SOURCE, pageOf(team), namesOf(team)].map(faults.reasonFor).find(Boolean)
    return reason ? [[team.fixture.abbrev, reason]] : []
  }

  return {
    health() {
      const problems = [...teams.values()].flatMap(problemOf)
      // Some club's page is out of order on most days, so the source fails only when most are.
      const isOk = problems.length <= teams.size / 2 && !faults.reasonFor(UPDATES)
      return { ...faults.summary(), lastSuccessAt, isOk, problems: Object.fromEntries(problems) }
    },

    stop() {
      stopping.abort()
      clearTimeout(timer)
    },
  }
}
