import { expect, test } from 'vitest'

import { PLAYS, SCORE, bostonAtToronto, times } from '../testing/stories.js'

const withEdit = (match, change) =>
  bostonAtToronto({ prepare: (standIn) => standIn.edit(match, change) })

function editHeaders(standIn, change) {
  standIn.edit(PLAYS, change)
  standIn.edit(SCORE, ({ games }) => games.forEach(change))
}

test.each([
  [{ periodDescriptor: { number: 4, periodType: '' } }],
  [{ periodDescriptor: { periodType: 'OT' }, period: 4 }],
  [{ periodDescriptor: null, period: 4 }],
  [{ gameOutcome: { lastPeriodType: '' } }],
  [{ situation: { situationCode: 'PP' } }],
  [{ clock: { timeRemaining: '03:00', running: null, inIntermission: false } }],
])('a header with %j still carries the game into overtime', async (fields) => {
  const { stack, game, winger } = await bostonAtToronto()
  game.at(4, '03:00').override(fields).shot(winger)
  await expect
    .poll(() => stack.game(game))
    .toMatchObject({ period: 4, periodType: 'OT', clock: '03:00' })
  await expect.poll(() => stack.row(game, winger)).toMatchObject({ sog: 1 })
})

test.each([
  // Only the scoreboard has `period` to fall back on.
  ['periodDescriptor.number', (game) => delete game.periodDescriptor.number, { period: 2 }],
  ['gameDate', (game) => (game.gameDate = ''), {}],
  ['season', (game) => (game.season = null), {}],
  ['gameType', (game) => (game.gameType = ''), { type: 'regular' }],
])('with an odd %s in every header, a game goes on and is counted', async (_, spoil, shown) => {
  const { stack, game, winger } = await bostonAtToronto()
  editHeaders(stack.standIn, spoil)
  game.at(2, '10:00').goal(winger)
  await expect.poll(() => stack.row(game, winger)).toMatchObject({ goals: 1 })
  await expect.poll(() => stack.game(game)).toMatchObject({ homeScore: 1, ...shown })
  game.finish()
  await expect.poll(() => stack.stats(winger)).toMatchObject({ gp: 1, goals: 1 })
})

test('a game still to come is listed although its score and shots are null', async () => {
  let later
  const { stack, league } = await bostonAtToronto({
    script: (cast) => (later = cast.league.addGame({ away: 'VAN', home: 'DET' })),
    prepare: (standIn) =>
      editHeaders(
        standIn,
        (game) => (game.homeTeam = { score: null, sog: null, ...game.homeTeam }),
      ),
  })
  expect(await stack.gameIdsOn(league.today)).toContain(later.id)
})

test("one team's missing shots are reported, and never shown as zero", async () => {
  const { stack, game } = await bostonAtToronto({
    script: ({ game, visitor }) => times(7, () => game.shot(visitor)),
  })
  editHeaders(stack.standIn, ({ awayTeam }) => delete awayTeam.sog)
  await expect.poll(() => stack.logged.join()).toContain('sog is missing')
  await stack.asksAgain(SCORE)
  expect(await stack.game(game)).toMatchObject({ awaySog: 7 })
})

test('an odd position costs a roster that man, and an odd number only his number', async () => {
  const { stack, game, league } = await withEdit(/roster\/TOR/, ({ forwards }) => {
    forwards.at(-1).positionCode = ''
    for (const forward of forwards) forward.sweaterNumber = ''
  })
  const scratches = ['C5', 'RW5'].map((slot) => league.player('TOR', slot).id)
  const listed = async () =>
    (await stack.get('/players')).players?.filter(({ id }) => scratches.includes(id))
  await expect.poll(listed).toMatchObject([{ teamId: game.homeId, number: null }])
})

test('odd positions in a game with a lineup cost no slot and no shot', async () => {
  const { stack, game, league, winger } = await bostonAtToronto({
    script: (cast) => cast.league.releaseLineup('TOR'),
  })
  await expect.poll(() => stack.row(game, winger)).toMatchObject({ slot: 'RW1' })
  await expect.poll(() => stack.status('/players')).toBe(200)
  const callUp = league.addPlayer('TOR', { firstName: 'Nils', lastName: 'Ny', position: 'C' })
  const blanked = [winger, callUp].map(({ id }) => Number(id))
  stack.standIn.edit(PLAYS, ({ rosterSpots }) => {
    for (const spot of rosterSpots) if (blanked.includes(spot.playerId)) spot.positionCode = ''
  })
  game.dress(callUp, 'TOR').miss(callUp)
  game.shot(league.player('BOS', 'C1'))
  await stack.asksAgain(/^\/TOR/, 3)

  game.shot(winger)
  await expect.poll(() => stack.row(game, winger)).toMatchObject({ sog: 1, slot: 'RW1' })
  expect(await stack.row(game, callUp)).toMatchObject({ attempts: 1, slot: '?' })
  expect((await stack.get(`/games/${game.id}/lineup`)).entries).toContainEqual(
    expect.objectContaining({ playerId: callUp.id, slot: '?' }),
  )
})

test.each([
  ['firstName', 'Ny'],
  ['lastName', 'N. #77'],
])('an odd %s in a game costs only a stranger, and only that name', async (field, shortName) => {
  const { stack, game, league, winger } = await bostonAtToronto()
  await expect.poll(() => stack.status('/players')).toBe(200)
  const { name } = await stack.row(game, winger)
  const callUp = league.addPlayer('TOR', {
    firstName: 'Nils',
    lastName: 'Ny',
    position: 'C',
    number: 77,
  })
  const blanked = [winger, callUp].map(({ id }) => Number(id))
  stack.standIn.edit(PLAYS, ({ rosterSpots }) => {
    for (const spot of rosterSpots) if (blanked.includes(spot.playerId)) spot[field] = null
  })
  game.dress(callUp, 'TOR').shot(callUp)
  game.shot(winger)
  await expect.poll(() => stack.row(game, winger)).toMatchObject({ sog: 1, name })
  expect(await stack.row(game, callUp)).toMatchObject({ sog: 1, shortName })
  expect((await stack.get('/players')).players).toContainEqual(
    expect.objectContaining({ id: winger.id, name }),
  )
})

test('standings without conferences keep their figures, and a row without its points is left out', async () => {
  const { stack } = await withEdit(/standings/, ({ standings }) => {
    for (const row of standings) {
      delete row.conferenceAbbrev
      delete row.conferenceSequence
    }
    standings[5].points = null
  })
  await expect.poll(async () => (await stack.get('/standings')).standings?.length).toBe(31)
  expect((await stack.get('/standings')).standings[0]).toMatchObject({
    conferenceRank: null,
    divisionRank: 1,
  })
})

test('standings in which every row has lost its points are refused, and the field is named', async () => {
  const { stack } = await withEdit(/standings/, ({ standings }) => {
    for (const row of standings) delete row.points
  })
  await expect.poll(() => stack.logged.join()).toContain('standings.points is not as expected')
  expect(await stack.status('/standings')).toBe(503)
})
