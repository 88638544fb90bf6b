import { useRef } from 'react'
import { StyleSheet, Text, View } from 'react-native'
import Svg, { Path } from 'react-native-svg'
import { t } from '../../i18n'
import { colors, spacing, TOUCH_TARGET } from '../../theme'
import { circlePath, NEAR_EDGE_X, placeNear, VIEWS } from './geometry'
import { Ice } from './Ice'

export { placesInWords } from './wording'

/** Past this many marks, as in a season's, each is drawn smaller. */
const CROWD = 80
const WIDEST_HALF = 300

/** Bottom layer first, so that nothing hides a goal. */
const MARKS = {
  miss: {
    size: 0.85,
    paint: (color = colors.missMark) => ({ fill: 'none', stroke: color, opacity: 0.75 }),
  },
  shot: { size: 1, paint: (color = colors.shotMark) => ({ fill: color, opacity: 0.85 }) },
  // Its rim tells a goal from the saved shots of a team that wears green.
  goal: { size: 1.5, paint: () => ({ fill: colors.goalMark, stroke: colors.rinkGoalRim }) },
}

// One path for each kind and colour keeps the rink light, however many marks it has.
function Marks({ places, view }) {
  const radius = view.markRadius * (view === VIEWS.half && places.length > CROWD ? 0.55 : 1)
  return Object.entries(MARKS).flatMap(([kind, { size, paint }]) => {
    const ofKind = places.filter((place) => place.kind === kind)
    return [...new Set(ofKind.map((place) => place.color))].map((color) => (
      <Path
        key={`${kind} ${color}`}
        testID={`rink-${kind}`}
        d={ofKind
          .filter((place) => place.color === color)
          .map((place) => circlePath(view.pointOf(place), radius * size))
          .join('')}
        strokeWidth={radius / 3}
        {...paint(color)}
      />
    ))
  })
}

/**
 * `places` on the `full` rink or its attacking `half`. Each is `{ x, y, kind }`, and may have a
 * `color`. `onPick` gets the place nearest to a tap, or nothing. A screen reader hears `summary`.
 */
export function Rink({ extent, places, summary, picked, onPick }) {
  const view = VIEWS[extent]
  const [, , length, breadth] = view.box
  const width = useRef(0)

  function pick({ nativeEvent: { locationX, locationY } }) {
    const within = { view, width: width.current, reach: TOUCH_TARGET / 2 }
    onPick(placeNear([locationX, locationY], places, within))
  }

  return (
    <View
      accessible
      role="img"
      aria-label={summary}
      testID="rink"
      style={[styles.rink, extent === 'half' && styles.half]}
      onLayout={({ nativeEvent }) => (width.current = nativeEvent.layout.width)}
      onStartShouldSetResponder={() => Boolean(onPick)}
      onResponderRelease={pick}
    >
      <View style={[styles.drawing, { aspectRatio: length / breadth }]}>
        <Svg width="100%" height="100%" viewBox={view.box.join(' ')} aria-hidden>
          <Ice view={view} />
          <Marks places={places} view={view} />
          {picked && (
            <Path
              d={circlePath(view.pointOf(picked), view.markRadius * 2.3)}
              fill="none"
              stroke={colors.rinkPickedRing}
              strokeWidth={view.markRadius / 2.5}
            />
          )}
        </Svg>
      </View>
    </View>
  )
}

/** What each kind of mark is, with how many of `places` are of it. */
export function RinkLegend({ extent, places }) {
  const hasLongShots = extent === 'half' && places.some(({ x }) => x < NEAR_EDGE_X)
  return (
    <View style={styles.legend} aria-hidden>
      {['goal', 'shot', 'miss'].map((kind) => (
        <View key={kind} style={styles.entry}>
          <View style={[styles.sample, styles[kind]]} />
          <Text style={styles.legendText}>
            {t(`rink.${kind}`, { count: places.filter((place) => place.kind === kind).length })}
          </Text>
        </View>
      ))}
      {hasLongShots && <Text style={[styles.legendText, styles.note]}>{t('rink.longShots')}</Text>}
    </View>
  )
}

const styles = StyleSheet.create({
  rink: { width: '100%', alignSelf: 'center' },
  half: { maxWidth: WIDEST_HALF },
  // A tap's position is then measured from the rink's corner, and not from a mark's.
  drawing: { pointerEvents: 'none' },
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: spacing.l,
    rowGap: spacing.xs,
  },
  entry: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  legendText: { fontSize: 13, lineHeight: 18, color: colors.mutedText },
  note: { width: '100%', textAlign: 'center', fontSize: 12 },
  sample: { width: 9, height: 9, borderRadius: 6 },
  goal: {
    width: 12,
    height: 12,
    borderWidth: 1,
    borderColor: colors.rinkGoalRim,
    backgroundColor: colors.goalMark,
  },
  shot: { backgroundColor: colors.shotMark },
  miss: { borderWidth: 1, borderColor: colors.missMark },
})
