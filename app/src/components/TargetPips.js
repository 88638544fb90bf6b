import { View } from 'react-native'
import { colors } from '../theme'

const PIPS_ON_A_LINE = 5
const GAP_SHARE = 0.3

/** A pip for each shot of a target, filled as he takes them. Past five they take two lines. */
export function TargetPips({ target, sog, size }) {
  const gap = size * GAP_SHARE
  const fill = sog >= target ? colors.targetReached : colors.targetChasing
  const pip = { width: size, height: size, borderRadius: size / 2 }
  const taken = { ...pip, backgroundColor: fill }
  const open = { ...pip, borderWidth: size / 8, borderColor: colors.targetOpenPip }
  const across = target > PIPS_ON_A_LINE ? Math.ceil(target / 2) : target

  return (
    <View style={{ flexDirection: 'row', flexWrap: 'wrap', gap, width: across * (size + gap) }}>
      {Array.from({ length: target }, (_, index) => (
        <View key={index} style={index < sog ? taken : open} />
      ))}
    </View>
  )
}
