import { useState } from 'react'
import { Remark, Section } from '../../../components'
import { t } from '../../../i18n'
import { BarChart } from './BarChart'
import { GameLine } from './GameLine'
import { Legend } from './Legend'
import { GOALIE_MEASURE, SKATER_MEASURE } from './measures'

/** The 5-game chart with its legend and the selected game's line. `log` is newest first. */
export function RecentGames({ log, stats, isGoalie }) {
  const [pickedId, setPickedId] = useState(null)

  if (log.length === 0) {
    return stats.isComplete ? (
      <Section title={t('chart.noGames')}>
        <Remark>{t('chart.noGamesHint')}</Remark>
      </Section>
    ) : null
  }

  const measure = isGoalie ? GOALIE_MEASURE : SKATER_MEASURE
  const average = stats.gp > 0 ? stats[measure.bar] / stats.gp : null
  const selected = log.find((entry) => entry.gameId === pickedId) ?? log[0]

  return (
    <Section title={t(`chart.${measure.name}.title`, { count: log.length })} testID="chart">
      <BarChart
        log={log}
        measure={measure}
        average={average}
        selectedId={selected.gameId}
        onSelect={setPickedId}
      />
      <Legend
        measure={measure}
        average={average}
        hasPlayoffGame={log.some((entry) => entry.isPlayoff)}
      />
      <GameLine entry={selected} measure={measure} />
    </Section>
  )
}
