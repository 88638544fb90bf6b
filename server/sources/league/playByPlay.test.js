import fc from 'fast-check'
import { expect, test } from 'vitest'

import { addsUp, sum, tallyGame } from '#rules'

import { scriptedLeague } from '../../../stand-in/index.js'
import { playByPlay } from './playByPlay.js'
import { readSituationCode } from './situation.js'

function replyOfABusyGame() {
  const league = scriptedLeague()
  const game = league.addGame({ away: 'BOS', home: 'TOR' })
  for (const slot of ['C1', 'C2', 'C3', 'LW1', 'RW1', 'LD1']) {
    game.shot(league.player('TOR', slot))
    game.goal(league.player('BOS', slot))
  }
  return JSON.parse(JSON.stringify(game.playByPlay()))
}

test.each([
  ['1551', 0],
  ['1451', 1],
  ['1541', -1],
  ['0651', 0],
  ['0641', -1],
  ['0551', 1],
  ['1010', 0],
  ['0101', 0],
])('situation code %s gives the home side an advantage of %i', (code, advantage) => {
  const { home, away } = readSituationCode(code)
  expect(home.skaters - away.skaters).toBe(advantage)
})

test('the order of the plays in a reply, and plays sent twice, change nothing', () => {
  const reply = replyOfABusyGame()
  const twice = [...reply.plays, ...reply.plays]
  const property = fc.property(fc.shuffledSubarray(twice, { minLength: twice.length }), (plays) => {
    expect(playByPlay.read({ ...reply, plays })).toEqual(playByPlay.read(reply))
  })
  fc.assert(property, { seed: 1 })
})

test('whichever field the league renames, the reply is refused or its shots still add up', () => {
  const json = JSON.stringify(replyOfABusyGame())
  const wronglyRead = [...new Set(json.match(/"\w+":/g))].filter((field) => {
    try {
      const { header, shotsAndGoals } = playByPlay.read(
        JSON.parse(json.replaceAll(field, '"renamed":')),
      )
      return !addsUp(header, shotsAndGoals) || shotsAndGoals.some((play) => play.playerId === null)
    } catch {
      return false
    }
  })
  expect(wronglyRead).toEqual([])
})

/** Toronto's winger and Boston's each shoot, miss and are blocked in two periods. */
function replyWithPlaces() {
  const league = scriptedLeague()
  const game = league.addGame({ away: 'BOS', home: 'TOR' })
  const shooters = [league.player('TOR', 'RW1'), league.player('BOS', 'LW1')]
  for (const period of [1, 2]) {
    game.at(period, '10:00')
    for (const shooter of shooters) {
      game.shot(shooter, { x: 70, y: -12 })
      game.shot(shooter, { x: -60, y: 0 })
      game.miss(shooter, { x: 40, y: 30 })
      game.block(shooter)
    }
  }
  game.goal(shooters[0], { assists: [league.player('TOR', 'C1')] })
  game.penalty(shooters[1])
  return JSON.parse(JSON.stringify(game.playByPlay()))
}

const placesIn = (events) => [...new Set(events.map(({ x, y }) => `${x} ${y}`))]

test.each([
  ['right', (side) => side],
  ['missing', () => undefined],
  ['wrong', (side) => (side === 'left' ? 'right' : 'left')],
])('every shooter attacks the same net when homeTeamDefendingSide is %s', (_, change) => {
  const reply = replyWithPlaces()
  for (const play of reply.plays) play.homeTeamDefendingSide = change(play.homeTeamDefendingSide)
  const { shotsAndGoals, misses } = playByPlay.read(reply)
  expect(placesIn(shotsAndGoals)).toEqual(['70 -12', '-60 0', '65 0'])
  expect(placesIn(misses)).toEqual(['40 30', 'null null'])
})

test('a rink turned round in mid-period moves no shot', () => {
  const reply = replyWithPlaces()
  const [first] = reply.plays
  first.homeTeamDefendingSide = 'left'
  Object.assign(first.details, { xCoord: -first.details.xCoord, yCoord: -first.details.yCoord })
  expect(playByPlay.read(reply)).toEqual(playByPlay.read(replyWithPlaces()))
})

test('a lone shot from the neutral zone is placed by homeTeamDefendingSide, or not at all', () => {
  const league = scriptedLeague()
  const game = league.addGame({ away: 'BOS', home: 'TOR' })
  game.shot(league.player('TOR', 'C1'), { x: -10, y: 5 })
  const reply = game.playByPlay()
  expect(playByPlay.read(reply).shotsAndGoals).toMatchObject([{ x: -10, y: 5 }])
  delete reply.plays[0].homeTeamDefendingSide
  expect(playByPlay.read(reply).shotsAndGoals).toMatchObject([{ x: null, y: null }])
})

test('one odd field in a play or a roster spot costs at most its row, and credits nobody', () => {
  const whole = replyWithPlaces()
  const sound = playByPlay.read(whole)
  const soundLines = new Map(tallyGame(sound).map((line) => [line.player.id, line]))
  const rowCount = (record) =>
    sum(['players', 'shotsAndGoals', 'misses', 'penalties'].map((list) => record[list].length))
  const holdersIn = ({ plays, rosterSpots }) => [
    ...rosterSpots.slice(0, 3),
    ...plays.flatMap((play) => [play, play.details, play.periodDescriptor]),
  ]
  const odd = fc.constantFrom('', null, undefined, -1.5, 'constructor', {}, [])

  const property = fc.property(
    fc.nat(holdersIn(whole).length - 1),
    fc.nat(),
    odd,
    (which, field, value) => {
      const reply = structuredClone(whole)
      const holder = holdersIn(reply)[which]
      holder[Object.keys(holder)[field % Object.keys(holder).length]] = value
      const record = playByPlay.read(reply)
      expect(rowCount(sound) - rowCount(record)).toBeLessThanOrEqual(1)
      for (const line of tallyGame(record)) {
        for (const figure of ['sog', 'goals', 'assists', 'attempts', 'saves']) {
          expect(line[figure]).toBeLessThanOrEqual(soundLines.get(line.player.id)[figure])
        }
      }
    },
  )
  fc.assert(property, { seed: 1, numRuns: 400 })
})
