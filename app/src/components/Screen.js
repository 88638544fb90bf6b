import { useNavigation } from '@react-navigation/native'
import { StyleSheet, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { colors, COLUMN_WIDTH } from '../theme'
import { Header } from './Header'
import { StatusNotice } from './StatusNotice'

/** Every screen's frame: the header, the status notice and a centred column that does not scroll. */
export function Screen({ title, isSheet = false, children }) {
  const { left, right, bottom } = useSafeAreaInsets()
  // The tab bar keeps a tab clear of the home bar.
  const isTab = useNavigation().getState().type === 'tab'
  const insets = { paddingLeft: left, paddingRight: right, paddingBottom: isTab ? 0 : bottom }

  return (
    <View style={styles.screen}>
      <Header title={title} isSheet={isSheet} isTab={isTab} />
      <View style={[styles.column, insets]}>
        <StatusNotice />
        {children}
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.screenBackground },
  column: { flex: 1, width: '100%', maxWidth: COLUMN_WIDTH, alignSelf: 'center' },
})
