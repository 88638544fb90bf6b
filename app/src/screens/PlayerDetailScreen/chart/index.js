import { memo, useState } from 'react'
import { StyleSheet } from 'react-native'
import { useSelector } from 'react-redux'
import { PillTabs, Remark, Section } from '../../../components'
import { t } from '../../../i18n'
import { CHART_SPANS, selectTarget } from '../../../redux'
import { spacing } from '../../../theme'
import { BarChart } from './BarChart'
import { GameLine } from './GameLine'
import { Legend } from './Legend'
import { GOALIE_MEASURE, SKATER_MEASURE } from './measures'
import { TargetRecord } from './TargetRecord'

/** The chart of his last games, with its legend and the selected one's line. `log` is newest first. */
export const RecentGames = memo(function RecentGames({ playerId, log, stats, isGoalie }) {
  const [span, setSpan] = useState(CHART_SPANS[0])
  const [pickedId, setPickedId] = useState(null)
  const target = useSelector((state) => selectTarget(state, playerId))

  if (log.length === 0) {
    return stats.isComplete ? (
      <Section title={t('chart.noGames')}>
        <Remark>{t('chart.noGamesHint')}</Remark>
      </Section>
    ) : null
  }

  const shown = log.slice(0, span)
  const measure = isGoalie ? GOALIE_MEASURE : SKATER_MEASURE
  const average = stats.gp > 0 ? stats[measure.bar] / stats.gp : null
  const index = Math.max(
    0,
    shown.findIndex((entry) => entry.gameId === pickedId),
  )
  const spans = CHART_SPANS.map((count) => ({
    value: count,
    label: String(count),
    spokenLabel: t('chart.span', { count }),
    testID: `chart-span-${count}`,
  }))

  return (
    <Section
      title={t(`chart.${measure.name}.title`)}
      testID="chart"
      action={
        <PillTabs
          options={spans}
          value={span}
          onChange={setSpan}
          label={t('chart.spans')}
          style={styles.spans}
        />
      }
    >
      <BarChart
        log={shown}
        span={span}
        measure={measure}
        average={average}
        target={target}
        selectedId={shown[index].gameId}
        onSelect={setPickedId}
      />
      {target !== null && <TargetRecord target={target} log={shown} stats={stats} />}
      <Legend
        measure={measure}
        average={average}
        hasPlayoffGame={shown.some((entry) => entry.isPlayoff)}
      />
      <GameLine
        entry={shown[index]}
        measure={measure}
        // Past five, a bar is narrower than a thumb.
        steps={span > CHART_SPANS[0] && { older: shown[index + 1], newer: shown[index - 1] }}
        onSelect={setPickedId}
      />
    </Section>
  )
})

const styles = StyleSheet.create({ spans: { marginVertical: -spacing.s } })
