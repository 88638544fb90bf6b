// A game's header, as `score`, `schedule` and `play-by-play` all give it.
import { z } from 'zod'

import { REGULATION_PERIODS, hasStarted, isInProgress } from '#rules'

import { clockTime, count, dispensable, id, localized, parse, periodType } from './shapes.js'
import { situationShape, toSituation } from './situation.js'

const TYPES = { 1: 'preseason', 2: 'regular', 3: 'playoffs' }
const STATES = {
  FUT: 'scheduled',
  PRE: 'scheduled',
  LIVE: 'live',
  CRIT: 'live',
  OVER: 'final',
  FINAL: 'final',
  OFF: 'final',
}
// Until a few shots have been taken, a live game may lack its clock, period and counts.
const OPENING_SHOTS = 5

const team = z.object({
  id,
  abbrev: z.string(),
  name: dispensable(localized),
  commonName: dispensable(localized),
  placeName: dispensable(localized),
  record: dispensable(z.string()),
  score: dispensable(count),
  sog: dispensable(count),
})

const series = z.object({
  round: count,
  gameNumberOfSeries: count,
  topSeedTeamAbbrev: z.string(),
  topSeedWins: count,
  bottomSeedWins: count,
})

// The scorer's id and then the assists', read only to check the plays against.
const goalCredit = z
  .object({ playerId: dispensable(id), assists: z.array(z.object({ playerId: id })).catch([]) })
  .transform((goal) => [goal, ...goal.assists].map(({ playerId }) => playerId))

const listing = z.object({
  id,
  gameType: dispensable(count),
  gameScheduleState: z.string().catch('OK'),
})

const shape = listing.extend({
  season: dispensable(id),
  startTimeUTC: z.iso.datetime({ offset: true }),
  gameState: z.string(),
  awayTeam: team,
  homeTeam: team,
  period: dispensable(count),
  periodDescriptor: dispensable(
    z.object({ number: dispensable(count), periodType: dispensable(periodType) }),
  ),
  gameOutcome: dispensable(z.object({ lastPeriodType: periodType })),
  clock: dispensable(
    z.object({
      timeRemaining: clockTime,
      running: dispensable(z.boolean()),
      inIntermission: z.boolean(),
    }),
  ),
  situation: dispensable(situationShape),
  seriesStatus: dispensable(series),
  goals: dispensable(z.array(goalCredit)),
})

// A game's id begins with its season's first year, and then its type.
const typeOf = (game) => TYPES[game.gameType ?? Number(game.id.slice(4, 6))]

function seasonIdOf(game) {
  const year = Number(game.id.slice(0, 4))
  return game.season ?? `${year}${year + 1}`
}

/** False for cancelled, all-star and international games. */
function isListed(reply) {
  const game = parse(listing, reply)
  return typeOf(game) !== undefined && game.gameScheduleState !== 'CNCL'
}

function usualPeriodType(period, type) {
  if (!(period > REGULATION_PERIODS)) return 'REG'
  return period > REGULATION_PERIODS + 1 && type !== 'playoffs' ? 'SO' : 'OT'
}

/** The feed gives the period in more than one place, and its type follows from its number. */
function withPeriod({ periodDescriptor, gameOutcome, ...game }) {
  const period = periodDescriptor?.number ?? game.period
  const given = gameOutcome?.lastPeriodType ?? periodDescriptor?.periodType
  return { ...game, period, periodType: given ?? usualPeriodType(period, typeOf(game)) }
}

function stateOf(game) {
  if (['PPD', 'SUSP'].includes(game.gameScheduleState)) return 'postponed'
  // Shots are counted only once a game has begun.
  const state = STATES[game.gameState] ?? (game.homeTeam.sog === undefined ? 'scheduled' : 'live')
  if (!isInProgress({ state })) return state
  return game.clock?.inIntermission ? 'intermission' : 'live'
}

/**
 * Refuses a game under way that has lost a figure, which would otherwise show as zero. A first
 * period with no clock is only marked, since one reply cannot say whether it ever had one.
 */
