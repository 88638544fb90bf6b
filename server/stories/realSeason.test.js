import { afterAll, beforeAll, describe, expect, test, vi } from 'vitest'

import { recordedLeague } from '../../stand-in/index.js'
import {
  RECORDED_SEASON,
  hasRecordings,
  readRecording,
  recordingsIn,
} from '../testing/recordings.js'
import { startStack } from '../testing/stack.js'

const MCDAVID = '8478402'
const GUENTZEL = '8477404'
const WHOLE_SEASON_MS = 300_000

function officialLines() {
  return recordingsIn('season/20232024/boxscore').flatMap((path) => {
    const { id, gameDate, playerByGameStats } = readRecording(path)
    return Object.values(playerByGameStats).flatMap(({ forwards, defense, goalies }) =>
      [...forwards, ...defense, ...goalies].map((line) => ({
        ...line,
        gameId: String(id),
        gameDate,
        playerId: String(line.playerId),
      })),
    )
  })
}

describe.skipIf(!hasRecordings)(
  'all of 2023-24, read through the server',
  { timeout: WHOLE_SEASON_MS },
  () => {
    let stack, skaters, goalies
    const cards = new Map()
    const logOf = async (playerId) => (await stack.get(`/players/${playerId}/log?limit=200`)).log

    beforeAll(async () => {
      const league = await recordedLeague({ folder: RECORDED_SEASON, date: '2024-06-26' })
      stack = await startStack(league, { pace: { seasonRefresh: 1000, schedule: 60_000 } })
      const lines = officialLines()
      skaters = lines.filter((line) => line.position !== 'G')
      goalies = lines.filter((line) => line.position === 'G' && line.toi !== '00:00')
      await vi.waitUntil(
        async () => (await stack.get('/health')).gamesToRead === 0,
        WHOLE_SEASON_MS,
      )
      for (const { gameId } of lines) {
        if (!cards.has(gameId)) cards.set(gameId, await stack.get(`/games/${gameId}`))
      }
    }, WHOLE_SEASON_MS)
    afterAll(() => stack.close())

    test('every skater-game equals the official box score', () => {
      const differing = skaters.filter(
        ({ gameId, playerId, sog, goals, assists, powerPlayGoals }) => {
          const card = cards.get(gameId)
          const row = card.skaters.find((line) => line.playerId === playerId)
          const ppGoals = card.goals.filter(
            (goal) => goal.playerId === playerId && goal.strength === 'pp',
          )
          return (
            [row.sog, row.goals, row.assists, ppGoals.length].join() !==
            [sog, goals, assists, powerPlayGoals].join()
          )
        },
      )
      expect(skaters).toHaveLength(47_221)
      expect(differing).toEqual([])
    })

    test("every goalie's line does too, but for one shot and two appearances without one", () => {
      const differing = goalies.filter(({ gameId, playerId, saves, shotsAgainst }) => {
        const row = cards.get(gameId).goalies.find((line) => line.playerId === playerId)
        return row?.saves !== saves || row.shotsAgainst !== shotsAgainst
      })
      expect(differing.map(({ gameId }) => gameId)).toEqual([
        '2023020863',
        '2023021022',
        '2023021286',
      ])
    })

    test("every skater's totals and last five games are the sums of his box scores", async () => {
      for (const playerId of new Set(skaters.map((line) => line.playerId))) {
        const lines = skaters
          .filter((line) => line.playerId === playerId)
          .sort((a, b) => b.gameDate.localeCompare(a.gameDate))
        const total = (figure) => lines.reduce((sum, line) => sum + line[figure], 0)
        expect((await stack.get(`/players/${playerId}/stats`)).stats).toMatchObject({
          playerId,
          gp: lines.length,
          goals: total('goals'),
          assists: total('assists'),
          points: total('points'),
          sog: total('sog'),
          ppGoals: total('powerPlayGoals'),
        })
        const lastFive = (await logOf(playerId)).filter((game) => !game.isPlayoff).slice(0, 5)
        expect(lastFive).toMatchObject(
          lines.slice(0, 5).map(({ gameId, sog, goals }) => ({ gameId, sog, goals })),
        )
      }
    })

    test("McDavid's log is the league's own", async () => {
      const { gameLog } = readRecording(`season/20232024/game-log/${MCDAVID}.json.gz`)
      expect((await logOf(MCDAVID)).filter((game) => !game.isPlayoff)).toMatchObject(
        gameLog.map((game) => ({
          gameId: String(game.gameId),
          opponentAbbrev: game.opponentAbbrev,
          isHome: game.homeRoadFlag === 'H',
          sog: game.shots,
          goals: game.goals,
          assists: game.assists,
        })),
      )
    })

    test("Guentzel appears once, with both teams' games", async () => {
      const { players } = await stack.get('/players')
      expect(players.filter(({ id }) => id === GUENTZEL)).toMatchObject([{ teamId: '12' }])
      expect([...new Set((await logOf(GUENTZEL)).map((game) => game.teamId))]).toEqual(['12', '5'])
    })

    test('the two Sebastian Ahos are told apart by number', () => {
      const ahos = cards.get('2023020167').skaters.filter(({ name }) => name === 'Sebastian Aho')
      expect(ahos.map((line) => line.shortName).sort()).toEqual(['S. Aho #20', 'S. Aho #25'])
    })
  },
)
