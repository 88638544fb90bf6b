import { expect, test } from 'vitest'

import { scriptedLeague } from '../../stand-in/index.js'
import { PLAYS, bostonAtToronto, serve } from '../testing/stories.js'

const teamsOf = async (stack) => (await stack.get('/teams')).teams

test('a new club, a visitor and an undecided opponent all get their cards', async () => {
  const league = scriptedLeague()
  const houston = { id: 71, abbrev: 'HOU', place: 'Houston', name: 'Comets' }
  const munich = { id: 7509, abbrev: 'MUN', place: 'München', name: 'Adler' }
  league.addGame({ away: houston, home: 'TOR' })
  league.addGame({ away: 'BUF', home: munich, type: 'preseason' })
  league.addGame({ away: { id: -1, abbrev: 'TBD', place: 'TBD', name: 'TBD' }, home: 'BOS' })
  const stack = await serve(league)

  await expect.poll(() => teamsOf(stack)).toHaveLength(34)
  expect(await teamsOf(stack)).toContainEqual(
    expect.objectContaining({ id: '71', abbrev: 'HOU', colour: expect.stringMatching(/^#/) }),
  )
  const { games } = await stack.get('/games')
  expect(games.map((game) => game.awayAbbrev).sort()).toEqual(['BUF', 'HOU', 'TBD'])
  expect(stack.requestsTo(/roster\/(TBD|MUN)/)).toEqual([])
})

test("a club's new id reaches its standings row", async () => {
  const league = scriptedLeague()
  league.addGame({ away: { id: 99, abbrev: 'UTA', place: 'Utah', name: 'Yetis' }, home: 'TOR' })
  const stack = await serve(league)
  await expect
    .poll(() => teamsOf(stack))
    .toContainEqual(expect.objectContaining({ id: '99', abbrev: 'UTA' }))
  expect(await teamsOf(stack)).toHaveLength(32)
  expect((await stack.get('/standings')).standings.map((row) => row.teamId)).toContain('99')
})

test('split squads are two cards', async () => {
  const league = scriptedLeague({ phase: 'preseason' })
  const winger = league.player('TOR', 'RW1')
  const [first, second] = [0, 1].map(() =>
    league.addGame({ away: 'OTT', home: 'TOR', type: 'preseason' }),
  )
  first.shot(winger)
  second.start()
  const stack = await serve(league)

  await expect.poll(() => stack.row(first, winger)).toMatchObject({ sog: 1 })
  await expect.poll(() => stack.row(second, winger)).toMatchObject({ sog: 0 })
  expect(await stack.gameIdsOn(league.today)).toEqual([first.id, second.id])
})

test('a player on no roster and one traded today are each found once', async () => {
  let sentDown, traded
  const { stack, game } = await bostonAtToronto({
    script({ league, game }) {
      sentDown = league.player('MTL', 'C4')
      traded = league.player('MTL', 'LW1')
      league.history(sentDown, [{ sog: 2 }], { endingOn: -4 })
      league.history(traded, [{ sog: 3 }], { endingOn: -4 })
      league.player('MTL', 'C4', { team: null })
      game.dress(traded, 'TOR')
    },
  })
  await expect.poll(() => stack.status('/players')).toBe(200)
  const { players } = await stack.get('/players')
  expect(players.filter(({ id }) => id === sentDown.id)).toHaveLength(1)
  expect(players.filter(({ id }) => id === traded.id)).toMatchObject([{ teamId: game.homeId }])
  expect(await stack.row(game, traded)).toMatchObject({ teamId: game.homeId, sslg: 3 })
})

test('while a game of his is unread, SSLG is unknown and heat is from tonight alone', async () => {
  const league = scriptedLeague()
  const [winger, scorer] = [league.player('TOR', 'RW1'), league.player('TOR', 'C1')]
  const [oldest] = league.history(winger, [{ sog: 9 }, { sog: 9 }, { sog: 9 }])
  league.history(scorer, [{ sog: 1 }, { sog: 3, goals: 1 }, { sog: 1 }])
  const game = league.addGame({ away: 'BOS', home: 'TOR' })
  game.shot(winger)
  const match = new RegExp(`${oldest.id}/${PLAYS.source}`)
  const stack = await serve(league, {
    prepare: (standIn) => standIn.failWith('serverError', { match }),
  })

  await expect.poll(() => stack.get('/health')).toMatchObject({ gamesRead: 2, gamesToRead: 1 })
  expect(await stack.row(game, winger)).toMatchObject({ sslg: null, heat: 'none' })
  expect(await stack.row(game, scorer)).toMatchObject({ sslg: 3 })
  expect(await stack.stats(winger)).toMatchObject({ isComplete: false, sslg: null })
  expect(await stack.status(`/games/${oldest.id}`)).toBe(503)

  stack.standIn.heal()
  await expect.poll(() => stack.row(game, winger)).toMatchObject({ sslg: 28, heat: 'hot' })
})

test('a late scratch, a call-up and a surprise starter all get the right slot', async () => {
  const league = scriptedLeague()
  const [scratched, callUp, backup] = ['RW4', 'RW5', 'G2'].map((slot) => league.player('TOR', slot))
  const game = league.addGame({ away: 'BOS', home: 'TOR' })
  const stack = await serve(league)
  const slotsOf = async () => {
    const { entries = [] } = await stack.get(`/games/${game.id}/lineup`)
    return Object.fromEntries(entries.map((entry) => [entry.playerId, entry.slot]))
  }
  await expect
    .poll(() => stack.get(`/games/${game.id}/lineup`))
    .toMatchObject({ message: 'Lineup not yet released.' })

  league.releaseLineup('TOR')
  await expect.poll(slotsOf).toMatchObject({ [scratched.id]: 'RW4', [backup.id]: 'G2' })
  expect(await stack.row(game, callUp)).toBeUndefined()

  game.scratch(scratched).dress(callUp, 'TOR').swapGoalie('TOR').shot(league.player('BOS', 'C1'))
  await expect
    .poll(() => stack.card(game))
    .toMatchObject({ goalies: [{ playerId: backup.id, slot: 'G1' }] })
  expect(await stack.row(game, scratched)).toBeUndefined()
  expect(await stack.row(game, callUp)).toMatchObject({ slot: 'RW' })

  game.finish()
  await expect.poll(() => stack.game(game)).toMatchObject({ state: 'final' })
  league.withdrawLineup('TOR')
  expect(await slotsOf()).toMatchObject({ [backup.id]: 'G1' })
  expect(await slotsOf()).not.toHaveProperty(scratched.id)
})

test('eleven forwards and seven defencemen give a D4', async () => {
  const { stack, league, game } = await bostonAtToronto({
    script: ({ league, game }) =>
      game.scratch(league.player('TOR', 'RW4')).dress(league.player('TOR', 'LD4'), 'TOR'),
  })
  const seventh = league.player('TOR', 'LD4')
  league.releaseLineup('TOR', { RW4: null, LD4: seventh })
  await expect.poll(() => stack.row(game, seventh)).toMatchObject({ slot: 'D4' })
})

test('a name with markup and quotes comes back as the same text', async () => {
  const lastName = `<script>alert("x")</script>'); DROP TABLE games;--`
  const league = scriptedLeague()
  const winger = league.player('TOR', 'RW1', { lastName })
  const [past] = league.history(winger, [{ sog: 1 }], { endingOn: -5 })
  const stack = await serve(league)
  await expect.poll(async () => (await stack.row(past, winger))?.name).toContain(lastName)
})

test('standings that outlive an empty reply keep their own time', async () => {
  const stack = await serve(scriptedLeague())
  const { standIn } = stack
  await expect.poll(() => stack.status('/standings')).toBe(200)
  standIn.serve(/standings/, { standings: [] })
  const emptiedAt = Date.now()
  const isLaterRead = ({ path, at }) => path.includes('standings') && at > emptiedAt
  await expect.poll(() => standIn.requests.filter(isLaterRead).length).toBeGreaterThan(3)

  const { standings, updatedAt } = await stack.get('/standings')
  expect(standings).toHaveLength(32)
  expect(Date.parse(updatedAt)).toBeLessThanOrEqual(emptiedAt)
})
