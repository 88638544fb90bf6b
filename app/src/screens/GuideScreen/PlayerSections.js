import { useState } from 'react'
import { Icon, Remark, Section, TargetPips } from '../../components'
import { t } from '../../i18n'
import { colors } from '../../theme'
import { BarChart } from '../PlayerDetailScreen/chart/BarChart'
import { Legend } from '../PlayerDetailScreen/chart/Legend'
import { SKATER_MEASURE } from '../PlayerDetailScreen/chart/measures'
import { Definitions, Samples } from './Definition'

const SAMPLE_CHART = {
  measure: SKATER_MEASURE,
  span: 5,
  average: 2.9,
  target: 4,
  log: [
    ['04-22', 'BOS', 5, 2],
    ['04-17', 'TBL', 1, 0],
    ['04-16', 'FLA', 4, 0],
    ['04-13', 'DET', 6, 1],
    ['04-11', 'NJD', 0, 0],
  ].map(([day, opponentAbbrev, sog, goals], index) => ({
    gameId: `guide-${index}`,
    date: `2024-${day}`,
    isHome: index > 2,
    isPlayoff: index === 0,
    opponentAbbrev,
    sog,
    goals,
  })),
}

export function MyPlayersSection() {
  const marks = {
    star: <Icon name="star" size={20} color={colors.followStar} />,
    chasing: <TargetPips target={4} sog={3} size={10} />,
    reached: <TargetPips target={4} sog={4} size={10} />,
  }
  return (
    <Section title={t('mine.title')}>
      <Samples group="mine" marks={marks} />
      <Definitions group="mine" />
    </Section>
  )
}

export function ChartSection() {
  const [selectedId, setSelectedId] = useState(null)
  return (
    <Section title={t('guide.chart.title')}>
      <Remark>{t('guide.chart.intro')}</Remark>
      <BarChart {...SAMPLE_CHART} selectedId={selectedId} onSelect={setSelectedId} />
      <Legend measure={SKATER_MEASURE} average={SAMPLE_CHART.average} hasPlayoffGame />
      <Definitions group="chart" />
    </Section>
  )
}
