import { useIsFocused } from '@react-navigation/native'
import { useDeferredValue, useEffect, useState } from 'react'
import { Platform, StyleSheet, View } from 'react-native'
import { Provider, useStore } from 'react-redux'
import { createPausableStore } from '../redux'

/**
 * A screen that is out of sight draws nothing, and catches up just after it is shown again. The
 * navigator's `freezeOnBlur` would catch up before, which makes the tap slow, and only on phones.
 */
export function Scene({ children }) {
  const isFocused = useIsFocused()
  const isAwake = useDeferredValue(isFocused)
  const appStore = useStore()
  const [store] = useState(() => createPausableStore(appStore))
  useEffect(() => (isAwake ? undefined : store.pause()), [isAwake, store])

  return (
    <View style={[styles.scene, !isFocused && styles.hidden]}>
      <Provider store={store}>{children}</Provider>
    </View>
  )
}

// A browser would style and paint the covered screens too, and let the Tab key into them.
const styles = StyleSheet.create({
  scene: { flex: 1, ...Platform.select({ web: { contain: 'strict' } }) },
  hidden: Platform.select({ web: { contentVisibility: 'hidden' }, default: {} }),
})
