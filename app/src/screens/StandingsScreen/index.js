import { useDeferredValue, useState } from 'react'
import { StyleSheet, Text } from 'react-native'
import { useSelector } from 'react-redux'
import { useResource } from '../../api'
import {
  EmptyState,
  Loaded,
  Notice,
  PillTabs,
  Screen,
  Section,
  Sections,
  Subheading,
} from '../../components'
import { t } from '../../i18n'
import { seasonYears } from '../../i18n/phrases'
import { selectSeason, selectServerNow, selectTeamsById } from '../../redux'
import { colors, spacing } from '../../theme'
import { formatMoment } from '../../time'
import { groupStandings, VIEWS } from './groups'
import { StandingsTable } from './StandingsTable'

/** The server reads them every 5 minutes, and so does the app. */
const OLD_AFTER_MS = 15 * 60_000
/** A tap waits for these alone, and the rest follow just after. */
const FIRST_ROWS = 8

function Age({ updatedAt }) {
  const isOld = useSelector(
    (state) => selectServerNow(state) - Date.parse(updatedAt) > OLD_AFTER_MS,
  )
  if (!updatedAt) return null
  const time = formatMoment(updatedAt)
  return isOld ? (
    <Notice testID="old-standings" icon="clock-alert-outline" text={t('standings.old', { time })} />
  ) : (
    <Text style={styles.age}>{t('standings.updatedAt', { time })}</Text>
  )
}

function titleOf(view, name) {
  if (name === null) return t('standings.otherTeams')
  return view === 'conference' ? t(`standings.conference.${name}`) : name
}

function Tables({ standings, view }) {
  const teamsById = useSelector(selectTeamsById)
  const season = useSelector(selectSeason)
  const isWhole = useDeferredValue(true, false)

  if (standings.length === 0) {
    return (
      <EmptyState
        icon="format-list-numbered"
        title={t('standings.none')}
        body={t('standings.noneHint')}
      />
    )
  }
  const groups = groupStandings(standings, teamsById, view)
  const shown = isWhole ? groups : [{ ...groups[0], rows: groups[0].rows.slice(0, FIRST_ROWS) }]
  return (
    <Sections>
      {season?.isOver && (
        <Subheading>{t('player.lastSeason', { years: seasonYears(season) })}</Subheading>
      )}
      {shown.map(({ name, rows }) => (
        <Section key={name} title={titleOf(view, name)} testID={`standings-${name}`}>
          <StandingsTable rows={rows} />
        </Section>
      ))}
    </Sections>
  )
}

export default function StandingsScreen() {
  // They carry their own time, which is truer than when this phone was sent them.
  const { data, failure, retry } = useResource('standings')
  const [view, setView] = useState(VIEWS[0])
  const options = VIEWS.map((value) => ({ value, label: t(`standings.view.${value}`) }))

  return (
    <Screen title={t('standings.title')}>
      <PillTabs options={options} value={view} onChange={setView} style={styles.tabs} />
      <Loaded resource={{ data, failure, retry }}>
        {({ standings, updatedAt }) => (
          <>
            <Age updatedAt={updatedAt} />
            <Tables key={view} standings={standings} view={view} />
          </>
        )}
      </Loaded>
    </Screen>
  )
}

const styles = StyleSheet.create({
  age: { fontSize: 12, textAlign: 'center', color: colors.mutedText },
  tabs: { paddingHorizontal: spacing.s },
})
