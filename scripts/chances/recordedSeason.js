// A recorded season as the cases that a forecast faces, each with only what was known by then.
import { existsSync, readdirSync } from 'node:fs'
import { join } from 'node:path'

import {
  PERIOD_SECONDS,
  REGULATION_PERIODS,
  REGULATION_SECONDS,
  ascending,
  describeLeague,
  periodLength,
  playTime,
  tallyGame,
  tallyShooting,
} from '#rules'

import { boxScore } from '../../server/sources/league/boxScore.js'
import { playByPlay } from '../../server/sources/league/playByPlay.js'
import { momentOf } from '../../server/sources/league/shapes.js'
import { readSituationCode } from '../../server/sources/league/situation.js'
import { readReply } from '../../server/testing/recordings.js'

const SECONDS_BETWEEN_LOOKS = 600
const NO_POWER_PLAY = { ppTeamId: null, ppSecondsLeft: null }

const timeOf = (play) => playTime(momentOf(play))

/** A finished game's reply has no `situation`, but every play says who was on the ice. */
function powerPlayAt(reply, { homeId, awayId }, time) {
  const soFar = reply.plays.filter((play) => play.situationCode && timeOf(play) <= time)
  if (soFar.length === 0) return NO_POWER_PLAY
  const { home, away } = readSituationCode(soFar.at(-1).situationCode)
  const ppTeamId = home.skaters > away.skaters ? homeId : awayId
  const penalty = soFar.findLast(
    ({ typeDescKey, details }) =>
      typeDescKey === 'penalty' &&
      details.duration <= 5 &&
      `${details.eventOwnerTeamId}` !== ppTeamId,
  )
  if (home.skaters === away.skaters || !penalty) return NO_POWER_PLAY
  const ppSecondsLeft = timeOf(penalty) + 60 * penalty.details.duration - time
  return ppSecondsLeft > 0 ? { ppTeamId, ppSecondsLeft } : NO_POWER_PLAY
}

function gameAt(reply, { header, shotsAndGoals }, time) {
  const { type, homeId, awayId } = header
  const period = Math.ceil(time / PERIOD_SECONDS)
  const left = periodLength(period, type) - (time - (period - 1) * PERIOD_SECONDS)
  const scoreOf = (teamId) =>
    shotsAndGoals.filter((play) => play.isGoal && play.teamId === teamId).length
  return {
    type,
    homeId,
    state: time === 0 ? 'scheduled' : 'live',
    period,
    periodType: period > REGULATION_PERIODS ? 'OT' : 'REG',
    clock: `${Math.floor(left / 60)}:${left % 60}`,
    homeScore: scoreOf(homeId),
    awayScore: scoreOf(awayId),
    ...(time === 0 ? NO_POWER_PLAY : powerPlayAt(reply, header, time)),
  }
}

function lookAt(reply, record, time) {
  const isPast = (play) => time > 0 && playTime(play) <= time
  const soFar = {
    ...record,
    shotsAndGoals: record.shotsAndGoals.filter(isPast),
    misses: record.misses.filter(isPast),
  }
  return { time, game: gameAt(reply, soFar, time), lines: tallyGame(soFar) }
}

/** The start, both intermissions, and every ten minutes from a second that differs by game. */
function timesToLook(gameId, end) {
  const times = [0, PERIOD_SECONDS, 2 * PERIOD_SECONDS]
  const first = 1 + ((Number(gameId) * 37) % (SECONDS_BETWEEN_LOOKS - 1))
  for (let time = first; time < end; time += SECONDS_BETWEEN_LOOKS) times.push(time)
  return times
}

const readIceTime = (file, gameId) =>
  existsSync(file) ? boxScore.read(readReply(file), { gameId }) : boxScore.ifMissing

function readGame(folder, file) {
  const reply = readReply(join(folder, 'play-by-play', file))
  const record = playByPlay.read(reply)
  const lines = tallyGame(record, readIceTime(join(folder, 'boxscore', file), record.header.id))
  const game = { ...record.header, shooting: tallyShooting(record, lines) }
  const looks = timesToLook(game.id, game.shooting.length * REGULATION_SECONDS).map((time) =>
    lookAt(reply, record, time),
  )
  const appearances = lines.map((line, index) => ({
    ...line,
    game,
    looks: looks.map((look) => ({
      time: look.time,
      game: look.game,
      sog: look.lines[index].sog,
      attempts: look.lines[index].attempts,
    })),
  }))
  return { game, skaters: appearances.filter(({ player }) => player.position !== 'G') }
}

/** Every skater's every game, oldest first, with his `history` and the `league` of the day before. */
export function readAppearances(folder) {
  const games = readdirSync(join(folder, 'play-by-play'))
    .map((file) => readGame(folder, file))
    .filter(({ game }) => game.type !== 'preseason')
    .sort(ascending(({ game }) => game.date))
  const newestFirst = games.map(({ game }) => game).reverse()
  const logs = new Map()

  return games.flatMap(({ game, skaters }) => {
    const league = describeLeague(newestFirst.filter(({ date }) => date < game.date))
    return skaters.map((appearance) => {
      const log = logs.get(appearance.player.id) ?? []
      logs.set(appearance.player.id, [appearance, ...log])
      return { ...appearance, history: { log, isComplete: true }, league }
    })
  })
}
