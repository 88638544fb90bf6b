// `testing/release-1.0/` holds the database that 1.0.0 wrote for the league below, and its replies.
import { readFileSync, writeFileSync } from 'node:fs'
import { join } from 'node:path'
import { gunzipSync } from 'node:zlib'

import { expect, test } from 'vitest'

import { scriptedLeague } from '../../stand-in/index.js'
import { openDatabase } from '../store/database.js'
import { MIGRATIONS } from '../store/migrations.js'
import { PLAYS, scratchFolder, serve, travelTo } from '../testing/stories.js'

const released = (name) =>
  gunzipSync(readFileSync(new URL(`../testing/release-1.0/${name}.gz`, import.meta.url)))

async function upgradedWithTheLeagueDown() {
  const { writtenAt, replies } = JSON.parse(released('replies.json'))
  travelTo(Date.parse(writtenAt) + 60_000)
  const league = scriptedLeague()
  const [winger, centre] = ['RW1', 'C1'].map((slot) => league.player('TOR', slot))
  const past = league.history(winger, [{ sog: 4, goals: 1 }, { sog: 6 }, { sog: 3 }])
  const live = league.addGame({ away: 'BOS', home: 'TOR' }).at(2, '10:00')
  live.shot(winger)
  live.goal(centre, { assists: [winger] })
  for (const game of [...past, live]) game.miss(winger)

  const database = join(scratchFolder(), 'season.sqlite')
  writeFileSync(database, released('season.sqlite'))
  const stack = await serve(league, {
    database,
    prepare: (standIn) => standIn.failWith('serverError'),
  })
  const about = (route) => stack.get(`/players/${winger.id}/${route}`)
  return { stack, database, replies, winger, past, live, about }
}

test("1.0's database gives every figure that 1.0 gave, and null for those it never held", async () => {
  const { stack, replies, winger, past, live, about } = await upgradedWithTheLeagueDown()
  for (const [path, reply] of Object.entries(replies)) {
    expect(await stack.get(path), path).toMatchObject(reply)
  }
  for (const game of [...past, live]) {
    expect(await stack.row(game, winger)).toMatchObject({ attempts: null })
    expect((await stack.card(game)).shots[0]).toMatchObject({ x: null, y: null })
  }
  expect((await about('log')).log[0]).toMatchObject({ attempts: null, toiSeconds: null })
  expect(await about('shots')).toEqual({ places: [], games: 0, isComplete: false })
})

test('its games are read again once the league answers, and only once', async () => {
  const { stack, winger, past, live, about } = await upgradedWithTheLeagueDown()
  stack.standIn.heal()
  const whole = { log: [4, 7, 5].map((attempts) => ({ attempts, toiSeconds: 900 })) }
  await expect.poll(() => about('log')).toMatchObject(whole)
  await expect.poll(() => stack.row(live, winger)).toMatchObject({ attempts: 2, sslg: 13 })
  expect(await about('shots')).toMatchObject({ games: 3, isComplete: true })

  const readsOfOldest = () => stack.requestsTo(new RegExp(past[0].id)).length
  const before = readsOfOldest()
  await stack.restart()
  await stack.asksAgain(PLAYS, 3)
  expect(await about('log')).toMatchObject(whole)
  expect(readsOfOldest()).toBe(before)
})

test('1.0, which cannot read the new games, then refuses it as newer', async () => {
  const { stack, database } = await upgradedWithTheLeagueDown()
  await stack.stop()
  const migrations = MIGRATIONS.slice(0, 1)
  expect(() => openDatabase(database, { migrations })).toThrow(/newer version/)
})
