import { z } from 'zod'

import { found } from './answers.js'
import { count, id, row } from './schemas/fields.js'
import { SkaterGameLine } from './schemas/games.js'
import { noSuch } from './subjects.js'

const { attempts, status, rate, firstTarget, shortName } = SkaterGameLine.shape

const PlayerGame = row({
  gameId: id,
  teamId: id,
  presence: z.enum(['expected', 'unlisted', 'dressed', 'out']),
  sog: count.nullable(),
  attempts,
  status,
  goalIds: z.array(id),
  rate,
  isSettled: z.boolean(),
})

export const playerGames = {
  route: '/players/:id/games',
  summary: "A skater's lines of yesterday, today and tomorrow",
  schema: row({
    playerId: id,
    teamId: id,
    shortName,
    firstTarget,
    games: z.array(PlayerGame),
    revision: count,
  }),
  ids: (snapshot) => [...snapshot.playerGames.keys()],
  build(snapshot, playerId) {
    const reply = snapshot.playerGames.get(playerId)
    return reply && found(reply)
  },
  missing: noSuch('skater'),
  outdatedBy: ({ before, after }) =>
    before.playerGames !== after.playerGames &&
    [...after.playerGames.keys()].filter(
      (key) => before.playerGames.get(key) !== after.playerGames.get(key),
    ),
}
