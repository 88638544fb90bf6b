import { z } from 'zod'

import { id, parse, person, rowsOf, toPlayer } from './shapes.js'

const group = rowsOf(person.extend({ id }))

const shape = z.object({ forwards: group, defensemen: group, goalies: group })

export const roster = {
  path: ({ abbrev, seasonId }) => `roster/${encodeURIComponent(abbrev)}/${seasonId}`,

  read(reply) {
    const { forwards, defensemen, goalies } = parse(shape, reply)
    return [...forwards, ...defensemen, ...goalies].map((player) => toPlayer(player.id, player))
  },
}
