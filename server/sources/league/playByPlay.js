import { z } from 'zod'

import { readHeader } from './header.js'
import { readPlays } from './plays.js'
import { date, id, parse, person, toPlayer } from './shapes.js'

// Plays trail the header by a shot or two, never by this many.
const MOST_TRAILING_SHOTS = 5
const LISTED_FIELDS = ['seasonId', 'type', 'date', 'startTime']

const shape = z.object({
  gameDate: date,
  rosterSpots: z.array(person.extend({ playerId: id, teamId: id })),
  // Only shots and goals are read further: four plays in five are neither.
  plays: z.array(z.custom((play) => typeof play?.typeDescKey === 'string', 'no typeDescKey')),
})

/** A game's record: `{ header, players, plays }`, with the plays being its shots and goals. */
export const playByPlay = {
  path: ({ gameId }) => `gamecenter/${gameId}/play-by-play`,

  read(reply, { gameId, listing, earlier } = {}) {
    const game = parse(shape, reply)
    const header = readHeader(reply, {
      date: game.gameDate,
      hasLiveFigures: true,
      lastKnown: listing,
    })
    // Where the two differ, the game belongs where it is listed.
    if (listing) for (const field of LISTED_FIELDS) header[field] = listing[field]
    if (gameId && header.id !== gameId) throw new Error('the reply is for another game')

    const spots = new Map(game.rosterSpots.map((spot) => [spot.playerId, spot]))
    const players = [...spots.values()].map((spot) => ({
      ...toPlayer(spot.playerId, spot),
      teamId: spot.teamId,
    }))
    const plays = readPlays(game.plays, { header, players, earlierPlays: earlier?.plays ?? [] })
    if (plays.length > 0 && players.length === 0) throw new Error('rosterSpots is empty')

    const teamShots = header.homeSog + header.awaySog
    if (teamShots - plays.length > Math.max(MOST_TRAILING_SHOTS, teamShots / 2)) {
      throw new Error('most of the shots in the header are missing from the plays')
    }
    return { header, players, plays }
  },
}
