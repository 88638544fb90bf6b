// A skater's chance of reaching a number of shots. docs/rules.md says how well it held.
import {
  PERIOD_SECONDS,
  REGULATION_PERIODS,
  REGULATION_SECONDS,
  elapsedTime,
  periodLength,
} from './gameTime.js'
import { areRecentGamesKnown } from './shotRates.js'

export const MAX_TARGET = 10

/** All that a forecast reads of a Game. */
export const FORECAST_GAME_FIELDS = [
  'state',
  'type',
  'period',
  'periodType',
  'clock',
  'homeId',
  'homeScore',
  'awayScore',
  'ppTeamId',
  'ppSecondsLeft',
]

/** Fitted by scripts/fitChances.js. Seconds are those of ordinary play. */
export const GAME_MODEL = {
  /** Of the negative binomial. The lower it is, the more one night differs from another. */
  shape: 18,
  /** Tonight's attempts move his rate as though it rested on this many. */
  startingAttempts: 25,
  /** What a team loses over a period by sitting on a lead, and gains by chasing one. */
  leadingSeconds: 120,
  trailingSeconds: 80,
  /** What a team within two goals gains by pulling its goalie. */
  lastPushSeconds: 70,
  /** What each second of a power play adds, and each of a penalty kill takes away. */
  powerPlayGain: 0.8,
  penaltyKillLoss: 0.6,
  threeOnThreePace: 1.1,
  /** How far power plays and three on three go to those who shoot most. At 0 all share alike. */
  starBias: 1,
  /** Scales the chance of overtime, so that the fit can try doing without. */
  overtimeWeight: 1,
}

const TARGETS = Array.from({ length: MAX_TARGET }, (_, index) => index + 1)
const ABOUT_HALF = 0.45
const SLIMMEST_CHANCE = 0.0001
const AVERAGE_RATE = 1.7
const LAST_PUSH = { seconds: 150, goals: 2 }
/** A tie reaches overtime 22 times in 100 from the start, and a one-goal game about as often. */
const TIE_HOLDS_SECONDS = 190
const COMEBACK_PER_GOAL = 0.23
const SECONDS_TO_A_GOAL = { threeOnThree: 270, fiveOnFive: 720 }

const lastPushLeft = (left) => Math.min(1, left / LAST_PUSH.seconds)

function scoreEffect(lead, left, model) {
  if (lead === 0) return 0
  const share = Math.sqrt(Math.min(1, left / PERIOD_SECONDS))
  if (lead > 0) return -Math.min(left / 2, share * model.leadingSeconds)
  const willPush = -lead <= LAST_PUSH.goals
  return share * model.trailingSeconds + (willPush ? lastPushLeft(left) * model.lastPushSeconds : 0)
}

function overtimeChance(lead, left) {
  if (lead === 0) return 1 / Math.sqrt(1 + left / TIE_HOLDS_SECONDS)
  return COMEBACK_PER_GOAL ** Math.abs(lead) * lastPushLeft(left)
}

/** In the playoffs the next goal is always as far off, however many periods have gone by. */
function overtimeSeconds({ type }, elapsed, pace) {
  if (type === 'playoffs') return SECONDS_TO_A_GOAL.fiveOnFive
  const left =
    periodLength(REGULATION_PERIODS + 1, type) - Math.max(0, elapsed - REGULATION_SECONDS)
  const wait = SECONDS_TO_A_GOAL.threeOnThree
  return pace * wait * (1 - Math.exp(-left / wait))
}

/** The seconds of ordinary play that the rest of the game is worth to him, and their variance. */
function timeToCome(game, { teamId, rate }, elapsed, model) {
  const left = Math.max(0, REGULATION_SECONDS - elapsed)
  const lead = (game.homeScore - game.awayScore) * (teamId === game.homeId ? 1 : -1)
  const usage = (rate.shots / AVERAGE_RATE) ** model.starBias
  const penaltyEffect =
    Math.min(left, game.ppSecondsLeft ?? 0) *
    (game.ppTeamId === teamId ? usage * model.powerPlayGain : -model.penaltyKillLoss)
  const regulation = Math.max(left / 4, left + scoreEffect(lead, left, model) + penaltyEffect)
  const chance = overtimeChance(lead, left)
  const overtime =
    model.overtimeWeight * overtimeSeconds(game, elapsed, usage * model.threeOnThreePace)
  return {
    seconds: Math.max(1, regulation + chance * overtime),
    variance: chance * (2 - chance) * overtime ** 2,
  }
}

/** The negative binomial of his shots still to come. An uncertain end widens it. */
function shotsToCome(game, line, model) {
  const { rate, attempts = null } = line
  const elapsed = elapsedTime(game)
  const usualAttempts = (rate.attempts * elapsed) / REGULATION_SECONDS
  const tonight =
    (model.startingAttempts + (attempts ?? usualAttempts)) /
    (model.startingAttempts + usualAttempts)
  const { seconds, variance } = timeToCome(game, line, elapsed, model)
  return {
    mean: (rate.shots * tonight * seconds) / REGULATION_SECONDS,
    shape: 1 / (1 / model.shape + variance / seconds ** 2),
  }
}

function chancesFrom(sog, { mean, shape }) {
  const ratio = mean / (mean + shape)
  let exactly = (1 - ratio) ** shape
  let more = 1
  return TARGETS.map((target) => {
    const needed = target - sog
    if (needed <= 0) return 1
    more -= exactly
    exactly *= (ratio * (shape + needed - 1)) / needed
    return Math.min(1 - SLIMMEST_CHANCE, Math.max(SLIMMEST_CHANCE, more))
  })
}

/** `atLeast[k - 1]` is his chance of ending the game with k shots or more. Unknown is null. */
export function forecastShots(game, line, model = GAME_MODEL) {
  const { sog, status, rate } = line
  const reachedOr = (chance) => TARGETS.map((target) => (sog >= target ? 1 : chance))
  const isDone = game.state === 'final' || game.periodType === 'SO' || status === 'ejected'
  if (isDone) return { expectedSog: sog, atLeast: reachedOr(0) }
  if (!rate || game.state === 'postponed') return { expectedSog: null, atLeast: reachedOr(null) }
  const toCome = shotsToCome(game, line, model)
  return { expectedSog: sog + toCome.mean, atLeast: chancesFrom(sog, toCome) }
}

export const chanceOf = (game, line, target) => forecastShots(game, line).atLeast[target - 1]

/** For a target that is still open, which is never certain either way. */
export function formatChance(chance) {
  if (chance === null) return null
  if (chance < 0.01) return '<1%'
  return chance > 0.99 ? '>99%' : `${Math.round(chance * 100)}%`
}

/** The highest target that he reaches in about half his games, or null while they are unread. */
export function firstTarget(history) {
  if (!areRecentGamesKnown(history)) return null
  const { log } = history
  const isUsual = (target) =>
    log.filter(({ sog }) => sog >= target).length / log.length >= ABOUT_HALF
  return TARGETS.find((target) => !isUsual(target + 1)) ?? MAX_TARGET
}
