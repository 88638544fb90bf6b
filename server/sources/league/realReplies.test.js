import { describe, expect, test } from 'vitest'

import { addsUp } from '#rules'

import { hasRecordings, readRecording, recordingsIn } from '../../testing/recordings.js'
import { playByPlay, roster, schedule, score, standings } from './index.js'

const STATES = { FUT: 'scheduled', PRE: 'scheduled', LIVE: 'live', CRIT: 'live' }

const samples = (folder, endpoint) =>
  hasRecordings
    ? [...recordingsIn(folder), `endpoints/${endpoint}.json`].filter(
        (path) => !path.includes('old-string-names'),
      )
    : []

/** What a reader of the raw reply would say of its games. */
const expectedGames = (games) =>
  games
    .filter((game) => game.gameType <= 3 && game.gameScheduleState !== 'CNCL')
    .map((game) => {
      const state = game.clock?.inIntermission
        ? 'intermission'
        : (STATES[game.gameState] ?? 'final')
      return {
        id: String(game.id),
        state: game.gameScheduleState === 'PPD' ? 'postponed' : state,
        isStartTimeTbd: game.gameScheduleState === 'TBD',
        homeId: String(game.homeTeam.id),
        awayScore: game.awayTeam.score ?? 0,
        ...(game.homeTeam.sog !== undefined && { homeSog: game.homeTeam.sog }),
      }
    })

const describedOnPowerPlay = ({ situation, homeTeam, awayTeam }) =>
  Object.entries({ homeTeam, awayTeam })
    .filter(([side]) => situation?.[side].situationDescriptions?.includes('PP'))
    .map(([, team]) => String(team.id))[0]

describe.skipIf(!hasRecordings)('real replies', () => {
  test.each(samples('live/score', 'score'))('%s', (path) => {
    const reply = readRecording(path)
    const day = score.read(reply, { date: reply.currentDate })
    expect(day).toMatchObject({
      games: expectedGames(reply.games),
      unreadable: [],
      nextDate: reply.nextDate,
    })
    expect(day.games.map((game) => game.situation?.powerPlay?.teamId)).toEqual(
      reply.games.map(describedOnPowerPlay),
    )
  })

  test.each(samples('live/schedule', 'schedule'))('%s', (path) => {
    const reply = readRecording(path)
    expect(schedule.read(reply)).toMatchObject({
      span: { start: reply.regularSeasonStartDate },
      days: reply.gameWeek.map(({ date, games }) => ({ date, games: expectedGames(games) })),
    })
  })

  test.each(samples('live/standings', 'standings'))('%s', (path) => {
    const reply = readRecording(path)
    expect(standings.read(reply)).toMatchObject(
      reply.standings.map((row) => ({
        club: { abbrev: row.teamAbbrev.default },
        standing: {
          pts: row.points,
          streak: row.gamesPlayed ? row.streakCode + row.streakCount : null,
        },
      })),
    )
  })

  test.each(samples('live/play-by-play', 'gamecenter-play-by-play'))('%s', (path) => {
    const reply = readRecording(path)
    const { header, players, shotsAndGoals } = playByPlay.read(reply)
    expect([header]).toMatchObject(expectedGames([reply]))
    expect(players).toHaveLength(reply.rosterSpots.length)
    expect(addsUp(header, shotsAndGoals)).toBe(true)
  })

  test.each(samples('season/20242025/roster', 'roster'))('%s', (path) => {
    const reply = readRecording(path)
    const goalies = roster.read(reply).filter((player) => player.position === 'G')
    expect(goalies.map(({ lastName }) => lastName)).toEqual(
      reply.goalies.map((one) => one.lastName.default),
    )
  })

  test('a playoff series is told from the home side', () => {
    const week = schedule.read(
      readRecording('live/schedule/2026-05-09_playoffs_TBD_seriesStatus.json'),
    )
    expect(week.days[0].games[0]).toMatchObject({
      homeAbbrev: 'PHI',
      series: { round: 2, gameNumber: 4, homeWins: 0, awayWins: 3 },
    })
  })
})
