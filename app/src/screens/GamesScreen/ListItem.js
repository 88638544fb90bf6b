import { memo } from 'react'
import { ErrorBoundary } from 'react-error-boundary'
import { CardFoot, CardHead, CardToolbar, CrashedPart, Row, StickyHead } from './LiveCard'
import { MyPlayers } from './MyPlayers'

function Part({ id, type, gameId, line, rank, catchUps, isStuck, onToggle, ...head }) {
  // A toolbar sticks as the compact head, until its card's foot pushes it away.
  if (isStuck) return type === 'toolbar' ? <StickyHead gameId={gameId} onClose={onToggle} /> : null
  if (type === 'head') return <CardHead gameId={gameId} onToggle={onToggle} {...head} />
  if (type === 'toolbar') return <CardToolbar gameId={gameId} />
  if (type === 'foot') return <CardFoot gameId={gameId} />
  return <Row motionId={`${id}-${catchUps}`} type={type} gameId={gameId} line={line} rank={rank} />
}

/** One cell of the list. If it throws, the rest of the night stays on screen. */
export const ListItem = memo(function ListItem(props) {
  return (
    <ErrorBoundary FallbackComponent={CrashedPart} resetKeys={[props.id, props.line]}>
      {props.type === 'mine' ? <MyPlayers date={props.date} /> : <Part {...props} />}
    </ErrorBoundary>
  )
})
