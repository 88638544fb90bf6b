import { expect, onTestFinished, vi } from 'vitest'
import { watchLineups } from '../index.js'
import { PLAYERS } from './team.js'

export const HOUR = 60 * 60_000
export const GAME_ID = '2025020001'

/** Polls on every tick. With `ONCE`, nothing comes due a second time within a test. */
const BRISK = { idleTick: 2, lineupIdle: 0, lineupNearGame: 0, lineupBlocked: HOUR, lineupGap: 0 }
export const ONCE = { lineupIdle: HOUR, lineupNearGame: HOUR }

export const fixture = (abbrev, changes) => ({
  gameId: GAME_ID,
  teamId: `id-${abbrev}`,
  abbrev,
  startTime: new Date(Date.now() + HOUR).toISOString(),
  state: 'scheduled',
  players: PLAYERS,
  ...changes,
})

/** Watches `source` for one test. The returned `fixtures` may be changed while it runs. */
export function startWatcher(source, { fixtures = [fixture('TOR')], pace } = {}) {
  const lineups = []
  const log = { warn: vi.fn(), info: vi.fn() }
  const onLineup = vi.fn((lineup) => lineups.push(lineup))
  let looks = 0
  const watcher = watchLineups({
    source,
    log,
    pace: { ...BRISK, ...pace },
    fixtures() {
      looks++
      return fixtures
    },
    onLineup,
  })
  onTestFinished(watcher.stop)

  /** Lets ten rounds or more go by, to show that something does not happen in them. */
  async function manyRounds() {
    const target = looks + 20
    await expect.poll(() => looks).toBeGreaterThan(target)
  }

  return { ...watcher, fixtures, lineups, log, onLineup, manyRounds }
}
