import { memo } from 'react'
import { StyleSheet, Text, View } from 'react-native'
import { useSelector } from 'react-redux'
import { Remark, Subheading, TeamBadge } from '../../components'
import { t } from '../../i18n'
import { playerInBrief, seasonYears } from '../../i18n/phrases'
import { selectSeason, selectTeam } from '../../redux'
import { colors, radius, spacing } from '../../theme'
import { FigureRow } from './FigureRow'

/** SSLG runs on through the playoffs, so there is one, and it stands with his latest games. */
export const SeasonFigures = memo(function SeasonFigures({
  stats,
  playoffs,
  sslg,
  isPlayoffNight,
  isGoalie,
}) {
  const season = useSelector(selectSeason)
  const isInPlayoffs = Boolean(playoffs) || (isPlayoffNight && !isGoalie)
  return (
    <>
      {season && (season.isOver || isInPlayoffs) && (
        <Subheading>
          {t(season.isOver ? 'player.lastSeason' : 'player.season', { years: seasonYears(season) })}
        </Subheading>
      )}
      <FigureRow
        stats={{ ...stats, sslg }}
        isGoalie={isGoalie}
        without={isInPlayoffs && 'sslg'}
        testID="season-figures"
      />
      {isInPlayoffs && (
        <>
          <Subheading>{t('player.playoffs')}</Subheading>
          <FigureRow stats={{ ...playoffs, sslg }} isGoalie={isGoalie} testID="playoff-figures" />
        </>
      )}
      {!stats.isComplete && <Remark>{t('player.incomplete')}</Remark>}
    </>
  )
})

/** His full name, which the header has no room for, over his figures. */
export function SeasonCard({ name, player, action, children }) {
  const team = useSelector((state) => selectTeam(state, player?.teamId))
  return (
    <View style={styles.card}>
      <View style={styles.heading}>
        {team && !action && <TeamBadge abbrev={team.abbrev} size="medium" aria-hidden />}
        <View style={styles.names}>
          <Text role="heading" style={styles.name}>
            {name ?? t('player.title')}
          </Text>
          {player && <Text style={styles.brief}>{playerInBrief(player, team)}</Text>}
        </View>
        {action}
      </View>
      {children}
    </View>
  )
}

const styles = StyleSheet.create({
  card: {
    gap: spacing.s,
    padding: spacing.m,
    borderRadius: radius.card,
    backgroundColor: colors.cardBackground,
  },
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.m },
  names: { flex: 1 },
  name: { fontSize: 16, lineHeight: 20, fontWeight: '600', color: colors.text },
  brief: { fontSize: 12, lineHeight: 16, color: colors.mutedText },
})
