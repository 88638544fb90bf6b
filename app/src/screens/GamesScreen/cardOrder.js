// The order of a day's cards, which never moves an open one under the fan's eyes.
import { bySlateOrder, descending, inTurn, isInProgress } from '@hockey/rules'
import { useNavigation } from '@react-navigation/native'
import { useEffect, useState } from 'react'
import { useSelector, useStore } from 'react-redux'
import { selectGamesOn, selectOpenCards, selectPreference } from '../../redux'

const phaseOf = (game) => (isInProgress(game) ? 'live' : game.state)

/** An open card stays among the live games when its game ends. */
function asOrdered(game, openCard) {
  const endedWhileOpen = game.state === 'final' && openCard && openCard.stateWhenOpened !== 'final'
  return endedWhileOpen ? { ...game, state: 'live' } : game
}

/** Sorts each run of closed cards by itself, so that none passes an open one. */
function sortAroundOpen(games, openCards, compare) {
  const runs = [[]]
  for (const game of games) {
    if (game.id in openCards) runs.push([game], [])
    else runs[runs.length - 1].push(game)
  }
  return runs.flatMap((run) => run.sort(compare))
}

/**
 * Each card as `{ id, phase, wasLive }`, in order, given the `shown` ones. One game that starts or
 * ends is news. More at once means that the fan has been away, and all take their proper places.
 */
export function placeCards(shown, { games, openCards, favouriteTeamId }) {
  const compare = inTurn(
    descending((game) => Number([game.awayId, game.homeId].includes(favouriteTeamId))),
    (a, b) => bySlateOrder(asOrdered(a, openCards[a.id]), asOrdered(b, openCards[b.id])),
  )
  const before = new Map(shown.map((card, index) => [card.id, { ...card, index }]))
  const changed = games.filter((game) => before.get(game.id)?.phase !== phaseOf(game))
  const isNews = changed.length <= 1 && games.every((game) => before.has(game.id))
  const asShown = (a, b) => before.get(a.id).index - before.get(b.id).index

  const ordered = isNews
    ? sortAroundOpen([...games].sort(asShown), openCards, compare)
    : [...games].sort(compare)
  return ordered.map((game) => ({
    id: game.id,
    phase: phaseOf(game),
    wasLive: isInProgress(game) || (isNews && before.get(game.id).wasLive),
  }))
}

const selectPhases = (state, date) =>
  selectGamesOn(state, date)
    .map((game) => `${game.id} ${phaseOf(game)}`)
    .sort()
    .join()

const selectCards = (state, date, shown) =>
  placeCards(shown, {
    games: selectGamesOn(state, date),
    openCards: selectOpenCards(state),
    favouriteTeamId: selectPreference(state, 'favouriteTeamId'),
  })

/**
 * Cards are placed again when a game starts or ends, and when the fan leaves the screen. Closing
 * one moves nothing, or a finished card would vanish under his thumb.
 */
export function useCardOrder(date) {
  const store = useStore()
  const navigation = useNavigation()
  const phases = useSelector((state) => selectPhases(state, date))
  const favouriteTeamId = useSelector((state) => selectPreference(state, 'favouriteTeamId'))
  const [placed, setPlaced] = useState({})

  // Drawing the list again for nothing would slow every tap that leaves it.
  useEffect(
    () =>
      navigation.addListener('blur', () => {
        const cards = selectCards(store.getState(), date, placed.cards)
        const hasMoved = cards.some(({ id }, index) => id !== placed.cards[index]?.id)
        if (hasMoved) setPlaced({ ...placed, cards })
      }),
    [navigation, store, date, placed],
  )

  const isSameTeam = placed.favouriteTeamId === favouriteTeamId
  if (isSameTeam && placed.phases === phases) return placed.cards
  const cards = selectCards(store.getState(), date, isSameTeam ? placed.cards : [])
  setPlaced({ phases, favouriteTeamId, cards })
  return cards
}
