import { compare, validate } from 'compare-versions'
import { useState } from 'react'
import { Linking, StyleSheet, View } from 'react-native'
import { Text, TouchableRipple } from 'react-native-paper'
import { useSelector } from 'react-redux'
import { installedVersion, reloadApp, storePageOf } from '../device'
import { t } from '../i18n'
import { selectMeta } from '../redux'
import { colors, COLUMN_WIDTH, spacing, TOUCH_TARGET } from '../theme'
import { Icon } from './Icon'
import { ThumbIconButton } from './ThumbButton'

const isNewer = (version) => validate(version) && compare(version, installedVersion(), '>')

/** It stays mounted with the tab bar, so a dismissal lasts exactly until the next launch. */
export function UpdateBanner() {
  const meta = useSelector(selectMeta)
  const [isDismissed, setDismissed] = useState(false)
  const [hasFailed, setFailed] = useState(false)
  if (isDismissed || !isNewer(meta?.latestVersion)) return null

  const storePage = storePageOf(meta.storeUrls)
  const openStore = () => Linking.openURL(storePage).catch(() => setFailed(true))
  const storeHint = hasFailed ? 'storeFailed' : 'openStore'
  const hintWithoutStore = reloadApp ? 'reload' : 'noStore'

  return (
    <View style={styles.banner} testID="update-banner">
      <View style={styles.column}>
        <TouchableRipple
          role={storePage ? 'link' : reloadApp && 'button'}
          onPress={storePage ? openStore : reloadApp}
          style={styles.message}
        >
          <>
            <Icon name="update" size={24} color={colors.updateBannerText} />
            <View style={styles.lines}>
              <Text variant="labelLarge" style={styles.text}>
                {t('update.available', { version: meta.latestVersion })}
              </Text>
              <Text variant="bodySmall" style={styles.text}>
                {t(`update.${storePage ? storeHint : hintWithoutStore}`)}
              </Text>
            </View>
          </>
        </TouchableRipple>
        <ThumbIconButton
          icon="close"
          iconColor={colors.updateBannerText}
          label={t('update.dismiss')}
          onPress={() => setDismissed(true)}
        />
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  banner: { alignItems: 'center', backgroundColor: colors.updateBannerBackground },
  column: { flexDirection: 'row', alignItems: 'center', width: '100%', maxWidth: COLUMN_WIDTH },
  message: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.m,
    minHeight: TOUCH_TARGET,
    paddingLeft: spacing.l,
    paddingVertical: spacing.xs,
  },
  lines: { flex: 1 },
  text: { color: colors.updateBannerText },
})
