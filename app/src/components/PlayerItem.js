import { StyleSheet, Text, View } from 'react-native'
import { spoken } from '../i18n/phrases'
import { colors, spacing, tabular } from '../theme'
import { PlayerLink } from './PlayerLink'
import { TeamEdge } from './TeamEdge'

export function PlayerName({ name, detail, testID }) {
  return (
    <>
      <Text testID={testID} numberOfLines={2} style={styles.name}>
        {name}
      </Text>
      {detail && <Text style={styles.detail}>{detail}</Text>}
    </>
  )
}

/**
 * A player in a plain list: his name, an optional `detail` under it and `figure` beside it.
 * Without a `playerId` there is nobody to open.
 */
export function PlayerItem({ playerId, teamId, name, detail, figure }) {
  const label = spoken(name, detail, figure)
  const content = (
    <>
      <TeamEdge teamId={teamId} />
      <View style={styles.names}>
        <PlayerName name={name} detail={detail} />
      </View>
      {figure && <Text style={styles.figure}>{figure}</Text>}
    </>
  )
  return playerId ? (
    <PlayerLink playerId={playerId} label={label} style={styles.item}>
      {content}
    </PlayerLink>
  ) : (
    <View accessible role="group" aria-label={label} style={styles.item}>
      {content}
    </View>
  )
}

const styles = StyleSheet.create({
  item: { flexDirection: 'row', alignItems: 'center', gap: spacing.m, padding: spacing.xs },
  names: { flex: 1 },
  name: { fontSize: 16, lineHeight: 22, color: colors.text },
  detail: { fontSize: 13, lineHeight: 18, color: colors.mutedText },
  figure: { ...tabular, fontSize: 14, fontWeight: '500', color: colors.text },
})
