import { StatusBar } from 'expo-status-bar'
import { GestureHandlerRootView } from 'react-native-gesture-handler'
import { PaperProvider } from 'react-native-paper'
import { SafeAreaProvider } from 'react-native-safe-area-context'
import { BackendProvider } from './src/BackendProvider'
import './src/i18n'
import { Navigation } from './src/navigation'
import { colors, theme } from './src/theme'

export default function App() {
  return (
    <GestureHandlerRootView style={{ flex: 1, backgroundColor: colors.screenBackground }}>
      <SafeAreaProvider>
        <StatusBar style="light" />
        <BackendProvider>
          <PaperProvider theme={theme}>
            <Navigation />
          </PaperProvider>
        </BackendProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  )
}
