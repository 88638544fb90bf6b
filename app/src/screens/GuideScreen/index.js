import { Remark, Screen, Section, Sections } from '../../components'
import { t } from '../../i18n'
import { CardLayoutProvider, DrawnSoon } from '../GamesScreen/LiveCard'
import { CardSection } from './CardSection'
import { Definition } from './Definition'
import { HeatSection } from './HeatSection'
import { MeterSection } from './MeterSection'
import { RowSection } from './RowSection'
import { TierSection } from './TierSection'

export default function GuideScreen() {
  const definitions = (key) =>
    t(key, { returnObjects: true }).map((entry) => <Definition key={entry.term} {...entry} />)

  return (
    <Screen title={t('guide.title')}>
      <CardLayoutProvider>
        <Sections>
          <HeatSection />
          <CardSection />
          <DrawnSoon isUrgent={false}>
            <RowSection />
            <Section title={t('guide.slots.title')}>
              <Remark>{t('guide.slots.intro')}</Remark>
              {definitions('guide.slots.terms')}
            </Section>
            <TierSection />
            <MeterSection />
            <Section title={t('guide.glossary.title')}>
              {definitions('guide.glossary.terms')}
            </Section>
          </DrawnSoon>
        </Sections>
      </CardLayoutProvider>
    </Screen>
  )
}
