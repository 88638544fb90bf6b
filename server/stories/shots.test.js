import { expect, test } from 'vitest'

import { PLAYS, bostonAtToronto, times } from '../testing/stories.js'

const onADrought = ({ league, winger }) => league.history(winger, [{ sog: 3 }, { sog: 4 }])

test('the score shows before its goal, and the scorer when the play does', async () => {
  const { stack, game, winger } = await bostonAtToronto()
  game.goal(winger, { late: true })
  await expect.poll(() => stack.game(game)).toMatchObject({ homeScore: 1, homeSog: 1 })
  await stack.asksAgain(PLAYS)
  expect((await stack.card(game)).skaters.filter((row) => row.goals + row.sog > 0)).toEqual([])

  game.catchUp()
  await expect.poll(() => stack.row(game, winger)).toMatchObject({ goals: 1, sog: 1 })
})

test('a shot without a shooter counts for the team, and for him once he is named', async () => {
  const { stack, game, winger } = await bostonAtToronto()
  const shot = game.shot(null, { team: 'TOR' })
  await expect.poll(() => stack.card(game)).toMatchObject({ shots: [{ playerId: null }] })
  expect((await stack.card(game)).goalies).toMatchObject([{ shotsAgainst: 1, tier: null }])

  game.amend(shot, { player: winger })
  await expect.poll(() => stack.row(game, winger)).toMatchObject({ sog: 1 })
  expect((await stack.card(game)).shots).toHaveLength(1)
})

test('a shooter who is not on the roster gets no phantom row', async () => {
  const { stack, game, winger } = await bostonAtToronto()
  stack.standIn.edit(PLAYS, ({ plays }) => {
    for (const { details } of plays) if (details?.shootingPlayerId) details.shootingPlayerId = 7
  })
  game.shot(winger)
  await expect.poll(() => stack.card(game)).toMatchObject({ shots: [{ teamId: game.homeId }] })
  const { skaters } = await stack.card(game)
  expect(skaters.map((row) => row.sog)).toEqual(times(36, () => 0))
})

test('two goals between polls are two goals and no drought', async () => {
  const { stack, game, winger } = await bostonAtToronto({ script: onADrought })
  times(2, () => game.goal(winger))
  await expect.poll(() => stack.row(game, winger)).toMatchObject({ goals: 2, sog: 2, sslg: 0 })
})

test('an assist added to a goal changes only the assist', async () => {
  const { stack, game, winger, centre } = await bostonAtToronto()
  const goal = game.goal(winger)
  await expect.poll(() => stack.row(game, winger)).toMatchObject({ goals: 1 })
  const { heard } = await stack.connect(`game:${game.id}`)

  game.amend(goal, { assists: [centre] })
  await expect.poll(() => heard).toHaveLength(1)
  expect(heard[0]).toMatchObject({ skaters: [{ playerId: centre.id, assists: 1 }], shots: [] })
})

test('a goal moved to another scorer gives the first man his drought back', async () => {
  const { stack, game, winger, centre } = await bostonAtToronto({ script: onADrought })
  const goal = game.goal(winger)
  await expect.poll(() => stack.row(game, winger)).toMatchObject({ goals: 1, sslg: 0 })

  game.amend(goal, { player: centre })
  await expect.poll(() => stack.row(game, winger)).toMatchObject({ goals: 0, sog: 0, sslg: 7 })
  expect(await stack.row(game, centre)).toMatchObject({ goals: 1, sog: 1, sslg: 0 })

  game.remove(goal)
  await expect.poll(() => stack.card(game)).toMatchObject({ game: { homeScore: 0 }, goals: [] })
})

test('a shot that becomes a blocked shot takes its heat with it, by push too', async () => {
  const { stack, game, winger } = await bostonAtToronto()
  const [shot] = times(3, () => game.shot(winger))
  await expect.poll(() => stack.row(game, winger)).toMatchObject({ heat: 'heatingUp' })
  const { heard } = await stack.connect(`game:${game.id}`)

  game.amend(shot, { kind: 'blocked' })
  await expect.poll(() => heard.at(-1)).toMatchObject({ skaters: [{ sog: 2, heat: 'none' }] })
  expect(heard.at(-1).removed.shots).toHaveLength(1)
  expect(heard.at(-1).game.hottest).toEqual([])
})

test('a late shot from before his goal does not add to SSLG', async () => {
  const { stack, game, winger } = await bostonAtToronto()
  game.goal(winger)
  game.shot(winger, { at: [1, '15:00'] })
  await expect.poll(() => stack.row(game, winger)).toMatchObject({ sog: 2, sslg: 0 })
})

