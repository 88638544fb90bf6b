import { expect, test } from 'vitest'

import { readSettings } from './settings.js'

test('by default the server is private to this machine, polite, and trusts no proxy', () => {
  expect(readSettings({})).toMatchObject({
    host: '127.0.0.1',
    port: 3000,
    leagueRate: 1.5,
    trustProxy: false,
    role: 'all',
  })
})

test('case, spaces and a last slash make no difference', () => {
  const typed = {
    PORT: ' 8080 ',
    ROLE: 'Edge',
    REDIS_URL: 'redis://localhost/',
    LATEST_VERSION: 'v1.10.0',
    TRUST_PROXY: 'OFF',
    HOST: '',
  }
  expect(readSettings(typed)).toMatchObject({
    port: 8080,
    role: 'edge',
    redisUrl: 'redis://localhost',
    latestVersion: '1.10.0',
    trustProxy: false,
    host: '127.0.0.1',
  })
})

test('an empty PUCKPEDIA_URL turns lineups off', () => {
  expect(readSettings({ PUCKPEDIA_URL: '' }).puckpediaUrl).toBe('')
})

test.each([
  ['PORT', '70000'],
  ['LEAGUE_RATE', '0'],
  ['LEAGUE_RATE', '1,5'],
  ['LEAGUE_URL', 'localhost:4000'],
  ['PUCKPEDIA_URL', 'puckpedia'],
  ['LATEST_VERSION', 'newest'],
  ['APP_STORE_URL', 'javascript:alert(1)'],
  ['RATE_LIMIT', '-1'],
  ['TRUST_PROXY', 'nginx'],
  ['ROLE', 'edge'],
])('%s=%s is refused by name', (name, value) => {
  expect(() => readSettings({ [name]: value })).toThrow(name)
})
