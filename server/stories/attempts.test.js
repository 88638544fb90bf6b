import { expect, test } from 'vitest'

import { applyCardRows } from '#rules'

import { PLAYS, bostonAtToronto, times } from '../testing/stories.js'

const BOX_SCORE = /boxscore/

const statuses = async (stack, game) =>
  Object.fromEntries(
    (await stack.card(game)).skaters
      .filter((row) => row.status)
      .map((row) => [row.playerId, row.status]),
  )

test('misses and blocks are attempts, and feed no heat, SSLG, meter or goalie', async () => {
  const { stack, game, winger } = await bostonAtToronto()
  times(4, () => game.miss(winger, { x: 50, y: -20 }))
  times(3, () => game.block(winger))
  await expect
    .poll(() => stack.row(game, winger))
    .toMatchObject({ attempts: 7, sog: 0, sslg: 0, heat: 'none' })
  expect(await stack.card(game)).toMatchObject({
    game: { homeSog: 0, prediction: { homeWeighted: 0 } },
    goalies: [],
    shots: [],
    misses: [
      ...times(4, () => ({ playerId: winger.id, kind: 'missed', x: 50, y: -20 })),
      ...times(3, () => ({ playerId: winger.id, kind: 'blocked', x: null, y: null })),
    ],
  })
})

test('a miss that becomes a goal is one attempt still, and changes lists by push too', async () => {
  const { stack, game, winger } = await bostonAtToronto()
  const miss = game.miss(winger, { x: 80, y: 3 })
  await expect.poll(() => stack.row(game, winger)).toMatchObject({ attempts: 1 })
  const { heard } = await stack.connect(`game:${game.id}`)
  const before = await stack.card(game)

  game.amend(miss, { kind: 'goal' })
  await expect
    .poll(() => heard.reduce(applyCardRows, before))
    .toMatchObject({ misses: [], shots: [{ isGoal: true, x: 80, y: 3 }], goalies: [{ saves: 0 }] })
  expect(await stack.row(game, winger)).toMatchObject({ attempts: 1, sog: 1, goals: 1 })
})

test('a shot that becomes a block stays his attempt, and loses its place and its save', async () => {
  const { stack, game, winger } = await bostonAtToronto()
  const [shot] = times(2, () => game.shot(winger))
  await expect.poll(() => stack.row(game, winger)).toMatchObject({ attempts: 2, sog: 2 })

  game.amend(shot, { kind: 'blocked' })
  await expect.poll(() => stack.row(game, winger)).toMatchObject({ attempts: 2, sog: 1 })
  expect(await stack.card(game)).toMatchObject({
    misses: [{ kind: 'blocked', x: null }],
    goalies: [{ saves: 1 }],
  })
})

test("a block that the feed gives to the blocker's team is the shooter's", async () => {
  const { stack, game, winger } = await bostonAtToronto()
  game.block(winger, { side: 'away' })
  await expect.poll(() => stack.card(game)).toMatchObject({ misses: [{ teamId: game.homeId }] })
})

test('a deleted penalty lets him out of the box', async () => {
  const { stack, game, winger } = await bostonAtToronto()
  const penalty = game.penalty(winger, { type: 'placeholder' })
  await expect.poll(() => statuses(stack, game)).toEqual({ [winger.id]: 'inBox' })
  game.remove(penalty)
  await expect.poll(() => statuses(stack, game)).toEqual({})
})

test('a placeholder left beside its penalty adds no time, and the clock alone frees him', async () => {
  const { stack, game, winger } = await bostonAtToronto()
  game.penalty(winger, { type: 'placeholder' })
  game.penalty(winger)
  game.at(1, '08:01')
  await expect.poll(() => statuses(stack, game)).toEqual({ [winger.id]: 'inBox' })
  stack.standIn.failWith('serverError', { match: PLAYS })
  game.at(1, '08:00')
  await expect.poll(() => statuses(stack, game)).toEqual({})
})

test('a bench minor puts its server in the box, until a later play names him', async () => {
  const { stack, game, centre } = await bostonAtToronto()
  game.penalty(null, { type: 'bench', servedBy: centre })
  await expect.poll(() => statuses(stack, game)).toEqual({ [centre.id]: 'inBox' })
  game.at(1, '09:00').hit(centre)
  await expect.poll(() => statuses(stack, game)).toEqual({})
})

test('a double minor cut by a goal ends two minutes after it', async () => {
  const { stack, game, winger, visitor } = await bostonAtToronto()
  game.penalty(visitor, { type: 'doubleMinor' })
  game.powerPlay('TOR').at(1, '09:30').goal(winger)
  game.at(1, '07:31')
  await expect.poll(() => stack.card(game)).toMatchObject({ game: { clock: '07:31' }, goals: [{}] })
  expect(await statuses(stack, game)).toEqual({ [visitor.id]: 'inBox' })
  game.at(1, '07:30')
  await expect.poll(() => statuses(stack, game)).toEqual({})
})