test('an own goal resets SSLG and is no shot, while a goal still lacking its type is one', async () => {
  const { stack, game, winger, centre, visitor } = await bostonAtToronto({ script: onADrought })
  game.goal(winger, { ownGoal: true })
  game.goal(visitor, { shotType: null })
  game.shot(centre)
  await expect.poll(() => stack.row(game, winger)).toMatchObject({ goals: 1, sog: 0, sslg: 0 })
  expect(await stack.row(game, visitor)).toMatchObject({ goals: 1, sog: 1 })

  // The header's lead makes room for a shot, which must not go to the old own goal.
  game.shot(centre, { late: true })
  await expect.poll(() => stack.game(game)).toMatchObject({ homeSog: 2 })
  await stack.asksAgain(PLAYS)
  expect(await stack.row(game, winger)).toMatchObject({ sog: 0 })
})

test('a shootout goal gives no hat, and the winner one goal', async () => {
  const { stack, game, winger, centre, visitor } = await bostonAtToronto()
  for (const scorer of [winger, centre, visitor, visitor]) game.goal(scorer)
  game.shootout([winger, 'goal'], [visitor, 'goal'], [centre, 'goal'], [winger, 'goal']).finish()

  await expect
    .poll(() => stack.game(game))
    .toMatchObject({
      state: 'final',
      periodType: 'SO',
      homeScore: 3,
      awayScore: 2,
      isCounted: true,
    })
  expect(await stack.row(game, winger)).toMatchObject({ goals: 1, sog: 1 })
})

test('nothing is counted twice when a game turns final', async () => {
  const { stack, game, winger } = await bostonAtToronto({ script: onADrought })
  times(2, () => game.shot(winger))
  await expect.poll(() => stack.row(game, winger)).toMatchObject({ sslg: 9, formAverage: 3.5 })
  expect(await stack.stats(winger)).toMatchObject({ gp: 2, sog: 7, sslg: 7 })

  game.finish()
  await expect.poll(() => stack.game(game)).toMatchObject({ state: 'final' })
  expect(await stack.row(game, winger)).toMatchObject({ sslg: 9, formAverage: 3.5 })
  expect(await stack.stats(winger)).toMatchObject({ gp: 3, sog: 9, sslg: 9 })
})

test('a game corrected days later carries totals, SSLG, form and the log with it', async () => {
  let shot
  const { stack, league, game, winger } = await bostonAtToronto({
    pace: { daily: 1000, firstRecheck: 100 },
    script({ league, winger }) {
      // Its start is put in the future so that the week of rechecks begins with the test.
      const past = league.addGame({
        away: 'TOR',
        home: 'SEA',
        day: -3,
        startTime: '2099-01-01T00:00:00Z',
      })
      times(2, () => past.shot(winger))
      shot = past.shot(winger)
      past.finish()
    },
  })
  expect(await stack.row(game, winger)).toMatchObject({ sslg: 3, formAverage: 3 })

  league.games.find(({ date }) => date === league.date(-3)).amend(shot, { kind: 'missed' })
  await expect.poll(() => stack.row(game, winger)).toMatchObject({ sslg: 2, formAverage: 2 })
  expect(await stack.stats(winger)).toMatchObject({ gp: 1, sog: 2 })
  expect(await stack.get(`/players/${winger.id}/log`)).toMatchObject({ log: [{ sog: 2 }] })
})

test('an empty-net goal is charged to no goalie, and a replaced goalie keeps his row', async () => {
  const { stack, game, winger } = await bostonAtToronto()
  times(4, () => game.shot(winger))
  game.goal(winger)
  game.swapGoalie('BOS').shot(winger)
  game.at(3, '01:00').pullGoalie('BOS').goal(winger)

  await expect.poll(() => stack.row(game, winger)).toMatchObject({ sog: 7 })
  const { goalies, goals } = await stack.card(game)
  expect(goalies).toMatchObject([
    { shotsAgainst: 5, saves: 4, svPct: 0.8, tier: 'struggling' },
    { shotsAgainst: 1, saves: 1, tier: null },
  ])
  expect(goals.map((goal) => goal.strength)).toEqual(['ev', 'en'])
})

test('form and SSLG run on into the playoffs, whose totals stand apart', async () => {
  const { stack, game, winger } = await bostonAtToronto({
    league: { phase: 'playoffs' },
    script({ league, winger }) {
      league.history(winger, [{ sog: 6, goals: 1, sinceGoal: 1 }, { sog: 6 }], {
        endingOn: -20,
        type: 'regular',
      })
      league.history(winger, [{ sog: 6 }], { endingOn: -5, type: 'playoffs' })
    },
  })
  game.shot(winger)
  game.shot(winger)
  await expect.poll(() => stack.row(game, winger)).toMatchObject({ heat: 'heatingUp', sslg: 15 })
  expect(await stack.get(`/players/${winger.id}/stats`)).toMatchObject({
    stats: { gp: 2, sog: 12, sslg: 13 },
    playoffs: { gp: 1, sog: 6 },
  })
  expect((await stack.get('/meta')).season.phase).toBe('playoffs')
})
