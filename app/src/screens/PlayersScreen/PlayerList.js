import { memo, useEffect, useMemo, useRef } from 'react'
import { StyleSheet } from 'react-native'
import { useSelector } from 'react-redux'
import { EmptyState, PlayerItem, RowList, ThumbButton } from '../../components'
import { t } from '../../i18n'
import { playerInBrief } from '../../i18n/phrases'
import { selectTeam } from '../../redux'
import { spacing } from '../../theme'
import { indexPlayers, searchPlayers } from './playerSearch'

const Row = memo(function Row({ player }) {
  const team = useSelector((state) => selectTeam(state, player.teamId))
  return (
    <PlayerItem
      testID={`player-${player.id}`}
      playerId={player.id}
      teamId={player.teamId}
      name={player.name}
      style={styles.row}
      detail={playerInBrief(player, team)}
    />
  )
})

const renderRow = ({ item }) => <Row player={item} />

function NoMatch({ teamId, onTeamChange }) {
  const team = useSelector((state) => selectTeam(state, teamId))
  const hint = team ? t('players.noMatchOnTeamHint', { team: team.name }) : t('players.noMatchHint')
  return (
    <EmptyState icon="account-search" title={t('players.noMatch')} body={hint}>
      {team && (
        <ThumbButton onPress={() => onTeamChange(null)}>{t('players.searchAllTeams')}</ThumbButton>
      )}
    </EmptyState>
  )
}

export const PlayerList = memo(function PlayerList({ players, query, teamId, onTeamChange }) {
  const list = useRef(null)
  const index = useMemo(() => indexPlayers(players), [players])
  const matches = useMemo(() => searchPlayers(index, { query, teamId }), [index, query, teamId])

  useEffect(() => {
    list.current?.scrollToOffset({ offset: 0, animated: false })
  }, [query, teamId])

  if (players.length === 0) {
    return (
      <EmptyState icon="account-search" title={t('players.none')} body={t('players.noneHint')} />
    )
  }
  // Without keys, each cell stays where it is and only its text changes.
  return (
    <RowList
      ref={list}
      data={matches}
      renderItem={renderRow}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      ListEmptyComponent={<NoMatch teamId={teamId} onTeamChange={onTeamChange} />}
    />
  )
})

const styles = StyleSheet.create({
  row: { paddingHorizontal: spacing.l, paddingVertical: spacing.m },
})
