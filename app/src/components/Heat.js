import { heatRank } from '@hockey/rules'
import { LinearGradient } from 'expo-linear-gradient'
import { StyleSheet, Text, View } from 'react-native'
import Svg, { Path } from 'react-native-svg'
import { t } from '../i18n'
import { colors, heatColors, radius, spacing } from '../theme'

const FLAME = { width: 10, height: 12 }
const GRADIENT = { start: { x: 0, y: 0.5 }, end: { x: 1, y: 0.5 } }

const flamePath = (index) =>
  `M${index * FLAME.width + 5.4} 0c.2 2.6 3.6 4 3.6 7.5a4.5 4.5 0 0 1-2.9 4.3` +
  'c1-1.6-.3-3.1-1.5-4.5c-1.3 1.3-2.6 2.9-1.6 4.5A4.5 4.5 0 0 1 ' +
  `${index * FLAME.width} 7.5c0-1.4.6-2.6 1.5-3.5c.1.9.5 1.5 1 1.8c-.3-2.3.8-4.7 2.9-5.8z`

/** One to three flames, or nothing without heat. */
export function Flames({ heat, size = FLAME.height }) {
  const count = heatRank(heat)
  if (count === 0) return null
  const width = count * FLAME.width
  return (
    <Svg
      width={(width * size) / FLAME.height}
      height={size}
      viewBox={`0 0 ${width} ${FLAME.height}`}
      aria-hidden
    >
      <Path
        d={Array.from({ length: count }, (_, index) => flamePath(index)).join('')}
        fill={heatColors[heat].color}
      />
    </Svg>
  )
}

/** The flames and the word, so that heat never rests on colour alone. */
export function HeatLabel({ heat, size = FLAME.height, ...textProps }) {
  if (!heatColors[heat]) return null
  return (
    <View style={styles.label}>
      <Flames heat={heat} size={size} />
      <Text
        numberOfLines={1}
        {...textProps}
        style={[styles.word, { color: heatColors[heat].color, fontSize: size }]}
      >
        {t(`heat.${heat}`)}
      </Text>
    </View>
  )
}

/** For a view that is its own `HeatFrame`, with a `HeatGlow` as its first child. */
export const heatFrameStyle = (heat) => [
  styles.frame,
  heatColors[heat] && { borderColor: heatColors[heat].border },
]

export function HeatGlow({ heat }) {
  if (!heatColors[heat]) return null
  return (
    <LinearGradient
      colors={heatColors[heat].gradient}
      {...GRADIENT}
      style={[StyleSheet.absoluteFill, styles.gradient]}
    />
  )
}

/** A rounded box with its heat's border and gradient, and the same size without heat. */
export function HeatFrame({ heat, style, children, ...props }) {
  return (
    <View style={[heatFrameStyle(heat), style]} {...props}>
      <HeatGlow heat={heat} />
      {children}
    </View>
  )
}

const styles = StyleSheet.create({
  label: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs / 2, flexShrink: 1 },
  // On the web it would otherwise cover any SVG in the frame.
  gradient: { zIndex: -1 },
  word: { fontWeight: '500', flexShrink: 1 },
  frame: {
    borderWidth: 1,
    borderColor: colors.clear,
    borderRadius: radius.row,
    overflow: 'hidden',
  },
})