test('an ejection outlasts the game, and a penalty shot sends nobody off', async () => {
  const { stack, game, winger, centre, visitor } = await bostonAtToronto()
  game.penalty(visitor, { type: 'penaltyShot' })
  game.penalty(winger, { type: 'major', servedBy: centre })
  game.penalty(winger, { type: 'gameMisconduct' })
  await expect
    .poll(() => statuses(stack, game))
    .toEqual({ [winger.id]: 'ejected', [centre.id]: 'inBox' })
  game.goal(visitor)
  game.finish()
  await expect.poll(() => statuses(stack, game)).toEqual({ [winger.id]: 'ejected' })
})

test("the last goal is the team's, then the scorer's, and a goal from before the start is not news", async () => {
  const { stack, game, winger, centre, visitor } = await bostonAtToronto({
    script: (cast) => cast.game.goal(cast.visitor),
  })
  const lastGoal = async () => (await stack.game(game)).lastGoal
  expect(await lastGoal()).toMatchObject({ playerId: visitor.id, seenAt: null })

  game.at(1, '09:00').goal(winger, { late: true, assists: [centre] })
  await expect
    .poll(lastGoal)
    .toMatchObject({ teamId: game.homeId, name: null, seenAt: expect.any(String) })
  const { seenAt } = await lastGoal()
  game.catchUp()
  await expect.poll(lastGoal).toMatchObject({
    name: winger.lastName,
    assists: [{ name: centre.lastName }],
    periodSeconds: 660,
    seenAt,
  })
})

test('a man whose position is blank keeps his row and his shots, and a backup gains none', async () => {
  const { stack, game, winger, league } = await bostonAtToronto()
  const blanked = [winger, league.player('TOR', 'G2')].map(({ id }) => Number(id))
  await expect.poll(() => stack.status('/players')).toBe(200)
  stack.standIn.edit(PLAYS, ({ rosterSpots }) => {
    for (const spot of rosterSpots) if (blanked.includes(spot.playerId)) spot.positionCode = ''
  })
  game.shot(winger)
  await expect.poll(() => stack.row(game, winger)).toMatchObject({ sog: 1, slot: 'RW' })
  expect((await stack.card(game)).skaters).toHaveLength(36)
})

/** Five days ago the winger shot, missed and was blocked, and the backup played without a shot. */
async function afterAnOldGame(prepare) {
  let old, backup
  const scene = await bostonAtToronto({
    prepare,
    script({ league, winger }) {
      backup = league.player('TOR', 'G2')
      old = league.addGame({ away: 'SEA', home: 'TOR', day: -5 })
      old.goal(winger, { x: 82, y: 4 })
      old.miss(winger, { x: 45, y: -30 })
      old.block(winger)
      old.iceTime(winger, '18:42').iceTime(backup, '01:16').finish()
    },
  })
  const log = async () => (await scene.stack.get(`/players/${scene.winger.id}/log`)).log
  return { ...scene, old, backup, log }
}

test("nothing waits for a box score, which then adds ice time and a goalie's game", async () => {
  const { stack, old, backup, log } = await afterAnOldGame((standIn) =>
    standIn.failWith('serverError', { match: BOX_SCORE }),
  )
  expect(await log()).toMatchObject([{ sog: 1, attempts: 3, toiSeconds: null }])
  await expect.poll(() => stack.stats(backup)).toMatchObject({ gp: 0, isComplete: true })

  stack.standIn.heal()
  await expect.poll(log).toMatchObject([{ attempts: 3, toiSeconds: 1122 }])
  expect(await stack.stats(backup)).toMatchObject({ gp: 1, svPct: null })
  expect((await stack.card(old)).goalies).toContainEqual(
    expect.objectContaining({ playerId: backup.id, shotsAgainst: 0 }),
  )
})

test('a game with no box score is asked for once, and is no fault', async () => {
  const { stack, log } = await afterAnOldGame((standIn) => standIn.serve(BOX_SCORE, null))
  await expect.poll(() => stack.requestsTo(BOX_SCORE)).not.toEqual([])
  await stack.asksAgain(PLAYS, 3)
  expect(stack.requestsTo(BOX_SCORE)).toHaveLength(1)
  expect(await log()).toMatchObject([{ toiSeconds: null }])
  expect(stack.logged.join()).not.toContain('box scores')
})

test('a failed box score is no longer a fault once its game stops counting', async () => {
  const { stack, game } = await bostonAtToronto({
    prepare: (standIn) => standIn.failWith('serverError', { match: BOX_SCORE }),
  })
  const isOk = async () => (await stack.get('/health')).sources['box scores']?.isOk
  game.finish()
  await expect.poll(isOk).toBe(false)
  game.postpone()
  await expect.poll(isOk).toBe(true)
})

test("a season's places are his shots and misses, without the blocked ones", async () => {
  const { stack, winger } = await afterAnOldGame()
  expect(await stack.get(`/players/${winger.id}/shots`)).toEqual({
    places: [
      { x: 45, y: -30, kind: 'miss' },
      { x: 82, y: 4, kind: 'goal' },
    ],
    games: 1,
    isComplete: true,
  })
})
