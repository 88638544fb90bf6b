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

function trueX(play, segments) {
  const segment = segments[Math.min(play.period, segments.length) - 1]
  const progress = Math.min((playTime(play) - segment.startsAt) / segment.seconds, 1)
  return segment.x + progress * segment.width
}

/** Each play's `x`, nudged just enough that shots seconds apart can still be counted. */
export function timelineMarks(plays, segments, width) {
  const marks = [...plays]
    .sort((a, b) => playTime(a) - playTime(b))
    .map((play) => ({
      x: trueX(play, segments),
      // A GoalEvent has no `isGoal`.
      isGoal: play.isGoal ?? true,
    }))
  const roomOf = (mark) => (mark.isGoal ? GOAL_ROOM : TICK_ROOM)
  const squeeze = Math.min(1, width / sum(marks.map(roomOf)))
  const half = (mark) => (roomOf(mark) * squeeze) / 2

  let left = 0
  for (const mark of marks) {
    mark.x = Math.max(mark.x, left + half(mark))
    left = mark.x + half(mark)
  }
  let right = width
  for (const mark of [...marks].reverse()) {
    mark.x = Math.min(mark.x, right - half(mark))
    right = mark.x - half(mark)
  }
  return marks
}
