import { z } from 'zod'

import { readAttempts } from './attempts.js'
import { createCast } from './events.js'
import { readHeader } from './header.js'
import { readPenalties } from './penalties.js'
import { date, dispensable, id, parse, person, rowsOf, toPlayer } from './shapes.js'

// Plays trail the header by a shot or two, never by this many.
const MOST_TRAILING_SHOTS = 5

const rosterSpot = person.extend({
  playerId: id,
  teamId: id,
  firstName: dispensable(person.shape.firstName),
  lastName: dispensable(person.shape.lastName),
  positionCode: dispensable(person.shape.positionCode),
})

const shape = z.object({
  gameDate: dispensable(date),
  rosterSpots: rowsOf(rosterSpot),
  // Only attempts and penalties are read further: most plays are neither.
  plays: rowsOf(z.custom((play) => typeof play?.typeDescKey === 'string', 'no typeDescKey')),
})

function requireDescriptions(spots) {
  for (const field of ['firstName', 'lastName', 'positionCode']) {
    if (spots.filter((spot) => !spot[field]).length > spots.length / 2) {
      throw new Error(`${field} is missing from most roster spots`)
    }
  }
}

/**
 * A man whose name or position is odd keeps his figures. The name is empty, and the position is
 * null unless a play has him in net.
 */
function readPlayers({ rosterSpots, plays }) {
  const isInNet = (playerId) =>
    plays.some((play) => play.details?.goalieInNetId === Number(playerId))
  return [...new Map(rosterSpots.map((spot) => [spot.playerId, spot])).values()].map((spot) => {
    const player = toPlayer(spot.playerId, spot)
    const position = player.position ?? (isInNet(player.id) ? 'G' : null)
    return { teamId: spot.teamId, ...player, position }
  })
}

/** A game's record: `{ header, players, shotsAndGoals, misses, penalties }`. */
export const playByPlay = {
  path: ({ gameId }) => `gamecenter/${gameId}/play-by-play`,

  read(reply, { gameId } = {}) {
    const game = parse(shape, reply)
    // Unlike the scoreboard, this reply has no `period` to stand in for an odd descriptor.
    const period = game.plays.at(-1)?.periodDescriptor?.number
    const header = readHeader({ period, ...reply }, { date: game.gameDate, hasLiveFigures: true })
    if (gameId && header.id !== gameId) throw new Error('the reply is for another game')

    requireDescriptions(game.rosterSpots)
    const players = readPlayers(game)
    const cast = createCast(header, players)
    const penalties = readPenalties(game.plays, { header, cast })
    const { shotsAndGoals, misses } = readAttempts(game.plays, { header, cast, penalties })
    if (shotsAndGoals.length > 0 && players.length === 0) throw new Error('rosterSpots is empty')

    const teamShots = header.homeSog + header.awaySog
    if (teamShots - shotsAndGoals.length > Math.max(MOST_TRAILING_SHOTS, teamShots / 2)) {
      throw new Error('most of the shots in the header are missing from the plays')
    }
    return { header, players, shotsAndGoals, misses, penalties }
  },
}
