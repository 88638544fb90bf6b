import { useNavigation, useRoute } from '@react-navigation/native'
import { Platform, StyleSheet, useWindowDimensions, View } from 'react-native'
import { Appbar, Text } from 'react-native-paper'
import { useSelector } from 'react-redux'
import { t } from '../i18n'
import { selectSimulation } from '../redux'
import { colors, COLUMN_WIDTH, spacing } from '../theme'
import { DelayChip } from './DelayChip'
import { ThumbIconButton } from './ThumbButton'
import { useIsNarrow } from './useIsNarrow'

// The bar has a fixed height, as the platforms' own have.
const MAX_FONT_SCALE = 1.3

// On this width, the longest title only just fits at its own size.
const SMALL_PHONE = 320
const DOUBLE_TAP_MS = 400
let wentBackAt = -Infinity

/** The second half of a double tap would land on the Back of the screen below. */
function goBackOnce(navigation) {
  if (performance.now() - wentBackAt < DOUBLE_TAP_MS) return
  wentBackAt = performance.now()
  navigation.goBack()
}

function Action(props) {
  return <ThumbIconButton {...props} iconColor={colors.topBarInk} />
}

export function Header({ title, action, isTab, isSheet, isModal }) {
  const navigation = useNavigation()
  const route = useRoute()
  const simulation = useSelector(selectSimulation)
  const isCrowded = useIsNarrow() || Boolean(action)
  const roomToGrow = Math.max(1, useWindowDimensions().width / SMALL_PHONE)
  // `pop` returns to the screen if it is open already, rather than stacking a second one.
  const open = (screen) => () => navigation.navigate(screen, undefined, { pop: true })

  return (
    <View style={styles.bar}>
      <View style={styles.column}>
        <Appbar.Header
          style={styles.appbar}
          // A modal on iOS starts below the status bar.
          statusBarHeight={isModal && Platform.OS === 'ios' ? 0 : undefined}
        >
          {!isTab && (
            <Action
              icon={isSheet ? 'close' : 'arrow-left'}
              label={t(isSheet ? 'header.close' : 'header.back')}
              onPress={() => goBackOnce(navigation)}
            />
          )}
          <View style={[styles.titles, isTab && styles.tabTitles]}>
            <Text
              variant="titleLarge"
              role="heading"
              numberOfLines={1}
              maxFontSizeMultiplier={Math.min(MAX_FONT_SCALE, roomToGrow)}
            >
              {title}
            </Text>
            {simulation && (
              <Text
                variant="labelSmall"
                numberOfLines={1}
                maxFontSizeMultiplier={MAX_FONT_SCALE}
                style={styles.source}
              >
                {t(`source.${simulation}.${isCrowded ? 'short' : 'full'}`)}
              </Text>
            )}
          </View>
          {action}
          {route.name !== 'Delay' && (
            <DelayChip isStacked={isCrowded || !isTab} onPress={open('Delay')} />
          )}
          <Action icon="help-circle-outline" label={t('header.guide')} onPress={open('Guide')} />
          <Action icon="cog" label={t('header.settings')} onPress={open('Settings')} />
        </Appbar.Header>
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  bar: { backgroundColor: colors.topBarFill },
  column: { width: '100%', maxWidth: COLUMN_WIDTH, alignSelf: 'center' },
  appbar: { backgroundColor: colors.topBarFill },
  titles: { flex: 1, marginLeft: spacing.xs },
  tabTitles: { marginLeft: spacing.m },
  source: { color: colors.sourceLabelText },
})
