import { defineConfig } from '@playwright/test'
import which from 'which'

/** The Chromium on the PATH. Without one, Playwright uses its own. */
export const launchOptions = {
  executablePath: which.sync('chromium', { nothrow: true }) ?? undefined,
}

export const PHONE = { viewport: { width: 390, height: 844 }, locale: 'en-US', hasTouch: true }

export default defineConfig({
  testDir: 'e2e',
  testMatch: '*.spec.js',
  timeout: 120_000,
  expect: { timeout: 20_000 },
  fullyParallel: true,
  workers: 2,
  forbidOnly: true,
  reporter: 'list',
  use: { ...PHONE, launchOptions },
})
