// How a followed skater stands against his target. `line` is one of his PlayerGame rows.
import { TARGETS } from './chances.js'
import { isInProgress } from './gameTime.js'
import { ascending, byName, inTurn } from './orderings.js'

/** In the order that My players lists them. `uncounted` waits for the league's plays. */
const OUTCOMES = ['chasing', 'uncounted', 'upcoming', 'reached', 'missed', 'out', 'postponed']

export function targetOutcome(game, line, target) {
  if (game.state === 'postponed') return 'postponed'
  if (line.presence === 'out') return 'out'
  if (game.state === 'scheduled') return 'upcoming'
  if (line.sog === null || target === null) return 'uncounted'
  if (line.sog >= target) return 'reached'
  if (line.isSettled || line.status === 'ejected') return 'missed'
  // The last plays trail the final horn, and an overtime winner is among them.
  return isInProgress(game) && game.periodType !== 'SO' ? 'chasing' : 'uncounted'
}

/** For `{ outcome, game, name, playerId }`. A row moves only when its outcome changes. */
export const byOutcome = inTurn(
  ascending(({ outcome }) => OUTCOMES.indexOf(outcome)),
  ascending(({ game }) => game.startTime),
  byName,
)

export const isPlaying = ({ outcome }) => outcome !== 'out' && outcome !== 'postponed'

/** "3 of 4 reached" counts only those who play. */
export function tallyOutcomes(rows) {
  const count = (...outcomes) => rows.filter(({ outcome }) => outcomes.includes(outcome)).length
  const playing = rows.filter(isPlaying).length
  return { playing, reached: count('reached'), hasBegun: playing > count('upcoming') }
}

/** At index k - 1, how many of `games` had k shots or more. */
export const gamesWithAtLeast = (games) =>
  TARGETS.map((target) => games.filter(({ sog }) => sog >= target).length)

const LINE_SOURCES = ['rowsRevision', 'state', 'isCounted', 'arePlaysDelayed']

/** Whether a change to a Game can have changed a PlayerGame. Most are to its clock or score. */
export const mayLinesDiffer = (before, after) =>
  LINE_SOURCES.some((field) => before[field] !== after[field])
