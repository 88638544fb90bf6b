// A key changes every row in sight. So a row stands for a rank, and only what is inside it follows
// the search: the list's cell and the button are not drawn again.
import { createContext, useContext, useImperativeHandle, useRef } from 'react'
import { StyleSheet } from 'react-native'
import { useSelector } from 'react-redux'
import { PlayerName, RowButton, TeamEdge, useOpenPlayer } from '../../components'
import { playerInBrief } from '../../i18n/phrases'
import { selectTeam } from '../../redux'
import { spacing } from '../../theme'

export const MatchesContext = createContext([])

function Match({ rank, playerRef }) {
  const player = useContext(MatchesContext)[rank]
  const team = useSelector((state) => selectTeam(state, player?.teamId))
  useImperativeHandle(playerRef, () => player, [player])
  if (!player) return null
  return (
    <>
      <TeamEdge teamId={player.teamId} style={styles.edge} />
      <PlayerName
        testID={`player-${player.id}`}
        name={player.name}
        detail={playerInBrief(player, team)}
      />
    </>
  )
}

export function MatchRow({ rank }) {
  const openPlayer = useOpenPlayer()
  const player = useRef(null)
  return (
    <RowButton onPress={() => player.current && openPlayer(player.current.id)} style={styles.row}>
      <Match rank={rank} playerRef={player} />
    </RowButton>
  )
}

const styles = StyleSheet.create({
  row: { paddingLeft: 2 * spacing.l, paddingRight: spacing.l, paddingVertical: spacing.m },
  edge: { position: 'absolute', left: spacing.l, top: spacing.m, bottom: spacing.m },
})
