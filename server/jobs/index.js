import { setMaxListeners } from 'node:events'

import { createLeagueClient } from '../sources/league/index.js'
import { readBoxScores } from './boxScores.js'
import { readFinishedGames } from './finishedGames.js'
import { readLineups } from './lineups.js'
import { readLivePlays } from './livePlays.js'
import { reportProgress } from './progress.js'
import { createRetryingReads } from './retryingReads.js'
import { readRosters } from './rosters.js'
import { readSchedule } from './schedule.js'
import { isGameNear, readScores } from './scores.js'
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

/**
 * Everything that reads a source. Each job is asked whether it has work to do after every read and
 * at every tick, and ticks are rare while no game is near.
 */
export function createJobs({ settings, store, ...parts }) {
  const { slate, publisher, faults, pace } = parts
  const lifetime = new AbortController()
  const { signal } = lifetime
  setMaxListeners(0, signal)

  const league = createLeagueClient({
    url: settings.leagueUrl,
    rate: settings.leagueRate,
    memory: store.snapshots('league'),
    pace,
    signal,
  })
  const readsOf = (source, options) =>
    createRetryingReads(source, { ...options, league, faults, pace, signal, afterRead })
  const jobs = JOBS.map((create) => [create.name, create({ ...parts, league, readsOf, wakeIn })])
  let nextTick = { at: Infinity }
  let lineupWatch

  // A bug that one odd reply brings out must not end the evening for every other game.
  function run([name, job]) {
    if (signal.aborted) return
    try {
      job(Date.now())
      faults.of('reader').forget(name)
    } catch (error) {
      faults.of('reader').report(name, error.message)
    }
  }

  function wakeIn(ms) {
    const at = performance.now() + ms
    if (at >= nextTick.at || signal.aborted) return
    clearTimeout(nextTick.timer)
    nextTick = { at, timer: setTimeout(tick, Math.ceil(ms)) }
  }

  function tick() {
    const isNear = isGameNear(slate.dates().flatMap(slate.headersOn), Date.now())
    nextTick = { at: Infinity }
    wakeIn(isNear ? pace.tick : pace.idleTick)
    if (!isNear) league.tryFaster()
    run(['publish', publisher.tick])
    jobs.forEach(run)
  }

  function afterRead(onFail) {
    if (onFail) run(['a failed read', onFail])
    jobs.forEach(run)
    wakeIn(pace.tick)
  }

  return {
    lineupHealth: () => lineupWatch?.health(),

    start() {
      tick()
      if (settings.puckpediaUrl) lineupWatch = readLineups(settings.puckpediaUrl, parts)
    },

    close() {
      clearTimeout(nextTick.timer)
      lifetime.abort()
      lineupWatch?.stop()
    },
  }
}
