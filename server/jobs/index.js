import { setMaxListeners } from 'node:events'

import { createLeagueClient } from '../sources/league/index.js'
import { readBoxScores } from './boxScores.js'
import { readFinishedGames } from './finishedGames.js'
import { readLineups } from './lineups.js'
import { readLivePlays } from './livePlays.js'
import { reportProgress } from './progress.js'
import { readRosters } from './rosters.js'
import { readSchedule } from './schedule.js'
import { readScores } from './scores.js'
import { readStandings } from './standings.js'

const JOBS = [
  readScores,
  readLivePlays,
  readSchedule,
  readStandings,
  readRosters,
  readFinishedGames,
  readBoxScores,
  reportProgress,
]

/** Everything that reads a source. Each job is asked at every tick whether it has work to do. */
export function createJobs({ settings, ...parts }) {
  const { publisher, faults, pace } = parts
  const lifetime = new AbortController()
  const { signal } = lifetime
  setMaxListeners(0, signal)

  const league = createLeagueClient({
    url: settings.leagueUrl,
    rate: settings.leagueRate,
    timeoutMs: pace.requestTimeout,
    signal,
  })
  const context = { ...parts, league, signal, runJob }
  const jobs = [publisher.tick, ...JOBS.map((job) => job(context))]
  let timer
  let lineupWatch

  // A bug that one odd reply brings out must not end the evening for every other game.
  function runJob(job) {
    if (signal.aborted) return
    try {
      job(Date.now())
      faults.of('reader').forget(`job ${jobs.indexOf(job)}`)
    } catch (error) {
      faults.of('reader').report(`job ${jobs.indexOf(job)}`, error.message)
    }
  }
  const tick = () => jobs.forEach(runJob)

  return {
    lineupHealth: () => lineupWatch?.health(),

    start() {
      timer = setInterval(tick, pace.tick)
      tick()
      if (settings.puckpediaUrl) lineupWatch = readLineups(settings.puckpediaUrl, context)
    },

    close() {
      clearInterval(timer)
      lifetime.abort()
      lineupWatch?.stop()
    },
  }
}
