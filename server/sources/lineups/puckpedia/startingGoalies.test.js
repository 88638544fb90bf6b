import { expect, it } from 'vitest'
import { startingGoaliesPage } from '../../../../stand-in/puckpedia/pages.js'
import { parseStartingGoalies } from './startingGoalies.js'

const game = (gameId, homeGoalie, awayGoalie) => ({
  gameId,
  home: { code: 'MTL', lastName: homeGoalie, status: 'Confirmed' },
  away: { code: 'WAS', lastName: awayGoalie, status: 'Projected' },
})
const embedding = (data) => `<script type="application/json">${JSON.stringify(data)}</script>`

it('names both starters under the league’s team codes', () => {
  expect(
    parseStartingGoalies(startingGoaliesPage([game('2025020940', 'Dobeš', 'O"Neil}')])),
  ).toEqual([
    { gameId: '2025020940', abbrev: 'MTL', lastName: 'Dobeš' },
    { gameId: '2025020940', abbrev: 'WSH', lastName: 'O"Neil}' },
  ])
})

it('reads a full night whose data spans many scripts, skipping sides with no goalie yet', () => {
  const gameIds = Array.from({ length: 16 }, (_, index) => String(2025020001 + index))
  const html = startingGoaliesPage(gameIds.map((gameId) => game(gameId, 'Tanner', null)))
  expect(parseStartingGoalies(html).map(({ gameId }) => gameId)).toEqual(gameIds)
})

it('reads plain JSON keyed by game id', () => {
  const sides = { home: { teamCode: 'NAS', goalie: { lastName: 'Tanner' } }, away: {} }
  expect(parseStartingGoalies(embedding({ matchupSummaries: { 2025020940: sides } }))).toEqual([
    { gameId: '2025020940', abbrev: 'NSH', lastName: 'Tanner' },
  ])
})

it.each([
  ['holds no matchupSummaries', embedding({ games: [] })],
  ['lacks its game id', embedding({ matchupSummaries: [{ home: {}, away: {} }] })],
  ['cut short', '<script>{"matchupSummaries":[{"id":"2025020940"'],
])('refuses a page with the reason "%s"', (reason, html) => {
  expect(() => parseStartingGoalies(html)).toThrow(reason)
})
