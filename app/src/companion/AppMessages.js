import { StyleSheet, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { useDispatch, useSelector } from 'react-redux'
import { MessageBar } from '../components'
import { messagesDismissed, selectMessage } from '../redux'
import { COLUMN_WIDTH } from '../theme'

const ABOVE_TAB_BAR = 56

/** Shows what `messagePosted` says, over every screen. */
export function AppMessages() {
  const dispatch = useDispatch()
  const message = useSelector(selectMessage)
  const { bottom } = useSafeAreaInsets()
  if (!message) return null
  return (
    <View testID="app-message" style={[styles.layer, { bottom: bottom + ABOVE_TAB_BAR }]}>
      <View style={styles.column}>
        <MessageBar message={message} onDismiss={() => dispatch(messagesDismissed())} />
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  layer: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  column: { flex: 1, width: '100%', maxWidth: COLUMN_WIDTH },
})
