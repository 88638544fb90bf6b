import { afterEach, beforeEach, expect, test } from 'vitest'
import { scriptedLeague, startStandIn } from '../index.js'

let league, game, standIn, playsUrl

const get = (path) => fetch(`${standIn.leagueUrl}/${path}`)
const readPlays = async () => (await (await fetch(playsUrl)).json()).plays
const statuses = async (...paths) => {
  const seen = []
  for (const path of paths) seen.push((await get(path)).status)
  return seen
}

beforeEach(async () => {
  league = scriptedLeague({ today: '2026-01-15' })
  game = league.addGame({ away: 'BOS', home: 'NSH' })
  game.shot(league.player('NSH', 'C1'))
  standIn = await startStandIn(league)
  playsUrl = `${standIn.leagueUrl}/gamecenter/${game.id}/play-by-play`
})

afterEach(() => standIn.close())

test('any real date answers, and what does not exist is a 404', async () => {
  expect(await statuses('schedule/1999-01-01', 'roster/BOS/20252026')).toEqual([200, 200])
  expect(
    await statuses('score/2026-02-30', 'roster/XXX/20252026', 'gamecenter/1/play-by-play'),
  ).toEqual([404, 404, 404])
  expect(standIn.requests[0].path).toBe('/v1/schedule/1999-01-01')
})

test('replies are gzipped only when asked', async () => {
  const encoding = async (accepted) => {
    const reply = await fetch(playsUrl, { headers: { 'accept-encoding': accepted } })
    return reply.headers.get('content-encoding')
  }
  expect([await encoding('gzip'), await encoding('identity')]).toEqual(['gzip', null])
})

test("a team's lines are a 404 until released, under PuckPedia's own code", async () => {
  const page = () => fetch(`${standIn.puckpediaUrl}/NAS`)
  expect((await page()).status).toBe(404)
  league.releaseLineup('NSH')
  expect(await (await page()).text()).toContain(`>${league.player('NSH', 'G2').lastName}<`)
})

test('a fault hits only the paths that match, and only so many times', async () => {
  standIn.failWith('serverError', { match: /score/, times: 2 })
  const [score, standings] = ['score/2026-01-15', 'standings/2026-01-15']
  expect(await statuses(score, standings, score, score)).toEqual([500, 200, 500, 200])
})

test('a rate limit says when to come back, until it is healed', async () => {
  standIn.failWith('rateLimited', { retryAfter: 60 })
  const reply = await fetch(playsUrl)
  expect([reply.status, reply.headers.get('retry-after')]).toEqual([429, '60'])
  standIn.heal()
  expect(await readPlays()).toHaveLength(1)
})

test.each(['html', 'cutShort'])('%s is a 200 that does not parse', async (fault) => {
  standIn.failWith(fault)
  const reply = await fetch(playsUrl)
  expect(reply.status).toBe(200)
  await expect(reply.json()).rejects.toThrow(SyntaxError)
})

test('a reply that never ends begins well, and is dropped when the host closes', async () => {
  standIn.failWith('neverEnds')
  const reply = await fetch(playsUrl)
  const dropped = expect(reply.text()).rejects.toThrow('terminated')
  await standIn.close()
  await dropped
})

test('a stale reply is the one from before the last change', async () => {
  await readPlays()
  game.shot(league.player('BOS', 'C1'))
  expect(await readPlays()).toHaveLength(2)
  standIn.failWith('stale')
  expect(await readPlays()).toHaveLength(1)
  expect(await readPlays()).toHaveLength(1)
})

test('plays can vanish while the header keeps its count', async () => {
  standIn.failWith('playsGone')
  expect(await (await fetch(playsUrl)).json()).toMatchObject({ plays: [], homeTeam: { sog: 1 } })
})

test('a reply can be replaced, and edited', async () => {
  standIn.serve(/play-by-play/, '{"plays":[1]}')
  standIn.edit(/play-by-play/, (reply) => reply.plays.push(2))
  expect(await readPlays()).toEqual([1, 2])
})
