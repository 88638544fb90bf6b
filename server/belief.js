// Whether to believe a reply, given what is already held. The parsers judge a reply by itself, and
// all that takes a memory is here. The feed serves old and half-empty replies between good ones.
import { addsUp, elapsedTime, hasStarted, isDecided, isInProgress } from '#rules'

export const BELIEVED = 'believed'
/** Believed only if it persists, as a real correction does. */
const DOUBTED = 'doubted'
export const REFUSED = 'refused'

// Officials put a few seconds back on the clock at a whistle, and more to the moment of a goal.
const WHISTLE_SECONDS = 5
const GOAL_REVIEW_SECONDS = 30
const MOST_PLAYS_CORRECTED_AT_ONCE = 2
const READS_OF_AN_EMPTY_DAY = 5

/** Follows the verdicts on one subject's replies, and says which replies to take. */
export function createDoubt(patienceMs) {
  let since = null
  return {
    isOpen: () => since !== null,

    admits(verdict, now) {
      since = verdict === DOUBTED ? Math.min(since ?? now, now) : null
      if (verdict === REFUSED || (since !== null && now - since < patienceMs)) return false
      since = null
      return true
    },
  }
}

/** Whether their `age` shows that one copy of a reply was made before another. */
export const isOlderCopy = (copy, held) => copy.madeBy < held.madeAfter

function progressOf(header) {
  if (header.state === 'final') return Number.MAX_SAFE_INTEGER
  return hasStarted(header) ? elapsedTime(header) : Number.MIN_SAFE_INTEGER
}

const countsOf = (header) => header.homeScore + header.awayScore + header.homeSog + header.awaySog

function isEarlier(header, held) {
  if (header.state === 'postponed') return false
  const gained = countsOf(header) - countsOf(held)
  const allowed = { 1: GOAL_REVIEW_SECONDS, 0: WHISTLE_SECONDS, '-1': 0 }[Math.sign(gained)]
  return progressOf(held) - progressOf(header) > allowed
}

/** A header in a state never seen before keeps the state that is held. */
export function withKnownState(header, held) {
  const { unknownState } = header
  if (unknownState === null || header.state === 'postponed') return header
  return isInProgress(header) && isInProgress(held) ? header : { ...held, unknownState }
}

export function judgeHeader(header, held) {
  if (header.lacksClock && elapsedTime(held) > 0) return REFUSED
  return isEarlier(header, held) ? DOUBTED : BELIEVED
}

/** The league may simply drop a game not yet begun. One under way, or a whole day, is suspect. */
export function judgeVanished(vanished, { isDayEmpty }) {
  if (vanished.some((game) => game.state === 'final')) return REFUSED
  return vanished.some(hasStarted) || (vanished.length > 0 && isDayEmpty) ? DOUBTED : BELIEVED
}

const isIn = (games, { id }) => games.some((game) => game.id === id)

/** The schedule's finished games that a scoreboard of their day lacks. They were still played. */
export const playedButOmitted = (scoreboard, scheduled = []) =>
  scheduled.filter((game) => game.state === 'final' && !isIn(scoreboard, game))

/**
 * A day of the schedule as it is kept, and whether it need never be read again. `day` is null if
 * the reply left it out. A game that was played never leaves its day.
 */
export function believedDay(day, heldGames, readsSinceOver) {
  if (day === null) return { games: heldGames, isSettled: false }
  const isOver = readsSinceOver > 0
  const isSuspect = isOver && day.games.length === 0 && readsSinceOver < READS_OF_AN_EMPTY_DAY
  const missed = heldGames.filter(
    (game) =>
      !isIn(day.games, game) && (isSuspect || game.state === 'final' || isIn(day.unreadable, game)),
  )
  const isSound = !isSuspect && missed.length === 0 && day.unreadable.length === 0
  return {
    games: [...day.games, ...missed],
    isSettled: isOver && isSound && day.games.every(isDecided),
  }
}

export function judgeRoster(players, held = []) {
  if (players.length === 0) return REFUSED
  const has = (roster, position) => roster.some((player) => player.position === position)
  const hasLostGroup = ['D', 'G'].some((position) => has(held, position) && !has(players, position))
  return hasLostGroup || players.length < held.length / 2 ? DOUBTED : BELIEVED
}

/** The table is empty out of season, when the last one still stands. */
export const believedTable = (rows, held = []) => (rows.length > 0 ? rows : held)

