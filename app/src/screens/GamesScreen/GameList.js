import { useCallback, useDeferredValue, useLayoutEffect, useMemo, useRef } from 'react'
import { useDispatch, useSelector } from 'react-redux'
import { useWatch } from '../../api'
import { RowList } from '../../components'
import { cardToggled, openOnlyGame, selectCard } from '../../redux'
import { useCardOrder } from './cardOrder'
import { ListItem } from './ListItem'
import { areSameItems, selectListItems } from './listItems'
import { cardListStyle, OpeningContext, useOpening } from './LiveCard'
import { useCatchUps } from './useCatchUps'
import { KEEP_PLACE, LetGo, useListPlace } from './useListPlace'

// When a card closes, the list still has its rows' heights, and asks for three screens of heads.
const HEADS_IN_SIGHT = 5

const idOf = (item) => item.id
const typeOf = (item) => item.type

const stickyIndicesOf = (items) =>
  items.flatMap(({ type }, index) => (type === 'toolbar' || type === 'foot' ? [index] : []))

// Outside the list, so that a card stays live while it is scrolled out of sight.
function CardWatcher({ gameId }) {
  // Rows that are held are drawn first, and then read afresh.
  const lacksRows = useSelector((state) => !selectCard(state, gameId))
  useWatch('card', useDeferredValue(gameId, lacksRows ? gameId : null))
  return null
}

export function GameList({ date, places }) {
  const dispatch = useDispatch()
  const cards = useCardOrder(date)
  const cardItems = useSelector((state) => selectListItems(state, cards), areSameItems)
  const items = useMemo(() => [{ id: 'mine', type: 'mine', date }, ...cardItems], [date, cardItems])
  const stickyIndices = useMemo(() => stickyIndicesOf(items), [items])
  const catchUps = useCatchUps(items)
  const opening = useOpening()
  const listRef = useRef(null)
  const { beforeToggle, ...placeProps } = useListPlace(listRef, { date, places })

  useLayoutEffect(() => {
    dispatch(openOnlyGame(date))
  }, [dispatch, date, cards])

  const onToggle = useCallback(
    (game) => {
      beforeToggle(game.id)
      opening.begin(game.id)
      dispatch(cardToggled(game))
    },
    [beforeToggle, dispatch, opening],
  )

  const renderItem = useCallback(
    ({ item, index, target }) => (
      <ListItem
        {...item}
        catchUps={catchUps}
        isInSight={
          item.type === 'head' &&
          index <= (listRef.current?.getFirstVisibleIndex() ?? 0) + HEADS_IN_SIGHT
        }
        isStuck={target === 'StickyHeader'}
        onToggle={onToggle}
      />
    ),
    [onToggle, catchUps],
  )

  return (
    <OpeningContext value={opening}>
      {items.map(({ gameId, isOpen }) => isOpen && <CardWatcher key={gameId} gameId={gameId} />)}
      <LetGo listRef={listRef} items={items} />
      <RowList
        testID="games-list"
        ref={listRef}
        data={items}
        renderItem={renderItem}
        keyExtractor={idOf}
        getItemType={typeOf}
        stickyHeaderIndices={stickyIndices}
        contentContainerStyle={cardListStyle}
        maintainVisibleContentPosition={KEEP_PLACE}
        {...placeProps}
      />
    </OpeningContext>
  )
}
