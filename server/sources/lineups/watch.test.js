import { describe, expect, it } from 'vitest'
import { startingGoaliesPage } from '../../../stand-in/puckpedia/pages.js'
import { startSite } from './testing/site.js'
import { FORWARDS, PLAYERS, slotsOf, teamPage } from './testing/team.js'
import { GAME_ID, HOUR, ONCE, fixture, startWatcher } from './testing/watcher.js'

const startersPage = (lastName, gameId = GAME_ID) =>
  startingGoaliesPage([{ gameId, home: { code: 'TOR', lastName }, away: { code: 'MTL' } }])
const latestSlots = ({ lineups }) => slotsOf(lineups.at(-1)?.entries ?? [])
const hitsOn = (site, path) => site.paths().filter((seen) => seen === path).length

describe('a lineup', () => {
  it('is reported when released and when the lines change, and at no other time', async () => {
    const site = await startSite({})
    const watcher = startWatcher(site.source)
    await expect.poll(() => watcher.health().problems).toEqual({ TOR: '/TOR answered HTTP 404' })

    site.pages['/TOR'] = teamPage()
    await expect.poll(() => latestSlots(watcher).Ivanov).toBe('RW1')
    site.pages['/TOR'] = teamPage({ forwards: FORWARDS.with(0, FORWARDS[1]).with(1, FORWARDS[0]) })
    await expect.poll(() => latestSlots(watcher).Ivanov).toBe('RW2')
    await watcher.manyRounds()

    const lineup = { gameId: GAME_ID, teamId: 'id-TOR', updatedAt: expect.any(String) }
    expect(watcher.lineups).toMatchObject([lineup, lineup])
    expect(watcher.health()).toMatchObject({ lastSuccessAt: expect.any(String) })
    expect(watcher.health().problems).toEqual({})
  })

  it('waits for the roster, then takes in a call-up without a new request', async () => {
    const site = await startSite({ '/TOR': teamPage() })
    const watcher = startWatcher(site.source, {
      fixtures: [fixture('TOR', { players: [] })],
      pace: ONCE,
    })
    await watcher.manyRounds()
    expect(site.paths()).toEqual([])

    watcher.fixtures[0] = fixture('TOR', { players: PLAYERS.filter(({ id }) => id !== 'Gallo') })
    await expect.poll(() => watcher.lineups[0]?.entries.length).toBe(19)
    watcher.fixtures[0] = fixture('TOR')
    await expect.poll(() => latestSlots(watcher).Gallo).toBe('C3')
    expect(hitsOn(site, '/TOR')).toBe(1)
  })

  it('is read afresh for the team’s next game, without the last game’s starter', async () => {
    const site = await startSite({
      '/TOR': teamPage(),
      '/starting-goalies': startersPage('Ullman'),
    })
    const watcher = startWatcher(site.source, { pace: ONCE })
    await expect.poll(() => latestSlots(watcher).Ullman).toBe('G1')

    watcher.fixtures[0] = fixture('TOR', { gameId: '2025020017' })
    await expect.poll(() => watcher.lineups.at(-1).gameId).toBe('2025020017')
    expect(latestSlots(watcher).Ullman).toBe('G2')
    expect(hitsOn(site, '/TOR')).toBe(2)
  })

  it('keeps its starter when the goalies’ page breaks', async () => {
    const site = await startSite({
      '/TOR': teamPage(),
      '/starting-goalies': startersPage('Ullman'),
    })
    const watcher = startWatcher(site.source)
    await expect.poll(() => latestSlots(watcher).Ullman).toBe('G1')

    site.pages['/starting-goalies'] = { status: 500 }
    await expect.poll(() => watcher.health().lastError).toContain('starting goalies')
    await watcher.manyRounds()
    expect(watcher.lineups).toHaveLength(1)
  })

  it('survives a block on the goalies’ page', async () => {
    const site = await startSite({ '/TOR': teamPage(), '/starting-goalies': { status: 403 } })
    const watcher = startWatcher(site.source)
    await expect.poll(() => latestSlots(watcher).Abbott).toBe('LW1')
  })

  it('is offered again if it could not be saved', async () => {
    const site = await startSite({ '/TOR': teamPage() })
    const watcher = startWatcher(site.source, { pace: ONCE })
    watcher.onLineup.mockImplementationOnce(() => {
      throw new Error('the disk is full')
    })
    await expect.poll(() => watcher.lineups).toHaveLength(1)
    expect(watcher.health().lastError).toContain('the disk is full')
  })
})

describe('the watcher', () => {
  it('polls briskly from two hours before a game until it ends, and seldom before', async () => {
    const site = await startSite({ '/TOR': teamPage(), '/MTL': teamPage(), '/BOS': teamPage() })
    const startTime = new Date(Date.now() + 3 * HOUR).toISOString()
    const fixtures = [
      fixture('TOR'),
      fixture('MTL', { startTime }),
      fixture('BOS', { state: 'live' }),
    ]
    startWatcher(site.source, { fixtures, pace: { lineupIdle: HOUR } })
    await expect.poll(() => Math.min(hitsOn(site, '/TOR'), hitsOn(site, '/BOS'))).toBeGreaterThan(2)
    expect(hitsOn(site, '/MTL')).toBe(1)
  })

  it('makes one request at a time, and drops it when stopped', async () => {
    const site = await startSite({ '/TOR': { hangs: true }, '/MTL': teamPage() })
    const watcher = startWatcher(site.source, { fixtures: [fixture('TOR'), fixture('MTL')] })
    await expect.poll(site.paths).toContain('/TOR')

    watcher.stop()
    await expect.poll(() => site.requests.at(-1).isOpen, { timeout: 10_000 }).toBe(false)
    expect(site.paths()).toEqual(['/robots.txt', '/TOR'])
    expect(watcher.health().lastError).toBeNull()
  })
})
