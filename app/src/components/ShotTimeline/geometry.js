// Where a skater's shots, goals and misses fall on his timeline, in pixels.
import { periodLength, PERIOD_SECONDS, playTime, REGULATION_PERIODS, sum } from '@hockey/rules'

export const TICK_ROOM = 4
const GOAL_ROOM = 9
export const RING_ROOM = 5.4
const NUDGES = [0, 1, -1, 2, -2, 3, -3, 4, -4, 5, -5, 6, -6, 7, -7, 8, -8, 10, -10, 12, -12]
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

const segmentOf = (play, segments) => segments[Math.min(play.period, segments.length) - 1]

function trueX(play, segments) {
  const segment = segmentOf(play, segments)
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

/**
 * Each missed or blocked shot's `x`: the nearest free place in its own period. A shot never moves
 * for a miss or lies under one, so a miss that finds no room is left out.
 */
export function missMarks(misses, shotMarks, segments) {
  const taken = shotMarks.map(({ x, isGoal }) => ({ x, room: isGoal ? GOAL_ROOM : TICK_ROOM }))
  const isFree = (x) => taken.every((mark) => Math.abs(mark.x - x) >= (mark.room + RING_ROOM) / 2)

  for (const miss of misses) {
    const segment = segmentOf(miss, segments)
    const isInside = (x) =>
      x >= segment.x + RING_ROOM / 2 && x <= segment.x + segment.width - RING_ROOM / 2
    const wanted = trueX(miss, segments)
    const x = NUDGES.map((nudge) => wanted + nudge).find((x) => isInside(x) && isFree(x))
    if (x !== undefined) taken.push({ x, room: RING_ROOM })
  }
  return taken.slice(shotMarks.length)
}
