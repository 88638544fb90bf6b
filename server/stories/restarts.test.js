import { readFileSync, readdirSync, writeFileSync } from 'node:fs'
import { join } from 'node:path'

import Database from 'better-sqlite3'
import { expect, onTestFinished, test, vi } from 'vitest'

import { PLAYS, bostonAtToronto, scratchFolder, travelTo } from '../testing/stories.js'

async function nightOnDisk() {
  const folder = scratchFolder()
  const database = join(folder, 'season.sqlite')
  const night = await bostonAtToronto({
    database,
    script({ league, game, winger }) {
      league.history(winger, [{ sog: 3 }, { sog: 4 }], { endingOn: -10 })
      league.releaseLineup('TOR')
      game.shot(winger)
    },
  })
  await expect.poll(() => night.stack.row(night.game, night.winger)).toMatchObject({ slot: 'RW1' })
  return { ...night, folder, database }
}

test("a restart during an outage still shows tonight's games, as old as they are", async () => {
  const { stack, game, winger } = await nightOnDisk()
  await stack.stop()
  const stoppedAt = new Date().toISOString()
  stack.standIn.failWith('serverError')
  await stack.start()

  expect(await stack.row(game, winger)).toMatchObject({ sog: 1, sslg: 8, slot: 'RW1' })
  expect((await stack.game(game)).lastUpdated <= stoppedAt).toBe(true)
  expect((await stack.get('/standings')).standings).toHaveLength(32)
})

test('after a restart settled games are not read again, and revisions still rise', async () => {
  const { stack, game } = await nightOnDisk()
  const { revision } = await stack.game(game)
  const pastReads = () => stack.requestsTo(PLAYS).filter(({ path }) => !path.includes(game.id))
  await stack.restart()
  await stack.asksAgain(PLAYS)

  expect(pastReads()).toHaveLength(2)
  expect((await stack.game(game)).revision).toBeGreaterThan(revision)
})

test('a restart with the clock set back keeps the cards live, and their revisions rising', async () => {
  const { stack, game, winger } = await nightOnDisk()
  const { revision } = await stack.game(game)
  await stack.stop()
  travelTo(Date.now() - 5 * 60_000)
  game.shot(winger)
  await stack.start()

  await expect.poll(() => stack.row(game, winger)).toMatchObject({ sog: 2 })
  expect((await stack.game(game)).revision).toBeGreaterThan(revision)
})

test('a goal scored while the server was stopped is not news, and the next one is', async () => {
  const { stack, game, winger, visitor } = await nightOnDisk()
  const lastGoal = async () => (await stack.game(game)).lastGoal
  await stack.stop()
  game.at(1, '09:00').goal(winger)
  travelTo(Date.now() + 10 * 60_000)
  await stack.start()
  await expect.poll(lastGoal).toMatchObject({ playerId: winger.id, seenAt: null })

  game.at(1, '03:00').goal(visitor)
  await expect.poll(lastGoal).toMatchObject({ playerId: visitor.id, seenAt: expect.any(String) })
})

test.each([
  ['overwritten', () => 'not a database'.repeat(500)],
  ['torn', (bytes) => bytes.fill(7, 8192, 20_000)],
  ['cut short', (bytes) => bytes.subarray(0, 10_000)],
])('a database that is %s is set aside and read again', async (_, damage) => {
  const { stack, folder, database, winger } = await nightOnDisk()
  await stack.stop()
  writeFileSync(database, damage(readFileSync(database)))
  await stack.start()

  await expect.poll(() => stack.stats(winger)).toMatchObject({ gp: 2, sog: 7 })
  expect(stack.logged.join()).toContain('damaged')
  expect(readdirSync(folder).join()).toContain('season.sqlite.damaged-')
})

test('a database from a newer version is refused untouched', async () => {
  const { stack, database } = await nightOnDisk()
  await stack.stop()
  const newer = new Database(database)
  newer.pragma('user_version = 99')
  newer.close()
  const bytes = readFileSync(database)

  await expect(stack.start()).rejects.toThrow(/newer version/)
  expect(readFileSync(database).equals(bytes)).toBe(true)
})

test('a full disk does not stop the live cards, and what was missed is saved later', async () => {
  const pragma = vi.spyOn(Database.prototype, 'pragma')
  onTestFinished(() => pragma.mockRestore())
  const { stack, league, game, winger } = await nightOnDisk()
  const connection = pragma.mock.contexts[0]
  // SQLite's own limit gives the same error as a disk with no room.
  connection.pragma('max_page_count = 1')
  const other = league.addGame({ away: 'EDM', home: 'VAN' })
  const star = league.player('EDM', 'C1')
  other.goal(star)
  other.finish()
  game.shot(winger)

  await expect.poll(() => stack.stats(star)).toMatchObject({ goals: 1 })
  await expect.poll(() => stack.row(game, winger)).toMatchObject({ sog: 2 })
  expect((await stack.get('/health')).sources.database.lastError).toMatch(/full/)

  connection.pragma('max_page_count = 100000')
  await stack.asksAgain(PLAYS)
  stack.standIn.failWith('serverError')
  await stack.restart()
  expect(await stack.stats(star)).toMatchObject({ goals: 1 })
})
