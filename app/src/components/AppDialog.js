import Color from 'color'
import { StyleSheet } from 'react-native'
import { Dialog, Portal } from 'react-native-paper'
import { colors } from '../theme'

// Paper's own backdrop is lighter than this app's screens, and fogs them rather than dims them.
const DIMMED = { colors: { backdrop: Color(colors.screenFill).alpha(0.7).string() } }

/** Paper's dialog, over the whole app, and no wider than a phone's on a tablet. */
export function AppDialog({ title, onDismiss, children }) {
  return (
    <Portal>
      <Dialog visible onDismiss={onDismiss} theme={DIMMED} style={styles.dialog}>
        <Dialog.Title>{title}</Dialog.Title>
        {children}
      </Dialog>
    </Portal>
  )
}

const styles = StyleSheet.create({
  dialog: { alignSelf: 'center', width: '88%', maxWidth: 420, maxHeight: '80%' },
})
