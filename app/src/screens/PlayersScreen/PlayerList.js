import { memo, useEffect, useMemo, useRef } from 'react'
import { Keyboard } from 'react-native'
import { useSelector } from 'react-redux'
import { EmptyState, GradualList, ThumbButton, useAfterFrame } from '../../components'
import { t } from '../../i18n'
import { selectTeam, selectTeams } from '../../redux'
import { MatchesProvider, MatchHeadings, MatchRow } from './MatchRow'
import { indexPlayers, searchPlayers } from './playerSearch'

/** More rows than a phone shows. */
const SCREENFUL = 16

const renderRow = ({ item }) => <MatchRow rank={item} />

/** The list takes its new length just after the key is answered, unless it would show empty rows. */
function useRanks(count) {
  const lateCount = useAfterFrame(count)
  const length = count < SCREENFUL ? Math.min(count, lateCount) : lateCount
  return useMemo(() => [...Array(length).keys()], [length])
}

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

export const PlayerList = memo(function PlayerList({
  players,
  query,
  teamId,
  order,
  onTeamChange,
}) {
  const list = useRef(null)
  const teams = useSelector(selectTeams)
  // The tab opens without waiting for a thousand names to be folded.
  const indexed = useAfterFrame(players, players.slice(0, SCREENFUL))
  const index = useMemo(() => indexPlayers(indexed, teams), [indexed, teams])
  const matches = useMemo(
    () => searchPlayers(index, { query, teamId, order }),
    [index, query, teamId, order],
  )
  const ranks = useRanks(matches.length)
  const noMatch = useMemo(
    () => <NoMatch teamId={teamId} onTeamChange={onTeamChange} />,
    [teamId, onTeamChange],
  )

  useEffect(() => {
    // Scrolling makes a browser lay the page out, even when there is nowhere to go.
    if (list.current?.getAbsoluteLastScrollOffset() > 0) {
      list.current.scrollToOffset({ offset: 0, animated: false })
    }
  }, [query, teamId, order])

  if (players.length === 0) {
    return (
      <EmptyState icon="account-search" title={t('players.none')} body={t('players.noneHint')} />
    )
  }
  return (
    <MatchesProvider matches={matches}>
      {matches.length > 0 && <MatchHeadings />}
      <GradualList
        ref={list}
        data={ranks}
        renderItem={renderRow}
        keyboardShouldPersistTaps="handled"
        // On the web, keyboardDismissMode would also blur the field when a key scrolls the list.
        onScrollBeginDrag={Keyboard.dismiss}
        ListEmptyComponent={noMatch}
      />
    </MatchesProvider>
  )
})
