import { StyleSheet } from 'react-native'
import { Snackbar } from 'react-native-paper'
import { useAnnouncement } from './useAnnouncement'

/** Reports how an action went, at the foot of its parent, for as long as there is a `message`. */
export function MessageBar({ message, onDismiss }) {
  useAnnouncement(message)
  if (!message) return null
  return (
    <Snackbar
      key={message}
      visible
      pointerEvents="none"
      onDismiss={onDismiss}
      wrapperStyle={styles.bar}
    >
      {message}
    </Snackbar>
  )
}

const styles = StyleSheet.create({
  // The screen is already clear of the home bar.
  bar: { paddingBottom: 0 },
})
