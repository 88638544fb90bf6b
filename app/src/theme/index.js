import { DarkTheme } from '@react-navigation/native'
// By its own path: Paper's Babel plugin does not know this name, and would bundle all of Paper.
import { MD3DarkTheme } from 'react-native-paper/lib/module/styles/themes/v3/DarkTheme'
import { colors, roleColors } from './colors'

export { colors, heatColors } from './colors'
export * from './metrics'
export { teamKit } from './teamKits'
export { matchupColors, visibleColor } from './teamColors'

const { surface, surfaceVariant } = roleColors

export const theme = {
  ...MD3DarkTheme,
  colors: {
    ...MD3DarkTheme.colors,
    ...roleColors,
    ...colors,
    elevation: {
      ...MD3DarkTheme.colors.elevation,
      level1: surface,
      level2: surfaceVariant,
      level3: surfaceVariant,
      level4: surfaceVariant,
      level5: surfaceVariant,
    },
  },
}

export const navigationTheme = {
  ...DarkTheme,
  colors: {
    ...DarkTheme.colors,
    primary: colors.tabBarActive,
    background: colors.screenFill,
    card: colors.tabsFill,
    text: colors.text,
    border: colors.tabsFill,
  },
}
