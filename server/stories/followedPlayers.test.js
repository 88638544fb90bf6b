import { expect, test } from 'vitest'

import { scriptedLeague } from '../../stand-in/index.js'
import { PLAYS, bostonAtToronto, serve } from '../testing/stories.js'

const replyOf = (stack, { id }) => stack.get(`/players/${id}/games`)
const linesOf = (stack, player) => async () => (await replyOf(stack, player)).games

test('his room hears of his own shots and of nobody else’s, and agrees with his route', async () => {
  const { stack, game, winger, centre } = await bostonAtToronto()
  await expect.poll(linesOf(stack, winger)).toMatchObject([{ presence: 'dressed', rate: {} }])
  const { heard } = await stack.connect(`player:${winger.id}`)

  game.at(1, '05:00').shot(centre)
  await expect.poll(linesOf(stack, centre)).toMatchObject([{ sog: 1 }])
  const goal = game.goal(winger)
  await expect
    .poll(() => heard)
    .toMatchObject([{ games: [{ sog: 1, goalIds: [expect.any(String)] }] }])

  game.remove(goal)
  await expect.poll(() => heard[1]).toMatchObject({ games: [{ sog: 0, goalIds: [] }] })
  expect(heard[1].revision).toBeGreaterThan(heard[0].revision)
  expect(heard[1]).toEqual({ event: 'player:update', ...(await replyOf(stack, winger)) })
})

test('he has a line for yesterday, today and tomorrow', async () => {
  const { stack, winger } = await bostonAtToronto({
    script({ league, winger }) {
      league.history(winger, [{ sog: 9 }, { sog: 4 }])
      league.addGame({ away: 'TOR', home: 'MTL', day: 1 })
    },
  })
  await expect.poll(linesOf(stack, winger)).toMatchObject([
    { presence: 'dressed', sog: 4, isSettled: true },
    { presence: 'dressed', sog: 0, isSettled: false },
    { presence: 'expected', sog: 0, rate: { shots: expect.any(Number) } },
  ])
})

test('a man left out of the lineup keeps a rate, and is out only once the game says so', async () => {
  const league = scriptedLeague()
  const winger = league.player('TOR', 'RW1')
  const game = league.addGame({ away: 'BOS', home: 'TOR' })
  league.releaseLineup('TOR', { RW1: league.player('TOR', 'RW5') })
  const stack = await serve(league)
  await expect
    .poll(linesOf(stack, winger))
    .toMatchObject([{ presence: 'unlisted', rate: { shots: expect.any(Number) } }])

  game.scratch(winger).start()
  await expect.poll(linesOf(stack, winger)).toMatchObject([{ presence: 'out', sog: null }])
})

test('while a game’s plays have never been read, his count is unknown and he is not out', async () => {
  const league = scriptedLeague()
  const winger = league.player('TOR', 'RW1')
  league.addGame({ away: 'BOS', home: 'TOR' }).shot(winger)
  const stack = await serve(league, {
    prepare: (standIn) => standIn.failWith('serverError', { match: PLAYS }),
  })
  await expect.poll(linesOf(stack, winger)).toMatchObject([{ presence: 'expected', sog: null }])

  stack.standIn.heal()
  await expect.poll(linesOf(stack, winger)).toMatchObject([{ presence: 'dressed', sog: 1 }])
})

test('traded today, he has the game that he dresses for and not his old team’s', async () => {
  const league = scriptedLeague()
  const winger = league.player('TOR', 'RW1')
  const left = league.addGame({ away: 'BOS', home: 'TOR' })
  const joined = league.addGame({ away: 'DAL', home: 'MTL' })
  const stack = await serve(league)
  await expect.poll(linesOf(stack, winger)).toMatchObject([{ gameId: left.id }])

  joined.dress(winger, 'MTL').start()
  await expect
    .poll(linesOf(stack, winger))
    .toMatchObject([{ gameId: joined.id, teamId: joined.homeId, presence: 'dressed' }])
})

test('a man cut before his first game loses his line', async () => {
  const league = scriptedLeague()
  const spare = league.player('TOR', 'RW5')
  league.addGame({ away: 'BOS', home: 'TOR' })
  const stack = await serve(league, { pace: { daily: 1000 } })
  await expect.poll(linesOf(stack, spare)).toHaveLength(1)

  league.player('TOR', 'RW5', { team: null })
  await expect.poll(linesOf(stack, spare)).toEqual([])
})

test('a goalie has no lines, and nor has an unknown id', async () => {
  const { stack, league } = await bostonAtToronto()
  await expect
    .poll(() => replyOf(stack, league.player('TOR', 'G1')))
    .toMatchObject({ message: 'No skater has that id.' })
  expect(await stack.status('/players/1/games')).toBe(404)
})
