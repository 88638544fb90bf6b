import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { gzipSync } from 'node:zlib'
import { afterAll, beforeAll, describe, expect, test } from 'vitest'
import { addDays, daysBetween } from '../dates.js'
import { scoreReply } from '../feed/score.js'
import { standingsReply } from '../feed/standings.js'
import { recordedLeague, simulatedLeague } from '../index.js'
import { hasRecordedSeason, readRecorded, SEASON_FOLDER } from '../testing/recordedData.js'
import { createWallClock } from '../testing/wallClock.js'

const withoutDates = ({ gameDate, startTimeUTC, ...game }) => game

describe('a folder of plain JSON', () => {
  let folder, recorded

  beforeAll(() => {
    folder = mkdtempSync(join(tmpdir(), 'recorded-'))
    mkdirSync(join(folder, 'play-by-play'))
    recorded = simulatedLeague({ weeks: 1, now: createWallClock().now }).games[0].playByPlay()
    writeFileSync(join(folder, 'play-by-play', 'game.json'), JSON.stringify(recorded))
  })

  afterAll(() => rmSync(folder, { recursive: true }))

  test('is replayed', async () => {
    const league = await recordedLeague({ folder, date: recorded.gameDate, startAt: 1 })
    expect(scoreReply(league, league.today).games).toMatchObject([
      { id: recorded.id, gameState: 'LIVE', period: 1 },
    ])
  })

  test.each([
    ['a byte order mark', (json) => ({ 'a.json': `\uFEFF${json}` })],
    ['a name in capitals', (json) => ({ 'A.JSON.GZ': gzipSync(json) })],
    ["a Mac's hidden twin", (json) => ({ 'a.json': json, '._a.json.gz': 'Mac OS X' })],
    ['the game both plain and zipped', (json) => ({ 'a.json': json, 'a.json.gz': gzipSync(json) })],
  ])('with %s, the folder of games itself holds one game', async (_, filesOf) => {
    const games = mkdtempSync(join(folder, 'games-'))
    for (const [name, bytes] of Object.entries(filesOf(JSON.stringify(recorded)))) {
      writeFileSync(join(games, name), bytes)
    }
    const league = await recordedLeague({ folder: games, date: addDays(recorded.gameDate, 1) })
    const { standings } = standingsReply(league, league.today)
    expect(standings.map((row) => row.gamesPlayed)).toEqual([1, 1])
  })

  test.each([
    [{ folder: '/no/such/folder' }, 'Cannot read a play-by-play folder in /no/such/folder'],
    [{ date: '2026-02-30' }, 'The date must be a real one'],
    [{ date: '2026-01-01' }, 'No game was played on 2026-01-01. The next night is 2026-01-08'],
    [{ date: '2027-01-08' }, 'No game was played on 2027-01-08. The first night is 2026-01-08'],
    [{ games: [5] }, 'Game 5 was not played that night'],
    [{ speed: 0 }, 'The speed must be a number above 0'],
  ])('refuses %j', async (options, message) => {
    const opening = recordedLeague({ folder, date: recorded.gameDate, ...options })
    await expect(opening).rejects.toThrow(message)
  })
})

describe.skipIf(!hasRecordedSeason)('the night of 4 November 2023', () => {
  const clock = createWallClock()
  let league

  beforeAll(async () => {
    const options = { folder: SEASON_FOLDER, date: '2023-11-04', speed: 10, now: clock.now }
    league = await recordedLeague(options)
  })

  test('each game turns live at its listed start time', () => {
    expect(league.tonight).toHaveLength(15)
    for (const game of league.tonight) {
      const startTime = Date.parse(game.summary().startTimeUTC)
      clock.set(startTime - 1000)
      expect(game.summary().gameState).toBe('PRE')
      clock.set(startTime + 1000)
      expect(game.summary().gameState).toBe('LIVE')
    }
  })

  test('each game ends as it was recorded', () => {
    clock.after(3600)
    for (const game of league.tonight) {
      const recorded = readRecorded(`play-by-play/${game.id}`)
      expect(withoutDates(game.playByPlay())).toEqual(withoutDates(recorded))
    }
  })

  test('later games give nothing away', () => {
    const later = league.games.filter(({ date }) => date > league.today)
    expect(later).toHaveLength(1312 - 173)
    expect(JSON.stringify(later.map((game) => game.playByPlay()))).not.toMatch(
      /"sog"|"score":[1-9]|gameOutcome|playerId|periodDescriptor/,
    )
  })

  test('a player traded later is still with his team of that night', () => {
    const teamsOfGuentzel = league.teams.filter((team) =>
      league.roster(team).some((spot) => spot.lastName.default === 'Guentzel'),
    )
    expect(teamsOfGuentzel.map(({ abbrev }) => abbrev)).toEqual(['PIT'])
  })

  test('lineups hold those who dressed, with the real starter in goal', () => {
    const { forwards, pairs, goalies } = league.lineup('TOR')
    expect(new Set([...forwards, ...pairs].flat().map((tile) => tile.number)).size).toBe(18)
    expect(goalies.map((tile) => tile.lastName)).toEqual(['Woll', 'Samsonov'])
  })
})

describe.skipIf(!hasRecordedSeason)('the whole of 2023-24', () => {
  const date = '2024-07-01'
  let league

  const movedDate = (recordedDate) => addDays(league.today, daysBetween(date, recordedDate))
  const derivedTable = (day) => standingsReply(league, movedDate(day)).standings
  const recordedTable = (day) => readRecorded(`standings/${day}`).standings
  const describeRow = (row) =>
    `${row.teamName.default} (${row.divisionName}) ${row.wins}-${row.losses}-${row.otLosses} ` +
    `${row.goalDifferential} ${row.streakCode}${row.streakCount}`

  beforeAll(async () => {
    league = await recordedLeague({ folder: SEASON_FOLDER, date })
  })

  // Some tables were recorded in mid-evening, so a team's row may be the one from the day before.
  test.each(['2023-11-10', '2024-01-15', '2024-03-18', '2024-04-06', '2024-04-17'])(
    "the records on %s are the league's, but for Minnesota's forfeited point",
    (day) => {
      const derived = [addDays(day, -1), day].flatMap((each) => derivedTable(each).map(describeRow))
      const misses = recordedTable(day).filter((row) => !derived.includes(describeRow(row)))
      expect(misses.map((row) => row.teamAbbrev.default)).toEqual(day > '2024-03-30' ? ['MIN'] : [])
    },
  )

  test("teams are ranked in the league's order", () => {
    const ranks = (row) => [row.teamAbbrev, row.conferenceSequence, row.divisionSequence]
    expect(derivedTable('2024-03-18').map(ranks)).toEqual(recordedTable('2024-03-18').map(ranks))
  })

  test('the final ends four games to three', () => {
    const [{ seriesStatus }] = scoreReply(league, movedDate('2024-06-24')).games
    expect(seriesStatus).toMatchObject({
      round: 4,
      topSeedTeamAbbrev: 'FLA',
      topSeedWins: 4,
      bottomSeedWins: 3,
      gameNumberOfSeries: 7,
    })
  })
})