/** How many of each side's goals, and of its shots, `header` counts and `shotsAndGoals` lack. */
const shortfalls = (header, shotsAndGoals) =>
  ['home', 'away'].flatMap((side) => {
    const own = shotsAndGoals.filter((play) => play.teamId === header[`${side}Id`])
    return [
      Math.max(0, playedGoals(header, side) - own.filter((play) => play.isGoal).length),
      Math.max(0, header[`${side}Sog`] - own.filter((play) => play.isShot).length),
    ]
  })

// A shootout adds a goal to the score that is no play.
const playedGoals = (header, side) =>
  header.periodType === 'SO' ? Math.min(header.homeScore, header.awayScore) : header[`${side}Score`]

export const fallsShort = (header, shotsAndGoals) =>
  shortfalls(header, shotsAndGoals).some((count) => count > 0)

const isNamed = (play) => play.playerId !== null

/** A finished game's record whose plays all have a shooter, and add up to its score and shots. */
export const isWhole = ({ header, shotsAndGoals }) =>
  header.state === 'final' && addsUp(header, shotsAndGoals) && shotsAndGoals.every(isNamed)

/** Whether a man has left the players while a shot of his is still there, with nobody's name on it. */
function hasLostShooter(record, held) {
  const isDressed = (playerId) => record.players.some(({ id }) => id === playerId)
  const isUnnamedNow = ({ id }) =>
    record.shotsAndGoals.some((play) => play.id === id && !isNamed(play))
  return held.shotsAndGoals.some(
    (play) => isNamed(play) && !isDressed(play.playerId) && isUnnamedNow(play),
  )
}

/** Whether a man has lost a goal that the scoreboard's `header` still gives him. */
function hasLostScorer(record, held, { goalCredits = [] }) {
  const scorerIds = goalCredits.map(([scorerId]) => scorerId)
  return scorerIds.some((id) => {
    const [now, before] = [record, held].map(
      ({ shotsAndGoals }) =>
        shotsAndGoals.filter((play) => play.isGoal && play.playerId === id).length,
    )
    return now < Math.min(before, scorerIds.filter((other) => other === id).length)
  })
}

/** A record as it is kept. Where it and its `listing` differ, the game belongs where it is listed. */
export function asListed(record, listing) {
  const { seasonId, type, date, startTime } = listing
  const header = { ...withKnownState(record.header, listing), seasonId, type, date, startTime }
  return { ...record, header }
}

/** A goal that an earlier reading had got past as no shot stays none, whatever the header's count. */
export function withSettledOwnGoals(record, held) {
  if (held === null || record.header.state === 'final') return record
  const wasNoShot = ({ id, teamId }) =>
    held.shotsAndGoals
      .filter((play) => play.teamId === teamId)
      .slice(0, -1)
      .some((play) => play.id === id && !play.isShot)
  const settle = (play) =>
    play.isShotAssumed && wasNoShot(play) ? { ...play, isShot: false, isShotAssumed: false } : play
  return { ...record, shotsAndGoals: record.shotsAndGoals.map(settle) }
}

/** For a game on the slate, whose scoreboard `header` says what its plays should come to. */
export function judgeRecord(record, held, header) {
  if (held === null) return BELIEVED
  if (header.state === 'final') {
    if (isWhole(held) && record.players.length < held.players.length) return REFUSED
    if (isWhole(record)) return BELIEVED
    if (isWhole(held) && !isWhole({ ...record, header })) return REFUSED
  }
  const before = shortfalls(header, held.shotsAndGoals)
  const hasLostCounted = shortfalls(header, record.shotsAndGoals).some(
    (count, i) => count > before[i],
  )
  if (hasLostCounted) return addsUp(header, held.shotsAndGoals) ? REFUSED : DOUBTED

  const lost = held.shotsAndGoals.length - record.shotsAndGoals.length
  const hasLostMany = lost > Math.min(MOST_PLAYS_CORRECTED_AT_ONCE, held.shotsAndGoals.length / 2)
  const isPoorer =
    (isEarlier(record.header, held.header) && isEarlier(record.header, header)) ||
    (hasLostMany && !addsUp(header, record.shotsAndGoals)) ||
    hasLostShooter(record, held) ||
    hasLostScorer(record, held, header) ||
    record.players.length < held.players.length / 2
  return isPoorer ? DOUBTED : BELIEVED
}

/**
 * For a game of the past, which is `held` as the ledger has it, if at all. Its record is always
 * whole, and one that keeps coming otherwise is all there is.
 */
export function judgeFinishedRecord(record, held) {
  if (held?.isWhole && record.players.length < held.dressedCount) return REFUSED
  if (isWhole(record)) return BELIEVED
  return held?.isWhole || record.header.state !== 'final' ? REFUSED : DOUBTED
}
