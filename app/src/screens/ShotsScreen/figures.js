// What the Shots sheet makes of a game's card.
import {
  ascending,
  byName,
  descending,
  inTurn,
  isPlaced,
  playTime,
  REGULATION_PERIODS,
  toPlace,
} from '@hockey/rules'

const countOf = (events, field, value) => events.filter((event) => event[field] === value).length

/** Every shot and miss whose place is known, in the order taken. */
export const placedAttempts = ({ shots, misses }) =>
  [...shots, ...misses]
    .filter(isPlaced)
    .sort(ascending(playTime))
    .map((attempt) => ({ ...attempt, ...toPlace(attempt) }))

/** Regulation's periods, and any overtime that was reached. A shootout has no shots. */
export function periodsOf(game, { shots }) {
  const reached = game.periodType === 'SO' ? game.period - 1 : game.period
  const last = Math.max(REGULATION_PERIODS, reached, ...shots.map(({ period }) => period))
  return Array.from({ length: last }, (_, index) => index + 1)
}

/** A period still to come is null, and so are the attempts of a game that was stored without them. */
export function teamShots(game, card, teamId) {
  const shots = card.shots.filter((shot) => shot.teamId === teamId)
  const areAttemptsKnown = card.skaters.some(({ attempts }) => attempts !== null)
  return {
    byPeriod: periodsOf(game, card).map(
      (period) => countOf(shots, 'period', period) || (period <= game.period ? 0 : null),
    ),
    sog: shots.length,
    attempts: areAttemptsKnown ? shots.length + countOf(card.misses, 'teamId', teamId) : null,
  }
}

/** Whether the scoreboard, which runs ahead of the plays, gives these teams no shot. */
export const areShotless = (game, teamIds) =>
  ['away', 'home']
    .filter((side) => teamIds.includes(game[`${side}Id`]))
    .every((side) => !game[`${side}Sog`] && !game[`${side}Score`])

/** Everyone who tried a shot or was given a goal, a goalie too, most shots first. */
export function shootersOf({ skaters, goalies, shots, goals, misses }) {
  const asShooter = (line) => {
    const [sog, scored, missed] = [shots, goals, misses].map((events) =>
      countOf(events, 'playerId', line.playerId),
    )
    return { ...line, sog, goals: scored, attempts: sog + missed }
  }
  const mostOf = (figure) => descending((line) => line[figure])
  return [...skaters, ...goalies.map(asShooter)]
    .filter((line) => line.sog > 0 || line.attempts > 0 || line.goals > 0)
    .sort(inTurn(mostOf('sog'), mostOf('goals'), mostOf('attempts'), byName))
}
