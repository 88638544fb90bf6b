import { z } from 'zod'

import { clockSeconds } from '#rules'

import { id, parse, rowsOf } from './shapes.js'

// A goalie can play over 100 minutes of a playoff game.
const lines = rowsOf(z.object({ playerId: id, toi: z.string().regex(/^\d{1,3}:\d\d$/) }))
const team = z.object({ forwards: lines, defense: lines, goalies: lines })

const shape = z.object({
  id,
  gameState: z.enum(['OVER', 'FINAL', 'OFF']),
  playerByGameStats: z.object({ awayTeam: team, homeTeam: team }),
})

/** The box score can trail the scoreboard's last horn. */
export class UnfinishedError extends Error {}

/** A finished game's ice time, as player id to seconds. */
export const boxScore = {
  path: ({ gameId }) => `gamecenter/${gameId}/boxscore`,
  // A game without one has no ice time, which is no fault.
  ifMissing: {},

  read(reply, { gameId }) {
    if (['LIVE', 'CRIT'].includes(reply?.gameState)) {
      throw new UnfinishedError('the reply is from before the game ended')
    }
    const game = parse(shape, reply)
    if (game.id !== gameId) throw new Error('the reply is for another game')
    const players = Object.values(game.playerByGameStats).flatMap(Object.values).flat()
    return Object.fromEntries(players.map(({ playerId, toi }) => [playerId, clockSeconds(toi)]))
  },
}
