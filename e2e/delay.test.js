import { setTimeout as sleep } from 'node:timers/promises'

import fc from 'fast-check'
import { expect, onTestFinished, test, vi } from 'vitest'
import which from 'which'

import * as client from '../app/src/api/client.js'
import { createSync } from '../app/src/api/sync.js'
import * as redux from '../app/src/redux/index.js'
import { reducers } from '../app/src/redux/reducers.js'
import { REPLIES } from '../server/replies/index.js'
import { freePort, launchRedis } from '../server/testing/processes.js'
import { bostonAtToronto, serve } from '../server/testing/stories.js'
import { startHeadlessFan } from './testing/headlessFan.js'
import { createSightings } from './testing/sightings.js'

// The clock alone is not pushed, so two fans agree on it only as closely as they poll.
vi.mock('../app/src/api/pace.js', async (original) => ({
  ...(await original()),
  dayInterval: () => 400,
}))

const APP = { ...client, createSync, reducers }
const DELAYS = [5, 10, 15]
const RECONNECT_MS = 3000

const PLAYS = {
  shot: ({ game, plays }, player) => plays.push(game.shot(player)),
  goal: ({ game, plays }, player) => plays.push(game.goal(player)),
  removal: ({ game, plays }) => plays.splice(-1).forEach((play) => game.remove(play)),
  newShooter: ({ game, plays }, player) =>
    plays.slice(-1).forEach((play) => game.amend(play, { player })),
  powerPlay: ({ game }, player) => game.powerPlay(player.team),
}

const MISHAPS = {
  nothing() {},
  reconnect(fan) {
    fan.app.socket.io.engine?.close()
    fan.awayUntil = performance.now() + RECONNECT_MS
  },
  restart(fan) {
    fan.app.stop()
    fan.launch(fan.app.select((state) => state))
  },
}

function seatFan(url, game, delay) {
  const fan = {
    delay,
    awayUntil: 0,
    launch(saved) {
      fan.app = startHeadlessFan(url, APP, saved)
      fan.app.watch('card', game.id)
      fan.app.watch('leaders')
    },
    held() {
      const { revision, ...rows } = fan.app.select(redux.selectCard, game.id) ?? {}
      return [fan.app.select(redux.selectGame, game.id), rows, fan.app.select(redux.selectLeaders)]
    },
  }
  fan.launch({
    preferences: { ids: ['delay'], entities: { delay: { id: 'delay', value: delay } } },
  })
  onTestFinished(() => fan.app.stop())
  return fan
}

async function playNight({ game, winger, centre, visitor }, { fans, seed, watchFor }) {
  const oneOf = (table) => fc.constantFrom(...Object.values(table))
  const event = fc.tuple(
    oneOf(PLAYS),
    oneOf([winger, centre, visitor]),
    oneOf(MISHAPS),
    oneOf(fans),
    fc.nat(900),
  )
  const night = { game, plays: [] }
  await watchFor(1500)
  for (const [play, player, mishap, fan, pause] of fc.sample(event, {
    seed,
    numRuns: 24,
    unbiased: true,
  })) {
    play(night, player)
    // Or a removal would bring back an earlier state, and a look at it could not be dated.
    game.miss(winger)
    mishap(fan)
    await watchFor(pause)
  }
  game.evenStrength().at(3, '00:30').goal(winger)
  game.finish()
  await watchFor((DELAYS.at(-1) + 3) * 1000)
}

async function holdToTheUndelayed(server, cast, seed) {
  const { game, winger } = cast
  const paths = Object.values(REPLIES).map(({ route }) =>
    route.replace(':id', route.startsWith('/games') ? game.id : winger.id),
  )
  const fans = [0, ...DELAYS].map((delay) => seatFan(server.url, game, delay))
  await expect.poll(() => fans.every((fan) => fan.held().every(Boolean))).toBe(true)

  const sightings = createSightings()
  const parts = ['game', 'rows', 'leaders']
  const lookAt = ({ delay, awayUntil, held }) => [
    ...parts.map((subject, index) =>
      sightings.look(
        { subject, delay, mayLag: performance.now() < awayUntil },
        () => held()[index],
      ),
    ),
    ...paths.map((subject) =>
      sightings.look({ subject, delay }, async () => {
        const reply = await (await fetch(`${server.url}${subject}?delay=${delay}`)).json()
        // The rest of it changes with every read of the league.
        return subject === '/health' ? reply.gamesRead : reply
      }),
    ),
  ]
  // It looks at least once, so a slow machine makes the night longer and sees no less of it.
  async function watchFor(ms) {
    const end = performance.now() + ms
    do await Promise.all([...fans.flatMap(lookAt), sleep(250)])
    while (performance.now() < end)
  }
  await playNight(cast, { fans: fans.slice(1), seed, watchFor })

  for (const delay of DELAYS) {
    const judged = (subject, wanted) =>
      sightings.verdicts(subject, delay).filter(({ verdict }) => verdict === wanted)
    for (const subject of [...parts, ...paths]) {
      expect(judged(subject, 'wrong').slice(0, 1)).toEqual([])
      expect(judged(subject, 'right').length, subject).toBeGreaterThan(3)
    }
    for (const subject of ['rows', `/games/${game.id}`]) {
      expect(new Set(judged(subject, 'right').map(({ value }) => value)).size).toBeGreaterThan(2)
    }
  }
}

test('every route and every store is what an undelayed one was, that long before', async () => {
  const cast = await bostonAtToronto()
  await holdToTheUndelayed(cast.stack, cast, 19)
}, 240_000)

test.skipIf(!which.sync('redis-server', { nothrow: true }))(
  'and so it is through an edge',
  async () => {
    const port = String(await freePort())
    const redis = await launchRedis(port)
    onTestFinished(() => redis.kill())
    const REDIS_URL = `redis://127.0.0.1:${port}`
    const cast = await bostonAtToronto({ settings: { ROLE: 'reader', REDIS_URL } })
    const edge = await serve(cast.league, { settings: { ROLE: 'edge', REDIS_URL } })
    await expect.poll(() => edge.row(cast.game, cast.winger)).toBeDefined()
    await holdToTheUndelayed(edge, cast, 91)
  },
  240_000,
)
