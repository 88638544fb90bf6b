import { expect, onTestFinished, test, vi } from 'vitest'

import { LONGEST_DELAY } from '#rules'

import { createReplyCache } from './replyCache.js'

test('a reply is made once, and is not kept past the longest delay', async () => {
  const { take, replies } = createReplyCache()
  take({ season: { table: [], tableReadAt: 0 } }, [])
  const first = replies.get('standings')
  expect(replies.get('standings', 30)).toBe(first)

  const later = performance.now() + (LONGEST_DELAY + 1) * 1000
  const clock = vi.spyOn(performance, 'now').mockReturnValue(later)
  onTestFinished(() => clock.mockRestore())

  await expect.poll(() => replies.get('standings')).not.toBe(first)
  expect(replies.get('standings').json).toBe(first.json)
})
