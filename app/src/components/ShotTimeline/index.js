import Svg, { Path } from 'react-native-svg'
import { shallowEqual, useSelector } from 'react-redux'
import { selectEventsOf } from '../../redux'
import { colors } from '../../theme'
import { missMarks, timelineMarks, timelineSegments } from './geometry'

export { timelineSegments }

const HEIGHT = 16
const MIDDLE = HEIGHT / 2

const segmentPath = ({ x, width }) => `M${x} ${MIDDLE}h${width}`
const ringPath = ({ x }) => `M${x - 2.2} ${MIDDLE}a2.2 2.2 0 1 0 4.4 0a2.2 2.2 0 1 0-4.4 0`
const tickPath = ({ x }) => `M${x} ${MIDDLE - 6}v12`
const dotPath = ({ x }) => `M${x} ${MIDDLE}h.01`

const STROKES = {
  reached: { path: segmentPath, stroke: colors.timelinePlayed, strokeWidth: 2 },
  ahead: { path: segmentPath, stroke: colors.timelineAhead, strokeWidth: 2 },
  misses: { path: ringPath, stroke: colors.missMark, strokeWidth: 1, fill: colors.cardBackground },
  shots: { path: tickPath, stroke: colors.shotMark, strokeWidth: 2, strokeLinecap: 'round' },
  goals: { path: dotPath, stroke: colors.goalMark, strokeWidth: 8, strokeLinecap: 'round' },
}

// One path for each kind of mark keeps a row light, however many shots it has.
function draw(kind, parts) {
  const { path, ...stroke } = STROKES[kind]
  return parts.length > 0 && <Path d={parts.map(path).join('')} {...stroke} />
}

/**
 * Shots as ticks, goals as dots, and missed or blocked shots as rings, along the game's periods.
 * `game` needs its `period`, `periodType` and `type`. `zoom` enlarges the marks.
 */
export function Timeline({ shotsAndGoals, misses, game, width, zoom = 1, ...props }) {
  const length = width / zoom
  const segments = timelineSegments(game, length)
  const reached = segments.filter((segment) => segment.isReached)
  const marks = timelineMarks(shotsAndGoals, segments, length)
  const shots = marks.filter((mark) => !mark.isGoal)
  const goals = marks.filter((mark) => mark.isGoal)

  return (
    <Svg
      {...props}
      width={width}
      height={HEIGHT * zoom}
      viewBox={`0 0 ${length} ${HEIGHT}`}
      aria-hidden
    >
      {draw('reached', reached)}
      {draw('ahead', segments.slice(reached.length))}
      {draw('misses', missMarks(misses, marks, segments))}
      {draw('shots', shots)}
      {draw('goals', goals)}
    </Svg>
  )
}

/** His shots, and any goal credited to him without one. */
const selectShotsAndGoals = (state, line) => [
  ...selectEventsOf(state, 'shots', line),
  ...selectEventsOf(state, 'goals', line).filter((goal) => !goal.isShot),
]

/** The timeline of a skater's `line`, from the rows that the store holds of his game. */
export function ShotTimeline({ line, ...props }) {
  const shotsAndGoals = useSelector((state) => selectShotsAndGoals(state, line), shallowEqual)
  const misses = useSelector((state) => selectEventsOf(state, 'misses', line), shallowEqual)
  return <Timeline shotsAndGoals={shotsAndGoals} misses={misses} {...props} />
}
