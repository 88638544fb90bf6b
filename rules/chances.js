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
]

/** Fitted by scripts/fitChances.js. Seconds are those of ordinary play. */
export const GAME_MODEL = {
  /** Of the negative binomial. The lower it is, the more one night differs from another. */
  shape: 15,
  /** Tonight's attempts move his rate as though it rested on this many. */
  startingAttempts: 33,
  /** What a team loses over a period by sitting on a lead, and gains by chasing one. */
  leadingSeconds: 150,
  trailingSeconds: 135,
  /** The benches are far from their own ends in the second period, and play opens up. */
  secondPeriodGain: 0.04,
  /** A tie with three times this long to go reaches overtime half the time. */
  tieSeconds: 190,
  /** The chance of overtime is this small for each goal between the teams. */
  comebackChance: 0.23,
  threeOnThreePace: 1.17,
  /** How far three on three is left to those who shoot most. At 0 all share alike. */
  starBias: 1.2,
}

export const TARGETS = Array.from({ length: MAX_TARGET }, (_, index) => index + 1)
const ABOUT_HALF = 0.45
const SLIMMEST_CHANCE = 0.0001
const AVERAGE_RATE = 1.7
const COMEBACK_SECONDS = 150
const SECONDS_TO_A_GOAL = { threeOnThree: 270, fiveOnFive: 720 }

/** What the second period gains, the other two give up. */
function secondPeriodEffect(left, model) {
  const leftOfIt = Math.min(PERIOD_SECONDS, Math.max(0, left - PERIOD_SECONDS))
  return model.secondPeriodGain * (leftOfIt - (left - leftOfIt) / 2)
}

function scoreEffect(lead, left, model) {
  if (lead === 0) return 0
  const share = Math.sqrt(Math.min(1, left / PERIOD_SECONDS))
  return lead > 0
    ? -Math.min(left / 2, share * model.leadingSeconds)
    : share * model.trailingSeconds
}

function overtimeChance(lead, left, model) {
  if (lead === 0) return 1 / Math.sqrt(1 + left / model.tieSeconds)
  return model.comebackChance ** Math.abs(lead) * Math.min(1, left / COMEBACK_SECONDS)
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
  const regulation = left + secondPeriodEffect(left, model) + scoreEffect(lead, left, model)
  const chance = overtimeChance(lead, left, model)
  const pace = model.threeOnThreePace * (rate.shots / AVERAGE_RATE) ** model.starBias
  const overtime = overtimeSeconds(game, elapsed, pace)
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
