import { homedir } from 'node:os'

import { expect, test } from 'vitest'

import { readSettings } from './settings.js'

test('by default the server is private to this machine, polite, and trusts no proxy', () => {
  expect(readSettings({})).toMatchObject({
    host: '127.0.0.1',
    port: 3000,
    leagueRate: 0.9,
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

test('~ is the home folder', () => {
  expect(readSettings({ DATA_DIR: '~/hockey' }).dataDir).toBe(`${homedir()}/hockey`)
})

test('a Redis address may have an encoded password and a database number', () => {
  const REDIS_URL = 'rediss://:100%25@localhost:6380/2'
  expect(readSettings({ REDIS_URL }).redisUrl).toBe(REDIS_URL)
})

test.each([
  ['LEAGUE_URL', 'http://user:secret@localhost/v1', 'password'],
  ['PUCKPEDIA_URL', 'http://secret@localhost', 'user name'],
  ['APP_STORE_URL', 'https://user:secret@localhost/app', 'password'],
  ['REDIS_URL', 'redis://:100%secret@localhost', '%25'],
  ['REDIS_URL', 'redis://:secret#1@localhost', 'percent-encoded'],
  ['REDIS_URL', 'redis://:secret@localhost/abc', 'database number'],
])('%s=%s is refused with the cause and without the secret', (name, value, cause) => {
  const message = new RegExp(`^(?!.*secret)${name} .*${cause}`)
  expect(() => readSettings({ [name]: value })).toThrow(message)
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
  ['TRUST_PROXY', '10.0.0.1, 0.0.0.0/0'],
  ['ROLE', 'edge'],
  ['WEB_DIR', 'no/such/folder'],
])('%s=%s is refused by name', (name, value) => {
  expect(() => readSettings({ [name]: value })).toThrow(name)
})
