import { BottomTabBar, createBottomTabNavigator } from '@react-navigation/bottom-tabs'
import { Platform, useWindowDimensions } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { useReadAhead } from '../api'
import { Icon, UpdateBanner } from '../components'
import { t } from '../i18n'
import { GamesScreen, LeadersScreen, PlayersScreen, StandingsScreen } from '../screens'
import { colors, theme } from '../theme'
import { guardedLayout } from './guardedLayout'

const Tab = createBottomTabNavigator()

const TABS = [
  { name: 'Games', icon: 'hockey-sticks', component: GamesScreen },
  { name: 'Leaders', icon: 'podium', component: LeadersScreen },
  { name: 'Players', icon: 'account-search', component: PlayersScreen },
  { name: 'Standings', icon: 'format-list-numbered', component: StandingsScreen },
]
const TAB_RESOURCES = ['leaders', 'players', 'standings']

const LABEL_SIZE = 11
// Beyond this, "Standings" no longer fits a quarter of a small phone.
const MAX_LABEL_SCALE = 1.2

const SCREEN_OPTIONS = {
  headerShown: false,
  tabBarActiveTintColor: colors.tabBarActive,
  tabBarInactiveTintColor: colors.tabBarInactive,
  tabBarHideOnKeyboard: true,
  tabBarLabelPosition: 'below-icon',
  tabBarAllowFontScaling: false,
}

// At the default height, the web cuts the labels' descenders.
const WEB_HEIGHT = 56

const renderTabBar = (props) => (
  <>
    <UpdateBanner />
    <BottomTabBar {...props} />
  </>
)

export function Tabs() {
  useReadAhead(TAB_RESOURCES)
  const { fontScale } = useWindowDimensions()
  const { bottom } = useSafeAreaInsets()
  const tabBarStyle = Platform.select({ web: { height: WEB_HEIGHT + bottom } })
  const tabBarLabelStyle = {
    fontSize: LABEL_SIZE * Math.min(fontScale, MAX_LABEL_SCALE),
    fontFamily: theme.fonts.labelSmall.fontFamily,
  }
  return (
    <Tab.Navigator
      screenOptions={{ ...SCREEN_OPTIONS, tabBarStyle, tabBarLabelStyle }}
      tabBar={renderTabBar}
      screenLayout={guardedLayout}
    >
      {TABS.map(({ name, icon, component }) => (
        <Tab.Screen
          key={name}
          name={name}
          component={component}
          options={{
            title: t(`tabs.${name}`),
            tabBarIcon: ({ color, size }) => <Icon name={icon} color={color} size={size} />,
          }}
        />
      ))}
    </Tab.Navigator>
  )
}
