import { setMaxListeners } from 'node:events'

import { createBoard } from './cards/revisions.js'
import { createCatalog } from './replies/index.js'
import { createFaults } from './faults.js'
import { createLeagueClient } from './sources/league/index.js'
import { createSlate } from './live/slate.js'
import { createSeason } from './season/index.js'
import { openStore } from './store/index.js'
import { readFinishedGames } from './jobs/finishedGames.js'
import { readLineups } from './jobs/lineups.js'
import { readLivePlays } from './jobs/livePlays.js'
import { reportProgress } from './jobs/progress.js'
import { createPublisher } from './cards/publisher.js'
import { readRosters } from './jobs/rosters.js'
import { readSchedule } from './jobs/schedule.js'
import { readScores } from './jobs/scores.js'
import { readStandings } from './jobs/standings.js'

const JOBS = [
  readScores,
  readLivePlays,
  readSchedule,
  readStandings,
  readRosters,
  readFinishedGames,
  reportProgress,
]

/** The half of the server that reads the league, and keeps a catalog of replies up to date. */
export function createReader({ settings, source, database, pace, log, outageHint }) {
  const lifetime = new AbortController()
  const { signal } = lifetime
  setMaxListeners(0, signal)

  const faults = createFaults(log)
  const store = openStore(database, { log, faults })
  const slate = createSlate({ store, pace })
  const season = createSeason({ store, slate, pace })
  const lineups = store.snapshots('lineup')
  const board = createBoard(pace)
  const publisher = createPublisher({ slate, season, board, lineups })
  const league = createLeagueClient({
    url: settings.leagueUrl,
    rate: settings.leagueRate,
    timeoutMs: pace.requestTimeout,
    signal,
  })
  const context = {
    league,
    store,
    slate,
    season,
    lineups,
    board,
    publisher,
    faults,
    pace,
    log,
    signal,
    outageHint,
    runJob,
  }
  const jobs = [publisher.tick, ...JOBS.map((job) => job(context))]
  let timer
  let lineupWatch
  publisher.postSeason()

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
    events: publisher.events,
    catalog: createCatalog({
      ...context,
      settings,
      source,
      lineupHealth: () => lineupWatch?.health(),
    }),

    start() {
      timer = setInterval(tick, pace.tick)
      tick()
      if (settings.puckpediaUrl) lineupWatch = readLineups(settings.puckpediaUrl, context)
    },

    close() {
      clearInterval(timer)
      lifetime.abort()
      lineupWatch?.stop()
      store.close()
    },
  }
}
