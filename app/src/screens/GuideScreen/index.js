import { Remark, Screen, Section, Sections } from '../../components'
import { t } from '../../i18n'
import { CardLayoutProvider, DrawnSoon } from '../GamesScreen/LiveCard'
import { CardSection } from './CardSection'
import { ChancesSection, DroughtSection } from './ChancesSection'
import { Definitions } from './Definition'
import { HeatSection } from './HeatSection'
import { MeterSection } from './MeterSection'
import { ChartSection, MyPlayersSection } from './PlayerSections'
import { RinkSection } from './RinkSection'
import { RowSection } from './RowSection'
import { TierSection } from './TierSection'

export default function GuideScreen() {
  return (
    <Screen title={t('guide.title')}>
      <CardLayoutProvider>
        <Sections>
          <HeatSection />
          <CardSection />
          <DrawnSoon isUrgent={false}>
            <RowSection />
            <MyPlayersSection />
            <ChartSection />
            <RinkSection />
            <Section title={t('guide.slots.title')}>
              <Remark>{t('guide.slots.intro')}</Remark>
              <Definitions group="slots" />
            </Section>
            <TierSection />
            <MeterSection />
            <ChancesSection />
            <DroughtSection />
            <Section title={t('guide.glossary.title')}>
              <Definitions group="glossary" />
            </Section>
          </DrawnSoon>
        </Sections>
      </CardLayoutProvider>
    </Screen>
  )
}
