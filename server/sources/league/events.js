// What every kind of play has in common.
import { z } from 'zod'

import { REGULATION_PERIODS, ascending, inTurn, playTime } from '#rules'

import { clockTime, dispensable, id, momentOf, periodType } from './shapes.js'
import { situationCode } from './situation.js'

export const someone = dispensable(id)

/** A play is lost without its id and its time. Any other field is lost alone. */
export const playWith = (details) =>
  z.object({
    eventId: id,
    sortOrder: dispensable(z.int()),
    typeDescKey: z.string(),
    periodDescriptor: z.object({ number: z.int().positive(), periodType: dispensable(periodType) }),
    timeInPeriod: clockTime,
    situationCode: dispensable(situationCode),
    homeTeamDefendingSide: dispensable(z.enum(['left', 'right'])),
    details: z.object(details).catch({}),
  })

function isInShootout({ periodDescriptor: { number, periodType: type } }, header) {
  return type ? type === 'SO' : header.type !== 'playoffs' && number > REGULATION_PERIODS + 1
}

/** Each play once, in order of game time. Nothing in a shootout counts. */
export function inGameOrder(plays, header) {
  return [...new Map(plays.map((play) => [play.eventId, play])).values()]
    .filter((play) => !isInShootout(play, header))
    .map((play) => ({ moment: momentOf(play), ...play }))
    .sort(
      inTurn(
        ascending((play) => playTime(play.moment)),
        ascending((play) => play.sortOrder ?? 0),
      ),
    )
}

/** Tells whom and which team a play names. A man who did not dress is nobody. */
export function createCast(header, players) {
  const teamIds = new Map(players.map((player) => [player.id, player.teamId]))
  const dressed = (playerId) => (teamIds.has(playerId) ? playerId : null)
  return {
    dressed,
    credit: (playerId, { eventOwnerTeamId }) => ({
      teamId: teamIds.get(playerId) ?? eventOwnerTeamId,
      playerId: dressed(playerId),
    }),
    isPlaying: ({ teamId }) => teamId === header.homeId || teamId === header.awayId,
  }
}
