import { mkdtempSync, rmSync } from 'node:fs'
import { tmpdir } from 'node:os'
import { join } from 'node:path'

import { io } from 'socket.io-client'
import { expect, onTestFinished, vi } from 'vitest'

import { scriptedLeague } from '../../stand-in/index.js'
import { startStack } from './stack.js'

export function scratchFolder() {
  const folder = mkdtempSync(join(tmpdir(), 'hockey-shots-'))
  onTestFinished(() => rmSync(folder, { recursive: true, force: true }))
  return folder
}

/** Sets the date for both the server and the stand-in. Time goes on from there. */
export function travelTo(time) {
  vi.useFakeTimers({ toFake: ['Date'], shouldAdvanceTime: true, advanceTimeDelta: 5 })
  vi.setSystemTime(time)
  onTestFinished(() => vi.useRealTimers())
}

/** The whole stack for one test, with short ways to look at it. */
export async function serve(league, options) {
  const stack = await startStack(league, options)
  onTestFinished(stack.close)
  const card = (game) => stack.get(`/games/${game.id}`)
  const requestsTo = (pattern) => stack.standIn.requests.filter(({ path }) => pattern.test(path))

  return Object.assign(stack, {
    card,
    requestsTo,
    game: async (game) => (await card(game)).game,
    row: async (game, { id }) => (await card(game)).skaters?.find((row) => row.playerId === id),
    stats: async ({ id }) => (await stack.get(`/players/${id}/stats`)).stats,
    gameIdsOn: async (date) => (await stack.get(`/games?date=${date}`)).games?.map(({ id }) => id),
    status: async (path) => (await fetch(stack.url + path)).status,

    async seasonRead() {
      const health = () => stack.get('/health')
      await expect.poll(health).toMatchObject({ gamesToRead: 0 })
    },

    /** Waits until the server has asked `times` more, to show that something did not happen. */
    async asksAgain(pattern, times = 2) {
      const enough = requestsTo(pattern).length + times
      await expect.poll(() => requestsTo(pattern).length).toBeGreaterThanOrEqual(enough)
    },

    async connect(...rooms) {
      const socket = io(stack.url, { transports: ['websocket'], forceNew: true })
      onTestFinished(() => socket.close())
      const heard = []
      socket.onAny((event, payload) => heard.push({ event, ...payload }))
      await Promise.all(rooms.map((room) => socket.emitWithAck('join', room)))
      return { socket, heard }
    },
  })
}

/** Boston at Toronto, ten minutes in. `script` sets the scene before the server starts. */
export async function bostonAtToronto({ script, league: leagueOptions, ...options } = {}) {
  const league = scriptedLeague(leagueOptions)
  const cast = {
    league,
    winger: league.player('TOR', 'RW1'),
    centre: league.player('TOR', 'C1'),
    visitor: league.player('BOS', 'LW1'),
    game: league.addGame({ away: 'BOS', home: 'TOR', type: leagueOptions?.phase }),
  }
  cast.game.at(1, '10:00', { running: true })
  script?.(cast)
  const stack = await serve(league, options)
  await stack.seasonRead()
  await expect.poll(() => stack.row(cast.game, cast.winger)).toBeDefined()
  return { ...cast, stack }
}

export const times = (count, act) => Array.from({ length: count }, act)

export const PLAYS = /play-by-play/
export const SCORE = /\/score\//
