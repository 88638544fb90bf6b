import { shallowEqual, useSelector } from 'react-redux'
import Svg, { Path } from 'react-native-svg'
import { selectCard } from '../../../../redux'
import { colors } from '../../../../theme'
import { timelineMarks, timelineSegments } from './timeline'

const HEIGHT = 16
const MIDDLE = HEIGHT / 2

/** His shots, and any goal credited to him without one. */
function selectPlays(state, { gameId, playerId }) {
  const { shots = [], goals = [] } = selectCard(state, gameId) ?? {}
  return [
    ...shots.filter((shot) => shot.playerId === playerId),
    ...goals.filter((goal) => goal.playerId === playerId && !goal.isShot),
  ]
}

const segmentPath = ({ x, width }) => `M${x} ${MIDDLE}h${width}`
const tickPath = ({ x }) => `M${x} ${MIDDLE - 5}v10`
const dotPath = ({ x }) => `M${x} ${MIDDLE}h.01`

const STROKES = {
  reached: { path: segmentPath, stroke: colors.timelinePlayed, strokeWidth: 2 },
  ahead: { path: segmentPath, stroke: colors.timelineAhead, strokeWidth: 2 },
  shots: { path: tickPath, stroke: colors.shotMark, strokeWidth: 2, strokeLinecap: 'round' },
  goals: { path: dotPath, stroke: colors.goalMark, strokeWidth: 8, strokeLinecap: 'round' },
}

// One path for each kind of mark keeps a row light, however many shots it has.
function draw(kind, parts) {
  const { path, ...stroke } = STROKES[kind]
  return parts.length > 0 && <Path d={parts.map(path).join('')} {...stroke} />
}

export function ShotTimeline({ line, game, width }) {
  const plays = useSelector((state) => selectPlays(state, line), shallowEqual)
  const segments = timelineSegments(game, width)
  const marks = timelineMarks(plays, segments, width)
  const reached = segments.filter((segment) => segment.isReached)
  const shots = marks.filter((mark) => !mark.isGoal)
  const goals = marks.filter((mark) => mark.isGoal)

  return (
    <Svg width={width} height={HEIGHT} aria-hidden>
      {draw('reached', reached)}
      {draw('ahead', segments.slice(reached.length))}
      {draw('shots', shots)}
      {draw('goals', goals)}
    </Svg>
  )
}
