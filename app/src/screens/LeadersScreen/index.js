import { useState } from 'react'
import { StyleSheet } from 'react-native'
import { useSelector } from 'react-redux'
import { useFailure } from '../../api'
import { Loaded, PillTabs, Screen } from '../../components'
import { t } from '../../i18n'
import { selectToday } from '../../redux'
import { spacing } from '../../theme'
import { addDays } from '../../time'
import { DayLeaders, LiveLeaders } from './ShotLeaders'
import { Upcoming } from './Upcoming'

const LISTS = ['live', 'upcoming', 'today', 'yesterday']
const FIRST_TARGET = 3

function Lists({ today }) {
  const [list, setList] = useState('live')
  const [target, setTarget] = useState(FIRST_TARGET)
  const options = LISTS.map((value) => ({ value, label: t(`leaders.list.${value}`) }))
  return (
    <>
      <PillTabs
        options={options}
        value={list}
        onChange={setList}
        label={t('leaders.lists')}
        style={styles.tabs}
      />
      {list === 'live' && <LiveLeaders date={today} />}
      {list === 'upcoming' && <Upcoming date={today} target={target} onTargetChange={setTarget} />}
      {list === 'today' && <DayLeaders date={today} noGames="noneStarted" />}
      {list === 'yesterday' && <DayLeaders date={addDays(today, -1)} noGames="nonePlayed" />}
    </>
  )
}

export default function LeadersScreen() {
  const resource = { data: useSelector(selectToday) ?? undefined, ...useFailure('meta') }
  return (
    <Screen title={t('leaders.title')}>
      <Loaded resource={resource}>{(today) => <Lists today={today} />}</Loaded>
    </Screen>
  )
}

const styles = StyleSheet.create({
  tabs: { paddingHorizontal: spacing.s },
})
