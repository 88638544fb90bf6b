// How often a skater can be expected to shoot in a game, from the games played before it.
import { REGULATION_SECONDS, elapsedTime, playTime } from './gameTime.js'
import { sum } from './numbers.js'

export const RECENT_GAMES = 10

/** Fitted by scripts/fitChances.js. */
export const RATE_MODEL = {
  /** Each of his games counts for this much less than the next. */
  fade: 0.03,
  /** Attempts say more than shots about the shots to come. Shots have the rest of the weight. */
  attemptsWeight: 0.9,
  /** He starts as though he had played this many games at his position's level... */
  startingGames: 1.8,
  /** ...or this far below it, if his team has so far done without him. */
  reserveDiscount: 0.53,
  opponentStartingGames: 8,
  homeEdge: 0.019,
}

/** A skater's figures for 60 minutes in 2023-24. A season's own games soon outweigh them. */
const USUAL_LEVELS = {
  forwards: { shots: 1.86, attempts: 3.45 },
  defence: { shots: 1.33, attempts: 3.13 },
}
// Games differ by about three times as much as seasons do, so ten games are worth the old level.
const LEVEL_STARTING_GAMES = 10
const LEVEL_FADE = 0.003
/** Playoff teams have the better shooters, which would count twice: in each man, and in the level. */
const PLAYOFF_FACTOR = 0.95

const DRESSED = { forwards: 12, defence: 6 }

const groupOf = ({ position }) => (position === 'D' ? 'defence' : 'forwards')
const forEachGroup = (make) => ({ forwards: make('forwards'), defence: make('defence') })

/** Where a game's attempts are unknown, its shots stand in for them. */
const attemptsOf = ({ attempts, sog }, level) => attempts ?? (sog * level.attempts) / level.shots

/** A figure for 60 minutes. `games` are newest first, and `start` counts as so many more. */
function fadedRate(games, { figureOf, lengthOf, fade, start, startingGames }) {
  let total = start * startingGames
  let length = startingGames
  let weight = 1
  for (const game of games) {
    total += weight * figureOf(game)
    length += weight * lengthOf(game)
    weight *= 1 - fade
  }
  return total / length
}

/** What rates need of a finished game, kept as its `shooting`. Its `length` is 1 without overtime. */
export function tallyShooting({ header, shotsAndGoals }, lines) {
  const end =
    header.periodType === 'SO' ? elapsedTime(header) : Math.max(...shotsAndGoals.map(playTime))
  const skaters = lines.filter(({ player }) => player.position !== 'G')
  return {
    length: Math.max(1, end / REGULATION_SECONDS),
    ...forEachGroup((group) => {
      const own = skaters.filter(({ player }) => groupOf(player) === group)
      const perSkater = (figureOf) => sum(own.map(figureOf)) / Math.max(1, own.length)
      return {
        shots: perSkater((line) => line.sog),
        attempts: perSkater((line) => attemptsOf(line, USUAL_LEVELS[group])),
      }
    }),
    allowed: Object.fromEntries(
      [header.homeId, header.awayId].map((teamId) => [
        teamId,
        sum(skaters.filter(({ player }) => player.teamId !== teamId).map((line) => line.sog)),
      ]),
    ),
  }
}

const levelsOver = (games, starts) =>
  forEachGroup((group) => {
    const levelOf = (figure) =>
      fadedRate(games, {
        figureOf: ({ shooting }) => shooting[group][figure],
        lengthOf: ({ shooting }) => shooting.length,
        fade: LEVEL_FADE,
        start: starts[group][figure],
        startingGames: LEVEL_STARTING_GAMES,
      })
    return { shots: levelOf('shots'), attempts: levelOf('attempts') }
  })

/**
 * How much the league shoots, from a season's finished `games`, newest first. It moves from year
 * to year and again in the playoffs, so each finds its own level.
 */
export function describeLeague(games) {
  const ofType = (type) => games.filter((game) => game.type === type)
  const regular = levelsOver(ofType('regular'), USUAL_LEVELS)
  const playoffs = levelsOver(ofType('playoffs'), regular)
  const teamGames = new Map()
  for (const game of games) {
    for (const teamId of [game.homeId, game.awayId]) {
      if (!teamGames.has(teamId)) teamGames.set(teamId, [])
      teamGames.get(teamId).push(game)
    }
  }
  return {
    levelsIn: ({ type }) => (type === 'playoffs' ? playoffs : regular),
    gamesOf: (teamId) => teamGames.get(teamId) ?? [],
  }
}

const teamShots = ({ forwards, defence }) =>
  DRESSED.forwards * forwards.shots + DRESSED.defence * defence.shots

/** 1 for a team that allows as many shots as most do. */
const opennessOf = (teamId, league, model) =>
  fadedRate(league.gamesOf(teamId), {
    figureOf: (game) => game.shooting.allowed[teamId] / teamShots(league.levelsIn(game)),
    lengthOf: ({ shooting }) => shooting.length,
    fade: model.fade,
    start: 1,
    startingGames: model.opponentStartingGames,
  })

/** 1 for a man who shoots as much as most do at his position. */
function volumeOf(player, { log, isComplete }, league, model) {
  const teamGames = league.gamesOf(player.teamId).length
  const shareMissed = isComplete ? Math.max(0, teamGames - log.length) / (teamGames + 1) : 0
  return fadedRate(log, {
    figureOf(line) {
      const level = league.levelsIn(line.game)[groupOf(player)]
      const byAttempts = attemptsOf(line, level) / level.attempts
      return (
        model.attemptsWeight * byAttempts + ((1 - model.attemptsWeight) * line.sog) / level.shots
      )
    },
    lengthOf: ({ game }) => game.shooting.length,
    fade: model.fade,
    start: 1 - model.reserveDiscount * shareMissed,
    startingGames: model.startingGames,
  })
}

export const areRecentGamesKnown = ({ log, isComplete }) => isComplete || log.length >= RECENT_GAMES

/** His `{ shots, attempts }` for 60 minutes of `game`, or null while his last ten are unread. */
export function shotRate(game, player, { history, league }, model = RATE_MODEL) {
  if (!areRecentGamesKnown(history)) return null
  const isHome = player.teamId === game.homeId
  const factor =
    volumeOf(player, history, league, model) *
    opennessOf(isHome ? game.awayId : game.homeId, league, model) *
    (isHome ? 1 + model.homeEdge : 1 - model.homeEdge) *
    (game.type === 'playoffs' ? PLAYOFF_FACTOR : 1)
  const level = league.levelsIn(game)[groupOf(player)]
  return { shots: factor * level.shots, attempts: factor * level.attempts }
}
