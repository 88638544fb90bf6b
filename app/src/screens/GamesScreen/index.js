import { useTranslation } from 'react-i18next'
import { Screen } from '../../components'

export default function GamesScreen() {
  const { t } = useTranslation()
  return <Screen title={t('games.title.unknown')} />
}
