import { FlashList } from '@shopify/flash-list'
import { memo, useEffect, useMemo, useRef } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { useSelector } from 'react-redux'
import { EmptyState } from '../../components'
import { PlayerItem } from '../../components/PlayerItem'
import { ThumbButton } from '../../components/ThumbButton'
import { playerInBrief } from '../../i18n/screenPhrases'
import { selectTeam } from '../../redux'
import { spacing } from '../../theme'
import { indexPlayers, searchPlayers } from './playerSearch'

// A new search starts from the top, rather than holding on to a row of the last one.
const NO_ANCHOR = { disabled: true }

/** About one row beyond the screen: a key draws every mounted row again. */
const DRAW_DISTANCE = 60

const Row = memo(function Row({ player }) {
  const { t } = useTranslation()
  const team = useSelector((state) => selectTeam(state, player.teamId))
  return (
    <PlayerItem
      testID={`player-${player.id}`}
      playerId={player.id}
      teamId={player.teamId}
      name={player.name}
      style={styles.row}
      detail={playerInBrief(t, player, team)}
    />
  )
})

const renderRow = ({ item }) => <Row player={item} />
const keyOf = (player) => player.id

function NoMatch({ teamId, onTeamChange }) {
  const { t } = useTranslation()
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
  const { t } = useTranslation()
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
  return (
    <FlashList
      ref={list}
      data={matches}
      renderItem={renderRow}
      keyExtractor={keyOf}
      drawDistance={DRAW_DISTANCE}
      maintainVisibleContentPosition={NO_ANCHOR}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      ListEmptyComponent={<NoMatch teamId={teamId} onTeamChange={onTeamChange} />}
    />
  )
})

const styles = StyleSheet.create({
  row: { paddingHorizontal: spacing.l, paddingVertical: spacing.m },
})
