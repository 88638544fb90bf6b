import { playTime } from './gameTime.js'
import { ascending, byName, descending, inTurn } from './orderings.js'

const LIST_LENGTH = 3

function topBy(lines, figure) {
  const order = inTurn(
    descending(figure),
    descending((line) => line.goals),
    descending((line) => line.sog),
    byName,
  )
  return lines
    .filter((line) => figure(line) > 0)
    .sort(order)
    .map((line) => ({ ...line, count: figure(line) }))
}

/** Skaters' lines, plus one for any goalie who has a goal or an assist. */
function linesWithPoints(skaters, goals) {
  const skaterIds = new Set(skaters.map((line) => line.playerId))
  const others = new Map()
  const credit = ({ playerId, name }, teamId, figure) => {
    if (playerId === null || skaterIds.has(playerId)) return
    const line = others.get(playerId) ?? { playerId, name, teamId, sog: 0, goals: 0, assists: 0 }
    others.set(playerId, { ...line, [figure]: line[figure] + 1 })
  }
  for (const goal of goals) {
    credit(goal, goal.teamId, 'goals')
    for (const assist of goal.assists) credit(assist, goal.teamId, 'assists')
  }
  return [...skaters, ...others.values()]
}

/** A game's Summary. Each list's lines carry the figure they are ranked by as `count`. */
export function summarize({ skaters, goals }) {
  const lines = linesWithPoints(skaters, goals)
  return {
    goals: [...goals].sort(ascending(playTime)),
    scorers: topBy(lines, (line) => line.goals),
    shotLeaders: topBy(lines, (line) => line.sog).slice(0, LIST_LENGTH),
    playmakers: topBy(lines, (line) => line.assists).slice(0, LIST_LENGTH),
    pointProducers: topBy(lines, (line) => line.goals + line.assists).slice(0, LIST_LENGTH),
  }
}

/** A Preview's goal streaks, longest first. */
export function topGoalStreaks(players) {
  return players
    .filter((player) => player.goalStreak > 0)
    .sort(
      inTurn(
        descending((player) => player.goalStreak),
        byName,
      ),
    )
    .slice(0, LIST_LENGTH)
}
