import { List } from 'react-native-paper'
import { installedVersion } from '../../device'
import { t } from '../../i18n'

const WRAP = { titleNumberOfLines: 0, descriptionNumberOfLines: 0 }

const icon = (name) =>
  function ItemIcon(props) {
    return <List.Icon {...props} icon={name} />
  }

export function About() {
  return (
    <List.Section title={t('settings.about')}>
      <List.Item {...WRAP} left={icon('clipboard-list-outline')} title={t('lineup.credit')} />
      <List.Item
        {...WRAP}
        left={icon('scoreboard-outline')}
        title={t('settings.leagueCredit')}
        description={t('settings.notAffiliated')}
      />
      <List.Item
        {...WRAP}
        left={icon('information-outline')}
        title={t('settings.version', { version: installedVersion() })}
      />
    </List.Section>
  )
}
