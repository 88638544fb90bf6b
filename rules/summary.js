import { playTime } from './gameTime.js'
import { ascending, byName, descending, inTurn } from './orderings.js'

const LIST_LENGTH = 3

/** The first few `lines`, and how many `moreTied` with the last of them were left out. */
function topBy(lines, figure) {
  const order = inTurn(
    descending(figure),
    descending((line) => line.goals),
    descending((line) => line.sog),
    byName,
  )
  const ranked = lines
    .filter((line) => figure(line) > 0)
    .sort(order)
    .map((line) => ({ ...line, count: figure(line) }))
  const cut = ranked.splice(LIST_LENGTH)
  return {
    lines: ranked,
    moreTied: cut.filter(({ count }) => count === ranked.at(-1).count).length,
  }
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

function shootoutWinnerOf({ state, periodType, homeId, awayId, homeScore, awayScore }) {
  if (state !== 'final' || periodType !== 'SO' || homeScore === awayScore) return null
  return homeScore > awayScore ? homeId : awayId
}

function withRunningScore(game, goals) {
  const ordered = [...goals].sort(ascending(playTime))
  return ordered.map((goal, index) => {
    const home = ordered.slice(0, index + 1).filter(({ teamId }) => teamId === game.homeId).length
    return { ...goal, score: { away: index + 1 - home, home } }
  })
}

/** The goals on the scoreboard that no play tells of yet. All that is known of one is its team. */
function untoldGoals(game, goals) {
  return ['away', 'home'].flatMap((side) => {
    const teamId = game[`${side}Id`]
    const scored = game[`${side}Score`] - Number(teamId === shootoutWinnerOf(game))
    const length = scored - goals.filter((goal) => goal.teamId === teamId).length
    return Array.from({ length }, (_, index) => ({
      id: `${side}-${index}`,
      teamId,
      playerId: null,
    }))
  })
}

/** A game's Summary. Each list's lines carry the figure they are ranked by as `count`. */
export function summarize(game, { skaters, goals }) {
  const lines = linesWithPoints(skaters, goals)
  return {
    goals: [...withRunningScore(game, goals), ...untoldGoals(game, goals)],
    shootoutWinnerId: shootoutWinnerOf(game),
    shotLeaders: topBy(lines, (line) => line.sog),
    playmakers: topBy(lines, (line) => line.assists),
    pointProducers: topBy(lines, (line) => line.goals + line.assists),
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
