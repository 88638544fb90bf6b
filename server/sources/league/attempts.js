// A game's attempts, as two lists of different shapes: its shots and goals, and its misses.
import { z } from 'zod'

import { isAgainstAMajor } from '#rules'

import { inGameOrder, playWith, someone } from './events.js'
import { NO_PLACE, createPlacer } from './places.js'
import { dispensable, parse, rowsOf } from './shapes.js'
import { readSituationCode } from './situation.js'

const EVEN_STRENGTH = '1551'
// A few plays lack a detail while the game is on. When most do, the field has gone.
const TOLERATED_GAPS = 3
const MISS_KINDS = new Map([
  ['missed-shot', 'missed'],
  ['blocked-shot', 'blocked'],
])

const feetUpTo = (limit) => dispensable(z.number().min(-limit).max(limit))

const attempt = playWith({
  eventOwnerTeamId: someone,
  shootingPlayerId: someone,
  scoringPlayerId: someone,
  assist1PlayerId: someone,
  assist2PlayerId: someone,
  goalieInNetId: someone,
  shotType: dispensable(z.string()),
  zoneCode: dispensable(z.string()),
  xCoord: feetUpTo(100),
  yCoord: feetUpTo(43),
})

const isGoal = (play) => play.typeDescKey === 'goal'
const isSave = (play) => play.typeDescKey === 'shot-on-goal'
const isOnGoal = (play) => isGoal(play) || isSave(play)
const isMiss = (play) => MISS_KINDS.has(play.typeDescKey)
const isBlocked = (play) => MISS_KINDS.get(play.typeDescKey) === 'blocked'

function requireDetails(plays) {
  const saves = plays.filter(isSave)
  const needed = [
    ['shootingPlayerId', saves, (play) => play.details.shootingPlayerId],
    ['goalieInNetId', saves, (play) => play.details.goalieInNetId],
    ['scoringPlayerId', plays.filter(isGoal), (play) => play.details.scoringPlayerId],
    ['situationCode', plays, (play) => play.situationCode],
  ]
  for (const [field, among, valueOf] of needed) {
    const gaps = among.filter((play) => !valueOf(play)).length
    if (gaps > TOLERATED_GAPS && gaps > among.length / 2) {
      throw new Error(`${field} is missing from most plays`)
    }
  }
}

function strengthOf(advantage, isNetEmpty) {
  if (advantage !== 0) return advantage > 0 ? 'pp' : 'sh'
  return isNetEmpty ? 'en' : 'ev'
}

function toShotOrGoal(play, place, { header, cast, penalties }) {
  const { details, teamId, playerId, moment } = play
  const { home, away } = readSituationCode(play.situationCode ?? EVEN_STRENGTH)
  const [own, other] = teamId === header.homeId ? [home, away] : [away, home]
  const advantage = own.skaters - other.skaters
  const hasShotType = Boolean(details.shotType)
  const isNetEmpty = !details.goalieInNetId && (other.isNetEmpty || (isGoal(play) && hasShotType))

  return {
    id: play.eventId,
    teamId,
    playerId,
    goalieId: cast.dressed(details.goalieInNetId),
    assistIds: [details.assist1PlayerId, details.assist2PlayerId].filter(cast.dressed),
    ...moment,
    ...place,
    isGoal: isGoal(play),
    isShot: isSave(play) || hasShotType,
    isShotAssumed: false,
    strength: strengthOf(advantage, isNetEmpty),
    // One of two men stays in the box after a goal, and a major is served in full.
    couldEndPowerPlay:
      isGoal(play) && advantage === 1 && !isAgainstAMajor({ teamId, ...moment }, penalties),
  }
}

const toMiss = ({ eventId, typeDescKey, teamId, playerId, moment }, place) => ({
  id: eventId,
  playerId,
  teamId,
  ...moment,
  kind: MISS_KINDS.get(typeDescKey),
  ...place,
})

/**
 * A goal without a shot type is an own goal, or else its type has not been entered yet. It is a
 * shot if the header has room for it.
 */
function assumeShots(shotsAndGoals, teamId, teamSog) {
  const own = shotsAndGoals.filter((play) => play.teamId === teamId)
  const room = teamSog - own.filter((play) => play.isShot).length
  own
    .filter((play) => !play.isShot)
    .reverse()
    .slice(0, Math.max(0, room))
    .forEach((play) => Object.assign(play, { isShot: true, isShotAssumed: true }))
}

/** `{ shotsAndGoals, misses }`, each in order of game time. */
export function readAttempts(allPlays, { header, cast, penalties }) {
  const attempts = inGameOrder(
    [
      ...parse(rowsOf(attempt), allPlays.filter(isOnGoal)),
      ...allPlays.filter(isMiss).flatMap((play) => attempt.safeParse(play).data ?? []),
    ],
    header,
  ).map((play) => {
    const { scoringPlayerId, shootingPlayerId } = play.details
    const takerId = isGoal(play) ? scoringPlayerId : shootingPlayerId
    const { teamId, playerId } = cast.credit(takerId, play.details)
    return { teamId, playerId, ...play }
  })
  requireDetails(attempts.filter(isOnGoal))

  const credited = attempts.filter(cast.isPlaying)
  // The feed places a blocked shot where it was blocked, not where it was taken.
  const placeOf = createPlacer(
    credited.filter((play) => !isBlocked(play)),
    header,
  )
  const misses = credited
    .filter(isMiss)
    .map((play) => toMiss(play, isBlocked(play) ? NO_PLACE : placeOf(play)))
  const shotsAndGoals = credited
    .filter(isOnGoal)
    .map((play) => toShotOrGoal(play, placeOf(play), { header, cast, penalties }))

  assumeShots(shotsAndGoals, header.homeId, header.homeSog)
  assumeShots(shotsAndGoals, header.awayId, header.awaySog)
  return { shotsAndGoals, misses }
}
