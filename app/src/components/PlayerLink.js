import { useNavigation } from '@react-navigation/native'
import { Pressable, StyleSheet } from 'react-native'
import { colors, radius, TOUCH_TARGET } from '../theme'

/** Anything that opens Player detail when tapped. `label` is what a screen reader hears. */
export function PlayerLink({ playerId, label, style, testID, children }) {
  const navigation = useNavigation()
  return (
    <Pressable
      role="button"
      aria-label={label}
      testID={testID}
      onPress={() => navigation.navigate('PlayerDetail', { playerId })}
      style={({ pressed }) => [styles.link, style, pressed && styles.pressed]}
    >
      {children}
    </Pressable>
  )
}

const styles = StyleSheet.create({
  link: { minHeight: TOUCH_TARGET, borderRadius: radius.row },
  pressed: { backgroundColor: colors.pressedBackground, opacity: 0.8 },
})
