import {
  MIN_WEIGHTED_SHOTS,
  MODERATE_FROM_PERCENT,
  POWER_PLAY_WEIGHT,
  PREDICTION_WINDOW_SECONDS,
  STRONG_ABOVE_PERCENT,
} from '@hockey/rules'
import { Remark, Section } from '../../components'
import { t } from '../../i18n'
import { Confidence } from '../GamesScreen/LiveCard'
import { Sample } from './Definition'

const RULE = {
  minutes: PREDICTION_WINDOW_SECONDS / 60,
  weight: POWER_PLAY_WEIGHT,
  shots: MIN_WEIGHTED_SHOTS,
  moderate: MODERATE_FROM_PERCENT,
  strong: STRONG_ABOVE_PERCENT,
}

/** Percentages from scripts/measureMeter.js. Run it again whenever the rule changes. */
const METER_CHECK = {
  season: '2023-24',
  strongPick: 51.5,
  homeTeam: 52.2,
  pulledNamed: 65,
  pulledScored: 33,
}

export function MeterSection() {
  return (
    <Section title={t('guide.meter.title')}>
      <Remark>{t('guide.meter.intro', RULE)}</Remark>
      {['weak', 'moderate', 'strong'].map((confidence) => (
        <Sample key={confidence} meaning={t(`guide.meter.${confidence}`, RULE)}>
          <Confidence confidence={confidence} />
        </Sample>
      ))}
      <Remark>{t('guide.meter.record', METER_CHECK)}</Remark>
      <Remark>{t('guide.meter.pulledGoalie', METER_CHECK)}</Remark>
    </Section>
  )
}
