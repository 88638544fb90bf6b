import { StyleSheet, Text, useWindowDimensions, View } from 'react-native'
import { FollowButton, HeatFrame, PlayerLink } from '../../components'
import { t } from '../../i18n'
import { spoken } from '../../i18n/phrases'
import { colors, spacing, tabular } from '../../theme'

const RANK_WIDTH = 22

/** What every row of Leaders has: his rank, the way to his page, and the star that follows him. */
export function RankedRow({ line, rank, label, testID, names, children }) {
  const { fontScale } = useWindowDimensions()
  const { playerId, name, firstTarget, heat } = line
  return (
    <HeatFrame heat={heat} style={styles.frame}>
      <PlayerLink
        playerId={playerId}
        label={spoken(t('leaders.rank', { rank }), name, label)}
        style={styles.link}
        testID={testID}
      >
        <Text style={[styles.rank, { minWidth: RANK_WIDTH * fontScale }]}>{rank}</Text>
        <View style={styles.names}>{names}</View>
        {children}
      </PlayerLink>
      <FollowButton playerId={playerId} name={name} firstTarget={firstTarget} />
    </HeatFrame>
  )
}

const styles = StyleSheet.create({
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    marginHorizontal: spacing.s,
    marginBottom: spacing.xs,
    backgroundColor: colors.cardBackground,
  },
  link: {
    flex: 1,
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs + 2,
    paddingLeft: spacing.xs + 2,
    paddingVertical: spacing.s,
  },
  rank: { ...tabular, fontSize: 12, textAlign: 'center', color: colors.textOnHeat },
  names: { flex: 1 },
})
