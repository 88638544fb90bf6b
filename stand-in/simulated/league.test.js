import { describe, expect, test } from 'vitest'
import { isGoal, shooterOf, tally } from '../feed/plays.js'
import { createWallClock } from '../testing/wallClock.js'
import { simulatedLeague } from './league.js'

function open(options) {
  const clock = createWallClock()
  const league = simulatedLeague({ weeks: 0, now: clock.now, ...options })
  const tonight = () =>
    league.games.filter(({ date }) => date === league.today).map((game) => game.playByPlay())
  return { clock, league, tonight }
}

const isLive = ({ gameState }) => ['LIVE', 'CRIT'].includes(gameState)

const badges = ({ situation }) =>
  [situation?.awayTeam, situation?.homeTeam].flatMap((team) => team?.situationDescriptions ?? [])

function mostGoals({ plays }) {
  const scorers = plays.filter(isGoal).map(shooterOf)
  return Math.max(...scorers.map((id) => scorers.filter((other) => other === id).length))
}

describe.each([1, 2, 3])('the night of seed %i', (seed) => {
  const { clock, league, tonight } = open({ seed })

  test('opens on games in every state', () => {
    clock.after(0)
    const games = tonight()
    expect(games.filter(isLive).length).toBeGreaterThanOrEqual(6)
    expect(games.some((game) => game.clock.inIntermission)).toBe(true)
    expect(games.flatMap((game) => game.gameOutcome?.lastPeriodType ?? [])).toEqual(['OT', 'SO'])
    expect(games.map((game) => `${game.gameState} ${game.gameScheduleState}`)).toEqual(
      expect.arrayContaining(['PRE OK', 'FUT OK', 'FUT PPD']),
    )
  })

  test('has a power play and an empty net in its first minute', () => {
    clock.after(45)
    expect(tonight().flatMap(badges)).toEqual(expect.arrayContaining(['PP', 'EN']))
  })

  test('brings a hat trick and a line change within two minutes', () => {
    const topRightWing = () => league.lineup(tonight()[4].homeTeam.abbrev).forwards[0][2].slot
    clock.after(0)
    expect([mostGoals(tonight()[0]), topRightWing()]).toEqual([2, 'RW1'])
    clock.after(120)
    expect([mostGoals(tonight()[0]), topRightWing()]).toEqual([3, 'RW2'])
  })

  test('has a game on for nearly two hours, and then ends', () => {
    for (let minute = 0; minute <= 110; minute += 5) {
      clock.after(minute * 60)
      expect(tonight().some(isLive)).toBe(true)
    }
    expect(league.isOver()).toBe(false)
    clock.after(3 * 3600)
    expect(league.isOver()).toBe(true)
  })
})

test('a seed always gives the same season', () => {
  expect(open({ seed: 7 }).league.shots()).toEqual(open({ seed: 7 }).league.shots())
})

test('every finished game has a winner, and a header that agrees with its plays', () => {
  const { league } = open({ weeks: 2 })
  const finished = league.games.filter(({ date }) => date < league.today)
  expect(finished.length).toBeGreaterThan(70)
  for (const game of finished) {
    const { plays, awayTeam, homeTeam, gameOutcome } = game.playByPlay()
    const [away, home] = [awayTeam, homeTeam].map((team) => tally(plays, team.id))
    const shootoutGoal = Number(gameOutcome.lastPeriodType === 'SO')
    expect([awayTeam.sog, homeTeam.sog]).toEqual([away.sog, home.sog])
    expect(awayTeam.score + homeTeam.score).toBe(away.score + home.score + shootoutGoal)
    expect(awayTeam.score).not.toBe(homeTeam.score)
  }
})

test('for load, games are chosen, copied and started together', () => {
  const { clock, tonight } = open({ games: 16, copies: 2, together: true })
  expect(tonight().some(isLive)).toBe(false)
  clock.after(10)
  const liveIds = tonight()
    .filter(isLive)
    .map((game) => game.id)
  expect(new Set(liveIds).size).toBe(32)
})

test('a delayed shot is in the header first, and in the plays at the moment promised', () => {
  const { clock, league, tonight } = open({ games: 1, startAt: 0, playDelay: [10, 20] })
  const shots = league.shots()
  const isPublished = ({ eventId }) => tonight()[0].plays.some((play) => play.eventId === eventId)
  expect(shots.length).toBeGreaterThan(30)
  shots.forEach((shot, index) => {
    clock.set(shot.appearsAt - 2)
    const [{ awayTeam, homeTeam }] = tonight()
    expect(awayTeam.sog + homeTeam.sog).toBeGreaterThan(index)
    expect(isPublished(shot)).toBe(false)
    clock.set(shot.appearsAt)
    expect(isPublished(shot)).toBe(true)
  })
})
