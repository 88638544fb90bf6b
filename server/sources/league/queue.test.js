import { afterEach, beforeEach, expect, test, vi } from 'vitest'

import { createQueue } from './queue.js'

beforeEach(() => vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout', 'performance'] }))
afterEach(() => vi.useRealTimers())

const twoASecond = () => createQueue({ rate: 2, signal: new AbortController().signal })

async function turnTimes(queue, priorities) {
  const start = performance.now()
  const turns = priorities.map((priority) =>
    queue.turn(priority).then(() => performance.now() - start),
  )
  await vi.runAllTimersAsync()
  return Promise.all(turns)
}

test('turns are evenly spaced, and live work jumps the queue', async () => {
  expect(await turnTimes(twoASecond(), [1, 1, 1, () => 9])).toEqual([0, 1000, 1500, 500])
})

test('a 429 pauses everything, and the pace is slower until five minutes have passed', async () => {
  const queue = twoASecond()
  queue.backOff(60_000)
  expect(await turnTimes(queue, [9, 9])).toEqual([60_000, 60_750])
  await vi.advanceTimersByTimeAsync(300_000)
  expect(await turnTimes(queue, [9, 9])).toEqual([0, 500])
})
