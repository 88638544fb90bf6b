import { expect, it } from 'vitest'
import { startingGoaliesPage } from '../../../stand-in/puckpedia/pages.js'
import { checkLineups } from './index.js'
import { startSite } from './testing/site.js'
import { PLAYERS, teamPage } from './testing/team.js'

const check = ({ source }, players = PLAYERS) => checkLineups({ source, abbrev: 'TOR', players })

it('lists what it understood of sound pages', async () => {
  const game = {
    gameId: 2025020001,
    home: { code: 'TOR', lastName: 'Tanner' },
    away: { code: 'MTL' },
  }
  const site = await startSite({
    '/TOR': teamPage({ updatedAt: new Date() }),
    '/starting-goalies': startingGoaliesPage([game]),
  })
  expect(await check(site, PLAYERS.slice(1))).toEqual({
    understood: [
      'TOR: 4 lines, 3 pairs, 2 goalies',
      expect.stringContaining('TOR: last updated'),
      expect.stringContaining('TOR: 19 of 20 tiles match: C1 Ekholm-Rask #6'),
      'TOR: left without a label: LW1 Abbott #2',
      'Starting goalies: TOR Tanner',
    ],
    problems: [],
  })
})

it('names each mismatch', async () => {
  const site = await startSite({ '/TOR': teamPage() })
  expect((await check(site, [])).problems).toEqual([
    'TOR: the page gives no time of update that we understand',
    'TOR: only 0 of 20 tiles match the roster',
    'Starting goalies: /starting-goalies answered HTTP 404',
  ])
})

it('asks for nothing more after a block', async () => {
  const site = await startSite({ '/TOR': { status: 403 } })
  expect((await check(site)).problems).toEqual(['TOR: PuckPedia refused us with HTTP 403'])
  expect(site.paths()).toEqual(['/robots.txt', '/TOR'])
})
