import { StyleSheet, Text } from 'react-native'
import { useSelector } from 'react-redux'
import { t } from '../../../i18n'
import { selectSeason } from '../../../redux'
import { colors, tabular } from '../../../theme'

function selectSeasonName(state) {
  const season = selectSeason(state)
  return season?.isOver ? 'last' : (season?.phase ?? 'regular')
}

/** "4+ shots in 7 of the last 10, and 31 of 49 this season". */
export function TargetRecord({ target, log, stats }) {
  const seasonName = useSelector(selectSeasonName)
  const reached = log.filter(({ sog }) => sog >= target).length
  const hasOlderGames = stats.gp > log.filter(({ isPlayoff }) => !isPlayoff).length
  // A copy saved by the first release has no such counts.
  const inSeason =
    stats.isComplete && hasOlderGames ? stats.gamesWithAtLeast?.[target - 1] : undefined

  return (
    <Text testID="chart-record" style={styles.sentence}>
      {t('chart.record.lead', { target })}
      <Text style={styles.count}>{t('chart.record.recent', { reached, count: log.length })}</Text>
      {inSeason !== undefined &&
        t(`chart.record.${seasonName}`, { reached: inSeason, games: stats.gp })}
    </Text>
  )
}

const styles = StyleSheet.create({
  sentence: { ...tabular, fontSize: 13, lineHeight: 18, color: colors.mutedText },
  count: { fontWeight: '700', color: colors.text },
})
