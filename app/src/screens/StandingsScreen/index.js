import { useState } from 'react'
import { StyleSheet } from 'react-native'
import { SegmentedButtons } from 'react-native-paper'
import { useSelector } from 'react-redux'
import { useResource } from '../../api'
import { EmptyState, Loaded, Screen, Section, Sections, Subheading } from '../../components'
import { t } from '../../i18n'
import { seasonYears } from '../../i18n/phrases'
import { selectSeason, selectTeamsById } from '../../redux'
import { spacing } from '../../theme'
import { groupStandings, VIEWS } from './groups'
import { StandingsTable } from './StandingsTable'

function titleOf(view, name) {
  if (name === null) return t('standings.otherTeams')
  return view === 'conference' ? t(`standings.conference.${name}`) : name
}

function Tables({ standings, view }) {
  const teamsById = useSelector(selectTeamsById)
  const season = useSelector(selectSeason)

  if (standings.length === 0) {
    return (
      <EmptyState
        icon="format-list-numbered"
        title={t('standings.none')}
        body={t('standings.noneHint')}
      />
    )
  }
  return (
    <Sections>
      {season?.isOver && (
        <Subheading>{t('player.lastSeason', { years: seasonYears(season) })}</Subheading>
      )}
      {groupStandings(standings, teamsById, view).map(({ name, rows }) => (
        <Section key={name} title={titleOf(view, name)} testID={`standings-${name}`}>
          <StandingsTable rows={rows} />
        </Section>
      ))}
    </Sections>
  )
}

export default function StandingsScreen() {
  const resource = useResource('standings')
  const [view, setView] = useState(VIEWS[0])
  const buttons = VIEWS.map((value) => ({
    value,
    label: t(`standings.view.${value}`),
    labelStyle: styles.toggleLabel,
  }))

  return (
    <Screen title={t('standings.title')}>
      <SegmentedButtons
        value={view}
        onValueChange={setView}
        buttons={buttons}
        style={styles.toggle}
      />
      <Loaded resource={resource}>
        {({ standings }) => <Tables standings={standings} view={view} />}
      </Loaded>
    </Screen>
  )
}

const styles = StyleSheet.create({
  toggle: { margin: spacing.s, marginBottom: 0 },
  // Paper has no height setting for these, and its own is less than a thumb needs.
  toggleLabel: { marginVertical: 5 },
})
