// The feed's situation flickers. These rules steady it into the two badges that a card shows.
import {
  REGULATION_PERIODS,
  clockSeconds,
  elapsedTime,
  isInProgress,
  isPeriodOn,
  playTime,
} from './gameTime.js'

// Long enough to outlast one edition of the feed.
const HOLD_VANISHED_POWER_PLAY_MS = 25_000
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
  scores: null,
  lastGoal: null,
}

/** A goalie skating to the bench at an early whistle is not an empty net. */
function isEmptyNetCredible(game) {
  if (!isPeriodOn(game)) return false
  if (game.isClockRunning || game.period > REGULATION_PERIODS) return true
  return game.period === REGULATION_PERIODS && clockSeconds(game.clock) <= LATE_GAME_SECONDS
}

/** The score shows a goal some time before a play describes it. */
function rememberGoal(memory, game) {
  const scores = { [game.awayId]: game.awayScore, [game.homeId]: game.homeScore }
  const teamId = Object.keys(scores).find((id) => scores[id] > memory.scores?.[id])
  if (teamId === undefined) return { ...memory, scores }
  const { powerPlay } = memory
  const couldEndPowerPlay =
    powerPlay?.teamId === teamId &&
    powerPlay.skaters - powerPlay.opponents === 1 &&
    !powerPlay.isMajor
  const lastGoal = { teamId, time: elapsedTime(game), couldEndPowerPlay, powerPlay }
  return { ...memory, scores, lastGoal }
}

const isSameWhistle = (game, time) => elapsedTime(game) - time <= SAME_WHISTLE_SECONDS

function rememberPowerPlay(memory, game, now) {
  const { powerPlay: known, lastGoal } = memory
  const elapsed = elapsedTime(game)
  const isAtGoal = isSameWhistle(game, lastGoal?.time)
  const reported = game.situation?.powerPlay
  if (reported) {
    const endsAt = reported.secondsLeft === null ? null : elapsed + reported.secondsLeft
    const isMajor =
      reported.secondsLeft > 2 * MINOR_PENALTY_SECONDS ||
      (known?.teamId === reported.teamId && known.isMajor && elapsed < known.endsAt)
    return { ...memory, powerPlay: { ...reported, endsAt, isMajor, isAtGoal }, vanishedAt: null }
  }

  if (known === null) return memory
  const vanishedAt = memory.vanishedAt ?? now
  const secondsLeft = known.endsAt === null ? null : known.endsAt - elapsed
  const isHeld =
    game.situation === null &&
    (secondsLeft === null || secondsLeft > 0) &&
    !isAtGoal &&
    !known.isAtGoal &&
    now - vanishedAt < HOLD_VANISHED_POWER_PLAY_MS
  return { ...memory, powerPlay: isHeld ? { ...known, secondsLeft } : null, vanishedAt }
}

/** The feed goes on showing a power play until the faceoff after the goal that ended it. */
function isEndedByGoal({ powerPlay, lastGoal }, game, shotsAndGoals) {
  const described = shotsAndGoals
    .filter((play) => play.isGoal && isSameWhistle(game, playTime(play)))
    .pop()
  const goal = described ?? (powerPlay.isAtGoal ? lastGoal : null)
  if (game.isClockRunning || goal?.teamId !== powerPlay.teamId || !goal.couldEndPowerPlay)
    return false
  const endsAt = Math.max(lastGoal?.powerPlay?.endsAt ?? 0, powerPlay.endsAt ?? 0)
  return endsAt - elapsedTime(game) <= MINOR_PENALTY_SECONDS
}

/** Folds the feed's latest header into what the badges need to remember. */
export function observeSituation(memory, game, now) {
  return rememberPowerPlay(rememberGoal(memory, game), game, now)
}

export function badgesFor(memory, game, shotsAndGoals) {
  if (!isInProgress(game) || game.periodType === 'SO') return NO_BADGES
  const emptyNetTeamId = (isEmptyNetCredible(game) && game.situation?.emptyNetTeamId) || null
  const { powerPlay } = memory
  if (powerPlay === null || isEndedByGoal(memory, game, shotsAndGoals)) {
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
