import { Pressable, StyleSheet } from 'react-native'
import { Button } from 'react-native-paper'
import { colors, pressedStyle, TOUCH_TARGET } from '../theme'
import { Icon } from './Icon'

/** Paper's buttons are 40 px high, which is less than a thumb needs. */
export function ThumbButton(props) {
  return <Button {...props} contentStyle={styles.button} />
}

/** Lighter than Paper's, since every header has three and each new screen waits for them. */
export function ThumbIconButton({
  icon,
  label,
  size = 24,
  iconColor = colors.mutedText,
  style,
  ...props
}) {
  return (
    <Pressable
      role="button"
      aria-label={label}
      style={({ pressed }) => [
        styles.icon,
        style,
        props.disabled && styles.disabled,
        pressed && pressedStyle,
      ]}
      {...props}
    >
      <Icon name={icon} size={size} color={iconColor} />
    </Pressable>
  )
}

const styles = StyleSheet.create({
  button: { minHeight: TOUCH_TARGET },
  icon: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
  },
  disabled: { opacity: 0.38 },
})
