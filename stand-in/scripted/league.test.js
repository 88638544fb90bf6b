import { beforeEach, expect, test } from 'vitest'
import { scheduleReply } from '../feed/schedule.js'
import { scoreReply } from '../feed/score.js'
import { standingsReply } from '../feed/standings.js'
import { scriptedLeague } from './league.js'

const today = '2026-01-15'
let league, game, sniper

const playTypes = (some = game) => some.playByPlay().plays.map((play) => play.typeDescKey)
const homeHeader = () => game.playByPlay().homeTeam

beforeEach(() => {
  league = scriptedLeague({ today })
  game = league.addGame({ away: 'BOS', home: 'TOR' })
  sniper = league.player('TOR', 'RW1')
})

test('a game that has not begun has no score, clock or roster', () => {
  const [listed] = scoreReply(league, today).games
  expect(listed).toMatchObject({ gameState: 'FUT', startTimeUTC: '2026-01-16T00:00:00Z' })
  expect(listed).not.toHaveProperty('clock')
  expect(listed.homeTeam).not.toHaveProperty('score')
  expect(game.playByPlay().rosterSpots).toEqual([])
})

test('a late goal is in the header before it is in the plays', () => {
  game.goal(sniper, { late: true })
  expect([homeHeader().score, playTypes()]).toEqual([1, []])
  game.catchUp()
  expect(playTypes()).toEqual(['goal'])
})

test('a shot that becomes a blocked shot keeps its id and leaves the count', () => {
  const shot = game.shot(sniper)
  game.amend(shot, { kind: 'blocked' })
  expect(game.playByPlay().plays).toMatchObject([{ eventId: shot.eventId, typeCode: 508 }])
  expect(homeHeader().sog).toBe(0)
})

test('a play from earlier in the period is put in its place', () => {
  game.at(2, '05:00').goal(sniper)
  game.shot(sniper, { at: [2, '09:00'] })
  expect(playTypes()).toEqual(['shot-on-goal', 'goal'])
})

test('an own goal is no shot, but a goal that only lacks its type is one', () => {
  game.goal(sniper, { ownGoal: true })
  game.goal(sniper, { shotType: null })
  expect(homeHeader()).toMatchObject({ score: 2, sog: 1 })
})

test('six on four is both a power play and an empty net', () => {
  game.at(3, '01:30').powerPlay('BOS', { secondsLeft: 54 }).pullGoalie('BOS')
  expect(game.playByPlay().situation).toEqual({
    homeTeam: { abbrev: 'TOR', strength: 4 },
    awayTeam: { abbrev: 'BOS', situationDescriptions: ['PP', 'EN'], strength: 6 },
    situationCode: '0641',
    timeRemaining: '00:54',
    secondsRemaining: 54,
  })
})

test('a shootout gives its winner one goal, and the loser a point', () => {
  const second = league.player('TOR', 'C1')
  game.shootout([sniper, 'goal'], [league.player('BOS', 'C1'), 'shot'], [second, 'goal']).finish()
  expect(homeHeader()).toMatchObject({ score: 1, sog: 0 })
  expect(standingsReply(league, today).standings.slice(0, 2)).toMatchObject([
    { teamAbbrev: { default: 'TOR' }, points: 2, streakCode: 'W', leagueSequence: 1 },
    { teamAbbrev: { default: 'BOS' }, points: 1, streakCode: 'OT', divisionSequence: 2 },
  ])
})

test('a history runs up to yesterday, in games that teammates share', () => {
  const games = league.history(sniper, [{ sog: 3, goals: 1, sinceGoal: 1 }, { sog: 0 }])
  expect(games.map(({ date }) => date)).toEqual(['2026-01-13', '2026-01-14'])
  expect(playTypes(games[0])).toEqual(['shot-on-goal', 'goal', 'shot-on-goal'])
  expect(league.history(league.player('TOR', 'C1'), [{ sog: 1 }])[0]).toBe(games[1])
})

test('a man moved down a line swaps with the one who was there', () => {
  league.releaseLineup('TOR', { RW2: sniper })
  const [first, second] = league.lineup('TOR').forwards
  expect([first[2], second[2]]).toEqual([league.player('TOR', 'RW2'), sniper])
})

test('a postponed game returns on a new date with the same id', () => {
  game.postpone().moveTo(20)
  expect(scoreReply(league, today)).toMatchObject({ games: [], nextDate: '2026-02-04' })
  expect(scheduleReply(league, '2026-02-01').gameWeek[3].games).toMatchObject([
    { id: Number(game.id), gameScheduleState: 'OK' },
  ])
})

test('in summer the schedule looks to the next season, and the standings to the last', () => {
  const summer = scriptedLeague({ today: '2026-07-20', phase: 'summer' })
  summer.addSeason({ opensOn: 75 })
  expect(scheduleReply(summer, summer.today).regularSeasonStartDate).toBe('2026-10-03')
  expect(standingsReply(summer, summer.today).standings[0].seasonId).toBe(20252026)
})
