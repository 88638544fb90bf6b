import { shotsAfterLastGoal } from './sslg.js'

const count = (plays, test) => plays.filter(test).length

function groupByPlayer(plays, idsOf) {
  const groups = new Map()
  for (const play of plays) {
    for (const id of idsOf(play)) {
      if (!groups.has(id)) groups.set(id, [])
      groups.get(id).push(play)
    }
  }
  return (id) => groups.get(id) ?? []
}

/**
 * What each dressed player's game comes to. It is counted afresh from the plays as they stand,
 * because the league edits them. A goalie who has faced nothing has not played, as far as plays
 * can tell. `misses` feed `attempts` alone, which is null when they are.
 */
export function tallyGame({ players, plays, misses }) {
  const missedBy = groupByPlayer(misses ?? [], (miss) => [miss.playerId])
  const takenBy = groupByPlayer(plays, (play) => [play.playerId])
  const assistedBy = groupByPlayer(plays, (play) => play.assistIds)
  const facedBy = groupByPlayer(plays, (play) => [play.goalieId])

  return players.map((player) => {
    const taken = takenBy(player.id)
    const faced = facedBy(player.id)
    const assists = assistedBy(player.id).length
    const sog = count(taken, (play) => play.isShot)
    const isSkater = player.position !== 'G' && player.position !== null
    return {
      player,
      hasPlayed: isSkater || faced.length + taken.length + assists > 0,
      sog,
      attempts: misses ? sog + missedBy(player.id).length : null,
      goals: count(taken, (play) => play.isGoal),
      ppGoals: count(taken, (play) => play.isGoal && play.strength === 'pp'),
      assists,
      shotsAfterLastGoal: shotsAfterLastGoal(taken),
      shotsAgainst: count(faced, (play) => play.isShot),
      saves: count(faced, (play) => !play.isGoal),
      goalsAgainst: count(faced, (play) => play.isGoal),
    }
  })
}
