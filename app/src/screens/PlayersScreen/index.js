import { useState } from 'react'
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native'
import { useResource } from '../../api'
import { Loaded, Screen } from '../../components'
import { t } from '../../i18n'
import { spacing } from '../../theme'
import { PlayerList } from './PlayerList'
import { SearchField } from './SearchField'
import { TeamFilter } from './TeamFilter'

function PlayerFinder() {
  const resource = useResource('players')
  const [query, setQuery] = useState('')
  const [teamId, setTeamId] = useState(null)

  return (
    <>
      <View style={styles.controls}>
        <SearchField value={query} onChange={setQuery} />
        <TeamFilter teamId={teamId} onChange={setTeamId} />
      </View>
      <Loaded resource={resource}>
        {(players) => (
          <PlayerList players={players} query={query} teamId={teamId} onTeamChange={setTeamId} />
        )}
      </Loaded>
    </>
  )
}

export default function PlayersScreen() {
  return (
    // Neither iOS nor edge-to-edge Android shrinks the window for the keyboard. This view measures
    // itself from its parent's top, so it stays outside the header.
    <KeyboardAvoidingView behavior="padding" style={styles.screen} testID="players-screen">
      <Screen title={t('players.title')}>
        <PlayerFinder />
      </Screen>
    </KeyboardAvoidingView>
  )
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  controls: { padding: spacing.s, gap: spacing.xs, paddingBottom: 0 },
})
