import { StyleSheet, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { colors, COLUMN_WIDTH } from '../theme'
import { Header } from './Header'
import { StatusNotice } from './StatusNotice'
import { usePlacement } from './usePlacement'

/** Every screen's frame: the header, the status notice and a centred column that does not scroll. */
export function Screen({ title, action, children }) {
  const { left, right, bottom } = useSafeAreaInsets()
  const { isTab, ...placement } = usePlacement()
  // The tab bar keeps a tab clear of the home bar.
  const insets = { paddingLeft: left, paddingRight: right, paddingBottom: isTab ? 0 : bottom }

  return (
    <View style={styles.screen}>
      <Header title={title} action={action} isTab={isTab} {...placement} />
      <View style={[styles.column, insets]}>
        <StatusNotice />
        {children}
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.screenFill },
  column: { flex: 1, width: '100%', maxWidth: COLUMN_WIDTH, alignSelf: 'center' },
})
