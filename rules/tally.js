import { isPlaced, toPlace } from './places.js'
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
 * because the league edits them. A goalie who has faced nothing has not played, unless the box
 * score's `iceTime` says so. `misses` are null for a game that was stored without them.
 */
export function tallyGame({ players, shotsAndGoals, misses }, iceTime = {}) {
  const missedBy = groupByPlayer(misses ?? [], (miss) => [miss.playerId])
  const takenBy = groupByPlayer(shotsAndGoals, (play) => [play.playerId])
  const assistedBy = groupByPlayer(shotsAndGoals, (play) => play.assistIds)
  const facedBy = groupByPlayer(shotsAndGoals, (play) => [play.goalieId])

  return players.map((player) => {
    const taken = takenBy(player.id)
    const faced = facedBy(player.id)
    const assists = assistedBy(player.id).length
    const shots = taken.filter((play) => play.isShot)
    const attempts = [...missedBy(player.id), ...shots]
    const toiSeconds = iceTime[player.id] ?? null
    const isSkater = player.position !== 'G' && player.position !== null
    return {
      player,
      hasPlayed:
        isSkater || faced.length + taken.length + attempts.length + assists > 0 || toiSeconds > 0,
      toiSeconds,
      sog: shots.length,
      attempts: misses ? attempts.length : null,
      places: misses ? attempts.filter(isPlaced).map(toPlace) : null,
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
