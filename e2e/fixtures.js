import { fileURLToPath } from 'node:url'

import { test as base } from '@playwright/test'

import { startStack } from '../server/testing/stack.js'

export { expect } from '@playwright/test'

const webDir = process.env.WEB_DIR ?? fileURLToPath(new URL('../web', import.meta.url))

export const test = base.extend({
  /** `await serve(league, options)` starts the whole stack, and ends it with the test. */
  serve: async ({ page }, provide) => {
    const stacks = []
    await provide(async (league, options) => {
      stacks.push(await startStack(league, { webDir, ...options }))
      return stacks.at(-1)
    })
    // The app polls to the end, so a test's route may be mid-request as the page goes.
    await page.unrouteAll({ behavior: 'ignoreErrors' })
    await page.close()
    await Promise.all(stacks.map((stack) => stack.close()))
  },
})
