import { isInProgress, leaderKey } from '@hockey/rules'
import { useSelector } from 'react-redux'
import { useResource } from '../../api'
import { EmptyState, Loaded, RowList, Screen } from '../../components'
import { t } from '../../i18n'
import { selectTodayGames } from '../../redux'
import { LeaderHeadings, LeaderRow } from './LeaderRow'

// The list draws a cell again when its item changes and not when it moves, so rank is in the item.
const ranked = (leaders) => leaders.map((line, index) => ({ line, rank: index + 1 }))
const renderRow = ({ item }) => <LeaderRow {...item} />
const keyOf = ({ line }) => leaderKey(line)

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
      <RowList data={ranked(leaders)} renderItem={renderRow} keyExtractor={keyOf} />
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
