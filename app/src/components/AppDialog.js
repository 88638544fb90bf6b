import { StyleSheet } from 'react-native'
import { Dialog, Portal } from 'react-native-paper'

/** Paper's dialog, over the whole app, and no wider than a phone's on a tablet. */
export function AppDialog({ title, onDismiss, children }) {
  return (
    <Portal>
      <Dialog visible onDismiss={onDismiss} style={styles.dialog}>
        <Dialog.Title>{title}</Dialog.Title>
        {children}
      </Dialog>
    </Portal>
  )
}

const styles = StyleSheet.create({
  dialog: { alignSelf: 'center', width: '88%', maxWidth: 420, maxHeight: '80%' },
})
