import { StyleSheet } from 'react-native'
import { Button, IconButton } from 'react-native-paper'
import { TOUCH_TARGET } from '../theme'

// Paper's buttons are 40 px high, which is less than a thumb needs.

export function ThumbButton(props) {
  return <Button {...props} contentStyle={styles.button} />
}

export function ThumbIconButton({ label, ...props }) {
  return <IconButton {...props} accessibilityLabel={label} style={styles.icon} />
}

const styles = StyleSheet.create({
  button: { minHeight: TOUCH_TARGET },
  icon: { width: TOUCH_TARGET, height: TOUCH_TARGET, borderRadius: TOUCH_TARGET / 2, margin: 0 },
})
