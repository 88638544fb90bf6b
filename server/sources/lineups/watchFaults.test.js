import { readFileSync } from 'node:fs'
import { join } from 'node:path'
import { describe, expect, it } from 'vitest'
import { challengePage, startingGoaliesPage } from '../../../stand-in/puckpedia/pages.js'
import { RECORDINGS, hasRecordings } from '../../testing/recordings.js'
import { startSite } from './testing/site.js'
import { FORWARDS, teamPage } from './testing/team.js'
import { ONCE, fixture, startWatcher } from './testing/watcher.js'

const savedPage = (name) => readFileSync(join(RECORDINGS, 'puckpedia', name), 'utf8')
const startSiteWith = (pages) =>
  startSite({ '/starting-goalies': startingGoaliesPage([]), ...pages })
const BOTH_TEAMS = [fixture('TOR'), fixture('MTL')]

function describeBadPage(name, { makePage, reason, isBlock }) {
  describe(name, () => {
    it(`gives no lineup, and ${isBlock ? 'stops every request' : 'spares the other team'}`, async () => {
      const site = await startSiteWith({ '/TOR': makePage(), '/MTL': teamPage() })
      // A block must hold by itself, so it faces a pace at which every page is always due.
      const watcher = startWatcher(site.source, { fixtures: BOTH_TEAMS, pace: isBlock ? {} : ONCE })
      await watcher.manyRounds()

      const laterPaths = isBlock ? [] : ['/MTL', '/starting-goalies']
      expect(site.paths()).toEqual(['/robots.txt', '/TOR', ...laterPaths])
      expect(watcher.lineups.map(({ teamId }) => teamId)).toEqual(isBlock ? [] : ['id-MTL'])
      expect(watcher.health().problems.TOR).toContain(reason)
    })

    it('leaves the last good lineup standing, and is logged once', async () => {
      const site = await startSiteWith({ '/TOR': teamPage() })
      const watcher = startWatcher(site.source)
      await expect.poll(() => watcher.lineups).toHaveLength(1)

      site.pages['/TOR'] = makePage()
      await watcher.manyRounds()
      expect(watcher.lineups).toHaveLength(1)
      expect(watcher.health().lastError).toContain(reason)
      expect(watcher.log.warn).toHaveBeenCalledOnce()
    })
  })
}

describeBadPage('a 403', { makePage: () => ({ status: 403 }), reason: 'HTTP 403', isBlock: true })
describeBadPage('a 429', { makePage: () => ({ status: 429 }), reason: 'HTTP 429', isBlock: true })
describeBadPage('a challenge', { makePage: challengePage, reason: 'challenge', isBlock: true })
describeBadPage('a 500', { makePage: () => ({ status: 500 }), reason: 'HTTP 500' })
describeBadPage('a page cut short', {
  makePage: () => teamPage().slice(0, -900),
  reason: 'cut short',
})
describeBadPage('a page with shuffled columns', {
  makePage: () =>
    teamPage({ forwards: FORWARDS.map(([left, centre, right]) => [centre, right, left]) }),
  reason: 'look shuffled',
})

describe.skipIf(!hasRecordings)('saved from PuckPedia', () => {
  describeBadPage('the challenge page', {
    makePage: () => savedPage('cloudflare-challenge.2025-10-03.html'),
    reason: 'challenge',
    isBlock: true,
  })
  describeBadPage('the outer page, which names no skaters', {
    makePage: () => savedPage('lineups-montreal-canadiens.shell.2025-10-03.html'),
    reason: 'no forward tiles',
  })
})

it('a robots.txt that forbids us is the only thing ever asked for', async () => {
  const site = await startSiteWith({
    '/robots.txt': 'User-agent: *\nDisallow: /',
    '/TOR': teamPage(),
  })
  const watcher = startWatcher(site.source)
  await watcher.manyRounds()
  expect(site.paths()).toEqual(['/robots.txt'])
  expect(watcher.lineups).toEqual([])
  expect(watcher.health().problems).toEqual({ TOR: 'robots.txt forbids reading /TOR' })
})

it('an unreadable robots.txt is asked for once, not once for each team', async () => {
  const site = await startSiteWith({ '/robots.txt': { status: 503 } })
  const watcher = startWatcher(site.source, { fixtures: BOTH_TEAMS, pace: ONCE })
  await watcher.manyRounds()
  expect(site.paths()).toEqual(['/robots.txt'])
  expect(watcher.health().problems.MTL).toContain('robots.txt could not be read')
})

it('reading resumes once a block has passed', async () => {
  const site = await startSiteWith({ '/TOR': { status: 403 } })
  const watcher = startWatcher(site.source, { pace: { lineupBlocked: 20 } })
  await expect.poll(() => watcher.health().problems).toHaveProperty('TOR')

  site.pages['/TOR'] = teamPage()
  await expect.poll(() => watcher.lineups).toHaveLength(1)
  expect(watcher.health().problems).toEqual({})
})
