// Who is sitting out. A penalty is `{ teamId, playerId, servedById, period, periodSeconds, kind,
// minutes, returnedIds }`, where `returnedIds` are those of its men whom a later play names.
import { elapsedTime, isInProgress, playTime } from './gameTime.js'
import { sum } from './numbers.js'
import { ascending, descending, inTurn } from './orderings.js'

const MINOR_SECONDS = 120
const MAJOR_SECONDS = 300
// A team keeps three skaters, so a third penalty waits its turn.
const SERVED_AT_ONCE = 2
const SERVING_ORDER = ['major', 'minor', 'misconduct']

// The league has entered a ten-minute misconduct as a game's, and the man played on.
const isEjection = ({ kind, playerId, returnedIds }) =>
  (kind === 'gameMisconduct' || kind === 'match') && !returnedIds.includes(playerId)

/** The stretches in the box that a penalty brings. A double minor is two. */
function termsOf(penalty) {
  const { kind, minutes, teamId, playerId, servedById } = penalty
  const term = (type, seconds) => ({
    penalty,
    type,
    seconds,
    teamId,
    calledAt: playTime(penalty),
    // A bench minor is being served even while nobody is named for it.
    sitter: servedById ?? playerId ?? penalty,
  })
  if (kind === 'gameMisconduct') return []
  if (kind === 'misconduct') return [term(kind, minutes * 60)]
  if (kind !== 'minor') return [term('major', MAJOR_SECONDS)]
  return Array.from({ length: (minutes * 60) / MINOR_SECONDS }, () => term(kind, MINOR_SECONDS))
}

/** In the order served. Like terms called on both teams at one whistle cancel out. */
function listTerms(penalties) {
  const terms = penalties.flatMap(termsOf)
  const costsAMan = (term) => {
    const alike = terms.filter(
      ({ type, calledAt }) => type === term.type && calledAt === term.calledAt,
    )
    // A teammate is sent to the box only for the term that is left over.
    const own = alike
      .filter(({ teamId }) => teamId === term.teamId)
      .sort(ascending(({ penalty }) => penalty.servedById !== null))
    return term.type !== 'misconduct' && own.indexOf(term) >= alike.length - own.length
  }
  return terms
    .map((term) => ({ ...term, costsAMan: costsAMan(term) }))
    .sort(
      inTurn(
        ascending((term) => term.calledAt),
        descending((term) => term.costsAMan),
        ascending((term) => SERVING_ORDER.indexOf(term.type)),
      ),
    )
}

/** Gives each term its `from` and `until`, in seconds of game time. */
function schedule(terms) {
  const scheduled = []
  for (const term of terms) {
    const ahead = scheduled.filter(({ teamId }) => teamId === term.teamId)
    const own = ahead.filter(
      ({ sitter, calledAt }) => sitter === term.sitter && calledAt === term.calledAt,
    )
    const others = ahead.filter((other) => other.costsAMan && other.sitter !== term.sitter)
    const releases = [...new Map(others.map(({ sitter, until }) => [sitter, until])).values()]
    const turn = term.costsAMan && releases.sort((a, b) => b - a)[SERVED_AT_ONCE - 1]
    const from = Math.max(term.calledAt, turn || 0, ...own.map(({ until }) => until))
    scheduled.push({ ...term, from, until: from + term.seconds })
  }
  return scheduled
}

const runningAgainst = (terms, goal) =>
  terms.filter(
    ({ costsAMan, teamId, from, until }) =>
      costsAMan && teamId !== goal.teamId && from < playTime(goal) && playTime(goal) <= until,
  )

/** A power-play goal ends the minor that is nearest its end. */
function concede(terms, goal) {
  const [ended] = runningAgainst(terms, goal)
    .filter(({ type }) => type === 'minor')
    .sort(ascending(({ until }) => until))
  const cut = (term) => (term === ended ? { ...term, seconds: playTime(goal) - term.from } : term)
  return schedule(terms.map(cut))
}

/** Whether a goal was scored on a team that was a man short for a major. */
export function isAgainstAMajor(goal, penalties) {
  return runningAgainst(schedule(listTerms(penalties)), goal).some(({ type }) => type === 'major')
}

function menInTheBox(penalties, goals, now) {
  const terms = goals
    .filter((goal) => goal.strength === 'pp')
    .reduce(concede, schedule(listTerms(penalties)))

  // A man sits through all his terms, those that a teammate serves for him too.
  function releaseOf(playerId, calledAt) {
    const his = terms
      .filter((term) => term.calledAt === calledAt)
      .filter(({ sitter, penalty }) => sitter === playerId || penalty.playerId === playerId)
    const backToBack = calledAt + sum(his.map(({ seconds }) => seconds))
    return Math.max(backToBack, ...his.map(({ until }) => until))
  }

  return terms.flatMap(({ penalty: { playerId, servedById, returnedIds }, calledAt }) =>
    [playerId, servedById].filter(
      (id) => !returnedIds.includes(id) && releaseOf(id, calledAt) > now,
    ),
  )
}

/** Player id to `inBox` or `ejected`, for those who are either. */
export function playerStatuses(game, penalties, goals) {
  const isPlayOn = isInProgress(game) && game.periodType !== 'SO'
  // A goal's recorded time can be a second later than the stopped clock.
  const now = Math.max(elapsedTime(game), ...goals.map(playTime))
  const statuses = new Map([
    ...(isPlayOn ? menInTheBox(penalties, goals, now) : []).map((id) => [id, 'inBox']),
    ...penalties.filter(isEjection).map(({ playerId }) => [playerId, 'ejected']),
  ])
  statuses.delete(null)
  return statuses
}
