import { formatSavePercentage, GOALIE_TIERS, TIER_MIN_SHOTS } from '@hockey/rules'
import { Remark, Section } from '../../components'
import { t } from '../../i18n'
import { Tier } from '../GamesScreen/LiveCard'
import { Sample } from './Definition'

function rangeOf(index) {
  const { from } = GOALIE_TIERS[index]
  if (from > 0) return t('guide.tiers.from', { from: formatSavePercentage(from) })
  return t('guide.tiers.below', { from: formatSavePercentage(GOALIE_TIERS[index - 1].from) })
}

export function TierSection() {
  return (
    <Section title={t('guide.tiers.title')}>
      <Remark>{t('guide.tiers.intro', { shots: TIER_MIN_SHOTS })}</Remark>
      {GOALIE_TIERS.map(({ tier }, index) => (
        <Sample key={tier} meaning={rangeOf(index)}>
          <Tier tier={tier} />
        </Sample>
      ))}
    </Section>
  )
}
