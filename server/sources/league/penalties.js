import { z } from 'zod'

import { playTime } from '#rules'

import { inGameOrder, playWith, someone } from './events.js'
import { count, dispensable, momentOf } from './shapes.js'

const LONGEST_MINUTES = 20

// A penalty shot (PS) sends nobody to the box.
const TYPES = {
  MIN: { kind: 'minor', minutes: 2 },
  BEN: { kind: 'minor', minutes: 2 },
  MAJ: { kind: 'major', minutes: 5 },
  MIS: { kind: 'misconduct', minutes: 10 },
  GAM: { kind: 'gameMisconduct', minutes: 10 },
  MAT: { kind: 'match', minutes: 15 },
}
/** How a penalty is described until the official scorer has entered it. */
const PLACEHOLDERS = ['minor', 'major', 'penalty']

const anyPlay = playWith({})

const penalty = playWith({
  typeCode: dispensable(z.enum(Object.keys(TYPES))),
  descKey: dispensable(z.string()),
  duration: dispensable(count.max(LONGEST_MINUTES)),
  eventOwnerTeamId: someone,
  committedByPlayerId: someone,
  servedByPlayerId: someone,
})

const isPlaceholder = ({ details }) => PLACEHOLDERS.includes(details.descKey)

const replaces = (call, placeholder) =>
  !isPlaceholder(call) &&
  playTime(call.moment) === playTime(placeholder.moment) &&
  call.details.eventOwnerTeamId === placeholder.details.eventOwnerTeamId &&
  [undefined, call.details.committedByPlayerId].includes(placeholder.details.committedByPlayerId)

/** The game time of the last play of any kind that names each of `playerIds`. */
function lastMentions(allPlays, playerIds) {
  const times = new Map(playerIds.map((playerId) => [Number(playerId), -Infinity]))
  for (const play of allPlays) {
    const named = Object.values(play.details ?? {}).filter((value) => times.has(value))
    if (named.length === 0 || !anyPlay.safeParse(play).success) continue
    for (const id of named) times.set(id, Math.max(times.get(id), playTime(momentOf(play))))
  }
  return (playerId) => times.get(Number(playerId))
}

/** A game's penalties as `rules/penalties.js` takes them, in order of game time. */
export function readPenalties(allPlays, { header, cast }) {
  const readable = allPlays
    .filter((play) => play.typeDescKey === 'penalty')
    .flatMap((play) => penalty.safeParse(play).data ?? [])
  const calls = inGameOrder(readable, header).filter(({ details }) => details.typeCode)
  const penalties = calls
    .filter((call) => !(isPlaceholder(call) && calls.some((other) => replaces(other, call))))
    .map(({ details, moment }) => ({
      ...cast.credit(details.committedByPlayerId, details),
      servedById: cast.dressed(details.servedByPlayerId),
      ...moment,
      kind: TYPES[details.typeCode].kind,
      minutes: details.duration || TYPES[details.typeCode].minutes,
    }))
    .filter(cast.isPlaying)

  const menOf = ({ playerId, servedById }) => [playerId, servedById].filter(Boolean)
  const lastNamedAt = lastMentions(allPlays, penalties.flatMap(menOf))
  return penalties.map((each) => ({
    ...each,
    returnedIds: menOf(each).filter((playerId) => lastNamedAt(playerId) > playTime(each)),
  }))
}
