import { isInProgress, leaderKey } from '@hockey/rules'
import { useSelector } from 'react-redux'
import { useResource } from '../../api'
import { EmptyState, Loaded, RowList, Screen } from '../../components'
import { t } from '../../i18n'
import { selectTodayGames } from '../../redux'
import { LeaderHeadings, LeaderRow } from './LeaderRow'

const renderRow = ({ item, index }) => <LeaderRow line={item} rank={index + 1} />

function NoLeaders() {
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
      <RowList data={leaders} renderItem={renderRow} keyExtractor={leaderKey} />
    </>
  )
}

export default function LeadersScreen() {
  const resource = useResource('leaders')
  return (
    <Screen title={t('leaders.title')}>
      <Loaded resource={resource}>{(leaders) => <Ranking leaders={leaders} />}</Loaded>
    </Screen>
  )
}
