// Where a skater's shots and goals fall on his timeline, in pixels.
import { periodLength, PERIOD_SECONDS, playTime, REGULATION_PERIODS, sum } from '@hockey/rules'

export const TICK_ROOM = 4
const GOAL_ROOM = 9
const SEGMENT_GAP = 3
const OVERTIME_WEIGHT = 0.75

/** A segment for each period and, once the game gets there, one for all its overtime. */
export function timelineSegments({ period, periodType, type }, width) {
  const spans = Array.from({ length: REGULATION_PERIODS }, () => PERIOD_SECONDS)
  const overtimes = periodType === 'SO' ? 1 : period - REGULATION_PERIODS
  if (overtimes > 0) spans.push(overtimes * periodLength(REGULATION_PERIODS + 1, type))

  const weights = spans.map((_, index) => (index < REGULATION_PERIODS ? 1 : OVERTIME_WEIGHT))
  const unit = (width - SEGMENT_GAP * (spans.length - 1)) / sum(weights)
  return spans.map((seconds, index) => ({
    x: index * (unit + SEGMENT_GAP),
    width: weights[index] * unit,
    startsAt: index * PERIOD_SECONDS,
    seconds,
    isReached: index < period,
  }))
}

// A play is a ShotEvent, or else a GoalEvent, which has no `isGoal`.
const isGoal = (play) => play.isGoal ?? true

function trueX(play, segments) {
  const segment = segments[Math.min(play.period, segments.length) - 1]
  const progress = Math.min((playTime(play) - segment.startsAt) / segment.seconds, 1)
  return segment.x + progress * segment.width
}

/** Pushes marks apart to the right, and then back from the right edge. */
function spread(xs, rooms, width) {
  let left = 0
  const pushed = xs.map((x, index) => {
    left = Math.max(x - rooms[index] / 2, left) + rooms[index]
    return left
  })
  let right = width
  for (let index = xs.length - 1; index >= 0; index -= 1) {
    right = Math.min(pushed[index], right) - rooms[index]
    pushed[index] = right + rooms[index] / 2
  }
  return pushed
}

/** Each play's `x`, nudged just enough that shots seconds apart can still be counted. */
export function timelineMarks(plays, segments, width) {
  const ordered = [...plays].sort((a, b) => playTime(a) - playTime(b))
  const wanted = ordered.map((play) => (isGoal(play) ? GOAL_ROOM : TICK_ROOM))
  const squeeze = Math.min(1, width / sum(wanted))
  const rooms = wanted.map((room) => room * squeeze)
  const xs = ordered.map((play) => trueX(play, segments))

  // Halfway between spreading rightwards and leftwards, a flurry stays centred on its moment.
  const mirror = (positions) => positions.map((x) => width - x).reverse()
  const rightwards = spread(xs, rooms, width)
  const leftwards = mirror(spread(mirror(xs), [...rooms].reverse(), width))
  return ordered.map((play, index) => ({
    x: (rightwards[index] + leftwards[index]) / 2,
    isGoal: isGoal(play),
  }))
}
