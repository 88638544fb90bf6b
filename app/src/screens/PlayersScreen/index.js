import { useState } from 'react'
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native'
import { Searchbar } from 'react-native-paper'
import { useResource } from '../../api'
import { Icon, Loaded, Screen } from '../../components'
import { t } from '../../i18n'
import { colors, spacing } from '../../theme'
import { PlayerList } from './PlayerList'
import { TeamFilter } from './TeamFilter'

// Paper's own glyphs are images without a name to a screen reader.
const searchIcon = (props) => <Icon name="magnify" size={props.size} color={props.color} />
const clearIcon = (props) => <Icon name="close" size={props.size} color={props.color} />

function PlayerFinder() {
  const resource = useResource('players')
  const [query, setQuery] = useState('')
  const [teamId, setTeamId] = useState(null)

  return (
    <>
      <View style={styles.controls}>
        <Searchbar
          value={query}
          onChangeText={setQuery}
          placeholder={t('players.search')}
          placeholderTextColor={colors.mutedText}
          role="searchbox"
          aria-label={t('players.search')}
          searchAccessibilityLabel={t('players.search')}
          clearAccessibilityLabel={t('players.clearSearch')}
          icon={searchIcon}
          clearIcon={clearIcon}
          autoCorrect={false}
          style={styles.search}
          inputStyle={styles.input}
        />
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
  search: { backgroundColor: colors.chipBackground },
  input: { minWidth: 0 },
})
