import { StyleSheet, View } from 'react-native'
import { Text } from 'react-native-paper'
import { spoken } from '../i18n/phrases'
import { colors, spacing, tabular } from '../theme'
import { PlayerLink } from './PlayerLink'
import { TeamEdge } from './TeamEdge'

/** A player in a plain list: his name, an optional `detail` under it and `figure` beside it. */
export function PlayerItem({ playerId, teamId, name, detail, figure, testID }) {
  return (
    <PlayerLink
      playerId={playerId}
      label={spoken(name, detail, figure)}
      style={styles.item}
      testID={testID}
    >
      <TeamEdge teamId={teamId} />
      <View style={styles.names}>
        <Text variant="bodyLarge" numberOfLines={2}>
          {name}
        </Text>
        {detail && (
          <Text variant="bodySmall" style={styles.detail}>
            {detail}
          </Text>
        )}
      </View>
      {figure && (
        <Text variant="labelLarge" style={tabular}>
          {figure}
        </Text>
      )}
    </PlayerLink>
  )
}

const styles = StyleSheet.create({
  item: { flexDirection: 'row', alignItems: 'center', gap: spacing.m, padding: spacing.xs },
  names: { flex: 1 },
  detail: { color: colors.mutedText },
})
