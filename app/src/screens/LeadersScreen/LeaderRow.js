import { memo } from 'react'
import { StyleSheet, useWindowDimensions, View } from 'react-native'
import { Text } from 'react-native-paper'
import { useSelector } from 'react-redux'
import { HeatFrame, HeatLabel, PlayerLink, TeamEdge } from '../../components'
import { t } from '../../i18n'
import { dotted, gameStatus, sideOf, spoken, versus } from '../../i18n/phrases'
import { selectGame, selectTeam } from '../../redux'
import { colors, heatColors, spacing, tabular } from '../../theme'

function useColumnWidths() {
  const { fontScale } = useWindowDimensions()
  return { rank: { minWidth: 22 * fontScale }, figure: { minWidth: 32 * fontScale } }
}

export function LeaderHeadings() {
  const { figure } = useColumnWidths()
  return (
    <View style={styles.headings} aria-hidden>
      <Text style={[styles.heading, styles.names]}>{t('figure.player')}</Text>
      <Text style={[styles.heading, styles.centred, figure]}>{t('figure.sog')}</Text>
      <Text style={[styles.heading, styles.centred, figure]}>{t('figure.sslg')}</Text>
    </View>
  )
}

/** "TOR vs BOS · 12:24 · 3rd". As text, it draws the row again only when it reads differently. */
function selectGameText(state, { gameId, teamId }) {
  const game = selectGame(state, gameId)
  const abbrev = selectTeam(state, teamId)?.abbrev ?? ''
  if (!game) return abbrev
  return dotted(`${abbrev} ${versus(sideOf(game, teamId))}`, gameStatus(game))
}

export const LeaderRow = memo(function LeaderRow({ line, rank }) {
  const widths = useColumnWidths()
  const gameText = useSelector((state) => selectGameText(state, line))
  const { gameId, playerId, name, sog, sslg, heat } = line
  const heatColor = heatColors[heat]?.color
  const label = spoken(
    t('leaders.rank', { rank }),
    name,
    gameText,
    t('tally.shots', { count: sog }),
    sslg !== null && t('tally.sinceLastGoal', { count: sslg }),
    heatColor && t(`heat.${heat}`),
  )

  return (
    <PlayerLink
      playerId={playerId}
      label={label}
      style={styles.link}
      testID={`leader-${gameId}-${playerId}`}
    >
      <HeatFrame heat={heat} style={styles.row}>
        <Text style={[styles.minor, styles.centred, widths.rank]}>{rank}</Text>
        <TeamEdge teamId={line.teamId} />
        <View style={styles.names}>
          <Text variant="bodyLarge" numberOfLines={2}>
            {name}
          </Text>
          <View style={styles.details}>
            <Text variant="bodySmall" style={styles.minor}>
              {gameText}
            </Text>
            <HeatLabel heat={heat} />
          </View>
        </View>
        <Text
          style={[styles.sog, styles.centred, widths.figure, heatColor && { color: heatColor }]}
        >
          {sog}
        </Text>
        <Text style={[styles.minor, styles.centred, widths.figure]}>
          {sslg ?? t('unknown.figure')}
        </Text>
      </HeatFrame>
    </PlayerLink>
  )
})

const styles = StyleSheet.create({
  headings: {
    flexDirection: 'row',
    gap: spacing.s,
    paddingHorizontal: spacing.l,
    paddingVertical: spacing.s,
  },
  heading: { fontSize: 11, color: colors.mutedText },
  link: { marginHorizontal: spacing.s, marginBottom: spacing.xs },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.s,
    padding: spacing.s,
    backgroundColor: colors.cardBackground,
  },
  names: { flex: 1 },
  details: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.s },
  centred: { textAlign: 'center' },
  minor: { ...tabular, color: colors.textOnHeat },
  sog: { ...tabular, fontSize: 22, fontWeight: '700' },
})
