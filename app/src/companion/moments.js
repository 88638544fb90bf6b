import {
  selectCopiesDelay,
  selectDelay,
  selectFollows,
  selectGamesByPlayer,
  selectIsCutOff,
  selectGame,
  selectToday,
} from '../redux'

const NOTHING_YET = { sog: 0, goalIds: [] }

/** `best` is the most that his line has ever shown, so that nothing given back is news again. */
function newsIn({ before, line, best, target }) {
  const hasNewGoal = line.goalIds.some((id) => !best.goalIds.includes(id))
  return {
    hasScored: hasNewGoal && line.goalIds.length > before.goalIds.length,
    hasReached: target !== null && best.sog < target && line.sog >= target,
  }
}

/**
 * Calls `onMoment({ playerId, name, target, line, hasScored, hasReached })` as a followed player
 * scores or reaches his target, until the returned function is called.
 *
 * The first word of a player after a launch, the background, an outage or a change of the TV delay
 * only says where he stands. Whatever it holds happened while the fan was not watching.
 */
export function watchMoments({ store, appState, onMoment }) {
  const bestByPlayer = new Map()
  const upToDate = new Set()
  let isAway = appState.currentState === 'background'
  let replies = {}
  let delay = null

  function compare({ id: playerId, name, target }, earlier, reply, state) {
    const bests = bestByPlayer.get(playerId) ?? {}
    const raised = {}
    const moments = reply.games.map((line) => {
      const best = bests[line.gameId] ?? NOTHING_YET
      const before = earlier?.games.find(({ gameId }) => gameId === line.gameId)
      raised[line.gameId] = {
        sog: Math.max(best.sog, line.sog),
        goalIds: [...new Set([...best.goalIds, ...line.goalIds])],
      }
      // A scoring change to yesterday's game is not a goal being scored.
      const isTonight = selectGame(state, line.gameId)?.date === selectToday(state)
      const news = before && isTonight && newsIn({ before, line, best, target })
      return { playerId, name, target, line, ...news }
    })
    bestByPlayer.set(playerId, raised)
    return upToDate.has(playerId) ? moments.filter((it) => it.hasScored || it.hasReached) : []
  }

  function onStoreChange() {
    const state = store.getState()
    const earlier = replies
    replies = selectGamesByPlayer(state)
    if (delay !== selectDelay(state) || selectIsCutOff(state)) upToDate.clear()
    delay = selectDelay(state)
    const isBetweenDelays = selectCopiesDelay(state) !== delay

    const follows = selectFollows(state)
    for (const id of upToDate) if (!follows.some((follow) => follow.id === id)) upToDate.delete(id)
    const heardOf = follows.filter(({ id }) => replies[id] && replies[id] !== earlier[id])
    const moments = heardOf.flatMap((it) => compare(it, earlier[it.id], replies[it.id], state))
    if (!isAway && !isBetweenDelays) heardOf.forEach(({ id }) => upToDate.add(id))
    moments.forEach(onMoment)
  }

  // What the cache holds has been seen, but is not up to date.
  onStoreChange()
  upToDate.clear()

  const unsubscribe = store.subscribe(onStoreChange)
  const listener = appState.addEventListener('change', (status) => {
    isAway = status === 'background'
    if (isAway) upToDate.clear()
  })
  return () => {
    unsubscribe()
    listener.remove()
  }
}
