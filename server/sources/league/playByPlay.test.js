import fc from 'fast-check'
import { expect, test } from 'vitest'

import { addsUp } from '#rules'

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
      const { header, plays } = playByPlay.read(JSON.parse(json.replaceAll(field, '"renamed":')))
      return !addsUp(header, plays) || plays.some((play) => play.playerId === null)
    } catch {
      return false
    }
  })
  expect(wronglyRead).toEqual([])
})
