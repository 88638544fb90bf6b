import { join } from 'node:path'

import { expect, onTestFinished, test, vi } from 'vitest'

import { bostonAtToronto, scratchFolder, travelTo } from '../testing/stories.js'

// No known reply makes composing throw, so the bug is planted.
const buggyGames = vi.hoisted(() => new Set())
vi.mock('../cards/rows.js', async (original) => {
  const real = await original()
  function composeRows(header, record, ...others) {
    if (buggyGames.has(header.id) && record.shotsAndGoals.length > 1)
      throw new Error('a planted bug')
    return real.composeRows(header, record, ...others)
  }
  return { ...real, composeRows }
})

test("tomorrow's card follows his SSLG through tonight's game, and counts it once", async () => {
  let rematch
  const { stack, game, winger } = await bostonAtToronto({
    script({ league, winger }) {
      league.history(winger, [{ sog: 7 }], { endingOn: -3 })
      rematch = league.addGame({ away: 'TOR', home: 'MTL', day: 1 })
    },
  })
  const { heard } = await stack.connect(`game:${rematch.id}`)
  const tomorrow = () => stack.row(rematch, winger)
  await expect.poll(tomorrow).toMatchObject({ sslg: 7 })

  game.shot(winger)
  await expect.poll(tomorrow).toMatchObject({ sslg: 8, sog: 0 })
  game.at(2, '10:00').goal(winger)
  await expect.poll(tomorrow).toMatchObject({ sslg: 0 })
  await expect.poll(() => heard.flatMap(({ skaters }) => skaters).at(-1)).toMatchObject({ sslg: 0 })

  game.at(3, '10:00').shot(winger)
  game.finish()
  await expect.poll(() => stack.game(game)).toMatchObject({ isCounted: true, homeSog: 3 })
  expect(await tomorrow()).toMatchObject({ sslg: 1 })
})

test('a card that cannot be composed keeps its score and costs no other, after a restart too', async () => {
  let other
  const { stack, league, game, winger } = await bostonAtToronto({
    database: join(scratchFolder(), 'season.sqlite'),
    script({ league, game, winger }) {
      game.shot(winger)
      other = league.addGame({ away: 'VAN', home: 'DET' }).at(1, '10:00')
    },
  })
  const canuck = league.player('VAN', 'C1')
  onTestFinished(() => buggyGames.clear())
  buggyGames.add(game.id)
  game.goal(winger)

  await expect.poll(() => stack.game(game)).toMatchObject({ homeScore: 1, arePlaysDelayed: true })
  expect(await stack.row(game, winger)).toMatchObject({ sog: 1 })
  expect((await stack.get('/health')).sources.cards).toMatchObject({ isOk: false })
  expect(stack.logged.filter((line) => line.includes('a planted bug'))).toHaveLength(1)

  await stack.restart()
  other.shot(canuck)
  await expect.poll(() => stack.row(other, canuck)).toMatchObject({ sog: 1 })
  expect(await stack.game(game)).toMatchObject({ homeScore: 1, arePlaysDelayed: true })

  buggyGames.clear()
  await expect.poll(() => stack.row(game, winger)).toMatchObject({ sog: 2, goals: 1 })
  expect((await stack.get('/health')).sources.cards).toMatchObject({ isOk: true })
})

test('a game that leaves the three days never gets a lower revision, after a restart too', async () => {
  travelTo('2025-02-11T01:00:00Z')
  const { stack, game, winger } = await bostonAtToronto({
    database: join(scratchFolder(), 'season.sqlite'),
    pace: { firstRecheck: Infinity },
  })
  game.goal(winger)
  await expect.poll(() => stack.row(game, winger)).toMatchObject({ goals: 1 })
  // Its last change comes from the scoreboard alone, later than the last read of its plays.
  stack.standIn.failWith('serverError', { match: /gamecenter/ })
  await stack.asksAgain(/\/score\//)
  game.finish()
  await expect.poll(() => stack.game(game)).toMatchObject({ isCounted: true })
  const onTheSlate = await stack.game(game)

  vi.setSystemTime('2025-02-13T01:00:00Z')
  await expect.poll(() => stack.get('/meta')).toMatchObject({ today: '2025-02-12' })
  const offIt = await stack.game(game)
  expect(offIt.revision).toBeGreaterThan(onTheSlate.revision)

  await stack.restart()
  expect((await stack.game(game)).revision).toBeGreaterThanOrEqual(offIt.revision)
})
