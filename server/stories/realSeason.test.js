import { afterAll, beforeAll, describe, expect, test, vi } from 'vitest'

import { recordedLeague } from '../../stand-in/index.js'
import { isWhole } from '../belief.js'
import { playByPlay } from '../sources/league/index.js'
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

const ATTEMPTS = ['goal', 'shot-on-goal', 'missed-shot', 'blocked-shot']
const HEAT_FROM = Object.entries({ onFire: 5, hot: 4, heatingUp: 3, none: 0 })

/** Every skater-game, playoffs included, counted from the raw plays with none of the server's code. */
function countedApart() {
  const games = recordingsIn('season/20232024/play-by-play').map((path) => {
    const { id, startTimeUTC, rosterSpots, plays } = readRecording(path)
    const attempts = plays
      .filter(
        (play) => ATTEMPTS.includes(play.typeDescKey) && play.periodDescriptor.periodType !== 'SO',
      )
      .map(({ typeDescKey: type, details }) => ({
        by: details.shootingPlayerId ?? details.scoringPlayerId,
        type: type === 'goal' && !details.shotType ? 'own-goal' : type,
      }))
    const ids = rosterSpots.filter((spot) => spot.positionCode !== 'G').map((spot) => spot.playerId)
    return { gameId: String(id), startTimeUTC, ids, attempts }
  })

  const pasts = new Map()
  return games
    .sort((a, b) => a.startTimeUTC.localeCompare(b.startTimeUTC))
    .flatMap(({ gameId, ids, attempts }) =>
      ids.map((id) => {
        const his = attempts.filter(({ by }) => by === id).map(({ type }) => type)
        const past = pasts.get(id) ?? { sslg: 0, lastThree: [] }
        const sog = his.filter((type) => ['goal', 'shot-on-goal'].includes(type)).length
        const sslg = his.reduce(
          (run, type) => ({ goal: 0, 'own-goal': 0, 'shot-on-goal': run + 1 })[type] ?? run,
          past.sslg,
        )
        const form = past.lastThree.reduce((a, b) => a + b, 0) / (past.lastThree.length || 1)
        const [heat] = HEAT_FROM.find(([, from]) => sog + Math.max(0, (form - 2.5) / 2) >= from)
        pasts.set(id, { sslg, lastThree: [sog, ...past.lastThree].slice(0, 3) })
        const tried = his.filter((type) => type !== 'own-goal').length
        return { gameId, playerId: String(id), attempts: tried, sog, sslg, heat }
      }),
    )
}

test.skipIf(!hasRecordings)('every game of 2023-24 is whole', { timeout: WHOLE_SEASON_MS }, () => {
  const paths = recordingsIn('season/20232024/play-by-play')
  expect(paths.length).toBeGreaterThan(1300)
  expect(paths.filter((path) => !isWhole(playByPlay.read(readRecording(path))))).toEqual([])
})

describe.skipIf(!hasRecordings)(
  'all of 2023-24, read through the server',
  { timeout: WHOLE_SEASON_MS },
  () => {
    let stack, skaters, goalies, counted
    const cards = new Map()
    const logOf = async (playerId) => (await stack.get(`/players/${playerId}/log?limit=200`)).log

    beforeAll(async () => {
      const league = await recordedLeague({ folder: RECORDED_SEASON, date: '2024-06-26' })
      stack = await startStack(league, { pace: { seasonRefresh: 1000, schedule: 60_000 } })
      const lines = officialLines()
      counted = countedApart()
      skaters = lines.filter((line) => line.position !== 'G')
      goalies = lines.filter((line) => line.position === 'G' && line.toi !== '00:00')
      await vi.waitUntil(
        async () => (await stack.get('/health')).gamesToRead === 0,
        WHOLE_SEASON_MS,
      )
      for (const playerId of new Set(goalies.map((line) => line.playerId))) {
        const hasIceTimes = async () =>
          (await logOf(playerId)).every((game) => game.isPlayoff || game.toiSeconds !== null)
        await vi.waitUntil(hasIceTimes, { timeout: WHOLE_SEASON_MS, interval: 500 })
      }
      for (const { gameId } of counted) {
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

    test("every goalie's line does too, but for one shot", () => {
      const differing = goalies.filter(({ gameId, playerId, saves, shotsAgainst }) => {
        const row = cards.get(gameId).goalies.find((line) => line.playerId === playerId)
        return row?.saves !== saves || row.shotsAgainst !== shotsAgainst
      })
      expect(differing.map(({ gameId }) => gameId)).toEqual(['2023020863'])
    })

    test('attempts, SOG, SSLG and heat equal a count made apart from the server', () => {
      const differing = counted.filter((line) => {
        const row = cards
          .get(line.gameId)
          .skaters.find(({ playerId }) => playerId === line.playerId)
        return Object.keys(line).some((figure) => row[figure] !== line[figure])
      })
      expect(counted).toHaveLength(50_389)
      expect(differing).toEqual([])
    })

    test("everyone's games and ice time, a goalie's too, are the box scores'", async () => {
      const official = new Map()
      for (const { playerId, gameId, toi } of [...skaters, ...goalies]) {
        const [minutes, seconds] = toi.split(':').map(Number)
        official.set(playerId, [
          ...(official.get(playerId) ?? []),
          `${gameId} ${minutes * 60 + seconds}`,
        ])
      }
      for (const [playerId, games] of official) {
        const log = (await logOf(playerId)).filter((game) => !game.isPlayoff)
        expect(log.map((game) => `${game.gameId} ${game.toiSeconds}`).sort()).toEqual(games.sort())
        expect((await stack.get(`/players/${playerId}/stats`)).stats.gp).toBe(games.length)
      }
    })

    test('every offensive-zone shot and miss lies in the attacked half', () => {
      const xs = recordingsIn('season/20232024/play-by-play').flatMap((path) => {
        const { id, plays } = readRecording(path)
        const inZone = new Set(
          plays
            .filter((play) => play.details?.zoneCode === 'O')
            .map((play) => String(play.eventId)),
        )
        const { shots, goals, misses } = cards.get(String(id))
        return [...shots, ...goals.filter((goal) => !goal.isShot), ...misses]
          .filter((event) => event.kind !== 'blocked' && inZone.has(event.id))
          .map(({ x }) => x)
      })
      expect(xs).toHaveLength(117_304)
      expect(xs.filter((x) => !(x > 0))).toEqual([])
    })

    test('of 65 game misconducts and match penalties, all eject but two whose men played on', () => {
      const ejected = [...cards.values()].flatMap((card) =>
        card.skaters.filter((row) => row.status),
      )
      expect(ejected.map(({ status }) => status)).toEqual(Array(63).fill('ejected'))
      expect(ejected.map(({ name }) => name)).toContain('Nikita Zadorov')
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
