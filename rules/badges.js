// The feed's situation flickers. These rules steady it into the two badges that a card shows.
import {
  REGULATION_PERIODS,
  clockSeconds,
  elapsedTime,
  isInProgress,
  playTime,
} from './gameTime.js'

const HOLD_VANISHED_POWER_PLAY_MS = 20_000
const MINOR_PENALTY_SECONDS = 120
const LATE_GAME_SECONDS = 10 * 60
// A goal's recorded time and the stopped clock differ by a second or so.
const SAME_WHISTLE_SECONDS = 3

export const NO_BADGES = {
  ppTeamId: null,
  ppStrength: null,
  ppSecondsLeft: null,
  emptyNetTeamId: null,
}

export const EMPTY_BADGE_MEMORY = {
  powerPlay: null,
  vanishedAt: null,
  totalScore: null,
  goalClock: -Infinity,
  endsAtBeforeGoal: null,
}

/** A goalie skating to the bench at an early whistle is not an empty net. */
function isEmptyNetCredible(game) {
  if (game.state !== 'live') return false
  if (game.isClockRunning || game.period > REGULATION_PERIODS) return true
  return game.period === REGULATION_PERIODS && clockSeconds(game.clock) <= LATE_GAME_SECONDS
}

function rememberGoal(memory, game) {
  const totalScore = game.homeScore + game.awayScore
  if (memory.totalScore === null || totalScore <= memory.totalScore)
    return { ...memory, totalScore }
  const endsAtBeforeGoal = memory.powerPlay?.endsAt ?? null
  return { ...memory, totalScore, goalClock: elapsedTime(game), endsAtBeforeGoal }
}

function rememberPowerPlay(memory, game, now) {
  const elapsed = elapsedTime(game)
  const reported = game.situation?.powerPlay
  if (reported) {
    const endsAt = reported.secondsLeft === null ? null : elapsed + reported.secondsLeft
    return { ...memory, powerPlay: { ...reported, endsAt }, vanishedAt: null }
  }

  const vanishedAt = memory.vanishedAt ?? now
  const isHeld =
    game.situation === null &&
    !game.isClockRunning &&
    elapsed < (memory.powerPlay?.endsAt ?? Infinity) &&
    elapsed - memory.goalClock > SAME_WHISTLE_SECONDS &&
    now - vanishedAt < HOLD_VANISHED_POWER_PLAY_MS
  return { ...memory, powerPlay: isHeld ? memory.powerPlay : null, vanishedAt }
}

/** The feed goes on showing a power play until the faceoff after the goal that ended it. */
function isEndedByGoal({ powerPlay, endsAtBeforeGoal }, game, plays) {
  const goal = plays.filter((play) => play.isGoal).pop()
  if (game.isClockRunning || goal?.teamId !== powerPlay.teamId || !goal.couldEndPowerPlay)
    return false
  const scoredAt = playTime(goal)
  const secondsLeft = Math.max(endsAtBeforeGoal ?? 0, powerPlay.endsAt ?? 0) - scoredAt
  const isSameWhistle = elapsedTime(game) - scoredAt <= SAME_WHISTLE_SECONDS
  return isSameWhistle && secondsLeft <= MINOR_PENALTY_SECONDS
}

/** Folds the feed's latest header into what the badges need to remember. */
export function observeSituation(memory, game, now) {
  return rememberPowerPlay(rememberGoal(memory, game), game, now)
}

export function badgesFor(memory, game, plays) {
  if (!isInProgress(game) || game.periodType === 'SO') return NO_BADGES
  const emptyNetTeamId = (isEmptyNetCredible(game) && game.situation?.emptyNetTeamId) || null
  const { powerPlay } = memory
  if (powerPlay === null || isEndedByGoal(memory, game, plays)) {
    return { ...NO_BADGES, emptyNetTeamId }
  }

  const extraAttacker = Number(emptyNetTeamId === powerPlay.teamId)
  return {
    ppTeamId: powerPlay.teamId,
    ppStrength: `${powerPlay.skaters + extraAttacker}-on-${powerPlay.opponents}`,
    ppSecondsLeft: powerPlay.secondsLeft,
    emptyNetTeamId,
  }
}
