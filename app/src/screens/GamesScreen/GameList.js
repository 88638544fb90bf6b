import { useCallback, useLayoutEffect, useMemo, useRef } from 'react'
import { useDispatch, useSelector } from 'react-redux'
import { useWatch } from '../../api'
import { RowList } from '../../components'
import { cardToggled } from '../../redux'
import { ListItem } from './ListItem'
import { areSameItems, selectListItems } from './listItems'
import { cardListStyle, OpeningContext, useOpening } from './LiveCard'
import { useCardAnchor } from './useCardAnchor'
import { useCatchUps } from './useCatchUps'

// When a card closes, the list still has its rows' heights, and asks for three screens of heads.
const HEADS_IN_SIGHT = 5

const idOf = (item) => item.id
const typeOf = (item) => item.type

const stickyIndicesOf = (items) =>
  items.flatMap(({ type }, index) => (type === 'toolbar' || type === 'foot' ? [index] : []))

// Outside the list, so that a card stays live while it is scrolled out of sight.
function CardWatcher({ gameId }) {
  useWatch('card', gameId)
  return null
}

export function GameList({ date }) {
  const dispatch = useDispatch()
  const items = useSelector((state) => selectListItems(state, date), areSameItems)
  const stickyIndices = useMemo(() => stickyIndicesOf(items), [items])
  const catchUps = useCatchUps(items)
  const opening = useOpening()
  const listRef = useRef(null)
  const { holdHead, ...anchorProps } = useCardAnchor(listRef, items)

  // Read through a ref, since a new `onToggle` would draw every cell again.
  const holdHeadRef = useRef(holdHead)
  useLayoutEffect(() => {
    holdHeadRef.current = holdHead
  })

  const onToggle = useCallback(
    (game) => {
      holdHeadRef.current(game.id)
      opening.begin(game.id)
      dispatch(cardToggled(game))
    },
    [dispatch, opening],
  )

  const renderItem = useCallback(
    ({ item, index, target }) => (
      <ListItem
        {...item}
        catchUps={catchUps}
        isInSight={
          item.type === 'head' &&
          index < (listRef.current?.getFirstVisibleIndex() ?? 0) + HEADS_IN_SIGHT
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
      <RowList
        testID="games-list"
        ref={listRef}
        data={items}
        renderItem={renderItem}
        keyExtractor={idOf}
        getItemType={typeOf}
        stickyHeaderIndices={stickyIndices}
        contentContainerStyle={cardListStyle}
        {...anchorProps}
      />
    </OpeningContext>
  )
}
