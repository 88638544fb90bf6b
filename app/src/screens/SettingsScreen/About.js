import { Linking } from 'react-native'
import { List } from 'react-native-paper'
import { findBackend } from '../../api'
import { installedVersion } from '../../device'
import { t } from '../../i18n'
import { Item } from './Item'

export function About() {
  return (
    <List.Section title={t('settings.about')}>
      <Item icon="clipboard-list-outline" title={t('lineup.credit')} />
      <Item
        icon="scoreboard-outline"
        title={t('settings.leagueCredit')}
        description={t('settings.notAffiliated')}
      />
      <Item
        role="link"
        icon="shield-lock-outline"
        title={t('settings.privacy')}
        onPress={() => Linking.openURL(`${findBackend().url}/privacy`)}
      />
      <Item
        icon="information-outline"
        title={t('settings.version', { version: installedVersion() })}
      />
    </List.Section>
  )
}
