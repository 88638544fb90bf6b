import { isInProgress } from '@hockey/rules'
import { FlashList } from '@shopify/flash-list'
import { useTranslation } from 'react-i18next'
import { useSelector } from 'react-redux'
import { useResource } from '../../api'
import { EmptyState, Loaded, Screen } from '../../components'
import { selectTodayGames } from '../../redux'
import { LeaderHeadings, LeaderRow } from './LeaderRow'

// A new leader must push into view, not above a list that holds on to the old one.
const NO_ANCHOR = { disabled: true }

const renderRow = ({ item, index }) => <LeaderRow line={item} rank={index + 1} />
const keyOf = (line) => `${line.gameId}-${line.playerId}`

function NoLeaders() {
  const { t } = useTranslation()
  const isGameOn = useSelector((state) => selectTodayGames(state).some(isInProgress))
  const reason = isGameOn ? 'noShots' : 'noGames'
  return (
    <EmptyState icon="podium" title={t(`leaders.${reason}`)} body={t(`leaders.${reason}Hint`)} />
  )
}

function Ranking({ leaders }) {
  if (leaders.length === 0) return <NoLeaders />
  return (
    <>
      <LeaderHeadings />
      <FlashList
        data={leaders}
        renderItem={renderRow}
        keyExtractor={keyOf}
        maintainVisibleContentPosition={NO_ANCHOR}
      />
    </>
  )
}

export default function LeadersScreen() {
  const { t } = useTranslation()
  const resource = useResource('leaders')
  return (
    <Screen title={t('leaders.title')}>
      <Loaded resource={resource}>{(leaders) => <Ranking leaders={leaders} />}</Loaded>
    </Screen>
  )
}
