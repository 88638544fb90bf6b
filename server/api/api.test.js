import { mkdirSync, writeFileSync } from 'node:fs'
import { join } from 'node:path'
import { brotliCompressSync } from 'node:zlib'

import { expect, test } from 'vitest'

import { scriptedLeague, simulatedLeague } from '../../stand-in/index.js'
import { PACE } from '../pace.js'
import { REPLIES } from '../replies/index.js'
import { PLAYS, bostonAtToronto, scratchFolder, serve } from '../testing/stories.js'

test('every route of a busy night answers in its documented shape', async () => {
  // At the tests' brisk pace, sixteen games would leave little time to read the season.
  const stack = await serve(simulatedLeague({ weeks: 1 }), { pace: { ...PACE, lineupGap: 5 } })
  await stack.seasonRead()
  await expect.poll(() => stack.status('/players')).toBe(200)
  const { games } = await stack.get('/games')
  await expect.poll(() => stack.status(`/games/${games[0].id}/lineup`)).toBe(200)
  const { skaters, goalies } = await stack.card(games[0])
  const { log } = await stack.get(`/players/${skaters[0].playerId}/log`)

  const paths = [
    ...['meta', 'teams', 'leaders', 'players', 'standings', 'health'].map((kind) => [kind, kind]),
    ...['games', `games?date=${log.at(-1).date}`].map((path) => ['day', path]),
    ...[...games, { id: log.at(-1).gameId }].flatMap(({ id }) => [
      ['game', `games/${id}`],
      ['preview', `games/${id}/preview`],
      ['forecast', `games/${id}/forecast`],
      ['clock', `games/${id}/clock`],
    ]),
    ['upcomingLeaders', 'leaders/upcoming'],
    ['finishedLeaders', 'leaders/finished'],
    ['lineup', `games/${games[0].id}/lineup`],
    ['playerGames', `players/${skaters[0].playerId}/games`],
    ...[skaters[0], goalies[0]].flatMap(({ playerId }) => [
      ['stats', `players/${playerId}/stats`],
      ['log', `players/${playerId}/log`],
      ['places', `players/${playerId}/shots`],
    ]),
  ]
  for (const [kind, path] of paths) {
    expect([path, REPLIES[kind].schema.safeParse(await stack.get(`/${path}`)).error]).toEqual([
      path,
      undefined,
    ])
  }
  expect(Object.keys((await stack.get('/openapi.json')).paths)).toHaveLength(
    Object.keys(REPLIES).length,
  )
})

test('bad input gets an error that names the cause, and the league hears nothing of it', async () => {
  const { stack, game, winger } = await bostonAtToronto()
  const refusals = [
    ['/games?date=2027-02-30', 400, /date must be a real date/],
    ['/games?date=01/02/2027', 400, /year first/],
    ['/games?date=2031-01-01', 404, /outside/],
    [`/players/${winger.id}/log?limit=-1`, 400, /limit must be a whole number/],
    [`/players/${winger.id}/log?limit=five`, 400, /limit must be a whole number/],
    ['/games/1999020001', 404, /No game/],
    ['/games/missing', 400, /numeric id/],
    ['/games/%E0%A4%A', 400, /not a valid url/],
    ['/players/1/stats', 404, /No player/],
    ['/nowhere', 404, /no such route/],
  ]
  await expect.poll(() => stack.status('/players')).toBe(200)
  for (const [path, status, message] of refusals) {
    const reply = await fetch(stack.url + path)
    expect(reply.headers.get('access-control-allow-origin')).toBe('*')
    expect({ path, status: reply.status, body: await reply.json() }).toEqual({
      path,
      status,
      body: { error: expect.any(String), message: expect.stringMatching(message) },
    })
  }
  expect(stack.requestsTo(/2031|1999/)).toEqual([])
  expect(stack.requestsTo(PLAYS).filter(({ path }) => !path.includes(game.id))).toEqual([])
})

test('a date reads the same however it is spelt, year first', async () => {
  const { stack, league, game } = await bostonAtToronto()
  const [year, month, day] = league.today.split('-')
  const spellings = [`${year}/${+month}/${+day}`, `${year}${month}${day}`, ` ${league.today} `, '']
  for (const date of spellings)
    expect(await stack.gameIdsOn(encodeURIComponent(date))).toEqual([game.id])
})

