import { StatusBar } from 'expo-status-bar'
import { useEffect } from 'react'
import { GestureHandlerRootView } from 'react-native-gesture-handler'
import { PaperProvider } from 'react-native-paper'
import { SafeAreaProvider } from 'react-native-safe-area-context'
import { BackendProvider } from './src/BackendProvider'
import { Companion } from './src/companion'
import { Icon, OfflineAnnouncement } from './src/components'
import { localPushGateway } from './src/device'
import { Navigation } from './src/navigation'
import { colors, theme } from './src/theme'

// Paper's own icons reach a browser's screen reader as images without a name.
const PAPER_SETTINGS = {
  icon: ({ name, size, color }) => <Icon name={name} size={size} color={color} />,
}

export default function App() {
  useEffect(() => {
    localPushGateway.register()
  }, [])

  return (
    <GestureHandlerRootView style={{ flex: 1, backgroundColor: colors.screenFill }}>
      <SafeAreaProvider>
        <StatusBar style="light" />
        <BackendProvider>
          <PaperProvider theme={theme} settings={PAPER_SETTINGS}>
            <Navigation />
            <OfflineAnnouncement />
            <Companion />
          </PaperProvider>
        </BackendProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  )
}
