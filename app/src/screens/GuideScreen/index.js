import { useTranslation } from 'react-i18next'
import { Screen } from '../../components'
import { Remark, Section, Sections } from '../../components/Section'
import { Definition } from './Definition'
import { HeatSection } from './HeatSection'
import { MeterSection } from './MeterSection'
import { TierSection } from './TierSection'

export default function GuideScreen() {
  const { t } = useTranslation()
  const definitions = (key) =>
    t(key, { returnObjects: true }).map((entry) => <Definition key={entry.term} {...entry} />)

  return (
    <Screen title={t('guide.title')}>
      <Sections>
        <HeatSection />
        <Section title={t('guide.slots.title')}>
          <Remark>{t('guide.slots.intro')}</Remark>
          {definitions('guide.slots.terms')}
        </Section>
        <TierSection />
        <MeterSection />
        <Section title={t('guide.glossary.title')}>{definitions('guide.glossary.terms')}</Section>
      </Sections>
    </Screen>
  )
}
