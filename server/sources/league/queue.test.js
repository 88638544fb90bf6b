import fc from 'fast-check'
import { afterEach, beforeEach, expect, test, vi } from 'vitest'

import { createLimit } from '../../../stand-in/http/limit.js'
import { PACE } from '../../pace.js'
import { createAllowance } from './allowance.js'
import { createQueue } from './queue.js'

const URGENT = { rank: 9, isUrgent: true }
const BACKGROUND = { rank: 1, isUrgent: false }

beforeEach(() =>
  vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout', 'performance', 'Date'] }),
)
afterEach(() => vi.useRealTimers())

function queueAt(ceiling, memory = new Map()) {
  const allowance = createAllowance({ ceiling, memory, pace: PACE })
  return { allowance, queue: createQueue({ allowance, signal: new AbortController().signal }) }
}

const takeTurn = (queue, priority) => queue.turn(priority).then((end) => end())

async function turnTimes(queue, priorities) {
  const start = performance.now()
  const times = priorities.map(() => null)
  priorities.forEach((priority, index) =>
    takeTurn(queue, priority).then(() => (times[index] = performance.now() - start)),
  )
  await vi.advanceTimersByTimeAsync(600_000)
  return times
}

test('urgent work goes first and side by side, and the rest is evenly spaced', async () => {
  const { queue } = queueAt(2)
  const times = await turnTimes(queue, [BACKGROUND, BACKGROUND, ...Array(13).fill(URGENT)])
  expect(times.filter((time) => time === 0)).toHaveLength(12)
  expect(await turnTimes(queue, Array(3).fill(BACKGROUND))).toEqual([0, 500, 1000])
})

test('background work leaves the whole burst for the next edition', async () => {
  const { queue } = queueAt(1)
  queue.keepBurstFor(performance.now() + 3500)
  expect(await turnTimes(queue, Array(5).fill(BACKGROUND))).toEqual([0, 1000, 2000, null, null])
})

test('endless urgent work does not starve the rest', async () => {
  const [background] = await turnTimes(queueAt(1).queue, [BACKGROUND, ...Array(99).fill(URGENT)])
  expect(background).toBeLessThan(5000)
})

test("no pattern of requests at the default rate empties the league's bucket", async () => {
  const step = fc.record({ wait: fc.nat(30_000), urgent: fc.nat(30), background: fc.nat(30) })
  const property = fc.asyncProperty(fc.array(step), async (steps) => {
    const { queue } = queueAt(0.9)
    const limit = createLimit({ second: 1000, burst: 13 })
    let blocks = 0
    const ask = (priority) =>
      takeTurn(queue, priority).then(() => (blocks += limit.secondsBlocked(performance.now())))
    for (const { wait, urgent, background } of steps) {
      Array(urgent).fill(URGENT).concat(Array(background).fill(BACKGROUND)).forEach(ask)
      await vi.advanceTimersByTimeAsync(wait)
    }
    vi.clearAllTimers()
    expect(blocks).toBe(0)
  })
  await fc.assert(property, { seed: 1, numRuns: 30 })
})

test('a stall on the way lets no more than two bursts arrive together', async () => {
  const { queue } = queueAt(0.9)
  const ends = []
  for (let count = 0; count < 60; count += 1) queue.turn(URGENT).then((end) => ends.push(end))
  await vi.advanceTimersByTimeAsync(60_000)
  ends.forEach((end) => end())
  await vi.advanceTimersByTimeAsync(1000)
  expect(ends).toHaveLength(24)
  await vi.advanceTimersByTimeAsync(200)
  expect(ends).toHaveLength(25)
})

test('429s that come together pause everything and slow it once, and a restart remembers', async () => {
  const memory = new Map()
  const { allowance } = queueAt(1, memory)
  allowance.noteRefusal(60)
  allowance.noteRefusal(60)
  vi.advanceTimersByTime(20_000)
  const restarted = queueAt(1, memory)
  expect(await turnTimes(restarted.queue, [BACKGROUND, BACKGROUND])).toEqual([40_000, 41_667])
  expect(queueAt(2, memory).allowance.rate()).toBe(2)
})

test('the rate climbs back a step a day, and never past its setting', () => {
  const { allowance } = queueAt(1)
  allowance.noteRefusal(NaN)
  const rates = [0, 1, 0, 1, 1, 1].map((days) => {
    vi.advanceTimersByTime(days * PACE.daily)
    allowance.tryFaster()
    return allowance.rate()
  })
  expect(rates).toEqual([0.6, 0.75, 0.75, 0.9375, 1, 1])
})
