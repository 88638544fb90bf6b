import { formatSavePercentage, GOALIE_TIERS, TIER_MIN_SHOTS } from '@hockey/rules'
import { useTranslation } from 'react-i18next'
import { Remark, Section } from '../../components/Section'
import { colors } from '../../theme'
import { Definition } from './Definition'

function rangeOf(t, index) {
  const { from } = GOALIE_TIERS[index]
  if (from > 0) return t('guide.tiers.from', { from: formatSavePercentage(from) })
  return t('guide.tiers.below', { from: formatSavePercentage(GOALIE_TIERS[index - 1].from) })
}

export function TierSection() {
  const { t } = useTranslation()
  return (
    <Section title={t('guide.tiers.title')}>
      <Remark>{t('guide.tiers.intro', { shots: TIER_MIN_SHOTS })}</Remark>
      {GOALIE_TIERS.map(({ tier }, index) => (
        <Definition
          key={tier}
          term={t(`tier.${tier}`)}
          meaning={rangeOf(t, index)}
          color={colors[`${tier}Tier`]}
        />
      ))}
    </Section>
  )
}
