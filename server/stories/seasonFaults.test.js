import { expect, test } from 'vitest'

import { scriptedLeague } from '../../stand-in/index.js'
import { PLAYS, bostonAtToronto, serve, times } from '../testing/stories.js'

const SCHEDULE = /\/schedule\//
const gamesOf = (week) => week.gameWeek.flatMap((day) => day.games)

/** A winger with ten shots in each of his past games, and a fault in place from the start. */
async function seasonWith(count, addFault) {
  const league = scriptedLeague()
  const winger = league.player('TOR', 'RW1')
  const past = league.history(
    winger,
    times(count, () => ({ sog: 10 })),
    { endingOn: -9 },
  )
  const stack = await serve(league, { prepare: (standIn) => addFault(standIn, past) })
  return { stack, winger, past }
}

test.each([
  ['leaves its days out', (week) => void (week.gameWeek = [])],
  ['still has them to play', (week) => gamesOf(week).forEach((game) => (game.gameState = 'FUT'))],
])('a past week that %s is read again', async (_, spoil) => {
  const { stack, winger } = await seasonWith(2, (standIn) => standIn.edit(SCHEDULE, spoil))
  await stack.seasonRead()
  stack.standIn.heal()
  await expect.poll(() => stack.stats(winger)).toMatchObject({ gp: 2 })
})

test('a past game that the schedule shows as live, or without a score, is read all the same', async () => {
  const spoil = (game) =>
    Object.assign(game, { gameState: 'LIVE', homeTeam: { ...game.homeTeam, score: undefined } })
  const { stack, winger } = await seasonWith(2, (standIn) =>
    standIn.edit(SCHEDULE, (week) => gamesOf(week).forEach(spoil)),
  )
  await expect.poll(() => stack.stats(winger)).toMatchObject({ gp: 2 })
})

test('a run of games that cannot be read does not hold up the older ones', async () => {
  const { stack } = await seasonWith(20, (standIn, past) => {
    for (const { id } of past.slice(-14)) standIn.serve(new RegExp(id), null)
  })
  await expect.poll(() => stack.get('/health')).toMatchObject({ gamesRead: 6, gamesToRead: 14 })
})

test('a finished game that comes short of its shots is asked for again', async () => {
  let isFirst = true
  const { stack, winger } = await seasonWith(1, (standIn) =>
    standIn.edit(PLAYS, (reply) => {
      if (isFirst)
        reply.plays.splice(
          reply.plays.findIndex((play) => play.typeDescKey === 'shot-on-goal'),
          3,
        )
      isFirst = false
    }),
  )
  await stack.seasonRead()
  expect(await stack.stats(winger)).toMatchObject({ sog: 10 })
})

test('a game whose two endpoints disagree on its start and season is counted once', async () => {
  const { stack, game, winger } = await bostonAtToronto()
  stack.standIn.edit(
    PLAYS,
    (reply) =>
      void Object.assign(reply, { startTimeUTC: '2020-01-01T00:00:00Z', season: 20192020 }),
  )
  game.shot(winger)
  game.finish()
  await expect.poll(() => stack.stats(winger)).toMatchObject({ gp: 1, sslg: 1 })
  expect(await stack.row(game, winger)).toMatchObject({ sslg: 1, formAverage: null })
})

test.each([
  ['its box score', () => /boxscore/],
  ['an earlier game', (past) => new RegExp(past[0].id)],
])("an old card's revisions rise when %s changes its rows", async (_, unreadOf) => {
  const { stack, past } = await seasonWith(2, (standIn, games) =>
    standIn.failWith('serverError', { match: unreadOf(games) }),
  )
  const card = () => stack.card(past[1])
  const rowsOf = ({ skaters, goalies }) => ({ skaters, goalies })
  await expect.poll(card).toHaveProperty('game')
  const before = await card()
  stack.standIn.heal()
  await expect.poll(async () => rowsOf(await card())).not.toEqual(rowsOf(before))
  const { games } = await stack.get(`/games?date=${past[1].date}`)
  expect(games[0].rowsRevision).toBeGreaterThan(before.game.rowsRevision)
})
