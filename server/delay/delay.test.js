import fc from 'fast-check'
import { io } from 'socket.io-client'
import { expect, onTestFinished, test, vi } from 'vitest'

import { LONGEST_DELAY } from '#rules'

import { scriptedLeague } from '../../stand-in/index.js'
import { REPLIES } from '../replies/index.js'
import { ReadyReply } from '../replies/readyReply.js'
import { bostonAtToronto, serve } from '../testing/stories.js'
import { createHeldReplies } from './heldReplies.js'
import { createHistory } from './history.js'
import { createMoments } from './moments.js'
import { repeatAtEachDelay, typedDelay } from './steps.js'

const RANGE = 'delay must be a number of seconds from 0 to 180.'
const anyKey = fc.constantFrom('a', 'b', 'c')
const steps = (fields) =>
  fc.array(fc.record({ wait: fc.nat(70_000), delay: fc.nat(LONGEST_DELAY), ...fields }), {
    size: 'medium',
  })

function stopTheClock() {
  vi.useFakeTimers()
  onTestFinished(() => vi.useRealTimers())
}

/** Of everything that ever happened, the last by `delay` ago, or else the first. */
const asOf = (past, delay) =>
  past.findLast(({ at }) => at <= performance.now() - delay * 1000) ?? past[0]

test('a history answers as one that forgets nothing would, and holds only what a delay can reach', () => {
  stopTheClock()
  const property = fc.property(steps({ key: anyKey }), (night) => {
    const history = createHistory()
    const past = { a: [], b: [], c: [] }
    for (const [value, { key, wait, delay }] of night.entries()) {
      history.set(key, value)
      past[key].push({ value, at: performance.now() })
      for (const [name, all] of Object.entries(past)) {
        expect(history.get(name, Infinity)).toBe(asOf(all, LONGEST_DELAY)?.value)
      }
      vi.advanceTimersByTime(wait)
      expect(history.get(key, delay)).toBe(asOf(past[key], delay).value)
    }
  })
  fc.assert(property, { seed: 19 })
})

test("a key's version at any delay is the last change that had outdated it by then", () => {
  stopTheClock()
  const changes = steps({ keys: fc.uniqueArray(anyKey), roll: fc.nat(9) })
  const property = fc.property(changes, (night) => {
    const moments = createMoments()
    vi.advanceTimersByTime(60_000)
    const past = []
    for (const [index, { keys, roll, wait, delay }] of night.entries()) {
      const isSeasonChanged = index === 0 || roll === 0
      moments.add({}, { keys, isSeasonChanged })
      if (isSeasonChanged || keys.includes('a')) past.push({ index, at: performance.now() })
      vi.advanceTimersByTime(wait)
      expect(moments.versionOf('a', moments.at(delay))).toBe(asOf(past, delay).index + 1)
    }
  })
  fc.assert(property, { seed: 19 })
})

test('an edge with too little history gives its first real reply, and no later one', () => {
  const held = createHeldReplies()
  const replies = [503, 200, 200].map((status) => new ReadyReply(status, '{}'))
  for (const reply of replies) held.set('leaders', reply)
  expect(held.get('leaders', 30)).toBe(replies[1])
  expect(held.get('leaders')).toBe(replies[2])
})

test('pushes are let out at every step of the delay, never early and in their order', () => {
  stopTheClock()
  const heard = []
  for (const name of ['shot', 'goal']) repeatAtEachDelay((delay) => heard.push([name, delay]))
  vi.advanceTimersByTime(30_000)
  expect(heard.at(-1)).toEqual(['goal', 25])
  vi.runAllTimers()
  expect(heard).toHaveLength(2 * 37)
  expect(heard.slice(-2).join()).toBe('shot,180,goal,180')
})

test.each([
  [undefined, 0],
  ['', 0],
  ['0.1', 5],
  [' 41 ', 45],
  ['180', 180],
])('a delay of %j is %i s', (typed, seconds) => {
  expect(typedDelay.parse(typed)).toBe(seconds)
})

test('a bad delay is refused with the range, on every route and on the socket', async () => {
  const stack = await serve(scriptedLeague())
  for (const { route } of Object.values(REPLIES)) {
    for (const delay of ['-5', '181', 'soon', '1e2', '5&delay=10']) {
      const response = await fetch(`${stack.url}${route.replace(':id', '1')}?delay=${delay}`)
      expect([route, response.status, (await response.json()).message]).toEqual([route, 400, RANGE])
    }
  }
  const socket = io(stack.url, { transports: ['websocket'], query: { delay: 181 } })
  onTestFinished(() => socket.close())
  const refusal = await new Promise((resolve) => socket.on('connect_error', resolve))
  expect(refusal.message).toBe(RANGE)
})

test('a server younger than the delay gives what it first read, made once for all delays', async () => {
  const { stack, game, winger } = await bostonAtToronto()
  game.goal(winger)
  await expect.poll(() => stack.game(game)).toMatchObject({ homeScore: 1 })
  const made = vi.spyOn(ReadyReply, 'of')
  onTestFinished(() => made.mockRestore())

  for (const delay of [120, 150, 180]) {
    expect((await stack.get(`/games?delay=${delay}`)).games).toMatchObject([{ homeScore: 0 }])
    expect((await stack.get(`/games/${game.id}?delay=${delay}`)).game.homeScore).toBe(0)
    expect((await stack.get(`/meta?delay=${delay}`)).progress.gamesToRead).toBe(0)
  }
  const isScoreless = ({ value }) => value.json.includes('"homeScore":0')
  // The day and the card, unless waiting for the first rows has made the card already.
  expect(made.mock.results.filter(isScoreless).length).toBeOneOf([1, 2])
})

test('the clock is given with no score, only while it runs, and dated from its first reading', async () => {
  const { stack, game } = await bostonAtToronto()
  const clock = () => stack.get(`/games/${game.id}/clock`)
  const before = new Date().toISOString()
  game.at(1, '09:40', { running: true })
  const reading = { period: 1, periodType: 'REG', clock: '09:40', heldSince: expect.any(String) }
  await expect.poll(clock).toEqual({ reading })

  const first = await clock()
  await stack.asksAgain(/\/score\//, 4)
  expect(await clock()).toEqual(first)
  expect(first.reading.heldSince >= before).toBe(true)

  game.at(1, '09:31', { running: false })
  await expect.poll(clock).toEqual({ reading: null })
})
