import { defineConfig } from 'vitest/config'

export default defineConfig({
  test: {
    include: ['{rules,server,stand-in,cli,e2e,scripts}/**/*.test.js'],
    testTimeout: 60_000,
    hookTimeout: 60_000,
    expect: { poll: { timeout: 20_000, interval: 20 } },
  },
})