test('a log is as long as asked for, and five games unless asked', async () => {
  const { stack, winger } = await bostonAtToronto({
    script: ({ league, winger }) =>
      league.history(
        winger,
        [1, 2, 3, 4, 5, 6].map((sog) => ({ sog })),
      ),
  })
  const shots = async (query) =>
    (await stack.get(`/players/${winger.id}/log${query}`)).log.map(({ sog }) => sog)
  expect(await shots('')).toEqual([6, 5, 4, 3, 2])
  expect(await shots('?limit=2')).toEqual([6, 5])
  expect(await shots('?limit=82')).toHaveLength(6)
})

test('a preview has the longest goal streaks, and the starter once one is named', async () => {
  const league = scriptedLeague()
  const [streaker, cooled, goalie] = ['RW1', 'C1', 'G1'].map((slot) => league.player('TOR', slot))
  league.history(streaker, [{ sog: 1 }, { sog: 1, goals: 1 }, { sog: 2, goals: 2 }])
  league.history(cooled, [{ sog: 1, goals: 1 }, { sog: 1, goals: 1 }, { sog: 1 }])
  const game = league.addGame({ away: 'BOS', home: 'TOR' })
  const stack = await serve(league)
  const toronto = async () => (await stack.get(`/games/${game.id}/preview`)).teams?.[1]

  await expect.poll(toronto).toMatchObject({
    streaks: [{ playerId: streaker.id, goalStreak: 2 }],
    goalies: [{ isProbableStarter: false }, { isProbableStarter: false }],
  })
  league.releaseLineup('TOR')
  await expect
    .poll(async () => (await toronto()).goalies[0])
    .toMatchObject({ playerId: goalie.id, isProbableStarter: true })
})

test('replies are compressed as asked, and an unchanged one is a 304', async () => {
  const { stack } = await bostonAtToronto()
  await expect.poll(() => stack.status('/standings')).toBe(200)
  const ask = (headers) => fetch(`${stack.url}/standings`, { headers })
  const encodingFor = async (accepted) =>
    (await ask({ 'accept-encoding': accepted })).headers.get('content-encoding')

  expect(await encodingFor('gzip, deflate, br')).toBe('br')
  expect(await encodingFor('gzip, br;q=0')).toBe('gzip')
  expect(await encodingFor('identity')).toBeNull()
  const { headers } = await ask({})
  expect(headers.get('x-content-type-options')).toBe('nosniff')
  expect((await ask({ 'if-none-match': headers.get('etag') })).status).toBe(304)
})

test('an address past the rate limit is refused, whatever it claims to be', async () => {
  const stack = await serve(scriptedLeague(), { settings: { RATE_LIMIT: '2' } })
  const ask = (claimed) => fetch(`${stack.url}/meta`, { headers: { 'x-forwarded-for': claimed } })
  await ask('192.0.2.1')
  await ask('192.0.2.2')
  const refused = await ask('192.0.2.3')
  expect(refused.status).toBe(429)
  expect(refused.headers.get('access-control-allow-origin')).toBe('*')
  expect(refused.headers.get('retry-after')).toMatch(/^\d+$/)
  expect(await refused.json()).toEqual({ error: 'Too Many Requests', message: expect.any(String) })
})

test('behind a trusted proxy each fan has a limit of his own', async () => {
  const stack = await serve(scriptedLeague(), {
    settings: { RATE_LIMIT: '1', TRUST_PROXY: 'true' },
  })
  const ask = async (claimed) =>
    (await fetch(`${stack.url}/meta`, { headers: { 'x-forwarded-for': claimed } })).status
  expect([
    await ask('192.0.2.1'),
    await ask('192.0.2.2'),
    await ask('192.0.2.9, 192.0.2.1'),
  ]).toEqual([200, 200, 429])
})

test('the web app is served pre-compressed, its bundle for good and its page afresh', async () => {
  const webDir = scratchFolder()
  mkdirSync(join(webDir, '_expo'))
  writeFileSync(join(webDir, 'index.html'), 'the page')
  writeFileSync(join(webDir, '_expo/a1.js'), 'the bundle')
  writeFileSync(join(webDir, '_expo/a1.js.br'), brotliCompressSync('the bundle'))
  const { url } = await serve(scriptedLeague(), { webDir })

  const bundle = await fetch(`${url}/_expo/a1.js`, { headers: { 'accept-encoding': 'br' } })
  expect(bundle.headers.get('content-encoding')).toBe('br')
  expect(bundle.headers.get('cache-control')).toContain('immutable')
  const page = await fetch(`${url}/app/player/8478402`)
  expect(await page.text()).toBe('the page')
  expect(page.headers.get('cache-control')).toBe('no-cache')
  expect(page.headers.get('content-security-policy')).toContain("script-src 'self'")
})
