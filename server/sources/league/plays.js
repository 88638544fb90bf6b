// The shots and goals among a game's plays.
import { z } from 'zod'

import { ascending, inTurn, playTime } from '#rules'

import { readMajors } from './majors.js'
import { clockTime, id, momentOf, parse, periodDescriptor } from './shapes.js'
import { readSituationCode, situationCode } from './situation.js'

const EVEN_STRENGTH = '1551'
// A few plays lack a detail while the game is on. When most do, the field has gone.
const TOLERATED_GAPS = 3

const someone = z.int().nullish()

const shape = z.array(
  z.object({
    eventId: id,
    sortOrder: z.int(),
    typeDescKey: z.string(),
    periodDescriptor: periodDescriptor.required(),
    timeInPeriod: clockTime,
    situationCode: situationCode.optional(),
    details: z
      .object({
        eventOwnerTeamId: someone,
        shootingPlayerId: someone,
        scoringPlayerId: someone,
        assist1PlayerId: someone,
        assist2PlayerId: someone,
        goalieInNetId: someone,
        shotType: z.string().nullish(),
      })
      .prefault({}),
  }),
)

const isGoal = (play) => play.typeDescKey === 'goal'
const isSave = (play) => play.typeDescKey === 'shot-on-goal'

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

function toPlay(play, { header, teamOf, isOnAMajor }) {
  const { details } = play
  const dressed = (playerId) => (teamOf.has(String(playerId)) ? String(playerId) : null)
  const playerId = dressed(isGoal(play) ? details.scoringPlayerId : details.shootingPlayerId)
  const teamId = teamOf.get(playerId) ?? String(details.eventOwnerTeamId)
  const { home, away } = readSituationCode(play.situationCode ?? EVEN_STRENGTH)
  const [own, other] = teamId === header.homeId ? [home, away] : [away, home]
  const advantage = own.skaters - other.skaters
  const hasShotType = Boolean(details.shotType)
  const isNetEmpty = !details.goalieInNetId && (other.isNetEmpty || (isGoal(play) && hasShotType))
  const time = momentOf(play)

  return {
    id: play.eventId,
    teamId,
    playerId,
    goalieId: dressed(details.goalieInNetId),
    assistIds: [details.assist1PlayerId, details.assist2PlayerId].map(dressed).filter(Boolean),
    ...time,
    isGoal: isGoal(play),
    isShot: isSave(play) || hasShotType,
    isShotAssumed: false,
    strength: strengthOf(advantage, isNetEmpty),
    // One of two men stays in the box after a goal, and a major is served in full.
    couldEndPowerPlay: isGoal(play) && advantage === 1 && !isOnAMajor(teamId, playTime(time)),
  }
}

/**
 * A goal without a shot type is an own goal, or else its type has not been entered yet. It is a
 * shot if the header has room for it, unless an earlier reading had already got past it as none.
 */
function assumeShots(plays, teamId, teamSog, earlierPlays) {
  const own = plays.filter((play) => play.teamId === teamId)
  const settled = earlierPlays.filter((play) => play.teamId === teamId).slice(0, -1)
  const room = teamSog - own.filter((play) => play.isShot).length
  own
    .filter((play) => !play.isShot)
    .filter((play) => !settled.some(({ id, isShot }) => id === play.id && !isShot))
    .reverse()
    .slice(0, Math.max(0, room))
    .forEach((play) => Object.assign(play, { isShot: true, isShotAssumed: true }))
}

/** In order of game time. Shootout attempts are neither shots nor goals. */
export function readPlays(allPlays, { header, players, earlierPlays }) {
  const attempts = parse(
    shape,
    allPlays.filter((play) => isGoal(play) || isSave(play)),
  ).filter((play) => play.periodDescriptor.periodType !== 'SO')
  requireDetails(attempts)

  const teamOf = new Map(players.map((player) => [player.id, player.teamId]))
  const isOnAMajor = readMajors(allPlays)
  const distinct = new Map(attempts.map((play) => [play.eventId, play]))
  const sortOrder = (play) => distinct.get(play.id).sortOrder
  const plays = [...distinct.values()]
    .map((play) => toPlay(play, { header, teamOf, isOnAMajor }))
    .filter((play) => play.teamId === header.homeId || play.teamId === header.awayId)
    .sort(inTurn(ascending(playTime), ascending(sortOrder)))

  const stillLive = header.state === 'final' ? [] : earlierPlays
  assumeShots(plays, header.homeId, header.homeSog, stillLive)
  assumeShots(plays, header.awayId, header.awaySog, stillLive)
  return plays
}
