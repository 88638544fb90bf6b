import { setTimeout as sleep } from 'node:timers/promises'

import fc from 'fast-check'
import { expect, test, vi } from 'vitest'

import * as client from '../app/src/api/client.js'
import { createSync } from '../app/src/api/sync.js'
import * as redux from '../app/src/redux/index.js'
import { reducers } from '../app/src/redux/reducers.js'
import { startStack } from '../server/testing/stack.js'
import { scriptedLeague } from '../stand-in/index.js'
import { startHeadlessFan } from './testing/headlessFan.js'

// The app's intervals, hurried as the server's are.
vi.mock('../app/src/api/pace.js', async (original) => ({
  ...(await original()),
  LIVE_MS: 300,
  CATCH_UP_MS: 30,
  backoff: () => 50,
  dayInterval: () => 300,
}))

const SHOOTERS = [
  ['TOR', 'RW1'],
  ['TOR', 'C1'],
  ['BOS', 'LW1'],
]

/** Each takes the night and a number that picks a player or a play. */
const EVENTS = {
  shot: ({ game, plays, player }, pick) => plays.push(game.shot(player(pick))),
  goal: ({ game, plays, player }, pick) => plays.push(game.goal(player(pick))),
  lateShot: ({ game, plays, player }, pick) => plays.push(game.shot(player(pick), { late: true })),
  removal: ({ game, plays }, pick) =>
    plays.splice(pick % plays.length, 1).forEach((play) => game.remove(play)),
  newShooter: ({ game, plays, player }, pick) =>
    plays.slice(-1).forEach((play) => game.amend(play, { player: player(pick) })),
  clock(night) {
    night.minutesLeft = Math.max(1, night.minutesLeft - 1)
    night.game.at(1, `${String(night.minutesLeft).padStart(2, '0')}:00`, { running: true })
  },
  // It ends in four on four, since a power play that simply vanishes is held for a whole edition.
  powerPlay: ({ game }, pick) => (pick % 2 ? game.powerPlay('TOR') : game.evenStrength(4)),
  staleReplies: ({ stack }, pick) =>
    stack.standIn.failWith('stale', { match: /^\/v1\/(score|game)/, times: 1 + pick }),
  droppedPushes: ({ mishaps }, pick) => mishaps.push(...Array(1 + pick).fill('drop')),
  latePushes: ({ mishaps }, pick) => mishaps.push(...Array(1 + pick).fill('delay')),
  reconnect: ({ fan }) => fan.socket.io.engine?.close(),
  restart: ({ stack }) => stack.restart(),
}

/** Loses or holds back as many of the next pushes as `mishaps` says. */
function tamperWithPushes(socket, mishaps) {
  const deliver = socket.emitEvent.bind(socket)
  socket.emitEvent = (push) => {
    const mishap = mishaps.shift()
    if (mishap === 'delay') setTimeout(deliver, 150, push)
    else if (mishap !== 'drop') deliver(push)
  }
}

const comparable = ({ game = {}, skaters, goalies, shots, goals }, leaders) => {
  const { revision, rowsRevision, lastUpdated, ...shown } = game
  // A server that has just started saw no goal go in.
  const lastGoal = shown.lastGoal && { ...shown.lastGoal, seenAt: null }
  return { game: { ...shown, lastGoal }, skaters, goalies, shots, goals, leaders }
}

async function freshRead(league, game) {
  const fresh = await startStack(league)
  try {
    return await vi.waitFor(async () => {
      expect(await fresh.get('/health')).toMatchObject({ gamesToRead: 0 })
      const card = await fresh.get(`/games/${game.id}`)
      expect(card.game.arePlaysDelayed).toBe(false)
      return comparable(card, (await fresh.get('/leaders')).leaders)
    }, 20_000)
  } finally {
    await fresh.close()
  }
}

async function playNight(events) {
  const league = scriptedLeague()
  const player = (pick) => league.player(...SHOOTERS[pick % SHOOTERS.length])
  league.history(player(0), [{ sog: 6 }], { endingOn: -3 })
  const game = league.addGame({ away: 'BOS', home: 'TOR' }).at(1, '19:00', { running: true })
  const stack = await startStack(league, { pace: { scoreLive: 30, doubt: 400 } })
  const fan = startHeadlessFan(stack.url, { ...client, createSync, reducers })
  const night = { game, stack, fan, player, plays: [], mishaps: [], minutesLeft: 19 }
  const held = () =>
    comparable(
      { game: fan.select(redux.selectGame, game.id), ...fan.select(redux.selectCard, game.id) },
      fan.select(redux.selectLeaders),
    )

  try {
    tamperWithPushes(fan.socket, night.mishaps)
    fan.watch('card', game.id)
    fan.watch('leaders')
    await expect.poll(() => held().skaters).toHaveLength(36)
    for (const [name, pick, pause] of events) {
      await EVENTS[name](night, pick)
      await sleep(pause)
    }
    game.catchUp()
    const expected = await freshRead(league, game)
    await expect.poll(held).toEqual(expected)
  } finally {
    fan.stop()
    await stack.close()
  }
}

test("once things go quiet, the app's store equals a fresh read of the feed", async () => {
  const event = fc.tuple(fc.constantFrom(...Object.keys(EVENTS)), fc.nat(5), fc.nat(80))
  const night = fc.array(event, { minLength: 8, maxLength: 20 })
  await fc.assert(fc.asyncProperty(night, playNight), {
    seed: 2024,
    numRuns: 20,
    endOnFailure: true,
  })
}, 300_000)
