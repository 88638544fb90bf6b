// A place is in feet from centre ice, with the shooter attacking the net at x = 89.
export const GOAL_LINE_X = 89
export const BLUE_LINE_X = 25

export const isPlaced = (attempt) => attempt.x !== null

/** What a rink shows of a shot or a miss. Only a miss has a `kind` of its own. */
export function toPlace({ x, y, kind, isGoal }) {
  if (kind) return { x, y, kind: 'miss' }
  return { x, y, kind: isGoal ? 'goal' : 'shot' }
}

export const distanceToNet = ({ x, y }) => Math.hypot(GOAL_LINE_X - x, y)
