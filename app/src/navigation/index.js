import { NavigationContainer } from '@react-navigation/native'
import { createStackNavigator } from '@react-navigation/stack'
import { Platform } from 'react-native'
import { t } from '../i18n'
import {
  DelayScreen,
  GuideScreen,
  LineupScreen,
  PlayerDetailScreen,
  PreviewScreen,
  SettingsScreen,
  ShareMyPlayersScreen,
  ShareScreen,
  ShotsScreen,
  SummaryScreen,
} from '../screens'
import { navigationTheme } from '../theme'
import { guardedLayout } from './guardedLayout'
import { linking } from './linking'
import { SHEETS } from './sheets'
import { Tabs } from './Tabs'

const Stack = createStackNavigator()

const screenOptions = ({ route }) => ({
  headerShown: false,
  presentation: SHEETS.includes(route.name) ? 'modal' : undefined,
  // Without `flex`, a pushed screen grows with its content on the web and cannot scroll.
  cardStyle: { flex: 1 },
  // On the web a detached screen has no size, and its list would draw every row to fill it.
  ...Platform.select({ web: { detachPreviousScreen: false } }),
})

export function Navigation() {
  const pageTitle = (options) =>
    options?.title ? t('app.pageTitle', { screen: options.title }) : t('app.name')

  return (
    <NavigationContainer
      theme={navigationTheme}
      linking={linking}
      documentTitle={{ formatter: pageTitle }}
    >
      <Stack.Navigator screenOptions={screenOptions} screenLayout={guardedLayout}>
        <Stack.Screen name="Tabs" component={Tabs} />
        <Stack.Screen name="PlayerDetail" component={PlayerDetailScreen} />
        <Stack.Screen name="Guide" component={GuideScreen} />
        <Stack.Screen name="Settings" component={SettingsScreen} />
        <Stack.Screen name="Delay" component={DelayScreen} />
        <Stack.Screen name="Lineup" component={LineupScreen} />
        <Stack.Screen name="Preview" component={PreviewScreen} />
        <Stack.Screen name="Summary" component={SummaryScreen} />
        <Stack.Screen name="Shots" component={ShotsScreen} />
        <Stack.Screen name="Share" component={ShareScreen} />
        <Stack.Screen name="ShareMyPlayers" component={ShareMyPlayersScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  )
}
