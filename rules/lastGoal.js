const GOAL_NEWS_MS = 60_000

const SIDES = ['home', 'away']
const UNNAMED = { playerId: null, assistIds: [], strength: null, period: null, periodSeconds: null }

/**
 * The latest rise of a game's score, as `{ teamId, score, seenAt }`, if it was seen to happen. After
 * a long time `unwatchedMs` it may be of any age, and of two at once neither is known to be the later.
 */
export function noteScoring(scoring, before, after, now, unwatchedMs = 0) {
  const [side, otherSide] = SIDES.filter((each) => after[`${each}Score`] > before[`${each}Score`])
  if (!side) return scoring
  if (otherSide || unwatchedMs > GOAL_NEWS_MS) return null
  return { teamId: after[`${side}Id`], score: after[`${side}Score`], seenAt: now }
}

/**
 * A game's newest goal, with `seenAt` if it is the one in `scoring`. The score runs ahead of the
 * plays, so at first only its team is known. A shootout's deciding goal is not one.
 */
export function lastGoalOf(game, goals, scoring) {
  const teams = SIDES.map((side) => {
    const [teamId, score] = [game[`${side}Id`], game[`${side}Score`]]
    // An overturned goal leaves the score before it leaves the plays.
    const named = goals.filter((goal) => goal.teamId === teamId).slice(0, score)
    const total = game.periodType === 'SO' ? named.length : score
    const isSeen = scoring?.teamId === teamId && scoring.score === total
    return { teamId, named, isAhead: total > named.length, seenAt: isSeen ? scoring.seenAt : null }
  })

  const ahead = teams.filter(({ isAhead }) => isAhead)
  if (ahead.length > 0) {
    const team = ahead.length === 1 ? ahead[0] : ahead.find(({ seenAt }) => seenAt !== null)
    return team ? { ...UNNAMED, teamId: team.teamId, seenAt: team.seenAt } : null
  }
  const last = goals.filter((goal) => teams.some(({ named }) => named.includes(goal))).pop()
  if (!last) return null
  return { ...last, seenAt: teams.find(({ teamId }) => teamId === last.teamId).seenAt }
}

/** The ms for which a game's last goal is still news at the server's time `now`. */
export function goalNewsLeft({ lastGoal }, now) {
  if (!lastGoal?.seenAt) return 0
  return Math.max(0, Date.parse(lastGoal.seenAt) + GOAL_NEWS_MS - now)
}
