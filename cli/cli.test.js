import { once } from 'node:events'
import { readdirSync } from 'node:fs'
import { createServer } from 'node:http'

import { expect, onTestFinished, test } from 'vitest'
import WebSocket from 'ws'

import { VERSION } from '../server/product.js'
import { freePort, launchCommand, launchServer } from '../server/testing/processes.js'
import { loopbackSettings } from '../server/testing/stack.js'
import { scratchFolder } from '../server/testing/stories.js'
import { scriptedLeague, startStandIn } from '../stand-in/index.js'

async function unreachableLeague() {
  const nowhere = `http://127.0.0.1:${await freePort()}`
  return {
    ...loopbackSettings({ leagueUrl: nowhere, puckpediaUrl: nowhere }),
    DATA_DIR: scratchFolder(),
  }
}

async function serve(env, args) {
  const server = await launchServer(env, args)
  onTestFinished(() => server.kill())
  return server
}

async function run(args, env) {
  const command = launchCommand(args, { ...(await unreachableLeague()), ...env })
  return { code: await command.exited, output: command.output() }
}

async function leagueWithANight(host) {
  const league = scriptedLeague()
  league.history(league.player('TOR', 'RW1'), [{ sog: 3, goals: 1 }], { endingOn: -3 })
  league.addGame({ away: 'BOS', home: 'TOR' }).start()
  league.releaseLineup('TOR')
  const standIn = await startStandIn(league, host)
  onTestFinished(standIn.close)
  return standIn
}

test('with the league unreachable it stays up, says why, names the demo and makes nothing up', async () => {
  const server = await serve(await unreachableLeague())
  await server.until(/ECONNREFUSED[^]*npm run demo/)
  expect(await server.get('/games')).toMatchObject({ error: 'Service Unavailable' })
  await expect
    .poll(() => server.get('/meta'))
    .toMatchObject({
      source: 'live',
      season: null,
      leagueProblem: expect.stringContaining('ECONNREFUSED'),
    })
})

test("the league can be read through a proxy's query, whose key reaches no reply and no log", async () => {
  const asked = []
  const proxy = createServer((request, response) => {
    asked.push(request.url)
    response.writeHead(502).end(request.url)
  })
  await once(proxy.listen(0, '127.0.0.1'), 'listening')
  onTestFinished(() => void proxy.close())
  const LEAGUE_URL = `http://127.0.0.1:${proxy.address().port}/?key=secret&path=/v1`
  const server = await serve({ ...(await unreachableLeague()), LEAGUE_URL })

  await expect.poll(async () => (await server.get('/meta')).leagueProblem).toMatch(/502/)
  expect(asked).toContainEqual(expect.stringContaining('/?key=secret&path=/v1/score/'))
  const replies = await Promise.all(['/health', '/meta', '/games'].map(server.get))
  expect(JSON.stringify(replies) + server.output()).not.toContain('secret')
})

test('the demo opens on games in progress, labelled, and leaves the data folder alone', async () => {
  const env = await unreachableLeague()
  const server = await serve(env, ['demo'])
  await expect
    .poll(async () => (await server.get('/games')).games?.[0].hottest.length)
    .toBeGreaterThan(0)
  expect(await server.get('/meta')).toMatchObject({ source: 'demo' })
  expect(readdirSync(env.DATA_DIR)).toEqual([])
})

test('SIGTERM closes the database and exits cleanly, and kill -9 loses nothing', async () => {
  const standIn = await leagueWithANight()
  const env = { ...loopbackSettings(standIn), DATA_DIR: scratchFolder() }
  const killed = await serve(env)
  await killed.until(/up to date: 1 games/)
  await killed.kill('SIGKILL')

  standIn.failWith('serverError')
  const server = await serve(env)
  expect(await server.get('/health')).toMatchObject({ gamesRead: 1, gamesToRead: 0 })
  expect(await server.kill('SIGTERM')).toBe(0)
  expect(readdirSync(env.DATA_DIR)).toEqual(['season.sqlite'])
})

test('a phone that has gone silent does not hold up SIGTERM', async () => {
  const server = await serve(await unreachableLeague())
  const phone = new WebSocket(`${server.url}/socket.io/?EIO=4&transport=websocket`)
  onTestFinished(() => phone.terminate())
  await once(phone, 'open')
  phone.pause()
  expect(await server.kill('SIGTERM')).toBe(0)
})

test('a port in use gets a plain message', async () => {
  const { port } = new URL((await serve(await unreachableLeague())).url)
  expect(await run([], { PORT: port })).toEqual({
    code: 1,
    output: expect.stringMatching(/^hockey-shots: Port \d+ is in use[^\n]*\n$/),
  })
})

test.each([
  [['--version'], {}, 0, VERSION],
  [['--help'], {}, 0, 'replay'],
  [[], { LEAGUE_RATE: 'fast' }, 1, 'LEAGUE_RATE must be'],
  [[], { DATA_DIR: import.meta.filename }, 1, 'DATA_DIR cannot hold'],
  [[], { DATA_DIR: `${import.meta.filename}/data` }, 1, 'DATA_DIR cannot hold'],
  [['dmeo'], {}, 1, 'error'],
  [['replay', 'nowhere', '--date', '2023/11/4'], {}, 1, 'nowhere'],
  [['replay', 'nowhere', '--date', '04/11/2023'], {}, 1, 'year first'],
])('%j with %j exits %i and says "%s"', async (args, env, code, text) => {
  expect(await run(args, env)).toEqual({ code, output: expect.stringContaining(text) })
})

test('check-sources passes on sound sources, and names a field that has gone', async () => {
  const standIn = await leagueWithANight()
  const sound = await run(['check-sources'], loopbackSettings(standIn))
  expect(sound).toEqual({ code: 0, output: expect.stringMatching(/ok +PuckPedia/) })

  standIn.edit(/standings/, ({ standings }) => standings.forEach((row) => delete row.points))
  const broken = await run(['check-sources'], loopbackSettings(standIn))
  expect(broken).toEqual({ code: 1, output: expect.stringMatching(/FAIL +standings.*points/) })
})

test('check-sources reports the cache headers, and stays under the limit', async () => {
  const standIn = await leagueWithANight({ editions: {}, limit: { burst: 3 } })
  const { code, output } = await run(
    ['check-sources'],
    loopbackSettings(standIn, { LEAGUE_RATE: '' }),
  )
  expect(output).toMatch(/score.*max-age=19.*; age \d+; etag W[^]*read by editions/)
  expect(code).toBe(0)
})

test('check-sources names a game of the schedule that it cannot read', async () => {
  const standIn = await leagueWithANight()
  standIn.edit(/schedule/, ({ gameWeek }) => void delete gameWeek.at(-1).games[0].startTimeUTC)
  const output = expect.stringMatching(/FAIL +schedule.*startTimeUTC/)
  expect(await run(['check-sources'], loopbackSettings(standIn))).toEqual({ code: 1, output })
})