function checkFigures({ awayTeam, homeTeam, clock, period, periodType }, state) {
  const isPastOpening =
    state === 'final' ||
    period > 1 ||
    awayTeam.score + homeTeam.score > 1 ||
    awayTeam.sog + homeTeam.sog > OPENING_SHOTS ||
    (clock !== undefined && clock.timeRemaining < '15:00')
  const hasHadClock = clock !== undefined || period > 1
  const isClockDue = hasHadClock && state !== 'final' && periodType !== 'SO'
  const missing = Object.entries({
    score: awayTeam.score === undefined || homeTeam.score === undefined,
    sog: awayTeam.sog === undefined || homeTeam.sog === undefined,
    clock: isClockDue && clock === undefined,
    periodDescriptor: isClockDue && period === undefined,
  }).find(([, isMissing]) => isMissing)
  if (isPastOpening && missing) throw new Error(`${missing[0]} is missing from a game under way`)
  return isPastOpening && !hasHadClock && state !== 'final' ? { lacksClock: true } : {}
}

function teamName({ abbrev, name, commonName = name, placeName = '' }) {
  if (commonName?.includes(placeName)) return commonName
  return `${placeName} ${commonName ?? ''}`.trim() || abbrev
}

function seriesOf({ seriesStatus: status, homeTeam }) {
  if (!status) return null
  const wins = [status.topSeedWins, status.bottomSeedWins]
  const [homeWins, awayWins] = status.topSeedTeamAbbrev === homeTeam.abbrev ? wins : wins.reverse()
  return { round: status.round, gameNumber: status.gameNumberOfSeries, homeWins, awayWins }
}

/**
 * `hasLiveFigures` is false for the schedule, which has no clock or shots. A state that we have
 * never seen is named in `unknownState`.
 */
export function readHeader(reply, { date, hasLiveFigures }) {
  const game = withPeriod(parse(shape, reply))
  const { awayTeam: away, homeTeam: home, clock } = game
  const state = stateOf(game)
  const isStarted = hasStarted({ state })
  const marks = isStarted && hasLiveFigures ? checkFigures(game, state) : {}
  const teamIds = { awayId: away.id, homeId: home.id }
  const sogOf = ({ sog }) => (isStarted ? (sog ?? (hasLiveFigures ? 0 : null)) : 0)

  return {
    id: game.id,
    seasonId: seasonIdOf(game),
    date,
    type: typeOf(game),
    startTime: new Date(game.startTimeUTC).toISOString(),
    isStartTimeTbd: game.gameScheduleState === 'TBD',
    ...teamIds,
    awayAbbrev: away.abbrev,
    homeAbbrev: home.abbrev,
    awayName: teamName(away),
    homeName: teamName(home),
    awayRecord: away.record ?? null,
    homeRecord: home.record ?? null,
    state,
    unknownState: game.gameState in STATES ? null : game.gameState,
    period: isStarted ? game.period || 1 : 0,
    periodType: isStarted ? game.periodType : 'REG',
    clock: (isStarted && clock?.timeRemaining) || (state === 'final' ? '00:00' : '20:00'),
    isClockRunning: state === 'live' && Boolean(clock?.running),
    awayScore: (isStarted && away.score) || 0,
    homeScore: (isStarted && home.score) || 0,
    awaySog: sogOf(away),
    homeSog: sogOf(home),
    situation: game.situation ? toSituation(game.situation, teamIds) : null,
    series: seriesOf(game),
    ...(game.goals && { goalCredits: game.goals }),
    ...marks,
  }
}

/** A day's games. One that cannot be read goes into `unreadable`, and the others carry on. */
export function readHeaders(replies, options) {
  const games = []
  const unreadable = []
  for (const game of replies) {
    const id = String(game?.id)
    try {
      if (isListed(game)) games.push(readHeader(game, options))
    } catch (error) {
      unreadable.push({ id, reason: error.message })
    }
  }
  return { games, unreadable }
}
