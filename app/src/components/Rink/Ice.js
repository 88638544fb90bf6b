import { BLUE_LINE_X, GOAL_LINE_X } from '@hockey/rules'
import { memo } from 'react'
import { G, Path } from 'react-native-svg'
import { colors } from '../../theme'
import { circlePath, HALF_LENGTH, HALF_WIDTH } from './geometry'

// One end of a regulation rink, in feet.
const CORNER = 28
const GOAL_LINE_REACH = 36.75
const FACEOFF_SPOTS = [
  [69, 22],
  [69, -22],
]

const BOARDS = `M0 ${-HALF_WIDTH}H${HALF_LENGTH - CORNER}a${CORNER} ${CORNER} 0 0 1 ${CORNER} ${CORNER}V${HALF_WIDTH - CORNER}a${CORNER} ${CORNER} 0 0 1 ${-CORNER} ${CORNER}H0`
const across = (x, reach) => `M${x} ${-reach}V${reach}`
const aroundSpots = (radius) => FACEOFF_SPOTS.map((spot) => circlePath(spot, radius)).join('')
const CIRCLES = `${aroundSpots(15)}M0 -15a15 15 0 0 1 0 30`
const RED_LINES = across(GOAL_LINE_X, GOAL_LINE_REACH) + across(0, HALF_WIDTH)
const CREASE = `M${GOAL_LINE_X} -4h-4.5a6 6 0 0 0 0 8h4.5z`
const NET = `M${GOAL_LINE_X} -3h2.3a1 1 0 0 1 1 1v4a1 1 0 0 1 -1 1h-2.3`

export const Ice = memo(function Ice({ view }) {
  return view.endRotations.map((degrees) => (
    <G key={degrees} transform={`rotate(${degrees})`} fill="none" strokeWidth={0.5}>
      <Path d={BOARDS} fill={colors.rinkIce} stroke={colors.rinkBoards} strokeWidth={0.7} />
      <Path d={CIRCLES} stroke={colors.rinkCircle} />
      <Path d={CREASE} fill={colors.rinkCrease} />
      <Path d={RED_LINES} stroke={colors.rinkRedLine} />
      <Path d={across(BLUE_LINE_X, HALF_WIDTH)} stroke={colors.rinkBlueLine} strokeWidth={1.2} />
      <Path d={NET} stroke={colors.rinkBoards} />
    </G>
  ))
})
